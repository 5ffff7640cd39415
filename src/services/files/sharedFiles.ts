import { CachesDirectoryPath, readDir, unlink } from 'react-native-fs';

const KEPT_MS = 24 * 60 * 60_000;

/** Removes the backups and PDFs that were written for other apps over a day ago, which can hold what was deleted since. */
export async function clearSharedFiles(): Promise<void> {
  for (const { name, path, mtime } of await readDir(CachesDirectoryPath)) {
    if (/^(outbox$|pdf-)/.test(name) && Date.now() - Number(mtime) > KEPT_MS) await unlink(path);
  }
}
