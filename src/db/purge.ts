import { sql } from 'kysely';
import { STORED_KINDS, type Kind } from '../domain/records/kinds';
import type { Change } from './change';
import { forgetMergeSetups } from './mergeSetups';
import { readMeta, writeMeta } from './meta';
import { FAMILIES } from './tombstones';

export const KEEP_MS = 30 * 24 * 60 * 60_000;

/** Patching drops the field that only a résumé has. */
const TOMBSTONE = sql`json_patch('{}', json_object('updatedAt', updatedAt, 'writer', data ->> 'writer',
  'seen', json(data -> 'seen'), 'entriesSeen', json(data -> 'entriesSeen')))`;

function allSent(kind: Kind) {
  const children = FAMILIES.filter(({ parent }) => parent === kind).map(
    ({ child, link }) =>
      sql`id NOT IN (SELECT ${sql.ref(link)} FROM ${sql.table(child)} WHERE dirty = 1)`,
  );
  return sql.join([sql`dirty = 0`, ...children], sql` AND `);
}

/** Replaces the records deleted by `cutoff` with tombstones, and drops their children. With an account, only what it has. */
export async function purge(
  change: Change,
  cutoff = new Date(change.author.now() - KEEP_MS).toISOString(),
): Promise<void> {
  const db = change.sql;
  const linked = !!(await readMeta(db, 'account'));
  async function remove(kind: string, rows: ReturnType<typeof sql>) {
    for (const table of ['snapshot', 'drafts'])
      await sql`DELETE FROM ${sql.table(table)} WHERE kind = ${kind} AND id IN (SELECT id ${rows})`.execute(
        db,
      );
    const { numAffectedRows } = await sql`DELETE ${rows}`.execute(db);
    if (numAffectedRows) await writeMeta(db, 'vacuumDue', 'yes');
  }
  for (const kind of STORED_KINDS) {
    const due = sql`FROM ${sql.table(kind)} WHERE deletionSyncedAt <= ${cutoff} AND ${linked ? allSent(kind) : sql`TRUE`}`;
    await sql`REPLACE INTO purged (kind, id, version) SELECT ${kind}, id, ${TOMBSTONE} ${due}`.execute(
      db,
    );
    await remove(kind, due);
  }
  await forgetMergeSetups(change);
  for (const { parent, child, link } of FAMILIES) {
    await remove(
      child,
      sql`FROM ${sql.table(child)} WHERE ${linked ? sql`dirty = 0` : sql`TRUE`}
        AND ${sql.ref(link)} IN (SELECT id FROM purged WHERE kind = ${parent})`,
    );
  }
}
