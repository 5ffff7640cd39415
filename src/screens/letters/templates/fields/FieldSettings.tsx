import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { TextField } from '../../../../components/controls/TextField';
import { Text } from '../../../../components/layout/Text';
import type { Language } from '../../../../domain/language';
import { editProblems, type FieldEdit } from '../../../../domain/letters/fields/fieldEdit';
import { kindOf } from '../../../../domain/letters/fields/knownFields';
import { usualCurrency } from '../../../../domain/letters/fields/numbers';
import { describeInvalid } from '../../../../i18n/describeError';
import { CurrencyField } from './CurrencyField';
import { OptionRows } from './OptionRows';

type Props = {
  edit: FieldEdit;
  language: Language;
  atPlace: boolean;
  /** Until then, options that are still to be typed are no mistake. */
  checked: boolean;
  onChange: (edit: FieldEdit) => void;
};

/** What only fields of this kind can be told. */
export function FieldSettings({ edit, language, atPlace, checked, onChange }: Props) {
  const { t } = useTranslation();
  const { field } = edit;
  const problems = editProblems(edit);
  switch (kindOf(field, language)) {
    case 'choice':
      return (
        <OptionRows
          options={edit.options}
          atPlace={atPlace}
          error={checked ? describeInvalid(problems.options) : undefined}
          onChange={options => onChange({ ...edit, options })}
        />
      );
    case 'switch':
      return (
        <>
          <Text tone="quiet">{t('fields.switchHint')}</Text>
          <RowGroup>
            <Row
              label={t('fields.startsOn')}
              checked={!!field.on}
              onPress={() => onChange({ ...edit, field: { ...field, on: !field.on } })}
            />
          </RowGroup>
        </>
      );
    case 'date':
      return (
        <TextField
          label={t('fields.days')}
          hint={t('fields.daysHint')}
          inputMode="numeric"
          value={edit.days}
          error={describeInvalid(problems.days)}
          onChangeText={days => onChange({ ...edit, days, field: { ...field, kind: 'date' } })}
        />
      );
    case 'number':
      return <Text tone="quiet">{t('fields.numberHint')}</Text>;
    case 'money':
    case 'item':
      return (
        <CurrencyField
          value={field.currency ?? usualCurrency(language)}
          onChange={currency => onChange({ ...edit, field: { ...field, currency } })}
        />
      );
    default:
      return null;
  }
}
