import { richTextOf, plainText } from '../domain/richText/richText';
import { testDatabase } from '../testing/testDatabase';
import { loadEdit, unsavedDrafts } from './drafts';
import { OpenDraft } from './openDraft';
import { findRecord } from './records';

const letter = { id: 'l', title: 'Offer', body: richTextOf('First'), language: 'en' };

async function openOn(database, kind, id, create?) {
  const errors = [];
  const draft = new OpenDraft(database, kind, id, {
    create,
    onError: error => errors.push(error),
    onOpen() {},
    onClose() {},
  });
  draft.subscribe(() => {});
  await draft.flush();
  return { draft, errors };
}

async function openLetter() {
  const database = await testDatabase({ now: () => 1000 });
  await database.write(change => change.save('letters', letter));
  return { database, ...(await openOn(database, 'letters', 'l')) };
}

test('each write moves the stamp on, and a save that changes nothing writes nothing', async () => {
  const { database } = await openLetter();
  const commits = [];
  database.onCommit(commit => commits.push(commit));
  await database.write(change => change.save('letters', { ...letter, templateId: undefined }));
  expect(commits).toEqual([]);
  await database.write(change => change.update('letters', 'l', { title: 'New' }));
  expect((await findRecord(database.sql, 'letters', 'l')).updatedAt).toBe(
    '1970-01-01T00:00:01.001Z',
  );
});

test('an invalid draft is kept apart, reopens, and becomes the record once valid', async () => {
  const database = await testDatabase();
  const create = () => ({
    id: 'a',
    company: '',
    role: '',
    status: 'draft',
    createdAt: '2027-01-01T00:00:00Z',
  });
  const { draft } = await openOn(database, 'applications', 'a', create);
  expect(await unsavedDrafts(database.sql, 'applications')).toEqual([]);
  draft.update({ company: 'Acme' });
  await draft.flush();
  expect(await findRecord(database.sql, 'applications', 'a')).toBeUndefined();
  expect((await loadEdit(database.sql, 'applications', 'a')).value.company).toBe('Acme');
  draft.update({ role: 'Lead' });
  await draft.flush();
  expect(await findRecord(database.sql, 'applications', 'a')).toMatchObject({
    company: 'Acme',
    role: 'Lead',
  });
  expect(await unsavedDrafts(database.sql, 'applications')).toEqual([]);
});

test('steady typing is saved as it goes, and screens hear of it once it pauses', async () => {
  const { database, draft } = await openLetter();
  const heard = [];
  draft.subscribe(() => heard.push(plainText(draft.state.value.body)));
  jest.useFakeTimers();
  try {
    for (const text of ['a', 'ab', 'abc', 'abcd']) {
      draft.updateQuietly({ body: richTextOf(text) });
      await jest.advanceTimersByTimeAsync(120);
    }
    expect(heard).toEqual([]);
    expect(plainText((await findRecord(database.sql, 'letters', 'l')).body)).toBe('abc');
    await jest.advanceTimersByTimeAsync(300);
    expect(heard).toEqual(['abcd']);
    expect(plainText((await findRecord(database.sql, 'letters', 'l')).body)).toBe('abcd');
  } finally {
    jest.useRealTimers();
  }
});

test('a failed write is reported and the text is saved later', async () => {
  const { database, draft, errors } = await openLetter();
  const { write } = database;
  database.write = () => Promise.reject(new Error('disk full'));
  draft.update({ title: 'Typed' });
  await draft.flush();
  expect(errors).toHaveLength(1);
  expect(draft.state).toMatchObject({ value: { title: 'Typed' }, error: errors[0] });
  database.write = write;
  await draft.flush();
  expect(draft.state.error).toBeUndefined();
  expect((await findRecord(database.sql, 'letters', 'l')).title).toBe('Typed');
});

test('sync does not overwrite an open editor, and its replaced text becomes one conflict copy', async () => {
  const { database, draft } = await openLetter();
  const stored = await findRecord(database.sql, 'letters', 'l');
  const remote = {
    ...stored,
    language: 'de',
    body: richTextOf('Remote'),
    writer: 'b',
    updatedAt: '2027-01-01T00:00:00.000Z',
  };
  await database.write(change => change.put('letters', [remote], { dirty: false }), 'sync');
  for (const patch of [
    { title: 'Mine' },
    { body: richTextOf('Local') },
    { body: richTextOf('Local, more') },
  ]) {
    draft.update(patch);
    await draft.flush();
    expect(plainText(draft.state.value.body)).not.toBe('Remote');
  }
  const all = (await database.sql.selectFrom('letters').select('data').execute()).map(row =>
    JSON.parse(row.data),
  );
  expect(all.map(({ body }) => plainText(body)).sort()).toEqual(['Local, more', 'Remote']);
  expect(all.find(({ id }) => id === 'l')).toMatchObject({ title: 'Mine', language: 'de' });
});

test("an action's change reaches an open editor without undoing what was just typed", async () => {
  const { database, draft } = await openLetter();
  draft.update({ title: 'Typed' });
  await database.write(change => change.update('letters', 'l', { language: 'fr' }));
  await draft.flush();
  expect(draft.state.value).toMatchObject({ title: 'Typed', language: 'fr' });
  expect(await findRecord(database.sql, 'letters', 'l')).toMatchObject({
    title: 'Typed',
    language: 'fr',
  });
});

test('a reload between typing and saving does not drop what sync brought', async () => {
  const { database, draft } = await openLetter();
  const stored = await findRecord(database.sql, 'letters', 'l');
  const remote = { ...stored, body: richTextOf('Remote'), writer: 'b' };
  await database.write(change => change.put('letters', [remote], { dirty: false }), 'sync');
  draft.update({ body: richTextOf('Local') });
  await draft.reload();
  await draft.flush();
  const rows = await database.sql.selectFrom('letters').select('data').execute();
  expect(rows.map(row => plainText(JSON.parse(row.data).body)).sort()).toEqual(['Local', 'Remote']);
  expect(plainText(draft.state.value.body)).toBe('Local');
});

test.each([
  ['another device', 'b', 'Local'],
  ['this device', 'device-a', undefined],
])('typing while %s deletes the record', async (_who, writer, expected) => {
  const { database, draft } = await openLetter();
  const stored = await findRecord(database.sql, 'letters', 'l');
  const deletion = { ...stored, deleted: true, writer };
  await database.write(change => change.put('letters', [deletion], { dirty: false }), 'sync');
  draft.update({ title: 'Local' });
  await draft.reload();
  await draft.flush();
  expect((await loadEdit(database.sql, 'letters', 'l'))?.value.title).toBe(expected);
});
