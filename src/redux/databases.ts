import { createDatabase, type Database } from '../db/database';
import { deviceDialect } from '../db/deviceDialect';
import { openImageFolder } from '../services/storage/imageFolder';
import { installId } from '../services/storage/installId';
import {
  openSqlite,
  readSqliteBytes,
  removeSqlite,
  replaceSqlite,
} from '../services/storage/sqliteFile';

const opened = new Map<string, Promise<Database>>();

async function open(name: string): Promise<Database> {
  const [images, writer, file] = await Promise.all([
    openImageFolder(name),
    installId(),
    openSqlite(name),
  ]);
  return createDatabase(deviceDialect(file), images, { writer, now: Date.now }, file.isCopy);
}

function remember(name: string, database: Promise<Database>): Promise<Database> {
  opened.set(name, database);
  database.catch(() => opened.get(name) === database && opened.delete(name));
  return database;
}

export function databaseNamed(name: string): Promise<Database> {
  return opened.get(name) ?? remember(name, open(name));
}

async function rebuild(name: string, old: Promise<Database> | undefined, standInTitle: string) {
  const { salvage } = await import('../db/recovery/salvage');
  await (await old?.catch(() => undefined))?.sql.destroy();
  const bytes = await readSqliteBytes(name);
  // The damaged file stays in its place until its successor is whole.
  const successor = `${name}-repaired`;
  await removeSqlite(successor);
  const fresh = await open(successor);
  const kept = await fresh
    .write(change => salvage(change, bytes, standInTitle))
    .finally(() => fresh.sql.destroy());
  await replaceSqlite(name, successor);
  return kept;
}

/** Sets a damaged database aside, and puts what can be read of it in its place. Gives what `salvage` gives. */
export function repairDatabase(name: string, standInTitle: string): Promise<number> {
  const rebuilt = rebuild(name, opened.get(name), standInTitle);
  void remember(
    name,
    rebuilt.then(() => open(name)),
  );
  return rebuilt;
}
