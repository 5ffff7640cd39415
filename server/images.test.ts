import { readImage } from '../src/db/images';
import { retrySkipped } from '../src/sync/inbox';
import { listDirty } from '../src/sync/outbox';
import { CONTENT } from '../src/sync/testing/contents';
import { largeImage } from '../src/sync/testing/images';
import { newAccount } from './testing/account';
import { onEachDatabase } from './testing/databases';
import { serveHere } from './testing/inProcess';
import { upkeep } from './upkeep';

jest.setTimeout(120_000);

onEachDatabase(cluster => {
  const photo = largeImage();
  let server, account, a, b, name;

  beforeEach(async () => {
    server = await serveHere(await cluster().newDatabase());
    account = await newAccount(server.db, server.backend);
    [a, b] = [await account.newDevice('a'), await account.newDevice('b')];
    await a.save('resumes', 'r');
    name = await a.setPhoto('r', photo);
  });
  afterEach(() => server.stop());

  const syncAll = async (...devices) => {
    for (const device of devices) await device.sync();
  };
  const photoOn = async device =>
    readImage(device.database, (await device.visible()).resumes[0].photoUri);
  const storedImages = () => server.db.selectFrom('images').select('name').execute();

  test('a photo that 301 résumés share goes up once, is stored once and comes down once, edits included', async () => {
    const copies = Array.from({ length: 300 }, (_, index) => ({
      ...CONTENT.resumes(`r${index}`),
      photoUri: name,
    }));
    await a.database.write(change => change.save('resumes', copies));
    await syncAll(a, b);
    await a.update('resumes', 'r', { theme: 'pink' });
    await b.update('resumes', 'r7', { theme: 'skin' });
    await syncAll(a, b, a);

    const text = 200_000;
    expect(a.traffic.up).toBeLessThan(photo.length + text);
    expect(a.traffic.down).toBeLessThan(text);
    expect(b.traffic.down).toBeLessThan(photo.length + text);
    expect(b.traffic.up).toBeLessThan(5000);
    expect(await storedImages()).toEqual([{ name }]);
    expect(
      (await server.db.selectFrom('accounts').select('used').executeTakeFirst()).used,
    ).toBeLessThan(photo.length + text);
    expect(await b.visible()).toEqual(await a.visible());
    expect(await photoOn(b)).toBe(photo);

    const plain = await server.backend.sync(account.tokens.accessToken, {});
    expect(plain.more).toBe(true);
    expect(plain.records.resumes.map(({ photoUri }) => photoUri)).toEqual(Array(4).fill(photo));
  });

  const damages = {
    removed: ({ images }) => images.remove(name),
    truncated: async ({ images }) => images.write(name, (await images.read(name)).slice(0, 4000)),
  };

  test.each(Object.keys(damages))(
    'a %s file erases nothing elsewhere, and comes back',
    async damage => {
      await syncAll(a, b);
      await damages[damage](a.database);
      await a.update('resumes', 'r', { theme: 'pink' });
      await syncAll(a, b);
      expect((await b.visible()).resumes).toMatchObject([{ theme: 'pink', photoUri: name }]);
      expect(await photoOn(b)).toBe(photo);

      await damages[damage](b.database);
      for (const device of [a, b]) {
        await retrySkipped(device.database);
        await device.sync();
        expect(await photoOn(device)).toBe(photo);
      }
    },
  );

  test('a file lost before its first upload holds nothing up, and comes from another device that has it', async () => {
    await damages.truncated(a.database);
    await b.save('resumes', 'other');
    await b.setPhoto('other', photo);
    await b.update('resumes', 'other', { photoUri: undefined });
    await b.remove('resumes', 'other');
    await a.sync();
    expect(await listDirty(a.database)).toEqual([]);
    await syncAll(b, b, a);
    expect(await photoOn(a)).toBe(photo);
  });

  test('an image stays while any record uses it, and is sent again after the server has dropped it', async () => {
    const contacts = updatedAt => ({
      records: { contacts: [{ id: 's', updatedAt, logoUri: updatedAt < '2001' ? photo : '' }] },
    });
    await server.backend.sync(account.tokens.accessToken, contacts('2000-01-01T00:00:00Z'));
    await a.update('resumes', 'r', { photoUri: undefined });
    await a.sync();
    await upkeep(server.db, Date.now(), 0);
    expect(await storedImages()).toEqual([{ name }]);

    await server.backend.sync(account.tokens.accessToken, contacts('2002-01-01T00:00:00Z'));
    await upkeep(server.db, Date.now(), 0);
    expect(await storedImages()).toEqual([]);
    await a.update('resumes', 'r', { photoUri: name });
    await syncAll(a, b, a, b);
    expect(await photoOn(b)).toBe(photo);
  });
});
