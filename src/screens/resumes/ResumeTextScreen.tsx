import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { DraftFallback } from '../../components/feedback/LoadState';
import { Notice } from '../../components/feedback/Notice';
import { FormScreen } from '../../components/layout/Screen';
import { Text } from '../../components/layout/Text';
import { visibleText } from '../../documents/resume/japanese/form';
import { useAction } from '../../hooks/useAction';
import { documentTitle } from '../../documents/resume/resumeDocument';
import { visibleResume } from '../../documents/resume/visible';
import { fileName } from '../../domain/fileName';
import type { ScreenProps } from '../../navigation/types';
import { useSetting } from '../../redux/settings';
import { shareFile } from '../../services/files/files';
import { usePrintedResume } from './usePrintedResume';

export default function ResumeTextScreen({ route }: ScreenProps<'ResumeText'>) {
  const { t } = useTranslation();
  const run = useAction();
  const language = useSetting('uiLanguage');
  const { printed, unfinished, state } = usePrintedResume(route.params.id);
  const title = t('resumeText.title');
  if (!printed)
    return (
      <FormScreen title={title}>
        <DraftFallback draft={state} />
      </FormScreen>
    );

  const visible = visibleResume(printed.resume, printed.entries, language);
  const text = visibleText(visible);
  const name = fileName(documentTitle(printed.resume, language), 'txt');
  const share = () => run(() => shareFile({ name, type: 'text/plain', text: `${text}\n` }));
  return (
    <FormScreen
      title={title}
      footer={text && <Button icon="share-outline" label={t('resumeText.share')} onPress={share} />}
    >
      {unfinished && <Notice kind="warning" message={t('resumePreview.unfinished')} />}
      {text ? (
        <>
          <Text tone="quiet">{t('resumeText.hint')}</Text>
          <Card tabIndex={0}>
            <Text selectable accessibilityLanguage={visible.language}>
              {text}
            </Text>
          </Card>
        </>
      ) : (
        <EmptyState icon="document-text-outline" title={t('resumePreview.empty')} />
      )}
    </FormScreen>
  );
}
