import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { RESUME_THEMES, type ResumeTheme } from '../../../domain/records/resume';

type Props = { theme: ResumeTheme; onChange: (theme: ResumeTheme) => void };

/** The narrowest window in which all five fit one line. */
const ONE_LINE_WIDTH = 360;

export function ThemeChips({ theme, onChange }: Props) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const fits = width / fontScale >= ONE_LINE_WIDTH;
  return (
    <ChipGroup
      label={t('theme.label')}
      compact={fits}
      scroll={!fits}
      options={RESUME_THEMES.map(value => ({ value, label: t(`theme.${value}`) }))}
      value={theme}
      onChange={onChange}
    />
  );
}
