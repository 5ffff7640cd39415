import { loadCredentials, saveCredentials } from './tokenStore';

const mockItems = new Map();
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: async ({ service }) => mockItems.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockItems.delete(service) || true,
  async setGenericPassword(username, password, { service, accessible }) {
    if (!username || !password) throw new Error('E_EMPTY_PARAMETERS');
    mockItems.set(service, { username, password, accessible });
    return { service };
  },
}));

test('tokens stay in this device’s keystore, and a later install clears them', async () => {
  const credentials = {
    serverUrl: 'https://example.org',
    userId: 'u',
    accessToken: 'a',
    refreshToken: 'r',
  };
  expect(await loadCredentials('install')).toBeUndefined();
  await saveCredentials('install', credentials);
  expect([...mockItems.values()]).toMatchObject([
    { accessible: expect.stringMatching(/ThisDeviceOnly$/) },
  ]);
  expect(await loadCredentials('install')).toEqual(credentials);
  expect(await loadCredentials('later install')).toBeUndefined();
  expect(mockItems.size).toBe(0);
});
