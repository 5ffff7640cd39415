import { useTranslation } from 'react-i18next';
import type { EditorStatus, TableAction } from '../../../bridge/contracts/editorContract';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { ChipField } from '../../../components/controls/ChipField';
import { ChipRow } from '../../../components/controls/ChipGroup';
import { Field } from '../../../components/controls/Field';
import { Sheet } from '../../../components/overlays/Sheet';
import { BORDER_STYLES, BORDER_WIDTHS, type TableBorder } from '../../../domain/richText/richTable';
import { BorderColorField } from './BorderColorField';
import { useCommandSheet, type CommandSheetProps } from './useCommandSheet';

type Props = CommandSheetProps & {
  table: NonNullable<EditorStatus['table']>;
  onBorder: (border: Partial<TableBorder>) => void;
};

export function TableSheet({ table: { border, canMerge, canSplit }, onBorder, ...props }: Props) {
  const { t, i18n } = useTranslation();
  const { overlay, finish } = useCommandSheet(props);
  const actions: TableAction[] = [
    'addRowBefore',
    'addRowAfter',
    'addColumnBefore',
    'addColumnAfter',
    'deleteRow',
    'deleteColumn',
  ];
  if (canMerge) actions.push('mergeCells');
  if (canSplit) actions.push('splitCell');
  const widths = BORDER_WIDTHS.map(value => ({
    value: value as number,
    label: t('editor.points', { size: value.toLocaleString(i18n.language) }),
  }));
  return (
    <Sheet {...overlay} title={t('editor.tableOptions')}>
      <Field label={t('editor.rowsAndColumns')}>
        <ChipRow label={t('editor.rowsAndColumns')}>
          {actions.map(name => (
            <Chip key={name} label={t(`editor.table.${name}`)} onPress={() => finish({ name })} />
          ))}
        </ChipRow>
      </Field>
      <ChipField
        label={t('editor.borderWidth')}
        options={widths}
        value={border.borderWidth}
        onChange={borderWidth => onBorder({ borderWidth })}
      />
      <ChipField
        label={t('editor.borderStyle')}
        options={BORDER_STYLES.map(value => ({ value, label: t(`editor.border.${value}`) }))}
        value={border.borderStyle}
        onChange={borderStyle => onBorder({ borderStyle })}
      />
      <BorderColorField
        value={border.borderColor}
        onChange={borderColor => onBorder({ borderColor })}
      />
      <Button
        kind="plain"
        icon="trash-outline"
        label={t('editor.table.deleteTable')}
        onPress={() => finish({ name: 'deleteTable' })}
      />
    </Sheet>
  );
}
