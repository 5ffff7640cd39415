import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { useResumeEditor } from './editorContext';

/** The phone's toggle from editing to the live preview. */
export function ShowPagesButton({ color }: { color?: string }) {
  const { t } = useTranslation();
  const { showPages } = useResumeEditor();
  if (!showPages) return null;
  return (
    <IconButton
      icon="reader-outline"
      label={t('resume.showPages')}
      color={color}
      onPress={showPages}
    />
  );
}
