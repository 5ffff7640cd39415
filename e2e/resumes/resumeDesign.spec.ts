import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { english } from '../../src/documents/resume/testing/resumes';
import { button, download, expect, field, pickFromMenu, test } from '../support/app';
import { readPdf } from '../support/pdf';
import { swatchOf } from '../support/pictures';
import { openResume, printedPages } from '../support/resumes';

async function openSample(page) {
  const [{ id, ...resume }, entries] = english({ photoUri: await swatchOf(page, '#8899aa') });
  await openResume(
    page,
    resume,
    entries.map(({ resumeId, id: _, ...entry }) => entry),
  );
}

test('the design sheet changes the pages and the PDF, and Reset can be undone', async ({
  page,
}) => {
  await openSample(page);
  await button(page, 'Preview').click();
  await button(page, 'Design').click();
  const name = printedPages(page).getByRole('heading', { name: 'Amara Whitfield' });
  const choose = (group, option) =>
    button(page.getByRole('group', { name: group }), option).click();

  await field(page, 'Colour code').fill('#ff0');
  await expect(page.getByText('Too light to read on paper')).toBeVisible();
  await choose('Accent colour', 'Teal');
  await expect(name).toHaveCSS('color', 'rgb(15, 118, 110)');
  await choose('Typeface', 'Inter');
  await choose('Text size', 'Large');
  await choose('Margins', 'Wide');
  await choose('Dates', 'September 2024');
  await choose('Photo shape', 'Circle');
  await expect(printedPages(page).locator('.photo')).toHaveCSS('border-radius', '50%');
  const pdf = await readPdf((await download(page, button(page, 'Save PDF'))).bytes);
  expect(pdf.text).toContain('April 2023 – Present');
  expect(pdf.fonts.filter(font => !font.startsWith('Inter'))).toEqual([]);
  expect(pdf.pages[0].items[0].x).toBeCloseTo(63, 0);

  await button(page, 'Reset').click();
  await expect(name).toHaveCSS('color', 'rgb(22, 24, 29)');
  await button(page, 'Undo').click();
  await expect(name).toHaveCSS('color', 'rgb(15, 118, 110)');
});

test('an entry and a section start new pages, also in the Word file', async ({ page }, info) => {
  await openSample(page);
  await page
    .getByRole('button', { name: /^Experience/ })
    .first()
    .click();
  await pickFromMenu(page, 'Actions for Software Engineer', 'Start a new page');
  await page
    .getByRole('button', { name: /^Skills/ })
    .first()
    .click();
  await pickFromMenu(page, 'Skills options', 'Start a new page');
  await button(page, 'Preview').click();
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  const flows = await printedPages(page).locator('.flow').allInnerTexts();
  const starts = ['Amara', 'Lakeshore', 'Skills'];
  expect(flows.map(text => text.split(/\s/)[0])).toEqual(starts);

  await button(page, 'Other formats').click();
  const { name, bytes } = await download(page, button(page, 'Export Word file'));
  expect(name).toBe('Amara Whitfield - Resume.docx');

  test.skip(!!spawnSync('soffice', ['--version']).error, 'LibreOffice is not installed');
  writeFileSync(info.outputPath('resume.docx'), bytes);
  const profile = `-env:UserInstallation=${pathToFileURL(info.outputPath('profile'))}`;
  spawnSync('soffice', [profile, '--headless', '--convert-to', 'pdf', 'resume.docx'], {
    cwd: info.outputDir,
  });
  const pdf = await readPdf(readFileSync(info.outputPath('resume.pdf')));
  expect(pdf.pages).toHaveLength(3);
  pdf.pages.forEach(({ items }, index) => {
    const top = items.filter(({ text }) => text.startsWith(starts[index]));
    expect(top).not.toEqual([]);
  });
  expect(pdf.pages[0].images).toBe(1);
  expect(pdf.links).toContain('mailto:amara@example.com');
  const ends = pdf.pages[0].items.filter(({ text }) => /– (Present|Mar 2023)/.test(text));
  expect(ends.map(({ x }) => x > 400)).toEqual([true, true]);
});
