import { isBefore, type CalendarDate } from '../dates/calendarDate';
import { safeHref } from '../links';
import { isSectionId, kindOf, type SectionKind, type StandardSection } from '../records/entry';
import type { Content } from '../records/kinds';
import type { PersonalField } from '../records/resume';
import { isFilled } from './content';
import { isJapaneseForm } from './format';
import { sectionOf, sectionsOf, type SectionFields } from './sections';

type Entry = Content<'entries'>;
type Advised = Pick<
  Content<'resumes'>,
  'personal' | 'hiddenFields' | 'fitOnePage' | 'format' | 'motivation'
> &
  SectionFields & {
    /** The dotted paths of its wrong or half-typed fields. */
    wrong?: readonly string[];
  };

export interface PageFill {
  pageCount: number;
  lastPageLines: number;
}

/** Something that would improve the résumé, with the place where it is done. */
export type Advice =
  | { kind: 'name' | 'contact' | 'email' | 'summary' | 'birthDate'; personal: PersonalField }
  | { kind: 'experience' | 'education' | 'skill'; section: StandardSection }
  | { kind: 'title' | 'dates' | 'description' | 'expired'; entry: Entry; field: keyof Entry }
  | { kind: 'unfinished'; entry: Entry; field?: undefined }
  | { kind: 'wrongField'; path: string }
  | { kind: 'motivation' | 'nameHidden' | 'allHidden' | 'lastPage' | 'fitOnePage' };

const SHORT_PAGE_LINES = 8;

const URGENCY: Partial<Record<Advice['kind'], number>> = {
  unfinished: 3,
  wrongField: 3,
  allHidden: 3,
  nameHidden: 2,
  name: 2,
  contact: 2,
  email: 2,
  lastPage: 1,
  fitOnePage: 1,
};
const urgency = ({ kind }: Advice) => URGENCY[kind] ?? 0;

export const isEmail = (text: string) => !!safeHref(text)?.startsWith('mailto:');

function entryAdvice(entry: Entry, today: CalendarDate): Advice[] {
  const { title, organisation, startDate, endDate, description } = entry;
  const section = kindOf(entry.section);
  const advice: Advice[] = [];
  const needsNoTitle = section === 'ownText' || (section === 'education' && isFilled(organisation));
  if (!isFilled(title) && !needsNoTitle) advice.push({ kind: 'title', entry, field: 'title' });
  if (section === 'experience' && !startDate)
    advice.push({ kind: 'dates', entry, field: 'startDate' });
  if (section === 'experience' && !isFilled(description))
    advice.push({ kind: 'description', entry, field: 'description' });
  if (section === 'certification' && endDate && isBefore(endDate, today))
    advice.push({ kind: 'expired', entry, field: 'endDate' });
  return advice;
}

/** Judges what prints, so hidden parts neither count nor draw advice. `done` runs from 0 to 1. */
export function review(
  resume: Advised,
  entries: readonly { value: Entry; unfinished: boolean }[],
  today: CalendarDate,
  pages?: PageFill,
): { done: number; advice: Advice[] } {
  const { personal, hiddenFields, fitOnePage, wrong = [] } = resume;
  const hiddenSections = sectionsOf(resume).filter(section => section.hidden);
  const printed = entries.filter(({ value }) => {
    const section = isSectionId(value.section) && sectionOf(resume, value.section);
    return section && !section.hidden && !section.onRequest && !value.hidden;
  });
  const hidden = (field: PersonalField) => !!hiddenFields?.includes(field);
  const prints = (field: PersonalField) => isFilled(personal[field]) && !hidden(field);
  const lists = (kind: SectionKind) => printed.some(({ value }) => kindOf(value.section) === kind);
  const has = (kind: StandardSection) => sectionOf(resume, kind).hidden || lists(kind);

  // A 履歴書 has no place for skills, a summary or descriptions, and has boxes of its own to fill.
  const ruled = resume.format === 'rirekisho';
  const ofFormat: [boolean, Advice][] = ruled
    ? [
        [prints('birthDate') || hidden('birthDate'), { kind: 'birthDate', personal: 'birthDate' }],
        [isFilled(resume.motivation), { kind: 'motivation' }],
      ]
    : [
        [has('skill'), { kind: 'skill', section: 'skill' }],
        [prints('summary') || hidden('summary'), { kind: 'summary', personal: 'summary' }],
      ];
  const essentials: [boolean, Advice][] = [
    [
      prints('fullName'),
      hidden('fullName') ? { kind: 'nameHidden' } : { kind: 'name', personal: 'fullName' },
    ],
    [prints('email') || prints('phone'), { kind: 'contact', personal: 'email' }],
    [
      has('experience') || lists('project') || lists('volunteering'),
      { kind: 'experience', section: 'experience' },
    ],
    [has('education'), { kind: 'education', section: 'education' }],
    ...ofFormat,
  ];
  const missing = essentials.flatMap(([met, advice]) => (met ? [] : [advice]));
  const flaws = printed.flatMap(({ value, unfinished }): Advice[] =>
    unfinished
      ? [{ kind: 'unfinished', entry: value }]
      : entryAdvice(value, today).filter(({ kind }) => !ruled || kind !== 'description'),
  );
  if (prints('email') && !isEmail(personal.email)) flaws.push({ kind: 'email', personal: 'email' });
  if (
    !isJapaneseForm(resume.format) &&
    pages &&
    pages.pageCount > 1 &&
    pages.lastPageLines <= SHORT_PAGE_LINES
  )
    flaws.push({ kind: pages.pageCount === 2 && !fitOnePage ? 'fitOnePage' : 'lastPage' });
  if (printed.length === 0 && (entries.length > 0 || hiddenSections.length > 0))
    flaws.push({ kind: 'allHidden' });
  for (const path of wrong) flaws.push({ kind: 'wrongField', path });

  // All flaws together cost no more than one missing essential.
  const earned = essentials.length - missing.length;
  const done = Math.max(0, earned - Math.min(flaws.length / 4, 1)) / essentials.length;
  return { done, advice: [...flaws, ...missing].sort((a, b) => urgency(b) - urgency(a)) };
}
