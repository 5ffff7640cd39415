import { joinData } from '../db/backup/joinData';
import { readImage, storeImage } from '../db/images';
import { testDatabase } from '../testing/testDatabase';
import { claimDatabase, listDataSets, placeAccount } from './accountDatabase';
import { CONTENT, visibleRecords } from './testing/contents';
import { PIXELS } from './testing/images';

let databases, current;
const open = name => (databases[name] ??= testDatabase());
const owners = async () => (await listDataSets(open, current)).map(({ owner }) => owner?.userId);

beforeEach(() => {
  databases = {};
  current = 'local';
});

async function signIn(serverUrl, userId, takeOver = false) {
  const place = await placeAccount(open, { serverUrl, userId, email: '' }, current);
  if (!takeOver) current = place.name;
  await claimDatabase(open, current, { serverUrl, userId, email: '' }, takeOver);
  return place;
}

test('an account is a server and a user, and only the first takes the local data', async () => {
  expect(await signIn('one', 'ada')).toEqual({ kind: 'unclaimed', name: 'local' });
  const others = [await signIn('one', '../bob'), await signIn('two', 'ada')];
  expect(new Set(others.map(({ name }) => name)).size).toBe(2);
  for (const place of others)
    expect(place).toMatchObject({ kind: 'new', name: expect.stringMatching(/^account-[\w-]+$/) });
  expect(await signIn('one', '../bob')).toEqual({ kind: 'own', name: others[0].name });
  expect(await signIn('one', 'ada')).toEqual({ kind: 'own', name: 'local' });
});

test('data that was taken into another account is found there, and no longer by the old one', async () => {
  await signIn('one', 'ada');
  const { name } = await signIn('one', 'bob');
  await signIn('one', 'new bob', true);
  await signIn('one', 'ada');
  expect(await signIn('one', 'new bob')).toEqual({ kind: 'own', name });
  expect((await signIn('one', 'bob')).name).not.toBe(name);
  expect(await owners()).toEqual(['ada', 'new bob', 'bob']);
});

test('another account’s data never changes hands unasked', async () => {
  await signIn('one', 'ada');
  await expect(
    claimDatabase(open, 'local', { serverUrl: 'one', userId: 'eve', email: '' }),
  ).rejects.toMatchObject({ key: 'error.databaseTaken' });
  expect(await owners()).toEqual(['ada']);
});

test('every data set is listed with its size, also beside one that does not open', async () => {
  await (await open('local')).write(change => change.save('letters', CONTENT.letters('l')));
  await signIn('one', 'ada');
  const { name } = await signIn('one', 'bob');
  const failing = each => (each === name ? Promise.reject(new Error('Damaged')) : open(each));
  expect(await listDataSets(failing, 'local')).toMatchObject([{ records: 1 }, { name }]);
});

test('the same person’s data can join an account that has its own here, and deletes nothing in it', async () => {
  await signIn('one', 'ada');
  const { name } = await signIn('one', 'new ada');
  const [old, own] = [await open('local'), await open(name)];
  const photoUri = await storeImage(old, PIXELS[0]);
  await own.write(change => change.save('letters', CONTENT.letters('l')));
  await old.write(async change => {
    await change.save('resumes', { ...CONTENT.resumes('r'), photoUri });
    await change.save('entries', CONTENT.entries('e'));
    await change.save('letters', CONTENT.letters('l'));
    await change.remove('letters', 'l');
  });
  const place = email =>
    placeAccount(open, { serverUrl: 'one', userId: 'new ada', email }, 'local');
  expect(await place('someone@else.org')).toEqual({ kind: 'own', name });
  expect(await place('')).toEqual({ kind: 'joinable', name });

  await joinData(old, own);
  expect(await visibleRecords(own)).toMatchObject({
    ...(await visibleRecords(old)),
    letters: [{ id: 'l' }],
  });
  expect(await readImage(own, photoUri)).toBe(PIXELS[0]);
});
