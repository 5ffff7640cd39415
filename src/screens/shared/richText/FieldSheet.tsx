import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipGroup';
import { Field } from '../../../components/controls/Field';
import { Sheet } from '../../../components/overlays/Sheet';
import { TextField } from '../../../components/controls/TextField';
import { FieldSet, labelOf, PLACEHOLDER, type TemplateField } from '../../../domain/letters/fields';
import { useCommandSheet, type CommandSheetProps } from './useCommandSheet';

type Props = CommandSheetProps & {
  /** The text that the field will replace. */
  selected: string;
  used: readonly TemplateField[];
  suggested: readonly TemplateField[];
};

function labelIn(typed: string): string | undefined {
  const label = typed.replace(/^[\s{｛]+|[\s}｝]+$/g, '');
  return PLACEHOLDER.exec(`{{${label}}}`)?.[1] === label ? label : undefined;
}

export function FieldSheet({ selected, used, suggested, ...props }: Props) {
  const { t } = useTranslation();
  const { overlay, finish } = useCommandSheet(props);
  const [typed, setTyped] = useState(labelIn(selected) ?? '');
  const [refused, setRefused] = useState(false);
  const label = labelIn(typed);
  const unused = suggested.filter(
    field => !used.some(other => other.name === field.name || labelOf(other) === labelOf(field)),
  );
  const insert = (field: TemplateField) => finish({ name: 'field', field });
  const create = () =>
    label ? insert(new FieldSet([...unused, ...used]).forLabel(label)) : setRefused(true);
  const group = (title: string, fields: readonly TemplateField[]) =>
    fields.length > 0 && (
      <Field label={title}>
        <ChipRow label={title}>
          {fields.map(field => (
            <Chip key={field.name} label={labelOf(field)} onPress={() => insert(field)} />
          ))}
        </ChipRow>
      </Field>
    );
  return (
    <Sheet {...overlay} title={t('editor.insertField')}>
      <TextField
        label={t('editor.fieldName')}
        hint={t('editor.fieldHint')}
        error={refused && !label ? t('editor.fieldInvalid') : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={create}
        submitBehavior="submit"
        selectTextOnFocus
        autoFocus={selected !== '' || used.length + unused.length === 0}
      />
      <Button label={t('editor.fieldAdd')} onPress={create} />
      {group(t('editor.fieldsUsed'), used)}
      {group(t('editor.fieldsSuggested'), unused)}
    </Sheet>
  );
}
