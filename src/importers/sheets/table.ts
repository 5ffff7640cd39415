import type { Table, TableRow } from '../../domain/letters/mailMerge';
import { sizeLimit } from '../../domain/sizeLimit';
import { withoutColourCodes } from '../../domain/text';
import { UserError } from '../../domain/userError';
import { findHeader, RECORDS_SEARCHED, type IsField } from './header';
import { csvRecords } from './csvRecords';

const MAX_CSV_ROWS = 500;
export const CSV_LIMIT = sizeLimit(2, 'error.csvTooLarge');

// Control characters, which no font prints.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\uFEFF]/g;
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[,;\t ]*$/im;
const CODE_FENCE = /^```\w*$/gm;

/** The text with plain line ends, without what no font prints, and out of a chat's code fence. */
export function csvText(raw: string): string {
  const text = withoutColourCodes(raw)
    .replace(/\r\n?/g, '\n')
    .replace(UNPRINTABLE, '')
    .normalize('NFC');
  return text.startsWith('```') ? text.replace(CODE_FENCE, '') : text;
}

/** Reads a list as people save it. Every value stays text. */
export function readCsv(raw: string, isField: IsField, chosenHeader?: string[]): Table {
  const lines = csvText(raw);
  const declared = SEPARATOR_LINE.exec(lines.slice(0, lines.indexOf('\n')));
  const text = lines.slice(declared?.[0].length);
  const found = findHeader(text, { isField, chosen: chosenHeader }, declared?.[1]);
  const records = found ? csvRecords(text, found.delimiter) : [];
  const broken = records.find(({ badQuote }) => badQuote);
  if (broken) throw new UserError('error.csvQuote', { line: broken.line });
  return tableOf(
    records.map(({ line, cells }) => ({ line, cells })),
    found?.line,
  );
}

/** The lines of a sheet as a table under the given one. */
function tableOf(records: TableRow[], headerLine: number | undefined): Table {
  const start = records.findIndex(({ line }) => line === headerLine);
  const header = records[start];
  if (!header) throw new UserError('error.fileEmpty');
  const data = records.slice(start + 1);
  if (data.length === 0) throw new UserError('error.csvNoRows');
  if (data.length > MAX_CSV_ROWS)
    throw new UserError('error.csvTooManyRows', { rows: data.length, limit: MAX_CSV_ROWS });

  // A header's trailing delimiters add columns that its rows need not have.
  const named = header.cells.reduce((end, cell, index) => (cell ? index + 1 : end), 0);
  const width = header.cells.length;
  const isPadded = ({ cells }: TableRow) =>
    cells.length > width && !cells.slice(width).some(Boolean);
  // Where only the odd row is longer, a comma within one of its values may have shifted the rest.
  const rowsArePadded = data.filter(isPadded).length * 2 > data.length;
  const fits = (row: TableRow) =>
    row.cells.length >= named && (row.cells.length <= width || (rowsArePadded && isPadded(row)));
  return {
    header,
    rows: data.filter(fits).map(({ line, cells }) => ({ line, cells: cells.slice(0, width) })),
    skipped: data.filter(row => !fits(row)),
    above: records.slice(0, start),
    possibleHeaders: records.slice(0, -1).slice(0, RECORDS_SEARCHED),
  };
}
