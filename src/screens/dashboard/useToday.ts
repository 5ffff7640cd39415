import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { calendarDay, type CalendarDate } from '../../domain/dates/calendarDate';

// A single timer for midnight would miss a sleeping phone and a change of time zone.
const LOOK_EVERY_MS = 30_000;

/** The local day, kept up to date while the screen stays open. */
export function useToday(): CalendarDate {
  const [, setDay] = useState<CalendarDate>();
  useEffect(() => {
    const look = () => setDay(calendarDay(Date.now()));
    const timer = setInterval(look, LOOK_EVERY_MS);
    const appState = AppState.addEventListener('change', look);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, []);
  return calendarDay(Date.now());
}
