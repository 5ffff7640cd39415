import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { choose, type Choice } from '../../../../components/overlays/prompts';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { labelOf } from '../../../../domain/letters/fields';
import type { Input } from '../../../../domain/letters/fields/inputs';
import { kindOf } from '../../../../domain/letters/fields/knownFields';
import {
  fills,
  partsOf,
  spelledCell,
  type Source,
  type Table,
} from '../../../../domain/letters/mailMerge';
import { isRunningNumber } from '../../../../domain/letters/runningNumbers';
import { useColumns } from '../useColumns';
import type { Merge } from '../useMerge';
import { ColumnsSheet } from './ColumnsSheet';
import { FixedValue } from './FixedValue';

export function MappingList({ merge, table }: { merge: Merge; table: Table }) {
  const { fields, mapping, dates, language, setup } = merge;
  const { t } = useTranslation();
  const columns = useColumns(table);
  const [joining, setJoining] = useState<Input>();
  const onChange = (field: Input, source: Source | null) =>
    setup.setSource(field, source, table.header.cells);

  /** Offered where a date field's column holds a day that would be spelled out. */
  function dateChoice(field: Input, source: Source | undefined) {
    if (!source || !('column' in source) || !dates.names.has(field.name)) return null;
    const cell = table.rows
      .map(({ cells }) => cells[source.column] ?? '')
      .find(text => spelledCell(text, dates) !== text);
    return (
      cell && (
        <Row
          label={t('merge.spellDates')}
          detail={t('merge.spellDatesHint', { cell, date: spelledCell(cell, dates) })}
          checked={!source.asWritten}
          onPress={() => onChange(field, { ...source, asWritten: !source.asWritten })}
        />
      )
    );
  }

  async function chooseSource(field: Input) {
    const current = mapping.get(field.name);
    const typed = current && 'text' in current ? current : undefined;
    const several: Choice<'several'> = {
      value: 'several',
      label: t('merge.severalColumns'),
      selected: !!current && 'parts' in current,
    };
    const choices: Choice<Source | null | 'several'>[] = [
      ...columns.map(({ column, ...row }) => ({
        ...row,
        value: { column },
        selected: !!current && 'column' in current && current.column === column,
      })),
      ...(['text', 'lines'].includes(kindOf(field, language)) ? [several] : []),
      { value: typed ?? { text: '' }, label: t('merge.sameText'), selected: !!typed },
      {
        value: null,
        label: t(isRunningNumber(field) ? 'merge.nextNumbers' : 'merge.noColumn'),
        selected: !current,
      },
    ];
    const source = await choose(labelOf(field), choices);
    if (source === 'several') setJoining(field);
    else if (source !== undefined) onChange(field, source);
  }

  function detailOf(field: Input, source: Source | undefined) {
    if (!source && isRunningNumber(field)) return t('merge.nextNumbers');
    if (!source) return t(field.spare ? 'merge.noColumn' : 'merge.unmatched');
    if ('text' in source) return t(fills(source) ? 'merge.sameText' : 'merge.blankText');
    const name = partsOf(source)
      .map(({ column }) => columns[column]?.label)
      .join(' + ');
    return t('merge.column', { name });
  }

  return (
    <>
      <RowGroup title={t('merge.mapping')}>
        {fields.map(field => {
          const source = mapping.get(field.name);
          const isFilled = fills(source) || (!source && isRunningNumber(field));
          return (
            <View key={field.name}>
              <Row
                chevron
                icon={isFilled ? 'checkmark' : field.spare ? 'remove' : 'warning-outline'}
                danger={!isFilled && !field.spare}
                label={labelOf(field)}
                detail={detailOf(field, source)}
                onPress={() => void chooseSource(field)}
              />
              {dateChoice(field, source)}
              {source && 'text' in source && (
                <FixedValue
                  field={field}
                  language={language}
                  text={source.text}
                  onChange={text => onChange(field, { text })}
                />
              )}
            </View>
          );
        })}
      </RowGroup>
      {joining && (
        <ColumnsSheet
          title={labelOf(joining)}
          makes={kindOf(joining, language) === 'lines' ? 'lines' : 'text'}
          table={table}
          parts={partsOf(mapping.get(joining.name))}
          onChange={parts => onChange(joining, parts.length > 0 ? { parts } : null)}
          onGone={() => setJoining(undefined)}
        />
      )}
    </>
  );
}
