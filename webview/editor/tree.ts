import type { Fragment, Node, Schema } from '@tiptap/pm/model';
import { withFieldNodes } from '../../src/domain/letters/fields';
import type { RichNode, RichText } from '../../src/domain/richText/richText';
import { tidyRichText } from '../../src/domain/richText/tidyRichText';
import type { EditorKind } from '../../src/bridge/contracts/editorContract';

function attrsOf(attrs: Record<string, unknown>): Pick<RichNode, 'attrs'> {
  const set = Object.entries(attrs).filter(([, value]) => value !== null);
  return set.length > 0 ? { attrs: Object.fromEntries(set) } : {};
}

export const childrenOf = (content: Fragment): RichNode[] => content.content.map(treeOf);

/** The stored form of a node: ProseMirror's JSON without unset attributes. */
export function treeOf(node: Node): RichNode {
  const marks = node.marks.map(mark => ({ type: mark.type.name, ...attrsOf(mark.attrs) }));
  return {
    type: node.type.name,
    ...attrsOf(node.attrs),
    ...(marks.length > 0 && { marks }),
    ...(node.isText && { text: node.text }),
    ...(node.childCount > 0 && { content: childrenOf(node.content) }),
  };
}

/** Whether a finger could not put the caret after this last block. */
export const needsLineAfter = (type: string | undefined) =>
  ['table', 'notice', 'horizontalRule', 'pageBreak'].includes(type ?? '');

/** Any stored tree as a valid document. */
export function documentOf(schema: Schema, stored: RichText | undefined, kind: EditorKind): Node {
  const tidy = tidyRichText(stored);
  const { content = [] } = kind === 'letter' ? withFieldNodes(tidy) : tidy;
  const last = needsLineAfter(content[content.length - 1]?.type) ? [{ type: 'paragraph' }] : [];
  return schema.nodeFromJSON({ type: 'doc', content: [...content, ...last] });
}
