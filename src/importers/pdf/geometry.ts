import type { Box } from './page';

export type Span = Pick<Box, 'left' | 'right'>;

export const widthOf = (span: Span) => span.right - span.left;
export const heightOf = (box: Box) => box.bottom - box.top;
export const centreOf = (span: Span) => (span.left + span.right) / 2;
export const middleOf = (box: Box) => (box.top + box.bottom) / 2;
export const near = (a: number, b: number, tolerance: number) => Math.abs(a - b) <= tolerance;

export const within = (value: number, least: number, most: number) =>
  value >= least && value <= most;

/** The width that two spans share; negative for the gap between them. */
export const overlap = (a: Span, b: Span) => Math.min(a.right, b.right) - Math.max(a.left, b.left);

export const holds = (box: Box, x: number, y: number) =>
  x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;

export function boundsOf(boxes: readonly Box[]): Box {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const box of boxes) {
    bounds.left = Math.min(bounds.left, box.left);
    bounds.right = Math.max(bounds.right, box.right);
    bounds.top = Math.min(bounds.top, box.top);
    bounds.bottom = Math.max(bounds.bottom, box.bottom);
  }
  return bounds;
}

/** A point as seen by someone who reads in the direction `angle`. */
export function turnPoint(x: number, y: number, angle: number): [x: number, y: number] {
  if (angle === 0) return [x, y];
  const cos = Math.cos((angle * Math.PI) / 180);
  const sin = Math.sin((angle * Math.PI) / 180);
  return [x * cos + y * sin, y * cos - x * sin];
}

export function turnBox<T extends Box>(box: T, angle: number): T {
  if (angle === 0) return box;
  const [x1, y1] = turnPoint(box.left, box.top, angle);
  const [x2, y2] = turnPoint(box.right, box.bottom, angle);
  return {
    ...box,
    left: Math.min(x1, x2),
    right: Math.max(x1, x2),
    top: Math.min(y1, y2),
    bottom: Math.max(y1, y2),
  };
}
