import { isEmptyLine, linesOf, type RichNode, type RichText } from '../../richText/richText';
import { fieldOf } from './field';
import { hasBrace, listFields, PLACEHOLDER, withFieldNodes } from './placeholders';
import { holdsInline, isLiteral, LITERAL_MARK, nodesOfType, textRuns } from './tree';

type Values = ReadonlyMap<string, string>;

/** Text that only stands between fields, and means nothing without them. */
const SEPARATOR = /^[\s,;·•|/–—、，〒-]*$/;
const CLOSES_GAP = /^[\s,.;:!?)、。，]/;

const isSeparator = (node: RichNode | undefined) =>
  node?.text !== undefined && SEPARATOR.test(node.text);

const valueOf = (node: RichNode, values: Values) =>
  node.type === 'field' ? values.get(fieldOf(node).name) : undefined;

const asLiteral = (node: RichNode): RichNode =>
  node.text && hasBrace(node.text) && !isLiteral(node)
    ? { ...node, marks: [...(node.marks ?? []), { type: LITERAL_MARK }] }
    : node;

function valueNodes(value: string, { marks }: RichNode): RichNode[] {
  return value
    .split(/\r\n|\r|\n/)
    .flatMap((text, index) => [
      ...(index > 0 ? [{ type: 'hardBreak' }] : []),
      ...(text ? [asLiteral({ type: 'text', text, ...(marks && { marks }) })] : []),
    ]);
}

/** A line without its empty fields and the spaces and separators that belonged to them. */
function closeGaps(line: RichNode[], isEmpty: (node: RichNode) => boolean): RichNode[] {
  const kept: RichNode[] = [];
  let gap = false;
  const trimLast = () => {
    const last = kept[kept.length - 1];
    if (last?.text === undefined) return;
    kept.pop();
    const text = last.text.trimEnd();
    if (text) kept.push({ ...last, text });
  };
  for (const node of line) {
    if (isEmpty(node)) {
      gap = true;
      continue;
    }
    const last = kept[kept.length - 1];
    if (gap && isSeparator(node) && (!last || (isSeparator(last) && last.text?.trim()))) continue;
    if (gap && node.text && CLOSES_GAP.test(node.text)) trimLast();
    kept.push(
      gap && !last && node.text
        ? { ...node, text: node.text.replace(/^[\s,;·•|、，]+/, '') }
        : node,
    );
    gap = false;
  }
  if (gap) {
    while (isSeparator(kept[kept.length - 1])) kept.pop();
    trimLast();
  }
  return kept.every(isSeparator) ? [] : kept;
}

function fillInline(content: RichNode[], values: Values): RichNode[] | undefined {
  if (content.every(node => valueOf(node, values) === undefined)) return content;
  const isEmpty = (node: RichNode) => valueOf(node, values) === '';
  const kept = linesOf(content).flatMap(line => {
    if (!line.some(isEmpty)) return [line];
    const rest = closeGaps(line, isEmpty);
    return rest.length > 0 ? [rest] : [];
  });
  if (kept.length === 0) return undefined;
  const filled = kept.flatMap((line, index) => [
    ...(index > 0 ? [{ type: 'hardBreak' }] : []),
    ...line.flatMap(node => {
      const value = valueOf(node, values);
      return value === undefined ? node : valueNodes(value, node);
    }),
  ]);
  // Stray braces on both sides of a value must not turn it into a new placeholder.
  const formsPlaceholder = textRuns(filled).some(
    ({ text }) => hasBrace(text) && PLACEHOLDER.test(text),
  );
  return formsPlaceholder ? filled.map(asLiteral) : filled;
}

const EMPTY_PARAGRAPH: RichNode = { type: 'paragraph' };
const cleared = (node: RichNode): RichNode => ({ ...node, content: [EMPTY_PARAGRAPH] });
const isBare = (cell: RichNode) => !!cell.content?.every(isEmptyLine);

/** A row goes when empty fields were all that it held, unless a cell of its table spans rows. */
function fillTable(table: RichNode, values: Values): RichNode | undefined {
  const spansRows = ['tableCell', 'tableHeader'].some(type =>
    nodesOfType(table, type).some(cell => Number(cell.attrs?.rowspan) > 1),
  );
  const content = (table.content ?? []).flatMap(row => {
    const cells = row.content ?? [];
    const filled = cells.map(cell => fillBlock(cell, values) ?? cleared(cell));
    const emptied = filled.every(isBare) && !cells.every(isBare);
    return emptied && !spansRows ? [] : [{ ...row, content: filled }];
  });
  return content.length > 0 ? { ...table, content } : undefined;
}

/** Gives nothing for a block that empty fields have left empty. */
function fillBlock(node: RichNode, values: Values): RichNode | undefined {
  if (!node.content?.length) return node;
  if (node.type === 'table') return fillTable(node, values);
  const content = holdsInline(node)
    ? fillInline(node.content, values)
    : node.content.flatMap(child => fillBlock(child, values) ?? []);
  if (!content || (content.length === 0 && !holdsInline(node))) return undefined;
  if (node.type === 'listItem' && content[0]?.type !== 'paragraph')
    content.unshift(EMPTY_PARAGRAPH);
  return { ...node, content };
}

/** `fillFields` for many sets of values, with the body read once. */
export function fieldFiller(body: RichText): (values: Values) => RichText {
  const doc = withFieldNodes(body);
  const fields = listFields(doc);
  return values => {
    const printed = new Map<string, string>();
    for (const { name, fallback = '' } of fields) {
      const value = values.get(name);
      if (value !== undefined) printed.set(name, value.trim() === '' ? fallback : value);
    }
    return { ...(fillBlock(doc, printed) ?? cleared(doc)), type: 'doc' };
  };
}

/**
 * Puts each value, by field name, in place of its field, once and as text. An empty value prints the
 * field's fallback, or else nothing, and a line that is then empty goes. A field without a value stays.
 */
export function fillFields(body: RichText, values: Values): RichText {
  return fieldFiller(body)(values);
}
