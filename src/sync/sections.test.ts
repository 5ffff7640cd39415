import fc from 'fast-check';
import { z } from 'zod';
import { StandIn } from '../api/standIn';
import { findLive } from '../db/records';
import { resumeEntries } from '../db/repositories/entries';
import { createResume } from '../db/repositories/resumes';
import { textOf } from '../documents/resume/testing/resumes';
import { toggleHidden } from '../domain/resume/arrangeLines';
import { descriptionLines, storedLines, wholeDescription } from '../domain/resume/descriptionLines';
import { withOrder, withSection } from '../domain/resume/sections';
import { plainText } from '../domain/richText/richText';
import { tidyRichText } from '../domain/richText/tidyRichText';
import { TIME } from './testing/contents';
import { bullets, doc } from '../testing/richText';
import { signedInDevice } from './testing/device';

const hiding = (index, ...texts) =>
  storedLines(toggleHidden(descriptionLines({ description: doc(bullets(...texts)) }), index).lines);

let a, b, resumeId, jobId;

async function syncAll() {
  const reports = [];
  for (const device of [a, b, a, b]) reports.push(await device.sync());
  return reports;
}
const update = ({ database }, kind, id, fields) =>
  database.write(change => change.update(kind, id, fields));
const entriesOn = ({ database }) => resumeEntries(database.sql, resumeId);
const printedOn = async device =>
  textOf([await findLive(device.database.sql, 'resumes', resumeId), await entriesOn(device)]);

beforeEach(async () => {
  const server = new StandIn();
  server.addUser('ada', 'password');
  let time = Date.parse(TIME);
  server.now = () => (time += 10);
  a = await signedInDevice(server, { writer: 'a', now: server.now });
  b = await signedInDevice(server, { writer: 'b', now: server.now });
  const job = { section: 'experience', title: 'Clerk', description: doc(bullets('A', 'B')) };
  resumeId = await a.database.write(change => createResume(change, { title: 'T' }, [job]));
  jobId = (await entriesOn(a))[0].id;
  await syncAll();
});

describe('a conflict', () => {
  test('keeps a new bullet that was hidden before it lost, and does not print it', async () => {
    await update(a, 'entries', jobId, { description: doc(bullets('A', 'B', 'Secret')) });
    await update(a, 'entries', jobId, hiding(2, 'A', 'B', 'Secret'));
    await update(b, 'entries', jobId, { title: 'Head clerk' });
    await syncAll();
    const copies = (await entriesOn(b)).filter(entry => entry.conflictOf);
    expect(copies.map(copy => plainText(wholeDescription(copy)))).toEqual(['A\nB\nSecret']);
    expect(await printedOn(b)).not.toContain('Secret');
  });

  test('makes no copy where the two only hid different bullets', async () => {
    await update(a, 'entries', jobId, hiding(0, 'A', 'B'));
    await update(b, 'entries', jobId, hiding(1, 'A', 'B'));
    await syncAll();
    expect(await entriesOn(a)).toHaveLength(1);
  });

  test('keeps the entries of a section whose résumé lost, and names its heading', async () => {
    await update(a, 'resumes', resumeId, withSection({}, 'ownList.x', { heading: 'Clubs' }));
    await a.database.write(change =>
      change.save('entries', { id: 'e', resumeId, section: 'ownList.x', order: 1, title: 'Chess' }),
    );
    await update(b, 'resumes', resumeId, { theme: 'pink' });
    const reports = await syncAll();
    expect(await printedOn(b)).toContain('Additional information\n• Chess');
    expect(reports.flatMap(({ lost }) => lost)).toMatchObject([{ texts: ['Clubs'] }]);
  });
});

describe('version 1.0.0', () => {
  // It keeps fields that it does not know, and refuses a record with any other section in these.
  const section = z.enum([
    'experience',
    'education',
    'skill',
    'language',
    'project',
    'certification',
  ]);
  const entrySchema = z.looseObject({ section });
  const resumeSchema = z.looseObject({
    hiddenSections: z.array(section).optional(),
    sectionOrder: z.array(section).optional(),
    headings: z.partialRecord(z.enum([...section.options, 'summary']), z.string()).optional(),
  });

  test('reads a résumé whatever is done to its sections', () => {
    const id = fc.constantFrom('skill', 'education', 'award', 'skill.2', 'ownText.1');
    const step = fc.oneof(
      fc.tuple(id, fc.boolean()).map(
        ([own, hidden]) =>
          resume =>
            withSection(resume, own, { hidden, heading: 'H' }),
      ),
      fc.uniqueArray(id).map(order => resume => withOrder(resume, order)),
    );
    fc.assert(
      fc.property(fc.array(step), steps => {
        const resume = steps.reduce((before, change) => ({ ...before, ...change(before) }), {});
        expect(resumeSchema.parse(resume)).toEqual(resume);
      }),
    );
  });

  test('finds no hidden bullet in the description that it prints, and keeps it through an edit', async () => {
    await update(a, 'entries', jobId, hiding(1, 'A', 'Secret', 'B'));
    await syncAll();
    const received = entrySchema.parse((await entriesOn(b))[0]);
    expect(JSON.stringify(received.description)).not.toContain('Secret');

    // Its editor rewrites the whole description, without any attribute that it does not know.
    const description = tidyRichText(doc(...received.description.content, 'Added'));
    await b.database.write(change => change.save('entries', { ...received, description }));
    await syncAll();
    expect(plainText(wholeDescription((await entriesOn(a))[0]))).toBe('A\nSecret\nB\nAdded');
    expect(await printedOn(a)).not.toContain('Secret');
  });
});
