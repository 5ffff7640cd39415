import { expect } from '@playwright/test';
import fc from 'fast-check';
import { RICH_TEXT_CSS, richTextBlocks } from '../../src/documents/richTextHtml';
import '../../src/testing/seed';
import { printDocument } from './paginator';

/** A half-transparent PNG of four pixels. */
export const LOGO =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAYAAABytg0kAAAAGElEQVQI1wXBAQEAAAjDIGz+5hNQsYvBAzlpBP6IdgxfAAAAAElFTkSuQmCC';

export const words = (count, prefix = 'w') =>
  Array.from({ length: count }, (_, index) => `${prefix}${index}`);
export const wordsIn = text => text.match(/[a-z]+\d+/g) ?? [];

/** Source for any engine: each page's text, and how far its lowest line reaches into the bottom margin. */
export const MEASURE_PAGES = `[...document.querySelectorAll('.page')].map(page => {
  const box = page.getBoundingClientRect();
  const scale = box.height / page.offsetHeight;
  const limit = box.bottom - parseFloat(getComputedStyle(page).paddingBottom) * scale;
  const walker = document.createTreeWalker(page.querySelector('.flow'), NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  let bottom = box.top;
  while (walker.nextNode()) {
    range.selectNodeContents(walker.currentNode);
    for (const rect of range.getClientRects()) if (rect.width > 0) bottom = Math.max(bottom, rect.bottom);
  }
  return { text: page.querySelector('.flow').innerText, overflow: (bottom - limit) / scale };
})`;

const length = fc.oneof(
  { weight: 6, arbitrary: fc.nat(40) },
  { weight: 1, arbitrary: fc.nat(900) },
);
const run = fc.record({
  type: fc.constant('text'),
  length,
  mark: fc.constantFrom(undefined, 'bold', 'italic'),
});
const inline = fc.array(fc.oneof(run, run, run, fc.constant({ type: 'hardBreak' })), {
  maxLength: 3,
});
const node = (type, content, attrs = fc.constant(undefined)) =>
  fc.record({ type: fc.constant(type), content, attrs });
const some = (item, maxLength) => fc.array(item, { minLength: 1, maxLength });
const paragraph = node(
  'paragraph',
  inline,
  fc.record({ textAlign: fc.constantFrom('left', 'justify', 'right') }),
);
const listOf = item =>
  fc.oneof(
    ...['bulletList', 'orderedList'].map(type => node(type, some(node('listItem', item), 5))),
  );
const flatList = listOf(some(paragraph, 2));
const spans = fc.record({
  rowspan: fc.constantFrom(1, 1, 1, 1, 2, 3),
  colspan: fc.constantFrom(1, 1, 1, 2),
});
const cell = node('tableCell', some(fc.oneof(paragraph, paragraph, paragraph, flatList), 1), spans);
const block = fc.oneof(
  paragraph,
  node('heading', inline, fc.constant({ level: 2 })),
  listOf(fc.tuple(paragraph, flatList)),
  flatList,
  node('table', some(node('tableRow', some(cell, 3)), 4)),
);

// In a very narrow cell a word would wrap, and a page break there would make it read as another.
const WHOLE_WORDS = '.rt { overflow-wrap: normal; }';

/** Letters of paragraphs, nested lists and tables with merged cells, in which every word is different. */
export const arbitraryDocument = fc
  .tuple(some(block, 6), fc.constantFrom('a4', 'letter'))
  .map(([shapes, paper]) => {
    const typed = [];
    const fill = ({ type, length: count, mark, content, attrs }) => {
      if (type !== 'text') return { type, attrs, content: content?.map(fill) };
      const text = Array.from(
        { length: count + 1 },
        () => `w${typed.push(`w${typed.length}`) - 1} `,
      ).join('');
      return { type, text, marks: mark && [{ type: mark }] };
    };
    const blocks = richTextBlocks({ type: 'doc', content: shapes.map(fill) }).map(
      ({ markup }) => markup.markup,
    );
    return { document: printDocument(blocks, { css: RICH_TEXT_CSS + WHOLE_WORDS, paper }), typed };
  });

/** The words that are not there exactly once. */
export function miscounted(typed, found) {
  const counts = new Map(typed.map(word => [word, 0]));
  for (const word of found) counts.set(word, (counts.get(word) ?? 1) + 1);
  return [...counts].filter(([, count]) => count !== 1).slice(0, 10);
}

/** Checks generated letters against the pages that `layOut` measures for them. */
export function expectEveryWordOnce(layOut, numRuns) {
  return fc.assert(
    fc.asyncProperty(arbitraryDocument, async ({ document, typed }) => {
      const pages = await layOut(document);
      expect(
        miscounted(
          typed,
          pages.flatMap(({ text }) => wordsIn(text)),
        ),
      ).toEqual([]);
      expect(Math.max(...pages.map(({ overflow }) => overflow))).toBeLessThan(1);
    }),
    { numRuns: Number(process.env.RUNS ?? numRuns), endOnFailure: true },
  );
}
