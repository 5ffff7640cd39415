import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { parseJsonFile } from '../../../domain/jsonFile';
import { sizeLimit } from '../../../domain/sizeLimit';
import { useAction } from '../../../hooks/useAction';
import type { ImportedResume } from '../../../importers/resume/importedResume';
import { pickFile } from '../../../services/files/files';
import { ReviewSheet } from './ReviewSheet';

type Props = { onImported: (id: string) => void };

const FILE_LIMIT = sizeLimit(10, 'error.jsonResumeTooLarge');

/** The button that reads a JSON Resume file and hands it to the review. */
export function ImportJsonResume({ onImported }: Props) {
  const { t } = useTranslation();
  const run = useAction();
  const [imported, setImported] = useState<ImportedResume>();

  const choose = () =>
    run(async () => {
      const file = await pickFile(FILE_LIMIT);
      if (!file) return;
      const { importJsonResume } = await import('../../../importers/jsonResume/importJsonResume');
      setImported(importJsonResume(parseJsonFile(file.bytes)));
    });

  const onGone = (id?: string) => {
    setImported(undefined);
    if (id) onImported(id);
  };

  return (
    <>
      <Button
        kind="tinted"
        icon="download-outline"
        label={t('jsonResume.import')}
        onPress={choose}
      />
      {imported && <ReviewSheet imported={imported} onGone={onGone} />}
    </>
  );
}
