import type { Language } from '../language';

/** In UTF-16 units. */
export interface Misspelling {
  start: number;
  length: number;
}

const blank = (text: string) => ' '.repeat(text.length);
const PLACEHOLDER_LIKE = /[{｛]{2}[^{}｛｝]{0,80}[}｝]{1,2}/g;
const ADDRESS_OR_CODE = /[\d@_{}｛｝]|:\/\/|[a-z]\.[a-z]{2}/i;
const CJK = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]+/g;
const TOKEN = /[^\s\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]+/g;

/** The text with spaces in place of what no dictionary of this language holds, so that offsets stay. */
export function checkableText(text: string, language: Language): string {
  const words = text
    .replace(PLACEHOLDER_LIKE, blank)
    .replace(TOKEN, token => (ADDRESS_OR_CODE.test(token) ? blank(token) : token));
  return language === 'ja' || language === 'zh' ? words : words.replace(CJK, blank);
}

const USUAL_REGION: Record<Language, string> = {
  en: 'US',
  de: 'DE',
  es: 'ES',
  fr: 'FR',
  ja: 'JP',
  pt: 'BR',
  zh: 'CN',
};

/** The dictionary to ask for: the device's own region where it speaks this language, so "colour" passes in Britain. */
export function dictionaryLocale(language: Language, deviceLocale: string): string {
  const [spoken, ...rest] = deviceLocale.split(/[-_@]/);
  const region = spoken === language ? rest.find(part => /^[A-Z]{2}$/.test(part)) : undefined;
  return `${language}_${region ?? USUAL_REGION[language]}`;
}
