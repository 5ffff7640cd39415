import official from '@jsonresume/schema/sample.resume.json';
import { button, chooseFile, download, expect, pickFromMenu, test } from '../support/app';
import { exportedBackup } from '../support/backup';
import { readPdf } from '../support/pdf';

const PIXEL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const choose = (page, content) =>
  chooseFile(page, button(page, 'Import JSON Resume'), {
    name: 'resume.json',
    mimeType: 'application/json',
    buffer: Buffer.from(typeof content === 'string' ? content : JSON.stringify(content)),
  });

async function importAndExport(page) {
  await button(page, 'Import').click();
  await button(page, 'Preview').click();
  await page.getByText(/^Page 1 of/).waitFor();
  const pdf = await readPdf((await download(page, button(page, 'Save PDF'))).bytes);
  const file = await download(page, {
    click: () => pickFromMenu(page, 'Other formats', 'Export JSON Resume'),
  });
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  return {
    name: file.name,
    json: file.bytes.toString(),
    text: pdf.text,
    images: pdf.pages[0].images,
  };
}

test('a file is reviewed, imported, exported and imported back the same', async ({ page }) => {
  await choose(page, { ...official, basics: { ...official.basics, image: PIXEL } });
  const review = page.getByRole('dialog');
  for (const text of ['Richard Hendriks', '6 in 2 groups', 'Volunteering', 'Awards'])
    await expect(review).toContainText(text);
  const first = await importAndExport(page);
  expect(first).toMatchObject({ name: 'Richard Hendriks - Resume.json', images: 1 });
  expect(first.text).toContain('Dec 2013 – Dec 2014');

  await choose(page, first.json);
  await expect(review).toContainText('Everything in this file has a place here.');
  expect(await importAndExport(page)).toEqual(first);
});

test('a wrong file says why, a linked photo is not fetched, and closing the review stores nothing', async ({
  page,
}) => {
  for (const [content, reason] of [
    ['%PDF-1.7', 'This is a PDF, not a JSON file.'],
    [{ name: 'a-package' }, 'This is not a JSON Resume file'],
    [JSON.stringify(official).slice(0, 900), 'This file is cut short'],
    [' '.repeat(10 * 1024 * 1024 + 1), 'at most 10 MB'],
  ]) {
    await choose(page, content);
    await expect(page.getByText(reason)).toBeVisible();
  }
  await choose(page, { basics: { name: 'Eva', image: 'portrait.jpg' } });
  await expect(page.getByRole('dialog')).toContainText('only links to the photo');
  await button(page.getByRole('dialog'), 'Close').click();
  expect((await exportedBackup(page)).resumes).toEqual([]);
});

test('the review shows each guess, and what is changed there prints', async ({ page }) => {
  await choose(page, {
    basics: { name: 'Eva Roth' },
    work: [
      {
        name: 'Acme',
        startDate: '2021',
        team: 'Zahlungen',
        highlights: ['**Neu** für Kund*innen'],
      },
    ],
    education: [{ institution: 'Uni Bonn', startDate: '2015' }],
    languages: [{ language: 'Englisch', fluency: 'Verhandlungssicher' }],
  });
  const review = page.getByRole('dialog');
  await expect(review).toContainText('Taken as ongoing');
  await expect(review).not.toContainText('Everything in this file');
  for (const name of ['Deutsch', 'As written', 'Add to its description'])
    await button(review, name).click();
  const { text } = await importAndExport(page);
  for (const words of [
    'Berufserfahrung',
    '2021 – heute',
    '**Neu** für Kund*innen',
    'Zahlungen',
    'Verhandlungssicher',
  ])
    expect(text.toLowerCase()).toContain(words.toLowerCase());
  expect(text).not.toContain('2015 –');
});
