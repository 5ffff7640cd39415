import { splitWhere } from '../../utils/collections';
import type { Language } from '../../domain/language';
import type { Section } from '../../domain/records/entry';
import { withKnownValues, type Content } from '../../domain/records/kinds';
import type { Personal } from '../../domain/records/resume';
import { clean } from '../../domain/text';
import { isOpenEnded } from '../resume/dates';
import { fluencyText, levelName, skillGroups } from '../resume/sectionOutline';
import { visibleResume, type VisibleResume } from '../resume/visible';
import { defaultHeading, WORDING, type Wording } from '../resume/wording';
import { asDate, asEmail, asUri, SETTINGS_KEY, typedKey, type Format } from './formats';
import { isObject, SECTION_KEYS } from './parts';
import { summaryAndHighlights, writeMarkdown } from './writeMarkdown';

type Entry = Content<'entries'>;
type Json = Record<string, unknown>;

const SCHEMA = 'https://raw.githubusercontent.com/jsonresume/resume-schema/v1.0.0/schema.json';

function withoutEmpty(value: unknown): unknown {
  if (typeof value === 'string') return value.trim() || undefined;
  if (Array.isArray(value)) {
    const items = value.map(withoutEmpty).filter(item => item !== undefined);
    return items.length > 0 ? items : undefined;
  }
  if (!isObject(value)) return value;
  const fields = Object.entries(value)
    .map(([key, field]) => [key, withoutEmpty(field)] as const)
    .filter(([, field]) => field !== undefined);
  return fields.length > 0 ? Object.fromEntries(fields) : undefined;
}

function formatted(key: string, text: string | undefined, format: Format): Json {
  const typed = clean(text);
  const value = format(typed);
  return { [key]: value, [typedKey(key)]: value === typed ? undefined : typed };
}

function period(entry: Entry): Json {
  const { startDate, current, endExpected } = entry;
  const endDate = isOpenEnded(entry) ? undefined : entry.endDate;
  return {
    ...formatted('startDate', startDate, asDate),
    ...formatted('endDate', endDate, asDate),
    current: current || (startDate && !endDate) ? current : undefined,
    endExpected: (endExpected && !!endDate) || undefined,
  };
}

function prose({ description }: Entry, textKey: string, listKey: string): Json {
  const [text, items] = summaryAndHighlights(description);
  return { [textKey]: text, [listKey]: items };
}

const url = (entry: Entry) => formatted('url', entry.url, asUri);

/** The person's own word stands in the format's key, so what it replaces travels beside it. */
const ownLevel = ({ levelText, level, cefr }: Entry): Json =>
  clean(levelText) ? { ownLevel: { text: clean(levelText), level, cefr } } : {};

const background = (entry: Entry): Json => ({
  organization: entry.organisation,
  ...url(entry),
  ...period(entry),
});

/** A run of skills is one object, whose details belong to its first skill. */
const hasDetails = (skill: Entry) => !!skill.description || !!withoutEmpty(background(skill));

function skills(entries: Entry[], words: Wording): Json[] {
  return skillGroups(entries).flatMap(([group, members]) =>
    splitWhere(
      members,
      (skill, before) =>
        !group ||
        skill.level !== before.level ||
        clean(skill.levelText) !== clean(before.levelText) ||
        hasDetails(skill),
    ).map(run => ({
      name: group || run[0].title,
      level: levelName(run[0], words),
      ...ownLevel(run[0]),
      keywords: group ? run.map(skill => skill.title) : [],
      summary: writeMarkdown(run[0].description),
      ...background(run[0]),
    })),
  );
}

const each =
  (write: (entry: Entry, words: Wording) => Json) => (entries: Entry[], words: Wording) =>
    entries.map(entry => write(entry, words));

const WRITERS: Record<Section, (entries: Entry[], words: Wording) => Json[]> = {
  experience: each((entry, words) => ({
    name: entry.organisation,
    position: entry.title,
    location: entry.location,
    employmentType: entry.employmentType && words.employment[entry.employmentType],
    ...url(entry),
    ...period(entry),
    ...prose(entry, 'summary', 'highlights'),
  })),
  education: each(entry => ({
    institution: entry.organisation,
    studyType: entry.title,
    area: entry.fieldOfStudy,
    location: entry.location,
    score: entry.grade,
    ...url(entry),
    ...period(entry),
    ...prose(entry, 'summary', 'courses'),
  })),
  skill: skills,
  language: each((entry, words) => ({
    language: entry.title,
    fluency: fluencyText(entry, words),
    ...ownLevel(entry),
    test: clean(entry.test),
    score: clean(entry.score),
    summary: writeMarkdown(entry.description),
    ...background(entry),
  })),
  project: each(entry => ({
    name: entry.title,
    roles: [entry.role],
    entity: entry.organisation,
    keywords: entry.technologies,
    ...url(entry),
    ...period(entry),
    ...prose(entry, 'description', 'highlights'),
  })),
  certification: each(entry => ({
    name: entry.title,
    issuer: entry.organisation,
    ...formatted('date', entry.startDate, asDate),
    expiryDate: entry.current ? undefined : entry.endDate,
    credentialId: entry.credentialId,
    ...url(entry),
    summary: writeMarkdown(entry.description),
  })),
};

function basics(personal: Partial<Personal>, image: string | undefined): Json {
  const country = clean(personal.country);
  return {
    name: personal.fullName,
    nameReading: personal.nameReading,
    label: personal.headline,
    ...formatted('email', personal.email, asEmail),
    phone: personal.phone,
    ...formatted('url', personal.website, asUri),
    summary: writeMarkdown(personal.summary),
    location: {
      address: personal.street,
      postalCode: personal.postcode,
      city: personal.city,
      region: personal.region,
      [/^[A-Z]{2}$/.test(country) ? 'countryCode' : 'country']: country,
    },
    profiles: personal.links
      ?.filter(link => clean(link.url))
      .map(link => ({ network: link.label, ...formatted('url', link.url, asUri) })),
    birthDate: personal.birthDate,
    birthPlace: personal.birthPlace,
    nationality: personal.nationality,
    image,
  };
}

function renamedHeadings({ sections, summaryHeading, personal, language }: VisibleResume): Json {
  const summary = writeMarkdown(personal.summary)
    ? [{ section: 'summary' as const, heading: summaryHeading }]
    : [];
  return Object.fromEntries(
    [...summary, ...sections]
      .filter(({ section, heading }) => heading !== defaultHeading(section, language))
      .map(({ section, heading }) => [section, heading]),
  );
}

/** What is visible, as the text of a JSON Resume file. The résumé's photo must be a `data:` URI. */
export function exportJsonResume(
  stored: Content<'resumes'>,
  entries: readonly Entry[],
  fallbackLanguage: Language,
): string {
  const resume = withKnownValues('resumes', stored);
  const visible = visibleResume(resume, entries, fallbackLanguage);
  const { language, personal, photo, sections } = visible;
  const { theme, paperSize, density, fitOnePage } = resume;
  const lists = sections.map(
    ({ section, entries: shown }) =>
      [SECTION_KEYS[section], WRITERS[section](shown, WORDING[language])] as const,
  );
  const file = {
    $schema: SCHEMA,
    basics: basics(personal, photo),
    ...Object.fromEntries(lists),
    meta: {
      language,
      [SETTINGS_KEY]: {
        theme,
        paperSize,
        density,
        fitOnePage,
        sectionOrder: sections.map(({ section }) => section),
        headings: renamedHeadings(visible),
      },
    },
  };
  return `${JSON.stringify(withoutEmpty(file), null, 2)}\n`;
}
