import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Chip } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
}

type RowProps = {
  /** The accessible name of the group. */
  label: string;
  /** One line that scrolls to the screen's edges, in place of wrapping. */
  scroll?: boolean;
  compact?: boolean;
  children?: ReactNode;
};

export function ChipRow({ label, scroll, compact, children }: RowProps) {
  const chips = (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, scroll ? styles.inset : styles.wrap, compact && styles.compact]}
    >
      {children}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

type Props<Value> = RowProps & {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Given when the choice is optional: pressing the chosen chip calls it. */
  onClear?: () => void;
};

export function ChipGroup<Value>({
  options,
  value,
  onChange,
  onClear,
  children,
  ...row
}: Props<Value>) {
  return (
    <ChipRow {...row}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          compact={row.compact}
          selected={option.value === value}
          onPress={() => (onClear && option.value === value ? onClear() : onChange(option.value))}
        />
      ))}
      {children}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  compact: { gap: space.xs },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.md },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
});
