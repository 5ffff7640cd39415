import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { storeInlinedImages } from '../../../db/images';
import { createResume } from '../../../db/repositories/resumes';
import { useAction } from '../../../hooks/useAction';
import type { ImportedResume } from '../../../importers/resume/importedResume';
import { endsBeforeStart, reviewed, type Decisions } from '../../../importers/resume/reviewed';
import { useSetting } from '../../../redux/settings';
import { scaleImage } from '../../../services/photo/scaleImage';
import { entryName } from './entryName';
import { ImportReview } from './ImportReview';

type Props = {
  imported: ImportedResume;
  /** Called once the sheet has gone, with the new résumé's id if it was stored. */
  onGone: (id?: string) => void;
};

/** The review of a résumé from any source. Nothing is stored before Import. */
export function ReviewSheet({ imported, onGone }: Props) {
  const { t } = useTranslation();
  const run = useAction();
  const uiLanguage = useSetting('uiLanguage');
  const defaultPaper = useSetting('defaultPaper');
  const [step, setStep] = useState<'review' | 'saving' | 'closed'>('review');
  const [decisions, setDecisions] = useState<Decisions>({
    language: imported.resume.language ?? uiLanguage,
    readings: new Map(),
    kept: [],
  });
  const created = useRef<string>(undefined);
  const { resume, entries } = useMemo(() => reviewed(imported, decisions), [imported, decisions]);
  const title = resume.title || t('common.untitled');
  const reversed = entries.find(endsBeforeStart);

  const save = () => {
    setStep('saving');
    run(async database => {
      try {
        const whole = { ...resume, title, paperSize: resume.paperSize ?? defaultPaper };
        const stored = await storeInlinedImages(database, 'resumes', whole, scaleImage);
        created.current = await database.write(change => createResume(change, stored, entries));
      } finally {
        setStep(created.current ? 'closed' : 'review');
      }
    });
  };

  return (
    <Sheet
      title={t('review.title')}
      visible={step !== 'closed'}
      onClose={() => step === 'review' && setStep('closed')}
      onGone={() => onGone(created.current)}
      footer={
        <>
          {reversed && (
            <Notice kind="error" message={t('review.reversed', { name: entryName(reversed) })} />
          )}
          <Button
            label={t('review.confirm')}
            disabled={!!reversed}
            busy={step !== 'review'}
            onPress={save}
          />
        </>
      }
    >
      <ImportReview
        title={title}
        imported={imported}
        decisions={decisions}
        onChange={setDecisions}
      />
    </Sheet>
  );
}
