import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { UserError } from '../../domain/userError';

/** What the user may say that a file is, when it is not UTF-8. */
export const ENCODINGS = {
  western: 'windows-1252',
  japanese: 'shift_jis',
  chinese: 'gb18030',
  utf16: 'utf-16le',
} as const;
export type Encoding = keyof typeof ENCODINGS;

/** The bytes are not text in the encoding that was tried; the user can pick another. */
export class WrongEncoding extends UserError {}

const SPREADSHEETS = ['PK\x03\x04', '\xd0\xcf\x11\xe0'];
const OTHER_FILES = ['%PDF', '\x89PNG', '\xff\xd8\xff'];

// UTF-16 read as single bytes is full of NULs, and other text read as Western has C1 controls.
const GARBLED = /\0[^\0]\0|[\x80-\x9f]/;

export function decodeCsv(bytes: Uint8Array, encoding?: Encoding): string {
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (SPREADSHEETS.includes(start)) throw new UserError('error.csvSpreadsheet');
  if (OTHER_FILES.some(signature => start.startsWith(signature)))
    throw new UserError('error.csvNotCsv');
  const refusal = new WrongEncoding(encoding ? 'error.csvWrongEncoding' : 'error.csvNotUtf8');
  const marked = getBOMEncoding(bytes);
  if (encoding && marked && (encoding !== 'utf16' || marked === 'utf-8')) throw refusal;
  let text;
  try {
    text = new TextDecoder(encoding ? (marked ?? ENCODINGS[encoding]) : 'utf-8', {
      fatal: true,
    }).decode(bytes);
  } catch {
    throw refusal;
  }
  // Single-byte text read as UTF-16 becomes one long line of unrelated characters.
  if (GARBLED.test(text) || (encoding === 'utf16' && !/[\r\n]/.test(text))) throw refusal;
  return text;
}
