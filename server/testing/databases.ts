import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

const ROOT = '/usr/lib/postgresql';

/** The folder of Debian's PostgreSQL programs, if they are installed. */
export const POSTGRES_BIN = (existsSync(ROOT) ? readdirSync(ROOT) : [])
  .map(version => join(ROOT, version, 'bin'))
  .find(folder => existsSync(join(folder, 'initdb')));

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await new Promise(resolve => server.close(resolve));
  return port;
}

/** PostgreSQL refuses to run as root. */
function runAs() {
  if (process.getuid() !== 0) return {};
  const id = flag => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

const textOfFiles = folder =>
  readdirSync(folder)
    .map(name => readFileSync(join(folder, name), 'latin1'))
    .join();

/** A throwaway cluster on loopback. */
export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'sync-postgres-'));
  const options = { ...runAs(), cwd: folder };
  if (options.uid) chownSync(folder, options.uid, options.gid);
  execFileSync(
    join(POSTGRES_BIN, 'initdb'),
    ['-D', folder, '-U', 'sync', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );
  const port = await freePort();
  const child = spawn(
    join(POSTGRES_BIN, 'postgres'),
    ['-D', folder, '-h', '127.0.0.1', '-p', `${port}`, '-k', ''],
    {
      ...options,
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  const exited = once(child, 'exit');
  let log = '';
  await new Promise((resolve, reject) => {
    child.stderr.on(
      'data',
      text => (log += text).includes('ready to accept') && resolve(undefined),
    );
    exited.then(() => reject(new Error(log)), reject);
  });
  const urlOf = name => `postgres://sync@127.0.0.1:${port}/${name}`;
  async function run(statement) {
    const client = new Client(urlOf('postgres'));
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  let count = 0;
  return {
    run,
    /** All that the tables' files hold, as text. */
    async bytes({ DATABASE_URL }) {
      const client = new Client(DATABASE_URL);
      await client.connect();
      await client.query('CHECKPOINT');
      const { rows } = await client
        .query('SELECT oid FROM pg_database WHERE datname = current_database()')
        .finally(() => client.end());
      return textOfFiles(join(folder, 'base', `${rows[0].oid}`));
    },
    /** The settings of a server on a new, empty database. */
    async newDatabase() {
      const name = `test${++count}`;
      await run(`CREATE DATABASE ${name}`);
      return { DATABASE_URL: urlOf(name) };
    },
    async stop() {
      child.kill('SIGINT');
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}

/** The same for SQLite. */
export async function startSqlite() {
  const folder = mkdtempSync(join(tmpdir(), 'sync-sqlite-'));
  return {
    newDatabase: async () => ({ DATA_DIR: mkdtempSync(join(folder, 'data-')) }),
    bytes: async ({ DATA_DIR }) => textOfFiles(DATA_DIR),
    stop: async () => rmSync(folder, { recursive: true }),
  };
}

/** Describes the same tests on each database that is installed. `cluster()` gives the running one. */
export function onEachDatabase(define) {
  const starts = { SQLite: startSqlite, PostgreSQL: startPostgres };
  for (const [name, start] of Object.entries(starts)) {
    (name === 'SQLite' || POSTGRES_BIN ? describe : describe.skip)(`on ${name}`, () => {
      let cluster;
      beforeAll(async () => (cluster = await start()));
      afterAll(() => cluster?.stop());
      define(() => cluster);
    });
  }
}
