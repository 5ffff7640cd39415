import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../components/controls/ChipField';
import { LANGUAGE_CHOICES, type Language } from '../../../domain/language';

export function LanguageChips(props: { value: Language; onChange: (language: Language) => void }) {
  const { t } = useTranslation();
  return <ChipField label={t('page.language')} options={LANGUAGE_CHOICES} {...props} />;
}
