import { safeHref } from '../../domain/links';

/** A short run of text on a line that holds several: a contact, a place, a grade. */
export interface Piece {
  text: string;
  /** Printed before the text, with its colon. */
  label?: string;
  href?: string;
  kind?: 'email' | 'phone' | 'address' | 'link' | 'lead';
}

/** Text as one line, without the spaces around it. */
export function clean(text = '', lineBreak = ' '): string {
  if (!/[\r\n]/.test(text)) return text.trim();
  return text
    .split(/[\r\n]/)
    .map(line => line.trim())
    .filter(Boolean)
    .join(lineBreak);
}

export function joined(texts: readonly (string | undefined)[], separator: string): string {
  return texts
    .map(text => clean(text))
    .filter(Boolean)
    .join(separator);
}

/** A list of one piece, or of none when there is no text. */
export function piece(text: string | undefined, rest?: Omit<Piece, 'text'>): Piece[] {
  return clean(text) ? [{ ...rest, text: clean(text) }] : [];
}

/** A web address as people read it, without its scheme. */
export function linkPiece(url: string | undefined, label?: string): Piece[] {
  const href = safeHref(url);
  const text = href ? clean(url).replace(/^(https?:\/\/|mailto:|tel:)|\/$/gi, '') : url;
  return piece(text, { href, label, kind: 'link' });
}
