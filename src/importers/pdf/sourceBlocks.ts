import { splitWhere } from '../../utils/collections';
import type { Position, SourceBlock, SourceList } from '../source';
import type { Block, Marker, Paragraph } from './blocks';
import { boundsOf, near } from './geometry';
import type { Spelling } from './text/hyphens';
import { sourceRuns } from './text/inline';

export interface Style {
  spelling: Spelling;
  headings: ReadonlyMap<Block, number>;
}

const MAX_LIST_DEPTH = 4;
/** In ems. An item that is indented less is on the same level; one indented more is in the next column. */
const [LEAST_INDENT, MOST_INDENT] = [0.7, 8];
/** A paragraph that starts within this many points of an item's text goes on with that item. */
const SAME_EDGE = 2;

const positionOf = (blocks: Block[], page: number): Position => ({ ...boundsOf(blocks), page });

function sourceBlock(block: Block, style: Style, page: number): SourceBlock {
  const position = positionOf([block], page);
  if (block.kind === 'paragraph') {
    const lines = block.stretches.map(stretch => sourceRuns(stretch, style.spelling));
    const headingLevel = style.headings.get(block);
    return { kind: 'paragraph', position, lines, align: block.align, headingLevel };
  }
  if (block.kind !== 'table') return { kind: block.kind, position };
  const rows = block.rows.map(cells =>
    cells.map(({ content, ...spans }) => ({
      ...spans,
      blocks: sourceBlocks(content, style, page),
    })),
  );
  const { widths, border: rule } = block;
  const border = rule && { thickness: rule.thickness, color: rule.color, dashed: rule.dashed };
  return { kind: 'table', position, rows, widths, border };
}

interface OpenList {
  /** Where the text of its items starts. */
  left: number;
  last: Marker;
  items: SourceBlock[][];
}

const follows = (marker: Marker, last: Marker) =>
  marker.numbering === last.numbering && (!marker.numbering || marker.value === last.value + 1);

const lastItem = (lists: OpenList[]) => lists.at(-1)?.items.at(-1);

/** Adds an item to the open list at its indent, or to a new list inside the item above. */
function addItem(
  lists: OpenList[],
  outer: SourceBlock[],
  paragraph: Paragraph,
  marker: Marker,
  item: SourceBlock,
) {
  const left = paragraph.stretches[0]?.[0]?.left ?? paragraph.left;
  const step = paragraph.size * LEAST_INDENT;
  while (lists.length > 1 && left < (lists.at(-1)?.left ?? 0) - step) lists.pop();
  let list = lists.at(-1);
  const indent = left - (list?.left ?? left);
  const deeper =
    indent > step && indent < paragraph.size * MOST_INDENT && lists.length < MAX_LIST_DEPTH;
  if (!list || deeper || !follows(marker, list.last)) {
    if (!deeper) lists.pop();
    list = { left, last: marker, items: [] };
    const { numbering, value: start } = marker;
    const { items } = list;
    const block: SourceList = { kind: 'list', position: item.position, numbering, start, items };
    (lastItem(lists) ?? outer).push(block);
    lists.push(list);
  }
  Object.assign(list, { left, last: marker });
  list.items.push([item]);
}

/** The blocks of one column, with its list items gathered into lists. */
function withLists(blocks: Block[], style: Style, page: number): SourceBlock[] {
  const result: SourceBlock[] = [];
  const lists: OpenList[] = [];
  blocks.forEach((block, index) => {
    const source = sourceBlock(block, style, block.page ?? page);
    if (block.kind === 'paragraph' && block.marker)
      return addItem(lists, result, block, block.marker, source);
    const owner = lists.findLastIndex(list => near(list.left, block.left, SAME_EDGE));
    lists.length = block.kind === 'paragraph' && !style.headings.has(block) ? owner + 1 : 0;
    const above = blocks[index - 1];
    if (above && above.page === block.page && above.kind !== 'pageBreak')
      source.spaceAbove = Math.max(0, block.top - above.bottom);
    (lastItem(lists) ?? result).push(source);
  });
  return result;
}

/** The layout's blocks in the form that every reader gives. `depth` counts the columns around them. */
export function sourceBlocks(blocks: Block[], style: Style, page = 1, depth = 0): SourceBlock[] {
  const columnOf = (block: Block) => block.columns?.[depth];
  return splitWhere(blocks, (a, b) => columnOf(a)?.set !== columnOf(b)?.set).flatMap(
    (group): SourceBlock[] => {
      if (!columnOf(group[0])) return withLists(group, style, page);
      const columns = splitWhere(group, (a, b) => columnOf(a) !== columnOf(b)).map(column =>
        sourceBlocks(column, style, page, depth + 1),
      );
      return [{ kind: 'columns', position: positionOf(group, group[0].page ?? page), columns }];
    },
  );
}
