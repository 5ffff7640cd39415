import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { purgedData } from '../src/domain/sync/purgedRecord';
import { withAccount } from './accounts';
import { HAS_IMAGES, recount, splitNames } from './ledger';
import { noteRemoval } from './scrub';
import type { Db } from './tables';

const KEEP_MS = 30 * 24 * 60 * 60_000;

/** With a literal, so that both databases can tell that the partial index applies. */
const inState = (db: Db, state: 'deleted' | 'purged') =>
  db
    .selectFrom('records')
    .where(sql<boolean>`state <> 'live'`)
    .where('state', '=', state);

const dueRecords = (db: Db, age: number) =>
  inState(db, 'deleted').where('deleted_at', '<=', age - KEEP_MS);

/** Gives whether anything went. A purged record keeps its stamp, so devices that have the deletion hear nothing. */
async function purgeRecords(tx: Db, user_id: string, age: number): Promise<boolean> {
  const due = await dueRecords(tx, age).select('key').where('user_id', '=', user_id).execute();
  for (const { key } of due) {
    const stored = await tx
      .selectFrom('records')
      .select('data')
      .where('user_id', '=', user_id)
      .where('key', '=', key)
      .executeTakeFirstOrThrow();
    const data = purgedData(key, stored.data);
    await tx
      .updateTable('records')
      .set({ data, size: Buffer.byteLength(data), images: '', state: 'purged' })
      .where('user_id', '=', user_id)
      .where('key', '=', key)
      .execute();
  }
  const { numDeletedRows } = await tx
    .deleteFrom('records')
    .where('user_id', '=', user_id)
    .where('parent', 'in', inState(tx, 'purged').select('key').where('user_id', '=', user_id))
    .executeTakeFirst();
  return due.length > 0 || numDeletedRows > 0;
}

async function unusedImages(db: Db, user_id: string): Promise<string[]> {
  const users = db.selectFrom('records').select('images').distinct().where('user_id', '=', user_id);
  const used = new Set(
    (await users.where(HAS_IMAGES).execute()).flatMap(row => splitNames(row.images)),
  );
  const stored = await db
    .selectFrom('images')
    .select('name')
    .where('user_id', '=', user_id)
    .execute();
  return stored.map(({ name }) => name).filter(name => !used.has(name));
}

async function purgeAccount(tx: Db, user_id: string, age: number) {
  const purged = await purgeRecords(tx, user_id, age);
  const unused = await unusedImages(tx, user_id);
  for (const name of unused)
    await tx.deleteFrom('images').where('user_id', '=', user_id).where('name', '=', name).execute();
  if (!purged && unused.length === 0) return;
  await recount(tx, user_id);
  await noteRemoval(tx);
}

/** Dates new deletions by the server's `age`, and removes what was deleted 30 days ago and every image that is not in use. */
export async function purge(db: Db, age: number, signal?: AbortSignal): Promise<void> {
  const accounts = await db
    .selectFrom('records')
    .select('user_id')
    .where(sql<boolean>`state <> 'live'`)
    .union(db.selectFrom('images').select('user_id'))
    .execute();
  for (const { user_id } of accounts) {
    if (signal?.aborted) return;
    await withAccount(db, user_id, async tx => {
      await tx
        .updateTable('records')
        .set({ deleted_at: age })
        .where('user_id', '=', user_id)
        .where(
          'key',
          'in',
          inState(tx, 'deleted')
            .select('key')
            .where('user_id', '=', user_id)
            .where('deleted_at', 'is', null),
        )
        .execute();
      await purgeAccount(tx, user_id, age);
    });
    // SQLite's driver never yields by itself.
    await setImmediate();
  }
}
