import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { Section } from '../../../domain/records/entry';
import { moved } from '../../../domain/resume/order';
import { space } from '../../../theme';

type Props = {
  visible: boolean;
  order: Section[];
  onChange: (order: Section[]) => void;
  onClose: () => void;
};

export function SectionOrderSheet({ visible, order, onChange, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      flush
      visible={visible}
      title={t('resume.sectionOrder')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {order.map((section, index) => {
        const name = t(`section.${section}`);
        return (
          <View key={section} style={styles.row}>
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
            <IconButton
              icon="arrow-up"
              label={t('resume.moveNamedUp', { name })}
              disabled={index === 0}
              onPress={() => onChange(moved(order, index, index - 1))}
            />
            <IconButton
              icon="arrow-down"
              label={t('resume.moveNamedDown', { name })}
              disabled={index === order.length - 1}
              onPress={() => onChange(moved(order, index, index + 1))}
            />
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  name: { flex: 1 },
});
