import {
  fieldsAmongWords,
  fillFields,
  listFields,
  type TemplateField,
} from '../../domain/letters/fields';
import { kindOf, meaningOf } from '../../domain/letters/fields/knownFields';
import { suggestedValues, type Sources } from '../../domain/letters/fields/suggestedValues';
import { reopenLetter, type Reopened } from '../../domain/letters/filling/reopenLetter';
import type { Language } from '../../domain/language';
import type { Paper } from '../../domain/paper';
import type { Filling } from '../../domain/records/letter';
import type { RichText } from '../../domain/richText/richText';
import { letterDate } from './letterDate';

/** What decides how an answer is spelled. */
export interface Spelling {
  language: Language;
  paper: Paper;
}

export interface FilledText {
  body: RichText;
  filling?: Filling;
}

/** The fields without which a letter has a hole in a sentence, or no signer. */
export function neededFields(body: RichText, language: Language): TemplateField[] {
  const amongWords = fieldsAmongWords(body);
  return listFields(body).filter(
    field =>
      !field.fallback &&
      (amongWords.has(field.name) || meaningOf(field, language) === 'sender_name'),
  );
}

/** What a letter's form held, by field name. */
export const answersOf = (filling: Filling | undefined) =>
  new Map(filling?.answers.map(({ name, value }) => [name, value]));

function answersFor(
  body: RichText,
  values: ReadonlyMap<string, string>,
  { language, paper }: Spelling,
): Filling['answers'] {
  return listFields(body).map(field => {
    const value = values.get(field.name)?.trim() ?? '';
    const isDate = kindOf(field, language) === 'date';
    return { name: field.name, value, text: isDate ? letterDate(value, language, paper) : value };
  });
}

const textsOf = (answers: Filling['answers']) =>
  new Map(answers.map(({ name, text }) => [name, text]));

/** A letter's fields again, or those of a template. A date that followed a change of language is no edit. */
export function reopened(letter: FilledText, spelling: Spelling): Reopened {
  const { filling } = letter;
  return reopenLetter(
    letter,
    filling && textsOf(answersFor(filling.source, answersOf(filling), spelling)),
  );
}

/**
 * The text as a fill-in form leaves it, with what it takes to undo that. Dates in `values` are calendar
 * dates. The fields in `keep` stay placeholders; other empty ones go.
 */
export function filledLetter(
  { template, refillable }: Reopened,
  values: ReadonlyMap<string, string>,
  spelling: Spelling,
  keep: readonly TemplateField[] = [],
): FilledText {
  const kept = new Set(keep.map(({ name }) => name));
  const answers = answersFor(template, values, spelling).filter(({ name }) => !kept.has(name));
  return {
    body: fillFields(refillable, textsOf(answers)),
    filling: answers.length > 0 ? { source: template, answers } : undefined,
  };
}

/**
 * Today's date and the sender's details as they print, for letters to many. Only the app's own
 * fields count: in a list, a typed `{{date}}` or `{{Applicant}}` may well be about the recipient.
 */
export function commonValues(
  fields: readonly TemplateField[],
  sources: Sources,
  paper: Paper,
): Map<string, string> {
  const own = fields.filter(
    field =>
      meaningOf(field, sources.language) === field.name &&
      (field.name !== 'date' || field.kind === 'date'),
  );
  const values = suggestedValues(own, sources);
  if (values.has('date')) values.set('date', letterDate(sources.today, sources.language, paper));
  return values;
}
