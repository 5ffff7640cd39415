import { sql } from 'kysely';
import type { Backup, RecordLists } from '../../domain/backup/format';
import { liveRecords } from '../../domain/backup/liveRecords';
import {
  contentOf,
  PARENTS,
  STORED_KINDS,
  type Kind,
  type Tagged,
} from '../../domain/records/kinds';
import { linkedAccount } from '../account';
import type { Change } from '../change';
import type { Database } from '../database';
import { keepImage } from '../images';
import { mergeIn, type MergeCounts } from '../mergeRecords';
import { anyKind, tableOf } from '../records';
import { readSnapshot, replaceDrafts, snapshotTime, takeSnapshot } from './snapshot';

async function swapRecords(change: Change, records: RecordLists) {
  for (const kind of STORED_KINDS) {
    await anyKind(change.sql).deleteFrom(tableOf(kind)).execute();
    await change.put(kind, records[kind], { dirty: true });
    change.topics.add(kind);
  }
}

/** The live records that are not wanted. A child whose parent goes needs no deletion of its own. */
async function unwantedIds(change: Change, kind: Kind, wanted: RecordLists): Promise<string[]> {
  const idsOf = (listed: Kind) => new Set(wanted[listed].map(({ id }) => id));
  const parent = PARENTS[kind];
  const [kept, keptParents] = [idsOf(kind), parent && idsOf(parent.kind)];
  const rows = await anyKind(change.sql)
    .selectFrom(tableOf(kind))
    .select(['id', sql.ref<string>(parent?.field ?? 'id').as('parentId')])
    .where('deleted', '=', 0)
    .execute();
  return rows
    .filter(({ id, parentId }) => !kept.has(id) && (keptParents?.has(parentId) ?? true))
    .map(({ id }) => id);
}

/** With the file's own stamps, the next sync would undo the import, so these are ordinary edits. */
async function editInto(change: Change, wanted: RecordLists) {
  for (const kind of STORED_KINDS) {
    await change.remove(kind, await unwantedIds(change, kind, wanted));
    await change.save(kind, wanted[kind].map(contentOf));
  }
}

async function replaceRecords(change: Change, records: RecordLists) {
  if (await linkedAccount(change.sql)) await editInto(change, liveRecords(records));
  else await swapRecords(change, records);
}

/** Images come first: until the transaction commits nothing uses them, and the clean-up takes them away. */
async function importWith<T>(
  database: Database,
  { images }: Backup,
  apply: (change: Change) => Promise<T>,
): Promise<T> {
  for (const image of images) await keepImage(database, image);
  return database.write(async change => {
    await takeSnapshot(change);
    return apply(change);
  });
}

/** Leaves exactly the backup's records, and gives their number. */
export function replaceWithBackup(database: Database, backup: Backup): Promise<number> {
  return importWith(database, backup, async change => {
    await replaceRecords(change, backup.records);
    await replaceDrafts(change, []);
    return Object.values(liveRecords(backup.records)).reduce((sum, list) => sum + list.length, 0);
  });
}

export function mergeBackup(database: Database, backup: Backup): Promise<MergeCounts> {
  const tagged = STORED_KINDS.flatMap(kind =>
    backup.records[kind].map(record => ({ kind, record }) as Tagged),
  );
  return importWith(database, backup, change => mergeIn(change, tagged, { dirty: true }));
}

/** Trades the present data for the snapshot, so that restoring again undoes it. */
export function restoreSnapshot(database: Database): Promise<void> {
  return database.write(async change => {
    if (!(await snapshotTime(change.sql))) return;
    const { records, drafts } = await readSnapshot(change.sql);
    await takeSnapshot(change);
    await replaceRecords(change, records);
    await replaceDrafts(change, drafts);
  });
}
