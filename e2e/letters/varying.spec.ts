import { PACE } from '../../src/utils/pace';
import { button, expect, fillIn, test } from '../support/app';
import { paragraphs, seed } from '../support/backup';
import { editorText } from '../support/editor';
import { cardCommand, exportLetter, openManager } from '../support/letters';

test('a template that varies and adds up is made by touch, and answered in the form', async ({
  page,
}) => {
  const body = paragraphs('Start', 'Thanks to', 'Pay soon.', 'Due');
  await seed(page, { templates: [{ name: 'Dues', language: 'en', body }] });
  await openManager(page);
  await cardCommand(page, 'Dues', 'Edit');
  const text = editorText(page);
  async function insertAfter(words, kind, typed = ' ') {
    await text.getByText(words).click({ position: { x: 2, y: 8 } });
    await text.press('End');
    await text.pressSequentially(typed);
    await button(page, 'Insert field').click();
    await button(page, kind).click();
  }
  async function add(values) {
    await fillIn(page, values);
    await button(page, 'Add field').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await insertAfter('Start', 'Greeting');
  await expect(text).toContainText('Start Greeting');
  await insertAfter('Thanks to', 'Choice');
  await add({
    'Field name': 'Who',
    'Option 1': 'she',
    'Option 2': 'he',
    'Wording of option 1': 'her',
  });
  await expect(text).toContainText('her / he');
  await insertAfter('Pay soon.', 'Optional paragraph', '');
  await add({ 'Field name': 'Reminder' });
  await expect(text).toContainText('ReminderPay soon.');
  // From here on typing never seems to pause, and the field's sheet must still keep every edit.
  await page.evaluate(pause => {
    const later = window.setTimeout;
    window.setTimeout = (run, delay, ...rest) =>
      later(run, delay === pause ? 60_000 : delay, ...rest);
    window.resumePauses = () => (window.setTimeout = later);
  }, PACE.surroundings.pause);
  await insertAfter('Due', 'Deadline');
  await add({ 'Field name': 'Pay by' });
  await expect(text).toContainText('Due Pay by');
  await text.pressSequentially(' from {{date}}');
  await button(page, 'Insert field').click();
  await button(page, 'Items and totals').click();
  await expect(text).toContainText('Subtotal');
  await text.getByText('her / he').click();
  await fillIn(page, { 'Wording of option 2': 'him', Hint: 'The donor' });
  await button(page, 'Done').click();
  await expect(text).toContainText(/her \/ him[^]*Subtotal/);
  await page.evaluate(() => window.resumePauses());

  await button(page, 'Use').click();
  await button(page, 'Ms.').click();
  await fillIn(page, { Surname: 'Lee', date: '2027-03-01' });
  await button(page, 'he').click();
  await expect(page.getByText('The donor')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Reminder' }).click();
  await fillIn(page, {
    'Item 1: Description': 'Fee',
    'Item 1: Quantity': '3',
    'Item 1: Unit price': '0.1o',
    'Item 1: Tax': '10',
  });
  await button(page, 'Create letter').click();
  await expect(page.getByText('Correct this number first: Unit price')).toBeVisible();
  await fillIn(page, { 'Item 1: Unit price': '19.99' });
  await button(page, 'Add item').click();
  await fillIn(page, { 'Item 2: Description': 'Badge', 'Item 2: Unit price': '5' });
  await button(page, 'EUR').click();
  await button(page, 'Create letter').click();
  await expect(text).toContainText(/Dear Ms\. LeeThanks to himDue (15 March|March 15,) 2027/);
  const { pages } = await exportLetter(page);
  expect(pages[0].text.replace(/\s+/g, ' ')).toMatch(
    /Fee 3 €19.99 10% €59.97 Badge 1 €5.00 10% €5.00.*€6.50 Total €71.47/,
  );
});
