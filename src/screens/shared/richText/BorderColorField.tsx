import { useTranslation } from 'react-i18next';
import { ColorField } from '../ColorField';

const INKS = [
  ['black', '#000000'],
  ['grey', '#808080'],
  ['blue', '#1d4ed8'],
  ['green', '#15803d'],
  ['red', '#b91c1c'],
] as const;

type Props = { value: string; onChange: (color: string) => void };

export function BorderColorField(props: Props) {
  const { t } = useTranslation();
  const inks = INKS.map(([name, ink]) => ({ name: t(`editor.color.${name}`), ink }));
  return <ColorField label={t('editor.borderColor')} inks={inks} {...props} />;
}
