import { groupBy, splitWhere } from '../../utils/collections';
import type { Language } from '../../domain/language';
import { safeHref } from '../../domain/links';
import { memoized } from '../../utils/memoized';
import type { Content } from '../../domain/records/kinds';
import { groupKey } from '../../domain/resume/content';
import { isOpenEnded } from '../../domain/resume/period';
import { hasField, specOf, type Place } from '../../domain/resume/sectionTable';
import { isBlank, richTextOf, type RichText } from '../../domain/richText/richText';
import { clean, fold, joined } from '../../domain/text';
import { namesDays, printedDate, printedPeriod, type PrintedDateStyle } from './dates';
import { piecesAt, REMARKS } from './fieldPieces';
import { linkPiece, piece, pieceText, type Piece } from './pieces';
import { bulletsOf, paragraphsOf } from './proseOutline';
import type { VisibleSection } from './visible';
import { bracketed, WORDING, type Wording } from './wording';

type Entry = Content<'entries'>;

/** An entry with a title line of its own, such as a job, a project or an award. */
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
  newPage?: boolean;
}

/** An employer or a school, over the consecutive roles or the course there. */
export interface Employer {
  shape: 'employer';
  name: Piece;
  /** Beside the name: the place, if every role has the same. */
  context: Piece[];
  roles: Post[];
  newPage?: boolean;
}

/** A group of skills, the languages or the interests. */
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

function listing(
  label: string,
  entries: Entry[],
  language: Language,
  style?: PrintedDateStyle,
): Listing {
  const words = WORDING[language];
  const withDays = namesDays(entries);
  const levels = entries.map(entry => fluencyText(entry, words));
  const shared = label && levels.length > 1 && new Set(levels).size === 1 ? (levels[0] ?? '') : '';
  const itemOf = (entry: Entry, index: number) => {
    const { title, startDate, endDate, url } = entry;
    const href = safeHref(url);
    const dates =
      startDate || (endDate && !isOpenEnded(entry))
        ? printedPeriod(entry, language, withDays, style)
        : '';
    const facts = piecesAt(REMARKS, entry, language, withDays, style).map(pieceText);
    const remarks = [shared ? '' : levels[index], ...facts, dates, href ? '' : url];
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
function partsOf(
  entry: Entry,
  language: Language,
  withDays: boolean,
  said: Said,
  style?: PrintedDateStyle,
) {
  const at = (places: Place[], from = entry) => piecesAt(places, from, language, withDays, style);
  const titles = at(['title']).map(pieceText);
  const { layout } = specOf(entry.section);
  const location = said === 'organisationAndPlace' ? undefined : entry.location;
  const rest = { ...entry, organisation: undefined, url: undefined, location };
  const context =
    layout === 'employers' || layout === 'schools'
      ? [
          ...(said === 'nothing' ? organisationOf(entry) : []),
          ...at(['lead', 'context', 'link'], rest),
        ]
      : [...at(['lead', 'context']), ...at(['link'])];
  return {
    // Japanese and Chinese name the subject before the degree.
    title:
      language === 'ja' || language === 'zh'
        ? titles.reverse().join(' ')
        : titles.join(WORDING[language].comma),
    dates: hasField(entry.section, 'current')
      ? printedPeriod(entry, language, withDays, style)
      : printedDate(entry.startDate, language, withDays, style),
    context,
    closing: at(['closing']),
  };
}

/** While one entry is typed, the others stay the same objects, and so do their posts. */
const postOf = memoized(
  (
    entry: Entry,
    language: Language,
    withDays: boolean,
    said: Said,
    style?: PrintedDateStyle,
  ): Post => {
    const words = WORDING[language];
    const { title, dates, context, closing } = partsOf(entry, language, withDays, said, style);
    return {
      shape: 'post',
      // Without a title of its own, a post is headed by the first thing it says.
      title: clean(title) ? piece(title) : context.slice(0, 1),
      dates,
      datesNote: entry.endExpected && entry.endDate ? bracketed(words.expected, words) : '',
      context: clean(title) ? context : context.slice(1),
      description: descriptionOf(entry),
      closing,
      newPage: entry.newPage,
    };
  },
);

/** For the first item under a heading, whose new page starts above that heading. */
export const withoutBreak = <Item extends OutlineItem>(item: Item): Item =>
  startsPage(item) ? { ...item, newPage: undefined } : item;

export const startsPage = (item?: OutlineItem) => !!item && 'newPage' in item && !!item.newPage;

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
  const roles = entries.map(role => post(role, onePlace ? 'organisationAndPlace' : 'organisation'));
  return {
    shape: 'employer',
    name,
    context: [...rest, ...(onePlace ? piece(first.location) : [])],
    roles: roles.map((role, index) => (index === 0 ? withoutBreak(role) : role)),
    newPage: first.newPage,
  };
}

export function sectionItems(
  { id, entries, onRequest }: VisibleSection,
  language: Language,
  style?: PrintedDateStyle,
): OutlineItem[] {
  if (onRequest) return [{ shape: 'text', text: richTextOf(WORDING[language].onRequest) }];
  const withDays = namesDays(entries);
  const post = (entry: Entry, said: Said = 'nothing') =>
    postOf(entry, language, withDays, said, style);
  switch (specOf(id).layout) {
    case 'employers':
      return splitWhere(
        entries,
        (entry, before) => employerKey(entry) === '' || employerKey(entry) !== employerKey(before),
      ).map(roles => atOrganisation(roles, post));
    case 'schools':
      return entries.map(entry => atOrganisation([entry], post));
    case 'groups':
      return skillGroups(entries).map(([label, skills]) => listing(label, skills, language, style));
    case 'names':
      return [listing('', entries, language, style)];
    case 'posts':
      return entries.map(entry => post(entry));
    case 'bullets':
      return [{ shape: 'text', text: bulletsOf(entries, language) }];
    case 'text':
      return entries.map(entry => ({ shape: 'text', text: paragraphsOf(entry, language) }));
  }
}
