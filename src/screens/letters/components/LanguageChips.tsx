import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/Field';
import { LANGUAGE_CHOICES, type Language } from '../../../domain/language';

export function LanguageChips(props: { value: Language; onChange: (language: Language) => void }) {
  const { t } = useTranslation();
  return (
    <Field label={t('page.language')}>
      <ChipGroup label={t('page.language')} options={LANGUAGE_CHOICES} {...props} />
    </Field>
  );
}
