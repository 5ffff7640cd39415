import fc from 'fast-check';
import { doc, outline, p, wordsIn } from '../../testing/richText';
import { asDescription, plainTextBlocks, withTypedLists } from './pastedText';
import { plainText } from './richText';
import { tidyRichText } from './tidyRichText';

const listed = (...lines) => outline(doc(...withTypedLists(lines.map(line => p(line)))));

test.each([
  [['1. a', '- b', '2. c'], 'ol(li(p(a))) ul(li(p(b))) ol(li(p(c)))'],
  [['1) a', '\t• b', '2) c'], 'ol(li(p(a) ul(li(p(b)))) li(p(c)))'],
  [['·\ta', 'o\tb'], 'ul(li(p(a) ul(li(p(b)))))'],
  [['3. März', '9. Mai'], 'p(3. März) p(9. Mai)'],
  [['-', '--', '*note', 'o no'], 'p(-) p(--) p(*note) p(o no)'],
  [['- 20 % Kosten', '- 5 °C'], 'p(- 20 % Kosten) p(- 5 °C)'],
  [['- 20 % Rabatt', '* nur online'], 'p(- 20 % Rabatt) p(* nur online)'],
  [['* a', '  - b'], 'ul(li(p(a) ul(li(p(b)))))'],
  [['- 3 projects', '- a team'], 'ul(li(p(3 projects)) li(p(a team)))'],
  [['Yours', '– Ann', 'Total*', '* plus tax'], 'p(Yours) p(– Ann) p(Total*) p(* plus tax)'],
  [['— Oui.', '— Non.'], 'p(— Oui.) p(— Non.)'],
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

const pasted = text => tidyRichText(doc(...withTypedLists(plainTextBlocks(text))));

test('empty lines keep the blocks of a plain-text letter apart', () => {
  expect(outline(pasted('Ann\r\nBonn\r\n\r\nSteps:\n1. a\n2. b\n \nYours\n\n\nAnn\n'))).toBe(
    'p(Ann↵Bonn) p(Steps:) ol(li(p(a)) li(p(b))) p(Yours) p() p(Ann)',
  );
});

test('every word of pasted text reaches the result, in order', () => {
  const word = fc.constantFrom('Kund*innen', '__init__.py', '<div>', '-5', '1.5', '語', 'é', '$&');
  const line = fc.tuple(
    fc.constantFrom('', '  ', '\t', ' '.repeat(12)),
    fc.constantFrom('', '', '• ', '- ', '* ', '1. ', '2. ', '# '),
    fc.array(word, { maxLength: 3 }),
    fc.constantFrom('\n', '\r\n', '\r', '\n\n', '\n\n\n'),
  );
  const words = text => text.split(/\s+/).filter(one => !/^([•*-]|\d\.)?$/.test(one));
  fc.assert(
    fc.property(fc.array(line), lines => {
      const text = lines.map(([a, b, some, end]) => a + b + some.join(' ') + end).join('');
      const result = pasted(text);
      expect(words(plainText(result))).toEqual(words(text));
      expect(words(plainText(doc(...asDescription(result.content))))).toEqual(words(text));
    }),
    { seed: 12, numRuns: 500 },
  );
});
