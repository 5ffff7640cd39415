import { groupBy, splitWhere } from '../../utils/collections';
import type { Language } from '../../domain/language';
import { safeHref } from '../../domain/links';
import { memoized } from '../../utils/memoized';
import type { Content } from '../../domain/records/kinds';
import { groupKey } from '../../domain/resume/content';
import { isBlank, type RichText } from '../../domain/richText/richText';
import { clean, fold, joined } from '../../domain/text';
import { namesDays, printedDate, printedPeriod } from './dates';
import { linkPiece, piece, type Piece } from './pieces';
import type { VisibleSection } from './visible';
import { bracketed, WORDING, type Wording } from './wording';

type Entry = Content<'entries'>;

/** A job, course, project or certificate. */
export interface Post {
  shape: 'post';
  title: Piece[];
  dates: string;
  /** Says that the end is expected. */
  datesNote: string;
  /** The line under the title. */
  context: Piece[];
  description?: RichText;
  /** The line after the description. */
  closing: Piece[];
}

/** An employer or a school, over the consecutive roles or the course there. */
export interface Employer {
  shape: 'employer';
  name: Piece;
  /** Beside the name: the place, if every role has the same. */
  context: Piece[];
  roles: Post[];
}

/** A group of skills, or the languages. */
export interface Listing {
  shape: 'listing';
  label: string;
  /** The level that every item shares. */
  note: string;
  items: { name: string; note: string; href?: string }[];
  descriptions: RichText[];
}

export type OutlineItem = Post | Employer | Listing | { shape: 'text'; text: RichText };

const descriptionOf = ({ description }: Entry) => (isBlank(description) ? undefined : description);

export function levelName(
  { level, levelText }: Pick<Entry, 'level' | 'levelText'>,
  words: Wording,
): string {
  if (clean(levelText) || level === undefined) return clean(levelText);
  return typeof level === 'number' ? words.skillLevels[level] : words.languageLevels[level];
}

export function fluencyText(entry: Entry, words: Wording): string {
  return joined(
    [levelName(entry, words), entry.cefr, joined([entry.test, entry.score], ' ')],
    words.comma,
  );
}

/** Skills by group, in the order in which the groups first appear. */
export function skillGroups(entries: readonly Entry[]): [string, Entry[]][] {
  const groups = groupBy(entries, entry => groupKey(entry.group));
  return [...groups.values()].map(skills => [clean(skills[0]?.group), skills]);
}

function organisationOf({ organisation, url }: Entry): Piece[] {
  const href = safeHref(url);
  return href && clean(organisation)
    ? piece(organisation, { kind: 'lead', href })
    : [...piece(organisation, { kind: 'lead' }), ...linkPiece(url)];
}

function listing(label: string, entries: Entry[], language: Language): Listing {
  const words = WORDING[language];
  const withDays = namesDays(entries);
  const levels = entries.map(entry =>
    entry.section === 'language' ? fluencyText(entry, words) : levelName(entry, words),
  );
  const shared = label && levels.length > 1 && new Set(levels).size === 1 ? (levels[0] ?? '') : '';
  const itemOf = (entry: Entry, index: number) => {
    const { title, organisation, startDate, endDate, url } = entry;
    const href = safeHref(url);
    const dates = startDate || endDate ? printedPeriod(entry, language, withDays) : '';
    const remarks = [shared ? '' : levels[index], organisation, dates, href ? '' : url];
    return { name: clean(title), note: joined(remarks, words.comma), href };
  };
  return {
    shape: 'listing',
    label,
    note: shared,
    items: entries.map(itemOf),
    descriptions: entries.flatMap(entry => descriptionOf(entry) ?? []),
  };
}

/** What the heading over a post has said already. */
type Said = 'nothing' | 'organisation' | 'organisationAndPlace';

