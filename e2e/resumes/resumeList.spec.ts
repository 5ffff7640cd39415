import { button, expect, field, fillIn, openTab, pickFromMenu, test } from '../support/app';
import { exportedBackup, seed } from '../support/backup';
import { addEntry, entryNames, openResume } from '../support/resumes';

test('a fresh install has no résumé, and offers to create or import one', async ({ page }) => {
  await expect(page.getByText('No résumés yet')).toBeVisible();
  await expect(button(page, 'Import résumé')).toBeVisible();
  await button(page, 'Create your first résumé').dblclick();
  await fillIn(page, { Title: 'For Berlin', 'Target position': 'Product manager' });
  await button(page, 'Back').click();
  await expect(button(page, 'For Berlin')).toContainText(/Product manager.*Classic · Updated /);
  await expect(page.getByRole('button', { name: /^Actions for / })).toHaveCount(1);
});

test('a duplicate has both entries, and editing it leaves the original alone', async ({ page }) => {
  await button(page, 'New').click();
  await fillIn(page, { Title: 'Backend' });
  await addEntry(page, 'Add experience', { Position: 'Engineer', Employer: 'Acme' });
  await addEntry(page, 'Add experience', { Position: 'Intern', Employer: 'Globex' });
  await button(page, 'Back').click();

  await pickFromMenu(page, 'Actions for Backend', 'Duplicate');
  await button(page, 'Copy of Backend').click();
  await button(page, 'Experience').click();
  await expect.poll(() => entryNames(page)).toEqual(['Engineer', 'Intern']);
  await button(page, 'Engineer').click();
  await field(page, 'Position').fill('Architect');
  await button(page, 'Done').click();
  await expect.poll(() => entryNames(page)).toEqual(['Architect', 'Intern']);
  await button(page, 'Back').click();

  await button(page, 'Backend').click();
  await button(page, 'Experience').click();
  await expect.poll(() => entryNames(page)).toEqual(['Engineer', 'Intern']);
});

test('deleting asks first', async ({ page }) => {
  await seed(page, { resumes: [{ title: 'Old' }, { title: 'Kept' }] });
  await openTab(page, 'Résumés');
  await pickFromMenu(page, 'Actions for Old', 'Delete');
  await button(page, 'Cancel').click();
  await pickFromMenu(page, 'Actions for Old', 'Delete');
  await button(page.getByRole('dialog', { name: 'Delete “Old”?' }), 'Delete').click();
  await expect(button(page, 'Old')).toBeHidden();
  expect((await exportedBackup(page)).resumes.map(({ title }) => title)).toEqual(['Kept']);
});

for (const width of [390, 1280]) {
  test(`at ${width} wide, Preview leads to the themes, the pages and Save PDF`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await openResume(page, { personal: { fullName: 'Ada Byron' } });
    await button(page, 'Preview').click();
    await expect(button(page, 'Save PDF')).toBeVisible();
    await expect(page.getByText('Page 1 of 1')).toBeVisible();
    for (const name of ['Classic', 'Modern', 'Minimalist', 'Skin', 'Pink'])
      await expect(button(page, name)).toBeVisible();
    await button(page, 'Pink').click();
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await expect(button(page, 'Seeded')).toContainText('Pink');
  });
}
