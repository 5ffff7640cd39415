import { button, expect, field, openTab, test } from '../support/app';
import { createApplication, goBack, shownText } from '../support/applications';
import { exportedBackup } from '../support/backup';

const rate = (page, name) => page.getByRole('group').filter({ hasText: name });
const figure = (page, name) => page.getByRole('img', { name, exact: true });

test('a fresh install has no data, and every list offers to create some', async ({ page }) => {
  for (const tab of ['Résumés', 'Applications', 'Letters', 'Dashboard']) {
    await openTab(page, tab);
    await expect(page.getByRole('button', { name: /^Create your first / })).toBeVisible();
  }
  expect(
    Object.values(await exportedBackup(page))
      .filter(Array.isArray)
      .flat(),
  ).toEqual([]);
});

test('the empty dashboard creates an application, and a draft gives no rates', async ({ page }) => {
  await openTab(page, 'Dashboard');
  await button(page, 'Create your first application').click();
  await field(page, 'Company').fill('Acme');
  await field(page, 'Role').fill('Engineer');
  await goBack(page);
  await expect(figure(page, 'Draft: 1')).toBeVisible();
  await expect(shownText(page, '—')).toHaveCount(2);
});

test('Draft, Sent, Interview and Rejected give 33 % and 67 %', async ({ page }) => {
  await page.clock.setFixedTime('2025-03-19T10:00:00Z');
  await openTab(page, 'Dashboard');
  for (const status of ['Draft', 'Sent', 'Interview', 'Rejected']) {
    await createApplication(page, `${status} Ltd`, 'Engineer');
    await button(page, status).click();
    await goBack(page);
  }
  await openTab(page, 'Dashboard');
  await expect(rate(page, 'Interview rate')).toContainText('33 %');
  await expect(rate(page, 'Response rate')).toContainText('67 %');
  for (const name of [
    'Draft: 1',
    'Sent: 1',
    'Interview: 1',
    'Rejected: 1',
    'Accepted: 0',
    'Week of 17 Mar 2025: 1',
  ])
    await expect(figure(page, name)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Week of / })).toHaveCount(12);
});
