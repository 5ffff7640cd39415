import { testDatabase } from '../../testing/testDatabase';
import { loadEdit, removeWithUndo, saveEdit, updateWithDraft } from '../drafts';
import { findRecord } from '../records';
import {
  addSkills,
  copyMissingEntries,
  discardIfEmpty,
  duplicateEntry,
  editedEntries,
  moveEntry,
  resumeEntries,
  skillGroupNames,
} from './entries';
import { createResume, deleteResume, duplicateResume, listResumes } from './resumes';

let database, sql, clock, id;
const write = work => {
  clock += 1000;
  return database.write(work);
};
const titles = async (of = id) => (await editedEntries(sql, of)).map(({ value }) => value.title);
const entry = async title =>
  (await editedEntries(sql, id)).find(({ value }) => value.title === title).value;
const copy = () => write(change => duplicateResume(change, id, title => `Copy of ${title}`));

async function spoil(title) {
  const shown = await entry(title);
  await write(change =>
    saveEdit(change, 'entries', { shown, value: { ...shown, endDate: 'soon', location: 'Oslo' } }),
  );
}

beforeEach(async () => {
  clock = Date.parse('2027-01-01T00:00:00Z');
  database = await testDatabase({ now: () => clock });
  sql = database.sql;
  const resume = { title: 'Backend', photoUri: 'photo.jpg', sectionOrder: ['education'] };
  const jobs = ['A', 'B', 'C'].map(title => ({ section: 'experience', title }));
  id = await write(change => createResume(change, resume, jobs));
});

test('a duplicate has every entry under a new id, the photo, the tailoring and a new createdAt', async () => {
  const { id: hiddenId } = await entry('B');
  await write(change => updateWithDraft(change, 'entries', hiddenId, { hidden: true }));
  const copyId = await copy();
  expect(await findRecord(sql, 'resumes', copyId)).toMatchObject({
    title: 'Copy of Backend',
    photoUri: 'photo.jpg',
    sectionOrder: ['education'],
    createdAt: new Date(clock).toISOString(),
  });
  const [originals, copies] = [await resumeEntries(sql, id), await resumeEntries(sql, copyId)];
  expect(copies.map(({ title, hidden }) => [title, !!hidden])).toEqual([
    ['A', false],
    ['B', true],
    ['C', false],
  ]);
  expect(new Set([...originals, ...copies].map(each => each.id)).size).toBe(6);
});

test('the title of a copy is cut to 80 without splitting a character', async () => {
  await write(change => change.update('resumes', id, { title: `${'x'.repeat(71)}🇩🇪` }));
  expect((await findRecord(sql, 'resumes', await copy())).title).toBe(`Copy of ${'x'.repeat(71)}`);
});

test('a duplicate takes unfinished edits along', async () => {
  await spoil('B');
  const { shown } = await loadEdit(sql, 'resumes', id);
  const personal = { ...shown.personal, fullName: 'Ada', birthDate: 'May' };
  await write(change => saveEdit(change, 'resumes', { shown, value: { ...shown, personal } }));
  const copyId = await copy();
  expect((await loadEdit(sql, 'resumes', copyId)).value.personal).toEqual(personal);
  expect((await editedEntries(sql, copyId))[1]).toMatchObject({
    unfinished: true,
    value: { location: 'Oslo' },
    saved: { title: 'B' },
  });
});

test('editing an entry leaves its résumé unstamped, but dates and lifts its card', async () => {
  const before = await findRecord(sql, 'resumes', id);
  await copy();
  const { id: entryId } = await entry('A');
  await write(change => updateWithDraft(change, 'entries', entryId, { title: 'Z' }));
  expect(await findRecord(sql, 'resumes', id)).toEqual(before);
  expect((await listResumes(sql))[0]).toMatchObject({
    id,
    updatedAt: new Date(clock).toISOString(),
  });
});

test('moving an entry writes that entry alone', async () => {
  const last = await entry('C');
  await write(change => moveEntry(change, last, 1));
  expect(await titles()).toEqual(['A', 'C', 'B']);
  const written = await sql
    .selectFrom('entries')
    .select('id')
    .where('updatedAt', '=', new Date(clock).toISOString())
    .execute();
  expect(written).toEqual([{ id: last.id }]);
});

