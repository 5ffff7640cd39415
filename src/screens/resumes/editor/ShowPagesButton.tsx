import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useEditor } from './editorContext';

/** The phone's toggle from editing to the live preview. */
export function ShowPagesButton({ color }: { color?: string }) {
  const { t } = useTranslation();
  const { showPages } = useEditor();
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
