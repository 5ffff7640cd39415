import { expect } from '@playwright/test';
import fc from 'fast-check';
import { resumeDocument } from '../../src/documents/resume/resumeDocument';
import { japaneseApplicant, manyJobs } from '../../src/documents/resume/testing/applicants';
import { countedWords, formattedResume } from '../../src/documents/resume/testing/formattedResume';
import { LOGO } from '../support/pageChecks';
import { test } from '../support/paginator';

const documentOf = ([resume, entries]) => resumeDocument(resume, entries, 'en');
const PHOTO = `${'b'.repeat(64)}.png`;

test('a 履歴書 is two A4 sheets with a photo of 30 by 40 mm', async ({
  paginator,
  page,
  pdfOf,
}) => {
  paginator.images[PHOTO] = LOGO;
  const form = documentOf(japaneseApplicant({ photoUri: PHOTO }));
  await paginator.show(form);
  const size = await page
    .locator('.page img')
    .evaluate(image => [image.offsetWidth, image.offsetHeight]);
  expect(size.map(pixels => Math.round((pixels * 25.4) / 96))).toEqual([30, 40]);
  const { pages, title } = await pdfOf(form);
  expect(title).toBe('森川 彩乃 - 履歴書');
  expect(pages.map(({ height, images }) => [Math.round(height), images])).toEqual([
    [842, 1],
    [842, 0],
  ]);
  expect(pages[0].text).toContain('現在に至る');
  expect(pages[1].text).toMatch(/免許・資格[^]*志望の動機[^]*本人希望記入欄[^]*貴社の規定/);
});

test('however long the history, the sheets break where the form means them to', async ({
  paginator,
}) => {
  const licences = count =>
    Array.from({ length: count }, (_, index) => ({
      section: 'certification',
      title: '資格'.repeat(1 + (index % 5) * 12),
    }));
  for (const [jobs, certificates, motive] of [
    [0, 0, 480],
    [4, 0, 50],
    [8, 2, 50],
    [11, 8, 300],
    [16, 0, 50],
    [40, 40, 1200],
  ]) {
    const more = { motivation: '志'.repeat(motive) };
    const form = documentOf(
      japaneseApplicant(more, [...manyJobs(jobs), ...licences(certificates)]),
    );
    const sheetEnds = form.parts[0].blocks.filter(block => block.includes('data-page-break'));
    expect((await paginator.show(form)).pageCount, `${jobs} jobs`).toBe(sheetEnds.length + 1);
  }
});

test('in every format each word is on the pages once and inside them, or is reported', async ({
  paginator,
  page,
}) => {
  const property = fc.asyncProperty(formattedResume, async ({ resume, entries, once, twice }) => {
    await paginator.show(documentOf([resume, entries]));
    const flows = page.locator('.page .flow');
    expect(countedWords((await flows.allInnerTexts()).join('\n'), twice)).toEqual(once);
    const overflows = await flows.evaluateAll(
      all =>
        all.filter(flow => {
          const sheet = flow.parentElement.getBoundingClientRect();
          return [...flow.querySelectorAll('p, td')].some(text => {
            const { right, bottom } = text.getBoundingClientRect();
            return right > sheet.right || bottom > sheet.bottom;
          });
        }).length,
    );
    expect(overflows).toBe(0);
  });
  await fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
});
