import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { button, chooseFile, openTab } from './app';

/** A PDF of A4 pages. Each page is a function that gets `write(text, x, y from the top)` and pdf-lib's own objects. */
export async function drawPdf(...pages) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const draw of pages) {
    const page = pdf.addPage([595, 842]);
    const write = (text, x, y, options = {}) =>
      page.drawText(text, {
        x,
        y: 842 - y,
        size: 11,
        lineHeight: 14,
        maxWidth: 535 - x,
        font,
        ...options,
      });
    await draw(write, page, pdf);
  }
  return Buffer.from(await pdf.save());
}

/** Prints HTML with the browser that runs the test. */
export async function printPdf(page, html, options = {}) {
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  const margin = { top: '25mm', right: '22mm', bottom: '25mm', left: '22mm' };
  const bytes = await sheet.pdf({ format: 'A4', margin, ...options });
  await sheet.close();
  return bytes;
}

export const choosePdf = (page, buffer, name = 'Last year.pdf') =>
  chooseFile(page, button(page, 'Import PDF'), { name, mimeType: 'application/pdf', buffer });

export async function importPdf(page, buffer, name?) {
  await openTab(page, 'Letters');
  await choosePdf(page, buffer, name);
}

/** Runs in the reader page before its script: stands in for the app, as a phone's WebView connects it. */
export const READER_HOST = `
  const send = message => window.dispatchEvent(new MessageEvent('message', { data: '=' + JSON.stringify(message) }));
  let parts = '', answer;
  window.ReactNativeWebView = { postMessage(text) {
    if (text === 'ready') return;
    parts += text.slice(1);
    if (text[0] === '+') return;
    const message = JSON.parse(parts);
    parts = '';
    if (message.method) send({ id: message.id });
    else answer(message.result ?? message);
  } };
  window.readPdf = base64 => callReader('read', { base64 });
  window.callReader = (method, arg) => new Promise(resolve => {
    answer = resolve;
    send({ id: 1, method, arg });
  });
`;
