import { sql } from 'kysely';
import {
  dataUriOf,
  imageOf,
  isImageName,
  withinLimit,
  type ScaleImage,
  type StoredImage,
} from '../domain/images/storedImage';
import { IMAGE_FIELDS, KINDS, type Kind } from '../domain/records/kinds';
import type { Database } from './database';

/** Images stored or read since the database opened. Their records may not be saved yet, or may get them back by Undo. */
const recent = new WeakMap<Database, Set<string>>();

const spare = (database: Database, name: string) =>
  recent.set(database, (recent.get(database) ?? new Set<string>()).add(name));

/** Stores an image, and gives the name that records refer to it by. */
export async function keepImage(
  database: Database,
  { name, base64 }: StoredImage,
): Promise<string> {
  spare(database, name);
  await database.images.write(name, base64);
  return name;
}

/** Stores a JPEG or PNG `data:` URI without its metadata. */
export async function storeImage(database: Database, dataUri: string): Promise<string> {
  return keepImage(database, imageOf(dataUri));
}

export async function imageDataUri(database: Database, name: string): Promise<string> {
  if (!isImageName(name)) throw new Error('Not the name of a stored image');
  spare(database, name);
  return dataUriOf({ name, base64: await database.images.read(name) });
}

async function mapImages<T extends object>(
  kind: Kind,
  record: T,
  convert: (value: string) => Promise<string | undefined>,
): Promise<T> {
  const mapped = { ...record } as Record<string, unknown>;
  for (const field of IMAGE_FIELDS[kind]) {
    const value = mapped[field];
    const converted = typeof value === 'string' && value !== '' ? await convert(value) : undefined;
    if (converted === undefined) delete mapped[field];
    else mapped[field] = converted;
  }
  return mapped as T;
}

/** The record as it leaves the device, with `data:` URIs for its images. One whose file is gone is left out. */
export function inlineImages<T extends object>(
  database: Database,
  kind: Kind,
  record: T,
): Promise<T> {
  return mapImages(kind, record, name =>
    imageDataUri(database, name).catch(async (error: unknown) => {
      if ((await database.images.list()).includes(name)) throw error;
      return undefined;
    }),
  );
}

/** The reverse of `inlineImages`, with large images scaled down. Refuses a value that is not a whole JPEG or PNG. */
export function storeInlinedImages<T extends object>(
  database: Database,
  kind: Kind,
  record: T,
  scale: ScaleImage,
): Promise<T> {
  return mapImages(kind, record, async dataUri =>
    keepImage(database, await withinLimit(imageOf(dataUri), scale)),
  );
}

async function usedImages(database: Database): Promise<Set<string | null>> {
  const fields = [...new Set(Object.values(IMAGE_FIELDS).flat())];
  const places = [
    ...KINDS.flatMap(kind => IMAGE_FIELDS[kind].map(field => [kind, field] as const)),
    ...['drafts', 'snapshot'].flatMap(table => fields.map(field => [table, field] as const)),
  ];
  const selects = places.map(
    ([table, field]) => sql`SELECT data ->> ${field} AS name FROM ${sql.table(table)}`,
  );
  const { rows } = await sql<{ name: string | null }>`${sql.join(selects, sql` UNION `)}`.execute(
    database.sql,
  );
  return new Set(rows.map(row => row.name));
}

/** Removes the images that no record (deleted ones included), draft or snapshot uses. */
export async function removeUnusedImages(database: Database): Promise<void> {
  const names = await database.images.list();
  if (names.length === 0) return;
  const used = await usedImages(database);
  for (const name of names.filter(isImageName)) {
    if (!used.has(name) && !recent.get(database)?.has(name)) await database.images.remove(name);
  }
}
