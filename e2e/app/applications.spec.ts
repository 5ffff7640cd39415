import { button, expect, field, openTab, test } from '../support/app';
import { createApplication, goBack, shownText } from '../support/applications';
import { exportedBackup, seed } from '../support/backup';

const dialog = page => page.getByRole('dialog');

async function expectRows(page, companies) {
  const deleteButtons = page.getByRole('button', { name: /^Delete ./ });
  await expect
    .poll(() =>
      deleteButtons.evaluateAll(all =>
        all.map(({ ariaLabel }) => ariaLabel.slice('Delete '.length)),
      ),
    )
    .toEqual(companies);
}

test('Sent fills in today and is listed in the history, and any status can follow', async ({
  page,
}) => {
  // Already the 19th in Berlin.
  await page.clock.setFixedTime('2025-03-18T23:30:00Z');
  await createApplication(page, 'Acme', 'Engineer');
  await button(page, 'Sent').click();
  await expect(field(page, 'Applied date')).toHaveValue('19 Mar 2025');
  await expect(page.getByText('Draft → Sent')).toBeVisible();
  await expect(page.getByText('19 Mar 2025 12:30 AM')).toBeVisible();
  await button(page, 'Rejected').click();
  await button(page, 'Draft').click();
  await expect(page.getByText('→')).toHaveText([
    'Rejected → Draft',
    'Sent → Rejected',
    'Draft → Sent',
  ]);
  await goBack(page);
  expect((await exportedBackup(page)).applications).toMatchObject([
    { status: 'draft', appliedAt: '2025-03-19' },
  ]);
});

test('every field is there after a restart', async ({ page }) => {
  const typed = {
    'Contact person': 'Dr. Müller',
    Website: 'acme.example',
    Location: '東京',
    'Job description': 'Line one\n<b>Line two</b>',
    Notes: 'Call on Monday',
    'Applied date': '3 Feb 2025',
  };
  await seed(page, { resumes: [{ title: 'Backend CV' }] });
  await createApplication(page, 'Acme', 'Engineer');
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, 'Linked résumé').click();
  await button(dialog(page), 'Backend CV').click();
  await goBack(page);
  await expect(button(page, 'Acme')).toContainText(/Engineer.*Backend CV.*Draft/);
  await page.reload();
  await openTab(page, 'Applications');
  await button(page, 'Acme').click();
  for (const [name, text] of Object.entries(typed))
    await expect(field(page, name)).toHaveValue(text);
});

test('an untouched form leaves nothing, and a half-filled one is kept', async ({ page }) => {
  await openTab(page, 'Applications');
  await button(page, 'Create your first application').click();
  await expect(field(page, 'Company')).toBeFocused();
  await goBack(page);
  await button(page, 'Create your first application').click();
  await field(page, 'Company').fill('Acme');
  await button(page, 'Sent').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Acme')).toContainText('Needs attention');
  await page.reload();
  await openTab(page, 'Applications');
  await button(page, 'Acme').click();
  await field(page, 'Role').fill('Engineer');
  await goBack(page);
  await expect(button(page, 'Acme')).toContainText('Updated');
  await expectRows(page, ['Acme']);
});

test('the list searches, filters and sorts', async ({ page }) => {
  await seed(page, {
    applications: [
      {
        company: 'Société Générale',
        status: 'sent',
        appliedAt: '2024-01-05',
        updatedAt: '2024-03-03T00:00:00Z',
      },
      { company: 'Acme', role: 'Designer', updatedAt: '2024-03-02T00:00:00Z' },
      {
        company: 'Müller',
        status: 'sent',
        appliedAt: '2024-02-05',
        updatedAt: '2024-03-01T00:00:00Z',
      },
    ],
  });
  await openTab(page, 'Applications');
  await expectRows(page, ['Société Générale', 'Acme', 'Müller']);
  await button(page, 'Sort').click();
  await button(page, 'Applied date').click();
  await expectRows(page, ['Müller', 'Société Générale', 'Acme']);
  await button(page, 'Sent').click();
  await expectRows(page, ['Müller', 'Société Générale']);
  await page.getByRole('searchbox').fill('SOCIETE');
  await expectRows(page, ['Société Générale']);
  await page.getByRole('searchbox').fill('designer');
  await button(page, 'Show all applications').click();
  await expectRows(page, ['Müller', 'Société Générale', 'Acme']);
});

test('scrolling reaches the last of many applications, and a filter starts at the top', async ({
  page,
}) => {
  await seed(page, {
    applications: Array.from({ length: 200 }, (_, index) => ({
      updatedAt: new Date(1e12 - index).toISOString(),
    })),
  });
  await openTab(page, 'Applications');
  await button(page, 'Company 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, 'Company 200')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await button(page, 'Draft').click();
  await expect(button(page, 'Company 1')).toBeInViewport();
});

test('deleting asks first, and keeps the letter', async ({ page }) => {
  await seed(page, { applications: [{ company: 'Acme', letterId: 'l' }], letters: [{ id: 'l' }] });
  await openTab(page, 'Applications');
  await button(page, 'Delete Acme').click();
  await button(dialog(page), 'Cancel').click();
  await button(page, 'Delete Acme').click();
  await button(dialog(page), 'Delete').click();
  await expect(shownText(page, 'No applications yet')).toBeVisible();
  expect(await exportedBackup(page)).toMatchObject({ applications: [], letters: [{ id: 'l' }] });
});

test('links to a deleted résumé and letter read as none', async ({ page }) => {
  await seed(page, {
    applications: [{ company: 'Acme', resumeId: 'r', letterId: 'l' }],
    resumes: [{ id: 'r', deleted: true }],
    letters: [{ id: 'l', deleted: true }],
  });
  await openTab(page, 'Applications');
  await button(page, 'Acme').click();
  await expect(button(page, 'Linked résumé')).toContainText('No résumé');
  await expect(button(page, 'Create cover letter')).toBeEnabled();
});
