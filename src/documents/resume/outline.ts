import type { Language } from '../../domain/language';
import type { SectionId } from '../../domain/records/entry';
import { isBlank } from '../../domain/richText/richText';
import { clean } from '../../domain/text';
import { contactsOf, personalFactsOf } from './personalOutline';
import type { Piece } from './pieces';
import { sectionItems, type OutlineItem } from './sectionOutline';
import type { VisibleResume } from './visible';
import type { Heading } from './wording';

export interface OutlineSection {
  id: SectionId | 'summary';
  section: Heading;
  heading: string;
  items: OutlineItem[];
}

/** Every word that a résumé prints, in reading order. A theme adds only the look. */
export interface Outline {
  language: Language;
  name: string;
  nameReading: string;
  headline: string;
  photo?: string;
  contacts: Piece[];
  facts: Piece[];
  sections: OutlineSection[];
}

export function outlineOf(visible: VisibleResume): Outline {
  const { language, personal, photo, summaryHeading } = visible;
  const sections = visible.sections.map((section): OutlineSection => ({
    id: section.id,
    section: section.section,
    heading: section.heading,
    items: sectionItems(section, language),
  }));
  if (personal.summary && !isBlank(personal.summary)) {
    sections.unshift({
      id: 'summary',
      section: 'summary',
      heading: summaryHeading,
      items: [{ shape: 'text', text: personal.summary }],
    });
  }
  return {
    language,
    name: clean(personal.fullName),
    nameReading: clean(personal.nameReading),
    headline: clean(personal.headline),
    photo,
    contacts: contactsOf(personal, language),
    facts: personalFactsOf(personal, language),
    sections,
  };
}

export function hasHeader({
  name,
  nameReading,
  headline,
  photo,
  contacts,
  facts,
}: Outline): boolean {
  return !!(name || nameReading || headline || photo) || contacts.length + facts.length > 0;
}
