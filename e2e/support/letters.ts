import { button, download, expect, openTab, pickFromMenu } from './app';
import { readPdf } from './pdf';

export async function openManager(page) {
  await openTab(page, 'Letters');
  await button(page, 'Templates').click();
  await expect(page.getByRole('heading', { name: 'Templates', exact: true })).toBeVisible();
}

/** Presses New in the letter list or the manager, and chooses from the gallery. */
export async function startFrom(page, name, language?) {
  await button(page, 'New').click();
  if (language) await button(page, language).click();
  await button(page, name).click();
}

/** Runs a command from the menu of a letter's or template's card. */
export async function cardCommand(page, name, command) {
  await pickFromMenu(page, `Actions for ${name}`, command);
}

/** From the letter editor to the saved file, read back. */
export async function exportLetter(page, [exportPdf, savePdf] = ['Export PDF', 'Save PDF']) {
  await button(page, exportPdf).click();
  const { name, bytes } = await download(page, button(page, savePdf));
  return { ...(await readPdf(bytes)), name, bytes };
}
