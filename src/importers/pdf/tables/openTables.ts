import { sortBy } from 'es-toolkit/array';
import { lastOf, shareOf, splitWhere } from '../../../utils/collections';
import type { Align } from '../../source';
import type { Cell, Frame, Grid, Line, Region, Row, Run } from '../blocks';
import { boundsOf, centreOf, near, overlap, widthOf, type Span } from '../geometry';
import { isLoneMarker } from '../text/markers';
import type { Rule } from '../page';
import { isBold, lineOf, rowsOf, runsIn, spaceBelow } from '../text/rows';
import { isHorizontal } from './rules';
import { isFigure, isLabel, startsLower } from '../../wording';

/** White space between lines, in ems: less than the first is within a cell, more than the second between rows. */
export const [CELL_SPACE, ROW_SPACE] = [0.45, 0.6];
/** A line also stays in its cell where this share of the lines have so many ems more space. */
const LOOSER = { share: 0.25, ems: 0.3 };
/** In points: edges that count as one, and how near the margin a right-aligned column ends. */
const [SAME_EDGE, AT_MARGIN] = [1.5, 6];
/** A text spans an empty column if it reaches so many points, or this share, into it. */
const SPILL = { points: 20, share: 0.6 };
/** The share of the table's width that a rule between its rows spans. */
const RULE_WIDTH = 0.8;
/** A table that starts further in than this share of the frame gets an empty first column. */
const INDENTED = 0.25;
const MOST_HEADER_LINES = 3;

/** Takes the columns from the rows with the most pieces first, and ignores a piece that spans several. */
function columnsOf(rows: Row[]): Span[] {
  const columns: Span[] = [];
  for (const piece of sortBy(rows, [row => -row.pieces.length]).flatMap(row => row.pieces)) {
    const [column, second] = columns.filter(other => overlap(other, piece) > 0);
    if (!column) columns.push({ left: piece.left, right: piece.right });
    else if (!second) {
      column.left = Math.min(column.left, piece.left);
      column.right = Math.max(column.right, piece.right);
    }
  }
  const uses = (row: Row, column: Span) => row.pieces.some(piece => overlap(piece, column) > 0);
  // Neighbours that no row uses together are one column, with its heading at the left and its figures at the right.
  return splitWhere(
    sortBy(columns, [column => column.left]),
    (column, _, group) =>
      columns.length === 2 ||
      rows.some(row => uses(row, column) && group.some(before => uses(row, before))),
  ).map(group => ({ left: group[0].left, right: Math.max(...group.map(({ right }) => right)) }));
}

/** "1." under the heading "No." is a cell, not the marker of a list. */
function withMarkerApart(piece: Line, columns: Span[]): Line[] {
  const [first, second] = piece.runs;
  if (!first || !second || !isLoneMarker(first.text)) return [piece];
  const own = columns.find(column => overlap(column, first) > 0);
  return own && own.right < second.left ? [lineOf([first]), lineOf(piece.runs.slice(1))] : [piece];
}

function alignOf(lines: Line[], table: Frame, isFirst: boolean): Align {
  const bounds = boundsOf(lines);
  const share = (edge: (span: Span) => number) =>
    shareOf(lines, line => near(edge(line), edge(bounds), SAME_EDGE));
  const [left, right] = [share(span => span.left), share(span => span.right)];
  if (share(centreOf) > Math.max(left, right)) return 'center';
  if (right !== left) return right > left ? 'right' : 'left';
  return !isFirst && near(bounds.right, table.right, AT_MARGIN) ? 'right' : 'left';
}

type Slot = { column: Span; runs: Run[]; align?: Align };

/** A text that reaches into empty columns beside it spans them. */
function joinSpanned(slots: Slot[]): Cell<Region>[] {
  const spills = (from: Slot, into: Slot) =>
    into.runs.length === 0 &&
    overlap(boundsOf(from.runs), into.column) >
      Math.min(SPILL.points, widthOf(into.column) * SPILL.share);
  const groups = splitWhere(
    slots,
    (slot, _, group) =>
      !group.some(other => spills(other, slot)) && !group.every(other => spills(slot, other)),
  );
  return groups.map(group => {
    const { runs, align } = group.find(slot => slot.runs.length > 0) ?? group[0];
    const frame = {
      left: group[0].column.left,
      right: lastOf(group).column.right,
      walled: false,
      align,
    };
    return { content: { runs, frame }, colspan: group.length, rowspan: 1 };
  });
}

