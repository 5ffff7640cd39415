import SignaturePad, { type PointGroup } from 'signature_pad';
import { PHOTO } from '../../src/domain/images/picking';

/** Room for the pen's width, and for curves that swing past their points. */
const MARGIN = 8;
const MAX_SCALE = 3;

function extent(values: number[]) {
  const start = Math.min(...values) - MARGIN;
  return { start, length: Math.max(...values) + MARGIN - start };
}

/** Draws the strokes again, sharp enough to print whatever the screen's density. */
export function inkImage(strokes: PointGroup[]): string {
  const points = strokes.flatMap(stroke => stroke.points);
  const across = extent(points.map(({ x }) => x));
  const down = extent(points.map(({ y }) => y));
  const scale = Math.min(MAX_SCALE, PHOTO.height / Math.max(across.length, down.length));
  const canvas = document.createElement('canvas');
  canvas.width = across.length * scale;
  canvas.height = down.length * scale;
  canvas
    .getContext('2d')
    ?.setTransform(scale, 0, 0, scale, -across.start * scale, -down.start * scale);
  new SignaturePad(canvas).fromData(strokes);
  return canvas.toDataURL('image/png');
}
