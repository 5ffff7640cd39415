import type { Database } from '../db/database';
import { expire } from '../db/expire';
import { clearSharedFiles } from '../services/files/sharedFiles';
import { removeSetAside } from '../services/storage/sqliteFile';
import { knownNames } from './accountDatabase';
import { loadCredentials } from './tokenStore';

async function tidyDatabase(database: Database, name: string) {
  // In a damaged database, an image can seem unused.
  if (await database.check()) await expire(database, () => removeSetAside(name));
}

/** Looks for damage, removes what has expired and clears an earlier install's tokens, whether or not anyone is signed in. */
export async function tidy(open: (name: string) => Promise<Database>, name: string): Promise<void> {
  const database = await open(name);
  // The open one first, since the list of the others can fail to be read.
  await tidyDatabase(database, name);
  for (const other of (await knownNames(open)).filter(each => each !== name))
    await tidyDatabase(await open(other), other);
  await clearSharedFiles();
  await loadCredentials(database.author.writer);
}
