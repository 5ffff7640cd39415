import type { Language } from '../../domain/language';
import {
  fieldFiller,
  fieldsAmongWords,
  fillFields,
  listFields,
  nameIn,
  withFieldNodes,
  type TemplateField,
  type Values,
} from '../../domain/letters/fields';
import { inputsOf, readsWellEmpty, startingSwitches } from '../../domain/letters/fields/inputs';
import { withRows } from '../../domain/letters/fields/itemRows';
import { hasItems, ITEMS_KEY } from '../../domain/letters/fields/items';
import { kindOf, meaningOf } from '../../domain/letters/fields/knownFields';
import { suggestedValues, type Sources } from '../../domain/letters/fields/suggestedValues';
import { reopenLetter, type Reopened } from '../../domain/letters/filling/reopenLetter';
import type { Paper } from '../../domain/paper';
import type { Filling } from '../../domain/records/letter';
import type { RichText } from '../../domain/richText/richText';
import { answerTexts, type Spelling } from './answerTexts';
import { letterDate } from './letterDate';

export type { Spelling };

export interface FilledText {
  body: RichText;
  filling?: Filling;
}

/** The fields without which a letter has a hole in a sentence, no signer or no sum. With `texts`, paragraphs that are off need none. */
export function neededFields(body: RichText, language: Language, texts?: Values): TemplateField[] {
  const off = listFields(body).filter(
    ({ name, kind }) => kind === 'switch' && texts?.get(name) === '',
  );
  const amongWords = fieldsAmongWords(fillFields(body, new Map(off.map(({ name }) => [name, '']))));
  const isNeeded = (field: TemplateField) =>
    field.part
      ? field.part === 'price'
      : amongWords.has(field.name) || meaningOf(field, language) === 'sender_name';
  return inputsOf(body, language).filter(field => !readsWellEmpty(field) && isNeeded(field));
}

/** What a letter's form held, by key. */
export const answersOf = (filling: Filling | undefined) =>
  new Map(filling?.answers.map(({ name, value }) => [name, value]));

/** What prints for a form's values, whose dates are calendar dates. */
export function printedAnswers(fields: TemplateField[], values: Values, spelling: Spelling) {
  const { language, paper } = spelling;
  const trimmed = new Map([...values].map(([key, value]) => [key, value.trim()]));
  const spelled = new Map(trimmed);
  for (const { name } of fields.filter(field => kindOf(field, language) === 'date'))
    spelled.set(name, letterDate(trimmed.get(name) ?? '', language, paper));
  const { texts, rows } = answerTexts(fields, spelled, spelling);
  // Items that were left blank are not kept.
  trimmed.set(ITEMS_KEY, rows.item.join());
  const answers = [...texts].map(([name, text]) => ({
    name,
    value: trimmed.get(name) ?? '',
    text,
  }));
  return { texts, rows, answers };
}

/** A letter's fields again, or those of a template. A date that followed a change of language is no edit. */
export function reopened(letter: FilledText, spelling: Spelling): Reopened {
  const { filling } = letter;
  return reopenLetter(
    letter,
    filling && printedAnswers(listFields(filling.source), answersOf(filling), spelling).texts,
  );
}

/**
 * The text as a fill-in form leaves it, with what it takes to undo that. Dates in `values` are calendar
 * dates. The fields in `keep` stay placeholders; other empty ones go. Items stay whole or not at all.
 */
export function filledLetter(
  { template, refillable }: Reopened,
  values: Values,
  spelling: Spelling,
  keep: readonly TemplateField[] = [],
): FilledText {
  const fields = listFields(template);
  const keepsItems = keep.some(({ part }) => part) && !hasItems(fields, values);
  const kept = new Set(
    [...keep.filter(({ part }) => !part), ...fields.filter(({ part }) => part && keepsItems)].map(
      ({ name }) => name,
    ),
  );
  const printed = printedAnswers(fields, values, spelling);
  const answers = printed.answers.filter(({ name }) => !kept.has(nameIn(name)));
  const texts = new Map(answers.map(({ name, text }) => [name, text]));
  return {
    body: fillFields(withRows(refillable, printed.rows, template), texts),
    filling: answers.length > 0 ? { source: withRows(template, printed.rows), answers } : undefined,
  };
}

/** Fills one body for many recipients, as the form would. Their dates print as they are given. */
export function letterFiller(body: RichText, spelling: Spelling): (values: Values) => RichText {
  const doc = withFieldNodes(body);
  const fields = listFields(doc);
  const fill = fieldFiller(doc);
  return values => {
    const { texts, rows } = answerTexts(fields, values, spelling);
    const repeated = withRows(doc, rows);
    return repeated === doc ? fill(texts) : fillFields(repeated, texts);
  };
}

/**
 * Today's date, the sender's details and each switch as it starts, for letters to many. Only the app's own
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
  return new Map([...values, ...startingSwitches(fields, sources.language)]);
}
