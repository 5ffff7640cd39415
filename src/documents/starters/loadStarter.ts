import type { Language } from '../../domain/language';
import { CATEGORIES } from '../../domain/letters/templateCategory';
import type { EverydaySet, Starter, StarterSet } from './starter';
import { starterBody } from './starterBody';

const SETS: Record<Language, () => Promise<{ starters: StarterSet }>> = {
  en: () => import('./en'),
  de: () => import('./de'),
  es: () => import('./es'),
  fr: () => import('./fr'),
  ja: () => import('./ja'),
  pt: () => import('./pt'),
  zh: () => import('./zh'),
};

const EVERYDAY: Record<Language, () => Promise<{ starters: EverydaySet }>> = {
  en: () => import('./everyday/en'),
  de: () => import('./everyday/de'),
  es: () => import('./everyday/es'),
  fr: () => import('./everyday/fr'),
  ja: () => import('./everyday/ja'),
  pt: () => import('./everyday/pt'),
  zh: () => import('./everyday/zh'),
};

const CATEGORY: Partial<Record<Starter, string>> = {
  coverExperienced: CATEGORIES.coverLetter,
  coverFirstJob: CATEGORIES.coverLetter,
  reference: CATEGORIES.reference,
  invoice: CATEGORIES.invoice,
  paymentReminder: CATEGORIES.invoice,
  feeNotice: CATEGORIES.invoice,
};

/** A starter as the content of a new template. */
export async function loadStarter(starter: Starter, language: Language) {
  const { page, labels, letters } = (await SETS[language]()).starters;
  const everyday = (await EVERYDAY[language]()).starters;
  const { name, text } = { ...letters, ...everyday.letters }[starter];
  const category = CATEGORY[starter] ?? CATEGORIES.other;
  return {
    ...page,
    name,
    language,
    category,
    body: starterBody(text, { ...labels, ...everyday.labels }, language),
  };
}
