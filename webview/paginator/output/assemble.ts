import { PDFDocument, PDFHexString, type PDFPage } from '@cantoo/pdf-lib';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { PageLink, PdfAssembly } from '../../../src/bridge/paginatorContract';
import { mergeEqualStreams } from './mergeEqualStreams';

const POINTS_PER_PIXEL = 0.75;
const QUICKLY = { parseSpeed: Infinity, updateMetadata: false };

function addLinks(page: PDFPage, links: PageLink[]) {
  const { context } = page.doc;
  const x = (pixels: number) => pixels * POINTS_PER_PIXEL;
  const y = (pixels: number) => page.getHeight() - pixels * POINTS_PER_PIXEL;
  for (const { href, left, top, right, bottom } of links) {
    const address = Array.from(new TextEncoder().encode(href), byte =>
      byte.toString(16).padStart(2, '0'),
    );
    const link = context.obj({
      Type: 'Annot',
      Subtype: 'Link',
      Rect: [x(left), y(bottom), x(right), y(top)],
      Border: [0, 0, 0],
      A: { S: 'URI', URI: PDFHexString.of(address.join('')) },
    });
    page.node.addAnnot(context.register(link));
  }
}

/** Joins a converter's files into one, and adds what a phone's converter may leave out. */
export async function assemble({ title, language, files }: PdfAssembly): Promise<string> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const file of files) {
    const source = await PDFDocument.load(fromBase64(file.base64), QUICKLY);
    const pages = await pdf.copyPages(source, source.getPageIndices());
    pages.forEach((page, index) => {
      pdf.addPage(page);
      if (!page.node.Annots()?.size()) addLinks(page, file.pages[index]?.links ?? []);
    });
  }
  if (files.length > 1) mergeEqualStreams(pdf.context);
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setLanguage(language);
  return toBase64(await pdf.save({ objectsPerTick: Infinity }));
}
