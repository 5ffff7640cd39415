import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { RESUME_THEMES } from '../../domain/records/resume';
import { plainText } from '../../domain/richText/richText';
import { resumeDocument } from './resumeDocument';
import { english, records, textOf } from './testing/resumes';
import { contrast } from './themes/colors';

const variable = (css, name) => new RegExp(`--${name}: (#\\w{6});`).exec(css)[1];

test('whatever the accent, every text in it or on it can be read', () => {
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9a-f]{6}$/), accent => {
      const { css } = resumeDocument(...records({ design: { accent } }), 'en');
      for (const [text, ground] of [
        ['accent', 'paper'],
        ['accent', 'tint'],
        ['soft', 'deep'],
      ])
        expect(contrast(variable(css, text), variable(css, ground))).toBeGreaterThanOrEqual(4.5);
    }),
    { examples: [['#ffffff'], ['#ffff00'], ['#000000']], seed: 1 },
  );
});

test.each(RESUME_THEMES)(
  '%s takes a readable accent as it is, and one typeface throughout',
  theme => {
    const cssOf = design => resumeDocument(...english({ theme, design }), 'en').css;
    const css = cssOf({ accent: '#0F766E', typeface: 'serif' });
    expect(variable(css, 'accent')).toBe('#0f766e');
    expect(css).not.toContain(`--accent: ${variable(cssOf(undefined), 'accent')}`);
    expect(css).not.toMatch(/var\(--(sans|poppins|inter|source-sans|garamond|lora)\)/);
    expect(cssOf({ accent: 'red; } *{display:none', typeface: 'later' })).toBe(cssOf(undefined));
  },
);

test.each([
  ['en', 'long', 'September 2019 – March 2021', '3 November 1990'],
  ['en', 'numeric', '09/2019 – 03/2021', '1990-11-03'],
  ['en', 'year', '2019 – 2021', '3 Nov 1990'],
  ['de', 'long', 'September 2019 – März 2021', '3. November 1990'],
  ['es', 'long', 'septiembre de 2019 – marzo de 2021', '3 de noviembre de 1990'],
  ['pt', 'short', 'set 2019 – mar 2021', '3 nov 1990'],
  ['ja', 'numeric', '2019/09〜2021/03', '1990/11/03'],
])('dates in %s in the %s style', (language, dateStyle, period, birthDate) => {
  const resume = { language, design: { dateStyle }, personal: { birthDate: '1990-11-03' } };
  const dates = { startDate: '2019-09', endDate: '2021-03' };
  const entries = ['experience', 'project', 'skill'].map(section => ({
    section,
    title: 'A',
    ...dates,
  }));
  const text = textOf(records(resume, entries));
  expect(text.split(period)).toHaveLength(4);
  expect(text).toContain(birthDate);
});

test('a new page takes its headings along, and leaves no page empty', () => {
  const pages = (resume, flagged) => {
    const entries = [
      { title: 'Lead', organisation: 'Acme' },
      { title: 'Clerk', organisation: 'Acme' },
      { title: 'Cook', organisation: 'Bolt' },
      { section: 'project', title: 'Kite' },
    ].map(entry => ({ ...entry, newPage: entry.title === flagged }));
    const { blocks } = resumeDocument(...records(resume, entries), 'en').parts[0];
    return blocks
      .join('')
      .replace(/<div data-page-break>/g, '|')
      .replace(/<.*?>/g, '');
  };
  const named = { personal: { fullName: 'Al' } };
  expect(pages(named, 'Lead')).toBe('Al|ExperienceAcmeLeadClerkBoltCookProjectsKite');
  expect(pages({}, 'Lead')).toBe('ExperienceAcmeLeadClerkBoltCookProjectsKite');
  expect(pages({}, 'Clerk')).toBe('ExperienceAcmeLead|ClerkBoltCookProjectsKite');
  expect(pages({}, 'Cook')).toBe('ExperienceAcmeLeadClerk|BoltCookProjectsKite');
  expect(pages({ newPageSections: ['project', 'skill'] }, 'Kite')).toBe(
    'ExperienceAcmeLeadClerkBoltCook|ProjectsKite',
  );
});

test('fitting one page never widens narrow margins or enlarges small text', () => {
  const design = { margins: 'narrow', textSize: 'small' };
  const { css, onePageSteps } = resumeDocument(...english({ design, fitOnePage: true }), 'en');
  const pixels = (source, name) => parseFloat(source.split(`--${name}: `)[1]);
  for (const step of onePageSteps)
    for (const name of ['base', 'left'])
      expect(pixels(step, name)).toBeLessThanOrEqual(pixels(css, name));
});

test.each(RESUME_THEMES)('the résumés of release 1.0.0 print all their words in %s', theme => {
  const backup = JSON.parse(readFileSync('fixtures/1.0.0/backup.json', 'utf8'));
  let checked = 0;
  for (const resume of backup.resumes.filter(({ deleted }) => !deleted)) {
    const entries = backup.entries.filter(entry => entry.resumeId === resume.id && !entry.deleted);
    const { blocks } = resumeDocument({ ...resume, theme }, entries, 'en').parts[0];
    const printed = blocks.join('').replace(/<.*?>/g, ' ');
    const shown = entries.filter(
      entry => !entry.hidden && !resume.hiddenSections?.includes(entry.section),
    );
    const texts = shown.flatMap(({ title, organisation, description }) => [
      title,
      organisation,
      description && plainText(description),
    ]);
    const words = [resume.personal.fullName, ...texts].join(' ').match(/\p{L}+/gu) ?? [];
    expect(words.filter(word => !printed.includes(word))).toEqual([]);
    checked += words.length;
  }
  expect(checked).toBeGreaterThan(10);
});
