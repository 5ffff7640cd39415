import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/layout/Text';
import type { Status } from '../../../domain/records/application';
import { radius, space, useColors } from '../../../theme';
import { statusName, statusTone } from '../statusLook';

export function StatusBadge({ status }: { status: Status }) {
  const { t } = useTranslation();
  const { text, fill } = useColors().status[statusTone(status)];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Text variant="badge" style={{ color: text }}>
        {statusName(t, status)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.button, paddingHorizontal: space.sm, paddingVertical: space.xs },
});
