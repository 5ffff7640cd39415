import { safeHref, type LinkedText } from '../../domain/links';
import { clean } from '../../domain/text';

/** A short run of text on a line that holds several: a contact, a place, a grade. */
export interface Piece {
  text: string;
  /** Printed before the text, with its colon. */
  label?: string;
  href?: string;
  /** The same text in stretches, where it holds several links. */
  stretches?: LinkedText[];
  kind?: 'email' | 'phone' | 'address' | 'link' | 'lead';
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

export const pieceText = ({ label = '', text }: Piece) => label + text;
