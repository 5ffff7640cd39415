import { fieldOf, labelOf } from '../domain/letters/fields';
import { directionOf, hasRightToLeft, type Direction } from '../domain/richText/direction';
import { isLiteral } from '../domain/letters/fields/tree';
import { columnShares } from '../domain/richText/richTable';
import { isEmptyLine, linesOf, type RichNode } from '../domain/richText/richText';
import {
  isTextBlock,
  type ListItem,
  type Table,
  type TableCell,
  type TextBlock,
  type TidyBlock,
  type TidyInline,
  type TidyMark,
} from '../domain/richText/tidyNodes';
import { tidyRichText } from '../domain/richText/tidyRichText';
import { html, type Html } from './html';
import { borderStyleOf, TABLE_CSS } from './tableBorders';
import { isolated, printerFor, TEXT_CSS } from './textHtml';

export interface RichBlock {
  markup: Html;
  /** The paragraph's or heading's `role`, which a letter layout places. */
  role?: string;
}

const MARK_TAGS: Record<string, string> = { bold: 'strong', italic: 'em', underline: 'u' };

function marked(inner: Html, mark: TidyMark): Html {
  if (mark.type === 'link') return html`<a href="${mark.attrs.href}">${inner}</a>`;
  const tag = MARK_TAGS[mark.type];
  return tag ? html`<${tag}>${inner}</${tag}>` : inner;
}

/** A link that shows its address is not broken at a hyphen or a slash. */
const isAddress = ({ text = '', marks }: RichNode) =>
  /^\S+\.\S+$/.test(text) && marks?.[0]?.type === 'link';

const wordsOf = (nodes: RichNode[]) => nodes.map(({ text }) => text ?? ' ').join('');

/** A value that was filled in decides the direction only where it stands alone. */
const directionIn = (nodes: RichNode[] = []) =>
  directionOf(wordsOf(nodes.filter(node => !isLiteral(node)))) ?? directionOf(wordsOf(nodes));

/** One line of a paragraph. In an address, say, each may run its own way. */
function line(nodes: TidyInline[], around: Direction): Html {
  const words = wordsOf(nodes);
  const print = printerFor(words);
  const isMixed = hasRightToLeft(words);
  const content = nodes.map(node => {
    if (node.type === 'hardBreak') return undefined;
    const inner =
      node.type === 'field'
        ? html`<span class="field">{{${labelOf(fieldOf(node))}}}</span>`
        : html`${print(node.text)}`;
    const markup = (node.marks ?? []).reduceRight(marked, inner);
    if (isMixed && isLiteral(node)) return isolated(wordsOf([node]), markup);
    return isAddress(node) ? html`<span class="whole">${markup}</span>` : markup;
  });
  const direction = directionIn(nodes) ?? 'ltr';
  return direction === around || !words
    ? html`${content}`
    : html`<bdi dir="${direction}">${content}</bdi>`;
}

const turned = (direction: Direction, around: Direction) =>
  direction !== around && html` dir="${direction}"`;

function textBlock({ type, attrs, content = [] }: TextBlock, around: Direction): Html {
  const direction = directionIn(content) ?? around;
  const lines = linesOf(content).map((nodes, index) => [
    index > 0 && html`<br>`,
    line(nodes, direction),
  ]);
  const { textAlign, role, level } = attrs ?? {};
  // Without a break of its own, an empty line or an empty last line has no height.
  const open = (content[content.length - 1]?.type ?? 'hardBreak') === 'hardBreak';
  const tag = type === 'heading' ? `h${level}` : 'p';
  const attributes = [
    type === 'heading' && html` data-keep`,
    turned(direction, around),
    role && html` data-role="${role}"`,
    textAlign && html` style="text-align:${textAlign}"`,
  ];
  return html`<${tag} class="rt"${attributes}>${lines}${open && html`<br>`}</${tag}>`;
}

function cell(node: TableCell): Html {
  const { colspan, rowspan } = node.attrs;
  const tag = node.type === 'tableHeader' ? 'th' : 'td';
  const spans = [
    colspan > 1 && html` colspan="${colspan}"`,
    rowspan > 1 && html` rowspan="${rowspan}"`,
  ];
  return html`<${tag}${spans}>${node.content.map(child => block(child, 'ltr'))}</${tag}>`;
}

function table({ attrs, content: rows }: Table): Html {
  const columns = columnShares(rows).map(share => html`<col style="width:${share}%">`);
  const body = rows.map(row => html`<tr>${row.content.map(cell)}</tr>`);
  const style = borderStyleOf(attrs);
  return html`<table class="rt rt-table" style="${style}"><colgroup>${columns}</colgroup><tbody>${body}</tbody></table>`;
}

function item({ content }: ListItem, around: Direction): Html {
  const [first] = content;
  const direction = (isTextBlock(first) && directionIn(first.content)) || around;
  return html`<li${turned(direction, around)}>${content.map(child => block(child, direction))}</li>`;
}

function block(node: TidyBlock, around: Direction): Html {
  switch (node.type) {
    case 'notice':
      return html``;
    case 'pageBreak':
      return html`<div data-page-break></div>`;
    case 'horizontalRule':
      return html`<hr class="rt">`;
    case 'table':
      return table(node);
    case 'bulletList':
      return html`<ul class="rt">${node.content.map(child => item(child, around))}</ul>`;
    case 'orderedList':
      return html`<ol class="rt" start="${node.attrs.start}" type="${node.attrs.type ?? 1}">${node.content.map(child => item(child, around))}</ol>`;
    case 'paragraph':
    case 'heading':
      return textBlock(node, around);
  }
}

/** One element for each top-level block that prints. Empty lines at the end would only add a blank page. */
export function richTextBlocks(doc: RichNode | undefined): RichBlock[] {
  const nodes = tidyRichText(doc).content.filter(node => node.type !== 'notice');
  const isSpace = (node?: RichNode) => isEmptyLine(node) || node?.type === 'pageBreak';
  while (isSpace(nodes[nodes.length - 1])) nodes.pop();
  return nodes.map(node => ({
    markup: block(node, 'ltr'),
    role: isTextBlock(node) ? node.attrs?.role : undefined,
  }));
}

/** Every block has the class `rt`. `--rt-gap` sets the space below a paragraph. A browser's own bullets would be drawings in the PDF. */
export const RICH_TEXT_CSS = `
.rt { margin: 0 0 var(--rt-gap, 0.6em); overflow-wrap: break-word; }
p.rt, h1.rt, h2.rt, h3.rt { white-space: pre-wrap; tab-size: 4; }
h1.rt, h2.rt, h3.rt { font-weight: 700; line-height: 1.3; }
h1.rt { font-size: 1.6em; }
h2.rt { font-size: 1.3em; }
h3.rt { font-size: 1.1em; }
hr.rt { border: 0; border-top: 1px solid; }
ul.rt, ol.rt { padding: 0; }
ul.rt { list-style-type: "•  "; }
ul.rt > li { margin-inline-start: var(--rt-indent, 1.3em); }
ol.rt > li { margin-inline-start: 1.9em; }
.rt[dir], li[dir] { text-align: start; }
.rt-table { direction: ltr; }
li > .rt { margin-bottom: 0.15em; }
td > .rt:last-child, th > .rt:last-child { margin-bottom: 0; }
.rt a { color: inherit; }
${TEXT_CSS}
${TABLE_CSS}`;
