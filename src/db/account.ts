import { STORED_KINDS } from '../domain/records/kinds';
import type { Change } from './change';
import { readMeta, writeMeta } from './meta';
import { purgeBeforeFirstSync } from './purge';
import { anyKind, tableOf, type Sql } from './records';

/** An account is its server and `userId`. The email address is only for display. */
export interface Account {
  serverUrl: string;
  userId: string;
  email: string;
}

/** The account that this database's records belong to, from the first sign-in on and after sign-out too. */
export async function linkedAccount(sql: Sql): Promise<Account | undefined> {
  const value = await readMeta(sql, 'account');
  return value === undefined ? undefined : (JSON.parse(value) as Account);
}

/** Makes the next sync send and fetch everything. */
export async function startOver({ sql }: Change): Promise<void> {
  for (const kind of STORED_KINDS) {
    await anyKind(sql)
      .updateTable(tableOf(kind))
      .set({ dirty: 1, deletionSyncedAt: null })
      .where('dirty', '=', 0)
      .execute();
  }
  await writeMeta(sql, 'cursor', undefined);
}

export async function linkAccount(change: Change, account: Account): Promise<void> {
  if (!(await linkedAccount(change.sql))) {
    await purgeBeforeFirstSync(change);
    await startOver(change);
  }
  await writeMeta(change.sql, 'account', JSON.stringify(account));
  change.topics.add('meta');
}
