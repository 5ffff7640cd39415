import { lastOf, shareOf, sortedBy, splitWhere } from '../../../utils/collections';
import type { Align, Cell, Frame, Grid, Line, Region, Row, Run } from '../blocks';
import { boundsOf, centreOf, near, overlap, widthOf, type Span } from '../geometry';
import { isLoneMarker } from '../text/markers';
import type { Rule } from '../page';
import { lineOf, rowsOf, runsIn, spaceBelow } from '../text/rows';
import { isHorizontal } from './rules';
import { isFigure, isLabel, startsLower } from '../text/wording';

/** The fullest rows set the columns; a piece that reaches across several sets none. */
function columnsOf(rows: Row[]): Span[] {
  const columns: Span[] = [];
  for (const piece of sortedBy(rows, row => -row.pieces.length).flatMap(row => row.pieces)) {
    const [column, second] = columns.filter(other => overlap(other, piece) > 0);
    if (!column) columns.push({ left: piece.left, right: piece.right });
    else if (!second) {
      column.left = Math.min(column.left, piece.left);
      column.right = Math.max(column.right, piece.right);
    }
  }
  const uses = (row: Row, column: Span) => row.pieces.some(piece => overlap(piece, column) > 0);
  // A heading on the left of its column and figures on the right never meet in a row.
  return splitWhere(
    sortedBy(columns, column => column.left),
    (column, before) =>
      columns.length === 2 || rows.some(row => uses(row, column) && uses(row, before)),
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
    shareOf(lines, line => near(edge(line), edge(bounds), 1.5));
  const [left, right] = [share(span => span.left), share(span => span.right)];
  if (share(centreOf) > Math.max(left, right)) return 'center';
  if (right !== left) return right > left ? 'right' : 'left';
  return !isFirst && near(bounds.right, table.right, 6) ? 'right' : 'left';
}

type Slot = { column: Span; runs: Run[]; align?: Align };

/** A text that reaches into empty columns beside it spans them. */
function joinSpanned(slots: Slot[]): Cell<Region>[] {
  const spills = (from: Slot, into: Slot) =>
    into.runs.length === 0 &&
    overlap(boundsOf(from.runs), into.column) > Math.min(20, widthOf(into.column) * 0.6);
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
  if (indent > widthOf(frame) * 0.25) {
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
    rule => isHorizontal(rule) && overlap(rule, bounds) > widthOf(bounds) * 0.8,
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
      texts: cells.map(pieces => pieces.map(piece => piece.text).join(' ')),
      space: above ? spaceBelow(above, row) : 0,
      rule: dividers.find(({ top }) => above && top > above.baseline && top < row.baseline),
    };
  });
  const airy = lines.some(line => line.space > 0.6);
  const groups = splitWhere(lines, ({ texts, space, rule }, _, group) => {
    if (rule) return true;
    const above = (column: number) =>
      group.findLast(line => line.texts[column])?.texts[column] ?? '';
    if (space < 0 || texts.every((text, column) => !text || !above(column))) return space > 0.6;
    const repeatsFigure = texts.some((text, column) => isFigure(text) && isFigure(above(column)));
    const [first = '', ...others] = texts;
    if (!first) {
      const isItem = others.filter(Boolean).length > 1 && others.some(isFigure);
      return isItem || (repeatsFigure && (columns.length > 2 || space > 0.6));
    }
    if (!others.some(Boolean)) return space > 0.6;
    const wraps = texts.every(
      (text, column) =>
        !text || (startsLower(text) && !startsLower(above(column)) && above(column).includes(' ')),
    );
    const tighter = airy && space < 0.45 && shareOf(lines, line => line.space > space + 0.3) > 0.25;
    const figuresAbove = texts.filter((text, column) => !text && isFigure(above(column))).length;
    const describes = space < 0.45 && figuresAbove > 1 && !texts.some(isFigure);
    return repeatsFigure || isLabel(above(0)) || !(wraps || tighter || describes);
  });
  const cells = groups.map(group =>
    columns.map((_, column) => runsIn(group.flatMap(line => line.cells[column] ?? []))),
  );
  return { ...spreadGrid(cells, columns, frame), border: lines.find(line => line.rule)?.rule };
}
