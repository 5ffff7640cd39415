import MarkdownIt, { type Token } from 'markdown-it';
import { bulletPattern } from '../../domain/richText/bullets';
import { safeHref } from '../../domain/links';
import type { RichMark, RichNode } from '../../domain/richText/richText';
import { tidyRichText } from '../../domain/richText/tidyRichText';
import {
  markupAmong,
  startsWithAmount,
  tagName,
  usesTag,
  withoutLeadingMarker,
  withPlainMarkers,
} from './plainMarkup';

/** In this app's own export, backslashes escape and every list marker is meant. */
export type Origin = 'own' | 'foreign';

// What a description cannot hold stays as typed: "> 50 %" is no quotation.
const UNUSED_RULES = [
  'autolink',
  'backticks',
  'blockquote',
  'code',
  'fence',
  'hr',
  'html_block',
  'image',
  'lheading',
  'reference',
  'strikethrough',
  'table',
];

function parserWithout(rules: string[]) {
  const parser = new MarkdownIt({ html: true }).disable(rules);
  parser.normalizeLink = address => address;
  parser.validateLink = address => safeHref(address) !== undefined;
  return parser;
}

const PARSERS = {
  own: parserWithout(UNUSED_RULES),
  foreign: parserWithout([...UNUSED_RULES, 'escape']),
};

const MARKS = new Map([
  ['strong', 'bold'],
  ['b', 'bold'],
  ['em', 'italic'],
  ['i', 'italic'],
  ['a', 'link'],
  ['u', 'underline'],
  ['span', 'none'],
]);

const CONTAINERS = new Map([
  ['ul', 'bulletList'],
  ['ol', 'orderedList'],
  ['li', 'listItem'],
]);

/** Markdown's own marks and their HTML spellings, as one kind of token. */
function tagOf(token: Token) {
  const name = tagName(token);
  if (!name) return { name: token.tag, opens: token.nesting > 0, href: token.attrGet('href') };
  const address = /\shref=(?:"([^"]*)"|'([^']*)')/i.exec(token.content);
  return {
    name,
    opens: !token.content.startsWith('</'),
    href: PARSERS.own.utils.unescapeAll(address?.[1] ?? address?.[2] ?? ''),
  };
}

function inlines(tokens: readonly Token[], bold: boolean): RichNode[] {
  const nodes: RichNode[] = [];
  const open = new Map<string, RichMark>(bold ? [['bold', { type: 'bold' }]] : []);
  const markup = markupAmong(tokens);
  for (const token of tokens) {
    const { name = '', opens, href } = markup.has(token) ? tagOf(token) : {};
    const type = MARKS.get(name);
    const text = token.nesting === 0 ? token.content : token.markup;
    if (name === 'br' || token.type.endsWith('break')) nodes.push({ type: 'hardBreak' });
    else if (!type) nodes.push({ type: 'text', text, marks: [...open.values()] });
    else if (opens) open.set(type, { type, attrs: { href } });
    else open.delete(type);
  }
  return nodes;
}

const BULLETED_LINES = new RegExp(`^([ \\t]*)(?:${bulletPattern()}[ \\t]*|·[ \\t]+)(.*)`, 'gm');
const ITEM_BULLET = new RegExp(`^${bulletPattern()}\\s*`);

/** Typed bullets and HTML's blocks, as Markdown writes them. */
function asMarkdown(text: string): string {
  const blocks = ['p', 'div', 'ul', 'ol'].filter(name => usesTag(text, name));
  const hasItems = blocks.includes('ul') || blocks.includes('ol') || usesTag(text, 'li');
  const listed = hasItems
    ? text.replace(/<li\b[^<>]{0,200}>\s*(<p>)?/gi, '\n• ').replace(/(<\/p>)?<\/li>/gi, '')
    : text;
  return listed
    .replace(/<\/?(\w+)(\s[^<>]{0,200})?>/g, (tag, name: string) =>
      blocks.includes(name.toLowerCase()) ? '\n\n' : tag,
    )
    .replace(
      BULLETED_LINES,
      (_, indent: string, rest: string) => `${indent}- ${withoutLeadingMarker(rest)}`,
    );
}

/** Joins neighbouring runs that look the same. */
export function mergedRuns(content: readonly RichNode[]): RichNode[] {
  const runs: RichNode[] = [];
  for (const node of content) {
    const last = runs[runs.length - 1];
    if (last?.text && node.text && JSON.stringify(last.marks) === JSON.stringify(node.marks))
      last.text += node.text;
    else runs.push({ ...node, ...(node.content && { content: mergedRuns(node.content) }) });
  }
  return runs;
}

/** The blocks of a text. It stays as written, but for what is plainly Markdown or simple HTML. */
export function readMarkdown(text: string, origin: Origin = 'foreign'): RichNode[] {
  if (text.trim() === '') return [];
  const lines = text.replace(/\r\n?/g, '\n');
  const markdown = asMarkdown(origin === 'own' ? lines : withPlainMarkers(lines));
  const root: RichNode[] = [];
  const stack = [root];
  let inHeading = false;
  for (const token of PARSERS[origin].parse(markdown, {})) {
    const into = stack[stack.length - 1] ?? root;
    const container = CONTAINERS.get(token.tag);
    if (token.type === 'inline') {
      into.push({ type: 'paragraph', content: inlines(token.children ?? [], inHeading) });
    } else if (container && token.nesting > 0) {
      const content: RichNode[] = [];
      into.push({ type: container, attrs: { start: token.attrGet('start') ?? 1 }, content });
      stack.push(content);
    } else if (container) stack.pop();
    inHeading = token.type === 'heading_open';
  }
  return mergedRuns(tidyRichText({ type: 'doc', content: root }).content);
}

/** One item of a list. A bullet typed before it is not a list of its own, nor is "1. Platz". */
export function readListItem(text: string, origin: Origin): RichNode {
  const line = text
    .trim()
    .replace(ITEM_BULLET, '')
    .replace(/^[-*]\s+(?=(.{1,3}))/, (sign, next: string) => (startsWithAmount(next) ? sign : ''));
  return { type: 'listItem', content: readMarkdown(withoutLeadingMarker(line), origin) };
}
