import { expect, test } from '@playwright/test';
import { expectEveryWordOnce, LOGO, MEASURE_PAGES, words, wordsIn } from '../support/pageChecks';
import { joinPdf, PAGINATOR_URL, printDocument } from '../support/paginator';
import { readPdf } from '../support/pdf';
import { hasWebKit, openInWebKit } from '../support/webkit';

test.skip(!hasWebKit(), 'Needs xvfb, python3-gi and gir1.2-webkit2-4.1');

let webkit;
test.beforeAll(
  async () => (webkit = await openInWebKit(PAGINATOR_URL, { image: () => LOGO, moved() {} })),
);
test.afterAll(() => webkit?.close());

test('in WebKit no word is lost, doubled or below the margin', async () => {
  await expectEveryWordOnce(async document => {
    await webkit.remote.show({ document, interfaceLanguage: 'en' });
    return webkit.evaluate(MEASURE_PAGES);
  }, 50);
});

for (const paper of ['a4', 'letter']) {
  test(`WebKit prints one ${paper} sheet for each page box, in the bundled fonts`, async ({}, info) => {
    const logo =
      '<p><img data-image="logo" width="40"> <a href="https://example.org/">長野</a></p>';
    const parts = [[logo, `<p>${words(2500).join(' ')}</p>`], [logo]].map(blocks => ({ blocks }));
    const document = printDocument([], { parts, paper, language: 'ja', images: ['logo'] });
    const { pageCount } = await webkit.remote.show({ document, interfaceLanguage: 'en' });
    const shown = await webkit.evaluate(MEASURE_PAGES);
    const [{ html, pages }] = await webkit.remote.printable({
      document,
      interfaceLanguage: 'en',
      pagesPerBatch: 50,
    });
    const base64 = (await webkit.print(html, paper, info.outputPath('pages.pdf'))).toString(
      'base64',
    );
    const pdf = await readPdf(
      Buffer.from(
        await joinPdf(webkit.remote, { ...document, files: [{ base64, pages }] }),
        'base64',
      ),
    );
    expect(pdf.pages).toHaveLength(pageCount);
    expect(pdf.pages.map(({ text }) => wordsIn(text))).toEqual(
      shown.map(({ text }) => wordsIn(text)),
    );
    expect(pdf.pages.at(-1)).toMatchObject({
      text: '長野',
      images: 1,
      links: ['https://example.org/'],
    });
    expect(pdf.pages[1].items[0].x).toBeCloseTo(45, 0);
    expect(pdf.fonts.toSorted()).toEqual(['NotoSans-Regular', 'NotoSansJP-Regular']);
  });
}
