import type { Change } from './change';
import type { Sql } from './records';
import type { Tables } from './tables';

export type StoredThumbnail = Tables['thumbnails'];

export function readThumbnail(sql: Sql, name: string): Promise<StoredThumbnail | undefined> {
  return sql.selectFrom('thumbnails').selectAll().where('name', '=', name).executeTakeFirst();
}

export async function keepThumbnail({ sql }: Change, thumbnail: StoredThumbnail): Promise<void> {
  await sql.replaceInto('thumbnails').values(thumbnail).execute();
}

/** Removes those drawn by `cutoff`, or all. They are drawn again when they are next on screen. */
export async function dropThumbnails({ sql }: Change, cutoff?: string): Promise<void> {
  const all = sql.deleteFrom('thumbnails');
  await (cutoff ? all.where('drawnAt', '<=', cutoff) : all).execute();
}
