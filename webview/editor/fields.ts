import { Mark, Node as TiptapNode } from '@tiptap/core';
import { isHistoryTransaction } from '@tiptap/pm/history';
import { Fragment, Slice, type Node } from '@tiptap/pm/model';
import { Plugin, type EditorState, type Transaction } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import {
  BROKEN_BRACES,
  fieldOf,
  FieldSet,
  hasBrace,
  labelOf,
  LITERAL_MARK,
  PLACEHOLDERS,
  type TemplateField,
} from '../../src/domain/letters/fields';
import { changedRange, textblocksBetween, textOf, type Textblock } from './textblocks';

const definitionOf = (node: Node) => fieldOf({ type: 'field', attrs: node.attrs });

const dataAttribute = (name: string) => ({
  default: null,
  parseHTML: (element: HTMLElement) => element.getAttribute(`data-${name}`),
  renderHTML: (attrs: Record<string, unknown>) => ({ [`data-${name}`]: attrs[name] }),
});

export const Field = TiptapNode.create({
  name: 'field',
  group: 'inline',
  inline: true,
  atom: true,
  selectable: false,
  addAttributes: () =>
    Object.fromEntries(['name', 'label', 'kind', 'fallback'].map(key => [key, dataAttribute(key)])),
  parseHTML: () => [{ tag: 'span.rt-field[data-name]' }],
  renderHTML: ({ node, HTMLAttributes }) => [
    'span',
    { ...HTMLAttributes, class: 'rt-field', spellcheck: 'false' },
    labelOf(definitionOf(node)),
  ],
  renderText: ({ node }) => `{{${labelOf(definitionOf(node))}}}`,
});

export const Literal = Mark.create({
  name: LITERAL_MARK,
  inclusive: false,
  parseHTML: () => [{ tag: 'span.rt-literal' }],
  renderHTML: () => ['span', { class: 'rt-literal' }, 0],
});

function fieldsIn(doc: Node): FieldSet {
  const fields: TemplateField[] = [];
  doc.descendants(node => {
    if (node.type.name === 'field') fields.push(definitionOf(node));
  });
  return new FieldSet(fields);
}

function matchesIn({ node, start }: Textblock, pattern: RegExp) {
  const text = textOf(node, mark => mark.type.name === LITERAL_MARK);
  return (hasBrace(text) ? [...text.matchAll(pattern)] : []).map(match => ({
    from: start + match.index,
    to: start + match.index + match[0].length,
    label: match[1] ?? '',
  }));
}

/** Placeholders typed between two positions become fields, except the one that the caret is still inside. */
function convert(state: EditorState, start: number, end: number, caret: number) {
  const found = textblocksBetween(state.doc, start, end)
    .flatMap(block => matchesIn(block, PLACEHOLDERS))
    .filter(({ from, to }) => caret <= from || caret >= to);
  if (found.length === 0) return undefined;
  const fields = fieldsIn(state.doc);
  const { tr } = state;
  const named = found.map(match => ({ ...match, field: fields.forLabel(match.label) }));
  for (const { from, to, field } of named.reverse()) {
    const marks = state.doc.nodeAt(from + 2)?.marks;
    tr.replaceWith(from, to, state.schema.node('field', field, undefined, marks));
  }
  return tr;
}

/** A field copied from another letter may bear a name that means something else here. */
function adopt(content: Fragment, fields: () => FieldSet): Fragment {
  return Fragment.from(
    content.content.map(node => {
      if (node.type.name !== 'field')
        return node.isLeaf ? node : node.copy(adopt(node.content, fields));
      const copied = definitionOf(node);
      return node.type.create(
        { ...copied, ...fields().forLabel(labelOf(copied)) },
        null,
        node.marks,
      );
    }),
  );
}

const COMPOSITION_SETTLE_MS = 50;

/** Turns typed and pasted placeholders into fields, but never under an input method's feet. */
export function typedFields(isComposing: () => boolean): Plugin {
  return new Plugin({
    appendTransaction(transactions, before, state) {
      if (isComposing() || transactions.some(isHistoryTransaction)) return undefined;
      const left = before.selection.head;
      const range = changedRange({ before: before.doc, doc: state.doc }) ?? {
        from: left,
        to: left,
      };
      return convert(state, range.from, range.to, state.selection.head);
    },
    props: {
      transformPasted(slice, { state }) {
        let fields: FieldSet | undefined;
        const content = adopt(slice.content, () => (fields ??= fieldsIn(state.doc)));
        return new Slice(content, slice.openStart, slice.openEnd);
      },
      handleDOMEvents: {
        compositionend(view) {
          setTimeout(() => view.dispatch(view.state.tr), COMPOSITION_SETTLE_MS);
        },
      },
    },
  });
}

const flagsIn = (blocks: Textblock[]) =>
  blocks
    .flatMap(block => matchesIn(block, BROKEN_BRACES))
    .map(({ from, to }) =>
      Decoration.inline(from, to, { class: 'broken', 'aria-invalid': 'true' }),
    );

function reflag(tr: Transaction, flags: DecorationSet): DecorationSet {
  const range = tr.docChanged && changedRange(tr);
  const mapped = flags.map(tr.mapping, tr.doc);
  if (!range) return mapped;
  const blocks = textblocksBetween(tr.doc, range.from, range.to);
  const stale = blocks.flatMap(({ node, start }) => mapped.find(start, start + node.content.size));
  return mapped.remove(stale).add(tr.doc, flagsIn(blocks));
}

export const brokenBraces = () =>
  new Plugin<DecorationSet>({
    state: {
      init: (_, { doc }) => DecorationSet.create(doc, flagsIn(textblocksBetween(doc))),
      apply: reflag,
    },
    props: {
      decorations(state) {
        return this.getState(state);
      },
    },
  });
