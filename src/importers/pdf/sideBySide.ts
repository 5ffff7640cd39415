import { median, shareOf, sortedBy, splitWhere } from '../../utils/collections';
import type { Line, Row } from './blocks';
import { hasCjk } from './text/characters';
import { boundsOf, holds, overlap, widthOf } from './geometry';
import type { Divided } from './gutters';
import { markerIn } from './text/markers';
import type { Box } from './page';
import { isBold, rowsOf, runsIn, spaceBelow } from './text/rows';
import {
  endsSentence,
  hasPostcode,
  isAddress,
  isFigure,
  isLabel,
  startsLower,
  startsWithLabel,
} from './text/wording';

/** Text on both sides of a gutter: columns to be read in turn, blocks that stay beside each other, or a table. */
export interface Arrangement {
  kind: 'columns' | 'blocks' | 'table';
  entries: Divided[];
}

export const sideOf = (entries: Divided[], side: 'left' | 'right') =>
  runsIn(entries.flatMap(entry => entry[side]));

/** Files draw a table row by row, and columns or blocks one after the other. */
function timesCrossed(entries: Divided[]): number {
  const pieces = entries.flatMap(({ left, right }) => [
    ...left.map(piece => ({ piece, isLeft: true })),
    ...right.map(piece => ({ piece, isLeft: false })),
  ]);
  const drawn = sortedBy(pieces, ({ piece }) => piece.runs[0]?.order ?? 0);
  return splitWhere(drawn, (next, before) => next.isLeft !== before.isLeft).length - 1;
}

/** The share of lines that visibly run on into the next. */
export function proseShare(rows: Row[]): number {
  const width = widthOf(boundsOf(rows));
  return shareOf(rows, (row, index) => {
    const next = rows[index + 1];
    if (!next || widthOf(row) < width * 0.7 || spaceBelow(row, next) > 1.2) return false;
    if (hasCjk(row.text)) {
      return row.text.length > 10 && widthOf(row) > width * 0.95 && !endsSentence(row.text);
    }
    return row.runs.length > 3 && startsLower(next.text);
  });
}

/** Many rows of many cells, drawn row by row. */
const isPlainlyTable = (entries: Divided[]) =>
  entries.length > 12 &&
  shareOf(entries, ({ row }) => row.pieces.length > 3) > 0.8 &&
  timesCrossed(entries) > entries.length;

const alignedShare = (entries: Divided[]) =>
  shareOf(entries, ({ left, right }) => left.length > 0 && right.length > 0);

function areColumns(entries: Divided[]): boolean {
  if (isPlainlyTable(entries)) return false;
  const [left, right] = [rowsOf(sideOf(entries, 'left')), rowsOf(sideOf(entries, 'right'))];
  const fewer = Math.min(left.length, right.length);
  const prose = Math.min(proseShare(left), proseShare(right));
  const crossed = timesCrossed(entries);
  if (crossed > 3) return prose > 0.35 && crossed >= fewer;
  if (fewer >= 3 && prose > 0.2) return true;
  return fewer >= 6 && Math.max(left.length, right.length) >= 15 && alignedShare(entries) < 0.9;
}

export const areLabelled = (entries: Divided[]) =>
  entries.every(
    ({ left, right }) =>
      right.length < 2 && left.length < 2 && left.every(piece => isLabel(piece.text)),
  );

function areBlocks(entries: Divided[], letterhead: Box | undefined): boolean {
  if (isPlainlyTable(entries)) return false;
  const [left, right] = [rowsOf(sideOf(entries, 'left')), rowsOf(sideOf(entries, 'right'))];
  if ([...left, ...right].some(row => row.runs[0]?.grid)) return true;
  const texts = (lines: Line[]) => lines.map(line => line.text);
  const labelled = shareOf(left, row => isLabel(row.text)) > 0.6;
  const priced = shareOf(right, row => isFigure(row.text)) > 0.6 && alignedShare(entries) > 0.7;
  if (labelled || (priced && right.length > 1 && !texts(left).some(hasPostcode))) return false;
  const isPlainAddress = (rows: Row[]) =>
    isAddress(texts(rows)) && rows.every(row => row.pieces.length === 1);
  if (isPlainAddress(left)) return true;
  if (left.length < 2 || right.length < 2) return false;
  if (shareOf(right, row => startsWithLabel(row.text)) > 0.6) return true;
  const { left: x, top } = boundsOf(right);
  const isPlain = (rows: Row[]) =>
    rows.length > 2 && rows.length < 9 && rows.every(row => row.pieces.length === 1);
  const hasHeader = [left[0], right[0]].every(row => row && isBold(row));
  if (letterhead && holds(letterhead, x, top) && isPlain(left) && isPlain(right) && !hasHeader)
    return true;
  return timesCrossed(entries) <= (alignedShare(entries) < 0.3 ? 2 : 1);
}

