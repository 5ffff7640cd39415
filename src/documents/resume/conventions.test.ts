import fc from 'fast-check';
import { formatOf, withLanguage, withTheme } from '../../domain/resume/format';
import { resumeDocument } from './resumeDocument';
import { countedWords, formattedResume } from './testing/formattedResume';
import { german, records, textOf } from './testing/resumes';

const SIGNATURE = `${'a'.repeat(64)}.png`;
const lebenslauf = (more = {}) =>
  german({
    format: 'lebenslauf',
    withClosing: true,
    statedDate: '2026-03-05',
    signatureUri: SIGNATURE,
    ...more,
  });

test('in every format each visible word prints once or is reported, and no hidden word prints', () => {
  fc.assert(
    fc.property(formattedResume, ({ resume, entries, once, twice }) => {
      expect(countedWords(textOf([resume, entries]), twice)).toEqual(once);
    }),
    { numRuns: 200 },
  );
});

test('a Lebenslauf has its title, the personal data as a block, and a closing', () => {
  const lines = textOf(lebenslauf()).split('\n').filter(Boolean);
  expect(lines.slice(0, 10)).toEqual([
    'Lebenslauf',
    'Jördis Weißmüller',
    'Projektleiterin Anlagenbau',
    'Persönliche Daten',
    'Anschrift: Große Hamburger Straße 12, 10115 Berlin',
    'Telefon: +49 (0)30 1234567',
    'E-Mail: j.weissmueller@example.de',
    'Geburtsdatum: 03.11.1990',
    'Geburtsort: Lübeck',
    'Staatsangehörigkeit: deutsch',
  ]);
  expect(lines.slice(-2)).toEqual(['Berlin, 05.03.2026', 'Jördis Weißmüller']);
  expect(resumeDocument(...lebenslauf(), 'en').images).toEqual([SIGNATURE]);
});

test.each([{ withClosing: false }, { format: 'standard' }, { hiddenFields: ['fullName'] }])(
  'with %j the signature does not print',
  more => {
    expect(JSON.stringify(resumeDocument(...lebenslauf(more), 'en'))).not.toContain(SIGNATURE);
  },
);

test('the closing does not give a hidden city away', () => {
  expect(textOf(lebenslauf({ hiddenFields: ['city'] }))).toMatch(/\n05\.03\.2026\nJördis/);
});

test.each([
  ['letter', undefined, '3.8/4.0', 'GPA: 3.8/4.0'],
  ['a4', 'us', '4', 'GPA: 4'],
  ['letter', undefined, '3.8 GPA', '3.8 GPA'],
  ['letter', undefined, '2:1', 'Grade: 2:1'],
  ['letter', undefined, 'Magna cum laude', 'Grade: Magna cum laude'],
  ['letter', 'standard', '3.8', 'Grade: 3.8'],
  ['a4', undefined, '3.8', 'Grade: 3.8'],
])(
  'on %s paper in the format %s, the grade %s prints as "%s"',
  (paperSize, format, grade, printed) => {
    const degree = { section: 'education', title: 'BS', organisation: 'State', grade };
    expect(
      textOf(records({ paperSize, format }, [degree]))
        .split('\n')
        .pop(),
    ).toBe(printed);
  },
);

test('a new language or theme ends only a format that it cannot go with', () => {
  const resume = { format: 'lebenslauf', paperSize: 'a4' } as const;
  expect([withLanguage(resume, 'de').format, withLanguage(resume, 'fr').format]).toEqual([
    'lebenslauf',
    undefined,
  ]);
  expect(withTheme(resume, 'pink')).toEqual({ theme: 'pink' });
  expect(withTheme({ format: 'shokumu' }, 'pink')).toEqual({ theme: 'pink', format: 'standard' });
  expect(formatOf({ ...resume, format: 'europass' }, 'de')).toBe('standard');
});

test.each([
  ['us', undefined, 'Jun 3, 2025 – Aug 15, 2025'],
  ['us', 'long', 'June 3, 2025 – August 15, 2025'],
  ['us', 'numeric', '06/03/2025 – 08/15/2025'],
  ['standard', undefined, '3 Jun 2025 – 15 Aug 2025'],
])('the %s format with the date style %s prints %s', (format, dateStyle, printed) => {
  const job = { title: 'Intern', startDate: '2025-06-03', endDate: '2025-08-15' };
  expect(textOf(records({ language: 'en', format, design: { dateStyle } }, [job]))).toContain(
    printed,
  );
});
