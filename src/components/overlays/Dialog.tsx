import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, shadows, space, useColors } from '../../theme';
import type { IconName } from '../layout/Icon';
import { IconTile } from '../layout/IconTile';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from '../layout/Text';

type Props = OverlayProps & { icon: IconName; message?: string; danger?: boolean };

/** A short question, with its buttons as children. */
export function Dialog({ icon, message, danger, children, ...overlay }: Props) {
  const colors = useColors();
  return (
    <Overlay {...overlay} style={styles.middle}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.dialog, { backgroundColor: colors.card }]}
        contentContainerStyle={styles.content}
      >
        <IconTile icon={icon} size={64} round color={danger ? colors.error : undefined} />
        <Text role="heading" aria-level={2} variant="section" style={[styles.text, styles.title]}>
          {overlay.title}
        </Text>
        {message ? (
          <Text tone="quiet" style={styles.text}>
            {message}
          </Text>
        ) : null}
        <View style={styles.buttons}>{children}</View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center', paddingHorizontal: space.md },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    flexGrow: 0,
    borderRadius: radius.dialog,
    boxShadow: shadows.floating,
  },
  content: { padding: space.lg, alignItems: 'center', gap: space.sm },
  text: { textAlign: 'center', alignSelf: 'stretch' },
  title: { marginTop: space.sm },
  buttons: { alignSelf: 'stretch', marginTop: space.md, gap: space.sm },
});
