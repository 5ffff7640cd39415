import type { Table, TableRow } from '../../domain/letters/mailMerge';
import { sizeLimit } from '../../domain/sizeLimit';
import { withoutColourCodes } from '../../domain/text';
import { UserError } from '../../domain/userError';
import { best, findHeader, headerAmong, RECORDS_SEARCHED, type IsField } from './header';
import { csvRecords } from './csvRecords';

const MAX_CSV_ROWS = 500;
export const CSV_LIMIT = sizeLimit(2, 'error.csvTooLarge');

// Control characters, which no font prints.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\uFEFF]/g;
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[,;\t ]*$/im;
const CODE_FENCE = /^```\w*$/gm;

/** The text with plain line ends, and without what no font prints. */
export const printable = (raw: string) =>
  withoutColourCodes(raw).replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC');

/** The same, out of a chat's code fence. */
export function csvText(raw: string): string {
  const text = printable(raw);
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

/** A sheet of a workbook, without its empty rows and columns. */
export interface Sheet {
  name: string;
  /** It was in front when the workbook was saved. */
  active: boolean;
  rows: TableRow[];
  /** The day behind each text that a date cell shows. */
  days: [text: string, day: string][];
  /** Its number of rows, if they were too many to read. */
  unread?: number;
}

function headerOf({ rows }: Sheet, isField: IsField, chosen?: string[]) {
  const records = rows.slice(0, RECORDS_SEARCHED).map((row, index) => ({
    ...row,
    badQuote: false,
    afterGap: row.line > (rows[index - 1]?.line ?? 0) + 1,
  }));
  return headerAmong(records, { isField, chosen });
}

/** The sheet whose header names the most fields; of several, the one that was in front. */
export function likelySheet(sheets: Sheet[], isField: IsField): Sheet | undefined {
  return best(sheets, sheet => [
    Number(sheet.rows.length !== 1),
    headerOf(sheet, isField)?.named ?? 0,
    Number(sheet.active),
  ]);
}

const tooManyRows = (rows: number) =>
  new UserError('error.csvTooManyRows', { rows, limit: MAX_CSV_ROWS });

export function readSheet(sheet: Sheet, isField: IsField, chosenHeader?: string[]): Table {
  if (sheet.unread) throw tooManyRows(sheet.unread - 1);
  const found = headerOf(sheet, isField, chosenHeader);
  return { ...tableOf(sheet.rows, found?.header.line), days: new Map(sheet.days) };
}

/** The lines of a sheet as a table under the given one. */
function tableOf(records: TableRow[], headerLine: number | undefined): Table {
  const start = records.findIndex(({ line }) => line === headerLine);
  const header = records[start];
  if (!header) throw new UserError('error.fileEmpty');
  const data = records.slice(start + 1);
  if (data.length === 0) throw new UserError('error.csvNoRows');
  if (data.length > MAX_CSV_ROWS) throw tooManyRows(data.length);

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
    rows: data.filter(fits).map(row => ({ ...row, cells: row.cells.slice(0, width) })),
    skipped: data.filter(row => !fits(row)),
    above: records.slice(0, start),
    possibleHeaders: records.slice(0, -1).slice(0, RECORDS_SEARCHED),
  };
}
