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
};

export function Chip({ label, onPress, selected, icon, name, compact }: Props) {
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
        { backgroundColor: pressed ? pressedFill : fill },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant={compact ? 'badge' : 'label'} style={[styles.label, { color: ink }]}>
        {label}
      </Text>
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
  compact: { flexGrow: 1, maxWidth: 160, paddingHorizontal: 6 },
  label: { flexShrink: 1 },
});
