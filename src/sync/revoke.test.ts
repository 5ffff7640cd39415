import { StandIn } from '../api/standIn';
import { revoke } from './revoke';

let server, tokens;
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
  await revoke(server, tokens.refreshToken);
  await jest.advanceTimersByTimeAsync(10_000);
  server.offline = false;
  await expect(pull()).resolves.toMatchObject({ more: false });
  await jest.advanceTimersByTimeAsync(60_000);
  await expect(pull()).rejects.toMatchObject({ failure: 401 });
});

test('a server without the call is not asked again', async () => {
  server.refusal = 404;
  await revoke(server, tokens.refreshToken);
  expect(jest.getTimerCount()).toBe(0);
});
