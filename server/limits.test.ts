import fc from 'fast-check';
import { sql } from 'kysely';
import { once } from 'node:events';
import { connect } from 'node:net';
import { httpBackend } from '../src/api/httpBackend';
import { listDirty } from '../src/sync/outbox';
import { CONTENT, TIME } from '../src/sync/testing/contents';
import { largeImage, PIXELS } from '../src/sync/testing/images';
import { readConfig } from './config';
import { openDatabase } from './database';
import { isWithinBounds } from './jsonBounds';
import { newAccount } from './testing/account';
import { onEachDatabase } from './testing/databases';
import { serveHere } from './testing/inProcess';
import { startServer } from './testing/serverProcess';

jest.setTimeout(120_000);

test('brackets, commas and quotes inside text do not count towards the bounds, and depth outside it does', () => {
  const text = fc.string({ unit: fc.constantFrom('[', '{', '"', '\\', ',', ']', 'é') });
  fc.assert(
    fc.property(text, fc.integer({ min: 995, max: 1005 }), (inner, depth) => {
      const json = `[${JSON.stringify(inner.repeat(500))},${'['.repeat(depth - 1)}${']'.repeat(depth)}`;
      expect(isWithinBounds(Buffer.from(json))).toBe(depth <= 1000);
    }),
    { seed: 1 },
  );
});

