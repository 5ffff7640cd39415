import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.recessed }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.brandText }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
