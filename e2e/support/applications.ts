import { button, field, openTab } from './app';

/** Fills in a new application, and stays on its screen. */
export async function createApplication(page, company, role) {
  await openTab(page, 'Applications');
  await button(page, 'New').click();
  await field(page, 'Company').fill(company);
  await field(page, 'Role').fill(role);
}

/** Leaves the present screen. */
export const goBack = page => button(page, 'Back').click();

export const shownText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
