import { clean, joined } from '../../domain/text';
import { printedDate } from './dates';
import type { Outline, OutlineSection } from './outline';
import type { Piece } from './pieces';
import type { Listing } from './sectionOutline';
import type { VisibleResume } from './visible';
import { WORDING } from './wording';

export const LEBENSLAUF = WORDING.de.documentName;

/** The end of a signed résumé, from the top. */
export interface Closing {
  /** The place and date. */
  line: string;
  /** A stored image. Without one, its room is left to sign by hand. */
  signature?: string;
  name: string;
}

const LABELS = { address: 'Anschrift', phone: 'Telefon', email: 'E-Mail', link: 'Web' };

function datum({ label, kind, text, href, stretches }: Piece): Listing {
  const name = label?.replace(/:\s*$/, '') ?? (kind && kind !== 'lead' ? LABELS[kind] : '');
  const link = href ?? (stretches?.length === 1 ? stretches[0]?.href : undefined);
  return {
    shape: 'listing',
    label: name,
    note: '',
    items: [{ name: text, note: '', href: link }],
    descriptions: [],
  };
}

/** The contacts and facts as a labelled block, in the order in which a German reader looks for them. */
export function personalData({ contacts, facts }: Outline): OutlineSection[] {
  const ordered = Object.keys(LABELS).flatMap(kind =>
    contacts.filter(piece => piece.kind === kind),
  );
  const items = [...ordered, ...facts].map(datum);
  return items.length > 0
    ? [{ id: 'personal', section: 'personal', heading: 'Persönliche Daten', items }]
    : [];
}

export function closingOf({
  convention: { closing, day },
  personal,
}: VisibleResume): Closing | undefined {
  return (
    closing && {
      line: joined([clean(closing.place) || personal.city, printedDate(day, 'de')], ', '),
      // A hidden name could be read in its signature.
      signature: personal.fullName === undefined ? undefined : closing.signature,
      name: clean(personal.fullName),
    }
  );
}
