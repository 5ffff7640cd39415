import { uniq } from 'es-toolkit/array';
import type { Content } from '../../../domain/records/kinds';
import { specOf } from '../../../domain/resume/sectionTable';
import { isBlank, type RichNode, type RichText } from '../../../domain/richText/richText';
import { clean, joined } from '../../../domain/text';
import { splitWhere } from '../../../utils/collections';
import { memoized } from '../../../utils/memoized';
import { printedPeriod } from '../dates';
import { contactsOf } from '../personalOutline';
import { linkPiece, piece, pieceText, type Piece } from '../pieces';
import { sectionItems, type Listing, type OutlineItem, type Post } from '../sectionOutline';
import type { VisibleResume, VisibleSection } from '../visible';
import { bracketed, defaultHeading, WORDING, type Heading } from '../wording';
import {
  line,
  typedProse,
  type Form,
  type FormBlock,
  type FormRow,
  type FormText,
} from './formBlocks';
import { employerKey, lastEnd } from './history';
import { isOnShokumu } from './omissions';
import { spelledDate } from './years';

type Entry = Content<'entries'>;

const WIDTHS = [126, 540];
const HEADINGS: Partial<Record<Heading, string>> = {
  experience: '職務経歴',
  skill: '活かせる経験・知識・技術',
};

/** The outline prints a date that it cannot read as it stands, so the years are spelled beforehand. */
const spelled = memoized((entry: Entry, eraYears: boolean): Entry => ({
  ...entry,
  startDate: spelledDate(entry.startDate, eraYears, false),
  endDate: spelledDate(entry.endDate, eraYears, false),
}));

const prose = (text: RichText | undefined): FormText[] =>
  text && !isBlank(text) ? [{ kind: 'prose', text }] : [];

function run(text: string, href?: string, bold = false): RichNode {
  const marks = [
    ...(href ? [{ type: 'link', attrs: { href } }] : []),
    ...(bold ? [{ type: 'bold' }] : []),
  ];
  return { type: 'text', text, marks };
}

const paragraph = (runs: RichNode[]) =>
  prose({
    type: 'doc',
    content: [{ type: 'paragraph', content: runs.filter(({ text }) => text) }],
  });

const pieces = (list: Piece[], bold = false) =>
  paragraph(
    list.flatMap((item, index) => [
      run(index > 0 ? '／' : ''),
      run(pieceText(item), item.href, bold),
    ]),
  );

function listing({ label, note, items, descriptions }: Listing): FormText[] {
  const words = WORDING.ja;
  return [
    ...paragraph([
      run(`・${label && label + bracketed(note, words) + words.colon}`),
      ...items.flatMap((item, index) => [
        run(index > 0 ? words.comma : ''),
        run(item.name, item.href),
        run(bracketed(item.note, words)),
      ]),
    ]),
    ...descriptions.flatMap(prose),
  ];
}

function textsOf(item: OutlineItem, boldTitle = true): FormText[] {
  switch (item.shape) {
    case 'text':
      return prose(item.text);
    case 'listing':
      return listing(item);
    case 'employer':
      return [
        ...pieces([item.name, ...item.context], true),
        ...item.roles.flatMap(role => textsOf(role)),
      ];
    case 'post':
      return [
        ...pieces(item.title, boldTitle),
        ...pieces(item.context),
        ...prose(item.description),
        ...pieces(item.closing),
      ];
  }
}

/** A period takes two lines of the narrow column. */
const postRow = (post: Post): FormRow => ({
  cells: [
    {
      texts: (post.dates + post.datesNote)
        .replace('〜', '\n〜')
        .split('\n')
        .flatMap(text => line(text, 'small')),
      top: true,
    },
    { texts: textsOf(post, !!post.description), top: true },
  ],
});

const postsIn = (items: OutlineItem[]) => items.filter(item => item.shape === 'post');

function employerTable(
  section: VisibleSection,
  roles: [Entry, ...Entry[]],
  eraYears: boolean,
): FormBlock {
  const startDate = roles.flatMap(role => role.startDate || []).sort()[0];
  const stay = {
    ...roles[0],
    startDate,
    endDate: lastEnd(roles),
    current: roles.some(role => role.current),
  };
  const period = printedPeriod(spelled(stay, eraYears), 'ja', false);
  const about = [
    ...uniq(roles.map(role => clean(role.employerProfile))).flatMap(text => piece(text)),
    ...uniq(roles.map(role => clean(role.url))).flatMap(url => linkPiece(url)),
  ];
  const entries = roles.map(role => ({
    ...spelled(role, eraYears),
    organisation: undefined,
    url: undefined,
  }));
  const heads = ['期間', '業務内容'].map(text => ({
    texts: line(text, 'small', { align: 'center' }),
  }));
  const opening = [
    {
      texts: pieces(piece(joined([period, stay.organisation], '\u3000')), true),
      span: 2,
      shaded: true,
    },
    { texts: pieces(about), span: 2 },
  ];
  return {
    kind: 'table',
    widths: WIDTHS,
    rows: [
      ...opening
        .filter(({ texts }) => texts.length > 0)
        .map(cell => ({ height: 28, keep: true, cells: [cell] })),
      { height: 24, keep: true, columnHeads: true, cells: heads },
      ...postsIn(sectionItems({ ...section, entries }, 'ja')).map(postRow),
    ],
  };
}

function sectionBlocks(section: VisibleSection, eraYears: boolean): FormBlock[] {
  if (specOf(section.id).layout === 'employers')
    return splitWhere(
      section.entries,
      (entry, before) => employerKey(entry) !== employerKey(before),
    ).map(roles => employerTable(section, roles, eraYears));
  const items = sectionItems(
    { ...section, entries: section.entries.map(entry => spelled(entry, eraYears)) },
    'ja',
  );
  const posts = postsIn(items);
  return posts.some(post => post.dates)
    ? [{ kind: 'table', widths: WIDTHS, rows: posts.map(postRow) }]
    : items.flatMap(item => textsOf(item));
}

const headed = (heading: string, blocks: FormBlock[]) =>
  blocks.length > 0 ? [...line(`■${heading}`, 'heading'), ...blocks] : [];

/** The 職務経歴書. No model is prescribed; this is the layout that recruiters' own samples share. */
export function shokumu({ personal, summaryHeading, sections, convention }: VisibleResume): Form {
  const { day, eraYears, selfPromotion } = convention;
  const right = { align: 'right' } as const;
  const headingOf = ({ section, heading }: VisibleSection) =>
    (heading === defaultHeading(section, 'ja') && HEADINGS[section]) || heading;
  const links = contactsOf({ website: personal.website, links: personal.links }, 'ja');
  return {
    margins: { top: 60, right: 64, bottom: 60, left: 64 },
    numbered: true,
    blocks: [
      ...line('職務経歴書', 'title', { align: 'center' }),
      ...line(`${spelledDate(day, eraYears)}現在`, 'text', right),
      ...line(clean(personal.fullName) && `氏名\u3000${personal.fullName}`, 'text', right),
      ...links.flatMap(link => line(pieceText(link), 'small', right)),
      ...headed(summaryHeading, prose(personal.summary)),
      ...sections
        .filter(isOnShokumu)
        .flatMap(section => headed(headingOf(section), sectionBlocks(section, eraYears))),
      ...headed('自己PR', typedProse(selfPromotion)),
      ...line('以上', 'text', right),
    ],
  };
}
