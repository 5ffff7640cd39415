import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { ChipField } from '../../../../components/controls/ChipField';
import type { IconName } from '../../../../components/layout/Icon';
import { Notice } from '../../../../components/feedback/Notice';
import { Row } from '../../../../components/controls/Row';
import { Sheet } from '../../../../components/overlays/Sheet';
import { TextField } from '../../../../components/controls/TextField';
import {
  FIELD_KINDS,
  fieldProblems,
  labelOf,
  listFields,
  replaceField,
  type FieldKind,
  type TemplateField,
} from '../../../../domain/letters/fields';
import { kindOf } from '../../../../domain/letters/fields/knownFields';
import type { Language } from '../../../../domain/language';
import type { RichText } from '../../../../domain/richText/richText';
import { describeInvalid } from '../../../../i18n/describeError';

const ICONS: Record<FieldKind, IconName> = {
  text: 'text-outline',
  lines: 'reorder-four-outline',
  date: 'calendar-outline',
  money: 'cash-outline',
  choice: 'git-branch-outline',
  switch: 'toggle-outline',
  greeting: 'hand-left-outline',
  item: 'calculator-outline',
};

type Props = {
  body: RichText;
  language: Language;
  onChange: (body: RichText) => void;
  onClose: () => void;
};

/** Lists a template's fields, and edits one at a time for all its uses. */
export function FieldsSheet({ body, language, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const [edit, setEdit] = useState<{ original: TemplateField; field: TemplateField }>();
  const fields = listFields(body);

  if (!edit) {
    return (
      <Sheet visible flush={fields.length > 0} title={t('fields.title')} onClose={onClose}>
        {fields.length === 0 && <Notice message={t('fields.none')} />}
        {fields.map(field => (
          <Row
            key={field.name}
            icon={ICONS[kindOf(field, language)]}
            label={labelOf(field)}
            detail={[
              t(`fields.kind.${kindOf(field, language)}`),
              `{{${field.name}}}`,
              field.fallback && t('fields.ifEmpty', { text: field.fallback }),
            ]
              .filter(Boolean)
              .join(' · ')}
            chevron
            onPress={() => setEdit({ original: field, field })}
          />
        ))}
      </Sheet>
    );
  }

  const { original, field } = edit;
  const problems = fieldProblems(field, original, fields);
  const valid = !problems.name && !problems.label;
  const change = (patch: Partial<TemplateField>) =>
    setEdit({ original, field: { ...field, ...patch } });
  // A wrong name or label holds back only itself.
  function finish() {
    const edited = {
      ...field,
      name: problems.name ? original.name : field.name,
      label: problems.label ? original.label : field.label?.trim() || undefined,
      fallback: field.fallback || undefined,
    };
    if (field !== original) onChange(replaceField(body, original.name, edited));
    setEdit(undefined);
  }

  return (
    <Sheet
      visible
      title={labelOf(original)}
      onClose={finish}
      footer={<Button label={t('common.done')} disabled={!valid} onPress={finish} />}
    >
      <TextField
        label={t('fields.label')}
        value={field.label ?? ''}
        placeholder={field.name}
        maxLength={80}
        onChangeText={label => change({ label })}
        error={describeInvalid(problems.label)}
      />
      <ChipField
        label={t('fields.kind')}
        options={FIELD_KINDS.map(value => ({ value, label: t(`fields.kind.${value}`) }))}
        value={kindOf(field, language)}
        onChange={kind => change({ kind })}
      />
      <TextField
        label={t('fields.fallback')}
        hint={t('fields.fallbackHint')}
        value={field.fallback ?? ''}
        onChangeText={fallback => change({ fallback })}
      />
      <TextField
        label={t('fields.name')}
        hint={t('fields.nameHint')}
        value={field.name}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={name => change({ name })}
        error={describeInvalid(problems.name)}
      />
    </Sheet>
  );
}
