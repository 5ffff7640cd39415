import { listFields } from '../../domain/letters/fields';
import { plainText } from '../../domain/richText/richText';
import { readWord } from '../word/readWord';
import { paragraph, run, wordFile } from '../word/testing/wordFile';
import { setRestored, withFooterKept } from './leftOut';
import { letterDraft } from './letterDraft';
import { wordDraft } from './wordDraft';

const field = (instruction, shown) =>
  `<w:fldSimple w:instr="${instruction}">${run(shown)}</w:fldSimple>`;
const MARGINS =
  '<w:sectPr><w:headerReference r:id="header"/><w:footerReference r:id="footer"/></w:sectPr>';
const draftOf = (body, parts?) => wordDraft(readWord(wordFile(body, parts)), 'en');
const cell = (...lines) => `<w:tc>${lines.map(line => paragraph(line)).join('')}</w:tc>`;

test('merge fields become fields, and none of the last recipient’s values stays', () => {
  const { body, importReview } = draftOf(
    paragraph(field('ADDRESSBLOCK', 'Ann Lee, 1 Elm St')) +
      paragraph(field('GREETINGLINE', 'Dear Ann,')) +
      paragraph(run('You owe ') + field('MERGEFIELD Gebühr', '47.50')),
  );
  expect(listFields(body)).toMatchObject([
    { name: 'recipient_address', kind: 'lines' },
    { kind: 'greeting' },
    { label: 'Gebühr' },
  ]);
  expect(plainText(body)).not.toMatch(/Ann|47/);
  expect(body.content[1].content[1].text).toBe(',');
  expect(importReview.hasRules).toBeUndefined();
});

test('wording that a rule chose is flagged', () => {
  const { body, importReview } = draftOf(paragraph(field('IF 1 = 1 Sir Madam', 'Sir')));
  expect([plainText(body), importReview.hasRules]).toEqual(['Sir', true]);
});

test('a footer is offered in its columns without the page number, and a header returns at the top', () => {
  const { body, importReview } = draftOf(paragraph('Hello') + MARGINS, {
    header: paragraph('Rowing Club'),
    footer: `<w:tbl><w:tr>${cell('1 Elm St', 'Leeds')}${cell('IBAN GB12')}</w:tr></w:tbl>${paragraph('Page 1 of 2')}`,
  });
  const kept = withFooterKept(body, importReview, importReview.footer);
  expect(kept.footer).toEqual(['1 Elm St\nLeeds', 'IBAN GB12']);
  const { leftOut } = kept.importReview;
  expect(leftOut.map(({ reason }) => reason)).toEqual(['head']);
  expect(plainText(setRestored(kept.body, leftOut, leftOut, true).body)).toBe('Rowing Club\nHello');
});

test.each([['Page 1'], ['For {{name}}'], ['long '.repeat(200)]])(
  'a footer that is only a number, or would not print whole, stays among what was left out',
  text => {
    const { importReview } = draftOf(paragraph('Hello') + MARGINS, { footer: paragraph(text) });
    expect([importReview.footer, importReview.leftOut.length]).toEqual([undefined, 1]);
  },
);

test('small print at the foot of a single page leaves the body only when it is kept as the footer', () => {
  const line = (text, top, size) => ({
    kind: 'paragraph',
    align: 'left',
    lines: [[{ text, size }]],
    position: { page: 1, left: 60, right: 500, top, bottom: top + size },
  });
  const { body, importReview } = letterDraft({
    blocks: [line('Hello', 100, 11), line('Yours', 720, 11), line('IBAN GB12', 800, 8)],
    asides: [],
    pages: [{ width: 595, height: 842 }],
    bodySize: 11,
    serif: false,
  });
  expect(plainText(body)).toBe('Hello\nYours\nIBAN GB12');
  const kept = withFooterKept(body, importReview, importReview.footer);
  expect([plainText(kept.body), kept.footer]).toEqual(['Hello\nYours', ['IBAN GB12']]);
});
