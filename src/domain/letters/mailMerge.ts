import { dateParts, type CalendarDate } from '../dates/calendarDate';
import type { Language } from '../language';
import { labelKey, labelOf, type TemplateField } from './fields';
import type { Input } from './fields/inputs';
import { joinedCells, looseKey, usualParts, type Part } from './joinedColumns';

export interface TableRow {
  /** Where it starts in the file, from 1. */
  line: number;
  cells: string[];
  /** A workbook hides it. */
  hidden?: boolean;
}

/** A list of recipients. Every line of the file that is not blank is in one of its first four parts. */
export interface Table {
  header: TableRow;
  rows: TableRow[];
  /** Rows with another number of columns than the header. */
  skipped: TableRow[];
  /** A title or notes. */
  above: TableRow[];
  possibleHeaders: TableRow[];
  /** The day behind each text that a workbook's date cells show. */
  days?: ReadonlyMap<string, CalendarDate>;
}

/** Where a field's value comes from: a column by its position, several, or one text for every letter. */
export type Source = { column: number; asWritten?: boolean } | { parts: Part[] } | { text: string };

export function partsOf(source: Source | undefined): Part[] {
  if (!source || 'text' in source) return [];
  return 'parts' in source ? source.parts : [{ column: source.column, joint: 'line' }];
}

/** By field name. A field that is absent is unmatched. */
export type Mapping = ReadonlyMap<string, Source>;

/** A greeting is made from a surname before it is taken from a column "Greeting", which may hold a whole one. */
function namesOf(field: Input): string[] {
  const [own, aliases] = [[labelOf(field), field.name], field.aliases ?? []];
  return field.kind === 'greeting' ? [...aliases, ...own] : [...own, ...aliases];
}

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

/** Adds a name or an address that a list has in its usual columns, for fields that have none of their own. */
export function withUsualColumns(
  matched: Mapping,
  fields: Input[],
  headers: string[],
  language: Language,
): Mapping {
  const mapping = new Map(matched);
  for (const field of fields.filter(({ name }) => !matched.has(name))) {
    const parts = usualParts(field, headers, language);
    if (parts[0]) mapping.set(field.name, parts[1] ? { parts } : { column: parts[0].column });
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

/** A text that is left blank fills nothing. */
export const fills = (source: Source | undefined) =>
  !!source && !('text' in source && source.text.trim() === '');

export function unmatchedFields(fields: Input[], mapping: Mapping): Input[] {
  return fields.filter(({ name, spare }) => !spare && !fills(mapping.get(name)));
}

const YEAR_FIRST = /^(\d{4})[-/](\d\d?)[-/](\d\d?)(?:[T ]00:00(?::00(?:\.0+)?)?Z?)?$/;

/** A day with its year first, which has one reading only. It may not exist. */
export function dayIn(cell: string): string | undefined {
  return YEAR_FIRST.exec(cell)
    ?.slice(1)
    .map(part => part.padStart(2, '0'))
    .join('-');
}

/** How the fields with these names print a day. */
export interface DateFields {
  names: ReadonlySet<string>;
  spell: (day: CalendarDate) => string;
  days?: Table['days'];
}

/** A cell as a date field prints it. */
export function spelledCell(cell: string, { spell, days }: DateFields): string {
  const day = days?.get(cell) ?? dayIn(cell);
  return day && dateParts(day) ? spell(day) : cell;
}

/** One row's values; an unmatched field is empty. */
export function rowValues(
  fields: TemplateField[],
  mapping: Mapping,
  row: string[],
  dates?: DateFields,
): Map<string, string> {
  return new Map(
    fields.map(({ name }) => {
      const source = mapping.get(name) ?? { text: '' };
      if ('text' in source) return [name, source.text];
      if ('parts' in source) return [name, joinedCells(source.parts, row)];
      const cell = row[source.column] ?? '';
      return [name, dates?.names.has(name) && !source.asWritten ? spelledCell(cell, dates) : cell];
    }),
  );
}
