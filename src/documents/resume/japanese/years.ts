import { dateParts, type CalendarDate } from '../../../domain/dates/calendarDate';

const ERAS = [
  { name: '令和', from: '2019-05-01' },
  { name: '平成', from: '1989-01-08' },
  { name: '昭和', from: '1926-12-25' },
  { name: '大正', from: '1912-07-30' },
];

/** The year without its 年. A year or month in which an era began counts as the new era's. */
export function yearOf(date: CalendarDate, eraYears: boolean): string {
  const year = date.slice(0, 4);
  const era = eraYears && ERAS.find(({ from }) => date >= from.slice(0, date.length));
  if (!era) return year;
  const count = Number(year) - Number(era.from.slice(0, 4)) + 1;
  return era.name + (count === 1 ? '元' : count);
}

/** Text that is not a date yet, in a draft, prints as it was typed. */
export function spelledDate(date = '', eraYears: boolean, withDay = true): string {
  const parts = dateParts(date);
  if (!parts) return date.trim();
  const month = parts.month ? `${parts.month}月` : '';
  const day = withDay && parts.day ? `${parts.day}日` : '';
  return `${yearOf(date, eraYears)}年${month}${day}`;
}

/** Full years, where both days are known. */
export function ageOn(day: CalendarDate, birthDate = ''): number | undefined {
  const [now, born] = [dateParts(day), dateParts(birthDate)];
  if (!now?.day || !born?.day || day < birthDate) return undefined;
  return now.year - born.year - (day.slice(5) < birthDate.slice(5) ? 1 : 0);
}
