import type { Language } from '../../domain/language';
import { de } from './words/de';
import { en } from './words/en';
import { es } from './words/es';
import { fr } from './words/fr';
import { ja } from './words/ja';
import { pt } from './words/pt';
import { zh } from './words/zh';
import type { Heading, Wording } from './words/shape';

export type { Heading, Wording };

export const WORDING: Record<Language, Wording> = { en, de, es, fr, ja, pt, zh };

export function defaultHeading(heading: Heading, language: Language): string {
  return WORDING[language].headings[heading];
}

/** A remark to append, with the space that its language puts before it; nothing for no remark. */
export function bracketed(remark: string, { brackets: [open, close] }: Wording): string {
  return remark && open + remark + close;
}
