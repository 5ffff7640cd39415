import { Extension, Node, type Editor, type Extensions } from '@tiptap/core';
import { Link } from '@tiptap/extension-link';
import { OrderedList } from '@tiptap/extension-list';
import { TextAlign } from '@tiptap/extension-text-align';
import { Plugin } from '@tiptap/pm/state';
import { StarterKit } from '@tiptap/starter-kit';
import type { EditorKind } from '../../src/bridge/contracts/editorContract';
import { safeHref } from '../../src/domain/links';
import { HEADING_LEVELS } from '../../src/domain/richText/tidyNodes';
import { MAX_NESTING } from '../../src/domain/richText/tidyRichText';
import { brokenBraces, Field, Literal, typedFields } from './fields';
import { tables } from './tables';
import { needsLineAfter } from './tree';

const SafeLink = Link.extend({
  inclusive: false,
  addAttributes: () => ({
    href: { default: null, parseHTML: element => safeHref(element.getAttribute('href') ?? '') },
  }),
}).configure({
  openOnClick: false,
  defaultProtocol: 'https',
  isAllowedUri: address => safeHref(address) !== undefined,
  // "ASP.NET" and "Socket.io" are skills, not addresses.
  shouldAutoLink: text => /^(https?:\/\/|www\.|mailto:)|@/i.test(text),
});

const notice = (text: string) =>
  Node.create({
    name: 'notice',
    group: 'block',
    atom: true,
    addAttributes: () => ({ page: { default: null } }),
    parseHTML: () => [{ tag: 'div.rt-notice' }],
    renderHTML: ({ node, HTMLAttributes }) => [
      'div',
      { ...HTMLAttributes, class: 'rt-notice', role: 'note' },
      text.replace('{page}', String(node.attrs.page ?? '?')),
    ],
  });

/** It is of no group, so only the document itself can hold one. */
const PageBreak = Node.create({
  name: 'pageBreak',
  atom: true,
  parseHTML: () => [{ tag: 'div.rt-page-break' }],
  renderHTML: () => ['div', { class: 'rt-page-break', role: 'separator' }],
});

const Document = Node.create({ name: 'doc', topNode: true, content: '(block | pageBreak)+' });

const ONE_LINE_ROLES: unknown[] = ['date', 'subject', 'closing'];

/** Enter carries an address on to its next line; on an empty line, or after a one-line part, it ends the part. */
function endPart(editor: Editor): boolean {
  const { empty, $from } = editor.state.selection;
  const { attrs, content, type } = $from.parent;
  if (!empty || !attrs.role || $from.depth > 1 || $from.parentOffset < content.size) return false;
  if (content.size === 0) return editor.commands.updateAttributes(type, { role: null });
  if (!ONE_LINE_ROLES.includes(attrs.role)) return false;
  return editor.chain().splitBlock().updateAttributes('paragraph', { role: null }).run();
}

const Role = Extension.create({
  name: 'role',
  addGlobalAttributes: () => [
    {
      types: ['paragraph', 'heading'],
      attributes: {
        role: {
          default: null,
          parseHTML: element => element.getAttribute('data-role'),
          renderHTML: (attrs: Record<string, unknown>) => ({ 'data-role': attrs.role }),
        },
      },
    },
  ],
  addKeyboardShortcuts: () => ({ Enter: ({ editor }) => endPart(editor) }),
});

const shapeRules = () =>
  new Plugin({
    filterTransaction: ({ docChanged, selection }, state) =>
      !docChanged || selection.$from.depth <= Math.max(MAX_NESTING, state.selection.$from.depth),
    appendTransaction: (transactions, _, { doc, tr, schema }) =>
      transactions.some(({ docChanged }) => docChanged) && needsLineAfter(doc.lastChild?.type.name)
        ? tr.insert(doc.content.size, schema.node('paragraph'))
        : undefined,
  });

/** Both kinds share one schema, so that either shows whatever is stored. */
export function extensionsFor(kind: EditorKind, noticeText: string): Extensions {
  return [
    StarterKit.configure({
      heading: { levels: [...HEADING_LEVELS] },
      document: false,
      blockquote: false,
      code: false,
      codeBlock: false,
      strike: false,
      link: false,
      orderedList: false,
      trailingNode: false,
    }),
    // Its own paste handler would make a list of a date such as "1. März 2027".
    OrderedList.extend({ addProseMirrorPlugins: () => [] }),
    SafeLink,
    TextAlign.configure({ types: ['paragraph', 'heading'] }),
    Document,
    PageBreak,
    ...tables,
    Field,
    Literal,
    Role,
    notice(noticeText),
    Extension.create({
      name: 'rules',
      addProseMirrorPlugins() {
        const isComposing = () => this.editor.view.composing;
        return [
          shapeRules(),
          ...(kind === 'letter' ? [typedFields(isComposing), brokenBraces()] : []),
        ];
      },
    }),
  ];
}
