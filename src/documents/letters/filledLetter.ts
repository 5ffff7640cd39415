import {
  fieldsAmongWords,
  fillFields,
  listFields,
  type TemplateField,
} from '../../domain/letters/fields';
import { kindOf, meaningOf } from '../../domain/letters/fields/knownFields';
import { suggestedValues, type Sources } from '../../domain/letters/fields/suggestedValues';
import type { Language } from '../../domain/language';
import type { Paper } from '../../domain/paper';
import type { RichText } from '../../domain/richText/richText';
import { letterDate } from './letterDate';

export interface Answers {
  /** What the form holds, by field name. Dates are calendar dates. */
  values: ReadonlyMap<string, string>;
  language: Language;
  paper: Paper;
}

/** The fields without which a letter has a hole in a sentence, or no signer. */
export function neededFields(body: RichText): TemplateField[] {
  const amongWords = fieldsAmongWords(body);
  return listFields(body).filter(
    field => !field.fallback && (amongWords.has(field.name) || meaningOf(field) === 'sender_name'),
  );
}

/** The body as a fill-in form leaves it. The fields in `keep` stay placeholders; other empty ones go. */
export function filledBody(
  body: RichText,
  { values, language, paper }: Answers,
  keep: readonly TemplateField[],
): RichText {
  const printed = new Map(
    listFields(body).map(field => {
      const value = values.get(field.name)?.trim() ?? '';
      return [field.name, kindOf(field) === 'date' ? letterDate(value, language, paper) : value];
    }),
  );
  for (const { name } of keep) printed.delete(name);
  return fillFields(body, printed);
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
    field => meaningOf(field) === field.name && (field.name !== 'date' || field.kind === 'date'),
  );
  const values = suggestedValues(own, sources);
  if (values.has('date')) values.set('date', letterDate(sources.today, sources.language, paper));
  return values;
}
