import { safeHref } from '../links';
import { borderOf, cellShape, tableGrid } from './richTable';
import { INLINE, LISTS, type RichMark, type RichNode } from './richText';
import {
  ALIGNMENTS,
  NUMBERINGS,
  PLAIN_MARKS,
  type ListItem,
  type Numbering,
  type TableCell,
  type TableRow,
  type TextBlock,
  type TidyBlock,
  type TidyInline,
  type TidyMark,
  type TidyText,
} from './tidyNodes';

/** Lists and tables that start deeper than this become paragraphs, so that the tree can be stored. */
export const MAX_NESTING = 24;

const OTHER_NAMES = new Map([
  ['strong', 'bold'],
  ['em', 'italic'],
  ['hard_break', 'hardBreak'],
  ['bullet_list', 'bulletList'],
  ['taskList', 'bulletList'],
  ['ordered_list', 'orderedList'],
  ['horizontal_rule', 'horizontalRule'],
  ['list_item', 'listItem'],
  ['taskItem', 'listItem'],
  ['table_row', 'tableRow'],
  ['table_cell', 'tableCell'],
  ['table_header', 'tableHeader'],
]);
const typeOf = ({ type }: RichMark) => OTHER_NAMES.get(type) ?? type;

const CELLS = new Set(['tableCell', 'tableHeader']);
const BLOCKS = new Set([
  ...LISTS,
  ...CELLS,
  ...['paragraph', 'heading', 'notice', 'horizontalRule', 'listItem', 'table', 'tableRow'],
  'pageBreak',
]);
const EMPTY: TextBlock = { type: 'paragraph' };

const isText = (value: unknown): value is string => typeof value === 'string' && value !== '';
const holdsBlock = (node: RichNode): boolean =>
  BLOCKS.has(typeOf(node)) || !!node.content?.some(holdsBlock);

function marksOf({ marks }: RichNode): { marks?: TidyMark[] } {
  if (!marks?.length) return {};
  const find = (type: string) => marks.find(mark => typeOf(mark) === type);
  const address = find('link')?.attrs?.href;
  const href = isText(address) && safeHref(address);
  const kept: TidyMark[] = href ? [{ type: 'link', attrs: { href } }] : [];
  for (const type of PLAIN_MARKS) if (find(type)) kept.push({ type });
  return kept.length > 0 ? { marks: kept } : {};
}

function inlines(node: RichNode): TidyInline[] {
  const type = typeOf(node);
  const { attrs, content } = node;
  if (type === 'hardBreak') return [{ type }];
  if (type === 'field' && isText(attrs?.name)) return [{ type, attrs, ...marksOf(node) }];
  if (content?.length && node.text === undefined) return content.flatMap(inlines);
  const text = node.text ?? [attrs?.text, attrs?.label, attrs?.alt].find(isText) ?? '';
  return text
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) => [
      ...(index > 0 ? [{ type: 'hardBreak' as const }] : []),
      ...(line ? [{ type: 'text' as const, text: line, ...marksOf(node) }] : []),
    ]);
}

function textBlock(like: RichNode, content: TidyInline[]): TextBlock {
  const { role, level } = like.attrs ?? {};
  const textAlign = ALIGNMENTS.find(known => known === like.attrs?.textAlign);
  const attrs = {
    ...(like.type === 'heading' && {
      level: Math.min(3, Math.max(1, Math.floor(Number(level)) || 1)),
    }),
    ...(textAlign && { textAlign }),
    ...(isText(role) && { role }),
  };
  return {
    type: like.type === 'heading' ? 'heading' : 'paragraph',
    ...(Object.keys(attrs).length > 0 && { attrs }),
    ...(content.length > 0 && { content }),
  };
}

function numbering({ attrs }: RichNode): Numbering {
  const type = NUMBERINGS.find(known => known === attrs?.type);
  const start = Math.floor(Number(attrs?.start ?? attrs?.order ?? 1));
  return {
    start: start >= 0 && start < 1e9 ? start : 1,
    ...(type && { type }),
  };
}

