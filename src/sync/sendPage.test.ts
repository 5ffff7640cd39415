import { BackendError } from '../api/backend';
import { StandIn } from '../api/standIn';
import { readImage, storeImage } from '../db/images';
import { writeMeta } from '../db/meta';
import { REQUIRED_LISTS } from '../domain/backup/format';
import { refusalMessage } from './failures';
import { retrySkipped } from './inbox';
import { listDirty } from './outbox';
import { TIME } from './testing/contents';
import { signedInDevice } from './testing/device';
import { PIXELS } from './testing/images';

let server, a, b;

beforeEach(async () => {
  server = new StandIn();
  server.addUser('ada', 'password');
  [a, b] = await Promise.all(['a', 'b'].map(writer => signedInDevice(server, { writer })));
});

/** What a 1.0.0 server does otherwise: it refuses unknown fields and kinds whole, and an unknown theme by itself. */
const asOld = send => async request => {
  const { epoch: _epoch, cursor: _cursor, pageBytes: _pageBytes, records, ...unknown } = request;
  if (
    Object.keys(unknown).length > 0 ||
    Object.keys(records).some(kind => !REQUIRED_LISTS.includes(kind))
  )
    throw new BackendError(400);
  const { resumes = [] } = records;
  const isKnown = ({ theme }) => theme !== 'harbour';
  const {
    protocol: _protocol,
    lacking: _lacking,
    ...reply
  } = await send({
    ...request,
    records: { ...records, resumes: resumes.filter(isKnown) },
  });
  for (const { id } of resumes.filter(resume => !isKnown(resume)))
    reply.refused.push({ kind: 'resumes', id, field: 'theme' });
  return reply;
};

const update = (device, ...args) => device.database.write(change => change.update(...args));
const dirtyIds = async device => (await listDirty(device.database)).map(({ id }) => id);

test('an unknown kind reaches a device with its image, and goes from there to a server that lost it', async () => {
  const contacts = [
    {
      id: 's',
      updatedAt: TIME,
      lines: ['Ada'],
      logoUri: PIXELS[0],
      sealUri: PIXELS[1],
      oddUri: 'data:image/png;base64,AAAA',
    },
  ];
  await b.send({ records: { contacts } });
  expect((await a.sync()).unreadable).toBe(0);
  server.accounts.clear();
  await a.sync();
  await a.sync();
  expect((await b.send({})).records.contacts).toMatchObject(contacts);
  expect(await dirtyIds(a)).toEqual([]);
});

test('after an update from 1.0.0, the kinds that its cursor had passed are fetched', async () => {
  const { epoch, cursor } = await b.send({ records: { contacts: [{ id: 's', updatedAt: TIME }] } });
  await writeMeta(a.database.sql, 'cursor', JSON.stringify({ epoch, cursor }));
  await a.sync();
  expect((await a.visible()).later).toMatchObject([{ id: 'contacts/s' }]);
});

test('what an old server refuses stays on the device, blocks nothing, and goes once the server is updated', async () => {
  await a.save('resumes', 'new');
  await update(a, 'resumes', 'new', { theme: 'harbour' });
  await a.database.write(change => change.save('later', { id: 'contacts/s', name: 'Ada' }));
  await a.save('senders', 'me');
  await a.save('letters', 'l', 'Text');
  await update(a, 'letters', 'l', { logoUri: await storeImage(a.database, PIXELS[0]) });

  const { refused } = await a.sync(asOld(a.send));
  expect(refused.map(refusalMessage)).toEqual(Array(3).fill('error.serverOld'));
  expect(await dirtyIds(a)).toEqual(['new', 'me', 'contacts/s']);
  expect((await b.send({})).records.letters).toMatchObject([{ logoUri: PIXELS[0] }]);

  expect((await a.sync()).refused).toEqual([]);
  await b.sync();
  expect(await b.visible()).toEqual(await a.visible());
});

test('a lost image erases nothing on an old server either, and comes back from it', async () => {
  await a.save('resumes', 'r');
  const photoUri = await storeImage(a.database, PIXELS[0]);
  await update(a, 'resumes', 'r', { photoUri });
  await a.sync(asOld(a.send));
  await a.database.images.remove(photoUri);
  await update(a, 'resumes', 'r', { theme: 'pink' });
  await a.sync(asOld(a.send));
  expect(await readImage(a.database, photoUri)).toBe(PIXELS[0]);
  await retrySkipped(a.database);
  await a.sync(asOld(a.send));
  expect((await b.send({})).records.resumes).toMatchObject([
    { theme: 'pink', photoUri: PIXELS[0] },
  ]);
});
