import { StandIn } from '../api/standIn';
import { readSecret } from '../services/storage/keystore';
import { revoke, revokeWaiting } from './revoke';

jest.mock('../services/storage/keystore', () => require('../services/storage/keystore.web'));

let server, tokens;
const connect = () => server;
const signOut = () => revoke(connect, { ...tokens, serverUrl: 'https://example.org' });
const pull = () => server.sync(tokens.accessToken, { cursor: 0, records: {} });

beforeEach(async () => {
  jest.useFakeTimers();
  server = new StandIn();
  server.addUser('ada', 'password');
  tokens = await server.signIn({ email: 'ada', password: 'password' });
});
afterEach(() => jest.useRealTimers());

test('a session that is ended offline is revoked once the server can be reached', async () => {
  server.offline = true;
  await signOut();
  await jest.advanceTimersByTimeAsync(10_000);
  server.offline = false;
  await expect(pull()).resolves.toMatchObject({ more: false });
  await jest.advanceTimersByTimeAsync(60_000);
  await expect(pull()).rejects.toMatchObject({ failure: 401 });
});

test('a server without the call is not asked again', async () => {
  server.refusal = 404;
  await signOut();
  expect([jest.getTimerCount(), await readSecret('endedSessions')]).toEqual([0, undefined]);
});

test.each([
  ['is revoked at a later start', 5, 1],
  ['is forgotten once its token has run out', 91, 0],
])('a session that outlasts the app %s', async (_fate, days, calls) => {
  server.offline = true;
  await signOut();
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + days * 86_400_000);
  server.offline = false;
  const told = jest.spyOn(server, 'signOut');
  await revokeWaiting(connect);
  expect(told.mock.calls).toEqual(Array(calls).fill([{ refreshToken: tokens.refreshToken }]));
  expect(await readSecret('endedSessions')).toBeUndefined();
});
