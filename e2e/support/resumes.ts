import { button, download, fillIn, openTab } from './app';
import { seed } from './backup';
import { readPdf } from './pdf';

/** Imports one résumé with these entries and opens it in the editor. */
export async function openResume(page, resume = {}, entries = []) {
  const backup = await seed(page, { resumes: [{ title: 'Seeded', ...resume }], entries });
  await openTab(page, 'Résumés');
  await button(page, backup.resumes[0].title).click();
  await button(page, 'Preview').waitFor();
  return backup;
}

/** Adds an entry through a section's button, such as "Add experience". */
export async function addEntry(page, add, values) {
  await button(page, add).click();
  await fillIn(page, values);
  await button(page, 'Done').click();
}

/** The names of the entries in the open sections, from the top. */
export const entryNames = page =>
  page
    .getByRole('button', { name: /^Actions for / })
    .evaluateAll(menus => menus.map(menu => menu.ariaLabel.replace('Actions for ', '')));

export const printedPages = page =>
  page.frameLocator('iframe[title="Document pages"]').locator('body');

/** Presses Save PDF, and gives the file's name with what `readPdf` finds in it. */
export async function savedPdf(page) {
  const { name, bytes } = await download(page, button(page, 'Save PDF'));
  return { name, ...(await readPdf(bytes)) };
}
