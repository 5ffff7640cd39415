import { Kysely, type Dialect } from 'kysely';
import type { ImageFolder } from '../domain/images/imageFolder';
import type { Author } from '../domain/sync/stamp';
import { Change, type Topic } from './change';
import { migrate } from './migrate';
import type { Sql } from './records';
import type { Tables } from './tables';

/** Who wrote: a screen's action or an import, an editor's autosave, or sync. */
export type Origin = 'user' | 'editor' | 'sync';

export interface Commit {
  topics: Topic[];
  origin: Origin;
}

export interface Database {
  sql: Sql;
  images: ImageFolder;
  author: Author;
  /** Runs one transaction, then tells the listeners what it changed. */
  write<T>(work: (change: Change) => Promise<T>, origin?: Origin): Promise<T>;
  onCommit(listener: (commit: Commit) => void): () => void;
}

export async function createDatabase(
  dialect: Dialect,
  images: ImageFolder,
  author: Author,
): Promise<Database> {
  const sql = new Kysely<Tables>({ dialect });
  try {
    await migrate(sql, author);
  } catch (error) {
    await sql.destroy();
    throw error;
  }
  const listeners = new Set<(commit: Commit) => void>();
  return {
    sql,
    images,
    author,
    async write(work, origin = 'user') {
      const { result, topics } = await sql.transaction().execute(async tx => {
        const change = new Change(tx, author);
        return { result: await work(change), topics: [...change.topics] };
      });
      if (topics.length > 0) listeners.forEach(listener => listener({ topics, origin }));
      return result;
    },
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
