import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { Batches } from '../../../../components/layout/Batches';
import { choose } from '../../../../components/overlays/prompts';
import type { Table } from '../../../../domain/letters/mailMerge';
import { columnKeys, valuesIn } from '../../../../domain/letters/mergeChoices';
import { truncate } from '../../../../domain/text';
import { useColumns } from '../useColumns';
import type { Merge } from '../useMerge';

type Props = { merge: Merge; table: Table; onChange: (without: ReadonlySet<string>) => void };

const BATCH = 8;
const LABEL_LENGTH = 60;

/** A column's values, each with a tick that keeps its rows in. */
export function RowFilter({ merge: { filter, setup }, table, onChange }: Props) {
  const { t } = useTranslation();
  const columns = useColumns(table);
  const values = filter ? valuesIn(table.rows, filter.column) : [];
  const allTicked = values.every(({ key }) => !filter?.without.has(key));

  async function chooseColumn() {
    const column = await choose(t('merge.filter'), [
      { value: -1, label: t('merge.noFilter'), selected: !filter },
      ...columns.map(({ column: value, ...row }) => ({
        ...row,
        value,
        selected: value === filter?.column,
      })),
    ]);
    if (column === undefined || column === filter?.column) return;
    onChange(new Set());
    setup.change({ filterBy: columnKeys(table.header.cells)[column] });
  }

  function leaveOut(without: ReadonlySet<string>) {
    onChange(without);
    // A column that was only remembered is now chosen, and goes along to another template.
    setup.change({ filterBy: setup.filterBy });
  }

  function toggle(key: string) {
    const without = new Set(filter?.without);
    if (!without.delete(key)) without.add(key);
    leaveOut(without);
  }

  return (
    <Batches items={values} size={BATCH} step={50}>
      {shown => (
        <RowGroup>
          <Row
            chevron
            icon="funnel-outline"
            label={t('merge.filter')}
            detail={
              filter
                ? t('merge.filterHint', { name: columns[filter.column]?.label })
                : t('merge.noFilter')
            }
            onPress={() => void chooseColumn()}
          />
          {shown.map(({ key, text, count }) => (
            <Row
              key={key}
              label={truncate(text, LABEL_LENGTH) || t('merge.emptyCell')}
              detail={t('merge.recipientCount', { count })}
              checked={!filter?.without.has(key)}
              onPress={() => toggle(key)}
            />
          ))}
          {values.length > 3 && (
            <Button
              kind="plain"
              label={t(allTicked ? 'merge.untickAll' : 'merge.tickAll')}
              onPress={() => leaveOut(new Set(allTicked ? values.map(({ key }) => key) : []))}
            />
          )}
        </RowGroup>
      )}
    </Batches>
  );
}
