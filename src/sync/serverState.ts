import { dequal } from 'dequal';
import type { Change } from '../db/change';
import { readMeta, writeMeta } from '../db/meta';
import type { Sql } from '../db/records';
import type { Tagged } from '../domain/records/kinds';
import type { SyncReply } from '../domain/sync/protocol';
import { imageNamesOf } from '../domain/sync/wireImages';

/** What this device has learnt of its server. */
export interface ServerState {
  /** It speaks only version 1 of the protocol. */
  isOld: boolean;
  /** The images that it has said it holds. */
  images: string[];
}

export async function readServerState(sql: Sql): Promise<ServerState> {
  const stored = await readMeta(sql, 'server');
  return stored ? (JSON.parse(stored) as ServerState) : { isOld: false, images: [] };
}

export async function noteServerVersion({ sql }: Change, isOld: boolean): Promise<void> {
  await writeMeta(sql, 'server', JSON.stringify({ isOld, images: [] }));
}

export async function noteReply(
  { sql }: Change,
  reply: SyncReply,
  records: Tagged[],
): Promise<void> {
  const isOld = reply.protocol === undefined;
  const stored = await readMeta(sql, 'server');
  // Release 1.0.0 kept no such state, and moved its cursor past the kinds that it did not know.
  if (stored === undefined && reply.since > 0) await writeMeta(sql, 'pullAgain', 'yes');
  const before = stored === undefined ? undefined : (JSON.parse(stored) as ServerState);
  const images = new Set(reply.since === 0 || reply.restored ? [] : before?.images);
  for (const { kind, record } of isOld ? [] : records)
    imageNamesOf(kind, record).forEach(name => images.add(name));
  reply.lacking?.forEach(name => images.delete(name));
  const state = { isOld, images: [...images] };
  if (!dequal(state, before)) await writeMeta(sql, 'server', JSON.stringify(state));
}
