import { dequal } from 'dequal';
import { bulletPattern } from '../../domain/richText/bullets';
import { isBlank, type RichMark, type RichNode } from '../../domain/richText/richText';
import type { List, TidyBlock } from '../../domain/richText/tidyNodes';
import { tidyRichText } from '../../domain/richText/tidyRichText';
import { html } from '../html';
import { mergedRuns, readMarkdown } from './readMarkdown';

type Spelling = (node: RichNode) => string;

const LEADING_BULLET = new RegExp(`^\\s*${bulletPattern('·')}`);

function escaped(text: string): string {
  return text
    .replace(/[\\`*_[\]&]/g, '\\$&')
    .replace(/</g, '&lt;')
    .replace(/^(\s*)([-+#]|\d+[.)])/, marker => `${marker.slice(0, -1)}\\${marker.slice(-1)}`)
    .replace(
      LEADING_BULLET,
      bullet => `${bullet.slice(0, -1)}&#${bullet.charCodeAt(bullet.length - 1)};`,
    );
}

const TAGS: Record<string, string> = { bold: 'b', italic: 'i', underline: 'u' };
const STARS: Record<string, string> = { bold: '**', italic: '*' };

function tagged(inner: string, { type, attrs }: RichMark): string {
  if (type === 'link') return `<a href="${html`${String(attrs?.href)}`.markup}">${inner}</a>`;
  const tag = TAGS[type];
  return tag ? `<${tag}>${inner}</${tag}>` : inner;
}

function starred(inner: string, mark: RichMark): string {
  if (mark.type === 'link') return `[${inner}](${String(mark.attrs?.href)})`;
  const stars = STARS[mark.type];
  return stars ? stars + inner + stars : tagged(inner, mark);
}

const spelling =
  (escape: (text: string) => string, mark: typeof starred, lineBreak: string): Spelling =>
  ({ text, marks = [] }) =>
    text === undefined ? lineBreak : marks.reduceRight(mark, escape(text));

/** The plainest first. Stars do not work everywhere, for instance between Japanese brackets and letters. */
const SPELLINGS = [spelling(text => text, starred, '\n'), spelling(escaped, starred, '\n')];
const SURE_SPELLING = spelling(escaped, tagged, '<br>');

function paragraph({ content = [] }: RichNode): string {
  const runs = mergedRuns(content);
  const wanted = [{ type: 'paragraph', content: runs }];
  const written = (spell: Spelling) => runs.map(spell).join('').trim();
  return (
    SPELLINGS.map(written).find(text => dequal(readMarkdown(text, 'own'), wanted)) ??
    written(SURE_SPELLING)
  );
}

const itemsOf = (list: List) => list.content.map(item => blocks(item.content)).filter(Boolean);

const listed = (list: List, markerOf: (index: number) => string) =>
  itemsOf(list)
    .map((item, index) => {
      const marker = markerOf(index);
      return marker + item.replace(/\n(?!\n)/g, `\n${' '.repeat(marker.length)}`);
    })
    .join('\n');

function block(node: TidyBlock): string {
  switch (node.type) {
    case 'paragraph':
    case 'heading':
      return paragraph(node);
    case 'bulletList':
      return listed(node, () => '- ');
    case 'orderedList':
      return listed(node, index => `${node.attrs.start + index}. `);
    case 'table':
      return blocks(node.content.flatMap(row => row.content.flatMap(cell => cell.content)));
    case 'notice':
    case 'horizontalRule':
    case 'pageBreak':
      return '';
  }
}

function blocks(nodes: readonly TidyBlock[]): string {
  return nodes
    .filter(node => !isBlank(node))
    .map(block)
    .join('\n\n');
}

export function writeMarkdown(doc: RichNode | undefined): string {
  return blocks(tidyRichText(doc).content);
}

/** A description as JSON Resume divides it: the closing bullets, and the text before them. */
export function summaryAndHighlights(doc: RichNode | undefined): [string, string[]] {
  const nodes = tidyRichText(doc).content.filter(node => !isBlank(node));
  const last = nodes[nodes.length - 1];
  return last?.type === 'bulletList'
    ? [blocks(nodes.slice(0, -1)), itemsOf(last)]
    : [blocks(nodes), []];
}
