import { groupBy, splitWhere } from '../../utils/collections';
import type { Block, Frame, Grid, Region, Row, Run, Table } from './blocks';
import { carryOver } from './continuation';
import { boundsOf, holds } from './geometry';
import { findGutter } from './gutters';
import { openTableOf, spreadGrid } from './tables/openTables';
import type { Box, Rule } from './page';
import { paragraphsOf } from './paragraphs';
import { rowsOf } from './text/rows';
import { gatherRuledTables } from './tables/ruledTables';
import { areLabelled, arrange, proseShare, sideOf, type Arrangement } from './sideBySide';

/** Tables inside tables stop here; deeper text is read line by line. */
const MAX_DEPTH = 3;
/** A column in which fewer lines than this run on is a list of short lines, such as a sidebar. */
const WRAPPED_SHARE = 0.15;

interface Surroundings {
  rules: readonly Rule[];
  /** The page's main direction of writing, in which the rules are seen. */
  angle: number;
  depth: number;
  letterhead?: Box;
}

function tableOf(grid: Grid, around: Surroundings): Table {
  const rules = around.rules.filter(
    ({ left, right, top, bottom }) =>
      holds(grid, left - 1, top - 1) && holds(grid, right + 1, bottom + 1),
  );
  const rows = grid.rows.map(cells =>
    cells.map(cell => {
      const { left, right } = cell.content.frame;
      const own = rules.filter(rule => rule.left >= left - 1 && rule.right <= right + 1);
      const inside = { rules: own, angle: around.angle, depth: around.depth + 1 };
      return { ...cell, content: layOut(cell.content, inside) };
    }),
  );
  return { ...grid, kind: 'table', rows };
}

function readDown(rows: Row[], frame: Frame, around: Surroundings): Block[] {
  return splitWhere(rows, (row, above) => !!(row.runs[0]?.grid ?? above.runs[0]?.grid)).flatMap(
    (group): Block[] => {
      const grid = group[0].runs[0]?.grid;
      return grid ? [tableOf(grid, around)] : paragraphsOf(group, frame);
    },
  );
}

function readAcross({ kind, entries }: Arrangement, frame: Frame, around: Surroundings): Block[] {
  if (kind === 'table') {
    const rows = entries.map(entry => entry.row);
    // Inside a cell, "Date: 1 May" is easier to edit as a line than as a table in a table.
    const plain = around.depth > 0 && areLabelled(entries);
    const grid = plain ? undefined : openTableOf(rows, around.rules, frame);
    return grid ? [tableOf(grid, around)] : readDown(rows, frame, around);
  }
  const [left, right] = [sideOf(entries, 'left'), sideOf(entries, 'right')];
  if (kind === 'blocks') {
    const table = tableOf(
      spreadGrid([[left, right]], [boundsOf(left), boundsOf(right)], frame),
      around,
    );
    return [withNeighboursInOneRow(table)];
  }
  const column = (runs: Run[]) => {
    const rows = rowsOf(runs);

    return arrangeRows(
      rows,
      { ...boundsOf(runs), walled: proseShare(rows) > WRAPPED_SHARE },
      around,
    );
  };
  const [first, second] = [column(left), column(right)];
  carryOver(first, second);
  const set = Symbol();
  for (const blocks of [first, second]) {
    const own = { set };
    for (const block of blocks) block.columns = [own, ...(block.columns ?? [])];
  }
  return [...first, ...second];
}

/** Three blocks beside each other are first found as one block and a nested pair. This puts them in one row. */
function withNeighboursInOneRow(table: Table): Table {
  const parts = (table.rows[0] ?? []).flatMap((cell, index) => {
    const width = table.widths[index] ?? 0;
    const [only, more] = cell.content;
    if (only?.kind !== 'table' || more || only.border || only.rows.length > 1)
      return [{ cell, width }];
    const taken = only.widths.slice(0, -1).reduce((sum, part) => sum + part, 0);
    return (only.rows[0] ?? []).map((inner, at, cells) => ({
      cell: inner,
      width: Math.max(only.widths[at] ?? 0, at === cells.length - 1 ? width - taken : 0),
    }));
  });
  return { ...table, rows: [parts.map(part => part.cell)], widths: parts.map(part => part.width) };
}

function arrangeRows(rows: Row[], frame: Frame, around: Surroundings): Block[] {
  const gutter = around.depth < MAX_DEPTH ? findGutter(rows) : undefined;
  if (!gutter) return readDown(rows, frame, around);
  const arrangement = arrange(gutter, around.letterhead);
  const from = rows.findIndex(row => row === arrangement.entries[0]?.row);
  return [
    ...arrangeRows(rows.slice(0, from), frame, around),
    ...readAcross(arrangement, frame, around),
    ...arrangeRows(rows.slice(from + arrangement.entries.length), frame, around),
  ];
}

/** The blocks of a region in reading order. Text in another direction than the page's comes last. */
export function layOut({ runs, frame }: Region, around: Surroundings): Block[] {
  const gathered =
    around.depth < MAX_DEPTH ? gatherRuledTables(runs, around.rules, around.angle) : runs;
  const directions = groupBy(gathered, run => run.angle);
  const main = directions.get(around.angle) ?? [];
  directions.delete(around.angle);
  return [
    ...arrangeRows(rowsOf(main), frame, around),
    ...[...directions.values()].flatMap(turned =>
      paragraphsOf(rowsOf(turned), { ...boundsOf(turned), walled: false }),
    ),
  ];
}
