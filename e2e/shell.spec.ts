import { expect, openTab, test } from './support/app';

test('each of the five tabs opens', async ({ page }) => {
  for (const name of ['Résumés', 'Applications', 'Letters', 'Dashboard', 'Settings']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});

test('a second tab says so, and takes over when the first closes', async ({ page, context }) => {
  await expect(page.getByRole('tablist')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByRole('tablist')).toBeVisible();
});
