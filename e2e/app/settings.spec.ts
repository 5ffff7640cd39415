import { button, expect, field, openTab, test } from '../support/app';
import { exportedBackup, seed } from '../support/backup';
import { changeSetting } from '../support/settings';

test('the language and date format reach open screens at once, and outlast a restart', async ({
  page,
}) => {
  await seed(page, { applications: [{ company: 'Acme' }] });
  await openTab(page, 'Applications');
  await expect(button(page, 'Acme')).toContainText('Updated 18 Mar 2024');
  await changeSetting(page, 'Date format', /^\d{4}-12-31$/);
  await openTab(page, 'Applications');
  await expect(button(page, 'Acme')).toContainText('Updated 2024-03-18');
  await changeSetting(page, 'Date format', 'Follows the interface language');
  await changeSetting(page, 'Interface language', '日本語');
  await openTab(page, '応募');
  await expect(button(page, 'Acme')).toContainText('2024年3月18日');
  await page.reload();
  await openTab(page, '設定');
  await expect(button(page, '表示言語')).toContainText('日本語');
});

test.describe('on a Mexican device', () => {
  test.use({ locale: 'es-MX' });

  test('the first start is in Spanish, with Letter paper', async ({ page }) => {
    await page.getByRole('tab').last().click();
    await expect(button(page, 'Idioma del corrector')).toContainText('Español');
    await expect(button(page, 'Tamaño de papel predeterminado')).toContainText(/Carta|Letter/);
  });
});

test('a new résumé takes the default paper size', async ({ page }) => {
  await changeSetting(page, 'Default paper size', 'Letter');
  await openTab(page, 'Résumés');
  await button(page, 'New').click();
  await field(page, 'Title').fill('CV');
  await button(page, 'Back').click();
  expect((await exportedBackup(page)).resumes).toMatchObject([{ paperSize: 'letter' }]);
});
