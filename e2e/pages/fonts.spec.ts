import { expect } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { withFontsFirst } from '../../src/services/pdf/fontsFirst';
import { TYPEFACES } from '../../webview/paginator/fonts/catalog';
import { printDocument, test } from '../support/paginator';

const SAMPLES = [
  'Office affluent fjord Th ffi -> != 1/2 «Größe» œuvre – “año” € Łódź İstanbul',
  'Nguyễn Thị Phương, kỹ sư ở Đà Nẵng',
  'Юлия Щербакова, інженерка, Ђорђе',
  'Ωραίος Δημήτρης, μηχανικός',
  '長野 高田 日本 青山 西 髙橋 﨑 𠮟、「設計」（ひらがな・カタカナ）。',
  '直观 骨 长沙 软件工程师，“简历”。',
];
const fontOf = (pdf, text) => pdf.pages[0].items.find(item => item.text.includes(text))?.font;

for (const variable of Object.keys(TYPEFACES)) {
  test(`text in ${variable} reads back as it was typed, in every weight`, async ({ pdfOf }) => {
    const styles = [
      '',
      'font-weight:600',
      'font-weight:700',
      'font-style:italic',
      'font-style:italic;font-weight:700',
    ];
    for (const [language, samples] of [
      ['ja', SAMPLES],
      ['zh', [SAMPLES[0], ...SAMPLES.slice(2, 4), SAMPLES[5]]],
    ]) {
      const blocks = styles.flatMap(style =>
        samples.map(text => `<p style="${style}">${text}</p>`),
      );
      const pdf = await pdfOf(
        printDocument(blocks, { language, css: `.page { font-family: var(--${variable}); }` }),
      );
      expect(pdf.text.trim().split('\n')).toEqual(styles.flatMap(() => samples));
      expect(
        pdf.fonts.filter(
          font =>
            !/^(Noto(Sans|Serif)(JP|SC)?|Poppins|Inter|SourceSans3|EBGaramond|Lora)-/.test(font),
        ),
      ).toEqual([]);
    }
  });
}

test('every typeface is as wide in the preview as in the PDF', async ({
  page,
  paginator,
  pdfOf,
}) => {
  const blocks = Object.keys(TYPEFACES).map(
    name => `<p><span style="font-family:var(--${name})">${'AVAffifjordTo'.repeat(4)}</span></p>`,
  );
  await paginator.show(printDocument(blocks));
  const shown = await page
    .locator('.flow span')
    .evaluateAll(spans => spans.map(span => span.offsetWidth));
  const { pages } = await pdfOf(printDocument(blocks));
  expect(pages[0].items.map(item => item.width / 0.75)).toEqual(
    shown.map(width => expect.closeTo(width, -0.4)),
  );
});

test('glyph shapes follow the document, then its text, then the interface', async ({ pdfOf }) => {
  for (const [text, language, interfaceLanguage, font] of [
    ['直观 骨', 'zh', 'ja', 'NotoSansSC-Regular'],
    ['直观 骨', 'zh', 'en', 'NotoSansSC-Regular'],
    ['直 骨', 'ja', 'zh', 'NotoSansJP-Regular'],
    ['直 骨です', 'en', 'zh', 'NotoSansJP-Regular'],
    ['直观 骨', 'en', 'ja', 'NotoSansSC-Regular'],
    ['直 骨', 'en', 'zh', 'NotoSansSC-Regular'],
    ['直 骨', 'en', 'ja', 'NotoSansJP-Regular'],
  ]) {
    const pdf = await pdfOf(printDocument([`<p>${text}</p>`], { language }), interfaceLanguage);
    expect([fontOf(pdf, '直'), fontOf(pdf, '骨')]).toEqual([font, font]);
  }
});

test('both scripts of a bold phrase are bold', async ({ pdfOf }) => {
  const pdf = await pdfOf(printDocument(['<p>担当：<b>設計 API</b></p>'], { language: 'ja' }));
  expect(['担当', '設計', 'API'].map(text => fontOf(pdf, text))).toEqual([
    'NotoSansJP-Regular',
    'NotoSansJP-Bold',
    'NotoSans-Bold',
  ]);
});

