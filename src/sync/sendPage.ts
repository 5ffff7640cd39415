import { partition } from 'es-toolkit/array';
import { failureOf } from '../api/backend';
import type { Database } from '../db/database';
import { REQUIRED_LISTS } from '../domain/backup/format';
import { fromLater } from '../domain/records/laterKinds';
import {
  kindOf,
  MAX_HELD,
  MAX_WANTED,
  PROTOCOL,
  storedId,
  type SyncReply,
  type SyncRequest,
} from '../domain/sync/protocol';
import { shortName } from '../domain/sync/wireImages';
import { lostImages } from './imageRepair';
import type { Outgoing } from './outbox';
import { noteServerVersion, readServerState } from './serverState';
import type { Send } from './syncPass';

type Header = Omit<SyncRequest, 'records'>;

function byList(page: Outgoing[]): SyncRequest['records'] {
  const lists = new Map<string, unknown[]>();
  for (const { kind, wire } of page) {
    const [list, record] = kind === 'later' ? fromLater(wire) : [kind, wire];
    if (!lists.get(list)?.push(record)) lists.set(list, [record]);
  }
  return Object.fromEntries(lists);
}

async function sendToCurrent(database: Database, send: Send, header: Header, page: Outgoing[]) {
  const { names: lost, whole } = await lostImages(database);
  const held = (await database.images.list()).filter(name => whole.has(name) && !lost.has(name));
  const reply = await send({
    ...header,
    protocol: PROTOCOL,
    held: held.slice(0, MAX_HELD).map(shortName),
    wanted: [...lost].slice(0, MAX_WANTED),
    records: byList(page),
  });
  const refused = reply.refused.map(each => ({
    ...each,
    kind: kindOf(each.kind),
    id: storedId(each.kind, each.id),
  }));
  return { ...reply, refused };
}

/** An old server would refuse the whole request for one unknown kind. What it refuses is valid here, so its age is the cause. */
async function sendToOld(send: Send, header: Header, page: Outgoing[]) {
  const [known, newer] = partition(page, ({ kind }) => REQUIRED_LISTS.includes(kind));
  const reply = await send({ ...header, records: byList(known) });
  const withheld = newer.map(({ kind, id }) => ({ kind, id, field: '' }));
  return {
    ...reply,
    refused: [...reply.refused, ...withheld].map(each => ({ ...each, reason: 'oldServer' })),
  };
}

/**
 * Sends a page in the server's version of the protocol. Gives nothing when that has turned out to be
 * another than was thought; the page is then to be loaded and sent again.
 */
export async function sendPage(
  database: Database,
  send: Send,
  header: Header,
  page: Outgoing[],
): Promise<SyncReply | undefined> {
  const { isOld } = await readServerState(database.sql);
  if (isOld) {
    const reply = await sendToOld(send, header, page);
    if (reply.protocol === undefined) return reply;
  } else {
    try {
      return await sendToCurrent(database, send, header, page);
    } catch (error) {
      if (failureOf(error) !== 400) throw error;
      const plain = await send({ ...header, pageBytes: 1, records: {} });
      if (plain.protocol !== undefined) throw error;
    }
  }
  await database.write(change => noteServerVersion(change, !isOld), 'sync');
  return undefined;
}
