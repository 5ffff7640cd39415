import { expect } from '@playwright/test';
import fc from 'fast-check';
import {
  arbitraryDocument,
  expectEveryWordOnce,
  MEASURE_PAGES,
  miscounted,
  words,
  wordsIn,
} from '../support/pageChecks';
import { printDocument, test } from '../support/paginator';

// Exactly 50 lines fit on a page.
const RULED = {
  margins: { top: 60, right: 60, bottom: 59, left: 60 },
  css: '.page { line-height: 20px; } ol { padding-left: 50px; } table { width: 100%; table-layout: fixed; border-spacing: 0; }',
};
const lines = (count, prefix) => `<p>${words(count, prefix).join('<br>')}</p>`;
const space = count => `<div style="height:${count * 20}px"></div>`;

async function layOut({ page, paginator }, blocks, more = {}) {
  await paginator.show(printDocument(blocks, { ...RULED, ...more }));
  const pages = await page.evaluate(MEASURE_PAGES);
  expect(pages.filter(({ overflow }) => overflow > 1)).toEqual([]);
  return pages.map(({ text }) => wordsIn(text));
}

test('no word of any letter is lost, doubled or below the margin', async ({ page, paginator }) => {
  await expectEveryWordOnce(async document => {
    await paginator.show(document);
    return page.evaluate(MEASURE_PAGES);
  }, 100);
});

const BLOCK_EDITS = [
  (blocks, at, size) => blocks.splice(at, size % 3, ...(size % 4 ? [lines(size)] : [])),
  (blocks, at, size) => (blocks[at] &&= blocks[at].replace(/w\d+ /, '$&'.repeat(size % 3))),
  (blocks, at, size) => (blocks[at] &&= blocks[at].replace(/w\d+ /, '$&'.repeat(size))),
  (blocks, at) => (blocks[at] &&= blocks[at].replace(/^<\w+/, '$& data-keep')),
];

test('pages that are kept through edits equal pages laid out afresh', async ({
  page,
  paginator,
}) => {
  const edit = fc.tuple(fc.constantFrom(...BLOCK_EDITS), fc.nat(), fc.nat(60));
  const edits = fc.array(fc.array(edit, { minLength: 1, maxLength: 3 }), {
    minLength: 3,
    maxLength: 3,
  });
  const show = async document => [
    await paginator.show(document),
    await page.locator('.page').evaluateAll(pages => pages.map(box => box.outerHTML)),
  ];
  await fc.assert(
    fc.asyncProperty(arbitraryDocument, edits, async ({ document }, rounds) => {
      const [part] = document.parts;
      part.laterPageArt = '<i data-page-number></i>/<i data-page-count></i>';
      await show(document);
      for (const round of rounds) {
        let edited;
        for (const [change, at, size] of round) {
          change(part.blocks, at % (part.blocks.length + 1), size);
          edited = await show(document);
        }
        await show(printDocument([]));
        expect(edited).toEqual(await show(document));
      }
    }),
    { numRuns: Number(process.env.RUNS ?? 12), endOnFailure: true },
  );
});

test('an edit lays out only the block that it changes, or its pages if lines move', async ({
  page,
  paginator,
}) => {
  const keptAfter = async text => {
    await page.locator('.page').evaluateAll(pages => pages.forEach(box => (box.kept = true)));
    const blocks = words(190).map(word => `<p>${word === 'w75' ? text : word}</p>`);
    expect((await layOut({ page, paginator }, blocks))[1]).toContain(wordsIn(text)[0]);
    return page.locator('.page').evaluateAll(pages => pages.map(box => !!box.kept));
  };
  await keptAfter('first1');
  expect(await keptAfter('typed1')).toEqual([true, true, true, true]);
  expect(await keptAfter('two1<br>lines1')).toEqual([true, false, false, false]);
});

