import { httpBackend } from '../api/httpBackend';
import type { Database } from '../db/database';
import { expire } from '../db/expire';
import { clearSharedFiles } from '../services/files/sharedFiles';
import { removeSetAside } from '../services/storage/sqliteFile';
import { knownNames } from './accountDatabase';
import { revokeWaiting } from './revoke';
import { loadCredentials } from './tokenStore';

async function tidyDatabase(database: Database, name: string) {
  // In a damaged database, an image can seem unused.
  if (await database.check()) await expire(database, () => removeSetAside(name));
}

/** A chore that fails is done next time, and does not hold up the others. */
const tryTo = (chore: () => Promise<unknown>) => chore().catch(() => undefined);

/** Looks for damage, removes what has expired and ends leftover sessions, whether or not anyone is signed in. */
export async function tidy(open: (name: string) => Promise<Database>, name: string): Promise<void> {
  const others = await knownNames(open).catch(() => []);
  for (const each of new Set([name, ...others]))
    await tryTo(async () => tidyDatabase(await open(each), each));
  await tryTo(clearSharedFiles);
  await tryTo(async () => loadCredentials((await open(name)).author.writer));
  await revokeWaiting(httpBackend);
}
