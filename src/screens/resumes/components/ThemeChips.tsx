import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { RESUME_THEMES, type ResumeTheme } from '../../../domain/records/resume';

type Props = { theme: ResumeTheme; onChange: (theme: ResumeTheme) => void; scroll?: boolean };

export function ThemeChips({ theme, onChange, scroll }: Props) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('theme.label')}
      scroll={scroll}
      options={RESUME_THEMES.map(value => ({ value, label: t(`theme.${value}`) }))}
      value={theme}
      onChange={onChange}
    />
  );
}
