import { writeMeta } from '../db/meta';
import { findRecord } from '../db/records';
import { FIRST_DATABASE } from '../domain/settings';
import { clearSharedFiles } from '../services/files/sharedFiles';
import { testDatabase } from '../testing/testDatabase';
import { CONTENT, TIME } from './testing/contents';
import { tidy } from './tidy';

jest.mock('../services/storage/keystore', () => require('../services/storage/keystore.web'));
jest.mock('../services/storage/sqliteFile', () => ({}));
jest.mock('../services/files/sharedFiles', () => ({ clearSharedFiles: jest.fn(async () => {}) }));

test('deletions expire in data sets that are not open, even beside one that does not open', async () => {
  let time = Date.parse(TIME);
  const databases = {};
  for (const name of [FIRST_DATABASE, 'closed']) {
    databases[name] = await testDatabase({ now: () => time });
    await databases[name].write(async change => {
      await change.save('letters', CONTENT.letters('l'));
      await change.remove('letters', 'l');
    });
  }
  await writeMeta(databases[FIRST_DATABASE].sql, 'databases', '["damaged","closed"]');
  const open = async name => databases[name] ?? Promise.reject(new Error('Not a database'));
  for (let day = 0; day <= 30; day++, time += 86_400_000) await tidy(open, FIRST_DATABASE);
  for (const { sql } of Object.values(databases))
    expect(await findRecord(sql, 'letters', 'l')).toBeUndefined();
  expect(clearSharedFiles).toHaveBeenCalledTimes(31);
});
