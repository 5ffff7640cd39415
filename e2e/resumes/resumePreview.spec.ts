import { bullets, doc } from '../../src/testing/richText';
import { button, download, expect, pickFromMenu, test } from '../support/app';
import { openResume, printedPages, savedPdf } from '../support/resumes';

const personal = { fullName: 'Eva Roth', email: 'eva@example.com' };
const jobs = count =>
  Array.from({ length: count }, (_, index) => ({
    title: `Job ${index}`,
    organisation: `Firm ${index}`,
    description: doc(bullets('Kept the lights on')),
  }));

async function openPreview(page, resume, entries) {
  await openResume(page, { personal, ...resume }, entries);
  await button(page, 'Preview').click();
  await button(page, 'Save PDF').waitFor();
}

for (const width of [390, 1280]) {
  test(`at ${width} wide, the theme changes in place and the PDF has the preview’s pages`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await openPreview(page, {}, jobs(20));
    const name = printedPages(page).getByRole('heading', { name: 'Eva Roth' });
    await expect(name).toHaveCSS('color', 'rgb(22, 24, 29)');

    await button(page, 'Pink').click();
    await expect(name).toHaveCSS('color', 'rgb(184, 29, 98)');
    await expect(page.getByText('Page 1 of 2')).toBeVisible();
    const pdf = await savedPdf(page);
    expect(pdf.name).toBe('Eva Roth - Resume.pdf');
    expect(pdf.pages).toHaveLength(2);
    expect(pdf.fonts).toContain('Poppins-Bold');
    expect(pdf.text.match(/Job \d+/g)).toEqual(jobs(20).map(job => job.title));

    await button(page, 'Back').click();
    await button(page, 'Preview').click();
    await expect(button(page, 'Pink')).toHaveAttribute('aria-pressed', 'true');
  });
}

test('paper and fitting reach the PDF', async ({ page }) => {
  await openPreview(page, {}, jobs(15));
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await button(page, 'Design').click();
  await button(page, 'Letter').click();
  await page.getByRole('checkbox', { name: 'Fit to one page' }).click();
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  expect((await savedPdf(page)).pages).toMatchObject([{ width: 612, height: 792 }]);
});

test('a résumé that cannot fit one page says so', async ({ page }) => {
  await openPreview(page, { fitOnePage: true }, jobs(40));
  const warning = page.getByText('This does not fit on one page');
  await expect(warning).toBeVisible();
  await button(page, 'Design').click();
  await page.getByRole('checkbox', { name: 'Fit to one page' }).click();
  await expect(warning).toBeHidden();
});

test('what is hidden is in neither the PDF nor the text, which can be shared', async ({ page }) => {
  await openPreview(page, { sectionOrder: ['education'], hiddenFields: ['email'] }, [
    ...jobs(1),
    { section: 'education', title: 'Diploma' },
    { section: 'project', title: 'Secret', hidden: true },
  ]);
  expect((await savedPdf(page)).text.replace(/\s+/g, ' ')).toBe(
    'Eva Roth Education Diploma Experience Firm 0 Job 0 • Kept the lights on',
  );

  await pickFromMenu(page, 'Other formats', 'Text view');
  const text =
    'Eva Roth\n\nEducation\nDiploma\n\nExperience\nFirm 0\nJob 0\n• Kept the lights on\n';
  await expect(page.getByText(text)).toBeVisible();
  const file = await download(page, button(page, 'Share text'));
  expect([file.name, file.bytes.toString()]).toEqual(['Eva Roth - Resume.txt', text]);
});
