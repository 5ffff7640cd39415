import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/layout/Card';
import type { IconName } from '../../../../components/layout/Icon';
import { IconTile } from '../../../../components/layout/IconTile';
import { Text } from '../../../../components/layout/Text';
import { space, useColors } from '../../../../theme';

type Props = {
  icon: IconName;
  color: string;
  title: string;
  detail?: string;
  actions?: ReactNode;
  children: ReactNode;
};

/** One card of the review. */
export function Panel({ icon, color, title, detail, actions, children }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} color={color} size={36} />
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="card">
            {title}
          </Text>
          {detail ? (
            <Text variant="meta" tone="quiet">
              {detail}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </Card>
  );
}

/** A part of a card, under a hairline. `flush` is for rows, which bring their own padding. */
export function Part({ flush, children }: { flush?: boolean; children: ReactNode }) {
  const { hairline } = useColors();
  return (
    <View style={[styles.part, !flush && styles.padded, { borderColor: hairline }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  titles: { flex: 1, paddingHorizontal: 12 },
  part: { borderTopWidth: StyleSheet.hairlineWidth },
  padded: { paddingVertical: 12, paddingHorizontal: space.md, gap: space.sm },
});
