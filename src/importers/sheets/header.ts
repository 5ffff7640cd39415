import { dequal } from 'dequal';
import { filledCount, csvRecords, type CsvRecord } from './csvRecords';

export const DELIMITERS = [',', ';', '\t'];
export const RECORDS_SEARCHED = 30;
/** How many lines as wide as the table can still be details of the export, and not its rows. */
const MAX_DETAIL_LINES = 3;

/** Whether a cell names one of the template's fields. */
export type IsField = (cell: string) => boolean;

export interface HeaderHints {
  isField: IsField;
  /** The cells of the line that the user chose. They still find it after the file was corrected. */
  chosen?: string[];
}

/** The first item with the highest scores, compared in order. */
export function best<T>(items: T[], scores: (item: T) => number[]): T | undefined {
  const lead = (a: T, b: T) =>
    scores(a)
      .map((score, index) => score - (scores(b)[index] ?? 0))
      .find(Boolean) ?? 0;
  return items.reduce<T | undefined>(
    (top, item) => (top === undefined || lead(item, top) > 0 ? item : top),
    undefined,
  );
}

/** Titles and export details are much narrower than the table, or set off from a wider one by a blank line. */
function firstOfTable(records: CsvRecord[]): CsvRecord | undefined {
  return records.find((record, index) => {
    const filled = filledCount(record);
    const later = records.slice(index + 1);
    const widths = later.map(filledCount).sort((a, b) => b - a);
    const usual = widths[Math.floor((widths.length - 1) / 2)] ?? 0;
    const nextBlock = later.slice(0, 6).find(({ afterGap }) => afterGap);
    const setOff =
      nextBlock &&
      nextBlock !== later.at(-1) &&
      later
        .slice(0, later.indexOf(nextBlock))
        .concat(record)
        .every(above => filledCount(above) < filledCount(nextBlock));
    return filled * 2 > usual && !setOff;
  });
}

/**
 * The table's first line, unless another is plainly the header. A recipient's cell may well
 * read "Company", so one name is no evidence, and nothing is below a run of full rows.
 */
function likelyHeader(records: CsvRecord[], namedIn: (record: CsvRecord) => number) {
  const first = firstOfTable(records);
  const isPlain = (record: CsvRecord, index: number) => {
    const filled = filledCount(record);
    const above = records.slice(0, index);
    const asWide = above.filter(other => filledCount(other) >= filled).length;
    if (first && record.line < first.line && record.cells.length !== first.cells.length)
      return false;
    if (namedIn(record) * 2 > filled) return asWide <= Math.min(MAX_DETAIL_LINES, filled);
    // Rows may leave cells empty, so only lines with fewer columns are no part of the table.
    const narrower = above.every(other => other.cells.length < record.cells.length);
    return namedIn(record) > 0 && index > 0 && narrower && !(first && namedIn(first));
  };
  return best([...(first ? [first] : []), ...records.filter(isPlain)], record => [namedIn(record)]);
}

/** The header among a file's first records, and how many fields it names. */
export function headerAmong(records: CsvRecord[], { isField, chosen }: HeaderHints) {
  const named = new Map(records.map(record => [record, record.cells.filter(isField).length]));
  const own = records.find(({ cells }) => dequal(cells, chosen));
  const header = own ?? likelyHeader(records, record => named.get(record) ?? 0);
  return header && { header, own, named: named.get(header) ?? 0 };
}

function headerWith(text: string, delimiter: string, hints: HeaderHints) {
  const records = csvRecords(text, delimiter, RECORDS_SEARCHED);
  const found = headerAmong(records, hints);
  if (!found) return [];
  const { header, own, named } = found;
  const width = header.cells.length;
  const agreeing = records.filter(
    ({ line, cells }) =>
      line >= header.line && cells.length >= width && !cells.slice(width).some(Boolean),
  ).length;
  return [
    {
      delimiter,
      line: header.line,
      scores: [Number(!!own), named, Number(width > 1), agreeing, width],
    },
  ];
}

/** The header's line, and the delimiter that the header uses. */
export function findHeader(
  text: string,
  hints: HeaderHints,
  declared?: string,
): { delimiter: string; line: number } | undefined {
  const candidates = (declared ? [declared] : DELIMITERS).flatMap(delimiter =>
    headerWith(text, delimiter, hints),
  );
  return best(candidates, ({ scores }) => scores);
}
