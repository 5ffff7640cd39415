// The browser's SQLite. op-sqlite's own worker cannot read or move a file, and has every database
// deleted when its pool fails to start.
import loadSqlite, { type BindingSpec, type Database } from '@sqlite.org/sqlite-wasm';
import { FIRST_DATABASE } from '../../domain/settings';
import { storageFaultOf } from '../../domain/storageFault';
import { mendLabels, POOL_NAME, readPoolFile } from './poolFiles';

const sqlite = loadSqlite();
const databases = new Map<string, Database>();
const pathOf = (name: string) => `/${name}.sqlite`;
const asideName = (name: string) => `${name}.sqlite.damaged`;

/** A database that is about to open needs a file, and one for its journal. */
const SPARE_FILES = 2;

async function startPool(name: string) {
  await mendLabels([name, FIRST_DATABASE].map(pathOf));
  const options = {
    name: POOL_NAME,
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  return (await sqlite).installOpfsSAHPoolVfs(options);
}

let started: Awaited<ReturnType<typeof startPool>> | undefined;
const poolFor = async (name: string) => (started ??= await startPool(name));

/** The pool reports a refused write without its cause, which in a browser's private folder is the quota. */
const explained = (error: unknown) =>
  String(error).replace(/.*SQLITE_(IOERR|CANTOPEN).*/s, 'The disk is full ($&)');

async function copyInMemory(name: string): Promise<Database> {
  const { oo1, capi, wasm } = await sqlite;
  const db = new oo1.DB();
  const bytes = started?.getFileNames().includes(pathOf(name))
    ? started.exportFile(pathOf(name))
    : await readPoolFile(pathOf(name));
  if (bytes.length === 0) return db;
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE + capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const { length } = bytes;
  db.checkRc(
    capi.sqlite3_deserialize(db, 'main', wasm.allocFromTypedArray(bytes), length, length, flags),
  );
  return db;
}

const calls = {
  async open(name: string) {
    try {
      const pool = await poolFor(name);
      await pool.reserveMinimumCapacity(
        Math.max(pool.getFileCount(), databases.size * 2) + SPARE_FILES,
      );
      databases.set(name, new pool.OpfsSAHPoolDb(pathOf(name)));
      return { isCopy: false };
    } catch (error) {
      if (storageFaultOf({ message: explained(error) }) !== 'full') throw error;
      databases.set(name, await copyInMemory(name));
      return { isCopy: true };
    }
  },
  execute(name: string, sql: string, values: readonly unknown[]) {
    const db = databases.get(name);
    if (!db) throw new Error(`The database ${name} is closed`);
    const bind = values.length > 0 ? (values as BindingSpec) : undefined;
    const rows = db.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' });
    return { rows, rowsAffected: db.changes() };
  },
  close(name: string) {
    databases.get(name)?.close();
    databases.delete(name);
  },
  read: async (name: string) => (await poolFor(name)).exportFile(pathOf(name)),
  async remove(name: string) {
    const pool = await poolFor(name);
    for (const ending of ['', '-journal']) pool.unlink(pathOf(name) + ending);
  },
  async replace(name: string, successor: string) {
    const pool = await poolFor(name);
    const root = await navigator.storage.getDirectory();
    const aside = await (
      await root.getFileHandle(asideName(name), { create: true })
    ).createWritable();
    await aside.write(pool.exportFile(pathOf(name)) as Uint8Array<ArrayBuffer>);
    await aside.close();
    pool.unlink(`${pathOf(name)}-journal`);
    await pool.importDb(pathOf(name), pool.exportFile(pathOf(successor)));
    pool.unlink(pathOf(successor));
  },
  async removeSetAside(name: string) {
    const root = await navigator.storage.getDirectory();
    for await (const entry of root.keys())
      if (entry === asideName(name)) await root.removeEntry(entry);
  },
};

export type Calls = typeof calls;

let turn = Promise.resolve();

self.onmessage = ({ data }: MessageEvent<{ id: number; name: keyof Calls; values: unknown[] }>) => {
  const { id, name, values } = data;
  turn = turn
    .then(() => (calls[name] as (...given: unknown[]) => unknown)(...values))
    .then(
      result => self.postMessage({ id, result }),
      (error: unknown) => self.postMessage({ id, error: explained(error) }),
    );
};
