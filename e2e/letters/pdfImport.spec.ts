import { degrees, rgb } from '@cantoo/pdf-lib';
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

test('likely fields are confirmed place by place, can be undone, and wait for a later visit', async ({
  page,
}) => {
  const bytes = await drawPdf(write => {
    write('Dear Ms Okafor,', 60, 100);
    write('Please pay $120.00 to {{club}} or {{other}} by 1 May 2026.', 60, 130);
    write('The deposit of $120.00 stays with the Okafor family.', 60, 160);
    write('Emma will call. Ask Emma, or write to Emma', 60, 190);
  });
  await importPdf(page, bytes);
  await button(page, 'Review 3 likely fields').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await field(page, 'Field label').fill('Surname');
  await button(page, 'Make it a field').dblclick();
  await expect(field(page, 'Field label')).toHaveValue('Amount');
  await page.getByRole('dialog').getByRole('button', { name: 'Undo' }).click();
  await expect(field(page, 'Field label')).toHaveValue('Surname');
  await expect(editorText(page)).toContainText('Dear Ms Okafor');
  await button(page, 'Make it a field').click();
  await page.getByRole('checkbox', { name: /deposit/ }).click();
  await button(page, 'Make it a field').click();
  await expect(field(page, 'Field label')).toHaveValue('Date');
  await button(page, 'Keep as text').click();
  await button(page, 'Close').click();
  await expect(editorText(page)).not.toContainText('Okafor');
  await expect(editorText(page)).toContainText('deposit of $120.00');

  await editorText(page)
    .getByText('Emma will call')
    .dblclick({ position: { x: 12, y: 10 } });
  await button(page, 'Insert field').click();
  await page.getByRole('dialog').getByRole('textbox').press('Enter');
  await page.getByRole('checkbox').last().click();
  await button(page, 'Replace in 1 place').click();
  await expect(editorText(page).locator('.rt-field')).toHaveCount(7);

  await button(page, 'Back').click();
  await button(page, 'Templates').click();
  await button(page, 'Actions for Last year').click();
  await button(page, 'Edit').click();
  await expect(button(page, 'Review 1 likely field')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  const [{ placeholders }] = (await exportedBackup(page)).templates;
  expect(placeholders).toEqual(['Surname', 'Amount', 'club', 'other', 'Emma']);
});

test('what the import left out or joined is listed, and can be put back', async ({ page }) => {
  const numbered = number => (write, sheet) => {
    if (number === 1) {
      write('Dear Jane Smithson,', 60, 140);
      sheet.drawRectangle({ x: 86, y: 698, width: 73, height: 14, color: rgb(1, 1, 1) });
      write('Bo Li', 87, 140);
      write(
        'We have read your kind letter and were glad to see from it that you have sent an applica-\ntion for our workshop.',
        60,
        170,
      );
    } else write('Enclosure', 60, 140);
    write('DRAFT', 200, 500, { size: 80, rotate: degrees(45), opacity: 0.2 });
    write(`Page ${number} of 2`, 270, 800);
  };
  const bytes = await drawPdf(numbered(1), numbered(2));
  const named = page.getByText(/Left out: .*Jane Smithson.*lines: application/s);
  // Nothing is stored while the guesses are on show, and an untouched import is stored on leaving.
  await importPdf(page, bytes, 'Unseen.pdf');
  await expect(named).toBeVisible();
  await page.reload();
  await importPdf(page, bytes, 'Seen.pdf');
  await expect(named).toBeVisible();
  await button(page, 'Back').click();
  expect((await exportedBackup(page)).templates).toMatchObject([{ name: 'Seen' }]);

  await importPdf(page, bytes);
  await expect(editorText(page)).toContainText('Dear Bo Li,');
  await expect(editorText(page)).toContainText('an application for');
  await expect(editorText(page)).not.toContainText(/Jane|DRAFT|of 2/);
  await button(page, 'Check 4 import changes').click();
  for (const name of ['Page 1 of 2', 'Jane Smithson', 'applica-tion'])
    await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  await expect(editorText(page)).toContainText(
    /Bo Li,\s*Jane Smithson.*applica-tion.*1 of 2.*Enclosure.*2 of 2/s,
  );
  await button(page, 'Import changes').click();
  await page.getByRole('checkbox', { name: 'Jane Smithson' }).click();
  await expect(editorText(page)).not.toContainText('Jane');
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
  await page.route('**/fileReader.js', () => {}, { times: 1 });
  await importPdf(page, bytes, 'Cancelled.pdf');
  await expect(page.getByRole('progressbar', { name: 'Reading the PDF' })).toBeVisible();
  await button(page, 'Cancel').click();
  await choosePdf(page, bytes, 'Kept.pdf');
  await expect(editorText(page).getByText(PROSE)).toHaveCount(20);
  await button(page, 'Back').click();
  expect((await exportedBackup(page)).templates).toMatchObject([{ name: 'Kept' }]);
});
