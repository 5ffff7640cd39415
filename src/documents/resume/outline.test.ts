import fc from 'fast-check';
import { RESUME_THEMES } from '../../domain/records/resume';
import { bullets, doc, marked, p } from '../../testing/richText';
import { resumeDocument } from './resumeDocument';
import { arbitraryResume, WORD } from './testing/arbitraryResume';
import { german, records, textOf } from './testing/resumes';

const lines = (resume, entries = []) =>
  textOf(records(resume, entries)).split('\n').filter(Boolean);
const markupOf = (resume, entries = []) =>
  resumeDocument(...records(resume, entries), 'en').parts[0].blocks.join('');

describe('dates', () => {
  const printed = (language, entry) =>
    lines({ language }, [{ title: 'A', ...entry }])[1].replace('A — ', '');

  test.each([
    ['en', '2023 – Present', 'Mar 2019 – 18 Nov 2021'],
    ['de', '2023 – heute', '03/2019 – 18.11.2021'],
    ['es', '2023 – actualidad', 'mar 2019 – 18 nov 2021'],
    ['fr', '2023 – aujourd’hui', 'mars 2019 – 18 nov. 2021'],
    ['pt', '2023 – atual', '03/2019 – 18/11/2021'],
    ['ja', '2023年〜現在', '2019年3月〜2021年11月18日'],
    ['zh', '2023年 – 至今', '2019年3月 – 2021年11月18日'],
  ])('follow the conventions of %s and invent no month', (language, current, range) => {
    expect(printed(language, { startDate: '2023', endDate: '2024', current: true })).toBe(current);
    expect(printed(language, { startDate: '2019-03', endDate: '2021-11-18' })).toBe(range);
  });

  test('whole months given as days print as months, unless a day is meant somewhere', () => {
    expect(printed('en', { startDate: '2018-03-01', endDate: '2020-02-29' })).toBe(
      'Mar 2018 – Feb 2020',
    );
    expect(printed('en', { startDate: '2018-03-01', endDate: '2020-02-28' })).toBe(
      '1 Mar 2018 – 28 Feb 2020',
    );
  });

  test('an expected end is shown in place of "Present"', () => {
    const course = {
      section: 'education',
      startDate: '2024',
      endDate: '2027-06',
      current: true,
      endExpected: true,
    };
    expect(printed('en', course)).toBe('2024 – Jun 2027 (expected)');
    expect(printed('ja', course)).toBe('2024年〜2027年6月（卒業見込み）');
  });

  test.each(RESUME_THEMES)('a draft’s half-typed dates print as typed in %s', theme => {
    const markup = markupOf({ theme, personal: { birthDate: '31.02.' } }, [
      { startDate: '13/20', endDate: '2021-13' },
    ]);
    expect(markup).toContain('13/20 – 2021-13');
    expect(markup).toContain('31.02.');
  });
});

test('consecutive roles at one employer share its heading; a later return does not', () => {
  expect(
    lines({}, [
      { title: 'Lead', organisation: 'Acme', startDate: '2021', current: true },
      { title: 'Secret', organisation: 'Other', hidden: true },
      { title: 'Engineer', organisation: ' ACME', startDate: '2018', endDate: '2021' },
      { title: 'Clerk', organisation: 'Bolt' },
      { title: 'Intern', organisation: 'Acme' },
    ]),
  ).toEqual([
    'Experience',
    'Acme',
    'Lead — 2021 – Present',
    'Engineer — 2018 – 2021',
    'Bolt',
    'Clerk',
    'Acme',
    'Intern',
  ]);
});

test('a date of birth has a German label, and leaves nothing when empty or hidden', () => {
  const personal = { fullName: 'Eva', birthDate: '1990-11-03' };
  expect(lines({ language: 'de', personal })).toEqual(['Eva', 'Geburtsdatum: 03.11.1990']);
  const without = markupOf({ language: 'de', personal: { fullName: 'Eva' } });
  expect(without).not.toMatch(/Geburt|facts|contacts/);
  expect(markupOf({ language: 'de', personal, hiddenFields: ['birthDate'] })).toBe(without);
});

test('a résumé keeps its language under any interface; one without follows the interface', () => {
  expect(textOf(german(), 'fr')).toBe(textOf(german(), 'en'));
  expect(textOf(german(), 'fr')).toMatch(/Berufserfahrung\n.*\n.*heute/);
  expect(textOf(german({ language: undefined }), 'fr')).toContain('Expérience professionnelle');
});

test('sections follow the chosen order and names, and one with nothing visible has no heading', () => {
  expect(
    lines(
      {
        sectionOrder: ['education'],
        headings: { experience: ' Career ', education: ' ' },
        hiddenSections: ['skill'],
      },
      [
        { title: 'Job' },
        { section: 'education', title: 'Degree' },
        { section: 'project', title: 'Secret', hidden: true },
        { section: 'skill', title: 'Go' },
        { section: 'language' },
      ],
    ),
  ).toEqual(['Education', 'Degree', 'Career', 'Job']);
});

test('skills gather under their group, which names a shared level once', () => {
  const skill = (title, group?, level?) => ({ section: 'skill', title, group, level });
  expect(
    lines({}, [
      skill('Go', 'Code', 4),
      skill('Figma', 'Design', 2),
      skill('SQL', 'code', 4),
      skill('Ink', 'Design'),
      skill('Excel', '', 5),
    ]),
  ).toEqual(['Skills', 'Code (Advanced): Go, SQL', 'Design: Figma (Basic), Ink', 'Excel (Expert)']);
});

