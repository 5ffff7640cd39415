import type { RichNode } from '../../domain/richText/richText';

/** Offsets into the `inlineText` of a paragraph. */
export interface Stretch {
  start: number;
  end: number;
}

export const FIELD_SIGN = '…';

/** One character stands for each field or line break, so that offsets match the nodes. */
export const inlineText = (nodes: RichNode[]) =>
  nodes.map(node => node.text ?? (node.type === 'hardBreak' ? '\n' : FIELD_SIGN)).join('');

function slice(nodes: RichNode[], from: number, to: number): RichNode[] {
  let end = 0;
  return nodes.flatMap(node => {
    const start = end;
    end += node.text?.length ?? 1;
    if (Math.max(from, start) >= Math.min(to, end)) return [];
    return node.text
      ? { ...node, text: node.text.slice(Math.max(0, from - start), to - start) }
      : node;
  });
}

/** The stretches are in order and do not overlap. */
export function replaceStretches(
  nodes: RichNode[],
  stretches: readonly Stretch[],
  replace: (covered: RichNode[]) => RichNode[],
): RichNode[] {
  if (stretches.length === 0) return nodes;
  const replaced = stretches.flatMap(({ start, end }, index) => [
    ...slice(nodes, stretches[index - 1]?.end ?? 0, start),
    ...replace(slice(nodes, start, end)),
  ]);
  return [...replaced, ...slice(nodes, stretches[stretches.length - 1]?.end ?? 0, Infinity)];
}
