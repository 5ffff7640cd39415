import type { Sql } from './records';

type MetaKey =
  | 'account'
  | 'answers'
  | 'clock'
  | 'setAsideAt'
  | 'vacuumDue'
  | 'databases'
  | 'clues'
  | 'cursor'
  | 'foreignSnapshot'
  | 'lost'
  | `merge:${string}`
  | 'pullAgain'
  | 'sender'
  | 'server'
  | 'serverTime'
  | 'timeReached'
  | 'skipped'
  | 'snapshotAt';

export async function readMeta(sql: Sql, key: MetaKey): Promise<string | undefined> {
  const row = await sql
    .selectFrom('meta')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row?.value;
}

export async function writeMeta(sql: Sql, key: MetaKey, value: string | undefined): Promise<void> {
  if (value === undefined) await sql.deleteFrom('meta').where('key', '=', key).execute();
  else await sql.replaceInto('meta').values({ key, value }).execute();
}
