import { resumeDocument } from '../../src/documents/resume/resumeDocument';
import { english, japanese } from '../../src/documents/resume/testing/resumes';
import { button, expect, openTab, test } from '../support/app';
import { seed } from '../support/backup';
import { PAGINATOR_URL } from '../support/paginator';
import { inkOf, swatchOf } from '../support/pictures';
import { hasWebKit, openInWebKit } from '../support/webkit';

const pictureIn = (page, name) =>
  button(page, name).locator('img').getAttribute('src', { timeout: 60_000 });

test('cards and chips picture the first page, follow a change, and are not drawn twice', async ({
  page,
}) => {
  const [{ id, ...resume }, entries] = english({ title: 'Mine', theme: 'minimalist' });
  const photoUri = await swatchOf(page, '#00c000');
  await seed(page, {
    resumes: [{ ...resume, photoUri }],
    entries: entries.map(({ resumeId, id: _, ...entry }) => entry),
  });
  await openTab(page, 'Résumés');
  const before = await pictureIn(page, 'Mine');
  const ink = await inkOf(page, before);
  expect(ink.dark).toBeGreaterThan(0.03);
  expect(ink.green).toBeGreaterThan(0.01);

  await button(page, 'Mine').click();
  await button(page, 'Preview').click();
  const chips = [];
  for (const name of ['Classic', 'Modern', 'Minimalist', 'Skin', 'Pink'])
    chips.push(await pictureIn(page, name));
  expect(new Set(chips).size).toBe(5);
  expect(chips[2]).toBe(before);
  await button(page, 'Pink').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect.poll(() => pictureIn(page, 'Mine'), { timeout: 60_000 }).toBe(chips[4]);

  await page.route('**/webview/**', route => route.abort());
  await page.reload();
  expect(await pictureIn(page, 'Mine')).toBe(chips[4]);
});

test('WebKit draws the text and the photo at the first try', async ({ page }) => {
  test.skip(!hasWebKit(), 'Needs xvfb, python3-gi and gir1.2-webkit2-4.1');
  const photo = await swatchOf(page, '#00c000');
  const webkit = await openInWebKit(PAGINATOR_URL, { image: () => photo, moved() {} });
  try {
    for (const sample of [english, japanese]) {
      const document = resumeDocument(...sample({ photoUri: 'photo' }), 'en');
      const request = { document, interfaceLanguage: 'en', width: 320 };
      const uri = await webkit.remote.picture(request);
      const ink = await inkOf(page, uri);
      expect(ink.green).toBeGreaterThan(0.01);
      expect(ink.dark - ink.green).toBeGreaterThan(0.015);
    }
  } finally {
    await webkit.close();
  }
});
