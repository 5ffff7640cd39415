import { filledCount, csvRecords, type CsvRecord } from './csvRecords';

const DELIMITERS = [',', ';', '\t'];
const RECORDS_SEARCHED = 30;

/** Whether a cell names one of the template's fields. */
export type IsField = (cell: string) => boolean;

/** The first item with the highest scores, compared in order. */
function best<T>(items: T[], scores: (item: T) => number[]): T | undefined {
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

function headerWith(text: string, delimiter: string, isField: IsField) {
  const records = csvRecords(text, delimiter, RECORDS_SEARCHED);
  const named = new Map(records.map(record => [record, record.cells.filter(isField).length]));
  const naming = records.filter(record => named.get(record));
  const header =
    best(naming, record => [named.get(record) ?? 0, filledCount(record)]) ?? firstOfTable(records);
  if (!header) return [];
  const width = header.cells.length;
  const agreeing = records.filter(
    ({ line, cells }) => line >= header.line && cells.length === width,
  ).length;
  return [
    {
      delimiter,
      line: header.line,
      scores: [named.get(header) ?? 0, Number(width > 1), agreeing, width],
    },
  ];
}

/** The header's line, and the delimiter that the header uses. */
export function findHeader(
  text: string,
  isField: IsField,
  declared?: string,
): { delimiter: string; line: number } | undefined {
  const candidates = (declared ? [declared] : DELIMITERS).flatMap(delimiter =>
    headerWith(text, delimiter, isField),
  );
  return best(candidates, ({ scores }) => scores);
}
