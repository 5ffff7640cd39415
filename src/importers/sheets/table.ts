import { sizeLimit } from '../../domain/sizeLimit';
import { UserError } from '../../domain/userError';
import { findHeader, type IsField } from './header';
import { csvRecords } from './csvRecords';

const MAX_CSV_ROWS = 500;
export const CSV_LIMIT = sizeLimit(2, 'error.csvTooLarge');

export interface CsvTable {
  headers: string[];
  rows: string[][];
  /** Rows with another number of columns than the header, by their line in the file. */
  skipped: { line: number; columns: number }[];
  /** The header's line, where a title or notes came before it. */
  headerLine?: number;
}

// Terminal colour codes and control characters, which no font prints.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /\x1b\[[\d;]*m|[\0-\x08\x0b\x0c\x0e-\x1f\x7f\uFEFF]/g;
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[,;\t ]*$/im;
const CODE_FENCE = /^```\w*$/gm;

/** Reads a list as people save it. Every value stays text. */
export function readCsv(raw: string, isField: IsField): CsvTable {
  const lines = raw.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC');
  const declared = SEPARATOR_LINE.exec(lines.slice(0, lines.indexOf('\n')));
  const unfenced = lines.startsWith('```') ? lines.replace(CODE_FENCE, '') : lines;
  const text = unfenced.slice(declared?.[0].length);
  const found = findHeader(text, isField, declared?.[1]);
  const records = found ? csvRecords(text, found.delimiter) : [];
  const broken = records.find(({ badQuote }) => badQuote);
  if (broken) throw new UserError('error.csvQuote', { line: broken.line });
  const start = records.findIndex(({ line }) => line === found?.line);
  const header = records[start];
  if (!header) throw new UserError('error.fileEmpty');
  const data = records.slice(start + 1);
  if (data.length === 0) throw new UserError('error.csvNoRows');
  if (data.length > MAX_CSV_ROWS)
    throw new UserError('error.csvTooManyRows', { rows: data.length, limit: MAX_CSV_ROWS });

  // A header's trailing delimiters add columns that its rows need not have.
  const named = header.cells.reduce((end, cell, index) => (cell ? index + 1 : end), 0);
  const fits = (cells: string[]) => cells.length >= named && cells.length <= header.cells.length;
  return {
    headers: header.cells,
    rows: data.map(({ cells }) => cells).filter(fits),
    skipped: data
      .filter(({ cells }) => !fits(cells))
      .map(({ line, cells }) => ({ line, columns: cells.length })),
    headerLine: start > 0 ? header.line : undefined,
  };
}
