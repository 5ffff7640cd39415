import { expect } from '@playwright/test';
import { RICH_TEXT_CSS, richTextBlocks } from '../../src/documents/richTextHtml';
import { BORDER_WIDTHS } from '../../src/domain/richText/richTable';
import { bullets, cell, doc, p, table, withAttrs } from '../../src/testing/richText';
import { printDocument, test } from '../support/paginator';
import { strokesOf } from '../support/strokes';

const blocksOf = body => richTextBlocks(body).map(({ markup }) => markup.markup);
const printed = body => printDocument(blocksOf(body), { css: RICH_TEXT_CSS });
const SQUARE = [
  ['a', 'b'],
  ['c', ''],
];

for (const borderStyle of ['solid', 'dashed']) {
  test(`every ${borderStyle} border prints at its width`, async ({ pdfOf }) => {
    const parts = BORDER_WIDTHS.map(borderWidth => ({
      blocks: blocksOf(doc(table(SQUARE, { borderWidth, borderStyle, borderColor: '#b91c1c' }))),
    }));
    const pdf = await pdfOf({ ...printed(doc()), parts });
    BORDER_WIDTHS.forEach((width, index) => {
      const strokes = strokesOf(pdf.pages[index], pdf.OPS);
      expect(strokes).toHaveLength(width === 0 ? 0 : 10);
      for (const stroke of strokes) {
        expect(Math.abs(stroke.width - width)).toBeLessThan(0.1);
        expect(stroke).toMatchObject({ dashed: borderStyle === 'dashed', color: '#b91c1c' });
      }
    });
  });
}

test('a table across pages loses nothing and keeps its borders and columns', async ({ pdfOf }) => {
  const words = [];
  const next = () => `w${words.push(`w${words.length}`) - 1}`;
  const row = content => [
    withAttrs(cell(next()), { colwidth: [100] }),
    withAttrs(cell(content()), { colwidth: [300] }),
  ];
  const rows = [
    ...Array.from({ length: 50 }, () => row(next)),
    row(() => bullets(...Array.from({ length: 90 }, next))),
    ...Array.from({ length: 20 }, () => [
      [withAttrs(cell(next()), { rowspan: 2 }), next()],
      [next()],
    ]).flat(),
  ];
  const pdf = await pdfOf(
    printed(doc('Start', table(rows, { borderWidth: 2, borderStyle: 'dashed' }))),
  );
  expect(pdf.pages.length).toBeGreaterThan(3);
  expect(pdf.text.match(/w\d+/g)).toEqual(words);
  for (const page of pdf.pages) {
    const strokes = strokesOf(page, pdf.OPS);
    for (const { width } of strokes) expect(Math.abs(width - 2)).toBeLessThan(0.1);
    const columns = [
      ...new Set(strokes.filter(line => !line.across).map(line => Math.round(line.x))),
    ].sort((left, right) => left - right);
    expect(columns).toHaveLength(3);
    expect((columns[2] - columns[1]) / (columns[1] - columns[0])).toBeCloseTo(3, 0);
    const rules = strokes.filter(line => line.across).map(line => line.y);
    const baselines = page.items.filter(item => /w\d/.test(item.text)).map(item => item.y);
    expect(Math.min(...rules)).toBeLessThan(Math.min(...baselines));
    expect(Math.max(...rules)).toBeGreaterThan(Math.max(...baselines));
  }
});

test('an empty line keeps its height and a notice never prints', async ({ pdfOf }) => {
  const pdf = await pdfOf(printed(doc('a', 'b', p(), { type: 'notice', attrs: { page: 7 } }, 'c')));
  const [a, b, c] = pdf.pages[0].items;
  expect(pdf.text.replace(/\s/g, '')).toBe('abc');
  expect(Math.abs(c.y - b.y - 2 * (b.y - a.y))).toBeLessThan(2);
});
