import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { ImportedResume } from '../../../importers/resume/importedResume';
import type { ScreenProps } from '../../../navigation/types';
import { ReviewForm } from './review/ReviewForm';
import { SourceForm } from './SourceForm';

/** A résumé from any source: first its file or text, then the review. */
export default function ResumeImportScreen({ navigation }: ScreenProps<'ResumeImport'>) {
  const { t } = useTranslation();
  const [imported, setImported] = useState<ImportedResume>();
  const [hasWork, setHasWork] = useState(false);
  const allowLeaving = useDiscardGuard(hasWork, t('bring.discard'));
  if (!imported) return <SourceForm onType={setHasWork} onRead={setImported} />;
  return (
    <ReviewForm
      imported={imported}
      onEdit={() => setHasWork(true)}
      onStored={id => {
        allowLeaving();
        navigation.replace('ResumeEditor', { id });
      }}
    />
  );
}
