import { sortBy } from 'es-toolkit/array';
import { median, shareOf, splitWhere } from '../../utils/collections';
import type { Line, Row } from './blocks';
import { hasCjk } from './text/characters';
import { boundsOf, holds, overlap, widthOf, within } from './geometry';
import type { Divided } from './gutters';
import { markerIn } from './text/markers';
import { areParallelLists } from './tables/items';
import { CELL_SPACE, ROW_SPACE } from './tables/openTables';
import { FEW_WORDS } from './text/wrapping';
import { sameSize } from './paragraphs';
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
} from '../wording';

/** A line runs on if it has this share of its column's width, and at most so many ems below it. */
const RUNS_ON = { width: 0.7, space: 1.2, cjkWidth: 0.95, cjkLength: 10 };
/** More rows than this, this share of them with more cells than this, make a table. */
const PLAIN_TABLE = { rows: 12, share: 0.8, cells: 3 };
/** Text that changes sides more often than this was drawn row by row. */
const FEW_CROSSINGS = 3;
/** Columns of prose have so many rows, and this share of them runs on; more if they are drawn row by row. */
const PROSE = { rows: 3, share: 0.2, shareRowByRow: 0.35 };
/** A sidebar and its main column have so many rows at least, and less than this share of them is level. */
const SIDEBAR = { rows: 6, mainRows: 15, level: 0.9 };
/** The share of rows that must be labels or figures to mark a side as such. */
const MOST = 0.6;
/** Shares of level rows: prices have more than the first, unrelated blocks less than the second. */
const LEVEL = { prices: 0.7, unrelated: 0.3 };
/** The rows of a block in a letterhead. */
const BLOCK_ROWS = { least: 3, most: 8 };
/** White space, in ems, across which a row still belongs to its neighbours. */
const REACH = { block: 0.8, band: 1.25, aboveColumns: 2, airyBand: 3, belowColumns: 5, item: 5 };
/** A space of this many times the usual one ends a band. */
const BAND_BREAK = 1.8;
/** A row of this many times the usual size is a title. */
const TITLE_SIZE = 1.3;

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
  const drawn = sortBy(pieces, [({ piece }) => piece.runs[0]?.order ?? 0]);
  return splitWhere(drawn, (next, before) => next.isLeft !== before.isLeft).length - 1;
}

/** The share of lines that visibly run on into the next. */
export function proseShare(rows: Row[]): number {
  const width = widthOf(boundsOf(rows));
  return shareOf(rows, (row, index) => {
    const next = rows[index + 1];
    if (!next || widthOf(row) < width * RUNS_ON.width || spaceBelow(row, next) > RUNS_ON.space)
      return false;
    if (hasCjk(row.text)) {
      return (
        row.text.length > RUNS_ON.cjkLength &&
        widthOf(row) > width * RUNS_ON.cjkWidth &&
        !endsSentence(row.text)
      );
    }
    return row.runs.length > FEW_WORDS && startsLower(next.text);
  });
}

/** Many rows of many cells, drawn row by row. */
const isPlainlyTable = (entries: Divided[]) =>
  entries.length > PLAIN_TABLE.rows &&
  shareOf(entries, ({ row }) => row.pieces.length > PLAIN_TABLE.cells) > PLAIN_TABLE.share &&
  timesCrossed(entries) > entries.length;

const alignedShare = (entries: Divided[]) =>
  shareOf(entries, ({ left, right }) => left.length > 0 && right.length > 0);

