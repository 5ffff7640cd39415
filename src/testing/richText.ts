import fc from 'fast-check';

const childOf = child => (typeof child === 'string' ? { type: 'text', text: child } : child);
const blockOf = child => (typeof child === 'string' ? p(child) : child);

export const p = (...content) => ({
  type: 'paragraph',
  content: content.filter(Boolean).map(childOf),
});
export const doc = (...content) => ({ type: 'doc', content: content.map(blockOf) });
export const marked = (text, ...marks) => ({
  type: 'text',
  text,
  marks: marks.map(mark => (typeof mark === 'string' ? { type: mark } : mark)),
});
export const withAttrs = (node, attrs) => ({ ...node, attrs: { ...node.attrs, ...attrs } });
export const bullets = (...items) => ({
  type: 'bulletList',
  content: items.map(item => ({ type: 'listItem', content: [item].flat().map(blockOf) })),
});
export const cell = (...content) => ({ type: 'tableCell', content: content.map(blockOf) });
export const table = (rows, attrs = {}) => ({
  type: 'table',
  attrs,
  content: rows.map(row => ({
    type: 'tableRow',
    content: row.map(item => (item.type === 'tableCell' ? item : cell(item))),
  })),
});

const SHORT = {
  paragraph: 'p',
  bulletList: 'ul',
  orderedList: 'ol',
  listItem: 'li',
  tableRow: 'tr',
  tableCell: 'td',
  tableHeader: 'th',
};

/** A tree on one line, such as `p(Dear <name>, bold[welcome]) ul(li(p(One)))`. */
export function outline(node) {
  if (!node) return '';
  const { type, attrs = {}, marks = [], content = [] } = node;
  if (type === 'hardBreak') return '↵';
  if (type === 'text' || type === 'field') {
    const inner = node.text ?? `<${[attrs.name, attrs.label].filter(Boolean).join(':')}>`;
    return marks.reduceRight((text, mark) => `${mark.attrs?.href ?? mark.type}[${text}]`, inner);
  }
  const inner = content.map(outline).join(type === 'paragraph' || type === 'heading' ? '' : ' ');
  const name = type === 'heading' ? `h${attrs.level}` : (SHORT[type] ?? type);
  const notes = [attrs.role, attrs.textAlign]
    .filter(Boolean)
    .map(note => `.${note}`)
    .join('');
  return type === 'doc' ? inner : `${name}${notes}(${inner})`;
}

const TYPES = [
  ...Object.keys(SHORT),
  'heading',
  'table',
  'blockquote',
  'codeBlock',
  'callout',
  'notice',
  'horizontalRule',
  'constructor',
];
const oddValue = fc.constantFrom(null, 0, 2, 3, -1, 1e9, 'right', '"><b>', [], [120], {});
const oddAttrs = fc.dictionary(
  fc.constantFrom(
    'level',
    'colspan',
    'rowspan',
    'colwidth',
    'start',
    'type',
    'textAlign',
    'role',
    'borderWidth',
    'borderColor',
  ),
  oddValue,
  { maxKeys: 2 },
);

/** Any tree that can be stored, however its nodes are nested. Its words are `w` and a number. */
export const anyStoredTree = fc
  .letrec(tie => ({
    node: fc.oneof(
      { maxDepth: 4 },
      fc.record({
        type: fc.constant('text'),
        text: fc.oneof(
          fc.constant(''),
          fc.nat(99).map(number => `w${number} `),
        ),
        marks: fc.array(fc.record({ type: fc.constantFrom('bold', 'em', 'link', 'glow') }), {
          maxLength: 3,
        }),
      }),
      fc.record({ type: fc.constantFrom(...TYPES), attrs: oddAttrs, content: tie('nodes') }),
      fc.record({
        type: fc.constantFrom('table', 'tableRow', 'bulletList'),
        content: tie('nodes'),
      }),
    ),
    nodes: fc.array(tie('node'), { maxLength: 4 }),
  }))
  .nodes.map(content => ({ type: 'doc', content }));

export const wordsIn = value => JSON.stringify(value).match(/w\d+ /g) ?? [];
