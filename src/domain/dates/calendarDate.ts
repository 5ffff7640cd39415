import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { z } from 'zod';

/** A year, month or day as local text: `2024`, `2024-03` or `2024-03-18`. Never an instant. */
export type CalendarDate = string;

export interface DateParts {
  year: number;
  month?: number;
  day?: number;
}

export function dateParts(text: string): DateParts | undefined {
  if (!/^\d{4}(-\d\d){0,2}$/.test(text)) return undefined;
  const [year = 0, month, day] = text.split('-').map(Number);
  return isExists(year, (month ?? 1) - 1, day ?? 1) ? { year, month, day } : undefined;
}

export const calendarDateSchema = z
  .string()
  .refine(text => dateParts(text) !== undefined, 'validation.date');

export function calendarDay(instant: Date | number): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Noon, local time, on the first day that the date covers. */
export function localNoon({ year, month = 1, day = 1 }: DateParts): Date {
  return new Date(year, month - 1, day, 12);
}

/** Compares at the coarser precision of the two, so `2021` is not before `2021-06`. */
export function isBefore(a: CalendarDate, b: CalendarDate): boolean {
  const precision = Math.min(a.length, b.length);
  return a.slice(0, precision) < b.slice(0, precision);
}
