import { expect, test } from './support/app';
import { exportedBackup, seed } from './support/backup';

test('seeded records come back', async ({ page }) => {
  const backup = await seed(page, {
    resumes: [{}],
    entries: [{}],
    applications: [{}],
    statusEvents: [{}],
    letters: [{}],
    templates: [{}],
  });
  expect(await exportedBackup(page)).toMatchObject({ ...backup, exportedAt: expect.any(String) });
});
