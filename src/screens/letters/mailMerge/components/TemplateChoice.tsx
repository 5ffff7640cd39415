import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { EmptyState } from '../../../../components/feedback/EmptyState';
import { ListScreen } from '../../../../components/layout/ListScreen';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { SearchField } from '../../../../components/controls/SearchField';
import { Text } from '../../../../components/layout/Text';
import { useTemplateList } from '../../../../redux/queries/templates';
import { shownName } from '../../names';

type Props = { onChoose: (id: string) => void; onStarters: () => void; onManage: () => void };

export function TemplateChoice({ onChoose, onStarters, onManage }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useTemplateList({ search });
  const none = search === '' && query.data?.length === 0;
  return (
    <ListScreen
      title={t('merge.title')}
      query={query}
      controls={
        !none && (
          <>
            <Text tone="quiet">{t('merge.chooseTemplate')}</Text>
            <SearchField label={t('merge.search')} value={search} onChange={setSearch} />
            <Button kind="tinted" label={t('merge.useStarter')} onPress={onStarters} />
          </>
        )
      }
      renderItem={({ id, name, placeholderCount, conflictField }) => (
        <RowGroup>
          <Row
            chevron
            icon="document-text-outline"
            label={shownName(name, conflictField)}
            detail={t('templates.placeholders', { count: placeholderCount })}
            onPress={() => onChoose(id)}
          />
        </RowGroup>
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('merge.noTemplates')}
          message={none ? t('merge.noTemplatesHint') : undefined}
        >
          {none && <Button label={t('merge.useStarter')} onPress={onStarters} />}
          {none && <Button kind="tinted" label={t('merge.toTemplates')} onPress={onManage} />}
        </EmptyState>
      }
    />
  );
}
