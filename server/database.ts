import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { Pool } from 'pg';
import type { Config } from './config';
import { logFailure } from './log';
import { migrate } from './migrate';
import type { Db, Tables } from './tables';

/** SQLite does not wait for this lock, so of two processes that create the file together, one tries again. */
async function enableWal(database: Sqlite.Database, attempts = 20): Promise<void> {
  try {
    database.pragma('journal_mode = WAL');
  } catch (error) {
    if ((error as { code?: string }).code !== 'SQLITE_BUSY' || attempts === 1) throw error;
    await setTimeout(50);
    await enableWal(database, attempts - 1);
  }
}

async function sqlite(folder: string): Promise<Dialect> {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(folder, 'sync.sqlite'));
  await enableWal(database);
  // FULL, so that an acknowledged commit also survives a power cut.
  database.exec('PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON');
  return new SqliteDialect({ database });
}

function postgres(connectionString: string): Dialect {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: 15_000,
    // A process that hangs while it holds an account must not block that account for good.
    idle_in_transaction_session_timeout: 60_000,
  });
  // Without these listeners, a lost connection would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', error => logFailure('A connection', error)));
  return new PostgresDialect({ pool });
}

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Config): Promise<Db> {
  const dialect = DATABASE_URL ? postgres(DATABASE_URL) : await sqlite(DATA_DIR);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(
      db,
      DATABASE_URL ? 'SELECT pg_advisory_xact_lock(8420)' : 'PRAGMA user_version = 1',
    );
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
