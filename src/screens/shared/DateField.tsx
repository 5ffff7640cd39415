import { format } from 'date-fns/format';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { finishTyping } from '../../components/controls/finishing';
import { IconButton } from '../../components/controls/IconButton';
import { TextField, type TextFieldProps } from '../../components/controls/TextField';
import { useDates } from '../../hooks/useDates';
import {
  calendarDay,
  dateParts,
  isBefore,
  localNoon,
  type CalendarDate,
} from '../../domain/dates/calendarDate';
import { parseRecentDay, parseTypedDate } from '../../domain/dates/typedDate';
import { useColors } from '../../theme';
import type { Precision } from './DateSheet';

const DateSheet = lazy(() => import('./DateSheet'));

type Props = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText' | 'trailing'> & {
  value: string | undefined;
  /** Once the field is left or confirmed: the date, nothing for an empty field, or text that is not a date. */
  onChange: (value: CalendarDate | undefined) => void;
  /** Takes the text after each key, for a draft. Without it, `onChange` follows the keys too. */
  onType?: (text: string) => void;
  /** For a date that is not expected in the future. A recent day may be typed without its year. */
  period?: 'past' | 'recent';
  /** What the calendar offers first. */
  precision?: Precision;
  /** The calendar offers days only, and opens on this month. */
  dayOnly?: boolean;
};

/** A date that is typed in any common way or picked from a calendar, and is spelled out beneath. */
export function DateField({
  value,
  onChange,
  onType,
  period,
  dayOnly,
  precision = dayOnly ? 'day' : 'month',
  error,
  hint,
  ...input
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const dates = useDates();
  const [typed, setTyped] = useState<string>();
  const [picking, setPicking] = useState(false);
  const today = calendarDay(Date.now());

  function read(text: string) {
    const options = {
      expectDay: precision === 'day',
      yearsAhead: period === 'past' ? 0 : undefined,
    };
    return (
      parseTypedDate(text, dates.typedPattern, options) ??
      (period === 'recent' ? parseRecentDay(text, dates.typedPattern, today) : undefined) ??
      (text.trim() ? text : undefined)
    );
  }

  const typing = typed !== undefined;
  const meant = typing || !dateParts(value ?? '') ? read(typed ?? value ?? '') : value;
  const parts = dateParts(meant ?? '');
  const spelledOut =
    parts &&
    format(
      localNoon(parts),
      parts.day ? 'PPP' : parts.month ? t('date.longMonthPattern') : 'yyyy',
      {
        locale: dates.locale,
      },
    );

  const early = period && parts && isBefore(today, meant ?? '');
  const question = early ? t('date.future', { date: spelledOut }) : undefined;

  function finish(date: CalendarDate | undefined) {
    setTyped(undefined);
    onChange(date);
  }

  return (
    <>
      <TextField
        {...input}
        value={typed ?? dates.calendar(value ?? '')}
        onChangeText={text => {
          setTyped(text);
          if (onType) onType(text);
          else onChange(read(text));
        }}
        onFinish={() => finish(meant)}
        // Half a date is not a mistake yet.
        error={typing ? undefined : (error ?? question)}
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
              finishTyping();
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
              finish(date);
            }}
          />
        </Suspense>
      )}
    </>
  );
}

const EXAMPLES = { year: '2021', month: '2021-03', day: '2021-03-18' };

const styles = StyleSheet.create({ input: { paddingRight: 0 } });
