import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAction } from '../../../hooks/useAction';
import { storeInlinedImages } from '../../../db/images';
import { createResume } from '../../../db/repositories/resumes';
import type { ImportedResume } from '../../../importers/jsonResume/importJsonResume';
import { parseJsonFile } from '../../../domain/jsonFile';
import { sizeLimit } from '../../../domain/sizeLimit';
import { useSetting } from '../../../redux/settings';
import { pickFile } from '../../../services/files/files';
import { scaleImage } from '../../../services/photo/scaleImage';
import { ImportReview } from './ImportReview';

type Props = { onImported: (id: string) => void };

const FILE_LIMIT = sizeLimit(10, 'error.jsonResumeTooLarge');

/** The button that reads a JSON Resume file, and the review that comes before anything is stored. */
export function ImportJsonResume({ onImported }: Props) {
  const { t } = useTranslation();
  const run = useAction();
  const uiLanguage = useSetting('uiLanguage');
  const defaultPaper = useSetting('defaultPaper');
  const [imported, setImported] = useState<ImportedResume>();
  const [step, setStep] = useState<'closed' | 'review' | 'saving'>('closed');
  const created = useRef<string>(undefined);

  const choose = () =>
    run(async () => {
      const file = await pickFile(FILE_LIMIT);
      if (!file) return;
      const { importJsonResume } = await import('../../../importers/jsonResume/importJsonResume');
      const { resume, ...rest } = importJsonResume(parseJsonFile(file.bytes));
      setImported({
        ...rest,
        resume: {
          ...resume,
          title: resume.title || t('common.untitled'),
          language: resume.language ?? uiLanguage,
          paperSize: resume.paperSize ?? defaultPaper,
        },
      });
      setStep('review');
    });

  const save = ({ resume, entries }: ImportedResume) => {
    setStep('saving');
    run(async database => {
      try {
        const stored = await storeInlinedImages(database, 'resumes', resume, scaleImage);
        created.current = await database.write(change => createResume(change, stored, entries));
      } finally {
        setStep('closed');
      }
    });
  };

  const onGone = () => {
    const id = created.current;
    created.current = undefined;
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
      {imported && (
        <Sheet
          title={t('jsonResume.review')}
          visible={step !== 'closed'}
          onClose={() => step === 'review' && setStep('closed')}
          onGone={onGone}
          footer={
            <Button
              label={t('jsonResume.confirm')}
              busy={step !== 'review'}
              onPress={() => save(imported)}
            />
          }
        >
          <ImportReview imported={imported} />
        </Sheet>
      )}
    </>
  );
}
