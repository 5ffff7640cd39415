import { expect } from '@playwright/test';
import fc from 'fast-check';
import { spawnSync } from 'node:child_process';
import { resumeDocument } from '../../src/documents/resume/resumeDocument';
import { arbitraryResume, WORD } from '../../src/documents/resume/testing/arbitraryResume';
import {
  chinese,
  english,
  german,
  japanese,
  records,
  textOf,
} from '../../src/documents/resume/testing/resumes';
import { PAPERS } from '../../src/domain/paper';
import { RESUME_THEMES } from '../../src/domain/records/resume';
import { bullets, doc } from '../../src/testing/richText';
import { test } from '../support/paginator';

const documentOf = ([resume, entries]) => resumeDocument(resume, entries, 'en');
const pageTexts = page => page.locator('.page .flow').allInnerTexts();

const written = (fullName, title, organisation, sentence) => more =>
  records({ ...more, personal: { fullName, summary: doc(sentence) } }, [
    { title, organisation, description: doc(bullets(sentence)) },
  ]);
const vietnamese = written(
  'Nguyễn Thị Phương Thảo',
  'Trưởng nhóm kỹ thuật',
  'Đại học Quốc gia',
  'Xây dựng hệ thống thanh toán ở Việt Nam',
);
const cyrillic = written(
  'Юлия Щербакова',
  'Ведущий инженер',
  'Київські мережі',
  'Разработка платёжной системы и поддержка',
);

/** Whole words, and single characters of the scripts without spaces. */
const tokens = text =>
  text.match(/[\p{sc=Latin}\p{sc=Cyrillic}\p{M}\d]+|[\p{L}\p{sc=Han}]/gu) ?? [];

const pdftotext = (bytes, mode = '-raw') =>
  spawnSync('pdftotext', [mode, '-', '-'], { input: bytes, encoding: 'utf8' });

const jobs = (count, lines = 1) =>
  Array.from({ length: count }, (_, index) => ({
    title: `Job ${index}`,
    organisation: `Firm ${index}`,
    startDate: String(1990 + index),
    description: doc(bullets(...Array(lines).fill('Short'))),
  }));

for (const theme of RESUME_THEMES) {
  test.describe(theme, () => {
    test('pdf.js reads back what was typed, in order, in five scripts', async ({
      paginator,
      page,
      pdfOf,
    }) => {
      for (const sample of [english, german, vietnamese, cyrillic, japanese, chinese]) {
        const input = sample({ theme, fitOnePage: true });
        const pdf = await pdfOf(documentOf(input));
        await paginator.show(documentOf(input));
        const shown = tokens((await pageTexts(page)).join('\n'));
        expect(tokens(pdf.text)).toEqual(shown);
        expect([...shown].sort()).toEqual(tokens(textOf(input)).sort());
        expect(pdf.fonts).not.toContain('Type3');
      }
    });

    test('languages are separated, and links can be clicked', async ({ pdfOf }) => {
      const pdf = await pdfOf(documentOf(english({ theme })));
      expect(pdf.text).toMatch(/^Amara Whitfield\n/);
      expect(pdf.text).toMatch(/\nLanguages\s+English \(Native\)\s*[,·]\s*Spanish \(Fluent, C1\)/);
      expect(pdf.links).toEqual([
        'mailto:amara@example.com',
        'tel:+13125550147',
        'https://github.com/example',
        'https://example.org/tallybook',
      ]);
    });

    test('pdftotext keeps dates with their job', async ({ pdfOf }) => {
      test.skip(!!pdftotext('').error, 'pdftotext is not installed');
      const sparse = more => records({ ...more, personal: { fullName: 'Al' } }, jobs(4));
      for (const sample of [sparse, english, german, japanese]) {
        const pdf = await pdfOf(
          documentOf(sample({ theme, fitOnePage: true, hiddenFields: ['phone', 'links'] })),
        );
        for (const mode of ['-raw', '-layout'])
          expect(tokens(pdftotext(pdf.bytes, mode).stdout)).toEqual(tokens(pdf.text));
      }
    });

    test('a heading moves with its first entry', async ({ paginator, page }) => {
      const course = {
        section: 'education',
        title: 'Degree',
        organisation: 'School',
        description: doc('Thesis'),
      };
      const places = new Set();
      for (let lines = 28; lines < 56; lines++) {
        await paginator.show(documentOf(records({ theme }, [...jobs(1, lines), course])));
        const texts = await pageTexts(page);
        const place = texts.findIndex(text => text.includes('Education'));
        expect(texts[place]).toMatch(/Education\s+School\s+Degree\s+Thesis/);
        places.add(place);
      }
      expect([...places]).toEqual([0, 1]);
    });

    test('pages are numbered after their text, later ones carry the name, and no short job is divided', async ({
      pdfOf,
    }) => {
      const { pages } = await pdfOf(
        documentOf(records({ theme, personal: { fullName: 'Eva Roth' } }, jobs(20, 5))),
      );
      expect(pages.length).toBeGreaterThan(2);
      pages.forEach(({ text }, index) => {
        expect(text).toMatch(index === 0 ? /^Eva Roth\nExperience/ : /^Eva Roth\nFirm \d+\n/);
        expect(text).toMatch(new RegExp(`Short\\n${index + 1} */ *${pages.length}$`));
      });
    });

    test('densities differ, and fitting to one page works or says that it cannot', async ({
      paginator,
    }) => {
      const layout = (resume, count) =>
        paginator.show(documentOf(records({ theme, ...resume }, jobs(count))));
      const counts = [];
      for (const density of ['compact', 'normal', 'airy'])
        counts.push((await layout({ density }, 80)).pageCount);
      expect(counts[0]).toBeLessThan(counts[1]);
      expect(counts[1]).toBeLessThan(counts[2]);

      expect((await layout({}, 15)).pageCount).toBe(2);
      expect(await layout({ fitOnePage: true }, 15)).toMatchObject({
        pageCount: 1,
        fitsOnePage: true,
      });
      expect(await layout({ fitOnePage: true }, 80)).toMatchObject({
        pageCount: counts[1],
        fitsOnePage: false,
      });
    });

    test('each visible word is on the pages once and inside them, and no hidden word is', async ({
      paginator,
      page,
    }) => {
      const property = fc.asyncProperty(arbitraryResume, async ({ resume, entries, visible }) => {
        for (const paperSize of PAPERS) {
          await paginator.show(documentOf([{ ...resume, theme, paperSize }, entries]));
          expect(((await pageTexts(page)).join('\n').match(WORD) ?? []).sort()).toEqual(
            [...visible].sort(),
          );
          expect(await page.locator('.page').evaluateAll(clippedTexts)).toEqual([]);
        }
      });
      await fc.assert(property, {
        seed: RESUME_THEMES.indexOf(theme),
        numRuns: 12,
        endOnFailure: true,
      });
    });
  });
}

