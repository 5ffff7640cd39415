import { button, openTab } from './app';

/** Changes a setting while the interface is in English. */
export async function changeSetting(page, name, value) {
  await openTab(page, 'Settings');
  await button(page, name).click();
  await button(page.getByRole('dialog'), value).click();
}
