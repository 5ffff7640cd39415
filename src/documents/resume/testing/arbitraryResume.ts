import { mapValues } from 'es-toolkit/object';
import fc from 'fast-check';
import { LANGUAGES } from '../../../domain/language';
import {
  CEFR_LEVELS,
  EMPLOYMENT_TYPES,
  EXTRA_KINDS,
  kindOf,
  LANGUAGE_LEVELS,
  OWN_KINDS,
  PUBLICATION_STATUSES,
  STANDARD_SECTIONS,
} from '../../../domain/records/entry';
import {
  DATE_STYLES,
  MARGIN_WIDTHS,
  PHOTO_SHAPES,
  SIZES,
  TYPEFACES,
} from '../../../domain/records/design';
import { DENSITIES } from '../../../domain/records/resume';
import { toggleHidden } from '../../../domain/resume/arrangeLines';
import { descriptionLines, storedLines } from '../../../domain/resume/descriptionLines';
import { hasField, isInFormat, specOf } from '../../../domain/resume/sectionTable';
import { plainText } from '../../../domain/richText/richText';
import { bullets, doc, marked, p } from '../../../testing/richText';
import { records } from './resumes';

/** Every generated word looks like this, and occurs in one place only. */
export const WORD = /w\d+[a-z]*q/g;

const ADDED = [
  ...EXTRA_KINDS,
  ...OWN_KINDS,
  'experience.2',
  'skill.2',
  'reference.2',
  'ownDated.2',
];
/** Fields that an entry may have brought along from another section. */
const STRAY = ['grade', 'phone', 'location', 'authors'];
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
  section: fc.oneof(fc.constantFrom(...STANDARD_SECTIONS), fc.constantFrom<any>(...ADDED)),
  hidden: rarely,
  newPage: rarely,
  sameAsBefore: fc.boolean(),
  title: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 12 })),
  fields: fc.array(fc.nat(3), { minLength: 12, maxLength: 12 }),
  paragraphs: fc.oneof(
    { weight: 20, arbitrary: lengths(25) },
    { weight: 1, arbitrary: fc.constant([900]) },
  ),
  bullets: lengths(20),
  hiddenLines: fc.uniqueArray(fc.nat(7), { maxLength: 3 }),
  stray: maybe(fc.constantFrom<any>(...STRAY)),
  publicationStatus: maybe(fc.constantFrom(...PUBLICATION_STATUSES)),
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
  design: fc.record({
    accent: maybe(fc.stringMatching(/^#[0-9a-f]{6}$/)),
    typeface: maybe(fc.constantFrom(...TYPEFACES)),
    textSize: maybe(fc.constantFrom(...SIZES)),
    margins: maybe(fc.constantFrom(...MARGIN_WIDTHS)),
    dateStyle: maybe(fc.constantFrom(...DATE_STYLES)),
    photoShape: maybe(fc.constantFrom(...PHOTO_SHAPES)),
    photoSize: maybe(fc.constantFrom(...SIZES)),
  }),
  newPageSections: fc.subarray([...STANDARD_SECTIONS, ...ADDED], { maxLength: 2 }),
  hiddenFields: fc.subarray([...PERSONAL, 'summary', 'email', 'links'], { maxLength: 4 }),
  hiddenSections: fc.subarray([...STANDARD_SECTIONS], { maxLength: 2 }),
  sectionOrder: fc.shuffledSubarray([...STANDARD_SECTIONS]),
  addedSections: fc.dictionary(
    fc.constantFrom(...ADDED),
    fc.record({
      heading: fc.nat(2),
      hidden: rarely,
      onRequest: fc.boolean(),
      position: maybe(fc.nat(12)),
    }),
  ),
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

  const addedSections: any = mapValues(resume.addedSections, (section, id) => ({
    ...section,
    onRequest: section.onRequest && kindOf(id as any) === 'reference',
  }));
  const listsEntries = id =>
    !resume.hiddenSections.includes(id) &&
    !addedSections[id]?.hidden &&
    !addedSections[id]?.onRequest;
  const isShown = ({ section, hidden }) => !hidden && listsEntries(section);
  for (const [id, section] of Object.entries<any>(addedSections)) {
    const prints = section.onRequest
      ? !section.hidden
      : plans.some(plan => plan.section === id && isShown(plan));
    section.heading = writer(prints)(section.heading);
  }

  /** A description of which the planned lines are hidden. */
  function described(plan, shown: boolean) {
    const unlisted = writer(false);
    const list = plan.bullets.length > 0 ? [bullets(...plan.bullets.map(unlisted))] : [];
    let lines = descriptionLines({ description: doc(...plan.paragraphs.map(unlisted), ...list) });
    for (const index of plan.hiddenLines) lines = toggleHidden(lines, index).lines;
    const stored = storedLines(lines);
    if (shown) visible.push(...(plainText(stored.description).match(WORD) ?? []));
    return stored;
  }

  const shared: Record<string, string | undefined> = {};
  const entries = plans.map(plan => {
    const { section, hidden, level } = plan;
    const shown = isShown(plan);
    const words = writer(shown);
    const { layout, fields } = specOf(section);
    /** An employer or a skill group, which the next visible entry may share. */
    const sharing = (length: number) =>
      !shown
        ? words(length)
        : (shared[section] = (plan.sameAsBefore && shared[section]) || words(length));

    function valueOf({ name, kind, keyboard }: any, length: number) {
      if (name === 'title') return words(plan.title);
      if (name === 'level')
        return layout === 'groups' ? level && level + 1 : LANGUAGE_LEVELS[level];
      if (name === 'group' || (name === 'organisation' && layout === 'employers'))
        return sharing(length);
      // One level may stand for a whole group, and the address of a linked name does not print.
      if (name === 'levelText' || (keyboard === 'url' && layout !== 'posts')) return undefined;
      if (keyboard === 'url') return length ? `https://example.com/${words(1)}` : undefined;
      if (keyboard === 'email') return length ? `${words(1)}@example.com` : undefined;
      if (kind === 'list') return Array.from({ length }, () => words(1));
      return kind === 'text' ? words(length) : plan[name];
    }

    return {
      section,
      hidden,
      newPage: plan.newPage,
      ...Object.fromEntries(
        fields
          .filter(field => isInFormat(field))
          .map((field, index) => [field.name, valueOf(field, plan.fields[index % 12])]),
      ),
      ...described(plan, shown),
      ...(plan.stray && !hasField(section, plan.stray) && { [plan.stray]: writer(false)(1) }),
    };
  });
  const [record, entryRecords] = records({ ...resume, personal, addedSections }, entries);
  return { resume: record, entries: entryRecords, visible };
});
