import { heightOf, widthOf } from '../../src/importers/pdf/geometry';
import type { Box, PageContent } from '../../src/importers/pdf/page';
import { opacityOf, seesThrough, WHITE, type Pen } from './pen';

const intersection = (a: Box, b: Box): Box => ({
  left: Math.max(a.left, b.left),
  right: Math.min(a.right, b.right),
  top: Math.max(a.top, b.top),
  bottom: Math.min(a.bottom, b.bottom),
});

/** Narrows the area in which the pen paints. */
export function clipTo(pen: Pen, box: Box, isBox: boolean): void {
  pen.clip = intersection(pen.clip, box);
  pen.clipIsBox &&= isBox;
}

/** Notes a painted area. Only a plain, opaque rectangle is sure to cover what is under its box. */
export function traceFill(
  shape: 'rectangle' | 'other' | 'gradient' | 'picture',
  box: Box,
  pen: Pen,
  page: PageContent,
): void {
  const area = intersection(box, pen.clip);
  if (!(widthOf(area) > 0 && heightOf(area) > 0)) return;
  const plain = shape === 'rectangle' || shape === 'other';
  const opaque = pen.fillColor !== '' && opacityOf(pen) === 1 && !seesThrough(pen);
  page.fills.push({
    ...area,
    white: plain && pen.fillColor === WHITE,
    covers: shape === 'rectangle' && pen.clipIsBox && opaque,
    picture: shape === 'picture',
    glyphsBefore: page.glyphs.length,
  });
}
