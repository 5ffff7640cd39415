import { PASSWORD } from '../../server/testing/serverProcess';
import { PIXELS } from '../../src/sync/testing/images';
import { openAccount, signIn, syncNow, test } from '../support/account';
import { button, expect, field, openTab } from '../support/app';
import { exportedBackup, paragraphs, seed } from '../support/backup';
import { exportLetter } from '../support/letters';

const [ADA, BOB] = ['ada@example.org', 'bob@example.org'];
const OFFLINE = 'Offline — changes saved on this device';
const OFFLINE_IN_JAPANESE = 'オフライン — 変更はこの端末に保存されています';
const back = page => button(page, 'Back').click();

async function join(page, server, email = ADA) {
  await openAccount(page);
  await signIn(page, server.url, email, 'Upload and sync');
  await page.getByText('Last synced').waitFor();
}

async function secondDevice(browser) {
  const page = await (await browser.newContext()).newPage();
  await page.goto('/');
  return page;
}

async function writeLetter(page, text, onceOpen = async () => {}) {
  await back(page);
  await openTab(page, 'Letters');
  await button(page, 'Offer').click();
  const editor = page.frameLocator('iframe[title="Letter text"]').getByRole('textbox');
  await editor.waitFor();
  await onceOpen();
  await editor.fill(text);
  await expect(editor).toHaveText(text);
  await back(page);
  await openAccount(page);
}

test('two browsers share a résumé with its photo, and its deletion', async ({
  page,
  browser,
  server,
}) => {
  await server.command('add-user', ADA);
  await seed(page, {
    resumes: [{ title: 'Shared', photoUri: PIXELS[0] }],
    entries: [{ title: 'Engineer' }],
  });
  const sent = await exportedBackup(page);
  await join(page, server);

  const other = await secondDevice(browser);
  await join(other, server);
  await back(other);
  const { resumes, entries } = await exportedBackup(other);
  expect({ resumes, entries }).toEqual({ resumes: sent.resumes, entries: sent.entries });
  expect(resumes[0].photoUri).toBe(PIXELS[0]);

  await openTab(other, 'Résumés');
  await button(other, 'Actions for Shared').click();
  await button(other, 'Delete').click();
  await other.getByText('Delete “Shared”?').waitFor();
  await Promise.all([other.waitForResponse('**/sync'), button(other, 'Delete').click()]);
  await syncNow(page);
  await back(page);
  expect((await exportedBackup(page)).resumes).toEqual([]);
  await other.context().close();
});

test('an offline edit goes out on reconnecting, and a conflict copy is announced', async ({
  page,
  browser,
  context,
  server,
}) => {
  await server.command('add-user', ADA);
  await seed(page, { letters: [{ title: 'Offer', body: paragraphs('First') }] });
  await join(page, server);
  const other = await secondDevice(browser);
  await join(other, server);

  // Unlike flight mode, this also cuts off the app's own files on loopback.
  await writeLetter(page, 'Typed offline', () => context.setOffline(true));
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await expect(button(page, 'Sync now')).toBeDisabled();
  await writeLetter(other, 'Typed later');
  await syncNow(other);

  await context.setOffline(false);
  await expect(page.getByText('Two devices changed the same')).toBeVisible();
  await back(page);
  await openTab(page, 'Letters');
  await expect(page.getByText('Offer (conflict copy)').first()).toBeVisible();
  const texts = JSON.stringify((await exportedBackup(page)).letters);
  for (const text of ['Typed offline', 'Typed later']) expect(texts).toContain(text);
  await other.context().close();
});

test('each account has its own data, and a reload asks to sign in again', async ({
  page,
  server,
}) => {
  for (const email of [ADA, BOB]) await server.command('add-user', email);
  await seed(page, { resumes: [{ title: 'Of Ada' }] });
  await join(page, server);
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toMatch(
    /token/i,
  );

  await page.reload();
  await expect(page.getByText('Sync is paused')).toBeVisible();
  await openAccount(page);
  await expect(field(page, 'Email')).toHaveValue(ADA);
  await signIn(page, server.url, ADA);
  await syncNow(page);

  await button(page, 'Sign out').click();
  await expect(button(page, 'Sync now')).toBeDisabled();
  await signIn(page, server.url, BOB, 'Switch account');
  await expect(button(page, /^Create your first/)).toBeVisible();
  await openAccount(page);
  await syncNow(page);
  await button(page, 'Sign out').click();
  await signIn(page, server.url, ADA, 'Switch account');
  await expect(button(page, 'Of Ada')).toBeVisible();
});

