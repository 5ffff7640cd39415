import { expect } from '@playwright/test';
import { letterDocument } from '../../src/documents/letters/letterDocument';
import { resumeDocument } from '../../src/documents/resume/resumeDocument';
import { english, records } from '../../src/documents/resume/testing/resumes';
import { fieldFiller } from '../../src/domain/letters/fields';
import { RESUME_THEMES } from '../../src/domain/records/resume';
import { bullets, doc, marked, p } from '../../src/testing/richText';
import { LOGO } from '../support/pageChecks';
import { test } from '../support/paginator';

const documentOf = ([resume, entries]) => resumeDocument(resume, entries, 'en');
const letterOf = body =>
  letterDocument({ title: 'A', bodies: [body], language: 'en', paper: 'a4' });

/** Where on the pages each text first stands, and on how many lines. */
const placesOf = (page, ...texts) =>
  page
    .locator('.flow')
    .first()
    .evaluate((flow, wanted) => {
      const walker = document.createTreeWalker(flow, NodeFilter.SHOW_TEXT);
      const nodes = [];
      while (walker.nextNode()) nodes.push(walker.currentNode);
      return wanted.map(text => {
        const node = nodes.find(({ data }) => data.includes(text));
        const range = document.createRange();
        range.setStart(node, node.data.indexOf(text));
        range.setEnd(node, node.data.indexOf(text) + text.length);
        const tops = [...range.getClientRects()].map(({ top }) => Math.round(top));
        return { x: range.getBoundingClientRect().left, lines: new Set(tops).size };
      });
    }, texts);

async function expectLeftToRight(page, ...texts) {
  const places = await placesOf(page, ...texts);
  const shown = texts.map((text, index) => ({ text, ...places[index] })).sort((a, b) => a.x - b.x);
  expect(shown.map(({ text }) => text)).toEqual(texts);
}

test('a link that is too wide for the room beside the photo stays whole beneath it', async ({
  paginator,
  pdfOf,
}) => {
  paginator.images.photo = LOGO;
  const website =
    'linkedin.com/in/maximiliane-hohenzollern-sigmaringen-1a2b3c4d5e6f/details/projects';
  for (const theme of RESUME_THEMES) {
    const [resume, entries] = english({ theme, photoUri: 'photo' });
    Object.assign(resume.personal, { website });
    const pdf = await pdfOf(documentOf([resume, entries]));
    expect(pdf.text, theme).toContain(website);
  }
});

for (const theme of RESUME_THEMES) {
  test(`${theme}: each contact, employer and place is a run of its own, and bullets are text`, async ({
    paginator,
    pdfOf,
  }) => {
    paginator.images.photo = LOGO;
    const [resume, entries] = english({ theme, photoUri: 'photo' });
    const email = 'christina.schneider-brandenburg@outlook.com';
    const profile = 'linkedin.com/in/christina-schneider-1a2b3c4d5';
    Object.assign(resume.personal, { email, links: [{ label: 'Profile', url: profile }] });
    const pdf = await pdfOf(documentOf([resume, entries]));
    const { items } = pdf.pages[0];
    // Readers join what is less than a letter's width apart.
    const runs = items
      .map((item, index) => {
        const before = items[index - 1];
        const gap =
          before && Math.abs(item.y - before.y) < 2 ? item.x - before.x - before.width : 99;
        return (gap > 5.5 ? '\n' : '') + item.text;
      })
      .join('')
      .replace(/ /g, '')
      .split('\n');
    const wanted = [
      email,
      '+1 312 555 0147',
      `Profile: ${profile}`,
      'Lakeshore Pay',
      'Remote',
      'Software Engineer',
      'Full-time',
      'Jun 2017 – Aug 2020',
      'Maintainer',
    ];
    expect(runs).toEqual(expect.arrayContaining(wanted.map(text => text.replace(/ /g, ''))));
    expect(pdf.text).not.toContain('—');
    expect(pdf.text.match(/^• \w+/gm)).toEqual([
      '• Led',
      '• Set',
      '• Moved',
      '• Halved',
      '• Built',
    ]);
  });

  test(`${theme}: fitting to one page tightens the margins, and succeeds wherever Compact fits`, async ({
    paginator,
    page,
  }) => {
    const layout = (resume, count) => {
      const description = doc(bullets(...Array(count).fill('Short')));
      return paginator.show(
        documentOf(records({ theme, ...resume }, [{ title: 'Job', description }])),
      );
    };
    const margin = () =>
      page
        .locator('.page')
        .first()
        .evaluate(sheet => parseFloat(getComputedStyle(sheet).paddingBottom));
    let count = 48;
    while ((await layout({ density: 'compact' }, count + 1)).pageCount === 1) count++;
    expect((await layout({}, count)).pageCount).toBe(2);
    const normal = await margin();
    for (const density of ['airy', 'normal']) {
      expect(await layout({ density, fitOnePage: true }, count)).toMatchObject({
        fitsOnePage: true,
      });
      expect(await margin()).toBeLessThan(normal);
    }
  });
}

