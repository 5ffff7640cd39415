import fc from 'fast-check';
import { CONTENT, TIME } from '../../sync/testing/contents';
import { KINDS } from './kinds';
import { parseWireRecord } from './wire';

test('nulls and empty texts read as absent, except in unknown fields', () => {
  const personal = { fullName: null, birthDate: '', links: [{ label: null, url: 'example.org' }] };
  const { record } = parseWireRecord('resumes', {
    ...CONTENT.resumes('r'),
    photoUri: null,
    personal,
    future: null,
  });
  expect(record).toMatchObject({
    future: null,
    personal: { fullName: '', links: [{ label: '' }] },
  });
  expect([record.photoUri, record.personal.birthDate]).toEqual([undefined, undefined]);
});

test('a missing updatedAt comes from the parent or the record, never from the clock', () => {
  expect(parseWireRecord('entries', CONTENT.entries('e'), TIME).record.updatedAt).toBe(TIME);
  expect(parseWireRecord('statusEvents', CONTENT.statusEvents('s')).record.updatedAt).toBe(TIME);
  expect(parseWireRecord('letters', CONTENT.letters('l')).problem.field).toBe('updatedAt');
});

test.each([
  [{ title: null }, 'title'],
  [{ createdAt: 'yesterday' }, 'createdAt'],
  [{ photoUri: '../install/id' }, 'photoUri'],
  [{ personal: { links: [null] } }, 'personal.links.0'],
])('%j is refused for %s', (fields, field) => {
  expect(parseWireRecord('resumes', { ...CONTENT.resumes('r'), ...fields }).problem.field).toBe(
    field,
  );
});

test('any value in any field gives a problem, or a record that reads back the same', () => {
  const names = [
    'id',
    'updatedAt',
    'seen',
    'personal',
    'body',
    'level',
    'at',
    'startDate',
    'appliedAt',
    'logoUri',
  ];
  const values = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom('0000-01-01T00:00:00+23:59', '2027-01-01T00:00', '9999-12-31T23:59:59-23:59'),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...KINDS),
      fc.constantFrom(...names),
      values,
      (kind, name, value) => {
        const { record, problem } = parseWireRecord(kind, {
          ...CONTENT[kind]('x'),
          updatedAt: TIME,
          [name]: value,
        });
        expect(problem ? problem.message : parseWireRecord(kind, record).record).toEqual(
          record ?? expect.stringMatching(/^validation\./),
        );
      },
    ),
    { numRuns: 3000 },
  );
});

test.each([
  '2027-01-01T01:00:00+0100',
  '2027-01-01T01:00:00.0+01',
  '2027-01-01 00:00:00',
  '2026-12-31T19:00:00-05:00',
])('%s is a time', at => {
  expect(parseWireRecord('statusEvents', { ...CONTENT.statusEvents('s'), at }).record.at).toBe(
    TIME,
  );
});
