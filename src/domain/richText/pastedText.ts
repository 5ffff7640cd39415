import { bulletPattern } from './bullets';
import { isBlank, linesOf, richTextOf, type RichNode } from './richText';

/** Group 1 is the indent, group 2 a dash or star, and group 3 a number. A long dash opens speech. */
const MARKER = new RegExp(
  `^(\\s*)(?:${bulletPattern('■□○·')}\\s*|([-–*－])(?:\\s+|$)|o\\t\\s*|(\\d{1,3})[.)）．]\\s+)`,
);

const AMOUNT = /^\p{Sc}?\d/u;

interface Item {
  line: RichNode;
  indent: number;
  number?: number;
  /** A dash or star is also a minus, a footnote or a signer's dash. Before an amount it is most doubtful. */
  doubt?: 'sign' | 'amount';
  sign?: string;
}

const leadingText = ({ content = [] }: RichNode) =>
  content
    .slice(0, 4)
    .map(node => node.text ?? '\0')
    .join('');

function withoutFirst(content: RichNode[], count: number): RichNode[] {
  const [first, ...rest] = content;
  if (!first?.text || count === 0) return content;
  return first.text.length > count
    ? [{ ...first, text: first.text.slice(count) }, ...rest]
    : withoutFirst(rest, count - first.text.length);
}

function itemOf(block: RichNode | undefined): Item | undefined {
  const match = block?.type === 'paragraph' && MARKER.exec(leadingText(block));
  if (!match) return undefined;
  const [marker, indent = '', sign, number] = match;
  const line = { type: 'paragraph', content: withoutFirst(block.content ?? [], marker.length) };
  if (isBlank(line)) return undefined;
  const hollow = /[o◦○]/.test(marker) ? 1 : 0;
  return {
    line,
    indent: indent.replace(/\t/g, '    ').length + hollow * 2,
    number: number ? Number(number) : undefined,
    doubt: sign ? (AMOUNT.test(leadingText(line)) ? 'amount' : 'sign') : undefined,
    sign,
  };
}

/** A number makes an item only beside the one before or after it: "3. März" is a date. */
function countsOn(items: (Item | undefined)[], index: number): boolean {
  const { number = 0, indent = 0 } = items[index] ?? {};
  return [-1, 1].some(step => {
    let at = index + step;
    const isChild = (item?: Item) =>
      item && (item.indent > indent + 1 || item.number === undefined);
    while (isChild(items[at])) at += step;
    return items[at]?.number === number + step;
  });
}

/** The item that each line plainly is. Dashes and stars need company of their own kind, and more than amounts in it. */
function itemsIn(lines: readonly RichNode[]): (Item | undefined)[] {
  const items = lines.map(itemOf);
  const counted = items.map((item, index) =>
    item?.number === undefined || countsOn(items, index) ? item : undefined,
  );
  for (let start = 0, end = 0; start < counted.length; start = ++end) {
    while (counted[end]) end++;
    const run = counted.slice(start, end);
    const doubtful = run.length === 1 ? run[0]?.doubt : run.every(item => item?.doubt === 'amount');
    const unlike =
      run.every(item => item?.sign && item.indent === run[0]?.indent) &&
      new Set(run.map(item => item?.sign)).size === run.length;
    if (doubtful || unlike) counted.fill(undefined, start, end);
  }
  return counted;
}

/** A paragraph that has items among its lines, as one paragraph for each line. */
function splitLines(block: RichNode): RichNode[] {
  if (block.type !== 'paragraph') return [block];
  const paragraphs = linesOf(block.content ?? [])
    .map(content => ({ ...block, content }))
    .filter(line => !isBlank(line));
  return itemsIn(paragraphs).some(Boolean) ? paragraphs : [block];
}

/**
 * Plain text as paragraphs. Where it has empty lines, they part the paragraphs, so that the lines
 * of an address stay together; each further empty line is kept.
 */
export function plainTextBlocks(text: string): RichNode[] {
  const lines = richTextOf(text.replace(/[\r\n]+$/, '')).content ?? [];
  if (!lines.some(isBlank)) return lines;
  const blocks: RichNode[] = [];
  let open: RichNode[] | undefined;
  for (const line of lines) {
    const { content = [] } = line;
    if (isBlank(line)) {
      if (!open) blocks.push({ type: 'paragraph' });
      open = undefined;
    } else if (open) open.push({ type: 'hardBreak' }, ...content);
    else blocks.push({ type: 'paragraph', content: (open = content) });
  }
  return blocks;
}

const MAX_LEVELS = 4;

/** Lines that begin with a bullet or count upwards become lists; an indented one nests. */
export function withTypedLists(blocks: readonly RichNode[]): RichNode[] {
  const lines = blocks.flatMap(splitLines);
  const items = itemsIn(lines);
  const result: RichNode[] = [];
  let open: { type: string; indent: number; content: RichNode[] }[] = [];
  lines.forEach((block, index) => {
    const item = items[index];
    if (!item) {
      open = [];
      result.push(block);
      return;
    }
    const { line, indent, number } = item;
    const type = number === undefined ? 'bulletList' : 'orderedList';
    const top = () => open[open.length - 1];
    while (open.length > 1 && indent + 1 < (top()?.indent ?? 0)) open.pop();
    const deeper = open.length < MAX_LEVELS && indent > (top()?.indent ?? indent) + 1;
    if (!deeper && top()?.type !== type) open.pop();
    if (deeper || top()?.type !== type) {
      const content: RichNode[] = [];
      const parent = top()?.content.slice(-1)[0]?.content ?? result;
      parent.push({ type, ...(number !== undefined && { attrs: { start: number } }), content });
      open.push({ type, indent, content });
    }
    top()?.content.push({ type: 'listItem', content: [line] });
  });
  return result;
}

/** Only the paragraphs and lists that a résumé's description offers; other blocks give up their text. */
export function asDescription(blocks: readonly RichNode[]): RichNode[] {
  return blocks.flatMap(block => {
    const { type, content = [] } = block;
    if (type === 'paragraph' || type === 'heading')
      return isBlank(block) && blocks.length > 1
        ? []
        : { type: 'paragraph', content: content.map(withoutUnderline) };
    if (type.endsWith('List')) return { ...block, content: asDescription(content) };
    if (type !== 'listItem') return asDescription(content).filter(child => !isBlank(child));
    const inner = asDescription(content);
    return {
      type,
      content: inner[0]?.type === 'paragraph' ? inner : [{ type: 'paragraph' }, ...inner],
    };
  });
}

const withoutUnderline = (node: RichNode): RichNode => ({
  ...node,
  marks: node.marks?.filter(({ type }) => type !== 'underline'),
});
