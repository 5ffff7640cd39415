import { useMemo } from 'react';
import type { TemplateField } from '../../../domain/letters/fields';
import { namesAField, type Table } from '../../../domain/letters/mailMerge';
import { decodeCsv, WrongEncoding, type Encoding } from '../../../importers/sheets/decode';
import { encodingChoices } from '../../../importers/sheets/encodingChoices';
import { readCsv } from '../../../importers/sheets/table';
import type { MergeChoices } from './useMergeChoices';

export interface Reading {
  table?: Table;
  error?: unknown;
  /** For a file that is not UTF-8. */
  encodings?: ReturnType<typeof encodingChoices>;
  encoding?: Encoding;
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

/** The chosen file as a table, or why it is none yet. */
export function useTable(fields: TemplateField[], choices: MergeChoices): Reading {
  const { file, pickError, encoding: chosen, header } = choices;
  const utf8 = useMemo(() => file && asUtf8(file.bytes), [file]);
  return useMemo(() => {
    if (!file || !utf8) return { error: pickError };
    const { encodings } = utf8;
    const encoding = encodings?.find(choice => choice.encoding === chosen)?.encoding;
    const text = encoding ? decodeCsv(file.bytes, encoding) : utf8.text;
    if (text === undefined) return utf8;
    try {
      return { encodings, encoding, table: readCsv(text, namesAField(fields), header) };
    } catch (error) {
      return { encodings, encoding, error };
    }
  }, [file, utf8, pickError, chosen, header, fields]);
}
