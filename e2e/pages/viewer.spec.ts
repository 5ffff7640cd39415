import { expect } from '@playwright/test';
import { LOGO, words } from '../support/pageChecks';
import { joinPdf, openPaginator, PAGINATOR_URL, printDocument, test } from '../support/paginator';
import { readPdf } from '../support/pdf';

const long = (first = 'Start') =>
  printDocument([first, ...words(240)].map(word => `<p>${word}</p>`));
const widthOf = async page => (await page.locator('.page').first().boundingBox()).width;

test('the page answers messages as iOS delivers them', async ({ page }) => {
  const { show } = await openPaginator(page, { system: 'ios' });
  expect(await show(long())).toMatchObject({ pageCount: 5 });
});

test('the page number follows scrolling, and an update keeps the place', async ({
  page,
  paginator,
}) => {
  const scroller = page.locator('#scroller');
  await paginator.show(long());
  await expect.poll(() => paginator.viewpoints.at(-1)?.page).toBe(1);
  await scroller.evaluate(element => element.scrollTo(0, 900));
  await expect.poll(() => paginator.viewpoints.at(-1).page).toBe(3);
  await paginator.show({ ...long('Edited 長'), css: '.page { font-family: var(--lora); }' });
  expect(await scroller.evaluate(element => element.scrollTop)).toBe(900);
  await scroller.press('End');
  await expect.poll(() => paginator.viewpoints.at(-1).page).toBe(5);
});

test('an interrupted layout gives way to the next one', async ({ page, paginator }) => {
  const huge = printDocument(words(40_000).map(word => `<p>${word}</p>`));
  const interrupted = paginator.show(huge);
  await page.getByText('w0', { exact: true }).waitFor();
  await paginator.remote.interrupt();
  expect(await interrupted).toBeUndefined();
  expect(await paginator.show(long())).toMatchObject({ pageCount: 5 });
  await expect(page.locator('.page')).toHaveCount(5);
});

test('zooming changes the size but not the pages', async ({ page, paginator }) => {
  await paginator.show(long());
  const [fitted, texts] = [await widthOf(page), await page.locator('.page').allTextContents()];
  expect(fitted).toBeGreaterThan(350);
  await paginator.remote.zoomBy(2);
  await paginator.show(long());
  expect(await widthOf(page)).toBeCloseTo(fitted * 2, 0);
  expect(await page.locator('.page').allTextContents()).toEqual(texts);
  await paginator.remote.zoomBy(100);
  await expect
    .poll(() => paginator.viewpoints.at(-1))
    .toMatchObject({ canZoomIn: false, canZoomOut: true });
});

test('a pinch zooms about the fingers', async ({ page, paginator }) => {
  await paginator.show(long());
  const before = await page.locator('.page').first().boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, gap) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map(side => ({ x: 200 + side * gap, y: 300 })),
    });
  await touch('touchStart', 40);
  for (const gap of [60, 70, 80]) await touch('touchMove', gap);
  await expect.poll(() => widthOf(page)).toBeCloseTo(before.width * 2, 0);
  const after = await page.locator('.page').first().boundingBox();
  expect((200 - after.x) / after.width).toBeCloseTo((200 - before.x) / before.width, 1);
  expect((300 - after.y) / after.height).toBeCloseTo((300 - before.y) / before.height, 1);
  expect(await page.evaluate(() => window.visualViewport.scale)).toBe(1);
});

test('a link goes nowhere in the preview, and is clickable in the PDF', async ({
  page,
  paginator,
  pdfOf,
}) => {
  const document = printDocument(['<p><a href="http://127.0.0.1/a?b=1&amp;c">Portfolio</a></p>'], {
    title: '履歴書 <1>',
    language: 'ja',
  });
  await paginator.show(document);
  await page.getByText('Portfolio').dispatchEvent('click');
  expect(await pdfOf(document)).toMatchObject({
    links: ['http://127.0.0.1/a?b=1&c'],
    title: '履歴書 <1>',
    language: 'ja',
  });
  expect(page.url()).toBe(PAGINATOR_URL);
});

test('links that a converter drops are put back where they were', async ({
  paginator,
  printer,
  pdfOf,
}) => {
  const document = printDocument(['<p>See <a href="https://example.org/(ä)">this</a></p>'], {
    title: 'Größe',
    language: 'de',
  });
  const [{ html, pages }] = await paginator.remote.printable({
    document,
    interfaceLanguage: 'en',
    pagesPerBatch: 50,
  });
  const files = [];
  for (const markup of [html.replace(' href=', ' data-href='), html])
    files.push({ base64: await printer.print(markup, 'a4', false), pages });
  const joined = await readPdf(
    Buffer.from(
      await joinPdf(paginator.remote, { title: 'Größe', language: 'de', files }),
      'base64',
    ),
  );
  const direct = await pdfOf(document);
  expect(joined).toMatchObject({
    title: 'Größe',
    language: 'de',
    links: [direct.links[0], direct.links[0]],
  });
  for (const [side, at] of Object.entries(joined.pages[0].linkBoxes[0])) {
    expect(Math.abs(at - direct.pages[0].linkBoxes[0][side])).toBeLessThan(1.5);
  }
});

test('a logo on every letter is sent once and printed on each', async ({
  paginator,
  printer,
  pdfOf,
}) => {
  paginator.images.logo = LOGO;
  const parts = words(20).map(word => ({
    blocks: [`<p><img data-image="logo" width="40">${word}</p>`],
  }));
  const document = printDocument([], { parts, images: ['logo'] });
  const batches = await paginator.remote.printable({
    document,
    interfaceLanguage: 'en',
    pagesPerBatch: 10,
  });
  expect(batches.map(({ html }) => html.split(LOGO).length - 1)).toEqual([2, 2]);
  expect((await pdfOf(document)).pages.map(page => page.images)).toEqual(parts.map(() => 1));

  const files = [];
  for (const { html, pages } of batches)
    files.push({ base64: await printer.print(html, 'a4', false), pages });
  const joined = Buffer.from(
    await joinPdf(paginator.remote, { title: '', language: 'en', files }),
    'base64',
  );
  const imagesIn = bytes => bytes.toString('latin1').split('/Subtype /Image').length - 1;
  expect(imagesIn(joined)).toBe(imagesIn(Buffer.from(files[0].base64, 'base64')));
  expect((await readPdf(joined)).pages.map(page => page.images)).toEqual(parts.map(() => 1));
});

test('an image that cannot be read is left out and reported', async ({ page, paginator }) => {
  paginator.images.broken = 'data:image/png;base64,AAAA';
  const document = printDocument(['<p><img data-image="gone"><img data-image="broken">Text</p>'], {
    images: ['gone', 'broken'],
  });
  expect(await paginator.show(document)).toMatchObject({ pageCount: 1, missingImages: 2 });
  await expect(page.locator('img')).toHaveCount(0);
});

test('exporting another document leaves the one on show alone', async ({
  page,
  paginator,
  pdfOf,
}) => {
  await paginator.show({ ...long(), css: 'p { display: none; }' });
  const pdf = await pdfOf({ ...long('Other'), paper: 'letter' });
  expect(pdf.pages.map(({ width, height }) => [width, height])).toEqual(
    Array(pdf.boxes).fill([612, 792]),
  );
  expect(pdf.text.split('\n')).toEqual(['Other', ...words(240)]);
  await expect(page.locator('.page')).toHaveCount(1);
});
