import { createDatabase, type Database } from '../db/database';
import { deviceDialect } from '../db/deviceDialect';
import { openImageFolder } from '../services/storage/imageFolder';
import { installId } from '../services/storage/installId';

const opened = new Map<string, Promise<Database>>();

async function open(name: string): Promise<Database> {
  const [dialect, images, writer] = await Promise.all([
    deviceDialect(name),
    openImageFolder(name),
    installId(),
  ]);
  return createDatabase(dialect, images, { writer, now: Date.now });
}

export function databaseNamed(name: string): Promise<Database> {
  let database = opened.get(name);
  if (!database) {
    database = open(name);
    opened.set(name, database);
    database.catch(() => opened.delete(name));
  }
  return database;
}
