import { dequal } from 'dequal';
import { startOver } from '../db/account';
import type { Database } from '../db/database';
import { storeImage } from '../db/images';
import { mergeIn } from '../db/mergeRecords';
import { readMeta, writeMeta } from '../db/meta';
import { IMAGE_FIELDS, KINDS, type Kind, type Tagged } from '../domain/records/kinds';
import { parseWireRecord } from '../domain/records/wire';
import { idOf, keyOf, type SyncReply, type SyncRequest } from '../domain/sync/protocol';
import { UserError } from '../domain/userError';
import type { Outgoing } from './outbox';

export type Position = Pick<SyncRequest, 'epoch' | 'cursor'>;

export async function readPosition({ sql }: Database): Promise<Position> {
  return JSON.parse((await readMeta(sql, 'cursor')) ?? '{"cursor":0}') as Position;
}

/**
 * Nothing when the record cannot be read. A failure to store its image is thrown, so that it is fetched
 * again. `names` holds the images of this page, since one logo comes with many letters.
 */
async function toStored(
  database: Database,
  kind: Kind,
  value: unknown,
  names: Map<string, string>,
) {
  const { record } = parseWireRecord(kind, value);
  const fields: Record<string, unknown> = record ?? {};
  try {
    for (const field of IMAGE_FIELDS[kind]) {
      const dataUri = fields[field] as string | undefined;
      if (!dataUri) continue;
      if (!names.has(dataUri)) names.set(dataUri, await storeImage(database, dataUri));
      fields[field] = names.get(dataUri);
    }
  } catch (error) {
    if (error instanceof UserError) return undefined;
    throw error;
  }
  return record;
}

export interface Applied {
  position: Position;
  more: boolean;
  /** The keys of the records that the reply held. */
  answered: Set<string>;
  unreadable: Set<string>;
  copies: number;
}

/** Applies a page and moves the cursor, in one transaction. */
export async function applyReply(
  database: Database,
  reply: SyncReply,
  sent: Outgoing[],
): Promise<Applied> {
  const sentByKey = new Map(sent.map(item => [item.key, item]));
  const answered = new Set<string>();
  const records: Tagged[] = [];
  const names = new Map<string, string>();
  const unreadable = new Set<string>();
  for (const kind of KINDS) {
    for (const value of reply.records[kind] ?? []) {
      const key = keyOf(kind, idOf(value));
      const own = sentByKey.get(key);
      // An echo of what was sent needs no checking, and its images no hashing.
      const record =
        own && dequal(own.wire, value) ? own.stored : await toStored(database, kind, value, names);
      answered.add(key);
      if (record) records.push({ kind, record } as Tagged);
      else unreadable.add(key);
    }
  }
  return database.write(async change => {
    if (reply.restored) await startOver(change);
    const { copies } = await mergeIn(change, records, { dirty: false });
    if (unreadable.size > 0) await writeMeta(change.sql, 'skipped', 'yes');
    const again = (await readMeta(change.sql, 'pullAgain')) !== undefined;
    if (again) await writeMeta(change.sql, 'pullAgain', undefined);
    const position = { epoch: reply.epoch, cursor: again ? 0 : reply.cursor };
    await writeMeta(change.sql, 'cursor', JSON.stringify(position));
    return { position, more: reply.more || again, answered, unreadable, copies };
  }, 'sync');
}

/** Records that an older release could not read are behind the cursor; this fetches them again. */
export async function retrySkipped(database: Database): Promise<void> {
  if (!(await readMeta(database.sql, 'skipped'))) return;
  await database.write(async ({ sql }) => {
    await writeMeta(sql, 'skipped', undefined);
    await writeMeta(sql, 'pullAgain', 'yes');
  }, 'sync');
}
