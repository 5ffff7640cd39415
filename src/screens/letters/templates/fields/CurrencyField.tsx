import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/controls/Chip';
import { ChipField } from '../../../../components/controls/ChipField';
import { CURRENCIES } from '../../../../domain/letters/fields/numbers';

type Props = { value: string; onChange: (currency: string) => void };

const AT_FIRST = 3;

/** The letter's currency and the commonest; the others are one press away. */
export function CurrencyField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [first] = useState(value);
  const [all, setAll] = useState(false);
  const codes = [...new Set([first, ...CURRENCIES])];
  return (
    <ChipField
      compact={!all}
      label={t('fields.currency')}
      options={codes
        .filter((code, index) => all || index < AT_FIRST || code === value)
        .map(code => ({ value: code, label: code }))}
      value={value}
      onChange={onChange}
    >
      {!all && <Chip compact label={t('fields.otherCurrency')} onPress={() => setAll(true)} />}
    </ChipField>
  );
}
