import { sumBy } from 'es-toolkit/math';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { findRecords } from '../db/records';
import { STORED_KINDS, type Kind, type Records } from '../domain/records/kinds';
import { firstPage, keyOf } from '../domain/sync/protocol';
import { imageNamesOf, withImages } from '../domain/sync/wireImages';
import { imageToSend } from './imageRepair';
import { readServerState } from './serverState';

export interface Dirty {
  kind: Kind;
  id: string;
  updatedAt: string;
  bytes: number;
}

export interface Outgoing extends Dirty {
  key: string;
  stored: Records[Kind];
  /** With the images that the server lacks as `data:` URIs. */
  wire: Records[Kind];
}

/** What has changed here and not yet reached the server, parents first. */
export async function listDirty(database: Database): Promise<Dirty[]> {
  const selects = STORED_KINDS.map(
    kind => sql`SELECT ${sql.lit(kind)} AS kind, id, updatedAt, octet_length(data) AS bytes
      FROM ${sql.table(kind)} WHERE dirty = 1`,
  );
  return (await sql<Dirty>`${sql.join(selects, sql` UNION ALL `)}`.execute(database.sql)).rows;
}

/** Loads the leading records of `queue` that fit into a page. One that has gone meanwhile is `undefined`. */
export async function loadPage(database: Database, queue: readonly Dirty[], pageBytes: number) {
  const candidates = firstPage(queue, pageBytes, ({ bytes }) => bytes);
  const page: (Outgoing | undefined)[] = [];
  if (candidates.length === 0) return page;
  const server = await readServerState(database.sql);
  const onServer = new Set(server.images);

  /** An image that the server has, or that is lost here, goes by its name, so that no other copy is erased. */
  async function imagesToSend(kind: Kind, record: Records[Kind]) {
    const images = new Map<string, string>();
    for (const name of imageNamesOf(kind, record)) {
      if (onServer.has(name)) continue;
      const dataUri = await imageToSend(database, name);
      if (dataUri) images.set(name, dataUri);
      if (!server.isOld) onServer.add(name);
    }
    return images;
  }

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
      if (!stored) {
        page.push(undefined);
        continue;
      }
      const images = await imagesToSend(kind, stored);
      const bytes =
        textBytes + sumBy(imageNamesOf(kind, stored), name => images.get(name)?.length ?? 0);
      used += bytes;
      if (page.length > 0 && used > pageBytes) return page;
      const wire =
        images.size > 0 ? withImages(kind, stored, name => images.get(name) ?? name) : stored;
      page.push({
        kind,
        id,
        key: keyOf(kind, id),
        updatedAt: stored.updatedAt,
        bytes,
        stored,
        wire,
      });
    }
  }
  return page;
}
