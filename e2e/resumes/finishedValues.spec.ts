import { button, expect, field, fillIn, openTab, pickFromMenu, test } from '../support/app';
import { startFrom } from '../support/letters';
import { createApplication, goBack } from '../support/applications';
import { exportedBackup, paragraphs, seed } from '../support/backup';
import { editorText } from '../support/editor';
import { choosePdf, drawPdf } from '../support/pdfImport';
import { addEntry, entryNames, openResume } from '../support/resumes';

/** Long enough for the autosave to run. */
const pause = page => page.waitForTimeout(700);

async function typeSlowly(page, name, ...parts) {
  await field(page, name).clear();
  for (const part of parts) {
    await field(page, name).pressSequentially(part);
    await pause(page);
  }
}

test('half-typed and wrong values stay out of the record, and hold nothing else back', async ({
  page,
}) => {
  await openResume(page, {}, [{ title: 'Lead', startDate: '2018-06' }]);
  await button(page, 'Experience').click();
  await button(page, 'Lead').click();
  await typeSlowly(page, 'Start date', '6/31', '/2018');
  await fillIn(page, { Employer: 'Acme' });
  await button(page, 'Done').click();
  await button(page, 'Edit personal details').click();
  await button(page, 'More').click();
  await fillIn(page, { 'Date of birth': '31.02.1990', 'Full name': 'Ada Byron' });
  await button(page, 'Done').click();
  await expect(button(page, '“Date of birth” needs correcting')).toBeVisible();
  await expect(button(page, '“Lead” needs correcting')).toBeVisible();
  await button(page, 'Title and language').click();
  await typeSlowly(page, 'Title', 'S');
  await page.keyboard.press('Backspace');
  await button(page, 'Back').click();
  await expect(button(page, 'Seeded')).toContainText('Needs attention');
  const { resumes, entries } = await exportedBackup(page);
  expect(resumes).toMatchObject([{ title: 'Seeded', personal: { fullName: 'Ada Byron' } }]);
  expect(resumes[0].personal.birthDate).toBeUndefined();
  expect(entries).toMatchObject([{ organisation: 'Acme', startDate: '2018-06' }]);
});

test('a restart keeps half a date and a list of new skills as they were typed', async ({
  page,
}) => {
  await openResume(page);
  async function restart() {
    await expect(async () => {
      await pause(page);
      await page.reload();
      await expect(button(page, 'Seeded')).toContainText('Needs attention');
    }).toPass();
    await button(page, 'Seeded').click();
  }
  await button(page, 'Add skills').click();
  await fillIn(page, { Group: 'Code', 'New skills': 'Go, Ru' });
  await pause(page);
  await restart();
  await button(page, 'Add skills').click();
  await expect(field(page, 'New skills')).toHaveValue('Go, Ru');
  await fillIn(page, { 'New skills': 'Go, Rust' });
  await button(page, 'Done').click();
  await expect.poll(() => entryNames(page)).toEqual(['Go', 'Rust']);

  await button(page, 'Add experience').click();
  await fillIn(page, { Position: 'Lead' });
  await typeSlowly(page, 'Start date', '4/31');
  await restart();
  await button(page, '“Lead” needs correcting').click();
  await expect(field(page, 'Start date')).toHaveValue('4/31');
  await expect(page.getByText(/^You were still typing this/)).toBeVisible();
  await fillIn(page, { 'Start date': '4/30/2018', 'End date': 'Present' });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: 'I currently work here' })).toBeChecked();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Seeded')).not.toContainText('Needs attention');
  const { entries } = await exportedBackup(page);
  expect(entries.filter(({ group }) => group === 'Code')).toHaveLength(2);
  expect(entries.find(({ title }) => title === 'Lead')).toMatchObject({
    startDate: '2018-04-30',
    current: true,
  });
});

test('a new résumé or template is stored with its first edit, and not before', async ({ page }) => {
  await button(page, 'New').click();
  await field(page, 'Title').focus();
  await button(page, 'Add project').click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(page.getByText('No résumés yet')).toBeVisible();
  await button(page, 'New').click();
  await addEntry(page, 'Add experience', { Position: 'Lead' });
  await button(page, 'Back').click();

  await openTab(page, 'Letters');
  await button(page, 'Templates').click();
  for (const starter of ['Blank', 'Invoice']) {
    await startFrom(page, starter);
    await button(page, 'Use').waitFor();
    await button(page, 'Back').click();
  }
  await choosePdf(page, await drawPdf(() => {}));
  await button(page, 'Use').waitFor();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  const { resumes, entries, templates } = await exportedBackup(page);
  expect(entries).toMatchObject([{ title: 'Lead', resumeId: resumes[0].id }]);
  expect([resumes.length, templates.length]).toEqual([1, 0]);
});

