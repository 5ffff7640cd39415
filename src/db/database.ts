import { Kysely, sql as raw, type Dialect } from 'kysely';
import type { ImageFolder } from '../domain/images/imageFolder';
import { STORED_KINDS } from '../domain/records/kinds';
import { storageFaultOf } from '../domain/storageFault';
import type { Author } from '../domain/sync/stamp';
import { UserError } from '../domain/userError';
import { Change, type Topic } from './change';
import { migrate, migrateInMemory } from './migrate';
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
  /** Storage was too full to open it for writing. */
  readOnly: boolean;
  /** Runs one transaction, then tells the listeners what it changed. */
  write<T>(work: (change: Change) => Promise<T>, origin?: Origin): Promise<T>;
  onCommit(listener: (commit: Commit) => void): () => void;
  /** Resolves once a query or `check` has met damage. */
  damaged: Promise<void>;
  /** Reads the whole file, and gives whether it is sound. */
  check(): Promise<boolean>;
}

const PRAGMAS = [
  // Android 8 to 12 has no folder for SQLite's temporary files.
  'temp_store = MEMORY',
  'secure_delete = ON',
];

/** Gives whether the database can be written to. */
async function prepare(sql: Sql, author: Author, isCopy: boolean): Promise<boolean> {
  for (const pragma of PRAGMAS) await raw.raw(`PRAGMA ${pragma}`).execute(sql);
  try {
    await migrate(sql, author);
    if (!isCopy) return true;
  } catch (error) {
    if (storageFaultOf(error) !== 'full') throw error;
    await migrateInMemory(sql, author);
  }
  await raw`PRAGMA query_only = ON`.execute(sql);
  return false;
}

/** SQLite's own check does not look inside a long text. */
async function isSound(sql: Sql): Promise<boolean> {
  const faults = [...STORED_KINDS, 'drafts', 'snapshot'].map(
    table => raw`SELECT 1 FROM ${raw.table(table)} WHERE NOT json_valid(data)`,
  );
  faults.push(raw`SELECT 1 FROM pragma_quick_check WHERE quick_check <> 'ok'`);
  return (await raw`${raw.join(faults, raw` UNION ALL `)} LIMIT 1`.execute(sql)).rows.length === 0;
}

/** With `isCopy`, the dialect leads to a copy in memory, where a write would be lost. */
export async function createDatabase(
  dialect: Dialect,
  images: ImageFolder,
  author: Author,
  isCopy = false,
): Promise<Database> {
  let reportDamage = () => {};
  const damaged = new Promise<void>(resolve => (reportDamage = resolve));
  const sql = new Kysely<Tables>({
    dialect,
    log(event) {
      if (event.level === 'error' && storageFaultOf(event.error) === 'damaged') reportDamage();
    },
  });
  const writable = await prepare(sql, author, isCopy).catch(async (error: unknown) => {
    await sql.destroy();
    throw error;
  });
  const listeners = new Set<(commit: Commit) => void>();
  const transaction = <T>(work: (tx: Sql) => Promise<T>) =>
    writable
      ? sql.transaction().execute(work)
      : work(sql).catch((error: unknown) => {
          throw /readonly/.test(String(error)) ? new UserError('error.storageReadOnly') : error;
        });
  return {
    sql,
    images,
    author,
    readOnly: !writable,
    async write(work, origin = 'user') {
      const { result, topics } = await transaction(async tx => {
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
    damaged,
    async check() {
      const sound = await isSound(sql).catch((error: unknown) => {
        if (storageFaultOf(error) !== 'damaged') throw error;
        return false;
      });
      if (!sound) reportDamage();
      return sound;
    },
  };
}
