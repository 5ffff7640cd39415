import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../components/controls/ChipField';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { RESUME_FORMATS, type ResumeFormat } from '../../../domain/records/resume';
import {
  FIRST_FORMAT,
  formatOf,
  formatsIn,
  printedLanguage,
  type Formatted,
} from '../../../domain/resume/format';
import { useSetting } from '../../../redux/settings';

type Props = { resume: Formatted; onChange: (patch: { format: ResumeFormat }) => void };

function useChips({ resume, onChange }: Props, formats: readonly ResumeFormat[]) {
  const { t } = useTranslation();
  return {
    label: t('format.label'),
    options: formats.map(value => ({ value, label: t(`format.${value}`) })),
    value: formatOf(resume, useSetting('uiLanguage')),
    onChange: (format: ResumeFormat) => onChange({ format }),
  };
}

/** Every format, with what the chosen one does. */
export function FormatField(props: Props) {
  const { t } = useTranslation();
  const chips = useChips(props, RESUME_FORMATS);
  return <ChipField {...chips} hint={t(`format.hint.${chips.value}`)} />;
}

/** Beside the themes: the formats of a language whose readers expect one. */
export function FormatChips(props: Props) {
  const language = printedLanguage(props.resume, useSetting('uiLanguage'));
  const chips = useChips(props, formatsIn(language));
  return FIRST_FORMAT[language] ? <ChipGroup {...chips} compact /> : null;
}
