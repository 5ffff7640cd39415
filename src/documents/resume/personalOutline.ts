import type { Language } from '../../domain/language';
import { safeHref } from '../../domain/links';
import type { Personal } from '../../domain/records/resume';
import { clean, joined } from '../../domain/text';
import { printedDate } from './dates';
import { linkPiece, piece, type Piece } from './pieces';
import { WORDING } from './wording';

function addressOf(personal: Partial<Personal>, language: Language): string {
  const { street, postcode, city, country } = personal;
  const region = clean(personal.region) === clean(city) ? '' : personal.region;
  switch (language) {
    case 'ja':
      return joined(
        [clean(postcode).replace(/^(?=\d{3}-?\d{4}$)/, '〒'), region, city, street, country],
        ' ',
      );
    case 'zh':
      return joined([country, region, city, street, postcode], ' ');
    case 'en':
    case 'pt':
      return joined(
        [street, ...(region ? [city] : []), joined([region || city, postcode], ' '), country],
        ', ',
      );
    default:
      return joined([street, joined([postcode, city], ' '), region, country], ', ');
  }
}

function phoneHref(phone: string | undefined): string | undefined {
  // The "(0)" in "+49 (0)30" is not dialled from abroad.
  const digits = clean(phone)
    .normalize('NFKC')
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(/[\s()./‐–-]/g, '');
  return /^\+?\d{3,}$/.test(digits) ? `tel:${digits}` : undefined;
}

export function contactsOf(personal: Partial<Personal>, language: Language): Piece[] {
  const { email, phone, website, links = [] } = personal;
  return [
    ...piece(email, { kind: 'email', href: safeHref(email) }),
    ...piece(phone, { kind: 'phone', href: phoneHref(phone) }),
    ...piece(addressOf(personal, language), { kind: 'address' }),
    ...linkPiece(website),
    ...links.flatMap(({ label, url }) =>
      linkPiece(url, clean(label) ? clean(label) + WORDING[language].colon : undefined),
    ),
  ];
}

export function personalFactsOf(personal: Partial<Personal>, language: Language): Piece[] {
  const { labels, colon } = WORDING[language];
  return [
    ...piece(printedDate(personal.birthDate, language), { label: labels.birthDate + colon }),
    ...piece(personal.birthPlace, { label: labels.birthPlace + colon }),
    ...piece(personal.nationality, { label: labels.nationality + colon }),
  ];
}
