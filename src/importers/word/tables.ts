import { sum } from 'es-toolkit/math';
import type { SourceBlock, SourceCell, SourceTable } from '../source';
import { child, childrenNamed, descendants, points, valueAt, type Element } from './xml';

/** Word's own limit. */
const MOST_COLUMNS = 63;
/** In points, for a table that states no widths. */
const USUAL_WIDTH = 100;

const span = (value: string | undefined) => Math.min(MOST_COLUMNS, Math.max(0, Number(value) || 0));
const emptyCell = (colspan: number): SourceCell => ({ blocks: [], colspan, rowspan: 1 });

export function readTable(table: Element, read: (cell: Element) => SourceBlock[]): SourceTable {
  const above = new Map<number, SourceCell>();
  let columns = 0;
  const rows = descendants(table, 'tr')
    .filter(row => !child(row, 'trPr', 'del'))
    .map(row => {
      let column = span(valueAt(row, 'trPr', 'gridBefore'));
      const cells = column > 0 ? [emptyCell(column)] : [];
      for (const element of descendants(row, 'tc')) {
        const colspan = span(valueAt(element, 'tcPr', 'gridSpan')) || 1;
        const merge = child(element, 'tcPr', 'vMerge');
        const merged = merge && merge.attrs.val !== 'restart' && above.get(column);
        const cell = merged || emptyCell(colspan);
        cell.blocks.push(...read(element));
        if (merged) cell.rowspan++;
        else cells.push(cell);
        above.set(column, cell);
        column += colspan;
      }
      columns = Math.max(columns, column);
      return cells;
    });
  const grid = childrenNamed(child(table, 'tblGrid'), 'gridCol').map(({ attrs }) =>
    points(attrs.w),
  );
  const usual = sum(grid) / grid.length || USUAL_WIDTH;
  const widths = Array.from({ length: columns }, (_, column) => grid[column] || usual);
  return { kind: 'table', rows, widths };
}
