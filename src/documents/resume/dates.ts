import { format } from 'date-fns/format';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { dateParts, localNoon } from '../../domain/dates/calendarDate';
import type { Language } from '../../domain/language';
import { isOpenEnded, type Period } from '../../domain/resume/period';
import { WORDING } from './wording';

interface DateStyle {
  year: string;
  month: string;
  day: string;
  to: string;
  locale?: Locale;
}

const WESTERN = { year: 'yyyy', month: 'MMM yyyy', day: 'd MMM yyyy', to: ' – ' };
const EASTERN = { year: 'yyyy年', month: 'yyyy年M月', day: 'yyyy年M月d日', to: ' – ' };

const STYLES: Record<Language, DateStyle> = {
  en: { ...WESTERN, locale: enUS },
  de: { ...WESTERN, month: 'MM/yyyy', day: 'dd.MM.yyyy' },
  es: { ...WESTERN, locale: es },
  fr: { ...WESTERN, locale: fr },
  ja: { ...EASTERN, to: '〜' },
  pt: { ...WESTERN, month: 'MM/yyyy', day: 'dd/MM/yyyy' },
  zh: EASTERN,
};

/** Text that is not a date yet, in a draft, prints as it was typed. */
export function printedDate(date: string | undefined, language: Language, withDay = true): string {
  const parts = dateParts(date ?? '');
  if (!parts) return date?.trim() ?? '';
  const { year, month, day, locale } = STYLES[language];
  const pattern = parts.day && withDay ? day : parts.month ? month : year;
  return format(localNoon(parts), pattern, { locale });
}

/** Files often write a month as its first or last day. Days print only where a printed date means one. */
export function namesDays(periods: readonly Period[]): boolean {
  return periods.some(period => {
    const { startDate = '', endDate = '' } = period;
    const end = isOpenEnded(period) ? undefined : dateParts(endDate);
    return (
      (dateParts(startDate)?.day ?? 1) > 1 ||
      (!!end && (end.day ?? 1) > 1 && !isLastDayOfMonth(localNoon(end)))
    );
  });
}

export function printedPeriod(period: Period, language: Language, withDays: boolean): string {
  const words = WORDING[language];
  const start = printedDate(period.startDate, language, withDays);
  const end = isOpenEnded(period) ? words.present : printedDate(period.endDate, language, withDays);
  return start && end && start !== end ? start + STYLES[language].to + end : start || end;
}
