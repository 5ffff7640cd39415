import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect, type Dialect } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { Pool } from 'pg';
import { UsageError, type Config } from './config';
import { logFailure } from './log';

export interface Tables {
  /** `stamp` and `epoch` are those of the account's latest commit. */
  accounts: { user_id: string; email: string; password_hash: string; stamp: number; epoch: string };
  /** Pairs of tokens, as hashes. Those that descend from one sign-in share a session. */
  tokens: {
    user_id: string;
    session: string;
    access_hash: string;
    access_until: string;
    refresh_hash: string;
    refresh_until: string;
    used: number;
  };
  records: { user_id: string; key: string; stamp: number; size: number; data: string };
  commits: { user_id: string; epoch: string; stamp: number };
  /** By the hash of the address, whether or not it has an account. */
  sign_in_attempts: { email_hash: string; count: number; until: string };
  migrations: { step: number };
}

export type Db = Kysely<Tables>;

const OWNER = 'user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE';

/** SQL that both databases understand. A released step never changes; a new format adds a step. */
const MIGRATIONS = [
  [
    `CREATE TABLE accounts (user_id TEXT PRIMARY KEY, email TEXT NOT NULL UNIQUE,
      password_hash TEXT NOT NULL, stamp INTEGER NOT NULL, epoch TEXT NOT NULL)`,
    `CREATE TABLE tokens (${OWNER}, session TEXT NOT NULL, access_hash TEXT NOT NULL,
      access_until TEXT NOT NULL, refresh_hash TEXT NOT NULL, refresh_until TEXT NOT NULL,
      used INTEGER NOT NULL, PRIMARY KEY (user_id, access_hash))`,
    `CREATE TABLE records (${OWNER}, key TEXT NOT NULL, stamp INTEGER NOT NULL,
      size INTEGER NOT NULL, data TEXT NOT NULL, PRIMARY KEY (user_id, key))`,
    'CREATE UNIQUE INDEX records_stamp ON records (user_id, stamp)',
    `CREATE TABLE commits (${OWNER}, epoch TEXT NOT NULL, stamp INTEGER NOT NULL,
      PRIMARY KEY (user_id, epoch))`,
    `CREATE TABLE sign_in_attempts (email_hash TEXT PRIMARY KEY, count INTEGER NOT NULL,
      until TEXT NOT NULL)`,
    'CREATE INDEX sign_in_attempts_until ON sign_in_attempts (until)',
  ],
];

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

/** `lock` makes processes that start together take turns. */
async function migrate(db: Db, lock: string) {
  await db.transaction().execute(async tx => {
    await sql.raw(lock).execute(tx);
    await sql`CREATE TABLE IF NOT EXISTS migrations (step INTEGER PRIMARY KEY)`.execute(tx);
    const done = (await tx.selectFrom('migrations').select('step').execute()).length;
    if (done > MIGRATIONS.length)
      throw new UsageError('The database was written by a newer version of the server.');
    for (const [step, statements] of [...MIGRATIONS.entries()].slice(done)) {
      for (const statement of statements) await sql.raw(statement).execute(tx);
      await tx.insertInto('migrations').values({ step }).execute();
    }
  });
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
