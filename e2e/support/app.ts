import { test as base, expect } from '@playwright/test';

/** Opens the app, and fails the test on an uncaught error or a request that leaves this machine. */
export const test = base.extend({
  page: async ({ page, context }, run) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack ?? error.message));
    context.on('request', request => {
      if (!/^(data:|blob:|about:|http:\/\/127\.0\.0\.1:)/.test(request.url()))
        faults.push(`Request to ${request.url()}`);
    });
    await page.goto('/');
    await run(page);
    expect(faults).toEqual([]);
  },
});

export { expect };

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Picks an item from the menu behind a button. */
export async function pickFromMenu(page, menu, name) {
  await button(page, menu).click();
  await button(page.getByRole('dialog'), name).click();
}

/** Presses a control and answers its file chooser with a path or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, control, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(file);
}

/** Presses a control and gives the name and bytes of the file that it downloads. */
export async function download(page, control) {
  const [file] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    control.click(),
  ]);
  return {
    name: file.suggestedFilename(),
    bytes: Buffer.concat(await (await file.createReadStream()).toArray()),
  };
}
