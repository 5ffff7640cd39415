import { sql } from 'kysely';
import type { RecordLists } from '../../domain/backup/format';
import { STORED_KINDS } from '../../domain/records/kinds';
import type { Change } from '../change';
import { readMeta, writeMeta } from '../meta';
import { batches, type Sql } from '../records';
import type { Tables } from '../tables';
import { storedRecords } from './storedRecords';

export interface Snapshot {
  records: RecordLists;
  drafts: Tables['drafts'][];
}

export const snapshotTime = (db: Sql) => readMeta(db, 'snapshotAt');

/** Replaces the snapshot with the present records and drafts. */
export async function takeSnapshot({ sql: db, author, topics }: Change): Promise<void> {
  await db.deleteFrom('snapshot').execute();
  for (const kind of STORED_KINDS)
    await sql`INSERT INTO snapshot SELECT ${kind}, id, data FROM ${sql.table(kind)}`.execute(db);
  // A draft's own fields stay at the top of `data`, where the image clean-up looks for names.
  await sql`
    INSERT INTO snapshot
    SELECT 'drafts', kind || '/' || id,
      json_set(data, '$.asDraft', json_object('kind', kind, 'savedAt', savedAt, 'shown', shown))
    FROM drafts`.execute(db);
  await writeMeta(db, 'snapshotAt', new Date(author.now()).toISOString());
  topics.add('meta');
}

export async function dropSnapshot({ sql: db, topics }: Change): Promise<void> {
  await db.deleteFrom('snapshot').execute();
  await writeMeta(db, 'snapshotAt', undefined);
  await writeMeta(db, 'vacuumDue', 'yes');
  topics.add('meta');
}

export async function readSnapshot(db: Sql): Promise<Snapshot> {
  const records = await storedRecords(kind =>
    db.selectFrom('snapshot').select('data').where('kind', '=', kind).execute(),
  );
  const { rows: drafts } = await sql<Tables['drafts']>`
    SELECT data ->> '$.asDraft.kind' AS kind, data ->> 'id' AS id,
      data ->> '$.asDraft.savedAt' AS savedAt, data ->> '$.asDraft.shown' AS shown,
      json_remove(data, '$.asDraft') AS data
    FROM snapshot WHERE snapshot.kind = 'drafts'`.execute(db);
  return { records, drafts };
}

export async function replaceDrafts(change: Change, drafts: Snapshot['drafts']): Promise<void> {
  await change.sql.deleteFrom('drafts').execute();
  for (const batch of batches(drafts))
    await change.sql.insertInto('drafts').values(batch).execute();
  change.topics.add('drafts');
}
