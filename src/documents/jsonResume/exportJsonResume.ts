import { pick } from 'es-toolkit/object';
import { partition } from 'es-toolkit/array';
import type { Language } from '../../domain/language';
import { withKnownValues, type Content } from '../../domain/records/kinds';
import type { Personal } from '../../domain/records/resume';
import { isJapaneseForm, RIREKISHO_ONLY } from '../../domain/resume/format';
import { isFilled } from '../../domain/resume/content';
import { canStartPage, specOf } from '../../domain/resume/sectionTable';
import { clean } from '../../domain/text';
import { groupBy } from '../../utils/collections';
import { visibleResume, type VisibleResume, type VisibleSection } from '../resume/visible';
import { defaultHeading, WORDING } from '../resume/wording';
import { asEmail, asUri, formatted, pageStartOf, SETTINGS_KEY } from './formats';
import { withoutEmpty, type Json } from './parts';
import { writeEntries } from './writeEntries';
import { writeMarkdown } from './writeMarkdown';

const SCHEMA = 'https://raw.githubusercontent.com/jsonresume/resume-schema/v1.0.0/schema.json';

function listsOf(sections: VisibleSection[], language: Language): Json {
  return Object.fromEntries(
    [...groupBy(sections, ({ id }) => specOf(id).json.list)].map(([list, ofKind]) => [
      list,
      ofKind.flatMap(section => writeEntries(section, WORDING[language])),
    ]),
  );
}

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
    ...pick(personal, RIREKISHO_ONLY),
    nationality: personal.nationality,
    image,
  };
}

function renamedHeadings({ sections, summaryHeading, personal, language }: VisibleResume): Json {
  const summary = writeMarkdown(personal.summary)
    ? [{ id: 'summary', section: 'summary' as const, heading: summaryHeading }]
    : [];
  return Object.fromEntries(
    [...summary, ...sections]
      .filter(({ section, heading }) => heading !== defaultHeading(section, language))
      .map(({ id, heading }) => [id, heading]),
  );
}

const pageStarts = ({ id, newPage, entries }: VisibleSection) => [
  ...(newPage ? [id] : []),
  ...entries.flatMap((entry, index) =>
    entry.newPage && canStartPage(entry) ? [pageStartOf(id, index)] : [],
  ),
];

/** What the chosen format prints of its own. The two Japanese forms go as a pair, and a signature stays behind. */
function formatSettings(resume: Content<'resumes'>): Json {
  if (isJapaneseForm(resume.format))
    return pick(resume, [
      'format',
      'statedDate',
      'eraYears',
      'motivation',
      'requests',
      'selfPromotion',
    ]);
  return resume.format === 'lebenslauf' && resume.withClosing
    ? pick(resume, ['format', 'statedDate', 'withClosing', 'closingPlace'])
    : pick(resume, ['format']);
}

/** What is visible, as the text of a JSON Resume file. The résumé's photo must be a `data:` URI. */
export function exportJsonResume(
  stored: Content<'resumes'>,
  entries: readonly Content<'entries'>[],
  fallbackLanguage: Language,
): string {
  const resume = withKnownValues('resumes', stored);
  const visible = visibleResume(resume, entries, fallbackLanguage);
  const { language, personal, photo, sections } = visible;
  const { theme, paperSize, density, fitOnePage, design } = resume;
  const newPages = sections.flatMap(pageStarts);
  const [ours, official] = partition(sections, ({ id }) => !!specOf(id).json.ours);
  const file = {
    $schema: SCHEMA,
    basics: basics(personal, photo),
    ...listsOf(official, language),
    meta: {
      language,
      [SETTINGS_KEY]: {
        theme,
        paperSize,
        density,
        fitOnePage,
        ...formatSettings(resume),
        design: isFilled(design) ? design : undefined,
        newPages: newPages.length > 0 ? newPages : undefined,
        sectionOrder: sections.map(({ id }) => id),
        headings: renamedHeadings(visible),
        lists: listsOf(ours, language),
      },
    },
  };
  return `${JSON.stringify(withoutEmpty(file), null, 2)}\n`;
}
