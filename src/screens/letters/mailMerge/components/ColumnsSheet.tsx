import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/controls/Button';
import { ChipGroup } from '../../../../components/controls/ChipGroup';
import { Row } from '../../../../components/controls/Row';
import { Text } from '../../../../components/layout/Text';
import { Sheet } from '../../../../components/overlays/Sheet';
import {
  joinedCells,
  JOINTS,
  withPart,
  type Joint,
  type Part,
} from '../../../../domain/letters/joinedColumns';
import type { Table } from '../../../../domain/letters/mailMerge';
import { radius, space, useColors } from '../../../../theme';
import { useColumns } from '../useColumns';

type Props = {
  title: string;
  table: Table;
  parts: Part[];
  /** What the columns make. A file name has no lines to choose. */
  makes: 'text' | 'lines' | 'fileName';
  onChange: (parts: Part[]) => void;
  onGone: () => void;
};

/** Joins columns in the order in which they are ticked, and shows what that gives for the first row. */
export function ColumnsSheet({ title, table, parts, makes, onChange, onGone }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [visible, setVisible] = useState(true);
  const columns = useColumns(table);
  const close = () => setVisible(false);
  const joints = (Object.keys(JOINTS) as Joint[]).map(value => ({
    value,
    label: t(`merge.joint.${value}`),
  }));

  function add(column: number) {
    onChange(
      makes === 'fileName'
        ? [...parts, { column, joint: 'space' }]
        : withPart(parts, column, table.header.cells, makes === 'lines'),
    );
  }

  const example = joinedCells(parts, table.rows[0]?.cells ?? []);
  const footer = (
    <>
      {example ? (
        <Text
          aria-live="polite"
          numberOfLines={5}
          style={[styles.example, { backgroundColor: colors.recessed }]}
        >
          {example}
        </Text>
      ) : null}
      <Button label={t('common.done')} onPress={close} />
    </>
  );
  return (
    <Sheet flush title={title} visible={visible} onClose={close} onGone={onGone} footer={footer}>
      <Text tone="quiet" style={styles.inset}>
        {t('merge.columnsHint')}
      </Text>
      {columns.map(({ column, label, detail }) => {
        const part = parts.find(other => other.column === column);
        return (
          <View key={column}>
            <Row
              label={label}
              detail={detail}
              checked={!!part}
              onPress={() => (part ? onChange(parts.filter(other => other !== part)) : add(column))}
            />
            {part && part !== parts[0] && makes !== 'fileName' && (
              <View style={styles.inset}>
                <ChipGroup
                  compact
                  label={t('merge.jointBefore', { name: label })}
                  options={joints}
                  value={part.joint}
                  onChange={joint =>
                    onChange(parts.map(other => (other === part ? { column, joint } : other)))
                  }
                />
              </View>
            )}
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  example: { padding: space.md, borderRadius: radius.card, overflow: 'hidden' },
  inset: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
