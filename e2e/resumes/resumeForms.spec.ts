import { button, expect, field, fillIn, openTab, pickFromMenu, test } from '../support/app';
import { exportedBackup } from '../support/backup';
import { editorText } from '../support/editor';
import { entryNames, openResume, printedPages } from '../support/resumes';

async function savedData(page) {
  await button(page, 'Preview').waitFor();
  await button(page, 'Back').click();
  return exportedBackup(page);
}

/** Leaving the editor saves at once, and the list shows only after that. */
async function restart(page) {
  await savedData(page);
  await page.reload();
  await button(page, 'Seeded').click();
}

/** Types as an input method does: the text is composed, then Enter confirms it. */
async function compose(page, reading, text) {
  const session = await page.context().newCDPSession(page);
  const end = reading.length;
  await session.send('Input.imeSetComposition', {
    text: reading,
    selectionStart: end,
    selectionEnd: end,
  });
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text });
}

test('every field of every section is saved under its name', async ({ page }) => {
  await openResume(page);
  const forms = [
    [
      'Add experience',
      { Position: 'Engineer', Employer: 'Acme', 'Start date': '3/2021', Location: 'Berlin' },
      ['Part-time'],
      ['I currently work here'],
    ],
    [
      'Add education',
      {
        Degree: 'BSc',
        'Field of study': 'Physics',
        'School or university': 'TU',
        'End date': '2031年3月',
        Grade: '1,3',
      },
      [],
      ['The end date is expected'],
    ],
    ['Add language', { Language: 'French', Test: 'DELF', Score: '82' }, ['Fluent', 'B2'], []],
    [
      'Add project',
      {
        'Project name': 'Atlas',
        Role: 'Lead',
        Technologies: 'Go, SQL、Rust',
        Link: 'atlas.example',
      },
      [],
      [],
    ],
    [
      'Add certification',
      {
        Certificate: 'CKA',
        Issuer: 'CNCF',
        'Issue date': '03.2021',
        'Expiry date': '18 Mar 2034',
        'Credential ID': '007',
      },
      [],
      [],
    ],
  ];
  for (const [add, values, chips, boxes] of forms) {
    await button(page, add).click();
    await button(page, 'More').click();
    await fillIn(page, values);
    for (const chip of chips) await button(page, chip).click();
    for (const name of boxes) await page.getByRole('checkbox', { name }).click();
    await button(page, 'Done').click();
  }
  await button(page, 'Edit personal details').click();
  await button(page, 'More').click();
  await fillIn(page, { 'Full name': 'Ada Byron', Postcode: '01067', 'Date of birth': '3.11.1990' });
  await button(page, 'Add link').click();
  await fillIn(page, { 'Name of link 1': 'Code', 'Address of link 1': 'code.example/ada' });
  await button(page, 'Add link').click();
  await button(page, 'Done').click();

  const { resumes, entries } = await savedData(page);
  expect(resumes[0].personal).toMatchObject({
    fullName: 'Ada Byron',
    postcode: '01067',
    birthDate: '1990-11-03',
    links: [{ label: 'Code', url: 'code.example/ada' }],
  });
  expect(Object.fromEntries(entries.map(entry => [entry.section, entry]))).toMatchObject({
    experience: {
      title: 'Engineer',
      organisation: 'Acme',
      startDate: '2021-03',
      current: true,
      location: 'Berlin',
      employmentType: 'partTime',
    },
    education: {
      title: 'BSc',
      fieldOfStudy: 'Physics',
      organisation: 'TU',
      endDate: '2031-03',
      endExpected: true,
      grade: '1,3',
    },
    language: { title: 'French', level: 'fluent', cefr: 'B2', test: 'DELF', score: '82' },
    project: {
      title: 'Atlas',
      role: 'Lead',
      technologies: ['Go', 'SQL', 'Rust'],
      url: 'atlas.example',
    },
    certification: {
      title: 'CKA',
      organisation: 'CNCF',
      startDate: '2021-03',
      endDate: '2034-03-18',
      credentialId: '007',
    },
  });
});

