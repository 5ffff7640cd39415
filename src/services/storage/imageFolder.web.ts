import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type * as Phone from './imageFolder';

export const openImageFolder: typeof Phone.openImageFolder = async databaseName => {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(`images-${databaseName}`, { create: true });
  return {
    async read(name) {
      const file = await (await folder.getFileHandle(name)).getFile();
      return toBase64(new Uint8Array(await file.arrayBuffer()));
    },
    async write(name, base64) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(fromBase64(base64));
      await stream.close();
    },
    async list() {
      const names: string[] = [];
      for await (const name of folder.keys()) names.push(name);
      return names;
    },
    remove: name => folder.removeEntry(name),
  };
};
