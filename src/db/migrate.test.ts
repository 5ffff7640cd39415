import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { richTextOf } from '../domain/richText/richText';
import { memoryImages } from '../testing/testDatabase';
import { createDatabase } from './database';
import { first } from './migrations/first';
import { listLetters } from './repositories/letters';

test('letters of the first format are found by their title and text', async () => {
  const file = new Sqlite(':memory:');
  file.exec([...first, 'PRAGMA user_version = 1'].join(';'));
  file
    .prepare(
      `INSERT INTO letters (id, updatedAt, deleted, dirty, search, data) VALUES ('old', '', 0, 0, '', ?)`,
    )
    .run(JSON.stringify({ id: 'old', title: 'Kündigung', body: richTextOf('Gartenstraße 4') }));
  const dialect = new SqliteDialect({ database: file });
  const database = await createDatabase(dialect, memoryImages(), { writer: 'a', now: Date.now });
  expect(await listLetters(database, 'kundig STRASSE')).toMatchObject([{ id: 'old', filled: 0 }]);
  expect(await listLetters(database, 'Miete')).toEqual([]);
});
