import { paragraph, run, wordFile } from '../../src/importers/word/testing/wordFile';
import { button, chooseFile, expect, field, test } from '../support/app';
import { goBack } from '../support/applications';
import { editorText } from '../support/editor';
import { exportLetter, openManager } from '../support/letters';
import { choosePdf, drawPdf } from '../support/pdfImport';

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);
const FOOTER = 'Rowing Club, IBAN GB12 3456';

const chooseWord = (page, bytes) =>
  chooseFile(page, button(page, 'Import Word file'), {
    name: 'Fees.docx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });

async function keepAndUse(page) {
  await button(page, 'Keep the logo and footer').waitFor();
  await button(page, 'Keep the logo and footer').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await page.waitForTimeout(600);
  await button(page, 'Done').click();
  await expect(editorText(page)).not.toContainText(FOOTER);
  await button(page, 'Use').click();
  await field(page, 'Member').fill('Ada');
  await button(page, 'Create letter').click();
  const { pages, text } = await exportLetter(page);
  expect(pages[0].images).toBe(1);
  expect(text).toContain('Dear Ada');
  expect(text.split(FOOTER)).toHaveLength(2);
}

test('a Word file and a PDF become templates with their logo and footer', async ({ page }) => {
  test.slow();
  await openManager(page);
  await chooseWord(page, Buffer.from('Plain text'));
  await expect(page.getByText('This is not a Word file.')).toBeVisible();
  const logo =
    '<w:r><w:drawing><wp:inline><wp:extent cx="900000" cy="500000"/><a:blip r:embed="image"/></wp:inline></w:drawing></w:r>';
  const member = `<w:fldSimple w:instr="MERGEFIELD Member">${run('Bo')}</w:fldSimple>`;
  await chooseWord(
    page,
    wordFile(
      `${paragraph(logo)}${paragraph(run('Dear ') + member)}<w:sectPr><w:footerReference r:id="footer"/></w:sectPr>`,
      { image: PNG, footer: paragraph(FOOTER) },
    ),
  );
  await expect(field(page, 'Name')).toHaveValue('Fees');
  await keepAndUse(page);

  while (!(await button(page, 'Import PDF').isVisible())) await goBack(page);
  const pdf = await drawPdf(async (write, sheet, file) => {
    sheet.drawImage(await file.embedPng(PNG), { x: 420, y: 750, width: 100, height: 50 });
    write('Dear {{Member}}, your fee for the coming season is now due.', 60, 200);
    write(FOOTER, 60, 800, { size: 8 });
  });
  await choosePdf(page, pdf);
  await keepAndUse(page);
});
