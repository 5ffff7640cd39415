import { checkEnds } from './refusals';

const WHOLE = '%PDF-1.7\n1 0 obj\n<<>>\nendobj\nstartxref\n9\n%%EOF\n';
const check = (content: string) => () => checkEnds(Buffer.from(content, 'latin1'));

it.each([
  ['as it is', WHOLE],
  ['after a byte order mark or a mail header', `ï»¿Content-Type: application/pdf\r\n\r\n${WHOLE}`],
  ['padded with zeros', WHOLE + '\0'.repeat(50_000)],
  ['followed by a web page', `${WHOLE}<html>Thank you</html>`],
])('accepts a PDF %s', (_, content) => expect(check(content)).not.toThrow());

it.each([
  ['an empty file', '', 'error.pdfFileEmpty'],
  ['a Word file', 'PK\x03\x04word/document.xml', 'error.notPdf'],
  ['a cut-off file', WHOLE.slice(0, 25), 'error.pdfDamaged'],
  ['a file that is cut off in a later revision', `${WHOLE}2 0 obj\n<<`, 'error.pdfDamaged'],
])('refuses %s', (_, content, key) => expect(check(content)).toThrow(key));
