import { exportJsonResume } from '../../documents/jsonResume/exportJsonResume';
import { visibleText } from '../../documents/resume/japanese/form';
import { resumeDocument } from '../../documents/resume/resumeDocument';
import { records } from '../../documents/resume/testing/resumes';
import { visibleResume } from '../../documents/resume/visible';
import { entrySchema, SECTION_KINDS } from '../../domain/records/entry';
import { fieldErrors } from '../../domain/records/kinds';
import { isJapaneseForm } from '../../domain/resume/format';
import { SECTION_TABLE } from '../../domain/resume/sectionTable';
import { importJsonResume } from '../../importers/jsonResume/importJsonResume';
import { reviewed, startReview } from '../../importers/resume/review/review';
import { bullets, doc } from '../../testing/richText';
import { testDatabase } from '../../testing/testDatabase';
import { resumeEntries } from './entries';
import { createResume } from './resumes';

const BY_KEYBOARD = { url: 'https://example.com/zebra', email: 'zebra@example.com' };

/** A value of the field's kind, and what must then be on the page. */
function sample({ name, kind, keyboard, choices }) {
  if (kind === 'toggle') return [true, name === 'current' ? 'Present' : 'expected'];
  if (kind === 'date') return ['2011-06', 'Jun 2011'];
  if (kind === 'choice') return [choices[1].value, ''];
  if (kind === 'list') return [['zebra', 'yak'], 'zebra, yak'];
  if (kind === 'rich') return [doc('Intro', bullets('zebra')), 'zebra'];
  return [BY_KEYBOARD[keyboard] ?? 'zebra', 'zebra'];
}

const textOf = ([resume, entries]) => visibleText(visibleResume(resume, entries, 'en'));

const rows = SECTION_KINDS.flatMap(kind =>
  SECTION_TABLE[kind].fields.map(field => [kind, field.name, field]),
);

let database;
beforeAll(async () => {
  database = await testDatabase();
});

test.each(rows)(
  'in %s, the field %s saves, prints, exports and imports',
  async (section, name, field) => {
    const [value, printed] = sample(field);
    const bare = {
      section,
      title: 'Bare',
      current: false,
      ...(name === 'endExpected' && { endDate: '2030' }),
      ...(name === 'current' && { startDate: '2010' }),
    };
    expect(Object.keys(entrySchema.shape)).toContain(name);
    const id = await database.write(change =>
      createResume(change, { title: 'T' }, [{ ...bare, [name]: value }]),
    );
    const [stored] = await resumeEntries(database.sql, id);
    expect(stored[name]).toEqual(value);

    const format = isJapaneseForm(field.print) ? field.print : undefined;
    const [before, after] = [bare, stored].map(entry =>
      records({ language: 'en', format }, [entry]),
    );
    const pages = ([resume, entries]) =>
      resumeDocument(resume, entries, 'en').parts[0].blocks.join('');
    expect(pages(after)).not.toBe(pages(before));
    expect(pages(after)).toContain(printed);
    // An address may print as the link of a name, which plain text cannot show.
    if (field.keyboard !== 'url') expect(textOf(after)).not.toBe(textOf(before));

    const imported = importJsonResume(JSON.parse(exportJsonResume(...after, 'en')));
    expect([imported.leftovers, imported.remarks]).toEqual([[], []]);
    const { entries } = reviewed(startReview(imported, 'en'));
    expect(entries).toMatchObject([{ section, [name]: value }]);
  },
);

test('every field of an entry that holds its words is in some section’s table', () => {
  const inTables = new Set(rows.map(([, name]) => name));
  const loose = Object.keys(entrySchema.shape).filter(
    name =>
      !inTables.has(name) &&
      !fieldErrors('entries', records({}, [{ [name]: 'zebra' }])[1][0])[name],
  );
  expect(loose.filter(name => !/^(id|resumeId|section|writer|updatedAt)$/.test(name))).toEqual([]);
});
