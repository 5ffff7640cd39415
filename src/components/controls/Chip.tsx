import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { radius, size, space, useColors } from '../../theme';
import { Icon, type IconName } from '../layout/Icon';
import { Text } from '../layout/Text';

type Props = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** The accessible name, where the label alone does not say what a press does. */
  name?: string;
  /** Smaller type, and a share of the row's width, so that a few more fit one line of a phone. */
  compact?: boolean;
  /** Stands above the label. */
  picture?: ReactNode;
};

export function Chip({ label, onPress, selected, icon, name, compact, picture }: Props) {
  const colors = useColors();
  const ink = selected ? colors.onBrand : colors.brandText;
  const [fill, pressedFill] = selected
    ? [colors.brand, colors.brandPressed]
    : [colors.tinted, colors.hairline];
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      {...chosenState(selected)}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        compact && styles.compact,
        !!picture && styles.tile,
        { backgroundColor: pressed ? pressedFill : fill },
      ]}
    >
      {picture}
      {icon && <Icon name={icon} size={16} color={ink} />}
      {!!label && (
        <Text variant={compact ? 'badge' : 'label'} style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

/** A button's chosen state: phones read `accessibilityState`, browsers `aria-pressed`. */
export function chosenState(selected: boolean | undefined) {
  return selected === undefined
    ? {}
    : { accessibilityState: { selected }, 'aria-pressed': selected };
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    borderRadius: radius.chip,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  compact: { flexGrow: 1, maxWidth: 200, paddingHorizontal: 6 },
  tile: {
    flexDirection: 'column',
    borderRadius: radius.card,
    paddingHorizontal: 5,
    paddingTop: 6,
    paddingBottom: 4,
    gap: 4,
  },
  label: { flexShrink: 1 },
});
