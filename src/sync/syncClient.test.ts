import { StandIn } from '../api/standIn';
import { listDirty } from './outbox';
import { SyncClient } from './syncClient';
import { signedInDevice } from './testing/device';

let server, device, client, status, calls;
const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);
const unsent = async () => (await listDirty(device.database)).length;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new StandIn();
  server.addUser('ada', 'password');
  device = await signedInDevice(server);
  calls = [];
  client = new SyncClient({
    database: device.database,
    send: request => {
      calls.push(Date.now());
      return device.send(request);
    },
    online: true,
    onStatus: next => (status = next),
    onReport() {},
  });
  await device.save('letters', 'l', 'Text');
});
afterEach(() => jest.useRealTimers());

test('changes go out together soon after, and then it is quiet', async () => {
  await pass(1);
  await device.save('letters', 'm', 'More');
  await pass(600);
  expect([calls.length, await unsent(), status.phase]).toEqual([1, 0, 'idle']);
});

test('nothing is tried offline, and reconnecting syncs', async () => {
  client.setOnline(false);
  await pass(600);
  expect(calls).toEqual([]);
  client.setOnline(true);
  await pass(0);
  expect(await unsent()).toBe(0);
});

test('a slow server times out after 20 s while saving goes on, and is tried again', async () => {
  server.delayMs = 60_000;
  await pass(21);
  await device.save('letters', 'm', 'Saved meanwhile');
  expect(status.phase).toBe('syncing');
  await pass(1);
  expect(status).toMatchObject({ phase: 'retrying', error: { failure: 'timeout' } });
  server.delayMs = 0;
  await pass(2);
  expect([await unsent(), status.phase]).toEqual([0, 'idle']);
});

test('retries back off to five minutes, however much is typed', async () => {
  server.offline = true;
  for (let minute = 0; minute < 30; minute++) {
    await device.save('letters', 'l', `Text ${minute}`);
    await pass(60);
  }
  const waits = calls.slice(1).map((call, index) => call - calls[index]);
  expect(waits.slice(0, 8)).toEqual(waits.slice(0, 8).sort((x, y) => x - y));
  expect(waits.at(-1)).toBeGreaterThanOrEqual(225_000);
  expect(Math.max(...waits)).toBeLessThanOrEqual(300_000);
});

test('an expired token is refreshed unnoticed', async () => {
  server.expireAccessTokens();
  await client.sync();
  expect([await unsent(), status.phase]).toEqual([0, 'idle']);
});

test('when the one refresh is refused, it asks to sign in and stops', async () => {
  const refresh = jest.spyOn(server, 'signIn');
  server.revokeTokens();
  await pass(3600);
  expect([status.phase, refresh.mock.calls.length, await unsent()]).toEqual(['signInNeeded', 1, 1]);
});

test('a refusal leaves local data untouched', async () => {
  const before = await device.visible();
  server.refusal = 403;
  await client.sync(true);
  expect(status).toMatchObject({ phase: 'failed', error: { failure: 403 } });
  expect([await device.visible(), await unsent()]).toEqual([before, 1]);
});

test('after stopping nothing is sent', async () => {
  await client.stop();
  await device.save('letters', 'm', 'More');
  await client.sync(true);
  await pass(600);
  expect(calls).toEqual([]);
});