test('a letter’s bullets are text at every level, and a linked address is not broken', async ({
  pdfOf,
}) => {
  const address = 'example.com/a-long-address-with-many-hyphens-in-it';
  const link = marked(address, { type: 'link', attrs: { href: address } });
  const nested = bullets('One');
  nested.content[0].content.push(bullets('Two'));
  const pdf = await pdfOf(letterOf(doc(nested, p('word '.repeat(12), link))));
  expect(pdf.text).toMatch(/^• One\n• Two\n/);
  expect(pdf.text).toContain(`\n${address}`);
});

test('each paragraph runs in its own direction, and numbers and values keep theirs', async ({
  paginator,
  page,
}) => {
  const [sentence, phone] = ['طورت تطبيق Android للعملاء.', 'هاتف: +20 100 555 0123'];
  const body = doc(sentence, bullets('Plain', phone));
  for (const document of [
    letterOf(body),
    documentOf(records({}, [{ title: 'Job', description: body }])),
    documentOf(records({ personal: { headline: phone } }, [{ title: sentence }])),
    letterOf(
      fieldFiller(doc('{{a}} was written', 'Call {{b}} today'))(
        new Map([
          ['a', sentence],
          ['b', phone],
        ]),
      ),
    ),
  ]) {
    await paginator.show(document);
    await expectLeftToRight(page, '.', 'للعملاء', 'Android', 'طورت');
    await expectLeftToRight(page, '+', '20', '100', '555', '0123', 'هاتف');
  }
  await expectLeftToRight(page, 'طورت', 'was written');
  await paginator.show(letterOf(fieldFiller(doc('{{a}} שלום'))(new Map([['a', 'C++']]))));
  await expectLeftToRight(page, 'שלום', 'C', '++');
});

test('Korean words stay whole, Chinese has its own punctuation, and a name has one typeface', async ({
  paginator,
  page,
  pdfOf,
}) => {
  const words = Array.from(
    { length: 60 },
    (_, index) => `개발했습니${String.fromCharCode(0xb2e4 + index)}`,
  );
  const korean = doc(words.join(' '));
  for (const document of [
    letterOf(korean),
    documentOf(records({ personal: { summary: korean } })),
  ]) {
    await paginator.show(document);
    expect(new Set((await placesOf(page, ...words)).map(({ lines }) => lines))).toEqual(
      new Set([1]),
    );
  }

  const fontsOf = ({ pages }, pattern) => [
    ...new Set(pages[0].items.filter(({ text }) => pattern.test(text)).map(({ font }) => font)),
  ];
  const summary = doc('他说“很好”——然后去了 McDonald’s 工作……');
  const chinese = await pdfOf(
    documentOf(records({ theme: 'modern', language: 'zh', personal: { summary } })),
  );
  expect(fontsOf(chinese, /[“”—…]/)).toEqual(['NotoSansSC-Regular']);
  expect(fontsOf(chinese, /’/)).toEqual(['NotoSans-Regular']);

  for (const [language, fullName] of [
    ['ja', '髙橋 𠮷子'],
    ['zh', '王喆'],
  ]) {
    const pdf = await pdfOf(
      documentOf(records({ theme: 'skin', language, personal: { fullName } })),
    );
    expect(fontsOf(pdf, /\p{sc=Han}/u)).toEqual([expect.stringMatching(/^NotoSans(JP|SC)/)]);
  }
});
