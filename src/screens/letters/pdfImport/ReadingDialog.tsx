import { toBase64 } from '@exodus/bytes/base64.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageLostError, type Remote } from '../../../bridge/contracts/channel';
import { PageView } from '../../../bridge/PageView';
import type { FileReaderApp, FileReaderPage } from '../../../bridge/contracts/fileReaderContract';
import { Button } from '../../../components/controls/Button';
import { Dialog } from '../../../components/overlays/Dialog';
import { showError } from '../../../components/feedback/notices';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Text } from '../../../components/layout/Text';
import type { ImportedDraft } from '../../../importers/letter/letterDraft';
import { refusalError } from '../../../importers/pdf/refusals';
import { UserError } from '../../../domain/userError';
import type { PickedFile } from '../../../services/files/files';

type Props = {
  file: PickedFile;
  /** Without a draft when the reading was cancelled or has failed. */
  onEnd: (draft: ImportedDraft | undefined) => void;
};

type Outcome = { draft?: ImportedDraft; error?: unknown };

/** Reads a PDF in a page of its own, which ends with the dialog and takes its memory with it. */
export function ReadingDialog({ file, onEnd }: Props) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<{ page: number; pages: number }>();
  const ended = useRef(false);
  const end = ({ draft, error }: Outcome) => {
    if (ended.current) return;
    ended.current = true;
    if (error) showError(error);
    onEnd(draft);
  };
  const lost = () => end({ error: new UserError('error.pdfReaderStopped') });

  const read = async (reader: Remote<FileReaderPage>) => {
    try {
      const reading = await reader.read({ base64: toBase64(file.bytes) });
      end('draft' in reading ? reading : { error: refusalError(reading.refusal) });
    } catch (error) {
      if (error instanceof PageLostError) lost();
      else end({ error });
    }
  };

  return (
    <>
      <PageView<FileReaderPage, FileReaderApp>
        hidden
        page="fileReader"
        label={t('pdfImport.reading')}
        handlers={{ progress: setProgress }}
        onReady={page => (page ? void read(page.remote) : lost())}
      />
      <Dialog
        visible
        icon="document-text-outline"
        title={t('pdfImport.reading')}
        message={file.name}
        onClose={() => end({})}
      >
        <ProgressBar
          label={t('pdfImport.reading')}
          fraction={progress ? progress.page / (progress.pages + 1) : 0}
        />
        <Text variant="meta" tone="quiet">
          {progress ? t('pdfImport.progress', progress) : t('common.loading')}
        </Text>
        <Button kind="plain" label={t('common.cancel')} onPress={() => end({})} />
      </Dialog>
    </>
  );
}
