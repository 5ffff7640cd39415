import { sql, type RawBuilder } from 'kysely';
import { STORED_KINDS, type Kind } from '../domain/records/kinds';
import type { Change } from './change';
import { FAMILIES } from './tombstones';

const KEEP_MS = 30 * 24 * 60 * 60_000;

/** Patching drops the field that only a résumé has. */
const TOMBSTONE = sql`json_patch('{}', json_object('updatedAt', updatedAt, 'writer', data ->> 'writer',
  'seen', json(data -> 'seen'), 'entriesSeen', json(data -> 'entriesSeen')))`;

function hasUnsentChild(kind: Kind) {
  const family = FAMILIES.find(({ parent }) => parent === kind);
  return family
    ? sql`id IN (SELECT ${sql.ref(family.link)} FROM ${sql.table(family.child)} WHERE dirty = 1)`
    : sql`FALSE`;
}

async function replaceWithTombstones(change: Change, kind: Kind, condition: RawBuilder<unknown>) {
  const due = sql`FROM ${sql.table(kind)} WHERE ${condition}`;
  await sql`REPLACE INTO purged (kind, id, version) SELECT ${kind}, id, ${TOMBSTONE} ${due}`.execute(
    change.sql,
  );
  await sql`DELETE ${due}`.execute(change.sql);
}

async function dropChildrenOfTombstones(change: Change, condition: RawBuilder<unknown>) {
  for (const { parent, child, link } of FAMILIES) {
    await sql`DELETE FROM ${sql.table(child)}
      WHERE ${condition} AND ${sql.ref(link)} IN (SELECT id FROM purged WHERE kind = ${parent})`.execute(
      change.sql,
    );
  }
}

/** Replaces records whose deletion synced 30 days ago with tombstones, and drops their children. */
export async function purge(change: Change): Promise<void> {
  const cutoff = new Date(change.author.now() - KEEP_MS).toISOString();
  for (const kind of STORED_KINDS) {
    const due = sql`deletionSyncedAt <= ${cutoff} AND NOT ${hasUnsentChild(kind)}`;
    await replaceWithTombstones(change, kind, due);
  }
  await dropChildrenOfTombstones(change, sql`dirty = 0`);
}

/** Keeps what was deleted from ever being uploaded. Should the server have it too, its tombstone deletes it there. */
export async function purgeBeforeFirstSync(change: Change): Promise<void> {
  for (const kind of STORED_KINDS) await replaceWithTombstones(change, kind, sql`deleted = 1`);
  await dropChildrenOfTombstones(change, sql`TRUE`);
}
