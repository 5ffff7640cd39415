import { CachesDirectoryPath, mkdir, unlink } from 'react-native-fs';
import Share from 'react-native-share';

/** Where to write a file for another app. That app may read it late, so it is removed only when its folder is next used. */
export async function sharingPath(folderName: string, name: string): Promise<string> {
  const folder = `${CachesDirectoryPath}/${folderName}`;
  await unlink(folder).catch(() => undefined);
  await mkdir(folder);
  return `${folder}/${name}`;
}

export async function openShareSheet(path: string, type: string): Promise<void> {
  await Share.open({ url: encodeURI(`file://${path}`), type, failOnCancel: false });
}
