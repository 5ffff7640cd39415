import Papa from 'papaparse';

export interface CsvRecord {
  /** The line of the file on which the record starts, from 1. */
  line: number;
  cells: string[];
  /** A quotation mark in it is not closed, so the lines after it cannot be trusted. */
  badQuote: boolean;
  /** Whether a blank line came before it. */
  afterGap: boolean;
}

export const filledCount = ({ cells }: CsvRecord) => cells.filter(Boolean).length;

/** The records that are not blank, up to `limit`. The text's lines end in `\n`. */
export function csvRecords(text: string, delimiter: string, limit = Infinity): CsvRecord[] {
  // papaparse takes a quotation mark as text when a space comes before it.
  const quotedCell = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g');
  const tidy = text.replace(quotedCell, '$1$2');
  const records: CsvRecord[] = [];
  let [line, read, afterGap] = [1, 0, false];
  Papa.parse<string[]>(tidy, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const cells = data.map(cell => cell.trim());
      const blank = !cells.some(Boolean) && errors.length === 0;
      if (!blank) records.push({ line, cells, badQuote: errors.length > 0, afterGap });
      afterGap = blank;
      for (; read < meta.cursor; read++) if (tidy[read] === '\n') line++;
      if (records.length >= limit) parser.abort();
    },
  });
  return records;
}
