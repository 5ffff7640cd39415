import { PARENTS, type Kind } from '../domain/records/kinds';
import type { Version } from '../domain/sync/stamp';
import { writeMeta } from './meta';
import { batches, type Sql } from './records';

/** The kinds whose children are purged with them. */
export const FAMILIES = Object.entries(PARENTS).flatMap(([child, parent]) =>
  parent ? [{ parent: parent.kind, child, link: parent.field }] : [],
);

/** The deletions that these ids had when they were purged. */
export async function findTombstones(
  sql: Sql,
  kind: Kind,
  ids: readonly string[],
): Promise<Map<string, Version>> {
  const found = new Map<string, Version>();
  for (const batch of batches(ids)) {
    const rows = await sql
      .selectFrom('purged')
      .select(['id', 'version'])
      .where('kind', '=', kind)
      .where('id', 'in', batch)
      .execute();
    for (const { id, version } of rows) found.set(id, JSON.parse(version) as Version);
  }
  return found;
}

/** For records that are stored again. Only a full pull brings a purged parent's children back. */
export async function forgetTombstones(sql: Sql, kind: Kind, ids: string[]): Promise<void> {
  const { numDeletedRows } = await sql
    .deleteFrom('purged')
    .where('kind', '=', kind)
    .where('id', 'in', ids)
    .executeTakeFirst();
  if (numDeletedRows > 0 && FAMILIES.some(({ parent }) => parent === kind))
    await writeMeta(sql, 'pullAgain', 'yes');
}
