import type { Mark, Node } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';

/** A paragraph or heading, and the position of its first character. */
export interface Textblock {
  node: Node;
  start: number;
}

export function textblocksBetween(doc: Node, from = 0, to = doc.content.size): Textblock[] {
  const blocks: Textblock[] = [];
  doc.nodesBetween(from, to, (node, position) => {
    if (node.isTextblock) blocks.push({ node, start: position + 1 });
    return !node.isTextblock;
  });
  return blocks;
}

/** The range of the new document that holds all that a transaction changed. */
export function changedRange({ before, doc }: Pick<Transaction, 'before' | 'doc'>) {
  const from = before.content.findDiffStart(doc.content);
  const end = before.content.findDiffEnd(doc.content);
  if (from === null || !end) return undefined;
  return { from, to: end.b + Math.max(0, from - Math.min(end.a, end.b)) };
}

/** A block's text, one unit for each position. Atoms, and text that `hides` refuses, read as line breaks. */
export function textOf(block: Node, hides: (mark: Mark) => boolean): string {
  return block.children
    .map(({ text, marks, nodeSize }) => (text && !marks.some(hides) ? text : '\n'.repeat(nodeSize)))
    .join('');
}
