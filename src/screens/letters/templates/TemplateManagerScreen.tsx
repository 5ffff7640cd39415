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
import type { TemplateCardData, TemplateFilter } from '../../../db/repositories/templates';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { useTemplateCards, useTemplateCategories } from '../../../redux/queries/templates';
import { space } from '../../../theme';
import { LetterTools } from '../components/LetterTools';
import { categoryLabel } from './categoryLabel';
import { SelectionBar } from './components/SelectionBar';
import { TemplateCard, type CardCommand } from './components/TemplateCard';
import { useSelection } from './useSelection';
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

  const any = !!categories?.inUse.length;
  const selection = useSelection();
  const { selected } = selection;
  const onCommand = useLatestCallback((command: CardCommand, template: TemplateCardData) =>
    command === 'select' ? selection.toggle(template.id) : actions[command](template),
  );

  // A filter ends with the last template of its category.
  if (filter.category !== undefined && !categories?.inUse.includes(filter.category))
    narrow({ category: undefined });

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
      title={selected ? t('templates.selected', { count: selected.size }) : t('templates.title')}
      footer={selected && <SelectionBar ids={[...selected]} onDone={selection.end} />}
      actions={
        selected ? (
          <Button label={t('common.done')} onPress={selection.end} />
        ) : (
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
        )
      }
      controls={
        <>
          {selected ? (
            <Button
              kind="tinted"
              label={t('templates.selectAll')}
              onPress={() => selection.addAll(filter)}
            />
          ) : (
            <LetterTools withWord />
          )}
          {any && (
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
                {!selected && (
                  <IconButton
                    icon="checkbox-outline"
                    label={t('templates.select')}
                    onPress={selection.begin}
                  />
                )}
              </View>
              <ChipRow scroll label={t('templates.category')}>
                <Chip
                  label={t('templates.all')}
                  selected={!filter.favourites && filter.category === undefined}
                  onPress={() => narrow({ category: undefined, favourites: false })}
                />
                <Chip
                  icon="star"
                  label=""
                  name={t('templates.favourites')}
                  selected={!!filter.favourites}
                  onPress={() => narrow({ favourites: !filter.favourites })}
                />
                {categories.inUse.map(category => (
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
      renderItem={template => (
        <TemplateCard
          template={template}
          selected={selected?.has(template.id)}
          onCommand={onCommand}
        />
      )}
      empty={
        any ? (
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
