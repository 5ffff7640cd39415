import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export default function AccountScreen() {
  const { t } = useTranslation();
  return <Screen title={t('app.name')} />;
}
