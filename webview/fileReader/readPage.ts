import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Link, PageContent } from '../../src/importers/pdf/page';
import { fontOf, type Font, type PdfFont } from './fonts';
import { boxAt, compose, IDENTITY, type Matrix, type Rectangle } from './matrix';
import { newPen, opacityOf, seesThrough } from './pen';
import { clipTo, traceFill } from './traceFill';
import { tracePath } from './tracePath';
import { traceText, type Shown } from './traceText';

type Operators = Record<number, ((...args: never[]) => unknown) | undefined>;

async function linksOf(source: PDFPageProxy, view: Matrix): Promise<Link[]> {
  const annotations = (await source.getAnnotations()) as {
    url?: string;
    rect: Rectangle | null;
  }[];
  return annotations.flatMap(({ url, rect }) =>
    url && rect ? [{ ...boxAt(view, rect), href: url }] : [],
  );
}

async function fontsOf(source: PDFPageProxy, ids: Set<string>): Promise<Map<string, Font>> {
  const entries = [...ids].map(async id => {
    const font = await new Promise<PdfFont>(resolve => void source.commonObjs.get(id, resolve));
    return [id, fontOf(font)] as const;
  });
  return new Map(await Promise.all(entries));
}

/**
 * Follows a page's drawing operators. Unlike pdf.js's text extraction they give the place of each
 * glyph, imitated bold, the lines, and what is filled into form fields.
 */
export async function readPage(
  source: PDFPageProxy,
  isVisible: (layer: unknown) => boolean,
): Promise<PageContent> {
  const { width, height, transform } = source.getViewport({ scale: 1 });
  const view = transform as unknown as Matrix;
  const { fnArray, argsArray } = await source.getOperatorList();
  const argsOf = (index: number) => (argsArray[index] ?? []) as never[];
  const used = argsArray.filter((_, index) => fnArray[index] === OPS.dependency).flat() as string[];
  const fonts = await fontsOf(source, new Set(used.filter(id => /^g_d\d+_f/.test(id))));
  const page: PageContent = {
    width,
    height,
    glyphs: [],
    rules: [],
    fills: [],
    dots: [],
    links: await linksOf(source, view),
  };
  const unseen: PageContent = { ...page, glyphs: [], rules: [], fills: [], dots: [] };

  let pen = newPen(view);
  let annotation = false;
  let clips = false;
  const saved: (typeof pen)[] = [];
  const layers: boolean[] = [];
  const target = () => (layers.includes(false) ? unseen : page);
  const save = () => {
    pen.justMoved = false;
    saved.push({ ...pen });
  };
  const restore = () => {
    // pdf.js is told to skip pictures. It leaves the matrix that placed one, with nothing drawn.
    if (pen.justMoved) traceFill('picture', boxAt(pen.matrix, [0, 0, 1, 1]), pen, target());
    pen = saved.pop() ?? pen;
  };
  const concat = (matrix: Matrix | null) => (pen.matrix = compose(pen.matrix, matrix ?? IDENTITY));
  const startText = (textMatrix: Matrix) =>
    Object.assign(pen, { textMatrix, justMoved: false, x: 0, y: 0, lineX: 0, lineY: 0 });
  const moveText = (x: number, y: number) => {
    pen.x = pen.lineX += x;
    pen.y = pen.lineY += y;
  };
  const setFont = (id: string, fontSize: number) =>
    Object.assign(pen, { font: fonts.get(id), fontSize });

  const operators: Operators = {
    [OPS.save]: save,
    [OPS.restore]: restore,
    [OPS.transform]: (...matrix: number[]) => {
      concat(matrix as unknown as Matrix);
      pen.justMoved = true;
    },
    [OPS.paintFormXObjectBegin]: (matrix: Matrix | null, box: Rectangle | null) => {
      save();
      concat(matrix);
      if (box) clipTo(pen, boxAt(pen.matrix, box), true);
    },
    [OPS.beginGroup]: ({ smask }: { smask?: unknown }) => {
      save();
      const groupBlends = seesThrough(pen) || !!smask;
      Object.assign(pen, { groupAlpha: opacityOf(pen), alpha: 1, groupBlends });
    },
    [OPS.endGroup]: restore,
    [OPS.clip]: () => (clips = true),
    [OPS.eoClip]: () => (clips = true),
    [OPS.paintFormXObjectEnd]: restore,
    [OPS.beginAnnotation]: (_id: string, _box: unknown, placement: Matrix, matrix: Matrix) => {
      annotation = true;
      pen = newPen(compose(compose(view, placement), matrix));
    },
    [OPS.beginMarkedContent]: () => layers.push(true),
    [OPS.beginMarkedContentProps]: (tag: string, layer: unknown) =>
      layers.push(tag !== 'OC' || isVisible(layer)),
    [OPS.endMarkedContent]: () => layers.pop(),
    [OPS.setGState]: (entries: [string, unknown][]) => {
      for (const [key, value] of entries) {
        if (key === 'Font') setFont(...(value as [string, number]));
        if (key === 'LW') pen.lineWidth = value as number;
        if (key === 'ca') pen.alpha = value as number;
        if (key === 'BM') pen.blends = value !== 'source-over';
        if (key === 'SMask') pen.masked = !!value;
      }
    },
    [OPS.setLineWidth]: (value: number) => (pen.lineWidth = value),
    [OPS.setDash]: (pattern: number[]) => (pen.dashed = pattern.length > 0),
    [OPS.setStrokeRGBColor]: (color: string) => (pen.strokeColor = color),
    [OPS.setFillRGBColor]: (color: string) => (pen.fillColor = color),
    [OPS.setFillColorN]: () => (pen.fillColor = ''),
    [OPS.setFillTransparent]: () => (pen.fillColor = ''),
    [OPS.shadingFill]: () => {
      pen.justMoved = false;
      traceFill('gradient', pen.clip, pen, target());
    },
    [OPS.constructPath]: (paint: number, path: [ArrayLike<number> | null] | null) => {
      const steps = path?.[0];
      if (steps) tracePath({ paint, steps, clips, annotation }, pen, target());
      clips = pen.justMoved = false;
    },
    [OPS.beginText]: () => startText(IDENTITY),
    [OPS.setTextMatrix]: startText,
    [OPS.setFont]: setFont,
    [OPS.setCharSpacing]: (value: number) => (pen.charSpacing = value),
    [OPS.setWordSpacing]: (value: number) => (pen.wordSpacing = value),
    [OPS.setHScale]: (percent: number) => (pen.stretch = percent / 100),
    [OPS.setLeading]: (value: number) => (pen.leading = value),
    [OPS.setTextRise]: (value: number) => (pen.rise = value),
    [OPS.setTextRenderingMode]: (mode: number) => (pen.renderingMode = mode),
    [OPS.moveText]: moveText,
    [OPS.setLeadingMoveText]: (x: number, y: number) => {
      pen.leading = -y;
      moveText(x, y);
    },
    [OPS.nextLine]: () => moveText(0, -pen.leading),
    [OPS.showText]: (shown: Shown[]) => traceText(shown, pen, target()),
  };
  fnArray.forEach((code, index) => operators[code]?.(...argsOf(index)));
  return page;
}
