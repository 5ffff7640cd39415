import type { Fragment, Node } from '@tiptap/pm/model';
import { StepMap, type Transform } from '@tiptap/pm/transform';
import type { RichTextPatch } from '../../src/domain/richText/richTextPatch';
import { treeOf } from './tree';

/** The children that differ, as indexes: `start` in both nodes, `end` in the first and `newEnd` in the second. */
function changedChildren(before: Node, after: Node) {
  let [start, end, newEnd] = [0, before.childCount, after.childCount];
  while (start < end && start < newEnd && before.child(start).eq(after.child(start))) start++;
  while (start < end && start < newEnd && before.child(end - 1).eq(after.child(newEnd - 1))) {
    end--;
    newEnd--;
  }
  return { start, end, newEnd };
}

/** The smallest run of whole blocks that turns one document into the other. */
export function patchBetween(before: Node, after: Node, path: number[] = []): RichTextPatch {
  const { start, end, newEnd } = changedChildren(before, after);
  if (end === start + 1 && newEnd === end) {
    const [old, now] = [before.child(start), after.child(start)];
    if (!old.isTextblock && old.sameMarkup(now)) return patchBetween(old, now, [...path, start]);
  }
  return { path, from: start, to: end, content: after.children.slice(start, newEnd).map(treeOf) };
}

interface Replacement {
  from: number;
  to: number;
  content: Fragment;
}

const sizeOf = (nodes: readonly Node[]) => nodes.reduce((sum, node) => sum + node.nodeSize, 0);

function textReplacement(before: Fragment, after: Fragment, offset: number): Replacement[] {
  const start = before.findDiffStart(after);
  const end = before.findDiffEnd(after);
  if (start === null || !end) return [];
  const overlap = Math.max(0, start - Math.min(end.a, end.b));
  const content = after.cut(start, end.b + overlap);
  return [{ from: offset + start, to: offset + end.a + overlap, content }];
}

function replacements(before: Node, after: Node, offset = 0): Replacement[] {
  if (before.isTextblock) return textReplacement(before.content, after.content, offset);
  const { start, end, newEnd } = changedChildren(before, after);
  const skipped = sizeOf(before.children.slice(0, start));
  if (end !== newEnd) {
    const to = offset + sizeOf(before.children.slice(0, end));
    const content = after.content.cut(skipped, sizeOf(after.children.slice(0, newEnd)));
    return [{ from: offset + skipped, to, content }];
  }
  let [to, newTo] = [skipped, skipped];
  return before.children.slice(start, end).flatMap((old, index) => {
    const now = after.child(start + index);
    const [from, newFrom] = [to, newTo];
    to += old.nodeSize;
    newTo += now.nodeSize;
    return old.sameMarkup(now)
      ? replacements(old, now, offset + from + 1)
      : { from: offset + from, to: offset + to, content: after.content.cut(newFrom, newTo) };
  });
}

/**
 * Makes the changes from `base` to `theirs` in a document that has itself moved on from `base`.
 * Where both changed the same text, the document keeps its own.
 */
export function applyChanges(transform: Transform, base: Node, theirs: Node): void {
  const own = replacements(base, transform.doc);
  const map = new StepMap(own.flatMap(({ from, to, content }) => [from, to - from, content.size]));
  for (const { from, to, content } of replacements(base, theirs).reverse()) {
    if (own.some(edit => edit.from < to && from < edit.to)) continue;
    const start = map.map(from, 1);
    transform.replaceWith(start, Math.max(start, map.map(to, -1)), content);
  }
}
