import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { choose, type Choice } from '../../../../components/overlays/prompts';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { TextField } from '../../../../components/controls/TextField';
import type { CsvTable } from '../../../../importers/sheets/table';
import type { Language } from '../../../../domain/language';
import { labelOf, type TemplateField } from '../../../../domain/letters/fields';
import { kindOf } from '../../../../domain/letters/fields/knownFields';
import type { Mapping, Source } from '../../../../domain/letters/mailMerge';
import { truncate } from '../../../../domain/text';
import { space } from '../../../../theme';

type Props = {
  language: Language;
  fields: TemplateField[];
  table: CsvTable;
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
};

const EXAMPLE_LENGTH = 60;

export function MappingList({ language, fields, table, mapping, onChange }: Props) {
  const { t } = useTranslation();
  const columnName = (column: number) =>
    table.headers[column] || t('merge.unnamedColumn', { number: column + 1 });

  function setSource({ name }: TemplateField, source: Source | null) {
    const changed = new Map(mapping);
    if (source) changed.set(name, source);
    else changed.delete(name);
    onChange(changed);
  }

  async function chooseSource(field: TemplateField) {
    const current = mapping.get(field.name);
    const typed = current && 'text' in current ? current : undefined;
    const choices: Choice<Source | null>[] = [
      ...table.headers.map((_, column) => ({
        value: { column },
        label: columnName(column),
        detail: truncate(table.rows.find(row => row[column])?.[column] ?? '', EXAMPLE_LENGTH),
        selected: !!current && 'column' in current && current.column === column,
      })),
      { value: typed ?? { text: '' }, label: t('merge.sameText'), selected: !!typed },
      { value: null, label: t('merge.noColumn'), selected: !current },
    ];
    const source = await choose(labelOf(field), choices);
    if (source !== undefined) setSource(field, source);
  }

  return (
    <RowGroup title={t('merge.mapping')}>
      {fields.map(field => {
        const source = mapping.get(field.name);
        const detail = !source
          ? t('merge.unmatched')
          : 'text' in source
            ? t('merge.sameText')
            : t('merge.column', { name: columnName(source.column) });
        return (
          <View key={field.name}>
            <Row
              chevron
              icon={source ? 'checkmark' : 'warning-outline'}
              danger={!source}
              label={labelOf(field)}
              detail={detail}
              onPress={() => void chooseSource(field)}
            />
            {source && 'text' in source && (
              <View style={styles.text}>
                <TextField
                  label={t('merge.textFor', { name: labelOf(field) })}
                  multiline={kindOf(field, language) === 'lines'}
                  value={source.text}
                  onChangeText={text => setSource(field, { text })}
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