test('a page is filled to its last line and no further', async ({ page, paginator }) => {
  expect(await layOut({ page, paginator }, [lines(50)])).toEqual([words(50)]);
  expect((await layOut({ page, paginator }, [lines(120)])).map(found => found.length)).toEqual([
    50, 50, 20,
  ]);
  expect(await paginator.show(printDocument([lines(120)], RULED))).toMatchObject({
    pageCount: 3,
    lastPageLines: 20,
  });
  expect(await paginator.show(printDocument([]))).toMatchObject({ pageCount: 1, lastPageLines: 0 });
});

test('empty blocks add no page, and bare text is divided like a paragraph', async ({
  page,
  paginator,
}) => {
  expect(await layOut({ page, paginator }, ['', lines(50), '', ' '])).toEqual([words(50)]);
  expect((await layOut({ page, paginator }, [words(3000).join(' ')])).flat()).toEqual(words(3000));
});

test('a paragraph leaves no lone line on either page', async ({ page, paginator }) => {
  const counts = async blocks =>
    (await layOut({ page, paginator }, blocks)).map(found => found.length);
  expect(await counts([space(49), lines(5)])).toEqual([0, 5]);
  expect(await counts([space(46), lines(5)])).toEqual([3, 2]);
  expect(await counts([space(48), lines(3)])).toEqual([0, 3]);
});

test('a chain of kept blocks moves with the start of what follows', async ({ page, paginator }) => {
  const chain = ['<p data-keep>heading1</p>', '<p data-keep>employer1</p>', lines(6)];
  expect((await layOut({ page, paginator }, [space(47), ...chain]))[0]).toEqual([]);
  expect((await layOut({ page, paginator }, [space(46), ...chain]))[0]).toEqual([
    'heading1',
    'employer1',
    'w0',
    'w1',
  ]);
  const endless = words(130).map(word => `<p data-keep>${word}</p>`);
  expect((await layOut({ page, paginator }, endless)).flat()).toEqual(words(130));
});

test('a block that no longer fits once it is divided moves whole, and once', async ({
  page,
  paginator,
}) => {
  const css = `${RULED.css} [data-continues] { padding-bottom: 100px; }`;
  const pages = await layOut({ page, paginator }, [space(47), lines(8), '<p>end1</p>'], { css });
  expect(pages).toEqual([[], [...words(8), 'end1']]);
});

test('a numbered list counts on, and a divided item has one number', async ({ pdfOf }) => {
  const items = words(40, 'item').map(name => `<li>${words(7, `${name}x`).join('<br>')}</li>`);
  const pdf = await pdfOf(printDocument([`<ol start="5">${items.join('')}</ol>`], RULED));
  expect(pdf.pages).toHaveLength(6);
  const numbered = [...pdf.text.matchAll(/(\d+)\.\s*item(\d+)x(\d)/g)].map(match =>
    match.slice(1).map(Number),
  );
  expect(numbered).toEqual(items.map((_, index) => [index + 5, index, 0]));
});

test('a row taller than a page runs on in the same columns, and the header is not repeated', async ({
  pdfOf,
}) => {
  const row = `<tr><td>${lines(3, 'left')}</td><td>${lines(130, 'middle')}</td><td>${lines(60, 'right')}</td></tr>`;
  const table = `<table><colgroup><col width="120"><col><col width="200"></colgroup><thead><tr><th>head0<th>head1<th>head2</thead><tbody>${row}</tbody></table>`;
  const pdf = await pdfOf(printDocument([table], RULED));
  const typed = [
    ...words(3, 'head'),
    ...words(3, 'left'),
    ...words(130, 'middle'),
    ...words(60, 'right'),
  ];
  expect(miscounted(typed, wordsIn(pdf.text))).toEqual([]);
  expect(pdf.pages).toHaveLength(3);
  const edges = pdf.pages.flatMap(({ items }) =>
    items.filter(item => item.text.startsWith('middle')).map(item => item.x),
  );
  expect(Math.max(...edges) - Math.min(...edges)).toBeLessThan(1);
});

