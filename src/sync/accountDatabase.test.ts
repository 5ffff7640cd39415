import { testDatabase } from '../testing/testDatabase';
import { claimDatabase, placeAccount } from './accountDatabase';

test('an account is a server and a user, and only the first takes the local data', async () => {
  const databases = {};
  const open = name => (databases[name] ??= testDatabase());
  async function signIn(serverUrl, userId) {
    const place = await placeAccount(open, { serverUrl, userId }, 3);
    await claimDatabase(open, place.name, { serverUrl, userId, email: '' });
    return place;
  }
  expect(await signIn('one', 'ada')).toEqual({ name: 'local', takesLocalData: true });
  const others = [await signIn('one', '../bob'), await signIn('two', 'ada')];
  expect(new Set(others.map(({ name }) => name)).size).toBe(2);
  for (const place of others)
    expect(place).toEqual({
      name: expect.stringMatching(/^account-[\w-]+$/),
      takesLocalData: false,
    });
  await expect(signIn('one', 'eve')).rejects.toMatchObject({ key: 'error.tooManyAccounts' });
  expect(await signIn('one', '../bob')).toEqual(others[0]);
  expect(await signIn('one', 'ada')).toEqual({ name: 'local', takesLocalData: false });
});
