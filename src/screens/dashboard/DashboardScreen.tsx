import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export default function DashboardScreen() {
  const { t } = useTranslation();
  return <Screen root title={t('tab.dashboard')} />;
}