test('a browser refuses a fifth account, and can still save', async ({ page, server }) => {
  const emails = [1, 2, 3, 4, 5].map(number => `user${number}@example.org`);
  await Promise.all(emails.map(email => server.command('add-user', email)));
  await join(page, server, emails[0]);
  for (const email of emails.slice(1, 4)) {
    await button(page, 'Sign out').click();
    await signIn(page, server.url, email, 'Switch account');
    await openAccount(page);
    await page.getByText('Last synced').waitFor();
  }
  await button(page, 'Sign out').click();
  await signIn(page, server.url, emails[4], 'Switch account');
  await expect(page.getByText('4 accounts at most')).toBeVisible();
  await back(page);
  await seed(page, { letters: [{}] });
});

test('each failure names its cause', async ({ page, server }) => {
  await server.command('add-user', ADA);
  await openAccount(page);
  const shows = text => expect(page.getByText(text).first()).toBeVisible();
  await signIn(page, 'http://sync.invalid', ADA);
  await shows('Use https://');
  await signIn(page, `${server.url}/elsewhere`, ADA);
  await shows('not a sync server');
  await signIn(page, server.url, ADA, undefined, 'a wrong password');
  await shows('The email or password is wrong.');
  await signIn(page, server.url, ADA, 'Cancel');
  await shows('Not signed in');

  await signIn(page, server.url, ADA, 'Upload and sync');
  await shows('Last synced');
  await server.command('reset-password', ADA);
  await button(page, 'Sync now').click();
  await shows('Sign in again to keep syncing.');
  await signIn(page, server.url, ADA);
  await syncNow(page);
  await server.stop();
  await button(page, 'Sync now').click();
  await shows('The server cannot be reached. Your changes are safe');
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('offline and never signed in, the sync button is disabled beside the notice', async ({
    page,
    context,
  }) => {
    await page.waitForFunction(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('AccountScreen')),
    );
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await openTab(page, '設定');
    await button(page, 'アカウント').click();
    await expect(page.getByText(OFFLINE_IN_JAPANESE)).toBeVisible();
    await expect(button(page, '今すぐ同期')).toBeDisabled();
  });

  test('signed in and in flight mode, a letter exports and the sync button shows the notice', async ({
    page,
    server,
  }) => {
    await server.command('add-user', ADA);
    await openTab(page, '設定');
    await button(page, 'アカウント').click();
    await field(page, 'サーバーアドレス').fill(server.url);
    await field(page, 'メールアドレス').fill(ADA);
    await page.getByLabel('パスワード').fill(PASSWORD);
    await page.keyboard.press('Enter');
    await button(page, 'アップロードして同期').click();
    await page.getByText('最終同期').waitFor();
    await page.evaluate(() => {
      Object.defineProperty(navigator, 'onLine', { value: false });
      dispatchEvent(new Event('offline'));
    });
    await expect(page.getByText(OFFLINE_IN_JAPANESE)).toBeVisible();
    await expect(button(page, '今すぐ同期')).toBeDisabled();

    const syncs = [];
    page.on('request', request => request.url().startsWith(server.url) && syncs.push(request));
    await button(page, '戻る').click();
    await openTab(page, '手紙');
    await button(page, '最初の手紙を作成').click();
    await button(page, '白紙').click();
    await page
      .frameLocator('iframe:not([inert])')
      .getByRole('textbox')
      .fill('よろしくお願いします。');
    expect((await exportLetter(page, ['PDFを書き出す', 'PDFを保存'])).text).toContain(
      'よろしくお願いします。',
    );
    expect(syncs).toEqual([]);
  });
});