/** Runs in the page: the texts that come within 2 % of a sheet's edge. */
function clippedTexts(sheets) {
  return sheets.flatMap(sheet => {
    const { left, right, top, bottom, width } = sheet.getBoundingClientRect();
    const edge = width * 0.02;
    const walker = document.createTreeWalker(sheet.querySelector('.flow'), NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    const clipped = [];
    while (walker.nextNode()) {
      range.selectNode(walker.currentNode);
      const box = range.getBoundingClientRect();
      const outside =
        box.left < left + edge ||
        box.right > right - edge ||
        box.top < top + edge ||
        box.bottom > bottom - edge;
      if (box.width > 0 && outside) clipped.push(walker.currentNode.data);
    }
    return clipped;
  });
}

test('Chinese keeps its glyph shapes under a Japanese interface, and has a font in an English résumé', async ({
  pdfOf,
}) => {
  const fontsOf = async (language, interfaceLanguage) => {
    const pdf = await pdfOf(
      documentOf(records({ language, theme: 'modern', personal: { fullName: '直观 骨' } })),
      interfaceLanguage,
    );
    expect(pdf.text).toContain('直观 骨');
    return pdf.pages[0].items.filter(item => /[直观骨]/.test(item.text)).map(item => item.font);
  };
  for (const font of await fontsOf('zh', 'ja')) expect(font).toMatch(/^NotoSansSC/);
  for (const font of await fontsOf('en', 'en')) expect(font).toMatch(/^NotoSans(SC|JP)/);
});

test('bold shows in both scripts, and kanji keep their code points', async ({ pdfOf }) => {
  for (const theme of RESUME_THEMES) {
    const [resume, entries] = japanese({ theme });
    resume.personal.headline = '長野 高田 日本 青山 西';
    const pdf = await pdfOf(documentOf([resume, entries]));
    expect(pdf.text).toContain('長野 高田 日本 青山 西');
    const { items } = pdf.pages[0];
    const start = items.findIndex(item => item.text.startsWith('担当：'));
    const end = items.findIndex(item => item.text.includes('API'));
    expect(items[start].font).not.toMatch(/Bold/);
    expect(
      items
        .slice(start + 1, end + 1)
        .map(item => item.text)
        .join('')
        .replace(' ', ''),
    ).toBe('設計API');
    for (const item of items.slice(start + 1, end + 1)) expect(item.font).toMatch(/Bold/);
  }
});

test('a group of skills that is several pages long prints each once, in order', async ({
  paginator,
  page,
}) => {
  const titles = Array.from({ length: 1200 }, (_, index) => `w${index}q`);
  const skills = titles.map(title => ({ section: 'skill', group: 'Tools', title }));
  for (const theme of ['classic', 'minimalist']) {
    await paginator.show(
      documentOf(records({ theme }, [...skills, { section: 'project', title: 'w1200q' }])),
    );
    expect((await pageTexts(page)).join('\n').match(WORD)).toEqual([...titles, 'w1200q']);
    expect(await page.locator('.page').evaluateAll(clippedTexts)).toEqual([]);
  }
});