test('an invalid entry is marked, survives a restart and reopens with its error', async ({
  page,
}) => {
  await openResume(page);
  await button(page, 'Add experience').click();
  await fillIn(page, { 'Start date': '2021', 'End date': '2019', Position: 'Engineer' });
  await expect(page.getByText('The end cannot be before the start.')).toBeVisible();
  await button(page, 'Done').click();
  await restart(page);

  await expect(button(page, 'Experience')).toContainText('1 entry has an error');
  await button(page, '“Engineer” needs correcting').click();
  await expect(field(page, 'End date')).toBeFocused();
  await expect(page.getByText('The end cannot be before the start.')).toBeVisible();
  await fillIn(page, { 'End date': 'soon', Employer: 'Acme' });
  await expect(page.getByText(/^Enter a real date/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'I currently work here' }).click();
  await button(page, 'Done').click();
  const { entries } = await savedData(page);
  expect(entries).toMatchObject([{ title: 'Engineer', organisation: 'Acme', current: true }]);
});

test('a title needs 1 to 80 characters, and holds back no other edit', async ({ page }) => {
  await openResume(page);
  await button(page, 'Title and language').click();
  await fillIn(page, { Title: 'x'.repeat(81) });
  await expect(page.getByText('Use at most 80 characters.')).toBeVisible();
  await fillIn(page, { Title: ' ', 'Target position': 'Editor' });
  await restart(page);
  await expect(page.getByText('This is required.')).toBeVisible();
  await fillIn(page, { Title: 'x'.repeat(80) });
  const { resumes } = await savedData(page);
  expect(resumes).toMatchObject([{ title: 'x'.repeat(80), targetPosition: 'Editor' }]);
});

test('a new entry that is untouched, or emptied again, leaves nothing behind', async ({ page }) => {
  await openResume(page);
  await button(page, 'Add project').click();
  await button(page, 'Done').click();
  await button(page, 'Add experience').click();
  await fillIn(page, { Position: 'Oops' });
  await fillIn(page, { Position: '' });
  await button(page, 'Done').click();
  await expect(button(page, 'Experience')).toContainText('Nothing yet');
  expect((await savedData(page)).entries).toEqual([]);
});

test('Enter moves to the next field, but not while an input method composes', async ({ page }) => {
  await openResume(page);
  await button(page, 'Add experience').click();
  await expect(field(page, 'Position')).toBeFocused();
  await compose(page, 'せっけい', '設計');
  await expect(field(page, 'Position')).toHaveValue('設計');
  await expect(field(page, 'Position')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(field(page, 'Employer')).toBeFocused();
});

test('a Japanese résumé asks for the address from the largest part, and narrows wide digits', async ({
  page,
}) => {
  await openResume(page, { language: 'ja' });
  await button(page, 'Edit personal details').click();
  await field(page, 'Email').focus();
  for (const text of [
    'ｎａｏ＠example.jp',
    '０９０ー１２３４',
    '１０７−００６２',
    '東京都',
    '港区',
    '南青山３',
  ]) {
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }
  await button(page, 'More').click();
  await expect(field(page, 'Nationality')).toBeInViewport();
  await button(page, 'Done').click();
  expect((await savedData(page)).resumes[0].personal).toMatchObject({
    email: 'nao@example.jp',
    phone: '090-1234',
    postcode: '107-0062',
    region: '東京都',
    city: '港区',
    street: '南青山３',
  });
});

test('a group of skills is renamed at once, and offered to a single skill', async ({ page }) => {
  const skill = (title, group) => ({ section: 'skill', title, group });
  await openResume(page, {}, [skill('Go', 'Code'), skill('SQL', 'Code'), skill('Git')]);
  await button(page, 'Add skills').click();
  await button(page, 'Rename “Code”').click();
  await field(page.getByRole('dialog'), 'Group').fill('Tools');
  await page.keyboard.press('Enter');
  await button(page, 'Rename “Tools”').waitFor();
  await button(page, 'Done').click();
  await button(page, 'Git').click();
  await button(page, 'Tools').click();
  await button(page, 'Done').click();
  const { entries } = await savedData(page);
  expect(entries.map(({ group }) => group)).toEqual(['Tools', 'Tools', 'Tools']);
});

test('skills are added several at a time, by Enter, by pasting and on leaving', async ({
  page,
}) => {
  await openResume(page);
  await button(page, 'Add skills').click();
  await field(page, 'New skills').pressSequentially('React, SQL, Go\n');
  await expect(button(page, 'Remove Go')).toBeVisible();
  await page.keyboard.insertText('• sql\n• Rust');
  await expect(button(page, 'Remove Rust')).toBeVisible();

  await fillIn(page, { Group: '業務' });
  await field(page, 'New skills').focus();
  await compose(page, 'せっけい、ぼき', '設計、簿記');
  await expect(button(page, 'Add 2 skills')).toBeVisible();
  await button(page, 'Done').click();
  await expect.poll(() => entryNames(page)).toEqual(['React', 'SQL', 'Go', 'Rust', '設計', '簿記']);

  await button(page, '簿記').click();
  await button(page, '4').click();
  await button(page, 'Done').click();
  await expect(button(page, '簿記')).toContainText('業務 · Level 4 of 5');
});

test('an ambiguous date follows the date format and is spelled out', async ({ page }) => {
  await openResume(page);
  await button(page, 'Add experience').click();
  await fillIn(page, { 'Start date': '03/04/2021' });
  await expect(page.getByText(/^(April 3(rd)?,|3 April) 2021$/)).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await button(page, 'Date format').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^\d\d\/\d\d\/\d{4}$/ })
    .last()
    .click();
  await openTab(page, 'Résumés');
  await button(page, 'Seeded').click();
  await button(page, 'Add education').click();
  await fillIn(page, { 'Start date': '03/04/2021' });
  await expect(page.getByText(/^(March 4(th)?,|4 March) 2021$/)).toBeVisible();
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('the calendar gives a year, a month or a day', async ({ page }) => {
      await openResume(page);
      await button(page, 'Add certification').click();
      await fillIn(page, { Certificate: 'CKA' });
      const pick = async (name, ...steps) => {
        await button(page, `Calendar for ${name}`).click();
        for (const step of steps)
          await page.getByRole('dialog').getByRole('button', { name: step }).click();
      };
      await pick('Issue date', /^Year$/, /^2023$/);
      await expect(field(page, 'Issue date')).toHaveValue('2023');
      await pick('Issue date', /^Month$/, /^2023$/, 'March 2023');
      await pick(
        'Expiry date',
        /^Day$/,
        /^2025$/,
        'January 2025',
        /^(January 1(st)?,|1 January) 2025$/,
      );
      await button(page, 'Done').click();
      const { entries } = await savedData(page);
      expect(entries).toMatchObject([{ startDate: '2023-03', endDate: '2025-01-01' }]);
    });
  });
}

