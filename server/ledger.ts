import type { Commit, Ledger, OpenLedger } from '../src/domain/sync/exchange';
import { withAccount } from './accounts';
import type { Db } from './database';

/** A device that is more stamps behind than this sends and fetches everything, as after a restore. */
const HISTORY_STAMPS = 100_000;
const PRUNE_EVERY = 10_000;

export class AccountGone extends Error {}

function ledgerOf(db: Db, user_id: string, { stamp, epoch }: Commit): Ledger {
  const records = db.selectFrom('records').where('user_id', '=', user_id);
  return {
    head: { stamp, epoch },
    async hasEpoch(wanted) {
      const commits = db.selectFrom('commits').select('stamp').where('user_id', '=', user_id);
      return (await commits.where('epoch', '=', wanted).executeTakeFirst()) !== undefined;
    },
    async sizes(keys) {
      const rows = await records.select(['key', 'size']).where('key', 'in', keys).execute();
      return new Map(rows.map(({ key, size }) => [key, size]));
    },
    async read(keys) {
      const rows = await records.select(['key', 'data']).where('key', 'in', keys).execute();
      return new Map(rows.map(({ key, data }) => [key, data]));
    },
    changes: (after, until, limit) =>
      records
        .select(['key', 'stamp', 'size'])
        .where('stamp', '>', after)
        .where('stamp', '<=', until)
        .orderBy('stamp')
        .limit(limit)
        .execute(),
    async append(rows, commit) {
      await db
        .insertInto('records')
        .values(rows.map(row => ({ ...row, user_id, size: Buffer.byteLength(row.data) })))
        .onConflict(conflict =>
          conflict.columns(['user_id', 'key']).doUpdateSet(({ ref }) => ({
            stamp: ref('excluded.stamp'),
            size: ref('excluded.size'),
            data: ref('excluded.data'),
          })),
        )
        .execute();
      await db
        .insertInto('commits')
        .values({ ...commit, user_id })
        .execute();
      await db.updateTable('accounts').set(commit).where('user_id', '=', user_id).execute();
      if (Math.floor(commit.stamp / PRUNE_EVERY) > Math.floor(stamp / PRUNE_EVERY))
        await db
          .deleteFrom('commits')
          .where('user_id', '=', user_id)
          .where('stamp', '<', commit.stamp - HISTORY_STAMPS)
          .execute();
    },
  };
}

export function accountLedger(db: Db, userId: string): OpenLedger {
  async function reading<T>(work: (ledger: Ledger) => Promise<T>) {
    // A reader needs no lock: whatever changes under it gets a stamp beyond the head it saw.
    const head = await db
      .selectFrom('accounts')
      .select(['stamp', 'epoch'])
      .where('user_id', '=', userId)
      .executeTakeFirst();
    return head && work(ledgerOf(db, userId, head));
  }
  return async (writes, work) => {
    const result = await (writes
      ? withAccount(db, userId, (tx, account) => work(ledgerOf(tx, userId, account)))
      : reading(work));
    if (result === undefined) throw new AccountGone();
    return result;
  };
}
