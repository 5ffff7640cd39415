import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { binaryKind, fileKind } from '../../domain/fileKind';
import { UserError } from '../../domain/userError';

/** What the user may say that a file is, when it is not UTF-8: the code pages that Excel saves in. */
export const ENCODINGS = {
  western: 'windows-1252',
  centralEuropean: 'windows-1250',
  macWestern: 'macintosh',
  macCentralEuropean: 'x-mac-ce',
  japanese: 'shift_jis',
  chinese: 'gb18030',
  traditionalChinese: 'big5',
  korean: 'euc-kr',
  cyrillic: 'windows-1251',
  macCyrillic: 'x-mac-cyrillic',
  turkish: 'windows-1254',
  baltic: 'windows-1257',
  greek: 'windows-1253',
  hebrew: 'windows-1255',
  arabic: 'windows-1256',
  vietnamese: 'windows-1258',
  thai: 'windows-874',
  utf16: 'utf-16le',
} as const;
export type Encoding = keyof typeof ENCODINGS;

/** The bytes are not text in the encoding that was tried; the user can pick another. */
export class WrongEncoding extends UserError {}

// UTF-16 read as single bytes is full of NULs, and other text read as Western has C1 controls.
const GARBLED = /\0[^\0]\0|[\x80-\x9f]/;

/** Bytes 128 to 255 of the one code page here that the WHATWG Encoding Standard lacks. */
const MAC_CENTRAL_EUROPEAN =
  'ÄĀāÉĄÖÜáąČäčĆćéŹźĎíďĒēĖóėôöõúĚěü†°Ę£§•¶ß®©™ę¨≠ģĮįĪ≤≥īĶ∂∑łĻļĽľĹĺŅ' +
  'ņŃ¬√ńŇ∆«»…\u00a0ňŐÕőŌ–—“”‘’÷◊ōŔŕŘ‹›řŖŗŠ‚„šŚśÁŤťÍŽžŪÓÔūŮÚůŰűŲųÝýķŻŁżĢˇ';

const decodeAs = (label: string, bytes: Uint8Array) =>
  label === ENCODINGS.macCentralEuropean
    ? Array.from(bytes, byte => MAC_CENTRAL_EUROPEAN[byte - 128] ?? String.fromCharCode(byte)).join(
        '',
      )
    : new TextDecoder(label, { fatal: true }).decode(bytes);

export function decodeCsv(bytes: Uint8Array, encoding?: Encoding): string {
  if (fileKind(bytes) === 'protectedOffice') throw new UserError('error.fileProtected');
  const kind = binaryKind(bytes);
  if (kind) throw new UserError(kind === 'office' ? 'error.csvSpreadsheet' : 'error.csvNotCsv');
  const refusal = new WrongEncoding(encoding ? 'error.csvWrongEncoding' : 'error.csvNotUtf8');
  const marked = getBOMEncoding(bytes);
  if (encoding && marked && (encoding !== 'utf16' || marked === 'utf-8')) throw refusal;
  let text;
  try {
    text = decodeAs(encoding ? (marked ?? ENCODINGS[encoding]) : 'utf-8', bytes);
  } catch {
    throw refusal;
  }
  // Single-byte text read as UTF-16 becomes one long line of unrelated characters.
  if (GARBLED.test(text) || (encoding === 'utf16' && !/[\r\n]/.test(text))) throw refusal;
  return text;
}
