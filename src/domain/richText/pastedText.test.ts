import fc from 'fast-check';
import { doc, outline, p, wordsIn } from '../../testing/richText';
import { asDescription, withTypedLists } from './pastedText';
import { tidyRichText } from './tidyRichText';

const listed = (...lines) => outline(doc(...withTypedLists(lines.map(line => p(line)))));

test.each([
  [['1. a', '- b', '2. c'], 'ol(li(p(a))) ul(li(p(b))) ol(li(p(c)))'],
  [['1) a', '\t• b', '2) c'], 'ol(li(p(a) ul(li(p(b)))) li(p(c)))'],
  [['·\ta', 'o\tb'], 'ul(li(p(a) ul(li(p(b)))))'],
  [['3. März', '9. Mai'], 'p(3. März) p(9. Mai)'],
  [['-', '--', '*note', 'o no'], 'p(-) p(--) p(*note) p(o no)'],
  [['・・・続く'], 'p(・・・続く)'],
])('reads %j', (lines, expected) => {
  expect(listed(...lines)).toBe(expected);
});

test('keeps every word in order, in a valid shape', () => {
  const start = fc.constantFrom(
    '',
    '• ',
    '- ',
    '  - ',
    '\t\t・',
    '1. ',
    '2. ',
    '    1. ',
    '    2. ',
  );
  fc.assert(
    fc.property(fc.array(start, { minLength: 1 }), starts => {
      const lines = starts.map((text, index) => p(`${text}w${index} `));
      const result = doc(...withTypedLists(asDescription(lines)));
      expect(wordsIn(result)).toEqual(wordsIn(lines));
      expect(outline(tidyRichText(result))).toBe(outline(result));
    }),
  );
});
