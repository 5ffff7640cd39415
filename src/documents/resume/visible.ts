import { omit } from 'es-toolkit/object';
import type { Language } from '../../domain/language';
import { isSectionId, type SectionId, type SectionKind } from '../../domain/records/entry';
import { withKnownValues, type Content } from '../../domain/records/kinds';
import type { Personal } from '../../domain/records/resume';
import { printedLanguage } from '../../domain/resume/format';
import { byOrder } from '../../domain/resume/order';
import { sectionsOf } from '../../domain/resume/sections';
import { saysSomething, strayFields } from '../../domain/resume/sectionTable';
import { clean, fold } from '../../domain/text';
import { groupBy } from '../../utils/collections';
import { memoized } from '../../utils/memoized';
import { conventionOf, type Convention } from './conventions';
import { inUsOrder, type PrintedDateStyle } from './dates';
import { defaultHeading, type Heading } from './wording';

type Entry = Content<'entries'>;

export interface VisibleSection {
  id: SectionId;
  section: SectionKind;
  heading: string;
  /** One sentence prints, and there are no entries. */
  onRequest: boolean;
  newPage: boolean;
  entries: Entry[];
}

/** A résumé without what is hidden or empty. Pages, plain text and the export all start here. */
export interface VisibleResume {
  language: Language;
  convention: Convention;
  personal: Partial<Personal>;
  photo?: string;
  dateStyle?: PrintedDateStyle;
  summaryHeading: string;
  sections: VisibleSection[];
}

/** An entry with nothing but what it prints, or nothing. The result stays the same object while the entry does. */
const visibleEntry = memoized((stored: Entry): Entry | undefined => {
  const entry = withKnownValues('entries', stored);
  if (entry.hidden || !isSectionId(entry.section) || !saysSomething(entry)) return undefined;
  // A tick only says how to read the dates.
  const stray = strayFields(entry).flatMap(({ name, kind }) => (kind === 'toggle' ? [] : [name]));
  return omit(entry, ['hiddenBullets', ...stray]) as Entry;
});

/** A reading would spell out what is hidden. */
const READINGS: Record<string, string | undefined> = {
  fullName: 'nameReading',
  region: 'addressReading',
  city: 'addressReading',
  street: 'addressReading',
  contactAddress: 'contactAddressReading',
};

/** A hidden city also takes along a region or country of the same name, as Berlin's or Singapore's. */
function visiblePersonal({ personal, hiddenFields = [] }: Content<'resumes'>): Partial<Personal> {
  const city = hiddenFields.includes('city') && fold(clean(personal.city));
  const namesakes = (['region', 'country'] as const).filter(
    field => city && fold(clean(personal[field])) === city,
  );
  const hidden = [...hiddenFields, ...namesakes, ...hiddenFields.map(field => READINGS[field])];
  return Object.fromEntries(Object.entries(personal).filter(([field]) => !hidden.includes(field)));
}

export function visibleResume(
  stored: Content<'resumes'>,
  entries: readonly Entry[],
  fallbackLanguage: Language,
): VisibleResume {
  const resume = withKnownValues('resumes', stored);
  const language = printedLanguage(resume, fallbackLanguage);
  const headingOf = (kind: Heading, own?: string) => own?.trim() || defaultHeading(kind, language);
  const shown = entries.flatMap(entry => visibleEntry(entry) ?? []).sort(byOrder);
  const bySection = groupBy(shown, ({ section }) => section);
  const convention = conventionOf(resume, entries, fallbackLanguage);
  const { dateStyle } = resume.design ?? {};
  return {
    language,
    convention,
    personal: visiblePersonal(resume),
    photo: resume.photoHidden ? undefined : resume.photoUri || undefined,
    dateStyle: convention.format === 'us' ? inUsOrder(dateStyle) : dateStyle,
    summaryHeading: headingOf('summary', resume.headings?.summary),
    sections: sectionsOf(resume, shown)
      .filter(({ id, hidden, onRequest }) => !hidden && (onRequest || bySection.has(id)))
      .map(({ id, kind, heading, onRequest, newPage }) => ({
        id,
        section: kind,
        heading: headingOf(kind, heading),
        onRequest,
        newPage,
        entries: onRequest ? [] : (bySection.get(id) ?? []),
      })),
  };
}
