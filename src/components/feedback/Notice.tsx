import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../theme';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';

const KINDS = {
  info: ['sent', 'information-circle'],
  warning: ['interview', 'warning'],
  error: ['rejected', 'alert-circle'],
  success: ['accepted', 'checkmark-circle'],
} as const;

type Props = { kind?: keyof typeof KINDS; message: string; children?: ReactNode };

/** A message that stays on the screen, unlike a toast. */
export function Notice({ kind = 'info', message, children }: Props) {
  const [status, icon] = KINDS[kind];
  const { text, fill } = useColors().status[status];
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} />
      <View style={styles.content}>
        <Text
          role={kind === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={{ color: text }}
        >
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: 12, borderRadius: radius.card },
  content: { flex: 1, gap: space.sm },
});