/** The paired rows, with the rows above and below that are closer than `reach` ems. */
function trimmed(entries: Divided[], reach: (entry: Divided, below: boolean) => number): Divided[] {
  let from = entries.findIndex(entry => entry.paired);
  let to = entries.findLastIndex(entry => entry.paired);
  const joins = (upper: Divided | undefined, lower: Divided | undefined, below: boolean) =>
    !!upper && !!lower && spaceBelow(upper.row, lower.row) < reach(below ? lower : upper, below);
  while (joins(entries[from - 1], entries[from], false)) from--;
  while (joins(entries[to], entries[to + 1], true)) to++;
  return entries.slice(from, to + 1);
}

/** A row of figures under the same three columns or more goes on with their table, however airy it is. */
const isNextItem = (above: Row, row: Row) =>
  row.pieces.length > 2 &&
  row.pieces.length === above.pieces.length &&
  row.pieces.some(piece => isFigure(piece.text)) &&
  row.pieces.every((piece, index) => overlap(piece, above.pieces[index] ?? piece) > 0);

/** The first stretch of paired rows that no blank band interrupts. */
function firstBand(entries: Divided[]): Divided[] {
  let bottom = -Infinity;
  const spaces = entries.map(({ row }) => {
    const space = (row.top - bottom) / row.size;
    bottom = Math.max(bottom, row.bottom);
    return space;
  });
  const limit = Math.min(3, Math.max(1.25, median(spaces.slice(1)) * 1.8));
  const bands = splitWhere(entries, ({ row }, _, band, index) => {
    const space = spaces[index] ?? 0;
    return space > limit && !(space < 5 && band.some(above => isNextItem(above.row, row)));
  });
  return bands.find(band => band.some(entry => entry.paired)) ?? entries;
}

/** Ends a table before the first line that stands on the left only and continues no cell. */
function tableRows(band: Divided[]): Divided[] {
  const entries = band.slice(band.findIndex(entry => entry.paired));
  const wide = entries.some(({ row }) => row.pieces.length > 2);
  const lastPaired = entries.findLastIndex(entry => entry.paired);
  const end = entries.findIndex(({ row, right, paired }, index) => {
    const above = entries[index - 1]?.row;
    if (paired || right.length > 0 || !above || (wide && index < lastPaired)) return false;
    if (markerIn(row.runs[0]?.text ?? '')) return true;
    const inner = row.left > (entries[0]?.row.pieces[0]?.right ?? 0);
    if (inner || row.pieces.length > 1) return false;
    return spaceBelow(above, row) > 0.6 || !startsLower(row.text);
  });
  return end < 0 ? entries : entries.slice(0, end);
}

/** `letterhead` is where a letter's reference block would start. */
export function arrange(gutter: Divided[], letterhead: Box | undefined): Arrangement {
  const em = median(gutter.map(({ row }) => row.size));
  // A title above the columns belongs to neither.
  const columns = trimmed(gutter, ({ row }, below) => (below ? 5 : row.size > em * 1.3 ? 0 : 2));
  if (areColumns(columns)) return { kind: 'columns', entries: columns };
  const band = firstBand(trimmed(gutter, () => 1.25));
  const entries = trimmed(band, ({ left }, below) => (below && left.length === 0 ? 1.25 : 0.8));
  return areBlocks(entries, letterhead)
    ? { kind: 'blocks', entries }
    : { kind: 'table', entries: tableRows(band) };
}
