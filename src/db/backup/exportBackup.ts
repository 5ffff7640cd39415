import { utf8fromString } from '@exodus/bytes/utf8.js';
import {
  BACKUP_FORMAT,
  BACKUP_LIMIT,
  BACKUP_VERSION,
  SHARED_IMAGE,
  type RecordLists,
} from '../../domain/backup/format';
import { liveRecords } from '../../domain/backup/liveRecords';
import { readBackup } from '../../domain/backup/readBackup';
import { IMAGE_FIELDS, KINDS } from '../../domain/records/kinds';
import { UserError } from '../../domain/userError';
import type { Database } from '../database';
import { imageDataUri } from '../images';
import { anyKind, tableOf } from '../records';
import { storedRecords } from './storedRecords';

type ImageUse = { record: Record<string, unknown>; field: string };

function imageUses(records: RecordLists): Map<string, ImageUse[]> {
  const uses = new Map<string, ImageUse[]>();
  for (const kind of KINDS) {
    for (const field of IMAGE_FIELDS[kind]) {
      for (const record of records[kind] as ImageUse['record'][]) {
        const name = record[field];
        if (typeof name !== 'string') continue;
        const others = uses.get(name) ?? [];
        others.push({ record, field });
        uses.set(name, others);
      }
    }
  }
  return uses;
}

const tooLarge = () =>
  new UserError('error.backupWouldBeTooLarge', { limit: BACKUP_LIMIT.megabytes });

/**
 * Puts each image into the records that use it, and leaves out one whose file is gone. A logo repeated
 * in every letter would fill the file, so such images are given back, and the records point to them.
 */
async function inlineAll(database: Database, records: RecordLists): Promise<string[]> {
  const stored = new Set(await database.images.list());
  const shared: string[] = [];
  let size = 0;
  for (const [name, uses] of imageUses(records)) {
    const dataUri = stored.has(name) ? await imageDataUri(database, name) : undefined;
    size += dataUri?.length ?? 0;
    if (size > BACKUP_LIMIT.maxBytes) throw tooLarge();
    const repeated = dataUri && uses.filter(({ field }) => field !== 'photoUri').length > 1;
    const artwork = repeated ? `${SHARED_IMAGE}${shared.push(dataUri) - 1}` : dataUri;
    for (const { record, field } of uses) record[field] = field === 'photoUri' ? dataUri : artwork;
  }
  return shared;
}

/** JSON with one record on each line. Stops as soon as it passes the limit. */
function textOf(file: object): string {
  const pieces: string[] = [];
  let size = 0;
  const add = (piece: string) => {
    size += utf8fromString(piece).length;
    if (size > BACKUP_LIMIT.maxBytes) throw tooLarge();
    pieces.push(piece);
  };
  Object.entries(file).forEach(([key, value], position) => {
    add(`${position === 0 ? '{' : ','}\n"${key}": `);
    if (!Array.isArray(value) || value.length === 0) return add(JSON.stringify(value));
    value.forEach((item, index) => add(`${index === 0 ? '[' : ','}\n${JSON.stringify(item)}`));
    return add('\n]');
  });
  add('\n}\n');
  return pieces.join('');
}

/** The text of a backup file, and the number of drafts, which are not in it. */
export async function exportBackup(
  database: Database,
): Promise<{ text: string; draftCount: number }> {
  // One transaction, so that a sync cannot land between two tables.
  const { stored, drafts } = await database.write(async ({ sql }) => ({
    stored: await storedRecords(kind =>
      anyKind(sql).selectFrom(tableOf(kind)).select('data').where('deleted', '=', 0).execute(),
    ),
    drafts: await sql.selectFrom('drafts').select('id').execute(),
  }));
  const records = liveRecords(stored);
  const sharedImages = await inlineAll(database, records);
  const file = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(database.author.now()).toISOString(),
    ...records,
    ...(sharedImages.length > 0 && { sharedImages }),
  };
  // A file that import would refuse is refused now, while the data can still be mended.
  readBackup(file);
  return { text: textOf(file), draftCount: drafts.length };
}
