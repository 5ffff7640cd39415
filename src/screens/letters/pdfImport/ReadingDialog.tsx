import { toBase64 } from '@exodus/bytes/base64.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageLostError, type Remote } from '../../../bridge/contracts/channel';
import { PageView } from '../../../bridge/PageView';
import type {
  FileReaderApp,
  FileReaderPage,
  Imported,
} from '../../../bridge/contracts/fileReaderContract';
import { Button } from '../../../components/controls/Button';
import { Dialog } from '../../../components/overlays/Dialog';
import { showError } from '../../../components/feedback/notices';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Text } from '../../../components/layout/Text';
import { refusalError } from '../../../importers/pdf/refusals';
import { UserError } from '../../../domain/userError';
import { useSetting } from '../../../redux/settings';
import type { PickedFile } from '../../../services/files/files';

export type ImportFormat = 'pdf' | 'word';

type Props = {
  file: PickedFile;
  format: ImportFormat;
  /** With nothing when the reading was cancelled or has failed. */
  onEnd: (imported: Imported | undefined) => void;
};

type Outcome = { imported?: Imported; error?: unknown };

/** Reads a file in a page of its own, which ends with the dialog and takes its memory with it. */
export function ReadingDialog({ file, format, onEnd }: Props) {
  const { t } = useTranslation();
  const language = useSetting('uiLanguage');
  const isPdf = format === 'pdf';
  const title = isPdf ? t('pdfImport.reading') : t('wordImport.reading');
  const [progress, setProgress] = useState<{ page: number; pages: number }>();
  const ended = useRef(false);
  const end = ({ imported, error }: Outcome) => {
    if (ended.current) return;
    ended.current = true;
    if (error) showError(error);
    onEnd(imported);
  };
  const lost = () =>
    end({ error: new UserError(isPdf ? 'error.pdfReaderStopped' : 'error.readerStopped') });

  const read = async (reader: Remote<FileReaderPage>) => {
    try {
      const base64 = toBase64(file.bytes);
      const reading = await (isPdf
        ? reader.read({ base64 })
        : reader.readWord({ base64, language }));
      if ('draft' in reading) return end({ imported: reading });
      const { refusal } = reading;
      end({
        error:
          'cause' in refusal ? refusalError(refusal) : new UserError(refusal.key, refusal.values),
      });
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
        label={title}
        handlers={{ progress: setProgress }}
        onReady={page => (page ? void read(page.remote) : lost())}
      />
      <Dialog
        visible
        icon="document-text-outline"
        title={title}
        message={file.name}
        onClose={() => end({})}
      >
        <ProgressBar label={title} fraction={progress ? progress.page / (progress.pages + 1) : 0} />
        <Text variant="meta" tone="quiet">
          {progress ? t('pdfImport.progress', progress) : t('common.loading')}
        </Text>
        <Button kind="plain" label={t('common.cancel')} onPress={() => end({})} />
      </Dialog>
    </>
  );
}