/** What a post says besides its description. */
function partsOf(entry: Entry, language: Language, withDays: boolean, said: Said) {
  const words = WORDING[language];
  const { title, fieldOfStudy } = entry;
  const dates = printedPeriod(entry, language, withDays);
  const labelled = (label: keyof Wording['labels'], text: string | undefined) =>
    piece(text, { label: words.labels[label] + words.colon });
  const where = [
    ...(said === 'nothing' ? organisationOf(entry) : []),
    ...(said === 'organisationAndPlace' ? [] : piece(entry.location)),
  ];
  switch (entry.section) {
    case 'education':
      return {
        title:
          language === 'ja' || language === 'zh'
            ? joined([fieldOfStudy, title], ' ')
            : joined([title, fieldOfStudy], words.comma),
        dates,
        context: [...where, ...labelled('grade', entry.grade)],
      };
    case 'project':
      return {
        title,
        dates,
        context: [
          ...piece(entry.role, { kind: 'lead' }),
          ...piece(entry.organisation),
          ...linkPiece(entry.url),
        ],
        closing: labelled('technologies', joined(entry.technologies ?? [], words.comma)),
      };
    case 'certification':
      return {
        title,
        dates: printedDate(entry.startDate, language, withDays),
        context: [
          ...piece(entry.organisation, { kind: 'lead' }),
          ...labelled(
            'validUntil',
            entry.current ? '' : printedDate(entry.endDate, language, withDays),
          ),
          ...labelled('credentialId', entry.credentialId),
          ...linkPiece(entry.url),
        ],
      };
    default:
      return {
        title,
        dates,
        context: [
          ...where,
          ...piece(entry.employmentType && words.employment[entry.employmentType]),
        ],
      };
  }
}

/** While one entry is typed, the others stay the same objects, and so do their posts. */
const postOf = memoized((entry: Entry, language: Language, withDays: boolean, said: Said): Post => {
  const words = WORDING[language];
  const { title, dates, context, closing = [] } = partsOf(entry, language, withDays, said);
  return {
    shape: 'post',
    // Without a title of its own, a post is headed by the first thing it says.
    title: clean(title) ? piece(title) : context.slice(0, 1),
    dates,
    datesNote: entry.endExpected && entry.endDate ? bracketed(words.expected, words) : '',
    context: clean(title) ? context : context.slice(1),
    description: descriptionOf(entry),
    closing,
  };
});

const employerKey = memoized((entry: Entry) => fold(clean(entry.organisation)));

/** Jobs and courses all lead with where they were, so that one role and several look alike. */
function atOrganisation(
  entries: [Entry, ...Entry[]],
  post: (entry: Entry, said: Said) => Post,
): OutlineItem {
  const [first] = entries;
  const [name, ...rest] = organisationOf({ ...first, url: entries.find(role => role.url)?.url });
  const isUntitled = entries.length === 1 && !clean(first.title) && !clean(first.fieldOfStudy);
  if (!name || !clean(first.organisation) || isUntitled) return post(first, 'nothing');
  const onePlace = entries.every(role => clean(role.location) === clean(first.location));
  return {
    shape: 'employer',
    name,
    context: [...rest, ...(onePlace ? piece(first.location) : [])],
    roles: entries.map(role => post(role, onePlace ? 'organisationAndPlace' : 'organisation')),
  };
}

export function sectionItems(
  { section, entries }: VisibleSection,
  language: Language,
): OutlineItem[] {
  const withDays = namesDays(entries);
  const post = (entry: Entry, said: Said = 'nothing') => postOf(entry, language, withDays, said);
  switch (section) {
    case 'experience':
      return splitWhere(
        entries,
        (entry, before) => employerKey(entry) === '' || employerKey(entry) !== employerKey(before),
      ).map(roles => atOrganisation(roles, post));
    case 'education':
      return entries.map(entry => atOrganisation([entry], post));
    case 'skill':
      return skillGroups(entries).map(([label, skills]) => listing(label, skills, language));
    case 'language':
      return [listing('', entries, language)];
    default:
      return entries.map(entry => post(entry));
  }
}
