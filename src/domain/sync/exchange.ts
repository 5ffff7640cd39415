import { dataUriOf, imageOf } from '../images/storedImage';
import { newId } from '../ids';
import { merge } from './merge';
import { IMAGE_FIELDS, KINDS, type Kind, type Records } from '../records/kinds';
import { parseWireRecord } from '../records/wire';
import { firstPage, idOf, keyOf, PAGE_RECORDS, type SyncReply, type SyncRequest } from './protocol';

/** One write to an account: the last stamp that it assigned, and a name that no other write has. */
export interface Commit {
  stamp: number;
  epoch: string;
}

export interface LedgerRow {
  key: string;
  stamp: number;
  data: string;
}

/** One account's records, in the order in which they were committed. */
export interface Ledger {
  head: Commit;
  hasEpoch(epoch: string): Promise<boolean>;
  sizes(keys: string[]): Promise<Map<string, number>>;
  read(keys: string[]): Promise<Map<string, string>>;
  /** Up to `limit` records with a stamp after `after` and up to `until`, oldest first. */
  changes(
    after: number,
    until: number,
    limit: number,
  ): Promise<{ key: string; stamp: number; size: number }[]>;
  append(rows: LedgerRow[], commit: Commit): Promise<void>;
}

/** Runs `work` on the signed-in account. When it `writes`, it runs alone and commits before this resolves. */
export type OpenLedger = <T>(writes: boolean, work: (ledger: Ledger) => Promise<T>) => Promise<T>;

interface Pushed {
  kind: Kind;
  record: Records[Kind];
}

const keyOfPushed = ({ kind, record }: Pushed) => keyOf(kind, record.id);

/** Puts images in the form in which devices store them, and names the first that is no image. */
function cleanImages(kind: Kind, record: Record<string, unknown>): string | undefined {
  for (const field of IMAGE_FIELDS[kind]) {
    const value = record[field];
    try {
      if (typeof value === 'string') record[field] = value ? dataUriOf(imageOf(value)) : undefined;
    } catch {
      return field;
    }
  }
  return undefined;
}

function validate(records: SyncRequest['records']) {
  const pushed: Pushed[] = [];
  const refused: SyncReply['refused'] = [];
  for (const kind of KINDS) {
    for (const value of records[kind] ?? []) {
      const { record, problem } = parseWireRecord(kind, value);
      const field = record ? cleanImages(kind, record) : problem.field;
      if (field !== undefined) refused.push({ kind, id: idOf(value), field });
      else if (record) pushed.push({ kind, record });
    }
  }
  return { pushed, refused };
}

/** Gives the stored version of each pushed record and conflict copy, and which of them changed. */
async function mergePushed(ledger: Ledger, pushed: Pushed[], pageBytes: number) {
  const versions = new Map<string, string>();
  const changed = new Set<string>();
  if (pushed.length === 0) return { versions, changed };
  // Small records can meet large stored ones. Those left out of the reply are sent again.
  const sizes = await ledger.sizes(pushed.map(keyOfPushed));
  let waiting = firstPage(pushed, pageBytes * 2, item => sizes.get(keyOfPushed(item)) ?? 0);
  let unread = waiting.map(keyOfPushed).filter(key => sizes.has(key));
  while (waiting.length > 0) {
    if (unread.length > 0)
      for (const [key, data] of await ledger.read(unread)) versions.set(key, data);
    waiting = waiting.flatMap(({ kind, record }) => {
      const key = keyOf(kind, record.id);
      const data = versions.get(key);
      const stored = data === undefined ? undefined : (JSON.parse(data) as Records[Kind]);
      const { winner, copies } = merge(kind, stored, record);
      if (winner === record) {
        versions.set(key, JSON.stringify(record));
        changed.add(key);
      }
      return copies;
    });
    unread = waiting.map(keyOfPushed).filter(key => !versions.has(key));
  }
  return { versions, changed };
}

async function commit(
  ledger: Ledger,
  versions: Map<string, string>,
  changed: Set<string>,
): Promise<Commit> {
  const rows = [...versions]
    .filter(([key]) => changed.has(key))
    .map(([key, data], index) => ({ key, data, stamp: ledger.head.stamp + index + 1 }));
  if (rows.length === 0) return ledger.head;
  const head = { stamp: ledger.head.stamp + rows.length, epoch: newId() };
  await ledger.append(rows, head);
  return head;
}

/** Stored records are JSON already, so they go into the reply without being parsed. */
function replyText(reply: Omit<SyncReply, 'records'>, versions: Map<string, string>): string {
  const rows = [...versions];
  const lists = KINDS.map(kind => {
    const prefix = keyOf(kind, '');
    const ofKind = rows.filter(([key]) => key.startsWith(prefix)).map(([, data]) => data);
    return `"${kind}":[${ofKind.join(',')}]`;
  });
  return `${JSON.stringify(reply).slice(0, -1)},"records":{${lists.join(',')}}}`;
}

/** Answers one `POST /sync` with the JSON of a `SyncReply`, for the server and its stand-in alike. */
export function exchange(open: OpenLedger, request: SyncRequest, now: number): Promise<string> {
  const { epoch, cursor, pageBytes } = request;
  const { pushed, refused } = validate(request.records);
  const timestamp = new Date(now).toISOString();
  return open(pushed.length > 0, async ledger => {
    const before = ledger.head;
    if (
      cursor > before.stamp ||
      (epoch && epoch !== before.epoch && !(await ledger.hasEpoch(epoch)))
    ) {
      const reply = {
        restored: true,
        since: cursor,
        epoch: '',
        cursor: 0,
        more: true,
        timestamp,
        refused: [],
      };
      return replyText(reply, new Map());
    }
    const { versions, changed } = await mergePushed(ledger, pushed, pageBytes);
    const head = await commit(ledger, versions, changed);

    const unseen =
      cursor < before.stamp ? await ledger.changes(cursor, before.stamp, PAGE_RECORDS + 1) : [];
    const page = firstPage(unseen, pageBytes, ({ size }) => size);
    const unread = page.map(({ key }) => key).filter(key => !versions.has(key));
    if (unread.length > 0)
      for (const [key, data] of await ledger.read(unread)) versions.set(key, data);
    const more = page.length < unseen.length;
    const reached = more ? (page[page.length - 1]?.stamp ?? cursor) : head.stamp;
    return replyText(
      {
        restored: false,
        since: cursor,
        epoch: head.epoch,
        cursor: reached,
        more,
        timestamp,
        refused,
      },
      versions,
    );
  });
}
