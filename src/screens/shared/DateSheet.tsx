import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { IconButton } from '../../components/controls/IconButton';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/layout/Text';
import { useDates } from '../../hooks/useDates';
import {
  calendarDay,
  localNoon,
  type CalendarDate,
  type DateParts,
} from '../../domain/dates/calendarDate';
import { calendarDateOf } from '../../domain/dates/typedDate';
import { space } from '../../theme';
import { DateCell, DayGrid } from './DayGrid';

const PRECISIONS = ['year', 'month', 'day'] as const;
export type Precision = (typeof PRECISIONS)[number];

const YEARS_SHOWN = 20;
const YEARS_AHEAD = 4;
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

type Props = {
  title: string;
  value: DateParts | undefined;
  precision: Precision;
  dayOnly?: boolean;
  onPick: (date: CalendarDate | undefined) => void;
  onClose: () => void;
};

const precisionOf = ({ month, day }: DateParts) => (day ? 'day' : month ? 'month' : 'year');

/** Narrows from the year to the month to the day, and stops at the chosen precision. */
export default function DateSheet({ title, value, dayOnly, onPick, onClose, ...props }: Props) {
  const { t } = useTranslation();
  const { locale } = useDates();
  const [precision, setPrecision] = useState(
    value && !dayOnly ? precisionOf(value) : props.precision,
  );
  const [step, setStep] = useState(value || dayOnly ? precision : 'year');
  const [shown, setShown] = useState(() => (value ? localNoon(value) : new Date()));
  const year = shown.getFullYear();
  const pageEnd = new Date().getFullYear() + YEARS_AHEAD;
  const lastYear = pageEnd + Math.ceil((year - pageEnd) / YEARS_SHOWN) * YEARS_SHOWN;
  const years = Array.from({ length: YEARS_SHOWN }, (_, at) => lastYear - YEARS_SHOWN + 1 + at);
  const monthsPerPage = { year: 12 * YEARS_SHOWN, month: 12, day: 1 }[step];
  const monthName = (date: Date) => format(date, t('date.longMonthPattern'), { locale });

  function narrow(parts: DateParts) {
    if (step === precision) return onPick(calendarDateOf(parts));
    setShown(localNoon(parts));
    setStep(step === 'year' ? 'month' : 'day');
  }

  function choosePrecision(chosen: Precision) {
    setPrecision(chosen);
    if (PRECISIONS.indexOf(chosen) < PRECISIONS.indexOf(step)) setStep(chosen);
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      {!dayOnly && (
        <ChipGroup
          label={t('date.precision')}
          options={PRECISIONS.map(unit => ({ value: unit, label: t(`date.unit.${unit}`) }))}
          value={precision}
          onChange={choosePrecision}
        />
      )}
      <View style={styles.line}>
        <IconButton
          icon="chevron-back"
          label={t('date.earlier')}
          onPress={() => setShown(addMonths(shown, -monthsPerPage))}
        />
        {step === 'year' ? (
          <Text variant="label">{`${years[0]} – ${lastYear}`}</Text>
        ) : (
          <Button
            kind="plain"
            label={step === 'day' ? monthName(shown) : String(year)}
            onPress={() => setStep('year')}
          />
        )}
        <IconButton
          icon="chevron-forward"
          label={t('date.later')}
          onPress={() => setShown(addMonths(shown, monthsPerPage))}
        />
      </View>
      <View style={[styles.page, step !== 'day' && styles.grid]}>
        {step === 'year' &&
          years.map(each => (
            <DateCell
              key={each}
              text={String(each)}
              selected={each === value?.year}
              onPress={() => narrow({ year: each })}
              style={styles.year}
            />
          ))}
        {step === 'month' &&
          MONTHS.map(month => (
            <DateCell
              key={month}
              text={format(localNoon({ year, month }), 'LLL', { locale })}
              name={monthName(localNoon({ year, month }))}
              selected={year === value?.year && month === value.month}
              onPress={() => narrow({ year, month })}
              style={styles.month}
            />
          ))}
        {step === 'day' && (
          <DayGrid month={shown} selected={value && calendarDateOf(value)} onPick={onPick} />
        )}
      </View>
      <View style={styles.line}>
        <Button kind="plain" label={t('common.clear')} onPress={() => onPick(undefined)} />
        {precision === 'day' && (
          <Button
            kind="tinted"
            label={t('date.today')}
            onPress={() => onPick(calendarDay(Date.now()))}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -space.xs,
  },
  // As high as the longest month, so that the arrows stay under the thumb.
  page: { minHeight: 296 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-around' },
  year: { width: '25%' },
  month: { width: '33.3%' },
});
