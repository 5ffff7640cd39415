import { openAsync, type Scalar } from '@op-engineering/op-sqlite';
import { exists, moveFile, stat, unlink } from 'react-native-fs';
import { readBytes } from '../files/files';

export interface SqliteFile {
  execute(
    sql: string,
    values: readonly unknown[],
  ): Promise<{ rows: unknown[]; rowsAffected: number }>;
  close(): Promise<void>;
  /** Storage is too full to open the file itself, and this is a copy in memory. */
  isCopy: boolean;
}

const open = (name: string) => openAsync({ name: `${name}.sqlite` });

export async function openSqlite(name: string): Promise<SqliteFile> {
  const db = await open(name);
  return {
    execute: (sql, values) => db.execute(sql, values.length > 0 ? (values as Scalar[]) : undefined),
    close: () => db.closeAsync(),
    isCopy: false,
  };
}

/** Opening reads nothing, so it works on a damaged file too. */
async function pathOf(name: string): Promise<string> {
  const db = await open(name);
  const path = db.getDbPath();
  await db.closeAsync();
  return path;
}

async function remove(path: string) {
  for (const file of [path, `${path}-journal`]) if (await exists(file)) await unlink(file);
}

// The rest is for databases that are closed.

export async function readSqliteBytes(name: string): Promise<Uint8Array> {
  const path = await pathOf(name);
  return readBytes(path, Number((await stat(path)).size));
}

export async function removeSqlite(name: string): Promise<void> {
  await remove(await pathOf(name));
}

/** Sets a database's file aside, and gives its name to the database `successor`. */
export async function replaceSqlite(name: string, successor: string): Promise<void> {
  const [path, next] = [await pathOf(name), await pathOf(successor)];
  await remove(`${path}.damaged`);
  await moveFile(path, `${path}.damaged`);
  await remove(path);
  await moveFile(next, path);
}

export async function removeSetAside(name: string): Promise<void> {
  await remove(`${await pathOf(name)}.damaged`);
}