test('languages show level, CEFR and test; certificates their issuer, validity and link', () => {
  expect(
    lines({}, [
      {
        section: 'language',
        title: 'Korean',
        level: 'fluent',
        cefr: 'C1',
        test: 'TOPIK',
        score: '5',
      },
      { section: 'certification', title: 'First aid' },
      {
        section: 'certification',
        title: 'PMP',
        organisation: 'PMI',
        startDate: '2022-05',
        endDate: '2025-05',
        credentialId: '77',
        url: 'https://example.org/77/',
      },
    ]),
  ).toEqual([
    'Languages',
    'Korean (Fluent, C1, TOPIK 5)',
    'Certifications',
    'First aid',
    'PMP — May 2022',
    'PMI · Valid until: May 2025 · Credential ID: 77 · example.org/77',
  ]);
});

test.each([
  ['en', 'Street, City, Region 123-4567, Land'],
  ['de', 'Street, 123-4567 City, Region, Land'],
  ['ja', '〒123-4567 Region City Street Land'],
  ['zh', 'Land Region City Street 123-4567'],
])('an address is in the order of %s', (language, address) => {
  const personal = {
    street: 'Street',
    postcode: '123-4567',
    city: 'City',
    region: 'Region',
    country: 'Land',
  };
  expect(lines({ language, personal })).toEqual([address]);
});

test('plain text marks lists and keeps their numbers', () => {
  const description = doc('Intro', bullets('One'), {
    ...bullets('Two', 'Three'),
    type: 'orderedList',
    attrs: { start: 2 },
  });
  expect(lines({}, [{ title: 'A', description }]).slice(2)).toEqual([
    'Intro',
    '• One',
    '2. Two',
    '3. Three',
  ]);
});

test('typed markup stays text, and only safe addresses become links', () => {
  const typed = '<img src=x>';
  const link = { type: 'link', attrs: { href: 'file:///notes' } };
  const markup = markupOf(
    {
      headings: { experience: typed },
      personal: {
        fullName: typed,
        phone: '+49 (0)30 12-34',
        website: 'ftp://example.com',
        email: 'a@example.com',
      },
    },
    [{ title: typed, organisation: typed, description: doc(p(marked(typed, link))) }],
  );
  expect(markup).not.toContain('<img');
  expect(markup.match(/href="[^"]*"/g)).toEqual([
    'href="mailto:a@example.com"',
    'href="tel:+49301234"',
  ]);
});

test('a skill or a language prints where and when it was learnt, and links its name', () => {
  const entries = [
    { section: 'skill', title: 'AWS', level: 5, startDate: '2019', current: true },
    { section: 'skill', title: 'Go', current: true, url: 'example.com/go' },
    { section: 'language', title: 'German', cefr: 'C1', organisation: 'VHS', endDate: '2021' },
  ];
  expect(lines({}, entries)).toEqual([
    'Skills',
    'AWS (Expert, 2019 – Present), Go',
    'Languages',
    'German (C1, VHS, 2021)',
  ]);
  expect(markupOf({}, entries)).toContain('<a href="https://example.com/go">Go</a>');
});

test('a hidden photo is neither printed nor loaded', () => {
  expect(resumeDocument(...records({ photoUri: 'a.jpg' }), 'en').images).toEqual(['a.jpg']);
  expect(
    JSON.stringify(resumeDocument(...records({ photoUri: 'a.jpg', photoHidden: true }), 'en')),
  ).not.toContain('a.jpg');
});

test('the file is named after the person, not after the private title', () => {
  const titleOf = resume =>
    resumeDocument(...records({ title: 'Copy of Acme', ...resume }), 'de').title;
  expect(titleOf({ personal: { fullName: 'Eva Roth' } })).toBe('Eva Roth - Lebenslauf');
  expect(titleOf({ personal: { fullName: 'Eva Roth' }, hiddenFields: ['fullName'] })).toBe(
    'Copy of Acme',
  );
});

test.each([
  ['Eva Röth', 'Eva Röth'],
  ['Eva Röth', 'CV_ROTH_2027'],
  ['山田 太郎', '山田の履歴書'],
])('the hidden name %s does not leave in the title %s', (fullName, title) => {
  const resume = { title, personal: { fullName }, hiddenFields: ['fullName'] };
  expect(resumeDocument(...records(resume), 'de').title).toBe('Lebenslauf');
});

test('the text view has each visible word once and no hidden word', () => {
  fc.assert(
    fc.property(arbitraryResume, ({ resume, entries, visible }) => {
      expect((textOf([resume, entries]).match(WORD) ?? []).sort()).toEqual([...visible].sort());
    }),
  );
});

test('entries that were printed before print as fresh copies do, whatever changes around them', () => {
  const change = fc.record({
    theme: fc.constantFrom(...RESUME_THEMES),
    language: fc.constantFrom('en', 'ja'),
    dropped: fc.nat(5),
  });
  fc.assert(
    fc.property(arbitraryResume, fc.array(change), ({ resume, entries }, changes) => {
      for (const { dropped, ...fields } of changes) {
        const print = list => resumeDocument({ ...resume, ...fields }, list, 'en');
        const kept = entries.filter((_, index) => index % 6 !== dropped);
        expect(print(kept)).toEqual(print(JSON.parse(JSON.stringify(kept))));
      }
    }),
    { numRuns: 30 },
  );
});
