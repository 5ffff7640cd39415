/** Text as search compares it: without case, accents, width variants or the typographic forms of punctuation. */
export function fold(text: string): string {
  return text
    .replace(/´/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđæœıς]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[‘’‚‛‹›′ʼ`]/g, "'")
    .replace(/[“”„‟«»]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u00ad\u200b]/g, '')
    .normalize('NFC');
}

const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
};

export function characterCount(text: string): number {
  return Array.from(text).length;
}

// Hermes has no Intl.Segmenter. This keeps flags, accents, skin tones and joined emoji whole.
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

/** At most `limit` code points, without splitting what a reader sees as one character. */
export function truncate(text: string, limit: number): string {
  let kept = '';
  let room = limit;
  for (const character of text.slice(0, limit * 2 + 32).match(CHARACTER) ?? []) {
    room -= characterCount(character);
    if (room < 0) break;
    kept += character;
  }
  return kept;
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

// eslint-disable-next-line no-control-regex
const TERMINAL_COLOUR = /\x1b\[[\d;]*m/g;

/** Text that was copied from a terminal, without the codes that coloured it. */
export const withoutColourCodes = (text: string) => text.replace(TERMINAL_COLOUR, '');