test('rows that share a merged cell stay together, unless they are more than a page', async ({
  page,
  paginator,
}) => {
  const table = count =>
    `<table><tr><td rowspan="${count}">merged1${words(count)
      .map(word => `<td>${word}`)
      .join('<tr>')}</table>`;
  expect(await layOut({ page, paginator }, [space(47), table(4)])).toEqual([
    [],
    ['merged1', ...words(4)],
  ]);
  expect((await layOut({ page, paginator }, [table(70)])).flat()).toEqual([
    'merged1',
    ...words(70),
  ]);
  const left = async word => (await page.getByText(word, { exact: true }).boundingBox()).x;
  expect(await left('w69')).toBeCloseTo(await left('w0'), 0);
});

test('a merged cell with more than a page of text runs on', async ({ page, paginator }) => {
  const table = `<table><tr><td>a1<td rowspan="2">${lines(120)}<td>b1<tr><td>${lines(20, 'c')}<td>d1</table>`;
  const found = (await layOut({ page, paginator }, [space(10), table])).flat();
  expect(miscounted([...words(120), ...words(20, 'c'), 'a1', 'b1', 'd1'], found)).toEqual([]);
  const left = async word => (await page.getByText(word, { exact: true }).boundingBox()).x;
  expect(await left('d1')).toBeCloseTo(await left('b1'), 0);
});

test('text beside a label is divided and keeps its column', async ({ page, paginator }) => {
  const row = `<div style="display:flex;gap:20px">label1<div style="flex:1">${lines(70)}</div></div>`;
  expect((await layOut({ page, paginator }, [row])).flat()).toEqual(['label1', ...words(70)]);
  const [first, second] = await page
    .locator('.flow p')
    .evaluateAll(found => found.map(p => p.offsetLeft));
  expect(second).toBe(first);
});

for (const [name, text] of Object.entries({
  Japanese: '𠮟咤激励、長野で設計を担当。'.repeat(900),
  'one endless word': 'abcdefghij'.repeat(2500),
  'decomposed accents': 'Nguyễn Việt '.normalize('NFD').repeat(2000),
  'line feeds': 'line\n\n'.repeat(200),
})) {
  test(`a paragraph of ${name} is divided between whole characters`, async ({
    page,
    paginator,
  }) => {
    await layOut({ page, paginator }, [`<p style="white-space:pre-wrap">${text}</p>`]);
    const pieces = await page.locator('.flow').allTextContents();
    expect(pieces.length).toBeGreaterThan(2);
    expect(pieces.join('') === text).toBe(true);
    expect(pieces.filter(piece => /^\p{M}|\p{Cs}/u.test(piece))).toEqual([]);
  });
}

test('a table of 3000 rows keeps its order', async ({ page, paginator }) => {
  const table = `<table>${words(3000)
    .map(word => `<tr><td>${word}</td></tr>`)
    .join('')}</table>`;
  const pages = await layOut({ page, paginator }, [table, '<p>end1</p>']);
  expect(pages).toHaveLength(61);
  expect(pages.flat()).toEqual([...words(3000), 'end1']);
});

test('each part starts a sheet, with its own art and page numbers', async ({ page, paginator }) => {
  const art = {
    firstPageArt: 'First',
    laterPageArt: '<i data-page-number></i>/<i data-page-count></i>',
  };
  const parts = [120, 1, 60].map(count => ({ blocks: [lines(count)], ...art }));
  await paginator.show(printDocument([], { ...RULED, parts }));
  await expect(page.locator('.art')).toHaveText(['First', '2/3', '3/3', 'First', 'First', '2/2']);
});

test('the first step that fits one page is used, and none if none does', async ({
  page,
  paginator,
}) => {
  const onePageSteps = [18, 16, 14].map(height => `.page { line-height: ${height}px; }`);
  for (const [count, lineHeight, fitsOnePage] of [
    [50, 20, true],
    [60, 16, true],
    [80, 20, false],
  ]) {
    expect(
      await paginator.show(printDocument([lines(count)], { ...RULED, onePageSteps })),
    ).toMatchObject({ fitsOnePage });
    await expect(page.locator('.page').first()).toHaveCSS('line-height', `${lineHeight}px`);
  }
});
