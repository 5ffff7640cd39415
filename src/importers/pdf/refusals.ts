import { sizeLimit } from '../../domain/sizeLimit';
import { UserError } from '../../domain/userError';

export const MAX_PAGES = 20;
export const PDF_LIMIT = sizeLimit(10, 'error.pdfTooLarge');

export type Refusal = { cause: 'protected' | 'damaged' } | { cause: 'pages'; pages: number };

export function refusalError(refusal: Refusal): UserError {
  if (refusal.cause === 'pages') {
    return new UserError('error.pdfTooLong', { pages: refusal.pages, limit: MAX_PAGES });
  }
  return new UserError(refusal.cause === 'protected' ? 'error.pdfProtected' : 'error.pdfDamaged');
}

/** How many bytes from its start and end a PDF has its header and its closing marks. */
const [HEAD, TAIL] = [1024, 16_384];

const ascii = (bytes: Uint8Array) => String.fromCharCode(...bytes);

export const hasPdfHeader = (bytes: Uint8Array) => ascii(bytes.subarray(0, HEAD)).includes('%PDF-');

/** Refuses what the two ends of the file give away. pdf.js would read part of a cut-off file without a word. */
export function checkEnds(bytes: Uint8Array): void {
  if (bytes.length === 0) throw new UserError('error.pdfFileEmpty');
  if (!hasPdfHeader(bytes)) throw new UserError('error.notPdf');
  let end = bytes.length;
  while (bytes[end - 1] === 0) end--;
  const tail = ascii(bytes.subarray(Math.max(0, end - TAIL), end));
  const closing = Math.max(tail.lastIndexOf('startxref'), tail.lastIndexOf('%%EOF'));
  if (closing < 0 || /\d obj\b/.test(tail.slice(closing))) throw refusalError({ cause: 'damaged' });
}
