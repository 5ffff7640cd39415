import { useMemo } from 'react';
import type { TemplateField } from '../../../domain/letters/fields';
import { namesAField, type Table } from '../../../domain/letters/mailMerge';
import { decodeCsv, WrongEncoding, type Encoding } from '../../../importers/sheets/decode';
import { encodingChoices } from '../../../importers/sheets/encodingChoices';
import { likelySheet, readCsv, readSheet } from '../../../importers/sheets/table';
import type { MergeChoices } from './useMergeChoices';
import type { Workbook } from './useWorkbook';

export interface Reading {
  table?: Table;
  error?: unknown;
  /** For a file that is not UTF-8. */
  encodings?: ReturnType<typeof encodingChoices>;
  encoding?: Encoding;
  /** For a workbook: the names of its sheets, and of the one that was read. */
  sheets?: string[];
  sheet?: string;
}

/** A file that was saved again as UTF-8 no longer needs the encoding that was chosen for it. */
function asUtf8(bytes: Uint8Array): Reading & { text?: string } {
  try {
    return { text: decodeCsv(bytes) };
  } catch (error) {
    return {
      error,
      encodings: error instanceof WrongEncoding ? encodingChoices(bytes) : undefined,
    };
  }
}

function tryReading(read: () => Table): Reading {
  try {
    return { table: read() };
  } catch (error) {
    return { error };
  }
}

/** The chosen file as a table, or why it is none yet. */
export function useTable(
  fields: TemplateField[],
  choices: MergeChoices,
  workbook?: Workbook,
): Reading {
  const { file, pickError, encoding: chosen, header, sheet: chosenSheet } = choices;
  const utf8 = useMemo(() => file && !workbook && asUtf8(file.bytes), [file, workbook]);
  return useMemo(() => {
    const isField = namesAField(fields);
    if (workbook) {
      const { sheets = [], error } = workbook;
      const sheet = sheets.find(({ name }) => name === chosenSheet) ?? likelySheet(sheets, isField);
      if (!sheet) return { error };
      const names = { sheets: sheets.map(({ name }) => name), sheet: sheet.name };
      return { ...names, ...tryReading(() => readSheet(sheet, isField, header)) };
    }
    if (!file || !utf8) return { error: pickError };
    const { encodings } = utf8;
    const encoding = encodings?.find(choice => choice.encoding === chosen)?.encoding;
    const text = encoding ? decodeCsv(file.bytes, encoding) : utf8.text;
    if (text === undefined) return utf8;
    return { encodings, encoding, ...tryReading(() => readCsv(text, isField, header)) };
  }, [file, utf8, workbook, pickError, chosen, header, chosenSheet, fields]);
}
