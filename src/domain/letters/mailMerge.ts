import { labelKey, labelOf, type TemplateField } from './fields';
import { fold } from '../text';

/** Where a field's value comes from: a column by its position, or one text for every letter. */
export type Source = { column: number } | { text: string };

/** By field name. A field that is absent is unmatched. */
export type Mapping = ReadonlyMap<string, Source>;

/** `First Name`, `first_name` and `FirstName` alike. */
const looseKey = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

const namesOf = (field: TemplateField) => [labelOf(field), field.name];

export function namesAField(fields: TemplateField[]): (header: string) => boolean {
  const keys = new Set(fields.flatMap(namesOf).map(looseKey).filter(Boolean));
  return header => keys.has(looseKey(header));
}

/** Each field's first column with its label or name; else one spelled alike; else its entry in `texts`. */
export function matchColumns(
  fields: TemplateField[],
  headers: string[],
  texts?: ReadonlyMap<string, string>,
): Mapping {
  const comparisons = [labelKey, looseKey].map(keyOf => ({ keyOf, keys: headers.map(keyOf) }));
  const mapping = new Map<string, Source>();
  for (const field of fields) {
    const column = comparisons
      .flatMap(({ keyOf, keys }) =>
        namesOf(field)
          .map(keyOf)
          .filter(Boolean)
          .map(key => keys.indexOf(key)),
      )
      .find(index => index >= 0);
    const text = texts?.get(field.name);
    if (column !== undefined) mapping.set(field.name, { column });
    else if (text) mapping.set(field.name, { text });
  }
  return mapping;
}

export function repeatedHeaders(headers: string[]): string[] {
  const seen = new Set<string>();
  const repeated = headers.filter(
    header => header !== '' && seen.size === seen.add(labelKey(header)).size,
  );
  return [...new Set(repeated)];
}

export function unmatchedFields(fields: TemplateField[], mapping: Mapping): TemplateField[] {
  return fields.filter(({ name }) => !mapping.has(name));
}

/** One row's values; an unmatched field is empty. */
export function rowValues(
  fields: TemplateField[],
  mapping: Mapping,
  row: string[],
): Map<string, string> {
  return new Map(
    fields.map(({ name }) => {
      const source = mapping.get(name) ?? { text: '' };
      return [name, 'text' in source ? source.text : (row[source.column] ?? '')];
    }),
  );
}
