import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfWeek } from 'date-fns/startOfWeek';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars/src/types';
import { chosenState } from '../../components/controls/Chip';
import { Text } from '../../components/layout/Text';
import { useDates } from '../../hooks/useDates';
import { calendarDay, localNoon, type CalendarDate } from '../../domain/dates/calendarDate';
import { radius, size, space, useColors } from '../../theme';

type CellProps = {
  text: string;
  name?: string;
  selected: boolean;
  today?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

export function DateCell({ text, name = text, selected, today, onPress, style }: CellProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={name}
      {...chosenState(selected)}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        style,
        (today || pressed) && { backgroundColor: colors.tinted },
        selected && { backgroundColor: colors.brand },
      ]}
    >
      <Text variant={selected || today ? 'label' : 'body'} tone={selected ? 'onBrand' : 'text'}>
        {text}
      </Text>
    </Pressable>
  );
}

type DayProps = {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
};

function Day({ date, state, marking, onPress }: DayProps) {
  const { locale } = useDates();
  if (!date) return null;
  return (
    <DateCell
      text={String(date.day)}
      name={format(localNoon(date), 'PPP', { locale })}
      selected={!!marking?.selected}
      today={state === 'today'}
      onPress={() => onPress?.(date)}
      style={styles.day}
    />
  );
}

/** The library's own header knows only English; this one follows the interface. */
function Weekdays() {
  const { locale } = useDates();
  const first = startOfWeek(Date.now(), { locale });
  return (
    <View aria-hidden style={styles.weekdays}>
      {[0, 1, 2, 3, 4, 5, 6].map(offset => (
        <Text key={offset} variant="meta" tone="quiet" style={styles.weekday}>
          {format(addDays(first, offset), 'EEEEEE', { locale })}
        </Text>
      ))}
    </View>
  );
}

type Props = { month: Date; selected?: CalendarDate; onPick: (day: CalendarDate) => void };

export function DayGrid({ month, selected, onPick }: Props) {
  const { locale } = useDates();
  return (
    <Calendar
      key={month.getTime()}
      initialDate={calendarDay(month)}
      firstDay={locale?.options?.weekStartsOn}
      markedDates={selected ? { [selected]: { selected: true } } : undefined}
      onDayPress={day => onPick(day.dateString)}
      hideExtraDays
      customHeader={Weekdays}
      dayComponent={Day}
      theme={THEME}
      style={styles.calendar}
    />
  );
}

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0, marginHorizontal: -12 },
  cell: {
    minHeight: size.touch,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: { width: size.touch },
  weekdays: { flexDirection: 'row', paddingVertical: space.sm },
  weekday: { flex: 1, textAlign: 'center' },
});
