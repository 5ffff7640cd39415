import { button, expect, field, fillIn, openTab, test } from '../support/app';
import { goBack, shownText } from '../support/applications';
import { exportedBackup, paragraphs, seed } from '../support/backup';
import { editorText } from '../support/editor';
import { cardCommand, exportLetter } from '../support/letters';
import { changeSetting } from '../support/settings';
import { strokesOf } from '../support/strokes';

async function newLetter(page) {
  await openTab(page, 'Letters');
  await button(page, 'Create your first letter').click();
  await button(page, 'Blank').click();
  await editorText(page).click();
}

test('a letter is stored once it is written, and can be deleted and brought back', async ({
  page,
}) => {
  await newLetter(page);
  await goBack(page);
  await newLetter(page);
  await page.keyboard.type('Dear landlord');
  await field(page, 'Title').fill('Notice');
  await goBack(page);
  await cardCommand(page, 'Notice', 'Delete');
  await button(page, 'Delete').click();
  await expect(button(page, 'Create your first letter')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Notice').click();
  await expect(editorText(page)).toHaveText('Dear landlord');
});

test('a table with a dashed 2 pt border and a list in a cell prints so', async ({ page }) => {
  await newLetter(page);
  await button(page, 'Insert table').click();
  await expect(editorText(page).locator('td, th')).toHaveCount(4);
  await button(page, 'Bulleted list').click();
  await expect(editorText(page).locator('td li')).toHaveCount(1);
  await editorText(page).pressSequentially('Apples\nPears');
  await button(page, 'Table options').click();
  await button(page, '2 pt').click();
  await button(page, 'Dashed').click();
  await button(page, 'Close').click();
  const { pages, OPS } = await exportLetter(page);
  const strokes = strokesOf(pages[0], OPS);
  expect(strokes.length).toBeGreaterThanOrEqual(6);
  for (const { width, dashed } of strokes)
    expect([dashed, Math.abs(width - 2) <= 0.25]).toEqual([true, true]);
  const rules = [
    ...new Set(strokes.filter(({ across }) => across).map(({ y }) => Math.round(y))),
  ].sort((a, b) => a - b);
  for (const word of ['Apples', 'Pears']) {
    const { y } = pages[0].items.find(({ text }) => text.includes(word));
    expect(y > rules[0] && y < rules[1]).toBe(true);
  }
  await expect(page.frameLocator('iframe[title="Document pages"]').locator('td li')).toHaveText([
    'Apples',
    'Pears',
  ]);
});

test('a letter written offline under the Japanese interface reads back from its PDF', async ({
  page,
  context,
}) => {
  await changeSetting(page, 'Interface language', '日本語');
  // As on a phone in airplane mode, the app's own files stay within reach.
  await context.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { get: () => false }),
  );
  await page.reload();
  await openTab(page, '手紙');
  await button(page, '最初の手紙を作成').click();
  await button(page, '白紙').click();
  await field(page, 'タイトル').fill('お礼状');
  await page.frameLocator('iframe:not([inert])').getByRole('textbox').click();
  await page.keyboard.insertText('拝啓、長野の高田様。日本の青山より西へ。');
  const pdf = await exportLetter(page, ['PDFを書き出す', 'PDFを保存']);
  expect(pdf.name).toBe('お礼状.pdf');
  expect(pdf.text.replace(/\s/g, '')).toBe('拝啓、長野の高田様。日本の青山より西へ。');
  expect(pdf.fonts.join()).toMatch(/NotoSansJP/);
});

test('unfilled placeholders are pointed out before export, and what fills them stays text', async ({
  page,
}) => {
  await seed(page, {
    letters: [
      { title: 'Offer', body: paragraphs('Dear {{First Name}}, see {{note}} and {{oops}') },
    ],
  });
  await openTab(page, 'Letters');
  await cardCommand(page, 'Offer', 'Export PDF');
  await expect(page.getByText('2 placeholders are not filled in: First Name, note')).toBeVisible();
  await expect(page.getByText('A brace is missing in: {{oops}')).toBeVisible();
  await button(page, 'Fill in').click();
  await fillIn(page, { 'First Name': '<b>$&</b>', note: '{{note}}' });
  await button(page, 'Done').click();
  await expect(page.getByText('not filled in')).toBeHidden();
  await goBack(page);
  await button(page, 'Offer').click();
  await editorText(page).press('End');
  await editorText(page).pressSequentially('.');
  expect((await exportLetter(page)).text).toContain('Dear <b>$&</b>, see {{note}} and');
  await expect(page.getByText('not filled in')).toBeHidden();
});

test('Save as template keeps the text, page and placeholders under a new category', async ({
  page,
}) => {
  await seed(page, {
    letters: [
      { title: 'Rent', layout: 'din5008', language: 'de', body: paragraphs('Hallo {{name}}') },
    ],
  });
  await openTab(page, 'Letters');
  await button(page, 'Rent').click();
  await button(page, 'Save as template').click();
  await field(page, 'Or a category of your own').fill('Flat');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved as the template “Rent”')).toBeVisible();
  await goBack(page);
  expect((await exportedBackup(page)).templates).toMatchObject([
    { name: 'Rent', category: 'Flat', layout: 'din5008', language: 'de', placeholders: ['name'] },
  ]);
});

test('a conflict copy says which text it holds, until it is kept', async ({ page }) => {
  const copy = (title, of) => ({ title, conflictOf: { id: 'original', field: of } });
  await seed(page, {
    letters: [copy('Offer', 'body'), copy('Acme – Engineer', 'notes'), copy('My CV', 'summary')],
  });
  await openTab(page, 'Letters');
  await expect(shownText(page, 'Notes on Acme – Engineer (conflict copy)')).toBeVisible();
  await expect(shownText(page, 'Summary of My CV (conflict copy)')).toBeVisible();
  await button(page, 'Offer (conflict copy)').click();
  await button(page, 'Keep').click();
  await goBack(page);
  await expect(button(page, 'Offer')).toBeVisible();
});
