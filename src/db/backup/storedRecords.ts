import type { RecordLists } from '../../domain/backup/format';
import { STORED_KINDS, type Kind } from '../../domain/records/kinds';
import { parseRecord } from '../records';

/** Gathers the records of every kind from a query for each. */
export async function storedRecords(
  rowsOf: (kind: Kind) => Promise<{ data: string }[]>,
): Promise<RecordLists> {
  const lists: Partial<Record<Kind, unknown[]>> = {};
  for (const kind of STORED_KINDS)
    lists[kind] = (await rowsOf(kind)).map(row => parseRecord(kind, row));
  return lists as RecordLists;
}
