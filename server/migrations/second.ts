import { imageOf } from '../../src/domain/images/storedImage';
import { IMAGE_FIELDS, type Kind, type Records } from '../../src/domain/records/kinds';
import { imageRowOf, rowOf } from '../../src/domain/sync/ledger';
import { splitKey } from '../../src/domain/sync/protocol';
import { addImages, columnsOf, recount } from '../ledger';
import type { Db } from '../tables';
import { OWNER } from './first';

/** Moves the images out of the records and fills in the new columns, one record at a time to spare memory. */
async function rewriteRecords(tx: Db) {
  for (const { user_id } of await tx.selectFrom('accounts').select('user_id').execute()) {
    const records = tx.selectFrom('records').where('user_id', '=', user_id);
    for (const { key } of await records.select('key').execute()) {
      const { data } = await records
        .select('data')
        .where('key', '=', key)
        .executeTakeFirstOrThrow();
      const { list, kind } = splitKey(key);
      const record = JSON.parse(data) as Records[Kind] & Record<string, unknown>;
      for (const field of IMAGE_FIELDS[kind]) {
        const dataUri = record[field];
        if (typeof dataUri !== 'string' || dataUri === '') continue;
        const image = imageOf(dataUri);
        await addImages(tx, user_id, [imageRowOf(image)]);
        record[field] = image.name;
      }
      await tx
        .updateTable('records')
        .set(columnsOf(rowOf(list, kind, record)))
        .where('user_id', '=', user_id)
        .where('key', '=', key)
        .execute();
    }
    await recount(tx, user_id);
  }
}

export const second = [
  // Unlike BIGINT, this type comes out of both drivers as a number.
  'ALTER TABLE accounts ADD COLUMN used DOUBLE PRECISION NOT NULL DEFAULT 0',
  `ALTER TABLE records ADD COLUMN images TEXT NOT NULL DEFAULT ''`,
  'ALTER TABLE records ADD COLUMN parent TEXT',
  `ALTER TABLE records ADD COLUMN state TEXT NOT NULL DEFAULT 'live'`,
  'ALTER TABLE records ADD COLUMN deleted_at DOUBLE PRECISION',
  `CREATE TABLE images (${OWNER}, name TEXT NOT NULL, size INTEGER NOT NULL, data TEXT NOT NULL,
    PRIMARY KEY (user_id, name))`,
  `CREATE TABLE upkeep (age DOUBLE PRECISION NOT NULL, counted_at DOUBLE PRECISION NOT NULL,
    doubted DOUBLE PRECISION NOT NULL DEFAULT 0, doubted_at DOUBLE PRECISION NOT NULL DEFAULT 0,
    removals INTEGER NOT NULL, scrubbed_at DOUBLE PRECISION, probe TEXT NOT NULL)`,
  // Accounts that were removed earlier are still in the files.
  `INSERT INTO upkeep (age, counted_at, removals, probe) VALUES (0, 0, 1, '')`,
  rewriteRecords,
  `CREATE INDEX records_images ON records (user_id, images) WHERE images <> ''`,
  'CREATE INDEX records_parent ON records (user_id, parent) WHERE parent IS NOT NULL',
  `CREATE INDEX records_gone ON records (state, deleted_at) WHERE state <> 'live'`,
];
