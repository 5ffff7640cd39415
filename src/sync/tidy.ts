import { linkedAccount } from '../db/account';
import type { Database } from '../db/database';
import { removeUnusedImages } from '../db/images';
import { purge } from '../db/purge';
import { loadCredentials } from './tokenStore';

/** Purges old deletions, removes unused images and clears an earlier install's tokens, whether or not anyone is signed in. */
export async function tidy(database: Database): Promise<void> {
  if (await linkedAccount(database.sql)) await database.write(purge, 'sync');
  await removeUnusedImages(database);
  await loadCredentials(database.author.writer);
}
