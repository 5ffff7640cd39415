import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { RESUME_THEMES, type ResumeTheme } from '../../../domain/records/resume';

type Props = { theme: ResumeTheme; onChange: (theme: ResumeTheme) => void };

export function ThemeChips({ theme, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('theme.label')}
      compact
      options={RESUME_THEMES.map(value => ({ value, label: t(`theme.${value}`) }))}
      value={theme}
      onChange={onChange}
    />
  );
}
