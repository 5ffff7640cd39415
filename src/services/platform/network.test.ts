import { watchConnection } from './network';

// The library's own JavaScript runs over a fake of its native module, which answers as on iOS.
let mockEmit;
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/lib/commonjs'),
);
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeInterface', () => ({
  configure() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  eventEmitter: { addListener: (_name, listener) => (mockEmit = listener) },
}));

test('the connection is watched without a request to anyone', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  let online;
  await new Promise(resolve => watchConnection(value => resolve((online = value))));
  expect(online).toBe(true);
  mockEmit({ type: 'none', isConnected: false });
  expect(online).toBe(false);
  mockEmit({ type: 'cellular', isConnected: true });
  expect(online).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});
