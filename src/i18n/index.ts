import type { Locale } from 'date-fns/locale';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../domain/language';
import type english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    keySeparator: false;
    resources: { translation: typeof english };
  }
}

const LOADERS: Record<
  Language,
  () => [Promise<{ default: Record<string, string> }>, Promise<Locale>]
> = {
  en: () => [import('./locales/en.json'), import('date-fns/locale/en-US').then(({ enUS }) => enUS)],
  de: () => [import('./locales/de.json'), import('date-fns/locale/de').then(({ de }) => de)],
  es: () => [import('./locales/es.json'), import('date-fns/locale/es').then(({ es }) => es)],
  fr: () => [import('./locales/fr.json'), import('date-fns/locale/fr').then(({ fr }) => fr)],
  ja: () => [import('./locales/ja.json'), import('date-fns/locale/ja').then(({ ja }) => ja)],
  pt: () => [import('./locales/pt.json'), import('date-fns/locale/pt-BR').then(({ ptBR }) => ptBR)],
  zh: () => [import('./locales/zh.json'), import('date-fns/locale/zh-CN').then(({ zhCN }) => zhCN)],
};

void i18next.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  // Not double braces, so that strings can show a {{placeholder}} as it is typed.
  interpolation: { escapeValue: false, prefix: '%{', suffix: '}' },
  react: { useSuspense: false },
});

let wanted: Language | undefined;
let locale: Locale | undefined;

export const dateLocale = () => locale;

export async function switchLanguage(language: Language): Promise<void> {
  wanted = language;
  const [strings, dates] = await Promise.all(LOADERS[language]());
  if (wanted !== language) return;
  locale = dates;
  i18next.addResourceBundle(language, 'translation', strings.default);
  await i18next.changeLanguage(language);
}
