import AxeBuilder from '@axe-core/playwright';
import {
  button,
  chooseFile,
  download,
  expect,
  field,
  fillIn,
  openTab,
  pickFromMenu,
  test,
} from '../support/app';
import { paragraphs, seed } from '../support/backup';
import { editorText } from '../support/editor';
import { readPdf } from '../support/pdf';
import { entryNames, openResume, printedPages } from '../support/resumes';

const WIDE = { width: 1280, height: 900 };

async function savedPdf(page) {
  await button(page, 'Preview').click();
  return readPdf((await download(page, button(page, 'Save PDF'))).bytes);
}

test('what is hidden or reordered stays so in the copy and its PDF', async ({ page }) => {
  await openResume(page, { personal: { fullName: 'Ada Byron', phone: '555 0100' } }, [
    { title: 'Engineer' },
    { section: 'education', title: 'Mathematics' },
    { section: 'project', title: 'Secret' },
    { section: 'language', title: 'Klingon' },
  ]);
  for (const name of [
    'Personal',
    'Hide Phone',
    'Projects',
    'Hide Secret',
    'Languages',
    'Experience',
  ])
    await button(page, name).click();
  await pickFromMenu(page, 'Languages options', 'Hide section');
  await pickFromMenu(page, 'Experience options', 'Rename heading');
  await field(page, 'Printed heading').fill('Career');
  await button(page, 'Done').click();
  await pickFromMenu(page, 'Printed order of sections', 'Move Education up');
  await button(page, 'Done').click();
  await button(page, 'Back').click();

  await pickFromMenu(page, 'Actions for Seeded', 'Duplicate');
  await button(page, 'Open the copy').click();
  await button(page, 'Projects').click();
  await expect(button(page, 'Show Secret')).toBeVisible();
  const { text } = await savedPdf(page);
  expect(text).toMatch(/Education.*Mathematics.*Career.*Engineer/is);
  expect(text).not.toMatch(/Projects|Secret|Languages|Klingon|555/i);
});

test('a German résumé prints in German under any interface', async ({ page }) => {
  await page.setViewportSize(WIDE);
  await openResume(page, {}, [{ title: 'Entwicklerin', startDate: '2023', current: true }]);
  await button(page, 'Title and language').click();
  await pickFromMenu(page, 'Résumé language', 'Deutsch');
  await button(page, 'Edit personal details').click();
  await fillIn(page, { 'Date of birth': '3 Nov 1990' });
  await button(page, 'Done').click();
  await expect(printedPages(page)).toContainText(/Geburtsdatum.*03\.11\.1990/s);
  await button(page, 'Personal').click();
  await button(page, 'Hide Date of birth').click();
  await expect(printedPages(page)).not.toContainText('Geburtsdatum');

  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await pickFromMenu(page, 'Interface language', 'Français');
  await page.getByRole('tab').first().click();
  await button(page, 'Seeded').click();
  await expect(page.frameLocator('iframe:not([inert])').locator('body')).toContainText(
    /Berufserfahrung.*heute/s,
  );
});

test('entries are copied from another résumé', async ({ page }) => {
  await seed(page, {
    resumes: [{ title: 'Full' }, { title: 'Short' }, { title: 'Other' }],
    entries: [{ title: 'A' }, { title: 'B' }, { title: 'C', hidden: true }],
  });
  await openTab(page, 'Résumés');
  await button(page, 'Short').click();
  await button(page, 'Experience').click();
  await pickFromMenu(page, 'Experience options', 'Copy from another résumé');
  await button(page, 'Full').click();
  for (const name of ['C', 'A']) await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Copy entries').click();
  await expect.poll(() => entryNames(page)).toEqual(['A', 'C']);
  await expect(button(page, 'Hide C')).toBeVisible();
});

test('a conflict copy is named as such until it is kept', async ({ page }) => {
  const conflictOf = { id: 'original', field: 'description' };
  await openResume(page, {}, [{ title: 'Lead', hidden: true, conflictOf }]);
  await button(page, 'Experience').click();
  await button(page, 'Lead (conflict copy)').click();
  await button(page, 'Keep as an entry').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Hide Lead')).toBeVisible();
});

test('each piece of advice opens its field', async ({ page }) => {
  await openResume(page, { personal: { fullName: 'Ada' } }, [
    { title: 'Lead' },
    { section: 'certification', title: 'CKA', endDate: '2020-01' },
  ]);
  await page.getByRole('button', { name: 'more tips' }).click();
  for (const [advice, input] of [
    ['Give an email or phone number', field(page, 'Email')],
    ['“Lead” has no start date', field(page, 'Start date')],
    ['“Lead” has no description', editorText(page, 'Description')],
    ['“CKA” has expired', field(page, 'Expiry date')],
  ]) {
    await button(page, advice).click();
    await expect(input).toBeFocused();
    await button(page, 'Done').click();
  }
});

test('a last page of five lines is offered Fit to one page, also where no preview is shown', async ({
  page,
}) => {
  const lines = count => Array.from({ length: count }, (_, index) => `Line ${index + 1}`);
  const open = count =>
    openResume(page, { personal: { fullName: 'Ada', email: 'ada@example.com' } }, [
      { title: 'Lead', startDate: '2020', description: paragraphs(...lines(count)) },
    ]);
  await open(90);
  const [first] = (await savedPdf(page)).pages;
  await page.reload();
  await open(first.text.match(/Line/g).length + 5);
  await button(page, 'The second page is almost empty. Fit to one page').click();
  await button(page, 'Preview').click();
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
});

test('a photo is added, duplicated, hidden, removed and brought back', async ({ page }) => {
  await page.setViewportSize(WIDE);
  await openResume(page, { personal: { fullName: 'Ada' } });
  const photo = printedPages(page).locator('.page img');
  const buffer = await page.screenshot();
  await button(page, 'Add photo').click();
  await chooseFile(page, button(page, 'Choose from library'), {
    name: 'me.png',
    mimeType: 'image/png',
    buffer,
  });
  await button(page, 'Use photo').click();
  await expect(photo).toHaveCount(1);

  await button(page, 'Back').click();
  await pickFromMenu(page, 'Actions for Seeded', 'Duplicate');
  await button(page, 'Copy of Seeded').waitFor();
  await page.reload();
  await button(page, 'Copy of Seeded').click();
  await expect(photo).toHaveCount(1);
  await pickFromMenu(page, 'Change photo', 'Hide photo');
  await expect(photo).toHaveCount(0);
  await pickFromMenu(page, 'Change photo', 'Show photo');
  await expect(photo).toHaveCount(1);
  await pickFromMenu(page, 'Change photo', 'Remove photo');
  await expect(photo).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(photo).toHaveCount(1);
});

test('the editor and its forms pass the accessibility rules', async ({ page }) => {
  await openResume(page, { personal: { fullName: 'Ada' } }, [{ title: 'A' }, { title: 'B' }]);
  for (const steps of [
    ['Title and language', 'Personal', 'Experience'],
    ['A', 'More'],
    ['Calendar for Start date', 'Day', '2024', 'May 2024'],
    ['Close', 'Done', 'Add skills'],
  ]) {
    for (const name of steps) await button(page, name).click();
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
  }
});