function list(node: RichNode, depth: number): TidyBlock[] {
  const items: TidyBlock[][] = [];
  for (const child of node.content ?? []) {
    const content = blocks([child], depth + 2);
    const previous = LISTS.has(typeOf(child)) && items[items.length - 1];
    if (previous) previous.push(...content);
    else items.push(content[0]?.type === 'paragraph' ? content : [EMPTY, ...content]);
  }
  if (items.length === 0) return [];
  const content = items.map((item): ListItem => ({ type: 'listItem', content: item }));
  return typeOf(node) === 'orderedList'
    ? [{ type: 'orderedList', attrs: numbering(node), content }]
    : [{ type: 'bulletList', content }];
}

function table(node: RichNode, depth: number): TidyBlock[] {
  const cell = (source: RichNode, rowsLeft: number): TableCell => ({
    type: typeOf(source) === 'tableHeader' ? 'tableHeader' : 'tableCell',
    attrs: cellShape(source.attrs, rowsLeft),
    content: filled(blocks([source], depth + 3)),
  });
  const rows = (node.content ?? []).map((row, index, all): TableRow => ({
    type: 'tableRow',
    content: (typeOf(row) === 'tableRow' ? (row.content ?? []) : [row]).map(source =>
      cell(source, all.length - index),
    ),
  }));
  const { widths, missing } = tableGrid(rows);
  if (widths.length === 0) return [];
  rows.forEach((row, index) => {
    for (let count = missing[index] ?? 0; count > 0; count--)
      row.content.push(cell({ type: 'tableCell' }, 1));
  });
  return [{ type: 'table', attrs: borderOf(node.attrs), content: rows }];
}

function block(node: RichNode, depth: number): TidyBlock[] {
  const type = typeOf(node);
  if (type === 'notice' && !node.content?.length)
    return [{ type, attrs: { page: Number(node.attrs?.page) || null } }];
  if (type === 'horizontalRule' && !node.content?.length) return [{ type }];
  // A page cannot end inside a list or a table by request.
  if (type === 'pageBreak' && !node.content?.length) return depth === 0 ? [{ type }] : [];
  if (type === 'paragraph' || type === 'heading') {
    if (node.content?.some(holdsBlock)) return blocks(node.content, depth, node);
    return [textBlock(node, (node.content ?? []).flatMap(inlines))];
  }
  if (depth < MAX_NESTING && LISTS.has(type)) return list(node, depth);
  if (depth < MAX_NESTING && type === 'table') return table(node, depth);
  return blocks(node.content ?? [], depth);
}

/** Loose inline nodes are gathered into blocks that look `like` the given one. */
function blocks(nodes: readonly RichNode[], depth: number, like: RichNode = EMPTY): TidyBlock[] {
  const result: TidyBlock[] = [];
  let loose: TidyInline[] = [];
  const close = () => {
    if (loose.length > 0) result.push(textBlock(like, loose));
    loose = [];
  };
  for (const node of nodes) {
    const type = typeOf(node);
    if (INLINE.has(type) || !(BLOCKS.has(type) || node.content?.length)) {
      for (const inline of inlines(node)) loose.push(inline);
    } else {
      close();
      for (const child of block(node, depth)) result.push(child);
    }
  }
  close();
  return result;
}

const filled = (content: TidyBlock[]) => (content.length > 0 ? content : [EMPTY]);

/**
 * The same text in the only shapes that the editor and the printer know. A tree from a backup or
 * another program may hold anything: unknown nodes give up their text, unknown marks are dropped.
 * `depth` is how deep in another tree the result will sit.
 */
export function tidyRichText(doc: RichNode | undefined, depth = 0): TidyText {
  return { type: 'doc', content: filled(blocks(doc?.content ?? [], depth)) };
}
