import fc from 'fast-check';
import {
  anyStoredTree,
  bullets,
  cell,
  doc,
  marked,
  outline,
  p,
  table,
  withAttrs,
  wordsIn,
} from '../../testing/richText';
import { borderOf, columnShares } from './richTable';
import { richTextSchema } from './richText';
import { tidyRichText } from './tidyRichText';

test('keeps every word in order, and has nothing left to do the second time', () => {
  fc.assert(
    fc.property(anyStoredTree, stored => {
      const tidy = tidyRichText(stored);
      expect(wordsIn(tidy)).toEqual(wordsIn(stored));
      expect(tidyRichText(tidy)).toEqual(tidy);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['nothing', undefined, 'p()'],
  [
    'lines of code',
    doc({ type: 'codeBlock', content: [{ type: 'text', text: 'a\r\nb' }] }),
    'p(a↵b)',
  ],
  [
    'snake-case names',
    doc({ type: 'bullet_list', content: [{ type: 'list_item', content: [p(marked('a', 'em'))] }] }),
    'ul(li(p(italic[a])))',
  ],
  ['a list inside a paragraph', doc(p('a', bullets('b'), 'c')), 'p(a) ul(li(p(b))) p(c)'],
  [
    'a short row',
    doc(table([['a', 'b'], ['c']])),
    'table(tr(td(p(a)) td(p(b))) tr(td(p(c)) td(p())))',
  ],
  ['a sixth-level heading', doc({ ...p('a'), type: 'heading', attrs: { level: 6 } }), 'h3(a)'],
  ['a link to a file', doc(p(marked('a', { type: 'link', attrs: { href: 'file:///a' } }))), 'p(a)'],
])('tidies %s', (_, stored, expected) => {
  expect(outline(tidyRichText(stored))).toBe(expected);
});

test('flattens nesting that could not be stored', () => {
  const deep = Array.from({ length: 60 }).reduce(inner => bullets(['w1 ', inner]), p('w2 '));
  const tidy = tidyRichText(doc(deep));
  expect(richTextSchema.safeParse(tidy).success).toBe(true);
  expect(wordsIn(tidy)).toHaveLength(61);
});

test.each([
  [{}, [1, 'solid', '#000000']],
  [{ borderWidth: 0, borderStyle: 'dashed', borderColor: '#F00' }, [0, 'dashed', '#ff0000']],
  [{ borderWidth: 0.1, borderColor: "red'/>" }, [0.5, 'solid', '#000000']],
  [{ borderWidth: '9pt', borderStyle: 'wavy' }, [3, 'solid', '#000000']],
])('brings the border %j into range', (attrs, expected) => {
  expect(Object.values(borderOf(attrs))).toEqual(expected);
});

test('finds a column under a merged cell, and gives a new column the mean width', () => {
  const sized = (width, attrs = {}) => withAttrs(cell(), { colwidth: [width], ...attrs });
  const { content } = table([
    [sized(100, { rowspan: 2 }), cell(), cell()],
    [sized(300), cell()],
  ]);
  expect(columnShares(content)).toEqual([16.67, 50, 33.33]);
});
