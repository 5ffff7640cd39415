import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageLostError, type Remote } from '../../../bridge/contracts/channel';
import type {
  FileReaderApp,
  FileReaderPage,
  ResumeInput,
} from '../../../bridge/contracts/fileReaderContract';
import { PageView } from '../../../bridge/PageView';
import { UserError } from '../../../domain/userError';
import type { ImportedResume } from '../../../importers/resume/importedResume';

type Reader = Remote<FileReaderPage>;
type Progress = { name: string; page?: number; pages?: number };

/** One life of the reader page. */
function newSession(key: number) {
  let started!: (reader?: Reader) => void;
  const reader = new Promise<Reader | undefined>(resolve => (started = resolve));
  return { key, reader, started, cancelled: false };
}

/**
 * Reads a résumé in a hidden page, which must be drawn. The page starts while the person still
 * chooses the file. Cancelling replaces it, which ends whatever it was doing.
 */
export function useResumeReader() {
  const { t } = useTranslation();
  const [session, setSession] = useState(() => newSession(0));
  const current = useRef(session);
  const [progress, setProgress] = useState<Progress>();

  function restart() {
    current.current.started();
    current.current = newSession(current.current.key + 1);
    setSession(current.current);
    setProgress(undefined);
  }

  /** Gives nothing when it was cancelled. */
  async function read(input: ResumeInput, name: string): Promise<ImportedResume | undefined> {
    const own = current.current;
    setProgress({ name });
    try {
      const reading = await (await own.reader)?.readResume(input);
      if (own.cancelled) return undefined;
      if (!reading) throw new PageLostError();
      if ('refusal' in reading) throw new UserError(reading.refusal.key, reading.refusal.values);
      return reading.imported;
    } catch (error) {
      if (own.cancelled) return undefined;
      throw error instanceof PageLostError ? new UserError('error.readerStopped') : error;
    } finally {
      if (!own.cancelled) setProgress(undefined);
    }
  }

  function cancel() {
    current.current.cancelled = true;
    restart();
  }

  const page = (
    <PageView<FileReaderPage, FileReaderApp>
      key={session.key}
      hidden
      page="fileReader"
      label={t('bring.reading')}
      handlers={{ progress: done => setProgress(shown => shown && { ...shown, ...done }) }}
      onReady={ready => (ready ? session.started(ready.remote) : restart())}
    />
  );
  return { page, progress, read, cancel };
}
