import { httpBackend } from '../src/api/httpBackend';
import { authorized } from '../src/sync/authorized';
import { listDirty } from '../src/sync/outbox';
import { freshMemory, syncPass } from '../src/sync/syncPass';
import { CONTENT, visibleRecords } from '../src/sync/testing/contents';
import { testDatabase } from '../src/testing/testDatabase';
import { POSTGRES_BIN, startPostgres, startSqlite } from './testing/databases';
import { PASSWORD, runCommand, startServer } from './testing/serverProcess';

jest.setTimeout(180_000);

const email = 'ada@example.org';
let cluster, settings, server;

function withDatabase(start) {
  beforeAll(async () => (cluster = await start()));
  beforeEach(async () => (settings = await cluster.newDatabase()));
  afterEach(() => server?.stop());
  afterAll(() => cluster?.stop());
}

function survivesKill() {
  test('killing the server mid-sync loses nothing that it acknowledged', async () => {
    await runCommand(settings, ['add-user', email], PASSWORD);
    server = await startServer(settings);
    const tokens = await httpBackend(server.url).signIn({ email, password: PASSWORD });
    const send = request => authorized(httpBackend(server.url), tokens, async () => {})(request);
    const [first, second] = [await testDatabase(), await testDatabase({ writer: 'b' })];
    const ids = Array.from({ length: 2000 }, (_, index) => `l${index}`);
    await first.write(change =>
      change.save(
        'letters',
        ids.map(id => CONTENT.letters(id, id)),
      ),
    );

    let pages = 0;
    const sendAndKill = request => {
      if (++pages === 4) setTimeout(() => server.stop('SIGKILL'), 5);
      return send(request);
    };
    await expect(
      syncPass(first, sendAndKill, { ...freshMemory(), pageBytes: 10_000 }),
    ).rejects.toMatchObject({ failure: 'unreachable' });
    const unsent = new Set((await listDirty(first)).map(({ id }) => id));
    const acknowledged = ids.filter(id => !unsent.has(id));
    expect(acknowledged.length).toBeGreaterThan(0);

    server = await startServer(settings);
    await syncPass(second, send);
    expect((await visibleRecords(second)).letters.map(({ id }) => id)).toEqual(
      expect.arrayContaining(acknowledged),
    );
    await syncPass(first, send);
    await syncPass(second, send);
    expect(await visibleRecords(second)).toEqual(await visibleRecords(first));
    expect((await visibleRecords(second)).letters).toHaveLength(2000);
  });
}

describe('on SQLite', () => {
  withDatabase(startSqlite);
  survivesKill();

  test('the host adds, resets and removes an account while the server runs', async () => {
    server = await startServer(settings);
    expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
    const signIn = password =>
      httpBackend(server.url)
        .signIn({ email, password })
        .then(
          () => 200,
          error => error.failure,
        );
    expect(await runCommand(settings, ['add-user', 'Ada@Example.org'], `${PASSWORD}\r\n`)).toEqual({
      code: 0,
      output: `Added ${email}.`,
    });
    expect(await signIn(PASSWORD)).toBe(200);
    await runCommand(settings, ['reset-password', email], ' pässword with spaces \n');
    expect([
      await signIn(PASSWORD),
      await signIn(' pässword with spaces '.normalize('NFD')),
    ]).toEqual([401, 200]);
    await runCommand(settings, ['remove-user', email]);
    expect(await signIn(' pässword with spaces ')).toBe(401);
    expect(server.output().trim()).toBe(`The sync server is at ${server.url}`);
    expect(await server.stop()).toBe(0);
  });

  test('a mistake is named, and fails the command', async () => {
    await runCommand(settings, ['add-user', email], PASSWORD);
    const mistakes = [
      [['add-user', email], PASSWORD, 'already has an account'],
      [['add-user', 'bob'], PASSWORD, 'not an email address'],
      [['add-user', 'bob@example.org'], '', 'needs 8'],
      [['remove-user', 'bob@example.org'], '', 'has no account'],
      [['constructor', email], '', 'Usage'],
      [[], '', 'PORT: must be a number', { PORT: 'eighty' }],
    ];
    for (const [args, input, message, more] of mistakes)
      expect(await runCommand({ ...settings, ...more }, args, input)).toEqual({
        code: 1,
        output: expect.stringContaining(message),
      });
  });
});

(POSTGRES_BIN ? describe : describe.skip)('on PostgreSQL', () => {
  withDatabase(startPostgres);
  survivesKill();

  test('the server outlives its database connections', async () => {
    server = await startServer(settings);
    const health = async () => (await fetch(`${server.url}/health`)).status;
    expect(await health()).toBe(200);
    await cluster.run(
      `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname LIKE 'test%'`,
    );
    await health();
    expect(await health()).toBe(200);
  });
});
