import {
  application,
  exported,
  fileOf,
  fullFile,
  greyPixel,
  letter,
  read,
  resume,
} from '../../testing/backupFiles';
import { testDatabase } from '../../testing/testDatabase';
import { saveEdit } from '../drafts';
import { newApplication } from '../repositories/applications';
import { exportBackup } from './exportBackup';
import { replaceWithBackup } from './importBackup';

async function holding(file) {
  const database = await testDatabase();
  await replaceWithBackup(database, read(file));
  return database;
}

test('the file has the documented form, with the photo inlined', async () => {
  const file = await exported(await holding(fullFile('', 7)));
  expect(Object.keys(file)).toEqual(Object.keys(fileOf()));
  expect(file).toMatchObject({ ...fullFile('', 7), exportedAt: expect.stringMatching(/Z$/) });
});

test('deleted records and their children are left out', async () => {
  const database = await holding(fullFile(''));
  await database.write(async change => {
    await change.remove('resumes', 'r');
    await change.remove('applications', 'a');
  });
  expect(await exported(database)).toMatchObject({
    resumes: [],
    entries: [],
    applications: [],
    statusEvents: [],
    letters: [{ id: 'l' }],
  });
});

test('a logo in many letters is written once, and photos always in place', async () => {
  const [logoUri, photoUri] = [greyPixel(1), greyPixel(2)];
  const database = await holding(
    fileOf({
      resumes: ['a', 'b'].map(id => resume(id, { photoUri })),
      letters: ['a', 'b', 'c'].map(id => letter(id, { logoUri })),
    }),
  );
  const { text } = await exportBackup(database);
  expect([logoUri, photoUri].map(image => text.split(image).length - 1)).toEqual([1, 2]);
  expect(read(text).records.letters.map(record => record.logoUri)).toEqual(
    Array(3).fill(read(fileOf({ letters: [letter('a', { logoUri })] })).images[0].name),
  );
});

test('drafts are counted, not exported', async () => {
  const database = await testDatabase();
  await database.write(change =>
    saveEdit(change, 'applications', { value: { ...newApplication('a', 0), company: 'Acme' } }),
  );
  const { text, draftCount } = await exportBackup(database);
  expect([JSON.parse(text).applications, draftCount]).toEqual([[], 1]);
});

test('a photo whose file is gone is left out, and a damaged one is named', async () => {
  const database = await holding(fullFile(''));
  const [name] = await database.images.list();
  await database.images.write(name, 'AAAA');
  await expect(exportBackup(database)).rejects.toMatchObject({
    key: 'error.backupImage',
    values: { record: 'resumes[0] (r)' },
  });
  await database.images.remove(name);
  expect((await exported(database)).resumes[0]).not.toHaveProperty('photoUri');
});

test('the limit is in bytes, not characters', async () => {
  const notes = '履'.repeat(3_600_000);
  const database = await testDatabase();
  await database.write(change =>
    change.save(
      'applications',
      Array.from('0123456789', id => application(id, { notes })),
    ),
  );
  await expect(exportBackup(database)).rejects.toMatchObject({
    key: 'error.backupWouldBeTooLarge',
  });
}, 60_000);
