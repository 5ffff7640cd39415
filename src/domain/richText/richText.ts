import { z } from 'zod';

export interface RichMark {
  type: string;
  attrs?: Record<string, unknown>;
}

/** A node of ProseMirror JSON. */
export interface RichNode {
  type: string;
  attrs?: Record<string, unknown>;
  marks?: RichMark[];
  text?: string;
  content?: RichNode[];
}

export interface RichText extends RichNode {
  type: 'doc';
}

const MAX_DEPTH = 40;

function isTyped(value: unknown): value is Record<string, unknown> {
  if (typeof value !== 'object' || value === null) return false;
  const { type, attrs } = value as Record<string, unknown>;
  return (
    typeof type === 'string' &&
    (attrs === undefined || (typeof attrs === 'object' && attrs !== null))
  );
}

function isNode(value: unknown, depth: number): value is RichNode {
  if (depth > MAX_DEPTH || !isTyped(value)) return false;
  const { type, text, marks = [], content = [] } = value;
  return (
    (type === 'text' ? typeof text === 'string' : text === undefined) &&
    Array.isArray(marks) &&
    marks.every(isTyped) &&
    Array.isArray(content) &&
    content.every(child => isNode(child, depth + 1))
  );
}

// Marked pure so that the editor page, which needs only the helpers, is bundled without zod.
export const richTextSchema = /* @__PURE__ */ z.custom<RichText>(
  value => isNode(value, 0) && value.type === 'doc',
  'validation.richText',
);

export function richTextOf(text: string): RichText {
  return {
    type: 'doc',
    content: text
      .split(/\r\n|\r|\n/)
      .map(line =>
        line
          ? { type: 'paragraph', content: [{ type: 'text', text: line }] }
          : { type: 'paragraph' },
      ),
  };
}

export const INLINE = new Set(['text', 'hardBreak', 'field']);
export const LISTS = new Set(['bulletList', 'orderedList']);

export const isEmptyLine = (node: RichNode | undefined) =>
  node?.type === 'paragraph' && !node.content?.length;

/** One line per paragraph; a placeholder reads `{{name}}`. */
export function plainText(node: RichNode | undefined): string {
  if (!node) return '';
  if (node.type === 'hardBreak') return '\n';
  if (node.type === 'field') return `{{${String(node.attrs?.name)}}}`;
  const children = node.content ?? [];
  return (
    node.text ??
    children.map(plainText).join(children.some(child => INLINE.has(child.type)) ? '' : '\n')
  );
}

export function isBlank(node: RichNode | undefined): boolean {
  return plainText(node).trim() === '';
}

/** Inline content cut at its line breaks. */
export function linesOf<Inline extends RichNode>(content: Inline[]): Inline[][] {
  const lines: Inline[][] = [[]];
  for (const node of content) {
    if (node.type === 'hardBreak') lines.push([]);
    else lines[lines.length - 1]?.push(node);
  }
  return lines;
}
