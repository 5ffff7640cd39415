import { groupBy } from '../../utils/collections';
import { labelKey, labelOf, type TemplateField } from './fields';
import type { Joint, Part } from './joinedColumns';
import type { Mapping, Source, TableRow } from './mailMerge';

/** Columns go by name here, which outlasts a change of the file. */
export type NamedPart = { header: string; joint: Joint };

/** A source that the user chose. */
export type Chosen =
  { header: string; asWritten?: boolean } | { parts: NamedPart[] } | { text: string } | null;

/** By the field's label, which outlasts a change of the template. */
export type ChosenSources = ReadonlyMap<string, Chosen>;

/** What a device remembers of a template's merges. It holds no cell of any row. */
export interface MergeSetup {
  sources: [label: string, source: Chosen][];
  /** The column to filter by, without the values. */
  filterBy?: string;
  fileNames?: NamedPart[];
  twoSided?: boolean;
}

/** Makes equal texts differ, by counting those before. */
export function countedKeys(texts: string[]): string[] {
  const counts = new Map<string, number>();
  return texts.map(text => {
    const count = (counts.get(text) ?? 0) + 1;
    counts.set(text, count);
    return `${count} ${text}`;
  });
}

export const sourceKey = (field: TemplateField) => labelKey(labelOf(field));
export const columnKeys = (headers: string[]) => countedKeys(headers.map(labelKey));

export function namedParts(parts: Part[], headers: string[]): NamedPart[] {
  const keys = columnKeys(headers);
  return parts.map(({ column, joint }) => ({ header: keys[column] ?? '', joint }));
}

/** Nothing if the file lacks one of them: half an address must not pass for a whole one. */
export function partsIn(named: NamedPart[], headers: string[]): Part[] | undefined {
  const keys = columnKeys(headers);
  const parts = named.map(({ header, joint }) => ({ column: keys.indexOf(header), joint }));
  return parts.every(({ column }) => column >= 0) ? parts : undefined;
}

function chosenOf(source: Source | null, headers: string[]): Chosen {
  if (!source || 'text' in source) return source;
  if ('parts' in source) return { parts: namedParts(source.parts, headers) };
  return { header: columnKeys(headers)[source.column] ?? '', asWritten: source.asWritten };
}

export function withSource(
  chosen: ChosenSources,
  field: TemplateField,
  source: Source | null,
  headers: string[],
): ChosenSources {
  return new Map(chosen).set(sourceKey(field), chosenOf(source, headers));
}

function sourceOf(choice: NonNullable<Chosen>, headers: string[]): Source | undefined {
  if ('text' in choice) return choice;
  if ('parts' in choice) {
    const parts = partsIn(choice.parts, headers);
    return parts && { parts };
  }
  const column = columnKeys(headers).indexOf(choice.header);
  return column >= 0 ? { column, asWritten: choice.asWritten } : undefined;
}

/** The matched columns, with the user's choices in their place wherever this file has their columns. */
export function withChosen(
  matched: Mapping,
  chosen: ChosenSources,
  fields: TemplateField[],
  headers: string[],
): Mapping {
  const mapping = new Map(matched);
  for (const field of fields) {
    const choice = chosen.get(sourceKey(field));
    const source = choice && sourceOf(choice, headers);
    if (choice === null) mapping.delete(field.name);
    else if (source) mapping.set(field.name, source);
  }
  return mapping;
}

/** "Exempt" and "exempt" are one value to a filter. */
export const filterKey = ({ cells }: TableRow, column: number) => labelKey(cells[column] ?? '');

/** A column's values, in the order in which they first appear. */
export function valuesIn(rows: readonly TableRow[], column: number) {
  return [...groupBy(rows, row => filterKey(row, column))].map(([key, group]) => ({
    key,
    text: group[0]?.cells[column] ?? '',
    count: group.length,
  }));
}
