import { PARENTS, STORED_KINDS, type Kind } from '../records/kinds';
import type { RecordLists } from './format';

/** Without deleted records, and without the children of deleted ones. */
export function liveRecords(records: RecordLists): RecordLists {
  const live: Partial<Record<Kind, Record<string, unknown>[]>> = {};
  for (const kind of STORED_KINDS) {
    const parent = PARENTS[kind];
    const parentIds = new Set(parent && live[parent.kind]?.map(({ id }) => id));
    live[kind] = (records[kind] as Record<string, unknown>[]).filter(
      record => !record.deleted && (!parent || parentIds.has(record[parent.field])),
    );
  }
  return live as RecordLists;
}
