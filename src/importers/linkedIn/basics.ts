import { sortBy } from 'es-toolkit/array';
import { joined } from '../../domain/text';

export type Row = Record<string, string | undefined>;

/** LinkedIn writes `[PORTFOLIO:https://a.example,Blog:b.example]`. */
function linksIn(cell = '') {
  return cell
    .replace(/^\[|\]$/g, '')
    .split(/,(?=\s*[^,:/]+:)/)
    .flatMap(link => {
      const [, network, url] = /^\s*(?:(?!https?:)([^:/]+):)?\s*(\S.*)$/.exec(link) ?? [];
      // The kinds of its own list are in capitals, and are not the member's words.
      return url ? { network: /^[A-Z]+$/.test(network ?? '') ? undefined : network, url } : [];
    });
}

function nameOf(first = '', last = '') {
  const familyFirst = /^[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]+$/.test(first + last);
  return joined(familyFirst ? [last, first] : [first, last], ' ');
}

/** JSON Resume's `basics`. The keys that it does not know become leftovers. */
export function basicsOf(profile: Row = {}, emails: Row[] = [], phones: Row[] = []) {
  const { first, last, address, postalCode, place, websites, handles = '', ...rest } = profile;
  const [email, ...moreEmails] = sortBy(emails, [
    ({ primary = '' }) => Number(!/^(yes|true)$/i.test(primary)),
  ]).flatMap(row => row.address ?? []);
  const [phone, ...morePhones] = phones.flatMap(
    ({ number, extension }) => joined([number, extension], ' x') || [],
  );
  const [website, ...links] = linksIn(websites);
  const unnamed = !website?.network;
  return {
    ...rest,
    name: nameOf(first, last),
    email,
    phone,
    url: unnamed ? website?.url : undefined,
    location: { address, postalCode, city: place },
    profiles: [
      ...(unnamed ? links : [website, ...links]),
      ...(handles.match(/\w+/g) ?? []).map(handle => ({ network: 'X', url: `x.com/${handle}` })),
    ],
    'Email Addresses': joined(moreEmails, '\n'),
    'Phone Numbers': joined(morePhones, '\n'),
  };
}
