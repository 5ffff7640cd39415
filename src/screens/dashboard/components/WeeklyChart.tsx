import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/layout/Text';
import { useDates } from '../../../hooks/useDates';
import type { Dashboard } from '../../../domain/dashboard';
import { space, useColors } from '../../../theme';

const TALLEST_BAR = 110;
const EMPTY_BAR = 3;
/** Keeps one application in a week from looking like a flood. */
const SMALLEST_SCALE = 4;

export function WeeklyChart({ weeks }: Pick<Dashboard, 'weeks'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const dates = useDates();
  const scale = Math.max(SMALLEST_SCALE, ...weeks.map(({ count }) => count));
  return (
    <View style={styles.chart}>
      <View style={styles.bars}>
        {weeks.map(({ monday, count }) => (
          <View
            key={monday}
            accessible
            role="img"
            aria-label={t('dashboard.figure', {
              name: t('dashboard.week', { date: dates.calendar(monday) }),
              value: count,
            })}
            style={styles.week}
          >
            {count > 0 && (
              <Text
                variant="badge"
                maxFontSizeMultiplier={1.3}
                style={[styles.count, scale > 99 && styles.small]}
              >
                {count}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: EMPTY_BAR + (count / scale) * TALLEST_BAR,
                  backgroundColor: count > 0 ? colors.brandText : colors.hairline,
                },
              ]}
            />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        <Text variant="meta" tone="quiet">
          {dates.calendar(weeks[0]?.monday ?? '')}
        </Text>
        <Text variant="meta" tone="quiet">
          {t('dashboard.thisWeek')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  bars: { flexDirection: 'row', minHeight: TALLEST_BAR + space.lg },
  week: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  count: { width: space.xxl, textAlign: 'center' },
  small: { fontSize: 9 },
  bar: { width: '70%', maxWidth: 36, borderRadius: 3 },
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
