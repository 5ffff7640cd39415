import type { Language } from '../../domain/language';

/** Tells a browser which language the page is in. Phones have no such switch for a whole app. */
export function declareLanguage(_language: Language): void {}
