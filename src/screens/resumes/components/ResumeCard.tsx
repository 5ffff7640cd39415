import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AttentionMark } from '../../../components/feedback/AttentionMark';
import { ListCard } from '../../../components/layout/Card';
import { Icon } from '../../../components/layout/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import { Text } from '../../../components/layout/Text';
import { useDates } from '../../../hooks/useDates';
import type { ResumeSummary } from '../../../db/repositories/resumes';
import { useStoredImage } from '../../../redux/queries/images';
import { radius, useColors } from '../../../theme';

type Props = { resume: ResumeSummary; onOpen: () => void; onMenu: () => void };

export function ResumeCard({ resume, onOpen, onMenu }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const dates = useDates();
  const { title, targetPosition, theme, photoUri, updatedAt, unfinished } = resume;
  const photo = useStoredImage(photoUri);
  const facts = `${t(`theme.${theme}`, { defaultValue: theme })} · ${t('common.updated', { date: dates.day(updatedAt) })}`;
  return (
    <ListCard
      label={title}
      hint={[targetPosition, facts, unfinished && t('common.needsAttention')]
        .filter(Boolean)
        .join('. ')}
      onPress={onOpen}
      actions={
        <IconButton
          icon="ellipsis-vertical"
          label={t('common.actionsFor', { name: title })}
          color={colors.quiet}
          onPress={onMenu}
        />
      }
    >
      <View style={[styles.picture, { backgroundColor: colors.tinted }]}>
        {photo ? (
          <Image aria-hidden source={{ uri: photo }} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="document-text-outline" size={24} color={colors.brandText} />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="card" numberOfLines={2}>
          {title}
        </Text>
        {targetPosition.trim() ? <Text numberOfLines={1}>{targetPosition}</Text> : null}
        <Text variant="meta" tone="quiet">
          {facts}
        </Text>
        {unfinished && <AttentionMark />}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: 48,
    height: 64,
    borderRadius: radius.button,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, gap: 2 },
});
