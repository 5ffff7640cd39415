import { button, chooseFile, expect, field, fillIn, openTab, test } from '../support/app';
import { goBack } from '../support/applications';
import { exportedBackup, paragraphs, seed } from '../support/backup';
import { editorText } from '../support/editor';
import { cardCommand, exportLetter, openManager, startFrom } from '../support/letters';

test('an invoice keeps all its placeholders, and gets back what was left out', async ({ page }) => {
  await openManager(page);
  await startFrom(page, 'Invoice');
  await button(page, 'Use').click();
  await fillIn(page, { 'Invoice number': '2027-001', 'Due date': '31/02/2027' });
  await button(page, 'Create letter').click();
  await expect(page.getByText('Correct this date first: Due date')).toBeVisible();
  await expect(page.getByText(/^Enter a real date/)).toBeVisible();
  await field(page, 'Due date').fill('');
  await button(page, 'Create letter').click();
  await button(page, 'Keep as placeholders').click();
  const text = editorText(page);
  for (const label of ['Recipient’s address', 'Taxed amount', 'Your bank details'])
    await expect(text).toContainText(label);

  await button(page, 'Fill in').click();
  await expect(field(page, 'Invoice number')).toHaveValue('2027-001');
  await fillIn(page, { 'Item 1: Unit price': '90' });
  await field(page, 'Invoice number').fill('');
  await button(page, 'Done').click();
  await button(page, 'Leave them out').click();
  await expect(text).toContainText('Total$90.00');
  await expect(text).not.toContainText(/Tax (on|number)/);
  await button(page, 'Undo').last().click();
  await expect(text).toContainText('Your tax number');
});

test('hand edits outlast a second filling, and a template carries no answer', async ({ page }) => {
  await seed(page, {
    templates: [{ name: 'Offer', body: paragraphs('{{date}}', 'To {{company}}', '{{name}}') }],
  });
  await openManager(page);
  await button(page, 'Offer').click();
  await fillIn(page, { company: 'Acme', name: 'Ann' });
  await button(page, 'Create letter').click();
  await editorText(page).getByText('Ann').click();
  await editorText(page).press('End');
  await editorText(page).pressSequentially('ika\nPS');
  await button(page, 'Fill in').click();
  await expect(page.getByText(/changed by hand.*: name/)).toBeVisible();
  await fillIn(page, { date: '2027-03-02' });
  await button(page, 'Done').click();
  await expect(editorText(page)).toHaveText(/(2 March|March 2,) 2027To AcmeAnnikaPS/);
  await button(page, 'Save as template').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved as the template “Offer”')).toBeVisible();
  await goBack(page);
  await goBack(page);
  const { templates } = await exportedBackup(page);
  expect(JSON.stringify(templates)).not.toMatch(/Acme|Ann|March/);
  expect(templates.map(({ placeholders }) => placeholders)).toEqual(
    Array(2).fill(['date', 'company', 'name']),
  );
});

test('a typed letter is offered its parts for DIN, and a damaged logo is explained in the sheet', async ({
  page,
}) => {
  const lines = ['Nord GmbH', 'Hafenweg 4', '20457 Hamburg', 'Hallo,', 'Viele Grüße', 'Anna'];
  await seed(page, { letters: [{ title: 'Typed', body: paragraphs(...lines) }] });
  await openTab(page, 'Letters');
  await button(page, 'Typed').click();
  await button(page, 'Page layout').click();
  await button(page, 'DIN 5008 B').click();
  await chooseFile(page, button(page, 'Choose image: Logo'), {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from('\x89PNG\r\n\x1a\ncut', 'latin1'),
  });
  await expect(page.getByRole('dialog').getByRole('alert')).toBeInViewport();
  await page.waitForTimeout(500);
  await button(page, 'Done').click();
  await button(page, 'Export PDF').click();
  await expect(page.getByText('Nord GmbH · Hafenweg 4 · 20457 Hamburg')).toBeVisible();
  await page.waitForTimeout(1500);
  await button(page, 'Use these parts').click();
  await expect(
    page.frameLocator('iframe[title="Document pages"]').locator('.window'),
  ).toContainText('20457 Hamburg');
  await goBack(page);
  await button(page, 'Page layout').click();
  await button(page, 'US block').click();
  await button(page, 'Done').click();
  expect((await exportLetter(page)).pages[0].width).toBeCloseTo(612, 0);
});

test('a wrong field name holds back only itself, and a filter ends with its category', async ({
  page,
}) => {
  await seed(page, {
    templates: [
      { name: 'Dues', category: 'Club', body: paragraphs('{{fee}}') },
      { name: 'Bill', category: 'Invoice' },
    ],
  });
  await openManager(page);
  await cardCommand(page, 'Dues', 'Edit');
  await button(page, 'Fields').click();
  await button(page, 'fee').click();
  await fillIn(page, { Label: 'Yearly fee', 'Placeholder name': 'no good' });
  await button(page, 'Close').click();
  await expect(button(page, 'Yearly fee')).toContainText('{{fee}}');
  await button(page, 'Close').click();
  await goBack(page);
  await button(page, 'Club').click();
  await expect(button(page, 'Bill')).toBeHidden();
  await cardCommand(page, 'Dues', 'Delete');
  await button(page, 'Delete').click();
  await expect(button(page, 'Bill')).toBeVisible();
});
