import { partition } from 'es-toolkit/array';
import { BackendError, failureOf } from '../api/backend';
import type { Database } from '../db/database';
import type { LostChange } from '../domain/sync/lostChanges';
import {
  keyOf,
  MAX_RECORD_BYTES,
  PAGE_BYTES,
  type Refusal,
  type SyncReply,
  type SyncRequest,
} from '../domain/sync/protocol';
import { applyReply, readPosition } from './inbox';
import { listDirty, loadPage, type Dirty, type Outgoing } from './outbox';
import { sendPage } from './sendPage';

const MIN_PAGE_BYTES = 30_000;

export type Send = (request: SyncRequest) => Promise<SyncReply>;

/** What passes learn about the connection and the records, and hand on to the next. */
export interface Memory {
  pageBytes: number;
  /** The `updatedAt` of each refused record, which is not sent again until it changes. */
  refused: Map<string, string>;
}

export const freshMemory = (): Memory => ({ pageBytes: PAGE_BYTES, refused: new Map() });

/** Filled in page by page, so that a pass that breaks off still tells what it did. */
export interface Report {
  timestamp?: string;
  copies: number;
  lost: LostChange[];
  /** The companies of the applications that got back a status, date or letter. */
  restored: string[];
  unreadable: number;
  /** Without a field, the record is too large. */
  refused: { record: Outgoing['stored']; field?: string; reason?: string }[];
  /** After a whole pass, the changes that stay on this device, whichever pass refused them. */
  heldBack: number;
}

export const emptyReport = (): Report => ({
  copies: 0,
  lost: [],
  restored: [],
  unreadable: 0,
  refused: [],
  heldBack: 0,
});

/**
 * Pushes what is dirty and pulls what is new. Each record is sent once, so that steady typing does not
 * keep a pass going. Gives whether there is more to send.
 */
export async function syncPass(
  database: Database,
  send: Send,
  memory = freshMemory(),
  report = emptyReport(),
): Promise<boolean> {
  const done = new Set<string>();
  const isOpen = ({ kind, id }: Dirty) => !done.has(keyOf(kind, id));
  const isSendable = ({ kind, id, updatedAt }: Dirty) =>
    memory.refused.get(keyOf(kind, id)) !== updatedAt;
  function refuse({ key, updatedAt, stored }: Outgoing, refusal?: Refusal) {
    done.add(key);
    memory.refused.set(key, updatedAt);
    report.refused.push({ record: stored, field: refusal?.field, reason: refusal?.reason });
  }

  let position = await readPosition(database);
  let queue: Dirty[] = [];
  let more = true;
  let restarted = false;
  for (;;) {
    if (queue.length === 0) {
      const [dirty, heldBack] = partition(await listDirty(database), isSendable);
      report.heldBack = heldBack.length;
      queue = dirty.filter(isOpen);
      if (queue.length === 0 && !more) return dirty.length > 0;
    }
    const loaded = await loadPage(database, queue, memory.pageBytes);
    const rest = queue.slice(loaded.length);
    const page = loaded.filter(item => item !== undefined);
    const [first] = page;
    const bytes = page.reduce((sum, item) => sum + item.bytes, 0);

    let reply: SyncReply | undefined;
    try {
      if (bytes > MAX_RECORD_BYTES) throw new BackendError(413);
      reply = await sendPage(database, send, { ...position, pageBytes: memory.pageBytes }, page);
    } catch (error) {
      // On a slow line, only a smaller page will ever arrive in time.
      if (failureOf(error) === 'timeout')
        memory.pageBytes = Math.max(MIN_PAGE_BYTES, memory.pageBytes >> 2);
      if (failureOf(error) !== 413 || !first) throw error;
      if (page.length > 1) memory.pageBytes = bytes >> 1;
      else {
        refuse(first);
        queue = rest;
      }
      continue;
    }
    if (!reply) continue;

    // An old reply, repeated on the way, could move the cursor past records that never came.
    if (reply.since !== position.cursor || (reply.restored && restarted))
      throw new BackendError('garbled');
    const applied = await applyReply(database, reply, page);
    const stalled = reply.more && reply.cursor <= position.cursor;
    ({ position, more } = applied);
    report.copies += applied.copies;
    report.lost.push(...applied.lost);
    report.restored.push(...applied.restored);
    report.unreadable += applied.unreadable.size;
    report.timestamp = reply.timestamp;
    if (reply.revived) restarted = false;
    if (reply.restored) {
      restarted = true;
      done.clear();
      queue = [];
      continue;
    }

    const refusals = new Map(reply.refused.map(each => [keyOf(each.kind, each.id), each]));
    for (const item of page) {
      if (refusals.has(item.key)) refuse(item, refusals.get(item.key));
      else if (applied.answered.has(item.key)) done.add(item.key);
      // Its stored version cannot be read here, so it stays dirty; sending it again would not help.
      if (applied.unreadable.has(item.key)) memory.refused.set(item.key, item.updatedAt);
    }
    const deferred = page.filter(isOpen);
    if (stalled || (first && deferred.length === page.length)) throw new BackendError('garbled');
    queue = [
      ...queue.slice(0, loaded.length).filter((item, index) => loaded[index] && isOpen(item)),
      ...rest,
    ];
  }
}
