import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export default function ResumeEditorScreen() {
  const { t } = useTranslation();
  return <Screen title={t('app.name')} />;
}
