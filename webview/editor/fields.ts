import { Mark, Node as TiptapNode } from '@tiptap/core';
import { isHistoryTransaction } from '@tiptap/pm/history';
import { Fragment, Slice, type Node } from '@tiptap/pm/model';
import { Plugin, type EditorState, type Transaction } from '@tiptap/pm/state';
import { Decoration, DecorationSet, type EditorView } from '@tiptap/pm/view';
import { isEqual } from 'es-toolkit/predicate';
import { attempt } from 'es-toolkit/util';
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

/** For lists, numbers and flags. `fieldOf` checks whatever a pasted page gives. */
const jsonAttribute = (name: string) => ({
  default: null,
  parseHTML(element: HTMLElement): unknown {
    const [, value] = attempt<unknown, Error>(() =>
      JSON.parse(element.getAttribute(`data-${name}`) ?? 'null'),
    );
    return value;
  },
  renderHTML: (attrs: Record<string, unknown>) =>
    attrs[name] === null ? {} : { [`data-${name}`]: JSON.stringify(attrs[name]) },
});

const TEXTS = ['name', 'label', 'kind', 'fallback', 'hint', 'example', 'currency', 'part'];
const OTHERS = ['options', 'wordings', 'on', 'days'];

/** A choice shows the words that may print in its place. */
function shownAs(field: TemplateField) {
  return (
    (field.wordings ?? field.options)?.map(words => words || '–').join(' / ') ?? labelOf(field)
  );
}

export const Field = TiptapNode.create({
  name: 'field',
  group: 'inline',
  inline: true,
  atom: true,
  selectable: false,
  addAttributes: () => ({
    ...Object.fromEntries(TEXTS.map(key => [key, dataAttribute(key)])),
    ...Object.fromEntries(OTHERS.map(key => [key, jsonAttribute(key)])),
  }),
  parseHTML: () => [{ tag: 'span.rt-field[data-name]' }],
  renderHTML: ({ node, HTMLAttributes }) => [
    'span',
    { ...HTMLAttributes, class: 'rt-field', spellcheck: 'false' },
    shownAs(definitionOf(node)),
  ],
  renderText: ({ node }) => `{{${labelOf(definitionOf(node))}}}`,
});

/** The choice or switch that an element draws, and how many of its places come before. */
export function pressedField(view: EditorView, target: Element) {
  const element = target.closest('.rt-field:is([data-kind=choice], [data-kind=switch])');
  const at = element && view.posAtDOM(element, 0);
  const pressed = at === null ? undefined : view.state.doc.nodeAt(at);
  if (!pressed) return undefined;
  let place = 0;
  view.state.doc.nodesBetween(0, at ?? 0, node => {
    if (node.type === pressed.type && node.attrs.name === pressed.attrs.name) place++;
  });
  return { field: definitionOf(pressed), place };
}

export const Literal = Mark.create({
  name: LITERAL_MARK,
  inclusive: false,
  parseHTML: () => [{ tag: 'span.rt-literal' }],
  renderHTML: () => ['span', { class: 'rt-literal' }, 0],
});

function fieldsIn(doc: Node): FieldSet {
  const fields: TemplateField[] = [];
  doc.descendants(node => {
    if (node.type.name === 'field') fields.push({ ...definitionOf(node), wordings: undefined });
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
      const adopted = { ...copied, ...fields().forLabel(labelOf(copied)) };
      const wordings = isEqual(adopted.options, copied.options) ? copied.wordings : undefined;
      return node.type.create({ ...adopted, wordings }, null, node.marks);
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
