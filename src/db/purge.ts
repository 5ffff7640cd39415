import { sql } from 'kysely';
import { KINDS, type Kind } from '../domain/records/kinds';
import type { Change } from './change';
import { FAMILIES } from './stubs';

const KEEP_MS = 30 * 24 * 60 * 60_000;

/** Patching drops the field that only a résumé has. */
const STUB = sql`json_patch('{}', json_object('updatedAt', updatedAt, 'writer', data ->> 'writer',
  'seen', json(data -> 'seen'), 'entriesSeen', json(data -> 'entriesSeen')))`;

function hasUnsentChild(kind: Kind) {
  const family = FAMILIES.find(({ parent }) => parent === kind);
  return family
    ? sql`id IN (SELECT ${sql.ref(family.link)} FROM ${sql.table(family.child)} WHERE dirty = 1)`
    : sql`FALSE`;
}

/** Replaces records whose deletion synced 30 days ago with stubs, and drops their children. */
export async function purge(change: Change): Promise<void> {
  const cutoff = new Date(change.author.now() - KEEP_MS).toISOString();
  for (const kind of KINDS) {
    const due = sql`FROM ${sql.table(kind)} WHERE deletionSyncedAt <= ${cutoff} AND NOT ${hasUnsentChild(kind)}`;
    await sql`REPLACE INTO purged (kind, id, version)
      SELECT ${kind}, id, ${STUB}
      ${due}`.execute(change.sql);
    await sql`DELETE ${due}`.execute(change.sql);
  }
  for (const { parent, child, link } of FAMILIES) {
    await sql`DELETE FROM ${sql.table(child)}
      WHERE dirty = 0 AND ${sql.ref(link)} IN (SELECT id FROM purged WHERE kind = ${parent})`.execute(
      change.sql,
    );
  }
}
