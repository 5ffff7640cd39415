import { format } from 'date-fns/format';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { TextField, type TextFieldProps } from '../../components/controls/TextField';
import { useDates } from '../../hooks/useDates';
import { dateParts, localNoon, type CalendarDate } from '../../domain/dates/calendarDate';
import { parseTypedDate } from '../../domain/dates/typedDate';
import { useColors } from '../../theme';
import type { Precision } from './DateSheet';

const DateSheet = lazy(() => import('./DateSheet'));

type Props = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText' | 'trailing'> & {
  value: string | undefined;
  /** Gives the date, nothing for an empty field, or the typed text while that is not a date. */
  onChange: (value: CalendarDate | undefined) => void;
  /** What the calendar offers first. */
  precision?: Precision;
  /** The calendar offers days only, and opens on this month. */
  dayOnly?: boolean;
};

/** A date that is typed in any common way or picked from a calendar, and is spelled out beneath. */
export function DateField({
  value,
  onChange,
  dayOnly,
  precision = dayOnly ? 'day' : 'month',
  error,
  hint,

  onBlur,
  ...input
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const dates = useDates();
  const [typed, setTyped] = useState<{ text: string; value: string | undefined }>();
  const [picking, setPicking] = useState(false);
  const typing = typed !== undefined && typed.value === value;
  const parts = dateParts(value ?? '');
  const spelledOut =
    parts &&
    format(
      localNoon(parts),
      parts.day ? 'PPP' : parts.month ? t('date.longMonthPattern') : 'yyyy',
      {
        locale: dates.locale,
      },
    );

  function type(text: string) {
    const next =
      parseTypedDate(text, dates.dayPattern, { expectDay: precision === 'day' }) ??
      (text.trim() ? text : undefined);
    setTyped({ text, value: next });
    onChange(next);
  }

  return (
    <>
      <TextField
        {...input}
        value={typing ? typed.text : dates.calendar(value ?? '')}
        onChangeText={type}
        onBlur={event => {
          setTyped(undefined);
          onBlur?.(event);
        }}
        // Half a date is not a mistake yet.
        error={typing && !parts ? undefined : error}
        hint={
          spelledOut || (hint ?? t('date.example', { date: dates.calendar(EXAMPLES[precision]) }))
        }
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        autoCapitalize="none"
        style={styles.input}
        trailing={
          <IconButton
            icon="calendar-outline"
            label={t('date.pick', { name: input.label })}
            color={colors.brandText}
            onPress={() => {
              Keyboard.dismiss();
              setPicking(true);
            }}
          />
        }
      />
      {picking && (
        <Suspense>
          <DateSheet
            title={input.label}
            value={parts}
            precision={precision}
            dayOnly={dayOnly}
            onClose={() => setPicking(false)}
            onPick={date => {
              setPicking(false);
              onChange(date);
            }}
          />
        </Suspense>
      )}
    </>
  );
}

const EXAMPLES = { year: '2021', month: '2021-03', day: '2021-03-18' };

const styles = StyleSheet.create({ input: { paddingRight: 0 } });
