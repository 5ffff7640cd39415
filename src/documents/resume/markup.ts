import { memoized } from '../../utils/memoized';
import type { RichText } from '../../domain/richText/richText';
import { html, type Html, type HtmlPart } from '../html';
import { richTextBlocks } from '../richTextHtml';
import { iconOf } from './icons';
import type { Outline } from './outline';
import type { Piece } from './pieces';
import type { Listing, OutlineItem, Post } from './sectionOutline';
import type { Theme } from './themes/theme';
import { bracketed, WORDING, type Wording } from './wording';

/**
 * The rule between a title and its dates is one stretched dash. Being text, it joins the two into
 * one line for programs that read a PDF by position, which would otherwise see a column of dates.
 */
const RULE = html`<svg class="rule" viewBox="0 0 16 10" preserveAspectRatio="none" aria-hidden="true"><text y="10">—</text></svg>`;

/** From this many characters a name is set smaller, so that it does not push the rest down the page. */
const LONG_NAME = 24;

/** An element, or nothing when it would be empty. */
function tag(name: string, className: string, content: HtmlPart, keep = false): Html {
  const inner = html`${content}`;
  return inner.markup
    ? html`<${name} class="${className}"${keep && html` data-keep`}>${inner}</${name}>`
    : inner;
}
const span = (className: string, content: HtmlPart) => tag('span', className, content);

/** Each separator ends the item before it, so that no line starts with one. */
function separated(items: Html[], separator: string): Html[] {
  const mark = span('separator', separator.trimEnd());
  return items.map(
    (item, index) =>
      html`${span('item', [item, index < items.length - 1 && mark])}${separator.endsWith(' ') && ' '}`,
  );
}

const linked = (text: string, href?: string) => (href ? html`<a href="${href}">${text}</a>` : text);

function pieceMarkup({ text, label, href, kind }: Piece): Html {
  return html`${span('label', label)}${span(kind ?? 'plain', linked(text, href))}`;
}

const pieces = (list: Piece[]) => separated(list.map(pieceMarkup), ' · ');

/** Icons leave gaps that read as columns, so the contacts do run down one column and then the next. */
function contactColumns(contacts: Piece[]): Html {
  const half = Math.ceil(contacts.length / 2);
  const column = (list: Piece[]) =>
    tag(
      'div',
      'column',
      list.map(piece => tag('p', 'contact', [iconOf(piece), span('text', pieceMarkup(piece))])),
    );
  return tag('div', 'contacts columns', [
    column(contacts.slice(0, half)),
    column(contacts.slice(half)),
  ]);
}

function header(outline: Outline, theme: Theme): Html {
  const { photo, nameReading, name, headline, contacts, facts } = outline;
  const texts = tag('div', 'who', [
    tag('p', 'reading', nameReading),
    tag('h1', 'name', name.length > LONG_NAME ? span('long', name) : name),
    tag('p', 'headline', headline),
    theme.contactIcons ? contactColumns(contacts) : tag('p', 'contacts', pieces(contacts)),
    tag('p', 'facts', pieces(facts)),
  ]);
  return tag('header', photo ? 'top with-photo' : 'top', [
    texts,
    photo && html`<img class="photo" alt="" data-image="${photo}" />`,
  ]);
}

const proseBlocks = memoized((text: RichText) => richTextBlocks(text));

function prose(text: RichText | undefined, place: string, keepLast = false): Html[] {
  if (!text) return [];
  return proseBlocks(text).map(({ markup }, index, all) =>
    tag('div', `prose ${place}`, markup, keepLast && index === all.length - 1),
  );
}

function titleLine({ title, dates, datesNote }: Post, theme: Theme, aside: HtmlPart): HtmlPart {
  const inGutter = theme.dates === 'left';
  const name = tag('h3', 'title', [pieces(title), inGutter && span('note', datesNote), aside]);
  const when = span('dates', [dates, !inGutter && datesNote]);
  const rule = dates && title.length > 0 && RULE;
  return {
    right: [name, rule, when],
    left: [html`<span class="gutter">${when}${rule}</span>`, name],
    beside: [name, ' ', when],
    above: [when, name],
  }[theme.dates];
}

/** Under its employer's heading a role has little context, which then shares the title's line. */
const postBlocks = memoized((post: Post, theme: Theme, place: string, isRole: boolean): Html[] => {
  const rest = [
    ...prose(post.description, place, post.closing.length > 0),
    tag('p', `closing ${place}`, pieces(post.closing)),
  ].filter(block => block.markup);
  const context = pieces(post.context);
  const aside = isRole && context.length > 0 && span('aside', [' · ', context]);
  const head = [
    tag('div', 'line', titleLine(post, theme, aside)),
    !isRole && tag('p', 'context', context),
  ];
  return [tag('div', `head ${place}`, head, rest.length > 0), ...rest];
});

function listingBlocks(listing: Listing, theme: Theme, words: Wording, section: string): Html[] {
  const { label, note, items, descriptions } = listing;
  const remark = (text: string) => span('note', bracketed(text, words));
  const list = separated(
    items
      .map(item => span('tag', [span('what', linked(item.name, item.href)), remark(item.note)]))
      .filter(item => item.markup),
    section === 'language' && theme.skills !== 'tags'
      ? ' · '
      : theme.skills === 'tags'
        ? words.comma.trim()
        : words.comma,
  );
  const content = {
    line: [label && span('group', [label, remark(note), span('note', words.colon)]), list],
    tags: [label && tag('p', 'group', [label, remark(note)], true), tag('p', 'items', list)],
    column: [
      html`<span class="gutter">${span('group', label)}${label && RULE}</span>`,
      tag('p', 'items', [note && span('note', note + words.colon), list]),
    ],
  }[theme.skills];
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
      return postBlocks(item, theme, `of-post in-${section}`, false);
    case 'employer':
      return [
        tag('h3', 'employer', pieces(item.name), true),
        ...item.roles.flatMap(role => postBlocks(role, theme, 'of-post of-role', true)),
      ];
  }
}

/** One flat run of blocks in reading order, which the paginator may break between or within. */
export function resumeBlocks(outline: Outline, theme: Theme): string[] {
  const words = WORDING[outline.language];
  return [
    header(outline, theme),
    ...outline.sections.flatMap(({ section, heading, items }) => [
      tag('h2', 'heading', span('words', heading), true),
      ...items.flatMap(item => itemBlocks(item, theme, words, section)),
    ]),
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

export function runningHead({ name }: Outline): string {
  const pages = html`<span data-page-number></span> / <span data-page-count></span>`;
  return tag('p', 'running', [span('runner', name), name && ' · ', pages]).markup;
}
