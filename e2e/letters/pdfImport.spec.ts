import { PROSE } from '../../src/importers/pdf/testing/pages';
import { button, expect, field, test } from '../support/app';
import { exportedBackup } from '../support/backup';
import { editorText } from '../support/editor';
import { choosePdf, drawPdf, importPdf } from '../support/pdfImport';

const pagesOf = (count, draw) => Array.from({ length: count }, () => draw);

test('a text PDF of two pages opens as a template draft in the editor', async ({ page }) => {
  await importPdf(
    page,
    await drawPdf(
      write => write(PROSE, 60, 100),
      write => write('This is the second page.', 60, 100),
    ),
  );
  await expect(editorText(page).getByText(PROSE)).toBeVisible();
  await expect(editorText(page).getByText('This is the second page.')).toBeVisible();
  await button(page, 'Back').click();
  expect((await exportedBackup(page)).templates).toMatchObject([
    { name: 'Last year', sourcePdfName: 'Last year.pdf', language: 'en' },
  ]);
});

test('an address on the left and a reference block on the right stay two intact blocks', async ({
  page,
}) => {
  const address = ['Acme Ltd', 'Jane Doe', '12 High Street', 'Leeds LS1 4AB'];
  const reference = ['Our ref: AB-12', 'Your ref: none', 'Date: 1 May 2026'];
  const bytes = await drawPdf(write => {
    address.forEach((line, index) => {
      write(line, 60, 100 + index * 14);
      write(reference[index] ?? '', 380, 100 + index * 14);
    });
    write(PROSE, 60, 200);
  });
  await importPdf(page, bytes);
  const blocks = editorText(page).getByRole('cell');
  await expect(blocks).toHaveText([address.join('\n'), reference.join('\n')], {
    useInnerText: true,
  });
});

test('only the likely fields that the user confirms become placeholders', async ({ page }) => {
  const bytes = await drawPdf(write => {
    write('Dear Ms Okafor,', 60, 100);
    write('Please pay $120.00 to {{club}} or {{other}}.', 60, 130);
  });
  await importPdf(page, bytes);
  await button(page, 'Review 4 likely fields').click();
  await expect(field(page, 'Field label')).toHaveValue('Name');
  await field(page, 'Field label').fill('Surname');
  for (const [label, answer] of [
    ['Surname', 'Make it a field'],
    ['Amount', 'Keep as text'],
    ['club', 'Make it a field'],
    ['other', 'Keep as text'],
  ]) {
    await expect(field(page, 'Field label')).toHaveValue(label);
    await button(page, answer).click();
  }
  await button(page, 'Done').click();
  await expect(editorText(page)).not.toContainText('Okafor');
  await expect(editorText(page)).toContainText('$120.00');
  await editorText(page).getByText('Please pay').click();
  await page.keyboard.type('x');
  await button(page, 'Back').click();
  expect((await exportedBackup(page)).templates[0].placeholders).toEqual(['Surname', 'club']);
});

test('a page without text is reported, in the app and at its place in the draft', async ({
  page,
}) => {
  await importPdf(
    page,
    await drawPdf(
      write => write('First page', 60, 100),
      () => {},
    ),
  );
  await expect(page.getByText('Page 2 has no extractable text.')).toBeVisible();
  await expect(editorText(page)).toContainText('First page');
  await button(page, 'Back').click();
  const [{ body }] = (await exportedBackup(page)).templates;
  expect(body.content.map(node => node.type)).toEqual(['paragraph', 'notice', 'paragraph']);
});

test('each refusal names its cause, and nothing is stored', async ({ page }) => {
  const sound = await drawPdf(write => write(PROSE, 60, 100));
  const locked = passwords => drawPdf((write, _, pdf) => pdf.encrypt(passwords));
  const protectedPdf = 'This PDF is protected and cannot be imported.';
  await importPdf(page, Buffer.from('Name,Company\n'));
  await expect(page.getByText('This file is not a PDF.')).toBeVisible();
  for (const [bytes, message] of [
    [await locked({ userPassword: 'open', ownerPassword: 'own' }), protectedPdf],
    [await drawPdf(...pagesOf(21, () => {})), 'This PDF has 21 pages. The limit is 20 pages.'],
    [await locked({ ownerPassword: 'own' }), protectedPdf],
    [sound.subarray(0, sound.length / 2), 'This PDF is damaged or incomplete'],
    [
      Buffer.concat([sound], 10 * 2 ** 20 + 1),
      'This file is 10.1 MB. The limit for a PDF is 10 MB.',
    ],
    [Buffer.from('%PDF-1.7\nnothing\n%%EOF'), 'This PDF is damaged or incomplete'],
  ]) {
    await choosePdf(page, bytes);
    await expect(page.getByText(message)).toBeVisible();
  }
  expect((await exportedBackup(page)).templates).toEqual([]);
});

test('Cancel stores nothing, and the next import of twenty pages works', async ({ page }) => {
  const bytes = await drawPdf(...pagesOf(20, write => write(PROSE, 60, 100)));
  // The reader's script is held back, so that Cancel comes first however fast the machine is.
  await page.route('**/pdfReader.js', () => {}, { times: 1 });
  await importPdf(page, bytes, 'Cancelled.pdf');
  await expect(page.getByRole('progressbar', { name: 'Reading the PDF' })).toBeVisible();
  await button(page, 'Cancel').click();
  await choosePdf(page, bytes, 'Kept.pdf');
  await expect(editorText(page).getByText(PROSE)).toHaveCount(20);
  await button(page, 'Back').click();
  expect((await exportedBackup(page)).templates).toMatchObject([{ name: 'Kept' }]);
});