onEachDatabase(cluster => {
  let server, db;
  afterEach(async () => {
    await server.stop();
    await db?.destroy();
    db = undefined;
  });

  async function asProcess() {
    const settings = await cluster().newDatabase();
    server = await startServer({ ...settings, NODE_OPTIONS: '--max-old-space-size=512' });
    db = await openDatabase(readConfig(settings));
    return newAccount(db, httpBackend(server.url));
  }

  test('under a 512 MB heap, long lists, deep nesting and many large requests are refused, and others sync', async () => {
    const { tokens } = await asProcess();
    const bob = await (
      await newAccount(db, httpBackend(server.url), 'bob@example.org')
    ).newDevice('bob');
    const post = body =>
      fetch(`${server.url}/sync`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${tokens.accessToken}`,
          'content-type': 'application/json',
        },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      }).then(async reply => ({ status: reply.status, ...(await reply.json()) }));
    const resume = (fields, id = 'r') => ({ ...CONTENT.resumes(id), updatedAt: TIME, ...fields });
    const push = (...resumes) => post({ records: { resumes } });
    const ones = count => Array(count).fill(1);

    expect((await push(resume({ hiddenFields: ones(1_000_000) }))).status).toBe(413);
    expect((await post('['.repeat(14_000_000))).status).toBe(413);
    expect((await post(`[${'{},'.repeat(5_000_000)}{}]`)).status).toBe(413);
    expect((await post({ protocol: 2, held: ones(400_000) })).status).toBe(400);
    const long = await push(
      resume({ hiddenFields: ones(200_000) }),
      resume({ seen: { ...ones(50_000) } }),
      resume({ personal: { links: Array(50_000).fill({ label: 1, url: 1 }) } }),
      resume(Object.fromEntries(ones(17).map((_, index) => [`a${index}Uri`, PIXELS[0]]))),
      resume({ ...CONTENT.resumes('long', 'Line\n'.repeat(15_000)) }),
    );
    expect(long.refused.map(({ field }) => field)).toEqual([
      'hiddenFields',
      'seen',
      'personal',
      'a16Uri',
    ]);
    expect(long.records.resumes).toMatchObject([{ id: 'long' }]);

    const large = JSON.stringify({
      records: { resumes: [resume({ filling: 'x'.repeat(15_000_000) })] },
    });
    // The server may hang up on a request that it refuses before its body has arrived.
    const flood = Array.from({ length: 24 }, () => post(large).catch(() => ({ status: 429 })));
    await bob.save('letters', 'l', 'Text');
    await bob.sync();
    expect(await listDirty(bob.database)).toEqual([]);
    expect(new Set((await Promise.all(flood)).map(({ status }) => status))).toEqual(
      new Set([200, 429]),
    );
    expect((await post({})).status).toBe(200);
  });

  test('a stalled upload neither holds up its own account nor keeps the server from ending', async () => {
    const { tokens, newDevice } = await asProcess();
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
    const head = [
      'POST /sync HTTP/1.1',
      'host: localhost',
      `authorization: Bearer ${tokens.accessToken}`,
      'content-type: application/json',
      'content-length: 1000',
      'expect: 100-continue',
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n{`);
    await once(socket, 'data');
    expect((await (await newDevice('a')).sync()).timestamp).toBeDefined();
    const late = new Promise(resolve => setTimeout(resolve, 30_000, 'lingers').unref());
    expect(await Promise.race([server.stop(), late])).toBe(0);
    socket.destroy();
  });

  test('a full account keeps its changes on the device, can still fetch and delete, and leaves others their room', async () => {
    server = await serveHere({ ...(await cluster().newDatabase()), QUOTA_MB: '0.1' });
    const [ada, bob] = await Promise.all(
      ['ada', 'bob'].map(async name =>
        (await newAccount(server.db, server.backend, `${name}@example.org`)).newDevice(name),
      ),
    );
    const text = 'x'.repeat(60_000);
    for (const device of [ada, bob]) {
      for (const title of ['One', 'Two', 'Three']) {
        await device.save('letters', 'first', title + text);
        expect((await device.sync()).refused).toEqual([]);
      }
    }
    await ada.save('letters', 'second', text);
    await ada.save('letters', 'small', 'Text');
    await ada.save('resumes', 'r');
    await ada.setPhoto('r', largeImage(60_000));
    await ada.remove('letters', 'first');
    expect((await ada.sync()).refused).toMatchObject([
      { record: { id: 'r' }, reason: 'quota' },
      { record: { id: 'second' }, reason: 'quota' },
    ]);
    expect((await listDirty(ada.database)).map(({ id }) => id)).toEqual(['r', 'second']);
    expect(await server.db.selectFrom('images').selectAll().execute()).toEqual([]);
  });

  test('a full disk is named, fails the health check while it lasts, and leaves reading possible', async () => {
    const settings = await cluster().newDatabase();
    server = await serveHere(settings);
    const ada = await (await newAccount(server.db, server.backend)).newDevice('ada');
    const health = async () => (await fetch(`${server.url}/health`)).status;
    const run = statement => sql.raw(statement).execute(server.db);
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    await ada.sync();
    expect(await health()).toBe(200);

    // Small writes still fit, as on a real disk.
    await run(
      settings.DATA_DIR
        ? 'PRAGMA max_page_count = 1'
        : `CREATE FUNCTION full_disk() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
            IF length(NEW::text) > 9000 THEN RAISE disk_full; END IF; RETURN NEW; END $$;
          CREATE TRIGGER full_disk BEFORE INSERT ON records FOR EACH ROW EXECUTE FUNCTION full_disk();
          CREATE TRIGGER full_disk BEFORE UPDATE ON upkeep FOR EACH ROW EXECUTE FUNCTION full_disk()`,
    );
    await ada.save('letters', 'l', 'x'.repeat(100_000));
    await expect(ada.sync()).rejects.toMatchObject({ failure: 507 });
    expect(await health()).toBe(503);
    expect((await ada.send({})).more).toBe(false);

    await run(
      settings.DATA_DIR ? 'PRAGMA max_page_count = 1000000' : 'DROP FUNCTION full_disk CASCADE',
    );
    await ada.sync();
    while ((await health()) !== 200) await new Promise(resolve => setTimeout(resolve, 100));
    expect(await listDirty(ada.database)).toEqual([]);
    log.mockRestore();
  });

  test("behind a proxy on the same machine each caller has its own sign-in limit, and others' claims are ignored", async () => {
    server = await serveHere(await cluster().newDatabase());
    const signIn = async (remoteAddress, forwardedFor) => {
      const headers = { 'x-forwarded-for': forwardedFor };
      const call = { method: 'POST', url: '/auth/sign-in', payload: { refreshToken: 'x' } };
      return (await server.app.inject({ ...call, remoteAddress, headers })).statusCode;
    };
    for (let count = 0; count < 60; count++) {
      await signIn('127.0.0.1', `198.51.100.${count}, 192.0.2.1`);
      await signIn('192.0.2.9', `198.51.100.${count}`);
    }
    expect(await signIn('127.0.0.1', '192.0.2.1')).toBe(429);
    expect(await signIn('192.0.2.9', '192.0.2.3')).toBe(429);
    expect(await signIn('127.0.0.1', '192.0.2.2')).toBe(401);
  });
});
