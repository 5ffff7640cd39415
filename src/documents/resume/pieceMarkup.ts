import type { LinkedText } from '../../domain/links';
import { html, type Html, type HtmlPart } from '../html';
import { textHtml } from '../textHtml';
import type { Piece } from './pieces';

/** An element, or nothing when it would be empty. */
export function tag(name: string, className: string, content: HtmlPart, keep = false): Html {
  const inner = html`${content}`;
  return inner.markup
    ? html`<${name} class="${className}"${keep && html` data-keep`}>${inner}</${name}>`
    : inner;
}

export const span = (className: string, content: HtmlPart) => tag('span', className, content);

/** Each separator ends the item before it, so that no line starts with one. */
export function separated(items: Html[], separator: string, className = 'item'): Html[] {
  const mark = span('separator', separator.trim());
  return items.map(
    (item, index) =>
      html`${span(className, [item, index < items.length - 1 && mark])}${separator.endsWith(' ') && ' '}`,
  );
}

export const linked = ({ text, href }: LinkedText) =>
  href ? html`<a href="${href}">${textHtml(text)}</a>` : textHtml(text);

/** An address or number moves to the next line rather than break, unless it is longer than one. */
export function pieceMarkup({ label, kind, stretches, ...content }: Piece): Html {
  const value =
    stretches?.map(stretch => span(stretch.href ? 'whole' : 'plain', linked(stretch))) ??
    span(kind === 'email' || kind === 'link' ? 'whole' : (kind ?? 'plain'), linked(content));
  return html`${span('label', label && textHtml(label))}${value}`;
}

export const pieces = (list: Piece[]) => separated(list.map(pieceMarkup), ' · ', 'piece');
