// What the words of a line say about its part in the layout.

/** An amount, a quantity or a date in figures. */
export const isFigure = (text: string) =>
  /\d/.test(text) && text.replace(/[\d\s\p{P}\p{S}]|\b[A-Z]{3}\b/gu, '').length <= 1;

export const isCapitals = (text: string) =>
  text === text.toUpperCase() && text !== text.toLowerCase();

export const isLabel = (text: string) => /[:：]$/.test(text);

export const startsWithLabel = (text: string) =>
  /^[\p{Lu}\p{Lo}][\p{L}.#/º°' -]{0,24}(:(\s|$)|：)/u.test(text);

export const endsSentence = (text: string) => /[.!?:。！？：]["”’»)）」』]?$/.test(text);

const CONTACT = /^(\S+@\S+|(https?:\/\/|www\.)\S+|\S+\.\w+\/\S+|\+?[\d\s()/.-]{8,})$/;

export const isContact = (text: string) => CONTACT.test(text);

export const startsLower = (text: string) => /^\p{Ll}/u.test(text) && !isContact(text);

/** In characters and in lines. */
const [LONGEST_TOWN_LINE, LONGEST_ADDRESS] = [45, 10];

const POSTCODES = [
  /^([A-Z]{1,2}-)?\d{4,5}(-\d{3})?,? \p{Lu}\p{L}/u,
  /\p{L},? [A-Z]{2},? \d{4,5}(-\d{4})?$/u,
  /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]$/,
  /〒|\b\d{5}-\d{3}\b|邮编/,
];

export const hasPostcode = (text: string) =>
  text.length < LONGEST_TOWN_LINE && POSTCODES.some(pattern => pattern.test(text));

const STREET =
  /\d.* (street|st|road|rd|avenue|ave|lane|drive|way|boulevard|blvd)\b|(stra(ß|ss)e|str\.|weg|platz|allee|gasse) \d|\d,? (rue|avenue|boulevard|place|chemin) |^(calle|avenida|av\.|rua|plaza) .*\d|\d丁目|[路街]\d+号/i;

/** Whether the lines are one postal address, and not a column of many. */
export function isAddress(lines: readonly string[]): boolean {
  const postcodes = lines.filter(hasPostcode).length;
  const streets = lines.filter(line => STREET.test(line)).length;
  return lines.length >= 2 && lines.length <= LONGEST_ADDRESS && Math.max(postcodes, streets) === 1;
}

/** Words, each with its inner hyphens. */
export const WORDS = /[\p{L}\p{M}]+(?:-[\p{L}\p{M}]+)*/gu;
