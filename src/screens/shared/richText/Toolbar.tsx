import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsLow } from '../../../components/layout/keyboard';
import { size, useColors } from '../../../theme';
import { Tool, type ToolProps } from './Tool';

// In a browser, a press would take the focus from the text.
const keepFocus = { onMouseDown: (event: Event) => event.preventDefault() };

/** Rows of tools, which share one line where it is wide enough or the room is low. */
export function Toolbar({ rows }: { rows: ToolProps[][] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const low = useIsLow();
  const all = rows.flat();
  const stacked = rows.length > 1 && !low && width < (all.length + 2) * size.touch;
  const buttons = (tools: ToolProps[]) =>
    tools.map((tool, index) => <Tool key={index} {...tool} />);
  return (
    <View
      role="toolbar"
      aria-label={t('editor.toolbar')}
      {...keepFocus}
      style={[styles.bar, { borderColor: colors.hairline }]}
    >
      {stacked ? (
        rows.map((tools, index) => (
          <View key={index} style={styles.row}>
            {buttons(tools)}
          </View>
        ))
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.row}
        >
          {buttons(all)}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingVertical: 2 },
  row: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center', paddingHorizontal: 4 },
});
