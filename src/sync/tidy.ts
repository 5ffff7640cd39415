import { linkedAccount } from '../db/account';
import type { Database } from '../db/database';
import { purge } from '../db/purge';
import { loadCredentials } from './tokenStore';

/** Purges old deletions and clears an earlier install's tokens, whether or not anyone is signed in. */
export async function tidy(database: Database): Promise<void> {
  if (await linkedAccount(database.sql)) await database.write(purge, 'sync');
  await loadCredentials(database.author.writer);
}
