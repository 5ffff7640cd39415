import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { memoryImages } from '../../testing/testDatabase';
import { createDatabase } from '../database';
import { listApplications } from '../repositories/applications';
import { listTemplates } from '../repositories/templates';
import { first } from './first';

test('records of the first format are found whatever their quotes and dashes', async () => {
  const file = new Sqlite(':memory:');
  file.exec([...first, 'PRAGMA user_version = 1'].join(';'));
  for (const table of ['applications', 'templates'])
    file
      .prepare(
        `INSERT INTO ${table} (id, updatedAt, deleted, dirty, search, data) VALUES ('old', '', 0, 0, ?, '{}')`,
      )
      .run('mcdonald’s\n„nord–ost“');
  const author = { writer: 'a', now: Date.now };
  const database = await createDatabase(
    new SqliteDialect({ database: file }),
    memoryImages(),
    author,
  );
  for (const search of ["McDonald's", 'McDonald’s', '"Nord-Ost"', '«Nord—Ost»']) {
    const filter = { search, sort: 'updated', limit: 5 };
    expect(await listApplications(database.sql, filter)).toMatchObject([{ id: 'old' }]);
    expect(await listTemplates(database, { search })).toMatchObject([{ id: 'old' }]);
  }
});
