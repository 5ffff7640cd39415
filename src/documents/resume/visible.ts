import type { Language } from '../../domain/language';
import type { Section } from '../../domain/records/entry';
import { withKnownValues, type Content } from '../../domain/records/kinds';
import type { Personal } from '../../domain/records/resume';
import type { NewEntry } from '../../domain/resume/content';
import { byOrder, printedSections } from '../../domain/resume/order';
import { isBlank } from '../../domain/richText/richText';
import { clean, fold } from '../../domain/text';
import { defaultHeading, type Heading } from './wording';

export interface VisibleSection {
  section: Section;
  heading: string;
  entries: Content<'entries'>[];
}

/** A résumé without what is hidden or empty. Pages, plain text and the export all start here. */
export interface VisibleResume {
  language: Language;
  personal: Partial<Personal>;
  photo?: string;
  summaryHeading: string;
  sections: VisibleSection[];
}

export function saysSomething(entry: NewEntry): boolean {
  const { title, organisation, fieldOfStudy, role, test, url, startDate, endDate } = entry;
  const texts = [title, organisation, fieldOfStudy, role, test, url, startDate, endDate];
  return (
    [...texts, entry.location, entry.grade, entry.credentialId].some(text => text?.trim()) ||
    !!entry.employmentType ||
    !!entry.technologies?.length ||
    !isBlank(entry.description)
  );
}

/** A hidden city also takes along a region or country of the same name, as Berlin's or Singapore's. */
function visiblePersonal({ personal, hiddenFields = [] }: Content<'resumes'>): Partial<Personal> {
  const city = hiddenFields.includes('city') && fold(clean(personal.city));
  const namesakes = (['region', 'country'] as const).filter(
    field => city && fold(clean(personal[field])) === city,
  );
  const hidden = [...hiddenFields, ...namesakes];
  return Object.fromEntries(Object.entries(personal).filter(([field]) => !hidden.includes(field)));
}

export function visibleResume(
  stored: Content<'resumes'>,
  storedEntries: readonly Content<'entries'>[],
  fallbackLanguage: Language,
): VisibleResume {
  const resume = withKnownValues('resumes', stored);
  const entries = storedEntries.map(entry => withKnownValues('entries', entry));
  const language = resume.language ?? fallbackLanguage;
  const headingOf = (heading: Heading) =>
    resume.headings?.[heading]?.trim() || defaultHeading(heading, language);
  const shown = entries.filter(entry => !entry.hidden && saysSomething(entry)).sort(byOrder);
  return {
    language,
    personal: visiblePersonal(resume),
    photo: resume.photoHidden ? undefined : resume.photoUri || undefined,
    summaryHeading: headingOf('summary'),
    sections: printedSections(resume)
      .filter(section => !resume.hiddenSections?.includes(section))
      .map(section => ({
        section,
        heading: headingOf(section),
        entries: shown.filter(entry => entry.section === section),
      }))
      .filter(section => section.entries.length > 0),
  };
}
