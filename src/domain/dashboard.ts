import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { calendarDay, type CalendarDate } from './dates/calendarDate';
import type { Status } from './records/application';

const CHART_WEEKS = 12;

export interface Share {
  part: number;
  whole: number;
}

export interface Week {
  monday: CalendarDate;
  count: number;
}

export interface Dashboard {
  total: number;
  counts: Record<Status, number>;
  interviews: Share;
  responses: Share;
  /** The oldest first; the last is the present week. */
  weeks: Week[];
  /** Those that are not Draft and are in no week for want of a day. */
  undated: number;
}

/** A whole percentage, or nothing for a zero denominator. */
export function percentOf({ part, whole }: Share): number | undefined {
  return whole === 0 ? undefined : Math.round((part * 100) / whole);
}

export function responseShare({ sent, interview, rejected, accepted }: Dashboard['counts']): Share {
  const part = interview + rejected + accepted;
  return { part, whole: part + sent };
}

/** The local day on which a week of the chart starts; week 0 is the oldest. */
export function chartMonday(now: number, week: number): CalendarDate {
  return calendarDay(addWeeks(startOfISOWeek(now), week - CHART_WEEKS + 1));
}

/** A date without a day belongs to no week. */
export function weeklyCounts(
  days: readonly { day: CalendarDate; count: number }[],
  now: number,
): Week[] {
  const wholeDays = days.filter(({ day }) => day.split('-').length === 3);
  return Array.from({ length: CHART_WEEKS }, (_, week) => {
    const [monday, next] = [chartMonday(now, week), chartMonday(now, week + 1)];
    const within = wholeDays.filter(({ day }) => day >= monday && day < next);
    return { monday, count: within.reduce((sum, { count }) => sum + count, 0) };
  });
}
