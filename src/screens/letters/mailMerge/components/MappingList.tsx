import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { choose, type Choice } from '../../../../components/overlays/prompts';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { TextField } from '../../../../components/controls/TextField';
import { labelOf, type TemplateField } from '../../../../domain/letters/fields';
import { kindOf } from '../../../../domain/letters/fields/knownFields';
import { fills, spelledCell, type Source, type Table } from '../../../../domain/letters/mailMerge';
import { truncate } from '../../../../domain/text';
import { space } from '../../../../theme';
import type { Merge } from '../useMerge';

type Props = {
  merge: Merge;
  table: Table;
  onChange: (field: TemplateField, source: Source | null) => void;
};

const EXAMPLE_LENGTH = 60;

export function MappingList({ merge, table, onChange }: Props) {
  const { fields, mapping, dates, language } = merge;
  const { t } = useTranslation();
  const columnName = (column: number) =>
    table.header.cells[column] || t('merge.unnamedColumn', { number: column + 1 });

  /** Offered where a date field's column holds a day that would be spelled out. */
  function dateChoice(field: TemplateField, source: Source | undefined) {
    if (!source || 'text' in source || !dates.names.has(field.name)) return null;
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

  async function chooseSource(field: TemplateField) {
    const current = mapping.get(field.name);
    const typed = current && 'text' in current ? current : undefined;
    const choices: Choice<Source | null>[] = [
      ...table.header.cells.map((_, column) => ({
        value: { column },
        label: columnName(column),
        detail: truncate(
          table.rows.find(({ cells }) => cells[column])?.cells[column] ?? '',
          EXAMPLE_LENGTH,
        ),
        selected: !!current && 'column' in current && current.column === column,
      })),
      { value: typed ?? { text: '' }, label: t('merge.sameText'), selected: !!typed },
      { value: null, label: t('merge.noColumn'), selected: !current },
    ];
    const source = await choose(labelOf(field), choices);
    if (source !== undefined) onChange(field, source);
  }

  return (
    <RowGroup title={t('merge.mapping')}>
      {fields.map(field => {
        const source = mapping.get(field.name);
        const detail = !source
          ? t(field.spare ? 'merge.noColumn' : 'merge.unmatched')
          : 'text' in source
            ? t(fills(source) ? 'merge.sameText' : 'merge.blankText')
            : t('merge.column', { name: columnName(source.column) });
        return (
          <View key={field.name}>
            <Row
              chevron
              icon={fills(source) ? 'checkmark' : field.spare ? 'remove' : 'warning-outline'}
              danger={!fills(source) && !field.spare}
              label={labelOf(field)}
              detail={detail}
              onPress={() => void chooseSource(field)}
            />
            {dateChoice(field, source)}
            {source && 'text' in source && (
              <View style={styles.text}>
                <TextField
                  label={t('merge.textFor', { name: labelOf(field) })}
                  multiline={kindOf(field, language) === 'lines'}
                  value={source.text}
                  onChangeText={text => onChange(field, { text })}
                />
              </View>
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.md, paddingBottom: space.md },
});
