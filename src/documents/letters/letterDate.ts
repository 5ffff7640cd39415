import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ptBR } from 'date-fns/locale/pt-BR';
import { dateParts, localNoon } from '../../domain/dates/calendarDate';
import { mapInline } from '../../domain/letters/fields';
import type { Language } from '../../domain/language';
import { roleOf } from '../../domain/letters/letterRoles';
import { PAPERS, type Paper } from '../../domain/paper';
import type { RichNode, RichText } from '../../domain/richText/richText';
import { printedDate } from '../resume/dates';

const STYLES: Record<Language, [pattern: string, locale?: Locale]> = {
  en: ['d MMMM yyyy'],
  de: ['d. MMMM yyyy', de],
  es: ["d 'de' MMMM 'de' yyyy", es],
  fr: ['d MMMM yyyy', fr],
  ja: ['yyyy年M月d日'],
  pt: ["d 'de' MMMM 'de' yyyy", ptBR],
  zh: ['yyyy年M月d日'],
};

/** The part of each of those patterns that gives the day. */
const DAY = /^d\.? ('de' )?|d日$/;

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

const FIRST_OF_MONTH: Partial<Record<Language, string>> = { fr: '1er', pt: '1º' };

/** A date as a letter spells it out. English on US paper puts the month first. Other text prints as typed. */
export function letterDate(date: string, language: Language, paper: Paper): string {
  const parts = dateParts(date);
  if (!parts?.month) return printedDate(date, language);
  const [pattern, locale] = STYLES[language];
  if (!parts.day) return format(localNoon(parts), pattern.replace(DAY, ''), { locale });
  const american = language === 'en' && paper === 'letter';
  return format(localNoon(parts), american ? 'MMMM d, yyyy' : pattern, { locale }).replace(
    /^1(?= )/,
    FIRST_OF_MONTH[language] ?? '1',
  );
}

/** The day that a text spells out as a letter in this language would, and those words. */
export function spelledDayIn(text: string, language: Language) {
  const numbers = text.match(/\d+/g) ?? [];
  const year = numbers.filter(digits => digits.length === 4).pop();
  const dates = numbers
    .filter(digits => digits.length <= 2)
    .flatMap(day => MONTHS.map(month => `${year}-${month}-${day.padStart(2, '0')}`))
    .filter(dateParts);
  for (const date of dates)
    for (const paper of PAPERS) {
      const spelled = letterDate(date, language, paper);
      if (text.includes(spelled)) return { date, spelled };
    }
  return undefined;
}

function respelled(text: string, from: Language, to: Language, paper: Paper): string {
  const found = spelledDayIn(text, from);
  return found ? text.replace(found.spelled, letterDate(found.date, to, paper)) : text;
}

/** The body with its date line in another language. Dates within sentences are the writer's words and stay. */
export function withDateLineIn(
  body: RichText,
  from: Language,
  to: Language,
  paper: Paper,
): RichText {
  const respell = (node: RichNode) =>
    node.text ? { ...node, text: respelled(node.text, from, to, paper) } : node;
  return {
    ...body,
    content: body.content?.map(block =>
      roleOf(block) === 'date' ? mapInline(block, content => content.map(respell)) : block,
    ),
  };
}
