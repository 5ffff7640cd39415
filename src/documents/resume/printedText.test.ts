import fc from 'fast-check';
import { bullets, doc } from '../../testing/richText';
import { resumeDocument } from './resumeDocument';
import { records, textOf } from './testing/resumes';

const lines = (resume, entries = []) =>
  textOf(records(resume, entries)).split('\n').filter(Boolean);
const linksOf = personal =>
  [
    ...resumeDocument(...records({ personal }), 'en').parts[0].blocks[0].matchAll(/href="(.*?)"/g),
  ].map(([, href]) => href);

test.each([
  ['030 5550123 / 0171 5550124', ['0305550123', '01715550124']],
  ['030 / 5550123, 0171/5550124', ['0305550123', '01715550124']],
  ['+49 (0)3328 / 555012', ['+493328555012']],
  ['030 5550123 / 24', ['0305550123']],
  ['Mobile: (614) 555-0134 ext. 212', ['6145550134']],
  ['０９０－１２３４－５６７８', ['09012345678']],
  ['030 5550123 0171 5550124', []],
])('the phone field "%s" prints as typed and dials %j', (phone, numbers) => {
  expect(lines({ personal: { phone } })).toEqual([phone]);
  expect(linksOf({ phone })).toEqual(numbers.map(number => `tel:${number}`));
});

test('whatever is in the phone field prints whole', () => {
  const unit = fc.constantFrom(...'0123456789 /+()-x,');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), typed => {
      const { blocks } = resumeDocument(...records({ personal: { phone: typed } }), 'en').parts[0];
      expect(blocks.join('').replace(/<.*?>/g, '').trim()).toBe(typed.trim());
    }),
  );
});

test.each([
  ['Mastodon', 'john.doe', 'Mastodon: john.doe', []],
  ['Instagram', 'anna.li', 'Instagram: anna.li', []],
  ['Portfolio', 'anna.li', 'Portfolio: anna.li', ['https://anna.li']],
  ['LinkedIn', 'de.linkedin.com/in/jo', 'de.linkedin.com/in/jo', ['https://de.linkedin.com/in/jo']],
  [
    'Stack Overflow',
    'stackoverflow.com/u/1',
    'stackoverflow.com/u/1',
    ['https://stackoverflow.com/u/1'],
  ],
  ['Blog', 'example.com/blog', 'Blog: example.com/blog', ['https://example.com/blog']],
])('the profile %s, %s prints as "%s"', (label, url, text, links) => {
  const personal = { links: [{ label, url }] };
  expect(lines({ personal })).toEqual([text]);
  expect(linksOf(personal)).toEqual(links);
});

test.each(['experience', 'project', 'certification'])(
  'in %s, an end date that does not print leaves the other dates as months',
  section => {
    const printed = endDate =>
      lines({}, [
        { section, title: 'A', startDate: '2022-01-01', endDate, current: true },
        { section, title: 'B', startDate: '2018-03-01', endDate: '2020-02-29' },
      ]);
    expect(printed('2023-05-17')).toEqual(printed(undefined));
    expect(printed('2023-05-17').join()).toContain('B — Mar 2018');
  },
);

test('a hidden city does not come back as its region or country', () => {
  const hiding = personal => lines({ personal, hiddenFields: ['city'] });
  expect(hiding({ city: 'Berlin', region: 'berlin ', country: 'Germany' })).toEqual(['Germany']);
  expect(hiding({ city: 'Singapore', country: 'Singapore' })).toEqual([]);
  expect(hiding({ city: 'Munich', region: 'Bavaria' })).toEqual(['Bavaria']);
});

test.each([
  ['a', 1, ['a. x', 'b. y']],
  ['A', 26, ['Z. x', 'AA. y']],
  ['i', 3, ['iii. x', 'iv. y']],
  ['I', 0, ['0. x', 'I. y']],
])('plain text counts a list of type %s from %i as the page does', (type, start, items) => {
  const description = doc({ ...bullets('x', 'y'), type: 'orderedList', attrs: { type, start } });
  expect(lines({}, [{ title: 'A', description }]).slice(2)).toEqual(items);
});

test('jobs and courses lead with their organisation, beside the place that its roles share', () => {
  expect(
    lines({}, [
      { title: 'Lead', organisation: 'Acme', location: 'Leeds' },
      { title: 'Clerk', organisation: 'Acme', location: 'Leeds' },
      { title: 'Cook', organisation: 'Bolt', location: 'York' },
      { title: 'Waiter', organisation: 'Bolt', location: 'Hull' },
      { section: 'education', title: 'BA', organisation: 'Poly', location: 'Bath' },
    ]).join('|'),
  ).toBe('Experience|Acme · Leeds|Lead|Clerk|Bolt|Cook|York|Waiter|Hull|Education|Poly · Bath|BA');
});
