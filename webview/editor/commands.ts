import type { ChainedCommands, Editor } from '@tiptap/core';
import { closeHistory, redoDepth, undoDepth } from '@tiptap/pm/history';
import { Selection, type Transaction } from '@tiptap/pm/state';
import { findTable, mergeCells, splitCell } from '@tiptap/pm/tables';
import {
  takesFocus,
  type EditorCommand,
  type EditorStatus,
  type Toggle,
} from '../../src/bridge/contracts/editorContract';
import type { TemplateField } from '../../src/domain/letters/fields';
import { borderOf, type TableBorder } from '../../src/domain/richText/richTable';
import type { RichNode } from '../../src/domain/richText/richText';
import { ALIGNMENTS } from '../../src/domain/richText/tidyNodes';
import { textblocksBetween } from './textblocks';

function setBorder(tr: Transaction, border: Partial<TableBorder>) {
  const table = findTable(tr.selection.$from);
  if (table) tr.setNodeMarkup(table.pos, null, borderOf({ ...table.node.attrs, ...border }));
}

function setOnBlocks(tr: Transaction, name: string, value: unknown) {
  for (const { $from, $to } of tr.selection.ranges)
    for (const { start } of textblocksBetween(tr.doc, $from.pos, $to.pos))
      tr.setNodeAttribute(start - 1, name, value);
}

/** Spaces at the edges of the selection stay: a double tap often takes one along. */
function insertField(tr: Transaction, field: TemplateField) {
  const { from, to, $from, $to, empty } = tr.selection;
  const marks = empty ? (tr.storedMarks ?? $from.marks()) : $from.marksAcross($to);
  const node = tr.doc.type.schema.node('field', field, undefined, marks ?? []);
  const text = tr.doc.textBetween(from, to, '\n', '*');
  const [before, after] = [
    text.length - text.trimStart().length,
    text.length - text.trimEnd().length,
  ];
  if (text.trim() && before + after > 0 && $from.sameParent($to))
    tr.replaceWith(from + before, to - after, node);
  else tr.replaceSelectionWith(node, false);
}

/** A switch heads each selected paragraph, and replaces nothing. */
function insertSwitch(tr: Transaction, field: TemplateField) {
  const node = tr.doc.type.schema.node('field', field);
  for (const block of textblocksBetween(tr.doc, tr.selection.from, tr.selection.to).reverse())
    if (block.node.firstChild?.attrs.name !== field.name) tr.insert(block.start, node);
}

function insertBlock(tr: Transaction, block: RichNode) {
  const { $to } = tr.selection;
  const { schema } = tr.doc.type;
  const onEmptyLine = $to.depth === 1 && $to.parent.content.size === 0;
  const at = $to.depth === 0 ? $to.pos : onEmptyLine ? $to.before(1) : $to.after(1);
  const line = at === tr.doc.content.size ? [schema.node('paragraph')] : [];
  const node = schema.nodeFromJSON(block);
  tr.insert(at, [node, ...line]);
  tr.setSelection(Selection.near(tr.doc.resolve(at + node.nodeSize)));
}

/** Divides the paragraph at the caret; from a list or a table the break goes behind it. */
function insertPageBreak(tr: Transaction) {
  const { $to } = tr.selection;
  const inParagraph = $to.depth === 1;
  let at = $to.depth === 0 ? $to.pos : $to.after(1);
  if (inParagraph && $to.parentOffset === 0) at = $to.before(1);
  else if (inParagraph && $to.parentOffset < $to.parent.content.size) {
    tr.split($to.pos);
    at = $to.pos + 1;
  }
  const { schema } = tr.doc.type;
  const line = at === tr.doc.content.size ? [schema.node('paragraph')] : [];
  tr.insert(at, [schema.node('pageBreak'), ...line]);
  tr.setSelection(Selection.near(tr.doc.resolve(at + 1)));
}

function chainFor(editor: Editor, command: EditorCommand): ChainedCommands {
  const chain = editor.chain();
  const edit = (change: (tr: Transaction) => unknown) =>
    chain.command(({ tr }) => {
      change(tr);
      return true;
    });
  switch (command.name) {
    case 'focus':
      return chain;
    case 'bold':
    case 'italic':
    case 'underline':
      return chain.toggleMark(command.name);
    case 'bulletList':
    case 'orderedList':
      return chain.toggleList(command.name, 'listItem');
    case 'heading':
      return command.level ? chain.setHeading({ level: command.level }) : chain.setParagraph();
    case 'align':
      return edit(tr => setOnBlocks(tr, 'textAlign', command.alignment));
    case 'role':
      return edit(tr => setOnBlocks(tr, 'role', command.role));
    case 'link': {
      const attrs = { href: command.href };
      return editor.state.selection.empty && !editor.isActive('link')
        ? chain
            .insertContent({ type: 'text', text: command.text, marks: [{ type: 'link', attrs }] })
            .unsetMark('link')
        : chain.extendMarkRange('link').setLink(attrs);
    }
    case 'unlink':
      return chain.unsetLink();
    case 'field':
      return edit(tr =>
        (command.field.kind === 'switch' ? insertSwitch : insertField)(tr, command.field),
      );
    case 'block':
      return edit(tr => insertBlock(tr, command.block));
    case 'pageBreak':
      return edit(insertPageBreak);
    case 'insertTable':
      return chain
        .setTextSelection(editor.state.selection.to)
        .insertTable({ rows: 2, cols: 2, withHeaderRow: false });
    case 'border':
      return edit(tr => setBorder(tr, command.border));
    case 'deleteRow':
    case 'deleteColumn':
      // The last row or column takes its table along.
      return chain.command(
        ({ commands }) => commands[command.name as 'deleteRow']() || commands.deleteTable(),
      );
    default:
      return chain[command.name]();
  }
}

export function runCommand(editor: Editor, command: EditorCommand): void {
  if (takesFocus(command)) editor.view.focus();
  editor.view.dispatch(closeHistory(editor.state.tr));
  chainFor(editor, command).scrollIntoView().run();
}

const TOGGLES: Toggle[] = ['bold', 'italic', 'underline', 'bulletList', 'orderedList'];

export function statusOf(editor: Editor): EditorStatus {
  const { state } = editor;
  const { $from } = state.selection;
  const block = $from.parent.attrs as { level?: number; textAlign?: string; role?: string | null };
  const table = findTable($from);
  return {
    focused: editor.isFocused,
    active: TOGGLES.filter(name => editor.isActive(name)),
    heading: block.level ?? 0,
    alignment: ALIGNMENTS.find(alignment => alignment === block.textAlign) ?? 'left',
    role: block.role ?? null,
    href: editor.getAttributes('link').href as string | undefined,
    table: table
      ? {
          border: borderOf(table.node.attrs),
          canMerge: mergeCells(state),
          canSplit: splitCell(state),
        }
      : undefined,
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
  };
}
