export const LANGUAGES = ['en', 'de', 'es', 'fr', 'ja', 'pt', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  ja: '日本語',
  pt: 'Português',
  zh: '中文',
};

/** The supported language of a tag such as `pt-BR` or `zh_Hans`, else English. */
export function languageOf(tag: string | undefined): Language {
  const code = tag?.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find(language => language === code) ?? 'en';
}

export const LANGUAGE_CHOICES = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));
