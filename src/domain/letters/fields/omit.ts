import { isEmptyLine, plainText, type RichNode } from '../../richText/richText';
import { isSwitch, keyOf, textAt, type Values } from './place';
import { withoutEmptyTaxColumn } from './taxColumn';
import { holdsInline, mapInline, nodesOfType } from './tree';

type IsEmpty = (node: RichNode) => boolean;

/** Text that only stands between fields, and means nothing without them. */
const SEPARATOR = /^[\s,;·•|/–—、，〒-]*$/;
const CLOSES_GAP = /^[\s,.;:!?)、。，]/;

const isSeparator = (node: RichNode | undefined) =>
  node?.text !== undefined && SEPARATOR.test(node.text);

const LABEL_LENGTH = 40;
const LABEL_WORDS = 5;

/** A few words and no sentence; "Tel. no." is still a label. */
const isLabel = (text: string) =>
  text.length <= LABEL_LENGTH &&
  text.trim().split(/[ \t]+/).length <= LABEL_WORDS &&
  !/[!?。\n]|\p{Ll}{4}\.\s/u.test(text);

/** Letterheads give these without a colon. Any other word might be the start of a sentence. */
const BARE_LABELS = 't[eé]l|telefon|telefax|fax|phone|mobile?|e-?mail|iban|bic';

/** `Fax: ` before empty fields (`\0`) that end the line, or a stretch of it between dots or bars. */
const LABELLED_GAP = new RegExp(
  `(?:^|[·•|])(?:([^·•|:：\\0\\ufffc]+)[:：]|\\s*(?:${BARE_LABELS})\\.?)\\s*(?=\\0[\\0\\s]*(?:$|[·•|]))`,
  'gi',
);

function withoutLabels(line: RichNode[], isEmpty: IsEmpty): RichNode[] {
  const texts = line.map(node => node.text ?? (isEmpty(node) ? '\0' : '\ufffc'));
  const labels = [...texts.join('').matchAll(LABELLED_GAP)].filter(([, words = '']) =>
    isLabel(words),
  );
  let end = 0;
  return line.flatMap((node, index) => {
    const start = end;
    end += texts[index]?.length ?? 0;
    const label = labels.find(match => match.index < end && start < match.index + match[0].length);
    if (!label) return node;
    return label.index > start ? { ...node, text: node.text?.slice(0, label.index - start) } : [];
  });
}

/** A line without its empty fields and the spaces and separators that belonged to them. */
function closeGaps(line: RichNode[], isEmpty: IsEmpty): RichNode[] {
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

/** A choice with no wording here is only a missing ending or word, unless it is all of its line. */
function withoutBlankWordings(content: RichNode[], texts: Values): RichNode[] {
  const kept: RichNode[] = [];
  let gap = false;
  const endsLine = (at: number) => (content[at]?.type ?? 'hardBreak') === 'hardBreak';
  for (const [at, node] of content.entries()) {
    const isBlank = textAt(node, texts) === '' && texts.get(keyOf(node));
    if (isBlank && !(endsLine(at - 1) && endsLine(at + 1))) {
      gap = true;
      continue;
    }
    const last = kept[kept.length - 1];
    const doubled = gap && node.text?.startsWith(' ') && (!last || last.text?.endsWith(' '));
    if (!doubled) kept.push(node);
    else if (node.text !== ' ') kept.push({ ...node, text: node.text?.slice(1) });
    gap = false;
  }
  return kept;
}

function omitInline(content: RichNode[], isEmpty: IsEmpty): RichNode[] | undefined {
  if (content.some(node => isSwitch(node) && isEmpty(node))) return undefined;
  if (!content.some(isEmpty)) return content;
  const lines: { opener?: RichNode; nodes: RichNode[] }[] = [{ nodes: [] }];
  for (const node of content) {
    if (node.type === 'hardBreak') lines.push({ opener: node, nodes: [] });
    else lines[lines.length - 1]?.nodes.push(node);
  }
  const kept = lines.flatMap(line => {
    if (!line.nodes.some(isEmpty)) return line;
    const nodes = closeGaps(withoutLabels(line.nodes, isEmpty), isEmpty);
    return nodes.length > 0 ? { ...line, nodes } : [];
  });
  if (kept.length === 0) return undefined;
  return kept.flatMap(({ opener, nodes }, index) =>
    opener && index > 0 ? [opener, ...nodes] : nodes,
  );
}

/** The empty paragraph that stays in a node which must have one. */
function firstLineOf({ content: [first] = [] }: RichNode): RichNode {
  const attrs = first?.type === 'paragraph' && first.attrs;
  return { type: 'paragraph', ...(attrs && { attrs }) };
}

const cleared = (node: RichNode): RichNode => ({ ...node, content: [firstLineOf(node)] });
const isBare = (cell: RichNode) => !!cell.content?.every(isEmptyLine);

/** A row goes when empty fields and their label were all that it held, unless a cell of its table spans rows. */
function omitRows(table: RichNode, isEmpty: IsEmpty): RichNode | undefined {
  const spansRows = ['tableCell', 'tableHeader'].some(type =>
    nodesOfType(table, type).some(cell => Number(cell.attrs?.rowspan) > 1),
  );
  const content = (table.content ?? []).flatMap(row => {
    const cells = row.content ?? [];
    const rest = cells.map(cell => omitIn(cell, isEmpty) ?? cleared(cell));
    const [label, ...others] = rest.filter(cell => !isBare(cell));
    const start = label ? rest.indexOf(label) : -1;
    const emptied = cells.some((cell, index) => index > start && !isBare(cell));
    const onlyLabel =
      !label ||
      (others.length === 0 &&
        nodesOfType(label, 'field').length === 0 &&
        isLabel(plainText(label)));
    return emptied && onlyLabel && !spansRows ? [] : [{ ...row, content: rest }];
  });
  return content.length > 0 ? { ...table, content } : undefined;
}

/** Gives nothing for a block that empty fields have left empty. */
function omitIn(node: RichNode, isEmpty: IsEmpty): RichNode | undefined {
  if (!node.content?.length) return node;
  if (node.type === 'table') return omitRows(withoutEmptyTaxColumn(node, isEmpty), isEmpty);
  const content = holdsInline(node)
    ? omitInline(node.content, isEmpty)
    : node.content.flatMap(child => omitIn(child, isEmpty) ?? []);
  if (!content || (content.length === 0 && !holdsInline(node))) return undefined;
  if (node.type === 'listItem' && content[0]?.type !== 'paragraph')
    content.unshift(firstLineOf(node));
  return { ...node, content };
}

/**
 * A body without the fields whose text is empty, and without what only served them: separators,
 * labels, lines, list items, rows and a tax column; nor the paragraphs that are switched off. It only ever deletes,
 * and what stays keeps its attributes (but for a cell's span), which is how `reopenLetter` finds what went.
 */
export function omitEmpty(doc: RichNode, texts: Values): RichNode {
  // A switch that is on has done its work. One that is off stays, to take its paragraph along.
  const switched = mapInline(doc, content =>
    withoutBlankWordings(
      content.filter(node => !(isSwitch(node) && textAt(node, texts))),
      texts,
    ),
  );
  return omitIn(switched, node => textAt(node, texts) === '') ?? cleared(doc);
}
