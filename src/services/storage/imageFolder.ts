import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from 'react-native-fs';
import type { ImageFolder } from '../../domain/images/imageFolder';
import { newId } from '../../domain/ids';

export async function openImageFolder(databaseName: string): Promise<ImageFolder> {
  const folder = `${DocumentDirectoryPath}/images/${databaseName}`;
  return {
    read: name => readFile(`${folder}/${name}`, 'base64'),
    // A file only ever appears whole. One that was damaged since is replaced.
    async write(name, base64) {
      const path = `${folder}/${name}`;
      if (await exists(path)) {
        if ((await readFile(path, 'base64')) === base64) return;
        await unlink(path);
      }
      // Not before it is needed, since a full disk must not keep the app from opening.
      await mkdir(folder);
      const partial = `${CachesDirectoryPath}/${newId()}`;
      await writeFile(partial, base64, 'base64');
      await moveFile(partial, path).catch(async (error: unknown) => {
        if (!(await exists(path))) throw error;
      });
    },
    list: async () => ((await exists(folder)) ? readdir(folder) : []),
    remove: name => unlink(`${folder}/${name}`),
  };
}
