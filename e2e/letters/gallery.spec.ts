import { button, expect, field, fillIn, openTab, test } from '../support/app';
import { goBack } from '../support/applications';
import { exportedBackup, paragraphs, seed } from '../support/backup';
import { editorText } from '../support/editor';
import { cardCommand, startFrom } from '../support/letters';

const cards = page => page.getByRole('button', { name: /^Actions for / });

test('a letter starts from the gallery, and the manager follows its use and acts on several', async ({
  page,
}) => {
  test.slow();
  await seed(page, {
    templates: ['Rent', 'Dues', 'Thanks', 'Minutes', 'Offer', 'Notice', 'Oldest'].map(
      (name, index) => ({
        name,
        category: index === 1 ? 'Club' : 'Other',
        body: paragraphs(`${name} for {{who}}`),
        updatedAt: `${2020 - index}-01-01T00:00:00Z`,
      }),
    ),
  });
  await openTab(page, 'Letters');
  await button(page, 'New').click();
  for (const name of ['Rent', 'General letter'])
    await expect(button(page, name).locator('img')).toBeAttached({ timeout: 60_000 });
  await expect(button(page, 'General letter')).toBeInViewport();
  await button(page, 'Show more (4)').click();
  await button(page, 'Oldest').click();
  await fillIn(page, { who: 'Ada' });
  await button(page, 'Create letter').click();
  await expect(editorText(page)).toHaveText('Oldest for Ada');
  await goBack(page);

  await button(page, 'Templates').click();
  await expect(cards(page).first()).toHaveAccessibleName('Actions for Oldest');
  await expect(cards(page).nth(5)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Club')).toBeInViewport({ ratio: 1 });
  await page.waitForTimeout(3000);
  await button(page, 'Select').click();
  for (const name of ['Rent', 'Thanks']) await button(page, name).click();
  await button(page, 'Category').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Club' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Club').click();
  await expect(cards(page)).toHaveCount(3);
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await expect(page.getByRole('heading', { name: '3 selected' })).toBeVisible();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(cards(page)).toHaveCount(4);
  await button(page, 'Undo').click();
  await expect(cards(page)).toHaveCount(7);

  await cardCommand(page, 'Rent', 'Mail merge');
  await expect(page.getByRole('button', { name: /^Choose CSV/ })).toBeVisible();
  await goBack(page);

  await startFrom(page, 'Cancellation', 'Deutsch');
  await button(page, 'Preview').click();
  await expect(
    page.frameLocator('iframe[title="Document pages"]').getByText(/hiermit kündige ich/),
  ).toBeVisible();
  await goBack(page);
  // A phone's browser lowers the window for its keyboard.
  await editorText(page).getByText('Mit freundlichen').click();
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(field(page, 'Name')).not.toBeInViewport();
  await page.setViewportSize({ width: 390, height: 844 });
  await goBack(page);
  await goBack(page);
  expect((await exportedBackup(page)).templates).toHaveLength(7);
});
