import { chunk } from 'es-toolkit/array';
import type { Kysely } from 'kysely';
import type { Edit } from '../domain/records/finished';
import { type Content, type Kind, type Records } from '../domain/records/kinds';
import type { RecordRow, Tables } from './tables';

export type Sql = Kysely<Tables>;

/** The same handle, typed for queries that work on any record table. */
export function anyKind(sql: Sql): Kysely<{ records: RecordRow }> {
  return sql as unknown as Kysely<{ records: RecordRow }>;
}

export const tableOf = (kind: Kind) => kind as 'records';

export function parseRecord<K extends Kind>(_kind: K, row: { data: string }): Records[K] {
  return JSON.parse(row.data) as Records[K];
}

export function parseDraft<K extends Kind>(row: { shown: string | null; data: string }): Edit<K> {
  const { stillTyping, ...value } = JSON.parse(row.data) as { stillTyping?: string[] };
  return {
    shown: row.shown === null ? undefined : (JSON.parse(row.shown) as Content<K>),
    value: value as Content<K>,
    typing: stillTyping,
  };
}

/** How many whole records an import holds at a time. With more, their texts outlive the engine's quick collections, and its memory doubles. */
export const RECORDS_AT_ONCE = 50;

const BATCH = 500;

export const batches = <T>(items: readonly T[]) => chunk(items, BATCH);

/** The stored records with these ids, deleted ones included. */
export async function findRecords<K extends Kind>(
  sql: Sql,
  kind: K,
  ids: readonly string[],
): Promise<Map<string, Records[K]>> {
  const found = new Map<string, Records[K]>();
  for (const batch of batches(ids)) {
    const rows = await anyKind(sql)
      .selectFrom(tableOf(kind))
      .select(['id', 'data'])
      .where('id', 'in', batch)
      .execute();
    for (const row of rows) found.set(row.id, parseRecord(kind, row));
  }
  return found;
}

export async function findRecord<K extends Kind>(
  sql: Sql,
  kind: K,
  id: string,
): Promise<Records[K] | undefined> {
  return (await findRecords(sql, kind, [id])).get(id);
}

/** A link to a missing or deleted record reads as no link. */
export async function findLive<K extends Kind>(
  sql: Sql,
  kind: K,
  id: string | undefined,
): Promise<Records[K] | undefined> {
  const record = id === undefined ? undefined : await findRecord(sql, kind, id);
  return record?.deleted ? undefined : record;
}
