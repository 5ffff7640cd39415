import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconButton } from '../../components/controls/IconButton';
import { ListScreen } from '../../components/layout/ListScreen';
import { showMenu } from '../../components/overlays/prompts';
import { SearchField } from '../../components/controls/SearchField';
import type { ApplicationFilter } from '../../db/repositories/applications';
import { STATUSES } from '../../domain/records/application';
import { useApplicationList } from '../../redux/queries/applications';
import { space } from '../../theme';
import { ApplicationCard } from './components/ApplicationCard';
import { useNewApplication } from './useNewApplication';

const FIRST_PAGE = 40;
const UNFILTERED = { search: '', status: undefined };

export default function ApplicationListScreen() {
  const { t } = useTranslation();
  const create = useNewApplication();
  const [filter, setFilter] = useState<ApplicationFilter>({
    ...UNFILTERED,
    sort: 'updated',
    limit: FIRST_PAGE,
  });
  const query = useApplicationList(filter);
  const { matches, hasAny } = query.data ?? {};
  const show = (wanted: Partial<ApplicationFilter>) =>
    setFilter({ ...filter, ...wanted, limit: FIRST_PAGE });

  // Doubling keeps the work of scrolling to the end linear, though each query starts from the top.
  const showMore = () => {
    if ((matches?.length ?? 0) >= filter.limit) setFilter({ ...filter, limit: filter.limit * 2 });
  };

  const chooseSort = () =>
    showMenu(
      t('applications.sort'),
      (['updated', 'applied'] as const).map(sort => ({
        label: sort === 'updated' ? t('applications.updatedDate') : t('application.appliedAt'),
        selected: sort === filter.sort,
        onPress: () => show({ sort }),
      })),
    );

  const newApplication = () => {
    // A filter left on would hide the new application.
    show(UNFILTERED);
    create();
  };

  const controls = (
    <>
      <View style={styles.searchLine}>
        <SearchField
          label={t('applications.search')}
          value={filter.search}
          onChange={search => show({ search })}
        />
        <IconButton icon="swap-vertical" label={t('applications.sort')} onPress={chooseSort} />
      </View>
      <ChipGroup
        scroll
        label={t('application.status')}
        options={[
          { value: undefined, label: t('applications.all') },
          ...STATUSES.map(value => ({ value, label: t(`status.${value}`) })),
        ]}
        value={filter.status}
        onChange={status => show({ status })}
      />
    </>
  );

  return (
    <ListScreen
      root
      title={t('tab.applications')}
      actions={<Button icon="add" label={t('common.new')} onPress={newApplication} />}
      controls={hasAny && controls}
      query={{ ...query, data: matches }}
      onEndReached={showMore}
      listKey={[filter.search, filter.status, filter.sort].join()}
      renderItem={application => <ApplicationCard {...application} sort={filter.sort} />}
      empty={
        hasAny ? (
          <EmptyState icon="search-outline" title={t('applications.noMatch')}>
            <Button
              kind="tinted"
              label={t('applications.showAll')}
              onPress={() => show(UNFILTERED)}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="briefcase-outline"
            title={t('applications.empty')}
            message={t('applications.emptyHint')}
          >
            <Button label={t('applications.createFirst')} onPress={newApplication} />
          </EmptyState>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
