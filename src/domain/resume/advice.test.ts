import { richTextOf } from '../richText/richText';
import { review } from './advice';

const personal = { fullName: 'Ada', email: 'ada@example.com', summary: richTextOf('Analyst') };
const job = {
  section: 'experience',
  title: 'Lead',
  startDate: '2020',
  description: richTextOf('Led'),
};
const others = [
  { section: 'education', title: '', organisation: 'TU' },
  { section: 'skill', title: 'Go' },
];

const judge = ({ resume = {}, entries = [job, ...others], pages }) =>
  review(
    { personal, ...resume },
    entries.map(({ unfinished = false, ...value }) => ({ value, unfinished })),
    '2027-03-18',
    pages,
  );
const kinds = input => judge(input).advice.map(({ kind }) => kind);

test('an empty résumé is at nothing and a full one has no advice', () => {
  expect(judge({ resume: { personal: {} }, entries: [] }).done).toBe(0);
  expect(judge({})).toEqual({ done: 1, advice: [] });
});

test('a job without dates or description is named with its fields', () => {
  const bare = { section: 'experience', title: 'Lead', description: richTextOf(' ') };
  const { advice, done } = judge({ entries: [bare, ...others] });
  expect(advice.map(({ field }) => field)).toEqual(['startDate', 'description']);
  expect(done).toBeLessThan(1);
});

test.each([
  ['2027', []],
  ['2027-03', []],
  ['2027-03-18', []],
  ['2027-03-17', ['expired']],
  ['2026', ['expired']],
])('a certificate that is valid until %s', (endDate, expected) => {
  const certificate = { section: 'certification', title: 'CKA', endDate };
  expect(kinds({ entries: [job, ...others, certificate] })).toEqual(expected);
});

test('hidden parts neither count nor draw advice', () => {
  expect(kinds({ resume: { hiddenFields: ['email', 'summary'] } })).toEqual(['contact']);
  expect(kinds({ entries: [job, ...others, { section: 'experience', hidden: true }] })).toEqual([]);
  expect(kinds({ resume: { hiddenSections: ['skill'] }, entries: [job, others[0]] })).toEqual([]);
});

test('an email address that cannot be written to is pointed out', () => {
  expect(kinds({ resume: { personal: { ...personal, email: 'ada@example' } } })).toEqual(['email']);
});

test('only a later page can be too short', () => {
  expect(kinds({ pages: { pageCount: 2, lastPageLines: 5 } })).toEqual(['fitOnePage']);
  expect(kinds({ pages: { pageCount: 3, lastPageLines: 2 } })).toEqual(['lastPage']);
  expect(
    kinds({ resume: { fitOnePage: true }, pages: { pageCount: 2, lastPageLines: 2 } }),
  ).toEqual(['lastPage']);
  expect(kinds({ pages: { pageCount: 2, lastPageLines: 12 } })).toEqual([]);
  expect(kinds({ pages: { pageCount: 1, lastPageLines: 2 } })).toEqual([]);
});

test('an entry with an error comes before all other advice', () => {
  const entries = [{ ...job, unfinished: true }];
  expect(kinds({ resume: { personal: {} }, entries }).slice(0, 3)).toEqual([
    'unfinished',
    'name',
    'contact',
  ]);
});

test.each([
  [{ resume: { wrong: ['personal.birthDate'] } }, ['wrongField']],
  [
    {
      resume: { hiddenFields: ['fullName'], hiddenSections: ['experience', 'education', 'skill'] },
    },
    ['allHidden', 'nameHidden'],
  ],
  [{ entries: [{ ...job, hidden: true }] }, ['allHidden', 'experience', 'education', 'skill']],
])('a résumé with %j is not ready to send', (input, expected) => {
  expect(kinds(input)).toEqual(expected);
  expect(judge(input).done).toBeLessThan(1);
});

test('a 履歴書 is judged by its own boxes, and its second sheet is not too short', () => {
  const entries = [{ ...job, description: undefined }, others[0]];
  const pages = { pageCount: 2, lastPageLines: 5 };
  expect(kinds({ resume: { format: 'rirekisho' }, entries, pages })).toEqual([
    'birthDate',
    'motivation',
  ]);
});
