import Sqlite from 'better-sqlite3';
import { memoize } from 'es-toolkit/function';
import { SqliteDialect } from 'kysely';
import { createDatabase } from '../../db/database';
import { memoryImages } from '../../testing/testDatabase';

const spare = [];

function newConnection() {
  const sqlite = new Sqlite(':memory:');
  const prepare = memoize((text: string) => sqlite.prepare(text));
  const connection = {
    prepare,
    close() {
      const tables = prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`).pluck().all();
      for (const table of tables) prepare(`DELETE FROM "${table}"`).run();
      spare.push(connection);
    },
  };
  return connection;
}

/** An empty database that reuses the schema and compiled statements of a closed one, since making them is slow. */
export function recycledDatabase(author) {
  const database = spare.pop() ?? newConnection();
  return createDatabase(new SqliteDialect({ database }), memoryImages(), author);
}
