import { sql } from 'kysely';
import { readImage } from '../src/db/images';
import { KINDS } from '../src/domain/records/kinds';
import { plainText } from '../src/domain/richText/richText';
import { freshMemory } from '../src/sync/syncPass';
import { TIME } from '../src/sync/testing/contents';
import { largeImage } from '../src/sync/testing/images';
import { newAccount } from './testing/account';
import { onEachDatabase } from './testing/databases';
import { serveHere } from './testing/inProcess';
import { runCommand } from './testing/serverProcess';
import { countStop, upkeep } from './upkeep';

jest.setTimeout(120_000);

const DAY = 24 * 60 * 60_000;

onEachDatabase(cluster => {
  const photo = largeImage(20_000);
  const photoBytes = photo.slice(200, 240);
  let settings, server, account, a, time;

  /** `clock` is how far the server's clock moves meanwhile. */
  const pass = (days, clock = days) => upkeep(server.db, (time += clock * DAY), days * DAY);
  const files = () => cluster().bytes(settings);
  const leftIn = async (...texts) =>
    files().then(bytes => texts.filter(text => bytes.includes(text)));

  beforeEach(async () => {
    settings = await cluster().newDatabase();
    server = await serveHere(settings);
    account = await newAccount(server.db, server.backend);
    a = await account.newDevice('a');
    time = Date.now();
    await a.save('resumes', 'r', 'Secret first draft');
    await a.sync();
    await a.save('resumes', 'r', 'Secret summary');
    await a.save('entries', 'e', 'Secret job', 'r');
    await a.setPhoto('r', photo);
    await a.sync();
  });
  afterEach(() => server.stop());

  test('after 30 days no file holds what was deleted, and a new device gets only the deletions', async () => {
    await a.save('applications', 'a', 'Secret notes');
    await a.save('statusEvents', 'v', '', 'a');
    await a.save('letters', 'l', 'Secret letter');
    await a.save('templates', 't', 'Secret template');
    await a.save('resumes', 'kept', 'Kept summary');
    await a.save('entries', 'alone', 'Secret entry', 'kept');
    await a.sync();
    const deletions = {
      resumes: 'r',
      entries: 'alone',
      applications: 'a',
      letters: 'l',
      templates: 't',
    };
    for (const [kind, id] of Object.entries(deletions)) await a.remove(kind, id);
    await a.sync();
    const contacts = [{ id: 's', updatedAt: TIME, deleted: true, name: 'Secret sender' }];
    await server.backend.sync(account.tokens.accessToken, { records: { contacts } });
    await sql`ANALYZE`.execute(server.db);

    await pass(0);
    await pass(29.9);
    expect(await leftIn('Secret job', photoBytes)).toHaveLength(2);
    await pass(0.1);
    expect(await leftIn('Secret', photoBytes, 'Kept summary')).toEqual(['Kept summary']);

    const { records } = await server.backend.sync(account.tokens.accessToken, {});
    expect(
      Object.values(records)
        .flat()
        .map(({ id, deleted }) => `${id} ${deleted}`)
        .sort(),
    ).toEqual(['a true', 'alone true', 'kept false', 'l true', 'r true', 's true', 't true']);
    const fresh = await account.newDevice('fresh');
    expect((await fresh.sync()).unreadable).toBe(0);
    expect(await fresh.visible()).toEqual(await a.visible());
  });

  test('a clock that jumps purges nothing early, and undoing a deletion starts the count again', async () => {
    await a.remove('resumes', 'r');
    await a.sync();
    await pass(0);
    await pass(1, 3650);
    await pass(1, -7300);
    await pass(1, 3650);
    await pass(20);
    await a.database.write(change => change.restore('resumes', 'r'));
    await a.sync();
    await a.remove('resumes', 'r');
    await a.sync();
    await pass(0);
    // A second process sees the same days go by.
    await pass(20);
    await pass(20, 0);
    expect(await leftIn('Secret job')).toHaveLength(1);
    await pass(10);
    expect(await leftIn('Secret')).toEqual([]);
  });

  /** The clock moves by `days` while the server is stopped. */
  async function restartAfter(days) {
    await countStop(server.db, (time += days * DAY));
    await pass(0);
  }

  test('a long stop counts once the clock has held for a day, but not for what is deleted after it', async () => {
    await a.save('letters', 'l', 'Later letter');
    await restartAfter(0);
    await a.remove('resumes', 'r');
    await a.sync();
    await restartAfter(31);
    await a.remove('letters', 'l');
    await a.sync();
    await pass(0.9);
    expect(await leftIn('Secret job')).toHaveLength(1);
    await pass(0.1);
    expect(await leftIn('Secret', 'Later letter')).toEqual(['Later letter']);
    await pass(29);
    expect(await leftIn('Later letter')).toHaveLength(1);
    await pass(1);
    expect(await leftIn('Later letter')).toEqual([]);
  });

  test('a start with a wrong clock purges nothing, and a server that runs an hour a week does purge', async () => {
    await restartAfter(0);
    await a.remove('resumes', 'r');
    await a.sync();
    await restartAfter(60);
    await pass(0.04, -60);
    await restartAfter(3650);
    await pass(2);
    await restartAfter(-3650);
    const weeksKept = [];
    for (let week = 1; week <= 5; week++) {
      await restartAfter(7);
      await pass(0.04);
      if ((await leftIn('Secret job')).length > 0) weeksKept.push(week);
    }
    expect(weeksKept).toEqual([1, 2, 3, 4]);
  });

  async function deleteAndPurge() {
    await a.remove('resumes', 'r');
    await a.sync();
    await pass(0);
    await pass(30);
  }

  test('a device that was away longer learns of the deletion, and what it sends for it goes again', async () => {
    const away = await account.newDevice('away');
    await away.sync();
    await away.update('entries', 'e', { title: 'Late title' });
    await deleteAndPurge();
    await away.sync();
    expect(await away.visible()).toMatchObject({ resumes: [], letters: [{ title: 'Late title' }] });
    await pass(1);
    const keys = await server.db
      .selectFrom('records')
      .select('key')
      .where('key', 'like', 'entries/%')
      .execute();
    expect(keys).toEqual([]);
  });

  test.each(['arrives', 'is lost'])(
    'a later edit that wins over a purged deletion brings back its children and photo, when the reply %s',
    async fate => {
      const away = await account.newDevice('away', { now: () => Date.now() + 60_000 });
      await away.sync();
      await deleteAndPurge();
      await away.update('resumes', 'r', { title: 'Still wanted' });
      if (fate === 'is lost') {
        const losing = request => away.send(request).then(() => Promise.reject(new Error('lost')));
        await expect(away.sync(losing)).rejects.toThrow('lost');
      }
      await away.sync();

      const fresh = await account.newDevice('fresh');
      await fresh.sync();
      const { resumes, entries } = await fresh.visible();
      expect(resumes).toMatchObject([{ title: 'Still wanted' }]);
      expect(entries.map(({ description }) => plainText(description))).toEqual(['Secret job']);
      expect(await readImage(fresh.database, resumes[0].photoUri)).toBe(photo);
      await a.sync();
      for (const kind of KINDS)
        expect((await a.visible())[kind]).toEqual((await fresh.visible())[kind]);
    },
  );

  test('purged records that come back on separate pages do so in one pass', async () => {
    await a.save('resumes', 'second', 'Summary');
    await a.save('entries', 'f', 'Second job', 'second');
    await a.sync();
    const away = await account.newDevice('away', { now: () => Date.now() + 60_000 });
    await away.sync();
    await a.remove('resumes', 'second');
    await deleteAndPurge();
    for (const id of ['r', 'second']) await away.update('resumes', id, { title: 'Still wanted' });
    await away.sync(away.send, { ...freshMemory(), pageBytes: 100 });
    await a.sync();
    expect((await a.visible()).entries.map(({ id }) => id)).toEqual(['e', 'f']);
    expect(await a.visible()).toEqual(await away.visible());
  });

  test('removing a user clears the files at once, while the server runs, and spares the others', async () => {
    const bob = await (
      await newAccount(server.db, server.backend, 'bob@example.org')
    ).newDevice('bob');
    await bob.save('letters', 'l', 'Kept letter');
    await bob.sync();
    const traces = ['Secret', photoBytes, account.email, 'Kept letter'];
    expect(await leftIn(...traces)).toEqual(traces);
    expect(await runCommand(settings, ['remove-user', account.email])).toMatchObject({ code: 0 });
    expect(await leftIn(...traces)).toEqual(['Kept letter']);
    await bob.save('letters', 'l', 'Changed');
    expect((await bob.sync()).refused).toEqual([]);
  });
});
