import { sortBy } from 'es-toolkit/array';
import { groupBy, splitWhere } from '../../../utils/collections';
import type { Grid, Line, Run } from '../blocks';
import { boundsOf, middleOf, overlap, type Span } from '../geometry';
import type { Rule } from '../page';
import { isBold, rowsOf, runsIn } from '../text/rows';
import { itemTops } from './items';
import { spreadGrid } from './openTables';
import { isHorizontal, SNAP } from './rules';

/** More lines than this between two rules are running text. */
const MOST_LINES = 8;
/** A header and so many rows, each between its own rules, make a table. */
const LEAST_ROWS = 2;

/** The text between two rules, as the heaps of lines that stand beside each other. */
interface Band {
  above: Rule;
  below: Rule;
  cells: Line[][];
}

function bandOf(above: Rule, below: Rule, runs: Run[]): Band {
  const inside = runs.filter(run => middleOf(run) > above.top && middleOf(run) < below.top);
  const rows = inside.every(run => overlap(run, above) > 0) ? rowsOf(inside) : [];
  const pieces = rows.length > MOST_LINES ? [] : rows.flatMap(row => row.pieces);
  const heaps = splitWhere(
    sortBy(pieces, ['left']),
    (piece, _, heap) => piece.left > boundsOf(heap).right,
  );
  return { above, below, cells: heaps.map(heap => sortBy(heap, ['top'])) };
}

const holdsOneRow = ({ cells }: Band) =>
  cells.some(lines => lines.length === 1) && itemTops(cells).length === 0;

function gridOf(bands: [Band, ...Band[]]): Grid | undefined {
  const [header] = bands;
  const full = bands.filter(({ cells }) => cells.length === header.cells.length);
  const columns: Span[] = header.cells.map((_, column) =>
    boundsOf(full.flatMap(({ cells }) => cells[column] ?? [])),
  );
  const apart = columns.every((column, at) => column.left > (columns[at - 1]?.right ?? -Infinity));
  const isTable =
    header.cells.length > 1 &&
    header.cells.flat().every(isBold) &&
    full.length > LEAST_ROWS &&
    bands.every(({ cells }) => cells.length <= columns.length) &&
    bands.slice(1).every(holdsOneRow);
  if (!isTable || !apart) return undefined;
  const columnOf = (lines: Line[]) => {
    const shared = columns.map(column => overlap(column, boundsOf(lines)));
    return shared.indexOf(Math.max(...shared));
  };
  const rows = bands.map(({ cells }) =>
    columns.map((_, column) => runsIn(cells.filter(lines => columnOf(lines) === column).flat())),
  );
  const frame = boundsOf(bands.flatMap(({ above, below }) => [above, below]));
  return {
    ...spreadGrid(rows, columns, { ...frame, walled: true }),
    ...frame,
    border: header.below,
  };
}

/**
 * Tables with a rule under each row and none between the columns. The rules tell the rows, so
 * headings may be centred over their columns, and cells beside a taller one.
 */
export function bandedGrids(runs: Run[], rules: readonly Rule[]): Grid[] {
  const stacks = groupBy(rules.filter(isHorizontal), ({ left, right }) =>
    [left, right].map(edge => Math.round(edge / SNAP)).join(),
  );
  return [...stacks.values()].flatMap(stack => {
    const sorted = sortBy(stack, ['top']);
    const bands = sorted.flatMap((rule, at) => {
      const next = sorted[at + 1];
      return next && sorted.length > LEAST_ROWS + 1 ? bandOf(rule, next, runs) : [];
    });
    return splitWhere(bands, (band, before) =>
      [band, before].some(({ cells }) => cells.length < 2),
    ).flatMap(group => gridOf(group) ?? []);
  });
}
