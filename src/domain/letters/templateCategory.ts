import { fold } from '../text';

/** Stored in English, and shown in the interface's language. */
export const CATEGORIES = {
  coverLetter: 'Cover letter',
  reference: 'Reference',
  invoice: 'Invoice',
  other: 'Other',
} as const;
export type StandardCategory = keyof typeof CATEGORIES;
const STANDARD_CATEGORIES = Object.keys(CATEGORIES) as StandardCategory[];

const keyOf = (category: string) => fold(category).replace(/[\s_-]/g, '') || 'other';

/** Also knows the spellings of other programs, such as `cover_letter`. No category is Other. */
export function standardCategory(category: string): StandardCategory | undefined {
  const key = keyOf(category);
  return STANDARD_CATEGORIES.find(name => name.toLowerCase() === key);
}

export const sameCategory = (a: string, b: string) => keyOf(a) === keyOf(b);

/** The standard categories, then each of the user's own once. */
export function categoryChoices(stored: readonly string[]): string[] {
  const own = new Map(
    stored.filter(text => !standardCategory(text)).map(text => [keyOf(text), text]),
  );
  return [
    ...Object.values(CATEGORIES),
    ...[...own.keys()].sort().flatMap(key => own.get(key) ?? []),
  ];
}
