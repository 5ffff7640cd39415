import { openTab, pickFromMenu } from './app';

/** Changes a setting while the interface is in English. */
export async function changeSetting(page, name, value) {
  await openTab(page, 'Settings');
  await pickFromMenu(page, name, value);
}
