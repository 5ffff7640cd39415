import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipGroup';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { IconButton } from '../../../components/controls/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { choose } from '../../../components/overlays/prompts';
import { SearchField } from '../../../components/controls/SearchField';
import type { TemplateFilter } from '../../../db/repositories/templates';
import { sameCategory } from '../../../domain/letters/templateCategory';
import { useTemplateCards, useTemplateCategories } from '../../../redux/queries/templates';
import { space } from '../../../theme';
import { LetterTools } from '../components/LetterTools';
import { categoryLabel } from './categoryLabel';
import { TemplateCard } from './components/TemplateCard';
import { useTemplateActions } from './useTemplateActions';

/** About a screenful. The list doubles as its end comes near. */
const FIRST_CARDS = 7;
const EVERYTHING = { search: '', category: undefined, favourites: false };

export default function TemplateManagerScreen() {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().width >= 360;
  const actions = useTemplateActions();
  const [filter, setFilter] = useState<TemplateFilter & { limit: number }>({
    sort: 'date',
    limit: FIRST_CARDS,
  });
  const cards = useTemplateCards(filter);
  const { data: categories, ...categoryState } = useTemplateCategories();
  const narrow = (patch: TemplateFilter) => setFilter({ ...filter, ...patch, limit: FIRST_CARDS });

  // A filter ends with the last template of its category.
  const { category: chosen } = filter;
  const inUse = chosen !== undefined && categories?.stored.some(text => sameCategory(text, chosen));
  const [lastInUse, setLastInUse] = useState<string>();
  if (inUse && lastInUse !== chosen) setLastInUse(chosen);
  else if (!inUse && lastInUse !== undefined) {
    setLastInUse(undefined);
    if (lastInUse === chosen) narrow({ category: undefined });
  }

  async function chooseSort() {
    const sort = await choose(
      t('templates.sort'),
      (['date', 'name'] as const).map(value => ({
        value,
        label: t(`templates.sort.${value}`),
        selected: value === filter.sort,
      })),
    );
    if (sort) narrow({ sort });
  }

  return (
    <ListScreen
      title={t('templates.title')}
      actions={
        <>
          <IconButton
            icon="folder-open-outline"
            label={t('templates.openFile')}
            onPress={actions.openFile}
          />
          <Button
            icon={roomy ? 'add' : undefined}
            label={t('common.new')}
            onPress={actions.create}
          />
        </>
      }
      controls={
        <>
          <LetterTools />
          {categories?.any && (
            <>
              <View style={styles.search}>
                <SearchField
                  label={t('templates.search')}
                  value={filter.search ?? ''}
                  onChange={search => narrow({ search })}
                />
                <IconButton
                  icon="swap-vertical"
                  label={t('templates.sort')}
                  onPress={() => void chooseSort()}
                />
              </View>
              <ChipRow scroll label={t('templates.category')}>
                <Chip
                  label={t('templates.all')}
                  selected={!filter.favourites && filter.category === undefined}
                  onPress={() => narrow({ category: undefined, favourites: false })}
                />
                <Chip
                  icon="star"
                  label={t('templates.favourites')}
                  selected={!!filter.favourites}
                  onPress={() => narrow({ favourites: !filter.favourites })}
                />
                {categories.choices.map(category => (
                  <Chip
                    key={category}
                    label={categoryLabel(category)}
                    selected={category === filter.category}
                    onPress={() =>
                      narrow({ category: category === filter.category ? undefined : category })
                    }
                  />
                ))}
              </ChipRow>
            </>
          )}
        </>
      }
      query={categories ? cards : { ...categoryState, data: undefined }}
      onEndReached={() =>
        cards.data?.length === filter.limit && setFilter({ ...filter, limit: filter.limit * 2 })
      }
      renderItem={template => <TemplateCard template={template} onCommand={actions.onCommand} />}
      empty={
        categories?.any ? (
          <EmptyState icon="search-outline" title={t('templates.noMatch')}>
            <Button
              kind="tinted"
              label={t('templates.showAll')}
              onPress={() => narrow(EVERYTHING)}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="albums-outline"
            title={t('templates.empty')}
            message={t('templates.emptyHint')}
          >
            <Button label={t('templates.create')} onPress={actions.create} />
          </EmptyState>
        )
      }
    >
      {actions.sheet}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
