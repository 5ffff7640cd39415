import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return <Screen root title={t('tab.settings')} />;
}
