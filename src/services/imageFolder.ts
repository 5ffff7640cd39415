import {
  DocumentDirectoryPath,
  mkdir,
  readdir,
  readFile,
  unlink,
  writeFile,
} from 'react-native-fs';
import type { ImageFolder } from '../db/database';

export async function openImageFolder(databaseName: string): Promise<ImageFolder> {
  const folder = `${DocumentDirectoryPath}/images/${databaseName}`;
  await mkdir(folder);
  return {
    read: name => readFile(`${folder}/${name}`, 'base64'),
    write: (name, base64) => writeFile(`${folder}/${name}`, base64, 'base64'),
    list: () => readdir(folder),
    remove: name => unlink(`${folder}/${name}`),
  };
}
