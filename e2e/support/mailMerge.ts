import { button, chooseFile, openTab } from './app';

export async function openMailMerge(page, templateName) {
  await openTab(page, 'Letters');
  await button(page, 'Mail merge').click();
  await button(page, templateName).click();
}

export function chooseCsv(page, content) {
  return chooseFile(page, button(page, 'Choose CSV or Excel file'), {
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
