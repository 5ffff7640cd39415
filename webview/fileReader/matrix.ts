import { boundsOf } from '../../src/importers/pdf/geometry';
import type { Box } from '../../src/importers/pdf/page';

export type Matrix = readonly [number, number, number, number, number, number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

/** The transform that applies `inner` and then `outer`. */
export function compose(outer: Matrix, inner: Matrix): Matrix {
  const [a, b, c, d] = outer;
  return [
    a * inner[0] + c * inner[1],
    b * inner[0] + d * inner[1],
    a * inner[2] + c * inner[3],
    b * inner[2] + d * inner[3],
    a * inner[4] + c * inner[5] + outer[4],
    b * inner[4] + d * inner[5] + outer[5],
  ];
}

export const pointAt = (matrix: Matrix, x: number, y: number): [x: number, y: number] => [
  matrix[0] * x + matrix[2] * y + matrix[4],
  matrix[1] * x + matrix[3] * y + matrix[5],
];

export type Rectangle = readonly [x1: number, y1: number, x2: number, y2: number];

export function dotAt(matrix: Matrix, x: number, y: number): Box {
  const [left, top] = pointAt(matrix, x, y);
  return { left, right: left, top, bottom: top };
}

/** The box around a rectangle once it is transformed. */
export const boxAt = (matrix: Matrix, [x1, y1, x2, y2]: Rectangle) =>
  boundsOf([x1, x2].flatMap(x => [y1, y2].map(y => dotAt(matrix, x, y))));
