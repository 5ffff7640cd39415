import { records, textOf } from '../../documents/resume/testing/resumes';
import { sectionsOf } from '../../domain/resume/sections';
import { plainText } from '../../domain/richText/richText';
import { bullets, doc } from '../../testing/richText';
import { testDatabase } from '../../testing/testDatabase';
import { findLive } from '../records';
import { addSkills, copyMissingEntries, editedEntries, resumeEntries } from './entries';
import { createResume, duplicateResume } from './resumes';
import { moveToSection, removeBullet, removeSection } from './sections';

const addedSections = {
  'experience.2': { heading: 'Teaching', position: 0 },
  award: { position: 2 },
};
const hiddenBullets = [{ after: 1, depth: 0, text: doc(bullets('Secret')) }];
let database, id, job;

const write = work => database.write(work);
const stored = async (resumeId = id) => [
  await findLive(database.sql, 'resumes', resumeId),
  await resumeEntries(database.sql, resumeId),
];
const printed = async (resumeId?) => textOf(await stored(resumeId)).replace(/\n+/g, '|');

beforeEach(async () => {
  database = await testDatabase();
  id = await write(change =>
    createResume(change, { title: 'T', addedSections }, [
      {
        section: 'experience',
        title: 'Clerk',
        location: 'Leeds',
        description: doc(bullets('A', 'B')),
        hiddenBullets,
      },
      { section: 'experience.2', title: 'Tutor' },
      { section: 'award', title: 'Medal' },
    ]),
  );
  job = (await stored())[1][0].id;
});

const WHOLE = 'Teaching|Tutor|Experience|Clerk|Leeds|• A|• B|Awards|Medal';

test('a duplicate has the added sections and the hidden bullets', async () => {
  const copyId = await write(change => duplicateResume(change, id, () => 'Copy'));
  expect([await printed(), await printed(copyId)]).toEqual([WHOLE, WHOLE]);
  expect((await stored(copyId))[1][0].hiddenBullets).toEqual(hiddenBullets);
});

test('a moved entry keeps the fields that its new section does not print', async () => {
  const undo = await write(change => moveToSection(change, job, 'award'));
  expect(await printed()).toBe('Teaching|Tutor|Awards|Medal|Clerk|• A|• B');
  await write(undo);
  expect(await printed()).toBe(WHOLE);
});

test('a deleted section takes its entries along, and comes back in its place', async () => {
  const undo = await write(change => removeSection(change, id, 'experience.2'));
  expect(await printed()).toBe(WHOLE.replace('Teaching|Tutor|', ''));
  expect(sectionsOf(...(await stored()))).toHaveLength(7);
  await write(undo);
  expect(await printed()).toBe(WHOLE);
});

test('a deleted bullet comes back without undoing what was written since', async () => {
  const undo = await write(change => removeBullet(change, job, 0));
  await write(change => change.update('entries', job, { description: doc(bullets('B', 'C')) }));
  await write(undo);
  const [entry] = (await stored())[1];
  expect([plainText(entry.description), entry.hiddenBullets]).toEqual(['A\nB\nC', hiddenBullets]);
});

test('entries are copied, and skills added, into the section that asked', async () => {
  const otherId = await write(change => createResume(change, { title: 'Other' }));
  const [clerk] = await editedEntries(database.sql, id);
  await write(async change => {
    await copyMissingEntries(change, [clerk], otherId, 'experience.9');
    await addSkills(change, otherId, ['Go']);
    await addSkills(change, otherId, ['Go'], undefined, 'skill.2');
  });
  const entries = (await stored(otherId))[1];
  expect(entries.map(({ section }) => section).sort()).toEqual([
    'experience.9',
    'skill',
    'skill.2',
  ]);
  expect(entries.find(({ title }) => title === 'Clerk').hiddenBullets).toEqual(hiddenBullets);
});

test.each([
  ['10.1000/182', 'DOI: 10.1000/182'],
  ['https://doi.org/10.1000/182', 'https://doi.org/10.1000/182'],
])('the DOI %s prints as %s', (doi, text) => {
  expect(textOf(records({}, [{ section: 'publication', title: 'A', doi }]))).toBe(
    `Publications\nA\n${text}`,
  );
});
