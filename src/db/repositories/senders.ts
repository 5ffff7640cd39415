import { sortBy } from 'es-toolkit/array';
import { newId } from '../../domain/ids';
import type { Content } from '../../domain/records/kinds';
import type { Sender } from '../../domain/records/sender';
import type { Change } from '../change';
import { readMeta, writeMeta } from '../meta';
import { parseRecord, type Sql } from '../records';

/** Live senders: the one last used on this device, then the others by name. */
export async function listSenders({ sql }: { sql: Sql }): Promise<Sender[]> {
  const rows = await sql.selectFrom('senders').select('data').where('deleted', '=', 0).execute();
  const lastUsed = await readMeta(sql, 'sender');
  return sortBy(
    rows.map(row => parseRecord('senders', row)),
    [({ id }) => Number(id !== lastUsed), ({ name }) => name.toLowerCase(), 'id'],
  );
}

export async function createSender(change: Change, sender: Omit<Content<'senders'>, 'id'>) {
  const id = newId();
  await change.save('senders', { ...sender, id });
  return id;
}

/** Makes it the one that the next form starts with. */
export async function noteSenderUsed(change: Change, id: string): Promise<void> {
  await writeMeta(change.sql, 'sender', id);
  change.topics.add('meta');
}
