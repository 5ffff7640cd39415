import fc from 'fast-check';
import { parseTypedDate } from '../domain/dates/typedDate';
import { fieldAt, withField } from '../domain/records/finished';
import { richTextOf } from '../domain/richText/richText';
import { testDatabase } from '../testing/testDatabase';
import { draftedIds } from './drafts';
import { OpenDraft } from './openDraft';
import { findRecord } from './records';
import { newApplication } from './repositories/applications';
import { newResume } from './repositories/resumes';
import { newTemplate, templateCards } from './repositories/templates';

const RECORDS = {
  resumes: newResume({ title: 'Senior', personal: { birthDate: '1990-11-03' } }, 0),
  entries: {
    resumeId: 'r',
    section: 'experience',
    order: 1,
    title: 'Lead',
    current: false,
    startDate: '2018-06',
  },
  templates: newTemplate({ name: 'Table', body: richTextOf('Dear') }),
  applications: { ...newApplication(0), company: 'Acme', role: 'Lead', appliedAt: '2026-01-05' },
};

let database;
let count = 0;
beforeEach(async () => {
  database = await testDatabase();
});

async function open(kind, id, first?) {
  const draft = new OpenDraft(database, kind, id, {
    first,
    onError(error) {
      throw error;
    },
    onOpen() {},
    onClose() {},
  });
  const close = draft.subscribe(() => {});
  await draft.flush();
  return Object.assign(draft, { close });
}

async function openStored(kind) {
  const id = `record-${++count}`;
  await database.write(change => change.save(kind, { ...RECORDS[kind], id }));
  return { id, draft: await open(kind, id) };
}

const stored = (kind, id) => findRecord(database.sql, kind, id);
const isMarked = async (kind, id) => (await draftedIds(database.sql, kind)).has(id);

const readDate = text => parseTypedDate(text, 'MM/dd/yyyy');
const readName = text => (text.trim() ? text : undefined);
const dates = fc.oneof(
  fc.constantFrom('4/31/2018', '6/31/2018', '2019-2021', '31.02.1990', '2021-03-18', 'March 2019'),
  fc
    .tuple(fc.nat(13), fc.nat(32), fc.integer({ min: 1990, max: 2030 }))
    .map(parts => parts.join('/')),
);
const names = fc.string({ unit: fc.constantFrom(...'Tab 履'), maxLength: 6 });

test.each([
  ['entries', 'startDate', dates, readDate, 'location'],
  ['resumes', 'personal.birthDate', dates, readDate, 'personal.fullName'],
  ['applications', 'appliedAt', dates, readDate, 'notes'],
  ['resumes', 'title', names, readName, 'targetPosition'],
  ['templates', 'name', names, readName, 'category'],
  ['applications', 'company', names, readName, 'notes'],
])(
  'in %s, %s typed key by key with pauses and restarts is stored only as finished',
  (kind, path, texts, read, other) =>
    fc.assert(
      fc.asyncProperty(
        texts,
        fc.infiniteStream(fc.constantFrom('none', 'pause', 'restart', 'otherEdit')),
        async (text, events) => {
          let { id, draft } = await openStored(kind);
          const before = fieldAt(RECORDS[kind], path);
          const erasing = [...before].map((_, keys) => before.slice(0, -keys - 1));
          const typing = [...text].map((_, keys) => text.slice(0, keys + 1));
          for (const [key, typed] of [...erasing, ...typing].entries()) {
            draft.type(path, typed);
            const event = events.next().value;
            if (event === 'otherEdit') draft.update(value => withField(value, other, `Key ${key}`));
            if (event !== 'none') await draft.flush();
            if (event === 'restart') {
              draft.close();
              draft = await open(kind, id);
              expect(draft.errorsOf(draft.state)).toHaveProperty([path]);
            }
            expect(fieldAt(draft.state.value, path)).toBe(typed);
            expect(fieldAt(draft.finishedOf(draft.state), path)).toBe(before);
            const record = await stored(kind, id);
            expect(fieldAt(record, path)).toBe(before);
            if (event === 'otherEdit') expect(fieldAt(record, other)).toBe(`Key ${key}`);
          }
          draft.finish(path, value => withField(value, path, read(text) ?? text));
          await draft.flush();
          draft.close();
          expect(fieldAt(await stored(kind, id), path)).toBe(read(text) ?? before);
          expect(await isMarked(kind, id)).toBe(read(text) === undefined);
        },
      ),
      { numRuns: 25 },
    ),
);

test('start, end and current are held back together, and nothing else is', async () => {
  const { id, draft } = await openStored('entries');
  draft.update({ startDate: '2022', endDate: '2020', organisation: 'Acme' });
  await draft.flush();
  const record = await stored('entries', id);
  expect([record.startDate, record.endDate, record.organisation]).toEqual([
    '2018-06',
    undefined,
    'Acme',
  ]);
  draft.update({ current: true });
  await draft.flush();
  expect(await stored('entries', id)).toMatchObject({ startDate: '2022', current: true });
});

test('a template without its name keeps the old one, takes new text, and is marked', async () => {
  const { id, draft } = await openStored('templates');
  const body = richTextOf('Changed');
  draft.update({ name: '', body });
  await draft.flush();
  expect(await stored('templates', id)).toMatchObject({ name: 'Table', body });
  expect(await templateCards(database, {})).toMatchObject([{ name: 'Table', unfinished: true }]);
});

describe('a new record', () => {
  const openNew = (kind, fields = {}) =>
    open(kind, 'new', { ...RECORDS[kind], ...fields, id: 'new' });

  test.each(Object.keys(RECORDS))(
    'among the %s is not stored until it is changed or kept',
    async kind => {
      const draft = await openNew(kind);
      draft.update(value => value);
      draft.finish('title');
      await draft.flush();
      expect([await stored(kind, 'new'), await isMarked(kind, 'new')]).toEqual([undefined, false]);
      await draft.keep();
      expect(await stored(kind, 'new')).toMatchObject(RECORDS[kind]);
    },
  );

  test('keeps its first name while another is being typed', async () => {
    const draft = await openNew('resumes');
    draft.type('title', 'Ber');
    await draft.flush();
    expect([(await stored('resumes', 'new')).title, await isMarked('resumes', 'new')]).toEqual([
      'Senior',
      true,
    ]);
  });

  test('stays a draft until its required fields are finished, and goes when they are erased', async () => {
    const draft = await openNew('applications', { role: '' });
    draft.type('role', 'Eng');
    await draft.flush();
    expect([await stored('applications', 'new'), await isMarked('applications', 'new')]).toEqual([
      undefined,
      true,
    ]);
    draft.type('role', '');
    await draft.flush();
    expect(await isMarked('applications', 'new')).toBe(false);
  });

  test('is no entry while it has only half a date', async () => {
    const draft = await openNew('entries', { title: '', startDate: undefined });
    draft.type('startDate', '2019');
    await draft.flush();
    expect([await stored('entries', 'new'), await isMarked('entries', 'new')]).toEqual([
      undefined,
      true,
    ]);
  });
});
