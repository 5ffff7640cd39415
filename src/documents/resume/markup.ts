import type { RichText } from '../../domain/richText';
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
// prettier-ignore
const RULE = html`<svg class="rule" viewBox="0 0 16 16" preserveAspectRatio="none" aria-hidden="true"><text y="12.5">—</text></svg>`;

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

function pieces(list: Piece[], withIcons = false): Html[] {
  const items = list.map(piece => {
    const text = piece.href ? html`<a href="${piece.href}">${piece.text}</a>` : piece.text;
    return html`${withIcons && iconOf(piece)}${span('label', piece.label)}${span(piece.kind ?? 'plain', text)}`;
  });
  return separated(items, ' · ');
}

function header(outline: Outline, theme: Theme): Html {
  const { photo, nameReading, name, headline, contacts, facts } = outline;
  const texts = tag('div', 'who', [
    tag('p', 'reading', nameReading),
    tag('h1', 'name', name),
    tag('p', 'headline', headline),
    tag('p', 'contacts', pieces(contacts, theme.contactIcons)),
    tag('p', 'facts', pieces(facts)),
  ]);
  return tag('header', photo ? 'top with-photo' : 'top', [
    texts,
    photo && html`<img class="photo" alt="" data-image="${photo}" />`,
  ]);
}

const prose = (text: RichText | undefined, place: string) =>
  richTextBlocks(text).map(({ markup }) => tag('div', `prose ${place}`, markup));

function titleLine({ title, dates }: Post, theme: Theme): HtmlPart {
  const name = tag('h3', 'title', pieces(title));
  const when = span('dates', dates);
  const rule = dates && title.length > 0 && RULE;
  return {
    right: [name, rule, when],
    left: [html`<span class="gutter">${when}${rule}</span>`, name],
    beside: [name, ' ', when],
    above: [when, name],
  }[theme.dates];
}

function postBlocks(post: Post, theme: Theme, place: string): Html[] {
  const rest = [
    ...prose(post.description, place),
    tag('p', `closing ${place}`, pieces(post.closing)),
  ].filter(block => block.markup);
  const head = [
    tag('div', 'line', titleLine(post, theme)),
    tag('p', 'context', pieces(post.context)),
  ];
  return [tag('div', `head ${place}`, head, rest.length > 0), ...rest];
}

function listingBlocks(listing: Listing, theme: Theme, words: Wording, section: string): Html[] {
  const { label, note, items, descriptions } = listing;
  const remark = (text: string) => span('note', bracketed(text, words));
  const entries = items.map(item => span('tag', [span('what', item.name), remark(item.note)]));
  const list = separated(
    entries.filter(entry => entry.markup),
    section === 'language' && theme.skills !== 'tags' ? ' · ' : words.comma,
  );
  const name =
    label && span('group', [label, remark(note), theme.skills === 'line' && words.colon]);
  const content =
    theme.skills === 'line'
      ? [name, list]
      : [
          theme.skills === 'column'
            ? html`<span class="gutter">${name}${label && RULE}</span>`
            : name,
          tag('p', 'items', list),
        ];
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
      return postBlocks(item, theme, `of-post in-${section}`);
    case 'employer':
      return [
        tag('h3', 'employer', pieces(item.name), true),
        ...item.roles.flatMap(role => postBlocks(role, theme, 'of-post of-role')),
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

export function runningHead({ name }: Outline): string {
  const pages = html`<span data-page-number></span> / <span data-page-count></span>`;
  return tag('p', 'running', [span('runner', name), name && ' · ', pages]).markup;
}
