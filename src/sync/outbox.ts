import { sql } from 'kysely';
import type { Database } from '../db/database';
import { inlineImages } from '../db/images';
import { findRecords } from '../db/records';
import { IMAGE_FIELDS, KINDS, type Kind, type Records } from '../domain/records/kinds';
import { firstPage, keyOf } from '../domain/sync/protocol';

export interface Dirty {
  kind: Kind;
  id: string;
  updatedAt: string;
  bytes: number;
}

export interface Outgoing extends Dirty {
  key: string;
  stored: Records[Kind];
  /** With its images inlined. */
  wire: Records[Kind];
}

/** What has changed here and not yet reached the server, parents first. */
export async function listDirty(database: Database): Promise<Dirty[]> {
  const selects = KINDS.map(
    kind => sql`SELECT ${sql.lit(kind)} AS kind, id, updatedAt, octet_length(data) AS bytes
      FROM ${sql.table(kind)} WHERE dirty = 1`,
  );
  return (await sql<Dirty>`${sql.join(selects, sql` UNION ALL `)}`.execute(database.sql)).rows;
}

function imagesOf(kind: Kind, record: Record<string, unknown>): string[] {
  return IMAGE_FIELDS[kind].map(field => record[field]).filter(value => typeof value === 'string');
}

/** Loads the leading records of `queue` that fit into a page. One that has gone meanwhile is `undefined`. */
export async function loadPage(database: Database, queue: readonly Dirty[], pageBytes: number) {
  const candidates = firstPage(queue, pageBytes, ({ bytes }) => bytes);
  const page: (Outgoing | undefined)[] = [];
  let used = 0;
  for (const kind of new Set(candidates.map(item => item.kind))) {
    const ofKind = candidates.filter(item => item.kind === kind);
    const records = await findRecords(
      database.sql,
      kind,
      ofKind.map(({ id }) => id),
    );
    for (const { id, bytes: textBytes } of ofKind) {
      const stored = records.get(id);
      const hasImages = stored && imagesOf(kind, stored).length > 0;
      const wire = hasImages ? await inlineImages(database, kind, stored) : stored;
      const bytes = imagesOf(kind, wire ?? {}).reduce(
        (sum, image) => sum + image.length,
        textBytes,
      );
      used += bytes;
      if (page.length > 0 && used > pageBytes) return page;
      page.push(
        stored &&
          wire && {
            kind,
            id,
            key: keyOf(kind, id),
            updatedAt: stored.updatedAt,
            bytes,
            stored,
            wire,
          },
      );
    }
  }
  return page;
}
