import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type * as Phone from './imageFolder';

export const openImageFolder: typeof Phone.openImageFolder = async databaseName => {
  const root = await navigator.storage.getDirectory();
  const folderName = `images-${databaseName}`;
  // Made only when it is needed, since a full disk must not keep the app from opening.
  const folder = (create = false) => root.getDirectoryHandle(folderName, { create });
  return {
    async read(name) {
      const file = await (await (await folder()).getFileHandle(name)).getFile();
      return toBase64(new Uint8Array(await file.arrayBuffer()));
    },
    async write(name, base64) {
      const stream = await (
        await (await folder(true)).getFileHandle(name, { create: true })
      ).createWritable();
      await stream.write(fromBase64(base64));
      await stream.close();
    },
    async list() {
      const names: string[] = [];
      const found = await folder().catch(() => undefined);
      for await (const name of found?.keys() ?? []) names.push(name);
      return names;
    },
    remove: async name => (await folder()).removeEntry(name),
  };
};
