import type { Language } from '../../domain/language';
import { CATEGORIES } from '../../domain/letters/templateCategory';
import type { Starter, StarterSet } from './starter';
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

const CATEGORY: Partial<Record<Starter, string>> = {
  coverExperienced: CATEGORIES.coverLetter,
  coverFirstJob: CATEGORIES.coverLetter,
  reference: CATEGORIES.reference,
  invoice: CATEGORIES.invoice,
};

/** A starter as the content of a new template. */
export async function loadStarter(starter: Starter, language: Language) {
  const { page, labels, letters } = (await SETS[language]()).starters;
  const { name, text } = letters[starter];
  const category = CATEGORY[starter] ?? CATEGORIES.other;
  return { ...page, name, language, category, body: starterBody(text, labels, language) };
}