test('on a wide window the pages follow the typing, without loading again', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openResume(page, { personal: { fullName: 'Ada Byron' } });
  await expect(printedPages(page)).toContainText('Ada Byron');
  await printedPages(page).evaluate(body => (body.dataset.loaded = 'once'));
  await button(page, 'Add experience').click();
  await fillIn(page, { Position: 'Analyst', 'Start date': '2023' });
  await page.getByRole('checkbox', { name: 'I currently work here' }).press('Space');
  await editorText(page, 'Description').pressSequentially('Wrote the first program');
  await expect(printedPages(page)).toContainText(/Analyst.*2023\s–\sPresent.*first program/s);
  await expect(printedPages(page)).toHaveAttribute('data-loaded', 'once');
});

test('on a phone the pages are a toggle away from any form', async ({ page }) => {
  await openResume(page);
  await button(page, 'Add project').click();
  await fillIn(page, { 'Project name': 'Atlas' });
  await button(page, 'Show pages').click();
  await expect(printedPages(page)).toContainText('Atlas');
  await button(page, 'Continue editing').click();
  await expect(field(page, 'Project name')).toHaveValue('Atlas');
});

test('a deleted entry comes back with Undo', async ({ page }) => {
  await openResume(page, {}, [{ title: 'A' }, { title: 'B' }, { title: 'C' }]);
  await button(page, 'Experience').click();
  await pickFromMenu(page, 'Actions for B', 'Delete');
  await expect.poll(() => entryNames(page)).toEqual(['A', 'C']);
  await button(page, 'Undo').click();
  await expect.poll(() => entryNames(page)).toEqual(['A', 'B', 'C']);

  await button(page, 'A').click();
  await fillIn(page, { Position: 'A, edited' });
  await button(page, 'Delete').click();
  await expect.poll(() => entryNames(page)).toEqual(['B', 'C']);
  await button(page, 'Undo').click();
  await expect.poll(() => entryNames(page)).toEqual(['A, edited', 'B', 'C']);
});
