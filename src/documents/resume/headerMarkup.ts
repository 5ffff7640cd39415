import { partition } from 'es-toolkit/array';
import { html, type Html } from '../html';
import { textHtml } from '../textHtml';
import { iconOf } from './icons';
import type { Outline } from './outline';
import { pieceMarkup, pieces, span, tag } from './pieceMarkup';
import type { Piece } from './pieces';
import type { Theme } from './themes/theme';

/** From this many characters a name is set smaller, so that it does not push the rest down the page. */
const LONG_NAME = 24;
/** About how many characters of contacts a line holds, and how many a photo and a separator take. */
const CONTACT_LINE = { characters: 108, photo: 24, separator: 4 };
/** A contact of more characters may not fit beside a photo, so all go beneath it. */
const LONG_CONTACT = 70;

const lengthOf = ({ label = '', text }: Piece) => label.length + text.length;

/** The second column drops below the first when both do not fit. */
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

/** Where one line is too short, the links get the second. */
function contactLines({ contacts, photo }: Outline): Html[] {
  const length = contacts.reduce(
    (sum, piece) => sum + lengthOf(piece) + CONTACT_LINE.separator,
    photo ? CONTACT_LINE.photo : 0,
  );
  const lines =
    length > CONTACT_LINE.characters
      ? partition(contacts, ({ kind }) => kind !== 'link')
      : [contacts];
  return lines.map(line => tag('p', 'contacts', pieces(line)));
}

export function headerMarkup(outline: Outline, theme: Theme): Html {
  const { photo, nameReading, name, headline, contacts, facts } = outline;
  const details = [
    theme.contactIcons ? contactColumns(contacts) : contactLines(outline),
    tag('p', 'facts', pieces(facts)),
  ];
  const beneath = photo && contacts.some(piece => lengthOf(piece) > LONG_CONTACT);
  const texts = tag('div', 'who', [
    tag('p', 'document-title', outline.title),
    tag('p', 'reading', textHtml(nameReading)),
    tag('h1', 'name', name.length > LONG_NAME ? span('long', textHtml(name)) : textHtml(name)),
    tag('p', 'headline', textHtml(headline)),
    !beneath && details,
  ]);
  return tag('header', photo ? 'top with-photo' : 'top', [
    texts,
    photo && html`<img class="photo" alt="" data-image="${photo}" />`,
    beneath && tag('div', 'who beneath', details),
  ]);
}

export const runningHead = ({ name }: Outline) => tag('p', 'running', textHtml(name)).markup;

export const PAGE_NUMBER =
  '<p class="folio"><span data-page-number></span> / <span data-page-count></span></p>';
