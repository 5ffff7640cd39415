import { median, splitWhere } from '../../utils/collections';
import type { Line, Row } from './blocks';
import { boundsOf, near } from './geometry';
import { COLUMN_GAP, spaceBelow } from './text/rows';

/** The ems that a gutter needs beside one row and beside two. Beside more, any gap between pieces will do. */
const LEAST_WIDTH = [Infinity, 2.2, 1.1];
/** Lines with less white space than this between them, in ems, are in one paragraph. */
const LINE_SPACE = 0.8;

/** A row as a gutter divides it. */
export interface Divided {
  row: Row;
  left: Line[];
  right: Line[];
  /** Whether text stands on both sides at this height. */
  paired: boolean;
}

function divide(rows: Row[], x: number): Divided[] {
  const divided = rows.map(row => ({
    row,
    left: row.pieces.filter(piece => piece.left < x),
    right: row.pieces.filter(piece => piece.left >= x),
    paired: false,
  }));
  // The lowest-reaching text so far on each side.
  let left: Divided | undefined;
  let right: Divided | undefined;
  for (const entry of divided) {
    if (entry.left.length > 0 && entry.right.length > 0) entry.paired = true;
    const opposite = entry.left.length > 0 ? right : left;
    if (!entry.paired && opposite && opposite.row.bottom > entry.row.top + 1) {
      entry.paired = opposite.paired = true;
    }
    if (entry.left.length > 0 && entry.row.bottom > (left?.row.bottom ?? -Infinity)) left = entry;
    if (entry.right.length > 0 && entry.row.bottom > (right?.row.bottom ?? -Infinity))
      right = entry;
  }
  return divided;
}

/** A justified line can have gaps as wide as a gutter. */
function isStretched(row: Row, rows: Row[]): boolean {
  const index = rows.indexOf(row);
  const gaps = row.runs.slice(1).flatMap((run, before) => {
    return run.spaced ? [run.left - (row.runs[before]?.right ?? 0)] : [];
  });
  return (
    gaps.every(gap => near(gap, gaps[0] ?? 0, 1)) &&
    [rows[index - 1], rows[index + 1]].some(
      other =>
        other?.pieces.length === 1 &&
        near(other.right, row.right, 1) &&
        Math.max(spaceBelow(other, row), spaceBelow(row, other)) < LINE_SPACE,
    )
  );
}

/** The consecutive rows that the longest gutter runs through. */
export function findGutter(rows: Row[]): Divided[] | undefined {
  const em = median(rows.map(row => row.size));
  const beside = rows.some(
    (row, index) => row.pieces.length > 1 || row.bottom > (rows[index + 1]?.top ?? Infinity) + 1,
  );
  if (!beside) return undefined;
  const starts = new Set(rows.flatMap(row => row.pieces.map(piece => Math.floor(piece.left) - 1)));
  let best: Divided[] | undefined;
  let bestScore = 0;
  for (const x of starts) {
    const crosses = (row: Row) =>
      row.pieces.some(piece => piece.left < x && piece.right > x + 2 - em * COLUMN_GAP);
    for (const clear of splitWhere(rows, (row, above) => crosses(row) || crosses(above))) {
      if (clear.length + 1 < bestScore || crosses(clear[0])) continue;
      const divided = divide(clear, x);
      const paired = divided.filter(entry => entry.paired);
      const gap =
        boundsOf(paired.flatMap(entry => entry.right)).left -
        boundsOf(paired.flatMap(entry => entry.left)).right;
      const width = gap / median(paired.map(entry => entry.row.size));
      const needed = LEAST_WIDTH[paired.length] ?? 0;
      if (!(width >= needed) || paired.length === 0) continue;
      if (paired.length < LEAST_WIDTH.length && paired.every(entry => isStretched(entry.row, rows)))
        continue;
      // Among equally long gutters the widest wins.
      const score = paired.length + width / (width + 1);
      if (score > bestScore) [best, bestScore] = [divided, score];
    }
  }
  return best;
}
