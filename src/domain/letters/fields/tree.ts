import type { RichNode } from '../../richText/richText';

/** The mark on a filled-in value whose braces are only text. */
export const LITERAL_MARK = 'literal';

export const isLiteral = (node: RichNode) =>
  !!node.marks?.some(({ type }) => type === LITERAL_MARK);

export const holdsInline = (node: RichNode) =>
  !!node.content?.some(({ type }) => type === 'text' || type === 'field');

/** Rewrites the inline content of every paragraph and heading. Untouched nodes stay the same objects. */
export function mapInline<Node extends RichNode>(
  node: Node,
  rewrite: (content: RichNode[]) => RichNode[],
): Node {
  const { content: before } = node;
  if (!before) return node;
  const content = holdsInline(node)
    ? rewrite(before)
    : before.map(child => mapInline(child, rewrite));
  const same =
    content.length === before.length && content.every((child, at) => child === before[at]);
  return same ? node : { ...node, content };
}

export function nodesOfType(node: RichNode, type: string, found: RichNode[] = []): RichNode[] {
  if (node.type === type) found.push(node);
  node.content?.forEach(child => nodesOfType(child, type, found));
  return found;
}

/** Inline content cut into runs of text, in which a placeholder may span several formats, and other nodes. */
export function textRuns(content: RichNode[]): { nodes: RichNode[]; text: string }[] {
  const runs: { nodes: RichNode[]; text: string }[] = [];
  for (const node of content) {
    const text = isLiteral(node) ? '' : (node.text ?? '');
    const last = runs[runs.length - 1];
    if (text && last?.text) {
      last.nodes.push(node);
      last.text += text;
    } else runs.push({ nodes: [node], text });
  }
  return runs;
}
