import type { RichNode } from './richText';

/** Replaces the children `from` to `to` (or to the end) of the node that the child indexes in `path` lead to. */
export interface RichTextPatch {
  path: number[];
  from: number;
  to?: number;
  content: RichNode[];
}

/** Untouched nodes stay the same objects. */
export function applyPatch<Node extends RichNode>(node: Node, patch: RichTextPatch): Node {
  const children = node.content ?? [];
  const [index, ...path] = patch.path;
  const content =
    index === undefined
      ? [
          ...children.slice(0, patch.from),
          ...patch.content,
          ...children.slice(patch.to ?? Infinity),
        ]
      : children.map((child, at) => (at === index ? applyPatch(child, { ...patch, path }) : child));
  return { ...node, content };
}
