import { button, fillIn, openTab } from './app';

/** Fills in a new application, and stays on its screen. */
export async function createApplication(page, company, role) {
  await openTab(page, 'Applications');
  await button(page, 'New').click();
  await fillIn(page, { Company: company, Role: role });
}

/** Leaves the present screen. */
export const goBack = page => button(page, 'Back').click();

export const shownText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
