import type { Box } from '../../src/importers/pdf/page';
import type { Font } from './fonts';
import { IDENTITY, type Matrix } from './matrix';

/** PDF's graphics state, as far as text, lines and fills need it. */
export const newPen = (matrix: Matrix) => ({
  matrix,
  lineWidth: 1,
  dashed: false,
  strokeColor: '#000000',
  /** Empty for a pattern or gradient. */
  fillColor: '#000000',
  alpha: 1,
  /** The opacity of the groups around. */
  groupAlpha: 1,
  /** Whether a blend mode or a soft mask lets what is underneath show through. */
  blends: false,
  masked: false,
  groupBlends: false,
  /** The box around the clipping path, and whether the path is just that box. */
  clip: { left: -Infinity, right: Infinity, top: -Infinity, bottom: Infinity } as Box,
  clipIsBox: true,
  /** Whether the matrix has changed and nothing has been drawn with it yet. */
  justMoved: false,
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

export const WHITE = '#ffffff';

export const opacityOf = (pen: Pen) => pen.alpha * pen.groupAlpha;

export const seesThrough = (pen: Pen) => pen.blends || pen.masked || pen.groupBlends;
