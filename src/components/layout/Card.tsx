import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { radius, shadows, space, useColors } from '../../theme';
import { chosenState } from '../controls/Chip';

export function Card({ style, ...rest }: ViewProps) {
  const colors = useColors();
  return (
    <View style={[styles.card, styles.padded, { backgroundColor: colors.card }, style]} {...rest} />
  );
}

type ListCardProps = {
  /** The accessible name, which is the record's title. */
  label: string;
  /** What else the card says, for screen readers. */
  hint?: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** Given while cards are being selected. */
  selected?: boolean;
  /** Buttons at the card's end; they sit beside the pressable part, not inside it. */
  actions?: ReactNode;
  children: ReactNode;
};

export function ListCard(props: ListCardProps) {
  const { label, hint, onPress, onLongPress, selected, actions, children } = props;
  const colors = useColors();
  return (
    <View
      style={[styles.card, styles.row, { backgroundColor: selected ? colors.tinted : colors.card }]}
    >
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={hint}
        {...chosenState(selected)}
        onPress={onPress}
        onLongPress={onLongPress}
        style={({ pressed }) => [
          styles.row,
          styles.padded,
          styles.main,
          !!actions && styles.beforeActions,
          pressed && { backgroundColor: colors.recessed },
        ]}
      >
        {children}
      </Pressable>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, boxShadow: shadows.card },
  padded: { paddingVertical: 12, paddingHorizontal: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, gap: 12, borderRadius: radius.card, alignSelf: 'stretch' },
  beforeActions: { paddingRight: space.xs },
  actions: { paddingRight: space.xs },
});
