import { button, chooseFile } from './app';

/** Answers "Choose file" on the import screen. Objects are sent as JSON. */
export function chooseResume(page, content, name = 'resume') {
  const isData = typeof content === 'string' || content instanceof Uint8Array;
  const buffer = Buffer.from(isData ? content : JSON.stringify(content));
  return chooseFile(page, button(page, 'Choose file'), {
    name,
    mimeType: 'application/octet-stream',
    buffer,
  });
}

/** From the list of résumés to the review. */
export async function reviewResume(page, content, name?) {
  await button(page, 'Import résumé').click();
  await chooseResume(page, content, name);
  await button(page, 'Import').waitFor();
}
