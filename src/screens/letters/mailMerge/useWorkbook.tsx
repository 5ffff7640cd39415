import { toBase64 } from '@exodus/bytes/base64.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageLostError, type Remote } from '../../../bridge/contracts/channel';
import type { FileReaderApp, FileReaderPage } from '../../../bridge/contracts/fileReaderContract';
import { PageView } from '../../../bridge/PageView';
import { fileKind } from '../../../domain/fileKind';
import type { Language } from '../../../domain/language';
import { UserError } from '../../../domain/userError';
import type { Sheet } from '../../../importers/sheets/table';
import type { PickedFile } from '../../../services/files/files';
import { deviceLocale } from '../../../services/platform/deviceLocale';
import type { MergeChoices } from './useMergeChoices';

export type Workbook = { sheets?: Sheet[]; error?: unknown };

const UNREAD: Workbook = {};

/** Numbers are written as the letter's fields read them; short dates also follow the device's region. */
function localeOf(language: Language) {
  const device = deviceLocale();
  const numbers = language === 'pt' ? 'pt-BR' : language;
  return { numbers, dates: device.startsWith(`${language}-`) ? device : numbers };
}

/** The chosen file's sheets, if it is a workbook. A hidden `page` reads it, and is there only that long. */
export function useWorkbook({ file, picks }: MergeChoices, language: Language) {
  const { t } = useTranslation();
  const [result, setResult] = useState<Workbook & { file: PickedFile }>();
  if (!file || fileKind(file.bytes) !== 'zip') return {};
  if (result?.file === file) return { workbook: result };

  async function read(own: PickedFile, reader: Remote<FileReaderPage> | undefined) {
    if (!reader) return setResult({ file: own, error: new UserError('error.readerStopped') });
    try {
      const base64 = toBase64(own.bytes);
      const reading = await reader.readWorkbook({ base64, locale: localeOf(language) });
      if ('refusal' in reading) throw new UserError(reading.refusal.key, reading.refusal.values);
      setResult({ file: own, ...reading });
    } catch (error) {
      // Either another file has replaced the page, or its loss was reported above.
      if (!(error instanceof PageLostError)) setResult({ file: own, error });
    }
  }

  const page = (
    <PageView<FileReaderPage, FileReaderApp>
      key={picks}
      hidden
      page="fileReader"
      label={t('merge.reading')}
      handlers={{ progress: () => undefined }}
      onReady={ready => void read(file, ready?.remote)}
    />
  );
  return { workbook: UNREAD, page };
}
