import { languageOf, type Language } from './language';
import type { Paper } from './paper';

/** `auto` follows the interface language; the others are date-fns patterns. */
export const DATE_FORMATS = [
  'auto',
  'dd.MM.yyyy',
  'dd/MM/yyyy',
  'MM/dd/yyyy',
  'yyyy-MM-dd',
  'yyyy/MM/dd',
] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

export interface Settings {
  uiLanguage: Language;
  dateFormat: DateFormat;
  spellLanguage: Language;
  defaultPaper: Paper;
  /** Whether the hint about a missing dictionary has been shown. */
  spellHintShown: boolean;
  /** Each account has its own database on the device. */
  databaseName: string;
  serverUrl?: string;
  userId?: string;
  lastSyncAt?: string;
}

/** The database that the app starts with, before any account. */
export const FIRST_DATABASE = 'local';

const LETTER_PAPER_REGIONS = /[-_](US|CA|MX|PH|CL|CO|VE|CR|GT|PA|PR|SV|NI)\b/;

export function initialSettings(deviceLocale: string): Settings {
  const language = languageOf(deviceLocale);
  return {
    uiLanguage: language,
    dateFormat: 'auto',
    spellLanguage: language,
    defaultPaper: LETTER_PAPER_REGIONS.test(deviceLocale) ? 'letter' : 'a4',
    spellHintShown: false,
    databaseName: FIRST_DATABASE,
  };
}
