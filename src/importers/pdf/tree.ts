import type { RichNode } from '../../domain/richText/richText';
import type { Block, Marker, Paragraph, Table } from './blocks';
import { columnsOfCells, columnWidths } from './tables/columnWidths';
import { inlineNodes } from './text/inline';

export interface Style {
  vocabulary: ReadonlySet<string>;
  headings: ReadonlyMap<Block, number>;
  bodySize: number;
}

const MAX_LIST_DEPTH = 4;

function paragraphNode(paragraph: Paragraph, style: Style): RichNode {
  const level = style.headings.get(paragraph);
  const attrs = {
    ...(level && { level }),
    ...(paragraph.align !== 'left' && { textAlign: paragraph.align }),
  };
  return {
    type: level ? 'heading' : 'paragraph',
    ...(Object.keys(attrs).length > 0 && { attrs }),
    content: inlineNodes(paragraph, style.vocabulary, !!level),
  };
}

function tableNode(table: Table, style: Style): RichNode {
  const { rows, border } = table;
  const pixels = columnWidths(table, style.bodySize);
  const columns = columnsOfCells(table);
  const content = rows.map((cells, row) => ({
    type: 'tableRow',
    content: cells.map(({ content: blocks, colspan, rowspan }, index) => {
      const column = columns[row]?.[index] ?? 0;
      return {
        type: 'tableCell',
        attrs: { colspan, rowspan, colwidth: pixels.slice(column, column + colspan) },
        content: blocks.length > 0 ? blockNodes(blocks, style) : [{ type: 'paragraph' }],
      };
    }),
  }));
  const attrs = {
    borderWidth: border ? Math.min(3, Math.max(0.5, Math.round(border.thickness * 2) / 2)) : 0,
    borderStyle: border?.dashed ? 'dashed' : 'solid',
    borderColor: border?.color ?? '#000000',
  };
  return { type: 'table', attrs, content };
}

interface OpenList {
  /** Where the text of its items starts. */
  left: number;
  last: Marker;
  items: RichNode[];
  /** The content of its last item. */
  item: RichNode[];
}

function listNode({ numbering, value }: Marker, content: RichNode[]): RichNode {
  if (!numbering) return { type: 'bulletList', content };
  const attrs = { start: value, ...(numbering !== '1' && { type: numbering }) };
  return { type: 'orderedList', attrs, content };
}

const follows = (marker: Marker, last: Marker) =>
  marker.numbering === last.numbering && (!marker.numbering || marker.value === last.value + 1);

/** Adds an item to the open list at its indent, or to a new list inside the item above. */
function addItem(
  lists: OpenList[],
  nodes: RichNode[],
  paragraph: Paragraph,
  marker: Marker,
  node: RichNode,
) {
  const left = paragraph.stretches[0]?.[0]?.left ?? paragraph.left;
  const step = paragraph.size * 0.7;
  while (lists.length > 1 && left < (lists.at(-1)?.left ?? 0) - step) lists.pop();
  let list = lists.at(-1);
  // An item much further right stands in the next column.
  const indent = left - (list?.left ?? left);
  const deeper = indent > step && indent < paragraph.size * 8 && lists.length < MAX_LIST_DEPTH;
  if (!list || deeper || !follows(marker, list.last)) {
    if (!deeper) lists.pop();
    list = { left, last: marker, items: [], item: [] };
    (lists.at(-1)?.item ?? nodes).push(listNode(marker, list.items));
    lists.push(list);
  }
  Object.assign(list, { left, last: marker, item: [node] });
  list.items.push({ type: 'listItem', content: list.item });
}

export function blockNodes(blocks: readonly Block[], style: Style): RichNode[] {
  const nodes: RichNode[] = [];
  const lists: OpenList[] = [];
  blocks.forEach((block, index) => {
    if (block.kind === 'paragraph' && block.marker) {
      return addItem(lists, nodes, block, block.marker, paragraphNode(block, style));
    }
    const isHeading = style.headings.has(block);
    const owner = lists.findLastIndex(list => Math.abs(list.left - block.left) < 2);
    lists.length = block.kind === 'paragraph' && !isHeading ? owner + 1 : 0;
    const target = lists.at(-1)?.item ?? nodes;
    // Room for a signature, or between an address and the date.
    const space = block.top - (blocks[index - 1]?.bottom ?? Infinity);
    if (space > style.bodySize * 3 && !isHeading) target.push({ type: 'paragraph' });
    if (block.kind === 'divider') target.push({ type: 'horizontalRule' });
    else
      target.push(block.kind === 'table' ? tableNode(block, style) : paragraphNode(block, style));
  });
  return nodes;
}
