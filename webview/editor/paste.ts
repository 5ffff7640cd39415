import { Fragment, Slice, type ResolvedPos } from '@tiptap/pm/model';
import type { EditorProps } from '@tiptap/pm/view';
import type { EditorKind } from '../../src/bridge/contracts/editorContract';
import { mapInline } from '../../src/domain/letters/fields';
import {
  asDescription,
  plainTextBlocks,
  withTypedLists,
} from '../../src/domain/richText/pastedText';
import { isBlank, type RichMark, type RichNode } from '../../src/domain/richText/richText';
import { MAX_NESTING, tidyRichText } from '../../src/domain/richText/tidyRichText';
import { prepareHtml } from './pastedHtml';
import { childrenOf } from './tree';

const isList = (node: RichNode | undefined) => !!node?.type.endsWith('List');

/** From a table down to its text. The caret cannot go deeper than `MAX_NESTING`, so no pasted text may. */
const TABLE_DEPTH = 3;

const depthOf = (content: Fragment): number =>
  content.content.reduce(
    (deepest, node) => Math.max(deepest, node.isLeaf ? 0 : 1 + depthOf(node.content)),
    0,
  );

function blocksFor(slice: Slice, kind: EditorKind, $at: ResolvedPos): RichNode[] {
  const depth = Math.max(0, $at.depth - 1) + TABLE_DEPTH;
  const tidy = (content: RichNode[]) => tidyRichText({ type: 'doc', content }, depth).content;
  const pasted = tidy(childrenOf(slice.content));
  const blocks: RichNode[] = kind === 'description' ? asDescription(pasted) : pasted;
  // A few words with a dash in front are not a list when they land inside a sentence.
  const midSentence =
    $at.parentOffset > 0 && blocks.length === 1 && blocks[0]?.content?.length === 1;
  const role = $at.parent.attrs.role as string | null;
  return (midSentence ? blocks : tidy(withTypedLists(blocks))).map(block =>
    block.type === 'paragraph' && role ? { ...block, attrs: { ...block.attrs, role } } : block,
  );
}

function sliceOf(blocks: RichNode[], $at: ResolvedPos): Slice {
  const content = Fragment.fromJSON($at.doc.type.schema, blocks);
  const { openStart, openEnd } = Slice.maxOpen(content, false);
  const inList = $at.depth > 1 && $at.node(-1).type.name === 'listItem';
  const wholeBlocks = isList(blocks[0])
    ? !inList
    : blocks.length > 1 && $at.parent.content.size === 0 && !inList;
  return new Slice(content, wholeBlocks ? 0 : openStart, openEnd);
}

function holdsLetterBlock(slice: Slice): boolean {
  let found = false;
  slice.content.descendants(({ type }) => {
    found ||= /^(table|heading|notice|horizontalRule|pageBreak)/.test(type.name);
  });
  return found;
}

export function pasteProps(kind: EditorKind, onPicturesLeftOut: () => void): EditorProps {
  let ownCopy = false;
  return {
    transformPastedText(text) {
      ownCopy = false;
      return text;
    },
    clipboardTextParser(text, $at) {
      const blocks =
        kind === 'letter'
          ? plainTextBlocks(text)
          : plainTextBlocks(text.replace(/[\r\n]\s*\n/g, '\n'));
      const marks = $at.marks().map(mark => mark.toJSON() as RichMark);
      const { content } = mapInline({ type: 'doc', content: blocks }, nodes =>
        nodes.map(node => ({ ...node, marks })),
      );
      return Slice.maxOpen(Fragment.fromJSON($at.doc.type.schema, content));
    },
    transformPastedHTML(markup) {
      ownCopy = markup.includes(' data-pm-slice="');
      if (/<(img|svg|video|canvas)\b/i.test(markup)) onPicturesLeftOut();
      return ownCopy ? markup : prepareHtml(markup);
    },
    transformPasted(slice, { state, dragging }) {
      const { $from } = state.selection;
      const fits =
        (kind === 'letter' || !holdsLetterBlock(slice)) &&
        $from.depth - 1 + depthOf(slice.content) <= MAX_NESTING;
      if (dragging ? kind === 'letter' || fits : ownCopy && fits) return slice;
      return slice.size === 0 ? slice : sliceOf(blocksFor(slice, kind, $from), $from);
    },
    // A picture alone must not wipe out the selection that it was pasted over.
    handlePaste: (_, event, { content }) =>
      !event.clipboardData?.getData('text/plain') &&
      content.childCount <= 1 &&
      content.firstChild?.type.name !== 'table' &&
      isBlank({ type: 'doc', content: childrenOf(content) }),
    handleDOMEvents: {
      // Android keyboards deliver their own clipboard as typed text.
      beforeinput(view, event) {
        if (event.inputType !== 'insertText' || !event.cancelable) return false;
        if (!event.data || !/\S\s*\n\s*\S/.test(event.data)) return false;
        event.preventDefault();
        return view.pasteText(event.data);
      },
    },
  };
}