test('a CJK font is embedded for a CJK document or interface, and otherwise not even loaded', async ({
  page,
  pdfOf,
}) => {
  const letter = language => printDocument(['<p>Größe – “only” Latin • €</p>'], { language });
  expect((await pdfOf(letter('de'))).fonts).toEqual(['NotoSans-Regular']);
  expect(await page.evaluate(() => [...document.fonts].map(font => font.family))).toEqual([
    expect.stringMatching(/Noto Sans"?$/),
  ]);
  expect((await pdfOf(letter('ja'))).fonts).toContain('NotoSansJP-Regular');
  const pdf = await pdfOf(letter('de'), 'zh');
  expect(pdf.fonts).toContain('NotoSansSC-Regular');
  expect(pdf.text.trim()).toBe('Größe – “only” Latin • €');
});

test('a typeface that lacks a word’s letters gives way for the whole document', async ({
  pdfOf,
}) => {
  const css = '.page { font-family: var(--poppins); }';
  expect((await pdfOf(printDocument(['<p>Zoë Müller</p>'], { css }))).fonts).toEqual([
    'Poppins-Regular',
  ]);
  expect((await pdfOf(printDocument(['<p>Nguyễn Phương</p>'], { css }))).fonts).toEqual([
    'NotoSans-Regular',
  ]);
});

test('capitals and text that styles make are in the bundled fonts too', async ({ pdfOf }) => {
  const css = `p { text-transform: uppercase; } p::after { content: ' \\2013  ★'; }`;
  const pdf = await pdfOf(printDocument(['<p>école straße</p>'], { css }));
  expect(pdf.text).toBe('ÉCOLE STRASSE – ★');
  expect(pdf.fonts).toEqual(['NotoSans-Regular', 'NotoSansJP-Regular']);
});

test('a first line that only a style makes bold has its own letters', async ({ pdfOf }) => {
  const css = 'p::first-line { font-weight: 700; }';
  const pdf = await pdfOf(printDocument(['<p>Zoë Quix<br>Street</p>'], { css }));
  expect(pdf.pages[0].items).toMatchObject([
    { text: 'Zoë Quix', font: 'NotoSans-Bold' },
    { text: 'Street', font: 'NotoSans-Regular' },
  ]);
});

test('characters that no bundled font has are named', async ({ paginator }) => {
  const shown = await paginator.show(printDocument(['<p>Kim 김 ع 🙂 क 長\u200b\u00adé</p>']));
  expect(shown.foreignCharacters).toEqual(['김', 'ع', '🙂', 'क']);
});

test('the fonts follow a block that is edited in its place', async ({ paginator }) => {
  const typed = async text =>
    (await paginator.show(printDocument([`<p style="height:30px">${text}</p>`, '<p>End</p>'])))
      .foreignCharacters;
  expect([await typed('Kim'), await typed('Kim 김'), await typed('Kim 長')]).toEqual([
    [],
    ['김'],
    [],
  ]);
});

test("every face is ready when the page has loaded, which is when a phone's converter prints", async ({
  paginator,
  filesBrowser,
}) => {
  const [{ html }] = await paginator.remote.printable({
    document: printDocument([`<p>${SAMPLES[4]} <b>設計 API</b></p>`], { language: 'ja' }),
    interfaceLanguage: 'ja',
    pagesPerBatch: 1,
  });
  const converter = await filesBrowser.newPage();
  await converter.addInitScript(
    'onload = () => (window.atLoad = [...document.fonts].map(face => face.status))',
  );
  const file = test.info().outputPath('pages.html');
  writeFileSync(file, withFontsFirst(html));
  await converter.goto(pathToFileURL(file).href);
  const statuses = await converter.evaluate('window.atLoad');
  await converter.close();
  expect(statuses.length).toBeGreaterThan(2);
  expect(new Set(statuses)).toEqual(new Set(['loaded']));
});
