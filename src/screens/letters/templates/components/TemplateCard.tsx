import { dequal } from 'dequal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AttentionMark } from '../../../../components/feedback/AttentionMark';
import { ListCard } from '../../../../components/layout/Card';
import { IconButton } from '../../../../components/controls/IconButton';
import { Text } from '../../../../components/layout/Text';
import type { TemplateCardData } from '../../../../db/repositories/templates';
import { radius, space, useColors } from '../../../../theme';
import { shownName } from '../../names';
import { categoryLabel } from '../categoryLabel';
import { Thumbnail } from './Thumbnail';

export type CardCommand = 'fill' | 'toggleFavourite' | 'menu';

type Props = {
  template: TemplateCardData;
  onCommand: (command: CardCommand, template: TemplateCardData) => void;
};

function Card({ template, onCommand }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const name = shownName(template.name, template.conflictField);
  const category = categoryLabel(template.category);
  const count = t('templates.placeholders', { count: template.placeholderCount });
  return (
    <ListCard
      label={name}
      hint={[
        category,
        count,
        template.isDefault && t('templates.default'),
        template.unfinished && t('common.needsAttention'),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onCommand('fill', template)}
      actions={
        <>
          <IconButton
            icon={template.favourite ? 'star' : 'star-outline'}
            color={template.favourite ? colors.brandText : colors.quiet}
            label={
              template.favourite
                ? t('templates.removeFavourite', { name })
                : t('templates.addFavourite', { name })
            }
            onPress={() => onCommand('toggleFavourite', template)}
          />
          <IconButton
            icon="ellipsis-vertical"
            label={t('common.actionsFor', { name })}
            onPress={() => onCommand('menu', template)}
          />
        </>
      }
    >
      <Thumbnail sketch={template.sketch} />
      <View style={styles.texts}>
        <Text variant="card" numberOfLines={template.conflictField ? undefined : 2}>
          {name}
        </Text>
        <Text variant="meta" numberOfLines={1}>
          {category}
        </Text>
        <Text variant="meta" tone="quiet">
          {count}
        </Text>
        {template.unfinished && <AttentionMark />}
        {template.isDefault && (
          <View style={[styles.badge, { backgroundColor: colors.status.sent.fill }]}>
            <Text variant="badge" style={{ color: colors.status.sent.text }}>
              {t('templates.default')}
            </Text>
          </View>
        )}
      </View>
    </ListCard>
  );
}

/** Each answer of the database is new objects, so a card that stays is compared by value. */
export const TemplateCard = memo(Card, dequal);

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.button,
  },
});
