import { useTranslation } from 'react-i18next';
import { designedTheme } from '../../../documents/resume/themes/designed';
import type { Resume } from '../../../domain/records/resume';
import { hexColor } from '../../../domain/richText/richTable';
import { ColorField } from '../../shared/ColorField';

const ACCENTS = [
  ['editor.color.blue', '#1e40af'],
  ['design.color.teal', '#0f766e'],
  ['editor.color.green', '#3f6212'],
  ['editor.color.red', '#9f1239'],
  ['design.color.purple', '#6d28d9'],
] as const;

type Props = {
  resume: Pick<Resume, 'theme' | 'design'>;
  /** Nothing means the theme's own. */
  onChange: (accent: string | undefined) => void;
};

export function AccentField({ resume, onChange }: Props) {
  const { t } = useTranslation();
  const own = designedTheme({ theme: resume.theme }).look.palette.accent;
  const chosen = hexColor(resume.design?.accent) ?? own;
  const printed = designedTheme(resume).look.palette.accent;
  return (
    <ColorField
      label={t('design.accent')}
      inks={[
        { name: t('design.color.theme'), ink: own },
        ...ACCENTS.map(([key, ink]) => ({ name: t(key), ink })),
      ]}
      value={chosen}
      hint={printed === chosen ? undefined : t('design.darkened', { color: printed })}
      onChange={accent => onChange(accent === own ? undefined : accent)}
    />
  );
}
