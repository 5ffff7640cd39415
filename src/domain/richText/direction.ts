export type Direction = 'ltr' | 'rtl';

/** Hebrew, Arabic and the other scripts that run from right to left. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/u;

/** Unicode's invisible brackets for text that must not affect the order of what surrounds it. */
export const ISOLATED = /\u2068([^\u2068\u2069]*)\u2069/g;
export const isolated = (text: string) => `\u2068${text}\u2069`;

export const hasRightToLeft = (text: string) => RIGHT_TO_LEFT.test(text);

/** The direction of the first letter. An isolated value counts only where there is no other. */
export function directionOf(text: string): Direction | undefined {
  const [letter] = LETTER.exec(text.replace(ISOLATED, '')) ?? LETTER.exec(text) ?? [];
  return letter === undefined ? undefined : hasRightToLeft(letter) ? 'rtl' : 'ltr';
}
