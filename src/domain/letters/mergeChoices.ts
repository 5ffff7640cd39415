import { labelKey, labelOf, type TemplateField } from './fields';
import type { Mapping, Source } from './mailMerge';

/** A source that the user chose. Its column goes by name, which outlasts a change of the file. */
type Chosen = { header: string; asWritten?: boolean } | { text: string } | null;

/** By the field's label, which outlasts a change of the template. */
export type ChosenSources = ReadonlyMap<string, Chosen>;

/** Makes equal texts differ, by counting those before. */
export function countedKeys(texts: string[]): string[] {
  const counts = new Map<string, number>();
  return texts.map(text => {
    const count = (counts.get(text) ?? 0) + 1;
    counts.set(text, count);
    return `${count} ${text}`;
  });
}

const keyOf = (field: TemplateField) => labelKey(labelOf(field));
const columnKeys = (headers: string[]) => countedKeys(headers.map(labelKey));

export function withSource(
  chosen: ChosenSources,
  field: TemplateField,
  source: Source | null,
  headers: string[],
): ChosenSources {
  return new Map(chosen).set(
    keyOf(field),
    source && 'column' in source
      ? { header: columnKeys(headers)[source.column] ?? '', asWritten: source.asWritten }
      : source,
  );
}

/** The matched columns, with the user's choices in their place wherever this file has their column. */
export function withChosen(
  matched: Mapping,
  chosen: ChosenSources,
  fields: TemplateField[],
  headers: string[],
): Mapping {
  const mapping = new Map(matched);
  const keys = columnKeys(headers);
  for (const field of fields) {
    const choice = chosen.get(keyOf(field));
    if (choice === null) mapping.delete(field.name);
    else if (choice && 'text' in choice) mapping.set(field.name, choice);
    else if (choice && keys.includes(choice.header))
      mapping.set(field.name, { column: keys.indexOf(choice.header), asWritten: choice.asWritten });
  }
  return mapping;
}
