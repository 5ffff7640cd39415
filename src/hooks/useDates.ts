import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { dateParts, localNoon, type CalendarDate } from '../domain/dates/calendarDate';
import { regionPattern } from '../domain/dates/typedDate';
import { deviceLocale } from '../services/platform/deviceLocale';
import { dateLocale } from '../i18n';
import { useSetting } from '../redux/settings';

/** Dates for screens, in the user's format. Printed dates follow their document instead. */
export function useDates() {
  const { t } = useTranslation();
  const setting = useSetting('dateFormat');
  return useMemo(() => {
    const options = { locale: dateLocale() };
    const dayPattern = setting === 'auto' ? t('date.dayPattern') : setting;
    const monthPattern =
      setting === 'auto' ? t('date.monthPattern') : setting.replace(/dd.|.dd$/, '');
    return {
      locale: options.locale,
      dayPattern,
      /** How typed digits are read: as dates are shown, or else, where those spell the month, as the region does. */
      typedPattern: /MMM|月/.test(dayPattern) ? regionPattern(deviceLocale()) : dayPattern,
      /** Text that is not a date is given back as it is. */
      calendar(date: CalendarDate) {
        const parts = dateParts(date);
        return parts?.month
          ? format(localNoon(parts), parts.day ? dayPattern : monthPattern, options)
          : date;
      },
      day: (instant: string) => format(new Date(instant), dayPattern, options),
      dayAndTime: (instant: string) => format(new Date(instant), `${dayPattern} p`, options),
    };
  }, [setting, t]);
}
