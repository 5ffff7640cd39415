import { memoized } from '../../utils/memoized';
import { plainText, type RichText } from '../../domain/richText/richText';
import { html, type Html } from '../html';
import { richTextBlocks } from '../richTextHtml';
import { textHtml } from '../textHtml';
import { headerMarkup } from './headerMarkup';
import type { Closing } from './lebenslauf';
import type { Outline } from './outline';
import { linked, pieceMarkup, pieces, separated, span, tag } from './pieceMarkup';
import { piece, type Piece } from './pieces';
import type { Employer, Listing, OutlineItem, Post } from './sectionOutline';
import type { Theme } from './themes/theme';
import { bracketed, WORDING, type Wording } from './wording';

/** An entry whose description takes up to about this many lines is not divided between pages. */
const BRIEF = { lines: 9, charactersPerLine: 100 };

export const PAGE_BREAK = html`<div data-page-break></div>`;

const breakIf = (newPage?: boolean) => (newPage ? [PAGE_BREAK] : []);

const proseBlocks = memoized((text: RichText) => richTextBlocks(text));

const isBrief = (text: RichText) =>
  plainText(text)
    .split('\n')
    .reduce((lines, line) => lines + (Math.ceil(line.length / BRIEF.charactersPerLine) || 1), 0) <=
  BRIEF.lines;

function prose(text: RichText | undefined, place: string, keepLast = false): Html[] {
  if (!text) return [];
  const brief = isBrief(text);
  return proseBlocks(text).map(({ markup }, index, all) =>
    tag(
      'div',
      `prose ${place}${brief ? ' brief' : ''}`,
      markup,
      index < all.length - 1 ? brief : keepLast,
    ),
  );
}

/** A line's main text, and set off from it what else there is to say. */
const withAside = (main: Piece[], aside: Piece[]) => [
  span('main', main.map(pieceMarkup)),
  aside.length > 0 && [' ', span('aside', pieces(aside))],
];

function employerHeading({ name, context }: Employer): Html {
  // Hiring software takes bold capitals on a line of their own for the start of a new section.
  const capitals = context.length === 0 && /[A-Z]/.test(name.text) && !/[a-z]/.test(name.text);
  return tag('h3', capitals ? 'employer capitals' : 'employer', withAside([name], context), true);
}

/** Under its employer's heading a role has little context, which then shares the title's line. */
const postBlocks = memoized(
  (post: Post, side: Theme['dates'], place: string, isRole: boolean): Html[] => {
    const { title, dates, datesNote, context, description, closing } = post;
    const rest = [
      ...prose(description, place, closing.length > 0),
      tag('p', `closing ${place}`, pieces(closing)),
    ].filter(block => block.markup);
    // The column of dates has no room for a note.
    const inGutter = side === 'left';
    const aside = [...piece(inGutter ? datesNote : ''), ...(isRole ? context : [])];
    const name = tag('h3', 'title', withAside(title, aside));
    const when = span('dates', [dates, !inGutter && datesNote]);
    const head = [
      tag(
        'div',
        'line',
        inGutter ? [html`<span class="gutter">${when}</span>`, name] : [name, when],
      ),
      !isRole && tag('p', 'context', pieces(context)),
    ];
    return [...breakIf(post.newPage), tag('div', `head ${place}`, head, rest.length > 0), ...rest];
  },
);

function listingBlocks(listing: Listing, theme: Theme, words: Wording, section: string): Html[] {
  const { note, items, descriptions } = listing;
  const label = listing.label && textHtml(listing.label);
  const remark = (text: string) => span('note', textHtml(bracketed(text, words)));
  const list = separated(
    items
      .map(
        item =>
          html`${span('what', linked({ text: item.name, href: item.href }))}${remark(item.note)}`,
      )
      .filter(item => item.markup),
    section === 'language' ? ' · ' : words.comma,
  );
  const content =
    theme.dates === 'left'
      ? [
          html`<span class="gutter">${span('group', label)}</span>`,
          tag('p', 'items', [note && span('note', note + words.colon), list]),
        ]
      : [label && span('group', [label, remark(note), span('note', words.colon)]), list];
  return [
    tag('div', `listing in-${section}`, content),
    ...descriptions.flatMap(text => prose(text, 'of-listing')),
  ];
}

function itemBlocks(item: OutlineItem, theme: Theme, words: Wording, section: string): Html[] {
  switch (item.shape) {
    case 'text':
      return prose(item.text, 'of-summary');
    case 'listing':
      return listingBlocks(item, theme, words, section);
    case 'post':
      return postBlocks(item, theme.dates, `of-post in-${section}`, false);
    case 'employer':
      return [
        ...breakIf(item.newPage),
        employerHeading(item),
        ...item.roles.flatMap(role => postBlocks(role, theme.dates, 'of-post of-role', true)),
      ];
  }
}

function closingMarkup({ line, signature, name }: Closing): Html {
  const image = signature && html`<img alt="" data-image="${signature}" />`;
  return html`<div class="signed" data-keep-lines><p>${textHtml(line)}</p><div class="signature">${image}</div>${tag('p', 'signer', textHtml(name))}</div>`;
}

/** One flat run of blocks in reading order, which the paginator may break between or within. */
export function resumeBlocks(outline: Outline, theme: Theme): string[] {
  const words = WORDING[outline.language];
  return [
    headerMarkup(outline, theme),
    ...outline.sections.flatMap(({ section, heading, items, newPage }) => [
      ...breakIf(newPage),
      tag('h2', 'heading', span('words', textHtml(heading)), true),
      ...items.flatMap(item => itemBlocks(item, theme, words, section)),
    ]),
    ...(outline.closing ? [closingMarkup(outline.closing)] : []),
  ]
    .map(block => block.markup)
    .filter(Boolean);
}

/** About how many ems the longest date or group name takes, where a wide character is one. */
export function gutterWidth({ sections }: Outline): number {
  const texts = sections
    .flatMap(({ items }) => items)
    .flatMap((item): OutlineItem[] => (item.shape === 'employer' ? item.roles : [item]))
    .map(item => (item.shape === 'post' ? item.dates : item.shape === 'listing' ? item.label : ''));
  const width = (text: string) =>
    (text.length + text.replace(/[^\u2e80-\uffef]/g, '').length * 0.8) * 0.56;
  return Math.ceil(texts.reduce((widest, text) => Math.max(widest, width(text)), 0));
}
