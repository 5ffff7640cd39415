import type * as Phone from './files';

/** Opens the browser's file chooser. Nothing means cancelled. */
export function chooseBrowserFile(accept = ''): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

const DOWNLOAD_START_MS = 60_000;

export function downloadBlob(name: string, blob: Blob): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export const pickFile: typeof Phone.pickFile = async ({ maxBytes, tooLarge }) => {
  const file = await chooseBrowserFile();
  if (!file) return undefined;
  if (file.size > maxBytes) throw tooLarge(file.size);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
};

export const shareFile: typeof Phone.shareFile = ({ name, type, text }) => {
  downloadBlob(name, new Blob([text], { type }));
  return Promise.resolve();
};

export const shareWritten: typeof Phone.shareWritten = async ({ name, type }, produce) => {
  const pieces: Blob[] = [];
  const result = await produce(async bytes => {
    pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  });
  downloadBlob(name, new Blob(pieces, { type }));
  return result;
};
