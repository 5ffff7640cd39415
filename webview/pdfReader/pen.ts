import type { Font } from './fonts';
import { IDENTITY, type Matrix } from './matrix';

/** PDF's graphics state, as far as text and lines need it. */
export const newPen = (matrix: Matrix) => ({
  matrix,
  lineWidth: 1,
  dashed: false,
  strokeColor: '#000000',
  fillColor: '#000000',
  font: undefined as Font | undefined,
  fontSize: 0,
  charSpacing: 0,
  wordSpacing: 0,
  stretch: 1,
  leading: 0,
  rise: 0,
  renderingMode: 0,
  textMatrix: IDENTITY,
  lineX: 0,
  lineY: 0,
  x: 0,
  y: 0,
});

export type Pen = ReturnType<typeof newPen>;
