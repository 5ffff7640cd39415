import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { heightOf, widthOf } from '../../src/importers/pdf/geometry';
import type { Box } from '../../src/importers/pdf/page';
import type { Sheet } from '../../src/importers/pdf/sheet';
import { likelyLogo, LOGO_ZONE } from '../../src/importers/letter/letterhead';
import { likelyPortrait } from '../../src/importers/resume/portrait';
import { boxAt, compose, IDENTITY, type Matrix } from './matrix';
import { openPdf } from './openPdf';
import { logoOf, photoOf } from './photo';

/** A picture as pdf.js has decoded it. It gives bare pixels where the WebView has no OffscreenCanvas. */
type Decoded = { width: number; height: number; bitmap?: ImageBitmap; data?: Uint8Array } | null;

/** Larger pictures are not decoded, to bound the memory. */
const MOST_PIXELS = 25_000_000;

const sized = (box: Box) => ({ box, width: widthOf(box), height: heightOf(box) });

/** The pictures in the order in which they are drawn, each with its whole box, whatever clips it. */
async function picturesOn(page: PDFPageProxy) {
  const { fnArray, argsArray } = await page.getOperatorList();
  let matrix = page.getViewport({ scale: 1 }).transform as unknown as Matrix;
  const saved: Matrix[] = [];
  return fnArray.flatMap((code, index) => {
    const args = argsArray[index] as unknown[];
    if (code === OPS.save || code === OPS.paintFormXObjectBegin) saved.push(matrix);
    if (code === OPS.restore || code === OPS.paintFormXObjectEnd) matrix = saved.pop() ?? matrix;
    if (code === OPS.transform) matrix = compose(matrix, args as unknown as Matrix);
    if (code === OPS.paintFormXObjectBegin)
      matrix = compose(matrix, (args[0] as Matrix | null) ?? IDENTITY);
    return code === OPS.paintImageXObject
      ? { id: args[0] as string, box: boxAt(matrix, [0, 0, 1, 1]) }
      : [];
  });
}

function pixelsOf({ width, height, bitmap, data }: NonNullable<Decoded>) {
  const channels = (data?.length ?? 0) / (width * height);
  if (bitmap || !data || channels < 3) return bitmap;
  const pixels = new ImageData(width, height);
  pixels.data.fill(255);
  data.forEach(
    (value, at) => (pixels.data[Math.floor(at / channels) * 4 + (at % channels)] = value),
  );
  return pixels;
}

const covers = (outer: Box, inner: Box) =>
  outer.left < inner.left + 1 &&
  outer.top < inner.top + 1 &&
  outer.right > inner.right - 1 &&
  outer.bottom > inner.bottom - 1;

/**
 * The picture that the first page shows in a box. Reading the text decodes no picture, so the file
 * is opened again, and only if there is such a box.
 */
async function pictureIn<T>(
  data: Uint8Array,
  place: Box | undefined,
  encode: (pixels: ImageBitmapSource) => Promise<T>,
) {
  if (!place) return undefined;
  const task = openPdf(data, MOST_PIXELS);
  try {
    const page = await (await task.promise).getPage(1);
    // Backgrounds cover the box too, but are much larger.
    const { id } =
      (await picturesOn(page)).findLast(
        ({ box }) => covers(box, place) && heightOf(box) < heightOf(place) * 3,
      ) ?? {};
    if (!id) return undefined;
    const objects = id.startsWith('g_') ? page.commonObjs : page.objs;
    const decoded = await new Promise<Decoded>(resolve => void objects.get(id, resolve));
    const pixels = decoded && pixelsOf(decoded);
    return pixels ? await encode(pixels) : undefined;
  } finally {
    void task.destroy();
  }
}

export const pdfPortrait = (data: Uint8Array, shown: Box[]) =>
  pictureIn(data, likelyPortrait(shown.map(sized))?.box, photoOf);

export function pdfLogo(data: Uint8Array, { pictures, paper }: Sheet) {
  const high = pictures.filter(box => box.top < heightOf(paper) * LOGO_ZONE);
  return pictureIn(data, likelyLogo(high.map(sized))?.box, logoOf);
}
