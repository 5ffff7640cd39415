import fc from 'fast-check';
import { LANGUAGES } from '../../../domain/language';
import {
  CEFR_LEVELS,
  EMPLOYMENT_TYPES,
  LANGUAGE_LEVELS,
  SECTIONS,
} from '../../../domain/records/entry';
import { DENSITIES } from '../../../domain/records/resume';
import { bullets, doc, marked, p } from '../../../testing/richText';
import { records } from './resumes';

/** Every generated word looks like this, and occurs in one place only. */
export const WORD = /w\d+[a-z]*q/g;

const OWN_FIELDS = {
  experience: ['organisation', 'location'],
  education: ['organisation', 'fieldOfStudy', 'grade', 'location'],
  skill: ['organisation'],
  language: ['test', 'score', 'organisation'],
  project: ['role', 'organisation'],
  certification: ['organisation', 'credentialId'],
};
const PERSONAL = [
  'nameReading',
  'headline',
  'street',
  'postcode',
  'city',
  'region',
  'country',
  'birthPlace',
  'nationality',
];

const rarely = fc.nat(5).map(value => value === 5);
const maybe = <T>(arbitrary: fc.Arbitrary<T>) => fc.option(arbitrary, { nil: undefined, freq: 3 });
const lengths = (most: number) => fc.array(fc.integer({ min: 1, max: most }), { maxLength: 4 });

const entryPlan = fc.record({
  section: fc.constantFrom(...SECTIONS),
  hidden: rarely,
  sameAsBefore: fc.boolean(),
  title: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 12 })),
  fields: fc.array(fc.nat(3), { minLength: 4, maxLength: 4 }),
  paragraphs: fc.oneof(
    { weight: 20, arbitrary: lengths(25) },
    { weight: 1, arbitrary: fc.constant([900]) },
  ),
  bullets: lengths(20),
  startDate: maybe(fc.constantFrom('2015', '2016-09', '2017-03-18')),
  endDate: maybe(fc.constantFrom('2020', '2021-02', '2022-11-30')),
  current: rarely,
  endExpected: rarely,
  level: maybe(fc.nat(3)),
  cefr: maybe(fc.constantFrom(...CEFR_LEVELS)),
  employmentType: maybe(fc.constantFrom(...EMPLOYMENT_TYPES)),
});

const resumePlan = fc.record({
  language: fc.constantFrom(...LANGUAGES),
  density: fc.constantFrom(...DENSITIES),
  fitOnePage: rarely,
  hiddenFields: fc.subarray([...PERSONAL, 'summary', 'email', 'links'], { maxLength: 4 }),
  hiddenSections: fc.subarray([...SECTIONS], { maxLength: 2 }),
  sectionOrder: fc.shuffledSubarray([...SECTIONS]),
  personal: fc.array(fc.nat(3), { minLength: PERSONAL.length, maxLength: PERSONAL.length }),
  entries: fc.array(entryPlan, { maxLength: 24, size: 'max' }),
});

/** A résumé of unique words, with the words that must show. Any other generated word must not. */
export const arbitraryResume = resumePlan.map(({ personal: sizes, entries: plans, ...resume }) => {
  const visible: string[] = [];
  let count = 0;
  const writer = (shown: boolean) => (length: number) =>
    Array.from({ length }, () => {
      const word = `w${++count}${'mnoeiluas'.slice(0, count % 7)}q`;
      if (shown) visible.push(word);
      return word;
    }).join(' ') || undefined;

  const of = (field: string) => writer(!resume.hiddenFields.includes(field));
  const personal = {
    ...Object.fromEntries(PERSONAL.map((field, index) => [field, of(field)(sizes[index]) ?? ''])),
    fullName: 'Robin Example',
    email: `${of('email')(1)}@example.com`,
    links: [{ label: of('links')(1), url: `example.com/${of('links')(1)}` }],
    summary: doc(p(marked(of('summary')(3), 'bold'), ` ${of('summary')(20)}`)),
  };

  const shared: Record<string, string | undefined> = {};
  const entries = plans.map(plan => {
    const { section, hidden, startDate, endDate, current, level } = plan;
    const shown = !hidden && !resume.hiddenSections.includes(section);
    const words = writer(shown);
    /** An employer or a skill group, which the next visible entry may share. */
    const sharing = (length: number) =>
      !shown
        ? words(length)
        : (shared[section] = (plan.sameAsBefore && shared[section]) || words(length));
    const entry: any = { section, hidden, title: words(plan.title) };
    OWN_FIELDS[section].forEach((field, index) => {
      entry[field] = (section === 'experience' && index === 0 ? sharing : words)(
        plan.fields[index],
      );
    });
    if (section === 'skill')
      return {
        ...entry,
        startDate,
        endDate,
        group: sharing(plan.fields[1]),
        level: level === undefined ? undefined : level + 1,
      };
    if (section === 'language')
      return { ...entry, startDate, current, level: LANGUAGE_LEVELS[level], cefr: plan.cefr };
    if (section === 'certification')
      return { ...entry, startDate, endDate, url: `https://example.com/${words(1)}` };
    const list = plan.bullets.length > 0 ? [bullets(...plan.bullets.map(words))] : [];
    return {
      ...entry,
      startDate,
      endDate,
      current,
      description: doc(...plan.paragraphs.map(words), ...list),
      ...(section === 'experience' && { employmentType: plan.employmentType }),
      ...(section === 'education' && { endExpected: plan.endExpected }),
      ...(section === 'project' && { technologies: [words(1), words(2)] }),
    };
  });
  const [record, entryRecords] = records({ ...resume, personal }, entries);
  return { resume: record, entries: entryRecords, visible };
});
