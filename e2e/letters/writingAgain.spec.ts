import { starters } from '../../src/documents/starters/en';
import { starterBody } from '../../src/documents/starters/starterBody';
import { button, expect, field, fillIn, openTab, pickFromMenu, test } from '../support/app';
import { exportedBackup, paragraphs, seed } from '../support/backup';
import { cardCommand, exportLetter, openManager } from '../support/letters';
import { sign } from '../support/signature';

const IBAN = 'IBAN DE02 1203 0000 0000 2020 51';

test('next month’s invoice takes six taps, and other letters know the sender and the client', async ({
  page,
}) => {
  test.slow();
  const templates = [starters.letters.invoice, starters.letters.coverExperienced].map(
    ({ name, text }) => ({
      ...starters.page,
      name,
      language: 'en',
      body: starterBody(text, starters.labels, 'en'),
    }),
  );
  await seed(page, { templates });
  await openManager(page);
  await cardCommand(page, 'Invoice', 'Use');
  await expect(field(page, 'Invoice number')).toHaveValue(/^\d{4}-001$/);
  await fillIn(page, {
    Company: 'Acme Ltd',
    'Recipient’s address': '1 Mill Lane\nLeeds LS1 4AP',
    'Invoice number': 'R-041',
    'Item 1: Description': 'Design work',
    'Item 1: Quantity': '10',
    'Item 1: Unit price': '80',
    'Your name': 'Ada Okafor',
    'Your address': '7 High Street\nYork YO1 8AA',
    'Your email': 'ada@example.com',
    'Your bank details': IBAN,
  });
  await expect(page.getByRole('checkbox', { name: 'Save as a sender' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Save as a sender' }).scrollIntoViewIfNeeded();
  await button(page, 'Create letter').click();
  await button(page, 'Leave them out').click();
  await button(page, 'Page layout').click();
  await button(page, 'Details of Ada Okafor').click();
  await expect(field(page, 'Footer, column 3')).toHaveValue(IBAN);
  await expect(field(page, 'Footer, column 1')).toHaveValue(/Street\nYork/);
  await button(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await openTab(page, 'Résumés');

  await openTab(page, 'Letters');
  await cardCommand(page, 'Invoice – Acme Ltd', 'Write again');
  await fillIn(page, { 'Item 1: Quantity': '12' });
  await button(page, 'Create letter').click();
  const pdf = await exportLetter(page);
  expect(pdf.text).toMatch(/Acme Ltd[^]*Invoice R-042[^]*Design work[^]*960\.00/);
  const [{ items }] = pdf.pages;
  expect(
    items
      .filter(({ y }) => y > 700)
      .map(({ text }) => text)
      .join(' '),
  ).toMatch(/Ada Okafor.*ada@example\.com.*IBAN/);
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await page.getByRole('searchbox', { name: 'Search letters' }).fill('r-042');
  await expect(button(page, 'Invoice – Acme Ltd')).toHaveCount(1);
  await cardCommand(page, 'Invoice – Acme Ltd', 'Duplicate');
  await page.getByRole('searchbox', { name: 'Search letters' }).fill('');
  await expect(button(page, 'Copy of Invoice – Acme Ltd')).toContainText('R-043');
  await cardCommand(page, 'Copy of Invoice – Acme Ltd', 'Write again');
  await fillIn(page, { 'Invoice number': 'R-041' });
  await expect(page.getByText('This number has been used before.')).toBeVisible();
  await button(page, 'Create letter').click();
  await expect(button(page, 'Export PDF')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText(/Used twice: R-041/)).toBeVisible();
  await button(page, 'Leave as it is').click();
  await expect(page.getByText(/Used twice/)).toBeHidden();

  await button(page, 'Senders').click();
  await button(page, 'Ada Okafor').click();
  await fillIn(page, { 'Short name': 'Me' });
  await button(page, 'Draw signature').click();
  await sign(page);
  await button(page, 'Use signature').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Done').click();
  await button(page, 'Back').click();

  await button(page, 'Templates').click();
  await cardCommand(page, templates[1].name, 'Use');
  await button(page, 'Acme Ltd').click();
  await expect(field(page, 'Recipient’s address')).toHaveValue('1 Mill Lane\nLeeds LS1 4AP');
  await pickFromMenu(page, 'Sender', 'Someone else');
  await expect(field(page, 'Your name')).toHaveValue('');
  await button(page, 'Sender').click();
  await page.getByRole('dialog').getByText('Me', { exact: true }).click();
  await expect(field(page, 'Your name')).toHaveValue('Ada Okafor');
  await button(page, 'Create letter').click();
  await button(page, 'Leave them out').click();
  await button(page, 'Save as template').click();
  await fillIn(page, { Name: 'To share' });
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await exportLetter(page)).pages[0].images).toBe(1);
  for (let step = 0; step < 3; step++) await button(page, 'Back').click();

  const backup = await exportedBackup(page);
  expect(backup.senders).toMatchObject([
    { name: 'Me', bank: IBAN, signatureUri: expect.any(String) },
  ]);
  const shared = backup.templates.find(({ name }) => name === 'To share');
  expect(JSON.stringify(shared)).not.toMatch(/Okafor|Acme|signatureUri/);
});

test('a letter written again asks before it names the person of the last one', async ({ page }) => {
  await seed(page, {
    templates: [{ name: 'Praise', body: paragraphs('{{person}}', '{{Story}}') }],
  });
  await openManager(page);
  await cardCommand(page, 'Praise', 'Use');
  await fillIn(page, { person: 'Mia Chen', Story: 'Mia won a prize.' });
  await button(page, 'Create letter').click();
  await button(page, 'Write again').click();
  await expect(field(page, 'Story')).toHaveValue('Mia won a prize.');
  await fillIn(page, { person: 'Leo Park' });
  await button(page, 'Create letter').click();
  await expect(page.getByRole('dialog')).toContainText('Still mentions “Mia”');
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await fillIn(page, { Story: '' });
  await button(page, 'Create letter').click();
  const { name, text } = await exportLetter(page);
  expect([name, text.trim()]).toEqual(['Praise – Leo Park.pdf', 'Leo Park']);
});

test('a tall footer is on every page, below the text', async ({ page }) => {
  const footer = [
    'FOOT WWW & <b>Söhne</b> Maschinenbau GmbH\nFOOT 2\nFOOT 3\nFOOT 4\nFOOT 5\nFOOT 6\nFOOT 7',
    '',
    'FOOT 東京都千代田区',
  ];
  const body = paragraphs(...Array.from({ length: 50 }, (_, index) => `BODY ${index}`));
  await seed(page, { letters: [{ title: 'Long', layout: 'din5008', body, footer }] });
  await openTab(page, 'Letters');
  await button(page, 'Long').click();
  const { pages } = await exportLetter(page);
  expect(pages.length).toBeGreaterThan(1);
  for (const { text, items } of pages) {
    const heights = word => items.filter(item => item.text.includes(word)).map(({ y }) => y);
    expect(text).toMatch(/& <b>Söhne<\/b>[^]*東京都/);
    expect(Math.max(...heights('BODY')) + 12).toBeLessThan(Math.min(...heights('FOOT')));
  }
});
