import { fold } from '../../../../domain/text';

const folded = new Map<string, string>();

function foldCharacter(character: string): string {
  let known = folded.get(character);
  if (known === undefined) folded.set(character, (known = fold(character).charAt(0) || ' '));
  return known;
}

/** Text without case, accents and width variants, each character in its place. `ß` becomes `s`. */
export const plain = (text: string) =>
  text.replace(/[^\t -~\u4e00-\u9fff]/g, foldCharacter).toLowerCase();

/** Only the letters, so that spacing and ornaments do not count. */
export const lettersOf = (text: string) => plain(text).replace(/[^\p{L}]/gu, '');

/** Terms are parted by white space. `_` stands for a space, and the rest is a pattern. */
export const termsOf = (terms: string) => terms.trim().split(/\s+/);

export const anyOf = (terms: string) =>
  `(?:${termsOf(terms)
    .sort((a, b) => b.length - a.length)
    .join('|')
    .replace(/_/g, ' ')})`;

/** A test for whole words, and for `parts` anywhere: in compounds, and in Japanese and Chinese. */
export function mentions(words: string, parts: string): (text: string) => boolean {
  const pattern = new RegExp(`\\b${anyOf(words)}(?![a-z])|${anyOf(parts)}`);
  return text => pattern.test(plain(text));
}

/** A test for text that is one of the terms and nothing more. */
export function isOneOf(terms: string): (text: string) => boolean {
  const pattern = new RegExp(`^${anyOf(terms)}[.:]?$`);
  return text => pattern.test(plain(text).trim());
}
