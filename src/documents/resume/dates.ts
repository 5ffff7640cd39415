import { format } from 'date-fns/format';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ptBR } from 'date-fns/locale/pt-BR';
import { dateParts, localNoon } from '../../domain/dates/calendarDate';
import type { Language } from '../../domain/language';
import type { DateStyle } from '../../domain/records/design';
import { isOpenEnded, type Period } from '../../domain/resume/period';
import { WORDING } from './wording';

/** The patterns of a month and of a day. */
type Patterns = [month: string, day: string];

interface Calendar extends Record<Exclude<DateStyle, 'year'>, Patterns> {
  usual: 'short' | 'numeric';
  year: string;
  to: string;
  locale?: Locale;
}

const WESTERN: Calendar = {
  usual: 'short',
  year: 'yyyy',
  short: ['MMM yyyy', 'd MMM yyyy'],
  long: ['MMMM yyyy', 'd MMMM yyyy'],
  numeric: ['MM/yyyy', 'dd/MM/yyyy'],
  to: ' – ',
};
const IBERIAN: Calendar = { ...WESTERN, long: ["MMMM 'de' yyyy", "d 'de' MMMM 'de' yyyy"] };
const EASTERN: Calendar = {
  ...WESTERN,
  year: 'yyyy年',
  short: ['yyyy年M月', 'yyyy年M月d日'],
  long: ['yyyy年M月', 'yyyy年M月d日'],
  numeric: ['yyyy/MM', 'yyyy/MM/dd'],
};

const CALENDARS: Record<Language, Calendar> = {
  // 03/11 is March to some readers of English and November to others.
  en: { ...WESTERN, numeric: ['MM/yyyy', 'yyyy-MM-dd'], locale: enUS },
  de: {
    ...WESTERN,
    usual: 'numeric',
    short: ['MMM yyyy', 'd. MMM yyyy'],
    long: ['MMMM yyyy', 'd. MMMM yyyy'],
    numeric: ['MM/yyyy', 'dd.MM.yyyy'],
    locale: de,
  },
  es: { ...IBERIAN, locale: es },
  fr: { ...WESTERN, locale: fr },
  ja: { ...EASTERN, to: '〜' },
  pt: { ...IBERIAN, usual: 'numeric', locale: ptBR },
  zh: EASTERN,
};

const MONTH_FIRST = {
  usShort: ['MMM yyyy', 'MMM d, yyyy'],
  usLong: ['MMMM yyyy', 'MMMM d, yyyy'],
  usNumeric: ['MM/yyyy', 'MM/dd/yyyy'],
} satisfies Record<string, Patterns>;

export type PrintedDateStyle = DateStyle | keyof typeof MONTH_FIRST;

/** A style as US readers write it, with the month before the day. */
export const inUsOrder = (style: DateStyle = 'short'): PrintedDateStyle =>
  (({ short: 'usShort', long: 'usLong', numeric: 'usNumeric', year: 'year' }) as const)[style];

/** Text that is not a date yet, in a draft, prints as it was typed. */
export function printedDate(
  date: string | undefined,
  language: Language,
  withDay = true,
  style?: PrintedDateStyle,
): string {
  const parts = dateParts(date ?? '');
  if (!parts) return date?.trim() ?? '';
  const calendar = CALENDARS[language];
  const { year, usual, locale } = calendar;
  const [month, day] =
    style === 'year' ? [year, year] : { ...calendar, ...MONTH_FIRST }[style ?? usual];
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

export function printedPeriod(
  period: Period,
  language: Language,
  withDays: boolean,
  style?: PrintedDateStyle,
): string {
  const words = WORDING[language];
  const start = printedDate(period.startDate, language, withDays, style);
  const end = isOpenEnded(period)
    ? words.present
    : printedDate(period.endDate, language, withDays, style);
  return start && end && start !== end ? start + CALENDARS[language].to + end : start || end;
}
