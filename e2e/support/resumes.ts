import { button, field, openTab } from './app';
import { seed } from './backup';

/** Imports one résumé with these entries and opens it in the editor. */
export async function openResume(page, resume = {}, entries = []) {
  const backup = await seed(page, { resumes: [{ title: 'Seeded', ...resume }], entries });
  await openTab(page, 'Résumés');
  await button(page, backup.resumes[0].title).click();
  await button(page, 'Preview').waitFor();
  return backup;
}

export async function fill(page, values) {
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(text);
}

/** Adds an entry through a section's button, such as "Add experience". */
export async function addEntry(page, add, values) {
  await button(page, add).click();
  await fill(page, values);
  await button(page, 'Done').click();
}

/** Runs a command from the menu behind a button. */
export async function command(page, menu, name) {
  await button(page, menu).click();
  await button(page.getByRole('dialog'), name).click();
}

/** The names of the entries in the open sections, from the top. */
export const entryNames = page =>
  page
    .getByRole('button', { name: /^Actions for / })
    .evaluateAll(menus => menus.map(menu => menu.ariaLabel.replace('Actions for ', '')));

export const richText = (page, label) =>
  page.frameLocator(`iframe[title="${label}"]`).getByRole('textbox');

export const printedPages = page =>
  page.frameLocator('iframe[title="Document pages"]').locator('body');
