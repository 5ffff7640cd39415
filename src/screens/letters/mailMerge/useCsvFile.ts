import { useState } from 'react';
import { decodeCsv, WrongEncoding, type Encoding } from '../../../importers/sheets/decode';
import { CSV_LIMIT, readCsv, type CsvTable } from '../../../importers/sheets/table';
import type { TemplateField } from '../../../domain/letters/fields';
import { matchColumns, namesAField, type Mapping } from '../../../domain/letters/mailMerge';
import { pickFile, type PickedFile } from '../../../services/files/files';

interface Reading {
  file?: PickedFile;
  encoding?: Encoding;
  error?: unknown;
  table?: CsvTable;
  mapping: Mapping;
}

const NOTHING: Reading = { mapping: new Map() };

function read(
  file: PickedFile,
  fields: TemplateField[],
  texts: ReadonlyMap<string, string>,
  encoding?: Encoding,
): Reading {
  try {
    const table = readCsv(decodeCsv(file.bytes, encoding), namesAField(fields));
    return { file, encoding, table, mapping: matchColumns(fields, table.headers, texts) };
  } catch (error) {
    return { ...NOTHING, file, encoding, error };
  }
}

/** The chosen list, and which of its columns fills each field. `texts` fill those that none matches. */
export function useCsvFile(fields: TemplateField[], texts: ReadonlyMap<string, string>) {
  const [reading, setReading] = useState(NOTHING);
  return {
    ...reading,
    needsEncoding: reading.encoding !== undefined || reading.error instanceof WrongEncoding,
    choose() {
      pickFile(CSV_LIMIT).then(
        file => file && setReading(read(file, fields, texts)),
        (error: unknown) => setReading({ ...NOTHING, error }),
      );
    },
    setEncoding: (encoding: Encoding) =>
      reading.file && setReading(read(reading.file, fields, texts, encoding)),
    setMapping: (mapping: Mapping) => setReading(current => ({ ...current, mapping })),
  };
}

export type CsvFile = ReturnType<typeof useCsvFile>;
