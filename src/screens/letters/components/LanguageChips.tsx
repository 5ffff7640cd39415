import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/Field';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../../domain/language';

const OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChips(props: { value: Language; onChange: (language: Language) => void }) {
  const { t } = useTranslation();
  return (
    <Field label={t('page.language')}>
      <ChipGroup label={t('page.language')} options={OPTIONS} {...props} />
    </Field>
  );
}
