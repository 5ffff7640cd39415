import AxeBuilder from '@axe-core/playwright';
import { bullets, doc } from '../../src/testing/richText';
import { button, download, expect, field, fillIn, pickFromMenu, test } from '../support/app';
import { editorText } from '../support/editor';
import { readPdf } from '../support/pdf';
import { addEntry, entryNames, openResume } from '../support/resumes';

async function savedPdf(page) {
  await button(page, 'Preview').click();
  return readPdf((await download(page, button(page, 'Save PDF'))).bytes);
}

const expectAccessible = async page =>
  expect(
    (await new AxeBuilder({ page }).exclude('iframe').withTags(['wcag2a', 'wcag2aa']).analyze())
      .violations,
  ).toEqual([]);

test('a graduate adds sections, moves an entry into one, and prints them', async ({ page }) => {
  await openResume(page, { personal: { fullName: 'Maya Chen' } }, [
    { title: 'Tutor', organisation: 'Read Ahead', employmentType: 'partTime' },
    { title: 'Analyst', organisation: 'Acme' },
  ]);
  const addSection = async (name, values) => {
    await pickFromMenu(page, 'Add section', name);
    await fillIn(page, values);
    await button(page, 'Done').click();
  };
  await addSection('Awards', { 'Award or scholarship': 'Goldwater Scholarship', Date: 'Apr 2025' });
  await addSection('Publications', { Title: 'Soil carbon', DOI: '10.1000/182' });

  await pickFromMenu(page, 'Add section', 'References');
  await addEntry(page, 'Add to References', { Name: 'Dr Private', Phone: '555 0100' });
  await page.getByRole('checkbox', { name: 'Available on request' }).click();

  await pickFromMenu(page, 'Add section', 'Your own section');
  await button(page, 'Create section').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await field(page, 'Printed heading').fill('Memberships');
  await button(page, 'List').click();
  await expectAccessible(page);
  await button(page, 'Create section').click();
  await fillIn(page, { Item: 'Sigma Xi', Detail: 'associate member' });
  await button(page, 'Done').click();

  await button(page, 'Experience').click();
  await pickFromMenu(page, 'Actions for Tutor', 'Move to another section');
  const volunteering = button(page.getByRole('dialog'), 'Volunteering');
  await expect(volunteering).toContainText('not printed there: Employment type');
  await volunteering.click();
  await expect
    .poll(async () => (await entryNames(page)).slice(0, 2))
    .toEqual(['Analyst', 'Goldwater Scholarship']);
  await button(page, 'Volunteering').click();
  await button(page, 'Tutor').click();
  await expect(page.getByText('They are kept, but not printed.')).toBeVisible();
  await button(page, 'Done').click();

  await pickFromMenu(page, 'Awards options', 'Delete section');
  await expect(button(page, 'Awards')).toBeHidden();
  await button(page, 'Undo').last().click();
  await expect(button(page, 'Awards')).toContainText('Goldwater');

  const { text } = await savedPdf(page);
  expect(text).toMatch(
    /Analyst.*Awards.*Goldwater.*Apr 2025.*Publications.*Soil carbon.*DOI:\s*10.1000\/182.*Memberships.*Sigma Xi.*associate member.*Volunteering.*Read Ahead.*Tutor.*References are available on request/s,
  );
  expect(text).not.toMatch(/Private|555|Part-time/);
});

test('bullets are hidden, moved and indented by touch, and a hidden one waits out an edit', async ({
  page,
}) => {
  await openResume(page, {}, [
    { title: 'Analyst', description: doc(bullets('Alpha', 'Secret', 'Gamma', 'Delta')) },
  ]);
  await button(page, 'Experience').click();
  await pickFromMenu(page, 'Actions for Analyst', 'Arrange bullets');
  for (const name of ['Hide Secret', 'Delta', 'Move up', 'Move up', 'Indent', 'Gamma', 'Delete'])
    await button(page, name).click();
  await expect(button(page, 'Gamma')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, 'Gamma')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(button(page, 'Analyst')).toContainText('1 bullet hidden');

  await button(page, 'Analyst').click();
  const editor = editorText(page, 'Description');
  await expect(editor.locator('li li')).toHaveText('Delta');
  await expect(editor).not.toContainText('Secret');
  await editor.getByText('Alpha').click();
  await page.keyboard.type('\nSecond');
  await expect(editor.locator('li')).toHaveCount(4);
  await button(page, 'Arrange bullets (1 hidden)').click();
  const eyes = page.getByRole('button', { name: /^(Hide|Show) (?!pages)/ });
  await expect
    .poll(() => eyes.evaluateAll(all => all.map(eye => eye.ariaLabel)))
    .toEqual(['Hide Alpha', 'Hide Second', 'Hide Delta', 'Show Secret', 'Hide Gamma']);
  await button(page, 'Hide Gamma').click();
  await button(page, 'Done').click();
  await expect(editor).not.toContainText('Gamma');
  await button(page, 'Done').click();

  const { text } = await savedPdf(page);
  expect(text).toMatch(/Alpha.*Second.*Delta/s);
  expect(text).not.toMatch(/Secret|Gamma/);
});