test('an unfinished entry can be moved, hidden, duplicated, deleted and brought back', async () => {
  await spoil('C');
  const spoilt = await entry('C');
  await write(change => moveEntry(change, spoilt, 0));
  await write(change => updateWithDraft(change, 'entries', spoilt.id, { hidden: true }));
  await write(change => duplicateEntry(change, spoilt));
  const before = await editedEntries(sql, id);
  expect(await titles()).toEqual(['C', 'C', 'A', 'B']);
  expect(before[0]).toMatchObject({
    unfinished: true,
    value: { location: 'Oslo' },
    saved: { hidden: true },
  });

  const undo = await write(change => removeWithUndo(change, 'entries', spoilt.id));
  expect(await titles()).toEqual(['C', 'A', 'B']);
  await write(undo);
  expect(await editedEntries(sql, id)).toEqual(before);
});

test('only an entry with nothing in it is discarded', async () => {
  const [a, b] = await resumeEntries(sql, id);
  await write(async change => {
    await updateWithDraft(change, 'entries', a.id, { title: ' ', current: true });
    await updateWithDraft(change, 'entries', b.id, { title: '', startDate: '2020' });
    for (const each of [a, b]) await discardIfEmpty(change, each.id);
  });
  expect(await titles()).toEqual(['', 'C']);
});

test('deleting marks only the résumé, and drops the unfinished edits of its entries', async () => {
  await spoil('A');
  const copyId = await copy();
  await write(change => deleteResume(change, id));
  expect((await listResumes(sql)).map(resume => resume.id)).toEqual([copyId]);
  expect((await editedEntries(sql, id)).map(({ unfinished }) => unfinished)).toEqual([
    false,
    false,
    false,
  ]);
  expect((await editedEntries(sql, copyId))[0].unfinished).toBe(true);
});

test('a skill is added once to each group', async () => {
  await write(change => addSkills(change, id, ['Go', 'SQL']));
  await write(change => addSkills(change, id, ['go', 'Rust']));
  await write(change => addSkills(change, id, ['SQL'], 'Data'));
  const skills = (await resumeEntries(sql, id)).filter(({ section }) => section === 'skill');
  expect(skills.map(({ title }) => title)).toEqual(['Go', 'SQL', 'Rust', 'SQL']);
  expect(await skillGroupNames(sql, id)).toEqual(['Data']);
});

test('a group that is spelled another way does not get a skill twice', async () => {
  await write(change => addSkills(change, id, ['SQL'], 'Data '));
  await write(change => addSkills(change, id, ['SQL', 'dbt'], 'data'));
  const skills = (await resumeEntries(sql, id)).filter(({ section }) => section === 'skill');
  expect(skills.map(({ title }) => title)).toEqual(['SQL', 'dbt']);
});

test('a move can be undone', async () => {
  const last = await entry('C');
  await write(await write(change => moveEntry(change, last, 0)));
  expect(await titles()).toEqual(['A', 'B', 'C']);
});

test('an entry that needs correcting is copied as it is seen, and marks both cards', async () => {
  const otherId = await write(change => createResume(change, { title: 'Other' }));
  await spoil('B');
  const marked = async () => (await listResumes(sql)).filter(({ unfinished }) => unfinished);
  expect(await marked()).toMatchObject([{ id }]);
  const originals = await editedEntries(sql, id);
  await write(change => copyMissingEntries(change, [originals[1]], otherId, 'experience'));
  const [copied] = await editedEntries(sql, otherId);
  expect(copied).toMatchObject({ unfinished: true, value: { endDate: 'soon', location: 'Oslo' } });
  expect(copied.saved.endDate).toBeUndefined();
  expect(await marked()).toHaveLength(2);
});

test('copying skips the skills and languages that are there, but no job', async () => {
  const entries = [
    { section: 'skill', title: 'ＳＱＬ' },
    { section: 'skill', title: 'SQL', group: 'Data' },
    { section: 'language', title: 'French' },
    { section: 'experience', title: 'A' },
  ];
  const otherId = await write(change => createResume(change, { title: 'Other' }, entries));
  await write(change => addSkills(change, id, ['sql']));
  const originals = await editedEntries(sql, otherId);
  const take = section => {
    const ofKind = originals.filter(({ value }) => value.section === section);
    return write(change => copyMissingEntries(change, ofKind, id, section));
  };
  const skipped = async () => [
    await take('skill'),
    await take('language'),
    await take('experience'),
  ];
  expect(await skipped()).toEqual([1, 0, 0]);
  expect(await skipped()).toEqual([2, 1, 0]);
  expect((await titles()).sort()).toEqual(['A', 'A', 'A', 'B', 'C', 'French', 'SQL', 'sql']);
});
