export type Direction = 'ltr' | 'rtl';

/** Hebrew, Arabic and the other scripts that run from right to left. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/u;

export const hasRightToLeft = (text: string) => RIGHT_TO_LEFT.test(text);

/** The direction of the first letter, if there is one. */
export function directionOf(text: string): Direction | undefined {
  const [letter] = LETTER.exec(text) ?? [];
  return letter === undefined ? undefined : hasRightToLeft(letter) ? 'rtl' : 'ltr';
}
