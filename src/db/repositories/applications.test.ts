import fc from 'fast-check';
import { STATUSES } from '../../domain/records/application';
import { application, letter, resume } from '../../testing/backupFiles';
import { testDatabase } from '../../testing/testDatabase';
import { saveEdit } from '../drafts';
import { findLive } from '../records';
import { changeStatus, listApplications, newApplication, statusHistory } from './applications';

const LATE_EVENING = new Date(2025, 2, 18, 23, 30).getTime();

async function holding(...applications) {
  let clock = LATE_EVENING;
  const database = await testDatabase({ now: () => clock++ });
  for (const content of applications)
    await database.write(change => change.save('applications', content));
  return database;
}

const list = (database, filter = {}) =>
  listApplications(database.sql, { search: '', sort: 'updated', limit: 100, ...filter });
const companies = async (database, filter) =>
  (await list(database, filter)).map(({ company }) => company);
const setStatus = (database, status) => database.write(change => changeStatus(change, 'a', status));

test.each([
  ['muller', ['Müller & Söhne']],
  [' SÖHNE  straße ', ['Müller & Söhne']],
  ['societe', ['Société Générale']],
  ['ingenieur', ['Société Générale']],
  ['ソニー', ['ｿﾆｰ']],
  ['%', ['100% Juice']],
  ['_', []],
  ['muller juice', []],
  [Array(2000).fill('juice').join(' '), ['100% Juice']],
])('search %# ignores case, accents and width, and takes text as text', async (search, found) => {
  const database = await holding(
    application('Müller & Söhne', { role: 'Strassenbauer' }),
    application('Société Générale', { role: 'Ingénieure' }),
    application('ｿﾆｰ'),
    application('100% Juice'),
  );
  expect(await companies(database, { search })).toEqual(found);
});

test('filters by status, and sorts by either date with the undated last', async () => {
  const database = await holding(
    application('March', { status: 'sent', appliedAt: '2025-03-01' }),
    application('Undated'),
    application('January', { status: 'sent', appliedAt: '2025-01-31' }),
  );
  expect(await companies(database, {})).toEqual(['January', 'Undated', 'March']);
  expect(await companies(database, { sort: 'applied' })).toEqual(['March', 'January', 'Undated']);
  expect(await companies(database, { status: 'sent', limit: 1 })).toEqual(['January']);
});

test('half-filled applications are offered, and can be deleted', async () => {
  const saved = application('Saved', { status: 'sent' });
  const database = await holding(saved);
  await database.write(async change => {
    await saveEdit(change, 'applications', {
      value: { ...newApplication(0), id: 'half', company: 'Hälfte' },
    });
    await saveEdit(change, 'applications', { shown: saved, value: { ...saved, role: '' } });
  });
  expect(await list(database)).toMatchObject([
    { company: 'Hälfte', unfinished: true },
    { company: 'Saved', unfinished: true },
  ]);
  expect(await companies(database, { search: 'halfte', status: 'draft' })).toEqual(['Hälfte']);
  expect(await companies(database, { status: 'sent' })).toEqual(['Saved']);
  await database.write(change => change.remove('applications', 'half'));
  expect(await companies(database, {})).toEqual(['Saved']);
});

test('a deleted résumé reads as no link, and a deleted application leaves its letter', async () => {
  const database = await holding(application('a', { resumeId: 'CV', letterId: 'l' }));
  await database.write(async change => {
    await change.save('resumes', resume('CV'));
    await change.save('letters', letter('l', { applicationId: 'a' }));
  });
  expect(await list(database)).toMatchObject([{ resumeTitle: 'CV' }]);
  await database.write(change => change.remove('resumes', 'CV'));
  expect(await list(database)).toMatchObject([{ resumeTitle: null }]);
  await database.write(change => change.remove('applications', 'a'));
  expect(await list(database)).toEqual([]);
  expect(await findLive(database.sql, 'letters', 'l')).toMatchObject({ title: 'l' });
});

test('Sent keeps an applied date that is there', async () => {
  const database = await holding(application('a', { appliedAt: '2024-12-24' }));
  await setStatus(database, 'sent');
  expect(await list(database)).toMatchObject([{ status: 'sent', appliedAt: '2024-12-24' }]);
});

test('each change of status is one event, and only Sent fills in the local day', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...STATUSES), { maxLength: 8 }), async chosen => {
      const database = await holding(application('a'));
      database.author.now = () => LATE_EVENING;
      for (const status of chosen) await setStatus(database, status);
      const path = ['draft', ...chosen].filter((status, index, all) => status !== all[index - 1]);
      const history = (await statusHistory(database.sql, 'a')).reverse();
      expect(history.map(({ from, to }) => [from, to])).toEqual(
        path.slice(1).map((to, index) => [path[index], to]),
      );
      expect(await list(database)).toMatchObject([
        { status: path.at(-1), appliedAt: chosen.includes('sent') ? '2025-03-18' : null },
      ]);
    }),
    { numRuns: 50 },
  ));
