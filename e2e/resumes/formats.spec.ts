import { japaneseApplicant } from '../../src/documents/resume/testing/applicants';
import { german } from '../../src/documents/resume/testing/resumes';
import { button, expect, field, fillIn, openTab, pickFromMenu, test } from '../support/app';
import { exportedBackup } from '../support/backup';
import { addEntry, openResume, printedPages, savedPdf } from '../support/resumes';
import { sign } from '../support/signature';

test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

test('one résumé gives a 履歴書 and a 職務経歴書, and says what each leaves out', async ({
  page,
}) => {
  const [resume, entries] = japaneseApplicant({
    title: 'Tokyo',
    format: undefined,
    requests: undefined,
  });
  await openResume(page, resume, entries);
  await button(page, 'Format').click();
  await button(page, '履歴書').click();
  await button(page, 'Era (和暦)').click();
  await button(page, 'Write “貴社の規定に従います。”').click();
  await button(page, 'Done').click();
  await addEntry(page, 'Add education', {
    'School or university': '若葉専門学校',
    'Start date': '平成20年4月',
    'End date': '2009-09',
    'Wording for the end (履歴書)': '中途退学',
  });
  await button(page, 'Education options').click();
  await expect(button(page, 'Hide section')).toBeVisible();
  await expect(button(page, 'Start a new page')).toBeHidden();
  await button(page, 'Close').click();
  await button(page, 'Preview').click();
  await expect(printedPages(page)).toContainText('平成21');
  await expect(printedPages(page).locator('.portrait')).toHaveText('写真');
  await expect(button(page, 'Design')).toBeHidden();
  await page.getByRole('button', { name: /Not printed/ }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /Experience: Description[^]*Skills[^]*Summary/,
  );
  await button(page, 'Close').click();
  const form = await savedPdf(page);
  expect([form.name, form.pages.length]).toEqual(['森川 彩乃 - 履歴書.pdf', 2]);
  expect(form.text).toMatch(/若葉専門学校\s*中途退学[^]*貴社の規定に従います/);

  await button(page, '職務経歴書').click();
  await expect(printedPages(page)).toContainText('新規取引先を二十社開拓');
  expect((await savedPdf(page)).name).toBe('森川 彩乃 - 職務経歴書.pdf');

  await button(page, 'Pink').click();
  await expect(printedPages(page)).toContainText('2019年5月');
});

test('a signature drawn with a finger closes the Lebenslauf, and goes with its copy into a backup', async ({
  page,
}) => {
  const [resume, entries] = german({ title: 'Berlin' });
  await openResume(page, resume, entries);
  await button(page, 'Format').click();
  await button(page, 'Lebenslauf').click();
  await page.getByRole('checkbox', { name: 'Close with place, date and signature' }).click();
  await fillIn(page, { Place: 'Potsdam', 'Date on the document': '2026-03-05' });
  await button(page, 'Draw signature').click();
  await sign(page);
  await button(page.getByRole('dialog'), 'Undo').click();
  await expect(button(page, 'Use signature')).toBeDisabled();
  await sign(page);
  await button(page, 'Use signature').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Done').click();
  await button(page, 'Preview').click();
  const pdf = await savedPdf(page);
  expect(pdf.text).toMatch(/^Lebenslauf[^]*Persönliche Daten[^]*Potsdam, 05\.03\.2026/);
  expect(pdf.pages.at(-1).images).toBe(1);

  await page.reload();
  await openTab(page, 'Résumés');
  await pickFromMenu(page, 'Actions for Berlin', 'Duplicate');
  await button(page, 'Copy of Berlin').waitFor();
  const backup = await exportedBackup(page);
  expect(backup.resumes.map(({ signatureUri }) => signatureUri)).toEqual([
    '#/sharedImages/0',
    '#/sharedImages/0',
  ]);
  const ink = await page.evaluate(async uri => {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
    pen.drawImage(image, 0, 0);
    const { data } = pen.getImageData(0, 0, image.width, image.height);
    return data.filter((alpha, index) => index % 4 === 3 && alpha > 0).length / (data.length / 4);
  }, backup.sharedImages[0]);
  expect(ink).toBeGreaterThan(0.02);
  expect(ink).toBeLessThan(0.5);
});

test('a US résumé asks for a GPA and shows no empty portrait, yet can take a photo', async ({
  page,
}) => {
  await openResume(page, { paperSize: 'letter', language: 'en' });
  expect((await button(page, 'Add photo').boundingBox()).height).toBeLessThan(50);
  await button(page, 'Add education').click();
  await field(page, 'GPA').fill('3.8/4.0');
  await button(page, 'Done').click();
  await button(page, 'Preview').click();
  await expect(printedPages(page)).toContainText('GPA: 3.8/4.0');
});
