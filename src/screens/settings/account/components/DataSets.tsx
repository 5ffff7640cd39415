import { useTranslation } from 'react-i18next';
import { openDataSet } from '../../../../account/signIn';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { confirm } from '../../../../components/overlays/prompts';
import { useAction } from '../../../../hooks/useAction';
import { useDataSets } from '../../../../redux/queries/account';
import { useSetting } from '../../../../redux/settings';

/** The data of every account that was used here, which needs no server to be opened. */
export function DataSets() {
  const { t } = useTranslation();
  const run = useAction();
  const current = useSetting('databaseName');
  const sets = useDataSets(current).data ?? [];
  if (sets.length < 2) return null;

  const open = (name: string) =>
    run(async () => {
      const agreed = await confirm({
        icon: 'folder-open-outline',
        title: t('account.openTitle'),
        message: t('account.openMessage'),
        confirmLabel: t('common.open'),
      });
      if (agreed) await openDataSet(name);
    });

  return (
    <RowGroup title={t('account.dataSets')}>
      {sets.map(({ name, owner, records }) => (
        <Row
          key={name}
          icon="folder-outline"
          label={owner?.email ?? t('account.noOwner')}
          detail={[
            owner?.serverUrl,
            records === undefined ? '' : t('account.items', { total: records }),
          ]
            .filter(Boolean)
            .join('\n')}
          selected={name === current}
          onPress={() => name !== current && open(name)}
        />
      ))}
    </RowGroup>
  );
}
