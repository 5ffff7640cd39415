import { sum } from 'es-toolkit/math';
import { isEmptyLine, type RichNode } from '../../richText/richText';
import { nodesOfType } from './tree';

const cellsOf = (row: RichNode) => row.content ?? [];
const spanOf = ({ attrs }: RichNode) => Number(attrs?.colspan) || 1;
const widthOf = (cells: RichNode[]) => sum(cells.map(spanOf));
const widthsOf = ({ attrs }: RichNode): unknown[] | undefined =>
  Array.isArray(attrs?.colwidth) ? attrs.colwidth : undefined;

/** The tax rate, where that is all that a cell holds. */
function taxRateIn({ content = [] }: RichNode) {
  const [node, ...others] = content.flatMap(block => block.content ?? []);
  return node?.attrs?.part === 'taxRate' && others.length === 0 ? node : undefined;
}

function taxColumnOf({ content: rows = [] }: RichNode) {
  const cells = rows.map(cellsOf).find(row => row.some(taxRateIn)) ?? [];
  const cell = cells.find(taxRateIn);
  const spansRows = rows.flatMap(cellsOf).some(({ attrs }) => Number(attrs?.rowspan) > 1);
  if (!cell || spansRows || spanOf(cell) > 1) return undefined;
  return { cell, column: widthOf(cells.slice(0, cells.indexOf(cell))), columns: widthOf(cells) };
}

/** The cell of a row that covers a column, and which of its own columns that is. */
function cellAt(row: RichNode, column: number) {
  const cells = cellsOf(row);
  const at = cells.findIndex((_, index) => widthOf(cells.slice(0, index + 1)) > column);
  return { cell: cells[at], offset: column - widthOf(cells.slice(0, at)) };
}

/** A row whose cell over `column` covers one column more or less, or goes if that was its only one. */
function resized(row: RichNode, column: number, by: 1 | -1, width?: unknown): RichNode {
  const { cell: changing, offset } = cellAt(row, column);
  const content = cellsOf(row).flatMap(cell => {
    if (cell !== changing) return cell;
    const colspan = spanOf(cell) + by;
    const colwidth = widthsOf(cell)?.flatMap((own, at) => {
      if (at !== offset) return own;
      return by > 0 ? [own, width ?? own] : [];
    });
    const attrs = { ...cell.attrs, colspan, ...(colwidth && { colwidth }) };
    return colspan > 0 ? { ...cell, attrs } : [];
  });
  return { ...row, content };
}

/** A table of items without its tax column, when that would hold nothing but its heading. */
export function withoutEmptyTaxColumn(table: RichNode, isEmpty: (node: RichNode) => boolean) {
  const tax = taxColumnOf(table);
  const rows = table.content ?? [];
  if (!tax || tax.columns === 1) return table;
  const canGo = rows.every((row, index) => {
    const { cell } = cellAt(row, tax.column);
    if (!cell || widthOf(cellsOf(row)) !== tax.columns) return false;
    const rate = taxRateIn(cell);
    if (rate) return isEmpty(rate);
    const isHeading = index === 0 && nodesOfType(cell, 'field').length === 0;
    return spanOf(cell) > 1 || isHeading || !!cell.content?.every(isEmptyLine);
  });
  return canGo ? { ...table, content: rows.map(row => resized(row, tax.column, -1)) } : table;
}

/** Once the cells of a tax column are back, the sums' labels reach over it again. */
export function withSumsOverTaxColumn<Node extends RichNode>(node: Node): Node {
  if (!node.content || node.type === 'paragraph') return node;
  const tax = node.type === 'table' && taxColumnOf(node);
  const content = node.content.map(withSumsOverTaxColumn).map(row => {
    if (!tax || widthOf(cellsOf(row)) !== tax.columns - 1) return row;
    const { cell } = cellAt(row, tax.column - 1);
    return cell && spanOf(cell) > 1
      ? resized(row, tax.column - 1, 1, widthsOf(tax.cell)?.[0])
      : row;
  });
  return { ...node, content };
}
