import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { chosenState } from '../../../components/controls/Chip';
import { Text } from '../../../components/layout/Text';
import type { Line } from '../../../domain/resume/descriptionLines';
import { plainText } from '../../../domain/richText/richText';
import { clean, truncate } from '../../../domain/text';
import { radius, size, space, useColors } from '../../../theme';
import { VisibilityButton } from '../editor/BlockRow';

const MAX_NAME_LENGTH = 80;
const INDENT = 20;
const MAX_SHOWN_DEPTH = 4;

type Props = { line: Line; selected: boolean; onSelect: () => void; onToggle: () => void };

export function LineRow({
  line: { block, depth, list, hidden },
  selected,
  onSelect,
  onToggle,
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const text = plainText(block);
  const name = truncate(clean(text), MAX_NAME_LENGTH);
  const ink = hidden ? colors.quiet : colors.text;
  return (
    <View
      style={[
        styles.row,
        {
          marginLeft: INDENT * Math.min(depth, MAX_SHOWN_DEPTH),
          backgroundColor: selected ? colors.tinted : hidden ? colors.page : colors.card,
          borderColor: selected ? colors.brandText : colors.hairline,
        },
        hidden && styles.hidden,
      ]}
    >
      <Pressable
        role="button"
        aria-label={name}
        accessibilityHint={[
          hidden && t('resume.hidden'),
          list && t('bullets.level', { level: depth + 1 }),
        ]
          .filter(Boolean)
          .join('. ')}
        {...chosenState(selected)}
        onPress={onSelect}
        style={({ pressed }) => [styles.main, pressed && { backgroundColor: colors.recessed }]}
      >
        {list && (
          <View
            style={[styles.dot, { borderColor: ink }, depth === 0 && { backgroundColor: ink }]}
          />
        )}
        <Text
          tone={hidden && !selected ? 'quiet' : 'text'}
          numberOfLines={4}
          style={[styles.text, hidden && styles.struck]}
        >
          {text}
        </Text>
      </Pressable>
      <VisibilityButton name={name} hidden={!!hidden} onPress={onToggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
    paddingRight: space.xs,
  },
  hidden: { borderStyle: 'dashed' },
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.touch,
    padding: 12,
    paddingRight: space.xs,
    borderRadius: radius.card,
  },
  dot: { width: 6, height: 6, borderRadius: 3, borderWidth: 1, marginTop: 7 },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
