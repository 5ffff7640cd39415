import type { Language } from '../../domain/language';
import { phoneLinks, safeHref } from '../../domain/links';
import type { Personal } from '../../domain/records/resume';
import { clean, fold, joined } from '../../domain/text';
import { printedDate, type PrintedDateStyle } from './dates';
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

/** Here "anna.li" is someone's account, although it could be a host. */
const NETWORKS =
  /^(behance|bluesky|discord|dribbble|facebook|github|gitlab|instagram|linkedin|skype|snapchat|telegram|threads|tiktok|twitter|wechat|x|xing|youtube)$/;

/** A profile's label prints unless its address says the same, as "linkedin.com/…" does. */
function profilePiece({ label, url }: { label: string; url: string }, colon: string): Piece[] {
  const site = fold(label).replace(/[\s.-]/g, '');
  const host = /^https?:\/\/([^/?#]+)/.exec(fold(safeHref(url) ?? ''))?.[1] ?? '';
  if (!site || host.split('.').slice(0, -1).includes(site)) return linkPiece(url);
  const prefix = clean(label) + colon;
  const isAccount = NETWORKS.test(site) && /^[^./]+\.[^./]+$/.test(clean(url));
  return isAccount ? piece(url, { label: prefix, kind: 'link' }) : linkPiece(url, prefix);
}

export function contactsOf(personal: Partial<Personal>, language: Language): Piece[] {
  const { email, phone, website, links = [] } = personal;
  return [
    ...piece(email, { kind: 'email', href: safeHref(email) }),
    ...piece(phone, { kind: 'phone', stretches: phoneLinks(clean(phone)) }),
    ...piece(addressOf(personal, language), { kind: 'address' }),
    ...linkPiece(website),
    ...links.flatMap(link => profilePiece(link, WORDING[language].colon)),
  ];
}

export function personalFactsOf(
  personal: Partial<Personal>,
  language: Language,
  style?: PrintedDateStyle,
): Piece[] {
  const { labels, colon } = WORDING[language];
  const born = printedDate(
    personal.birthDate,
    language,
    true,
    style === 'year' ? undefined : style,
  );
  return [
    ...piece(born, { label: labels.birthDate + colon }),
    ...piece(personal.birthPlace, { label: labels.birthPlace + colon }),
    ...piece(personal.nationality, { label: labels.nationality + colon }),
  ];
}
