import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { createDatabase } from '../db/database';

export function memoryImages(files = new Map()) {
  return {
    async read(name) {
      if (!files.has(name)) throw new Error(`No image ${name}`);
      return files.get(name);
    },
    write: async (name, base64) => void files.set(name, base64),
    list: async () => [...files.keys()],
    remove: async name => void files.delete(name),
  };
}

/** The app's database on real SQLite. */
export function testDatabase({
  writer = 'device-a',
  now = Date.now,
  file = ':memory:',
  images = memoryImages(),
} = {}) {
  return createDatabase(new SqliteDialect({ database: new Sqlite(file) }), images, { writer, now });
}
