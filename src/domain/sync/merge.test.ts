import fc from 'fast-check';
import { CONTENT, TIME } from '../../sync/testing/contents';
import { merge } from './merge';
import { KINDS, SCHEMAS } from '../records/kinds';
import { plainText } from '../richText/richText';
import { isSameVersion, nextVersion } from './stamp';

const version = (kind, text, writer, seconds, more = {}) =>
  SCHEMAS[kind].parse({
    ...CONTENT[kind]('x', text),
    writer,
    updatedAt: new Date(Date.parse(TIME) + seconds * 1000).toISOString(),
    ...more,
  });

test('the order of two versions does not matter, and their copies are valid records', () => {
  const made = fc.tuple(
    fc.constantFrom('', 'One', 'Two \ud800'),
    fc.constantFrom('', 'a', 'b'),
    fc.nat(2),
    fc.record({ deleted: fc.boolean() }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...KINDS), made, made, (kind, first, second) => {
      const [one, other] = [version(kind, ...first), version(kind, ...second)];
      fc.pre(!isSameVersion(one, other));
      const merged = merge(kind, one, other);
      expect(merge(kind, other, one)).toEqual(merged);
      for (const copy of merged.copies)
        expect(SCHEMAS[copy.kind].parse(copy.record)).toEqual(copy.record);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['letters', 'letters', 'body'],
  ['templates', 'templates', 'body'],
  ['entries', 'entries', 'description'],
  ['resumes', 'letters', 'summary'],
  ['applications', 'letters', 'notes'],
])('losing prose in %s is kept in %s', (kind, copyKind, field) => {
  const winner = version(kind, 'Won', 'a', 2);
  const merged = merge(kind, winner, version(kind, 'Lost', 'b', 1));
  expect(merged).toMatchObject({
    winner,
    copies: [{ kind: copyKind, record: { conflictOf: { id: 'x', field } } }],
  });
  const { record } = merged.copies[0];
  expect(plainText(record.body ?? record.description)).toBe('Lost');
  expect(record.hidden).toBe(kind === 'entries' || undefined);
});

test('a losing 志望の動機 or 自己PR is kept as a letter that version 1.0.0 accepts', () => {
  const winner = version('resumes', 'Same', 'a', 2, { requests: '特になし' });
  const texts = { motivation: '志望', requests: '特になし', selfPromotion: '強み' };
  const { copies } = merge('resumes', winner, version('resumes', 'Same', 'b', 1, texts));
  expect(
    copies.map(({ record }) => [record.title, plainText(record.body), record.conflictOf.field]),
  ).toEqual([
    [`${winner.title} – 志望の動機`, '志望', 'notes'],
    [`${winner.title} – 自己PR`, '強み', 'notes'],
  ]);
});

test('no copy is made of prose that the winner has seen or shares, or that was deleted', () => {
  const loser = version('letters', 'Old', 'a', 1);
  const copies = (one, other) => merge('letters', one, other).copies.length;
  const successor = version(
    'letters',
    'New',
    'b',
    0,
    nextVersion(loser, { writer: 'b', now: () => 0 }),
  );
  expect(copies(loser, successor)).toBe(0);
  expect(copies(loser, version('letters', 'Old', 'b', 2))).toBe(0);
  expect(copies({ ...loser, deleted: true }, version('letters', 'New', 'b', 2))).toBe(0);
  expect(copies(loser, version('letters', 'Old', 'b', 2, { deleted: true }))).toBe(1);
});

test('of two texts with one stamp, the stored one stays and the other is kept', () => {
  const [stored, incoming] = ['Stored', 'Edited in the file'].map(text =>
    version('letters', text, '', 1),
  );
  expect(merge('letters', stored, incoming)).toMatchObject({
    winner: stored,
    copies: [{ record: { body: incoming.body } }],
  });
});
