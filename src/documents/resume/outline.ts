import type { Language } from '../../domain/language';
import type { SectionId } from '../../domain/records/entry';
import { isBlank } from '../../domain/richText/richText';
import { clean } from '../../domain/text';
import { inUsWording } from './conventions';
import { closingOf, LEBENSLAUF, personalData, type Closing } from './lebenslauf';
import { contactsOf, personalFactsOf } from './personalOutline';
import type { Piece } from './pieces';
import { sectionItems, startsPage, withoutBreak, type OutlineItem } from './sectionOutline';
import type { VisibleResume } from './visible';
import type { Heading } from './wording';

export interface OutlineSection {
  id: SectionId | 'summary' | 'personal';
  section: Heading | 'personal';
  heading: string;
  items: OutlineItem[];
  newPage?: boolean;
}

/** Every word that a résumé prints, in reading order. A theme adds only the look. */
export interface Outline {
  language: Language;
  /** The document's own name, above the person's, where a format has one. */
  title: string;
  name: string;
  nameReading: string;
  headline: string;
  photo?: string;
  contacts: Piece[];
  facts: Piece[];
  sections: OutlineSection[];
  closing?: Closing;
}

function draftOutline(visible: VisibleResume): Outline {
  const { language, personal, photo, summaryHeading } = visible;
  const { format } = visible.convention;
  const sections = visible.sections.map((section): OutlineSection => ({
    id: section.id,
    section: section.section,
    heading: section.heading,
    newPage: section.newPage,
    items: sectionItems(section, language, visible.dateStyle).map(item =>
      format === 'us' ? inUsWording(item) : item,
    ),
  }));
  if (personal.summary && !isBlank(personal.summary)) {
    sections.unshift({
      id: 'summary',
      section: 'summary',
      heading: summaryHeading,
      items: [{ shape: 'text', text: personal.summary }],
    });
  }
  const outline: Outline = {
    language,
    title: '',
    name: clean(personal.fullName),
    nameReading: clean(personal.nameReading),
    headline: clean(personal.headline),
    photo,
    contacts: contactsOf(personal, language),
    facts: personalFactsOf(personal, language, visible.dateStyle),
    sections,
  };
  if (format !== 'lebenslauf') return outline;
  return {
    ...outline,
    title: LEBENSLAUF,
    contacts: [],
    facts: [],
    sections: [...personalData(outline), ...sections],
    closing: closingOf(visible),
  };
}

/** No heading is left behind by its first entry's new page, and no first page stays empty. */
export function outlineOf(visible: VisibleResume): Outline {
  const outline = draftOutline(visible);
  const sections = outline.sections.map((section, index) => ({
    ...section,
    newPage: (index > 0 || hasHeader(outline)) && (section.newPage || startsPage(section.items[0])),
    items: section.items.map((item, place) => (place === 0 ? withoutBreak(item) : item)),
  }));
  return { ...outline, sections };
}

export function hasHeader({
  title,
  name,
  nameReading,
  headline,
  photo,
  contacts,
  facts,
}: Outline): boolean {
  return (
    !!(title || name || nameReading || headline || photo) || contacts.length + facts.length > 0
  );
}
