import type { Personal } from '../../../../domain/records/resume';
import { hasCjk } from '../../../pdf/text/characters';
import { wordCount } from '../lines/phrase';
import { isCity, isCountry, isPlace, isRegion, isStreet, POSTCODE } from '../vocabulary/places';
import { periodsIn } from '../vocabulary/periods';
import { namesRole } from '../vocabulary/work';

type Address = Partial<Pick<Personal, 'street' | 'postcode' | 'city' | 'region' | 'country'>>;

const partsOf = (text: string) =>
  text.split(hasCjk(text) ? /[,，\s]+/ : /,\s*|\s[–—/-]\s/).filter(Boolean);

const withoutPostcode = (part: string) => part.replace(POSTCODE, '').trim();

export function isAddress(text: string): boolean {
  if (
    periodsIn(text).some(({ from, to }) => to - from > 4) ||
    wordCount(text) > 16 ||
    (namesRole(text) && !/\d/.test(text))
  )
    return false;
  return partsOf(text).some(part => {
    const town = withoutPostcode(part);
    return (
      isStreet(part) ||
      isPlace(town) ||
      /^〒/.test(part) ||
      (town !== part && /^\p{Lu}[\p{L} .()-]+$/u.test(town) && wordCount(town) <= 3)
    );
  });
}

/** Adds the parts of an address to those found so far, and gives back the ones that have no field left. */
export function addAddress(address: Address, text: string): string[] {
  const parts = partsOf(text);
  if (address.street && parts.some(part => isStreet(withoutPostcode(part))))
    return text.includes(address.street) && parts.length === 1 ? [] : [text];
  const put = (field: keyof Address, value: string) =>
    !address[field] && !!(address[field] = value);
  return parts.filter((part, index) => {
    const hasTown = parts.some(
      (other, at) =>
        at !== index &&
        !isCountry(other) &&
        !/\d/.test(withoutPostcode(other)) &&
        withoutPostcode(other),
    );
    if (/^〒\d{3}-?\d{4}$/.test(part)) return !put('postcode', part.slice(1));
    if (isStreet(part) && put('street', part)) return false;
    // "Calle Mayor, 12" and "12, rue Haute" are one street.
    if (address.street && !address.city && /^(n[º°o.]* ?)?\d{1,3}\b.{0,6}$/i.test(part))
      return !(address.street += `, ${part}`);
    if (/^\d{1,3}\b.{0,6}$/.test(parts[index + 1] ?? '') && put('street', part)) return false;
    const postcode = POSTCODE.exec(part)?.[0];
    const rest =
      postcode && put('postcode', postcode.replace(/^〒\s?/, '')) ? withoutPostcode(part) : part;
    if (!rest || (isCountry(rest) && put('country', rest))) return false;
    const isWider = isRegion(rest) && (!isCity(rest) || !!address.city) && hasTown;
    if (
      (isWider && put('region', rest)) ||
      (/\d/.test(rest) && put('street', rest)) ||
      put('city', rest)
    )
      return false;
    return index === 0 || !(put('region', rest) || put('country', rest));
  });
}
