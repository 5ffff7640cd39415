import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Row, RowGroup } from '../../../components/controls/Row';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/layout/Text';
import { moved } from '../../../domain/resume/order';
import { withOrder, type Section } from '../../../domain/resume/sections';
import { space } from '../../../theme';
import type { ReadyResume } from '../editor/useResumeDraft';
import { sectionName } from './sectionNames';

/** The order in which sections print. The standard sections' cards never move. */
export function SectionOrder({
  draft,
  sections,
}: {
  draft: ReadyResume;
  sections: readonly Section[];
}) {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(false);
  const order = sections.map(({ id }) => id);
  const move = (from: number, to: number) =>
    draft.update(resume => withOrder(resume, moved(order, from, to)));
  const onClose = () => setVisible(false);
  return (
    <>
      <RowGroup>
        <Row
          chevron
          icon="swap-vertical"
          label={t('resume.sectionOrder')}
          detail={sections.map(section => sectionName(section, t)).join(', ')}
          onPress={() => setVisible(true)}
        />
      </RowGroup>
      <Sheet
        flush
        visible={visible}
        title={t('resume.sectionOrder')}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        {sections.map((section, index) => {
          const name = sectionName(section, t);
          return (
            <View key={section.id} style={styles.row}>
              <Text variant="label" style={styles.name}>
                {name}
              </Text>
              <IconButton
                icon="arrow-up"
                label={t('resume.moveNamedUp', { name })}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={t('resume.moveNamedDown', { name })}
                disabled={index === order.length - 1}
                onPress={() => move(index, index + 1)}
              />
            </View>
          );
        })}
      </Sheet>
    </>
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
