import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ListCard } from '../../components/layout/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconButton } from '../../components/controls/IconButton';
import { IconTile } from '../../components/layout/IconTile';
import { ListScreen } from '../../components/layout/ListScreen';
import { showMenu } from '../../components/overlays/prompts';
import { Text } from '../../components/layout/Text';
import { useDates } from '../../hooks/useDates';
import type { LetterSummary } from '../../db/repositories/letters';
import type { ScreenProps } from '../../navigation/types';
import { useLetterList } from '../../redux/queries/letters';
import { space } from '../../theme';
import { LetterTools } from './components/LetterTools';
import { shownName } from './names';
import { useDeleteWithUndo } from './useDeleteWithUndo';

export default function LetterListScreen({ navigation }: ScreenProps<'LetterList'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const letters = useLetterList();
  const remove = useDeleteWithUndo('letters');
  const create = () => navigation.navigate('Gallery', { makes: 'letter' });

  function card({ id, title, conflictField, updatedAt, application }: LetterSummary) {
    const name = shownName(title, conflictField);
    const open = () => navigation.navigate('LetterEditor', { id });
    const job = application && `${application.company} · ${application.role}`;
    const updated = t('common.updated', { date: dates.day(updatedAt) });
    const menu = () =>
      showMenu(name, [
        { label: t('common.open'), icon: 'create-outline', onPress: open },
        {
          label: t('common.exportPdf'),
          icon: 'share-outline',
          onPress: () => navigation.navigate('LetterPreview', { id }),
        },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          danger: true,
          onPress: () => remove(id, name),
        },
      ]);
    return (
      <ListCard
        label={name}
        hint={[job, updated].filter(Boolean).join(', ')}
        onPress={open}
        actions={
          <IconButton
            icon="ellipsis-vertical"
            label={t('common.actionsFor', { name })}
            onPress={menu}
          />
        }
      >
        <IconTile
          icon={conflictField ? 'git-compare-outline' : job ? 'briefcase-outline' : 'mail-outline'}
        />
        <View style={styles.texts}>
          <Text variant="card" numberOfLines={conflictField ? undefined : 2}>
            {name}
          </Text>
          {job ? <Text numberOfLines={1}>{job}</Text> : null}
          <Text variant="meta" tone="quiet">
            {updated}
          </Text>
        </View>
      </ListCard>
    );
  }

  return (
    <ListScreen
      root
      title={t('tab.letters')}
      actions={<Button icon="add" label={t('common.new')} onPress={create} />}
      controls={
        <View style={styles.tools}>
          <Button
            kind="tinted"
            icon="albums-outline"
            label={t('templates.title')}
            onPress={() => navigation.navigate('TemplateManager')}
          />
          <LetterTools />
        </View>
      }
      query={letters}
      renderItem={card}
      empty={
        <EmptyState icon="mail-outline" title={t('letters.empty')} message={t('letters.emptyHint')}>
          <Button label={t('letters.create')} onPress={create} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: 2 }, tools: { gap: space.sm } });