test('a template whose name is erased keeps it, takes other edits, and is marked', async ({
  page,
}) => {
  await seed(page, { templates: [{ name: 'Table', body: paragraphs('Dear') }] });
  await openTab(page, 'Letters');
  await button(page, 'Templates').click();
  await pickFromMenu(page, 'Actions for Table', 'Edit');
  await typeSlowly(page, 'Name', 'Tab');
  await field(page, 'Name').clear();
  await editorText(page).click();
  await editorText(page).press('End');
  await editorText(page).pressSequentially(' Ada');
  await pause(page);
  await button(page, 'Back').click();
  await expect(button(page, 'Table')).toContainText('Needs attention');
  await button(page, 'Back').click();
  const { templates } = await exportedBackup(page);
  expect(templates).toMatchObject([{ name: 'Table', body: paragraphs('Dear Ada') }]);
});

test('several removals are undone in turn, and closing Rename cancels it', async ({ page }) => {
  const skill = title => ({ section: 'skill', title, group: 'Code' });
  const links = [{ label: 'Blog', url: 'blog.example' }];
  await openResume(page, { personal: { links } }, ['Go', 'SQL', 'Git'].map(skill));
  await button(page, 'Add skills').click();
  await button(page, 'Rename “Code”').click();
  await field(page.getByRole('dialog'), 'Group').fill('Tools');
  await button(page.getByRole('dialog'), 'Close').click();
  for (const name of ['Go', 'SQL']) {
    await button(page, `Remove ${name}`).click();
    await expect(button(page, `Remove ${name}`)).toBeHidden();
  }
  for (const name of ['SQL', 'Go']) {
    await button(page, 'Undo').click();
    await expect(button(page, `Remove ${name}`)).toBeVisible();
  }
  await expect(button(page, 'Rename “Code”')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Edit personal details').click();
  await button(page, 'Remove link 1').click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await button(page, 'Seeded').click();
  await button(page, 'Edit personal details').click();
  await button(page, 'More').click();
  await button(page, 'Undo').click();
  await expect(field(page, 'Name of link 1')).toHaveValue('Blog');
});

test('skills that are there already are not copied again, and the app says so', async ({
  page,
}) => {
  await openResume(
    page,
    {},
    ['Go', 'SQL'].map(title => ({ section: 'skill', title })),
  );
  await button(page, 'Back').click();
  await pickFromMenu(page, 'Actions for Seeded', 'Duplicate');
  await button(page, 'Copy of Seeded').click();
  await button(page, 'Skills').click();
  await button(page, 'Skills options').click();
  await page.getByRole('button', { name: /^Copy from/ }).click();
  await page.getByRole('checkbox', { name: 'All entries' }).click();
  await button(page, 'Copy entries').click();
  await expect(page.getByText('2 entries were already here and were skipped.')).toBeVisible();
  expect(await entryNames(page)).toEqual(['Go', 'SQL']);
});

test.describe('on an American device', () => {
  test.use({ locale: 'en-US' });

  test('an applied date is read month first, may lack its year, and is questioned if it is ahead', async ({
    page,
  }) => {
    await page.clock.setFixedTime('2027-01-06T12:00:00Z');
    await createApplication(page, 'McDonald’s', 'Cook');
    for (const [typed, shown] of [
      ['1/5/2027', '5 Jan 2027'],
      ['Dec 24', '24 Dec 2026'],
      ['2/5/2027', '5 Feb 2027'],
    ]) {
      await field(page, 'Applied date').fill(typed);
      await field(page, 'Notes').focus();
      await expect(field(page, 'Applied date')).toHaveValue(shown);
    }
    await expect(page.getByText(/2027 is in the future\. Is that right\?/)).toBeVisible();
    await goBack(page);
    await page.getByRole('searchbox').fill("mcdonald's");
    await expect(button(page, 'McDonald’s')).toBeVisible();
  });
});