function areColumns(entries: Divided[]): boolean {
  if (isPlainlyTable(entries)) return false;
  const [left, right] = [rowsOf(sideOf(entries, 'left')), rowsOf(sideOf(entries, 'right'))];
  const fewer = Math.min(left.length, right.length);
  const prose = Math.min(proseShare(left), proseShare(right));
  const crossed = timesCrossed(entries);
  if (crossed > FEW_CROSSINGS) return prose > PROSE.shareRowByRow && crossed >= fewer;
  if (fewer >= PROSE.rows && prose > PROSE.share) return true;
  return (
    fewer >= SIDEBAR.rows &&
    Math.max(left.length, right.length) >= SIDEBAR.mainRows &&
    alignedShare(entries) < SIDEBAR.level
  );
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
  const pieces = entries.map(({ row }) => row.pieces);
  const lists = (pieces[0] ?? []).map((_, column) => pieces.flatMap(row => row[column] ?? []));
  if (areParallelLists(lists) && lists[0]?.length === entries.length) return false;
  const texts = (lines: Line[]) => lines.map(line => line.text);
  const labelled = shareOf(left, row => isLabel(row.text)) > MOST;
  const priced =
    shareOf(right, row => isFigure(row.text)) > MOST && alignedShare(entries) > LEVEL.prices;
  if (labelled || (priced && right.length > 1 && !texts(left).some(hasPostcode))) return false;
  const isPlainAddress = (rows: Row[]) =>
    isAddress(texts(rows)) && rows.every(row => row.pieces.length === 1);
  if (isPlainAddress(left)) return true;
  if (left.length < 2 || right.length < 2) return false;
  if (shareOf(right, row => startsWithLabel(row.text)) > MOST) return true;
  const { left: x, top } = boundsOf(right);
  const isPlain = (rows: Row[]) =>
    within(rows.length, BLOCK_ROWS.least, BLOCK_ROWS.most) &&
    rows.every(row => row.pieces.length === 1);
  const hasHeader = [left[0], right[0]].every(row => row && isBold(row));
  if (letterhead && holds(letterhead, x, top) && isPlain(left) && isPlain(right) && !hasHeader)
    return true;
  return timesCrossed(entries) <= (alignedShare(entries) < LEVEL.unrelated ? 2 : 1);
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
  const limit = Math.min(
    REACH.airyBand,
    Math.max(REACH.band, median(spaces.slice(1)) * BAND_BREAK),
  );
  const bands = splitWhere(entries, ({ row }, _, band, index) => {
    const space = spaces[index] ?? 0;
    return space > limit && !(space < REACH.item && band.some(above => isNextItem(above.row, row)));
  });
  return bands.find(band => band.some(entry => entry.paired)) ?? entries;
}

/** Whether a line is the upper part of some of the headings in the row below it. */
function startsHeader(above: Row | undefined, header: Row | undefined): boolean {
  if (!above || !header || header.pieces.length < 3 || !sameSize(above, header)) return false;
  if (spaceBelow(above, header) > CELL_SPACE || isBold(above) !== isBold(header)) return false;
  return above.pieces.every(piece => {
    const [heading, second] = header.pieces.filter(below => overlap(below, piece) > 0);
    if (!heading || second || endsSentence(piece.text)) return false;
    // Above the first column, the line may as well be the table's title.
    return heading !== header.pieces[0] || startsLower(heading.text);
  });
}

/** Ends a table before the first line that stands on the left only and continues no cell. */
function tableRows(band: Divided[]): Divided[] {
  let start = band.findIndex(entry => entry.paired);
  if (startsHeader(band[start - 1]?.row, band[start]?.row)) start--;
  const entries = band.slice(start);
  const wide = entries.some(({ row }) => row.pieces.length > 2);
  const lastPaired = entries.findLastIndex(entry => entry.paired);
  const end = entries.findIndex(({ row, right, paired }, index) => {
    const above = entries[index - 1]?.row;
    if (paired || right.length > 0 || !above || (wide && index < lastPaired)) return false;
    if (markerIn(row.runs[0]?.text ?? '')) return true;
    const inner = row.left > (entries[0]?.row.pieces[0]?.right ?? 0);
    if (inner || row.pieces.length > 1) return false;
    return spaceBelow(above, row) > ROW_SPACE || !startsLower(row.text);
  });
  return end < 0 ? entries : entries.slice(0, end);
}

/** `letterhead` is where a letter's reference block would start. */
export function arrange(gutter: Divided[], letterhead: Box | undefined): Arrangement {
  const em = median(gutter.map(({ row }) => row.size));
  // A title above the columns belongs to neither.
  const columns = trimmed(gutter, ({ row }, below) =>
    below ? REACH.belowColumns : row.size > em * TITLE_SIZE ? 0 : REACH.aboveColumns,
  );
  if (areColumns(columns)) return { kind: 'columns', entries: columns };
  const band = firstBand(trimmed(gutter, () => REACH.band));
  const entries = trimmed(band, ({ left }, below) =>
    below && left.length === 0 ? REACH.band : REACH.block,
  );
  return areBlocks(entries, letterhead)
    ? { kind: 'blocks', entries }
    : { kind: 'table', entries: tableRows(band) };
}
