import { startSqlite } from '../../server/testing/databases';
import { PASSWORD, runCommand, startServer } from '../../server/testing/serverProcess';
import { test as base, button, expect, field, openTab } from './app';

/** Adds `server`, a real one with an empty database. */
export const test = base.extend({
  serverSettings: [{}, { option: true }],
  server: async ({ page: _page, serverSettings }, run) => {
    const cluster = await startSqlite();
    const settings = await cluster.newDatabase();
    const server = await startServer({ ...settings, ...serverSettings });
    await run({
      ...server,
      command: (name, email) => runCommand(settings, [name, email], PASSWORD),
    });
    await server.stop();
    await cluster.stop();
  },
});

export async function openAccount(page) {
  await openTab(page, 'Settings');
  await button(page, 'Account').click();
}

/** On the Account screen. `answer` is the button of the question that follows, if one does. */
export async function signIn(page, address, email, answer?, password = PASSWORD) {
  await field(page, 'Server address').fill(address);
  await field(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
  if (answer) await button(page, answer).click();
}

export async function syncNow(page) {
  await Promise.all([page.waitForResponse('**/sync'), button(page, 'Sync now').click()]);
  await expect(button(page, 'Sync now')).toBeEnabled();
}
