import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useColors } from '../../theme';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';

/** On the card of a record that has a wrong or half-typed field. */
export function AttentionMark() {
  const { t } = useTranslation();
  return (
    <View style={styles.mark}>
      <Icon name="alert-circle" size={14} color={useColors().error} />
      <Text variant="meta" tone="error" style={styles.text}>
        {t('common.needsAttention')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
