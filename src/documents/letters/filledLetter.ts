import { fieldsAmongWords, fillFields, listFields, type TemplateField } from '../../domain/fields';
import { kindOf } from '../../domain/fields/knownFields';
import type { Language } from '../../domain/language';
import type { Paper } from '../../domain/paper';
import type { RichText } from '../../domain/richText';
import { letterDate } from './letterDate';

export interface Answers {
  /** What the form holds, by field name. Dates are calendar dates. */
  values: ReadonlyMap<string, string>;
  language: Language;
  paper: Paper;
}

/** The empty fields that would leave a hole in a sentence. */
export function missingFields(body: RichText, values: Answers['values']): TemplateField[] {
  const amongWords = fieldsAmongWords(body);
  return listFields(body).filter(
    ({ name, fallback }) => amongWords.has(name) && !fallback && !values.get(name)?.trim(),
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
