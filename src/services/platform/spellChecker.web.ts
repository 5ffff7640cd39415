import type * as Phone from './spellChecker';

export const spellChecker: typeof Phone.spellChecker = undefined;
