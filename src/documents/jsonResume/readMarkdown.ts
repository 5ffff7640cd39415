import MarkdownIt, { type Token } from 'markdown-it';
import { bulletPattern } from '../../domain/richText/bullets';
import { safeHref } from '../../domain/links';
import type { RichMark, RichNode } from '../../domain/richText/richText';
import { tidyRichText } from '../../domain/richText/tidyRichText';

// What a description cannot hold stays as typed: "> 50 %" is no quotation.
const parser = new MarkdownIt({ html: true }).disable([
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
]);
parser.normalizeLink = address => address;
parser.normalizeLinkText = address => address;
parser.validateLink = address => safeHref(address) !== undefined;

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
function tagOf({ type, tag, nesting, content }: Token, href: unknown) {
  if (type !== 'html_inline') return { name: nesting === 0 ? '' : tag, opens: nesting > 0, href };
  const [, slash, name = ''] = /^<(\/?)(\w+)/.exec(content) ?? [];
  const address = /\shref=(?:"([^"]*)"|'([^']*)')/i.exec(content);
  return {
    name: name.toLowerCase(),
    opens: !slash,
    href: parser.utils.unescapeAll(address?.[1] ?? address?.[2] ?? ''),
  };
}

function inlines(tokens: readonly Token[], bold: boolean): RichNode[] {
  const nodes: RichNode[] = [];
  const open = new Map<string, RichMark>(bold ? [['bold', { type: 'bold' }]] : []);
  for (const token of tokens) {
    const { name, opens, href } = tagOf(token, token.attrGet('href'));
    const type = MARKS.get(name);
    if (name === 'br' || token.type.endsWith('break')) nodes.push({ type: 'hardBreak' });
    else if (!type) nodes.push({ type: 'text', text: token.content, marks: [...open.values()] });
    else if (opens) open.set(type, { type, attrs: { href } });
    else open.delete(type);
  }
  return nodes;
}

const BULLETED_LINES = new RegExp(`^([ \\t]*)(?:${bulletPattern()}[ \\t]*|·[ \\t]+)`, 'gm');
const ITEM_BULLET = new RegExp(`^(?:[-*]\\s+|${bulletPattern()}\\s*)`);

/** Typed bullets and HTML's blocks, as Markdown writes them. */
function asMarkdown(text: string): string {
  return text
    .replace(/<li\b[^<>]{0,200}>\s*(<p>)?/gi, '\n- ')
    .replace(/(<\/p>)?<\/li>/gi, '')
    .replace(/<\/?(p|div|ul|ol)(\s[^<>]{0,200})?>/gi, '\n\n')
    .replace(BULLETED_LINES, '$1- ');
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

/** The blocks of a text that may hold Markdown or simple HTML. Any other markup stays text. */
export function readMarkdown(text: string): RichNode[] {
  if (text.trim() === '') return [];
  const root: RichNode[] = [];
  const stack = [root];
  let inHeading = false;
  for (const token of parser.parse(asMarkdown(text), {})) {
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
  return mergedRuns(tidyRichText({ type: 'doc', content: root }).content ?? []);
}

/** One item of a list. A bullet typed before it is not a list of its own, nor is "1. Platz". */
export function readListItem(text: string): RichNode {
  const line = text
    .trim()
    .replace(ITEM_BULLET, '')
    .replace(/^(\d*)([.)#+])(?=\s)/, '$1\\$2');
  return { type: 'listItem', content: readMarkdown(line) };
}
