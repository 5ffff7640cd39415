import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import {
  indent,
  moveDown,
  moveUp,
  outdent,
  type Arranged,
} from '../../../domain/resume/arrangeLines';
import type { Line } from '../../../domain/resume/descriptionLines';
import { radius, space, useColors } from '../../../theme';

const TOOLS = [
  { command: moveUp, icon: 'arrow-up', label: 'resume.moveUp' },
  { command: moveDown, icon: 'arrow-down', label: 'resume.moveDown' },
  { command: outdent, icon: 'arrow-back', label: 'bullets.outdent' },
  { command: indent, icon: 'arrow-forward', label: 'bullets.indent' },
] as const;

type Props = {
  lines: readonly Line[];
  index: number;
  onArranged: (arranged: Arranged) => void;
  onRemove: () => void;
};

/** What can be done to the chosen line. It stays under the thumb, so that a move of five places is five taps. */
export function LineTools({ lines, index, onArranged, onRemove }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      role="toolbar"
      aria-label={t('bullets.arrange')}
      style={[styles.tools, { backgroundColor: colors.card, borderColor: colors.hairline }]}
    >
      {TOOLS.map(({ command, icon, label }) => {
        const arranged = command(lines, index);
        return (
          <IconButton
            key={label}
            icon={icon}
            label={t(label)}
            color={colors.brandText}
            disabled={!arranged}
            onPress={() => arranged && onArranged(arranged)}
          />
        );
      })}
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        color={colors.error}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
