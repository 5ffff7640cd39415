import type { Database } from '../db/database';
import { expire } from '../db/expire';
import { clearSharedFiles } from '../services/files/sharedFiles';
import { removeSetAside } from '../services/storage/sqliteFile';
import { loadCredentials } from './tokenStore';

/** Looks for damage, removes what has expired and clears an earlier install's tokens, whether or not anyone is signed in. */
export async function tidy(open: (name: string) => Promise<Database>, name: string): Promise<void> {
  const database = await open(name);
  // In a damaged database, an image can seem unused.
  if (await database.check()) await expire(database, () => removeSetAside(name));
  await clearSharedFiles();
  await loadCredentials(database.author.writer);
}
