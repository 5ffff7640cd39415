import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { IconName } from '../layout/Icon';
import { IconTile } from '../layout/IconTile';
import { Text } from '../layout/Text';

type Props = { icon: IconName; title: string; message?: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} size={80} round />
      <Text role="heading" aria-level={2} variant="section" style={[styles.text, styles.title]}>
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
    gap: space.sm,
  },
  text: { textAlign: 'center', maxWidth: 340 },
  title: { marginTop: space.sm },
  actions: { marginTop: space.md, gap: space.sm, maxWidth: '100%' },
});