/** A table without vertical rules from its cells' runs, spread over the frame. */
export function spreadGrid(cells: Run[][][], columns: Span[], frame: Frame): Grid {
  const aligns = columns.map((_, index) =>
    alignOf(
      cells.flatMap(row => rowsOf(row[index] ?? [])),
      frame,
      index === 0,
    ),
  );
  const edges = columns.map((column, index) => {
    const before = columns[index - 1];
    if (!before) return column.left;
    if (aligns[index] === 'left') return column.left;
    return aligns[index - 1] === 'right' ? before.right : (before.right + column.left) / 2;
  });
  const bounds = boundsOf(cells.flat(2));
  const end =
    aligns[aligns.length - 1] === 'left' ? Math.max(frame.right, bounds.right) : bounds.right;
  const widths = edges.map((left, index) => (edges[index + 1] ?? end) - left);
  const rows = cells.map(row =>
    joinSpanned(
      columns.map((column, index) => ({ column, runs: row[index] ?? [], align: aligns[index] })),
    ),
  );
  // Totals stand on the right, behind an empty column.
  const indent = bounds.left - frame.left;
  if (indent > widthOf(frame) * INDENTED) {
    widths.unshift(indent);
    for (const row of rows) row.unshift(...joinSpanned([{ column: frame, runs: [] }]));
  }
  return { ...bounds, rows, widths };
}

/** The table that aligned rows make, if they have two columns or more. */
export function openTableOf(rows: Row[], rules: readonly Rule[], frame: Frame): Grid | undefined {
  const columns = columnsOf(rows);
  if (columns.length < 2) return undefined;
  const bounds = boundsOf(rows);
  const dividers = rules.filter(
    rule => isHorizontal(rule) && overlap(rule, bounds) > widthOf(bounds) * RULE_WIDTH,
  );
  const lines = rows.map((row, index) => {
    const cells = columns.map((): Line[] => []);
    for (const piece of row.pieces.flatMap(whole => withMarkerApart(whole, columns))) {
      const shared = columns.map(column => overlap(column, piece));
      cells[shared.indexOf(Math.max(...shared))]?.push(piece);
    }
    const above = rows[index - 1];
    return {
      cells,
      bold: isBold(row),
      texts: cells.map(pieces => pieces.map(piece => piece.text).join(' ')),
      space: above ? spaceBelow(above, row) : 0,
      rule: dividers.find(({ top }) => above && top > above.baseline && top < row.baseline),
    };
  });
  const airy = lines.some(line => line.space > ROW_SPACE);
  const figuresIn = ({ texts }: { texts: string[] }) => texts.filter(isFigure).length;
  // The header ends with its bold type, or else where rows of figures begin.
  const bodyStart = lines[0]?.bold
    ? lines.findIndex(line => !line.bold)
    : lines.findIndex(figuresIn);
  const firstItem = lines[bodyStart];
  const headerLines =
    columns.length > 2 &&
    firstItem &&
    (lines[0]?.bold || figuresIn(firstItem) > 1) &&
    bodyStart <= MOST_HEADER_LINES
      ? bodyStart
      : 0;
  const groups = splitWhere(lines, ({ texts, space, rule }, _, group, index) => {
    if (rule) return true;
    if (index < headerLines && space < CELL_SPACE && !texts.some(isFigure)) return false;
    const above = (column: number) =>
      group.findLast(line => line.texts[column])?.texts[column] ?? '';
    if (space < 0 || texts.every((text, column) => !text || !above(column)))
      return space > ROW_SPACE;
    const repeatsFigure = texts.some((text, column) => isFigure(text) && isFigure(above(column)));
    const [first = '', ...others] = texts;
    if (!first) {
      const isItem = others.filter(Boolean).length > 1 && others.some(isFigure);
      return isItem || (repeatsFigure && (columns.length > 2 || space > ROW_SPACE));
    }
    if (!others.some(Boolean)) return space > ROW_SPACE;
    const wraps = texts.every(
      (text, column) =>
        !text || (startsLower(text) && !startsLower(above(column)) && above(column).includes(' ')),
    );
    const tighter =
      airy &&
      space < CELL_SPACE &&
      shareOf(lines, line => line.space > space + LOOSER.ems) > LOOSER.share;
    const figuresAbove = texts.filter((text, column) => !text && isFigure(above(column))).length;
    const describes = space < CELL_SPACE && figuresAbove > 1 && !texts.some(isFigure);
    return repeatsFigure || isLabel(above(0)) || !(wraps || tighter || describes);
  });
  const cells = groups.map(group =>
    columns.map((_, column) => runsIn(group.flatMap(line => line.cells[column] ?? []))),
  );
  return { ...spreadGrid(cells, columns, frame), border: lines.find(line => line.rule)?.rule };
}
