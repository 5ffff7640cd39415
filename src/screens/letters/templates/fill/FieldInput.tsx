import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { TextField } from '../../../../components/controls/TextField';
import type { Language } from '../../../../domain/language';
import { labelOf, type TemplateField } from '../../../../domain/letters/fields';
import { kindOf, meaningOf, type KnownName } from '../../../../domain/letters/fields/knownFields';
import { DateField } from '../../../shared/DateField';

const KEYPADS: Partial<Record<KnownName, TextInputProps>> = {
  sender_email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email' },
  sender_phone: { inputMode: 'tel', autoComplete: 'tel' },
  sender_name: { autoCapitalize: 'words', autoComplete: 'name' },
};

type Props = {
  field: TemplateField;
  language: Language;
  value: string;
  error: string | undefined;
  /** Whether the letter reads well without it. */
  optional: boolean;
  onChange: (value: string) => void;
  onNext: () => void;
  ref: Ref<TextInput>;
};

export function FieldInput({
  field,
  language,
  value,
  error,
  optional,
  onChange,
  onNext,
  ref,
}: Props) {
  const { t } = useTranslation();
  const kind = kindOf(field, language);
  const meaning = meaningOf(field, language);
  const common = {
    ref,
    label: labelOf(field),
    placeholder: field.fallback ?? (optional ? t('fill.optional') : undefined),
  };
  // An address that filled itself keeps its lines in a field of any kind.
  if (kind === 'lines' || value.includes('\n'))
    return (
      <TextField {...common} multiline value={value} onChangeText={onChange} style={styles.lines} />
    );
  const next = { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext } as const;
  if (kind === 'date')
    return (
      <DateField
        {...common}
        {...next}
        dayOnly
        error={error}
        value={value}
        onChange={date => onChange(date ?? '')}
      />
    );
  return (
    <TextField
      {...common}
      {...next}
      {...(meaning && KEYPADS[meaning])}
      value={value}
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({ lines: { minHeight: 88 } });
