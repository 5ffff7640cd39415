import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageView } from '../../../bridge/PageView';
import type {
  PaginatorApp,
  PaginatorPage,
  Typesetting,
} from '../../../bridge/contracts/paginatorContract';
import { useDatabase } from '../../../hooks/useDatabase';
import { useDraft } from '../../../hooks/useDraft';
import { imageDataUri } from '../../../db/images';
import { resumeDocument } from '../../../documents/resume/resumeDocument';
import type { PageFill } from '../../../domain/resume/advice';
import { useResumeEntries } from '../../../redux/queries/resumes';
import { useSetting } from '../../../redux/settings';
import { usePaginator } from '../../shared/usePaginator';

const PAUSE_MS = 700;

type Reporting = { onLayout: (fill: PageFill) => void };

function HiddenPages({ request, onLayout }: Reporting & { request: Typesetting }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const { shown, onReady } = usePaginator(request);
  useEffect(() => {
    if (shown) onLayout(shown);
  }, [shown, onLayout]);
  return (
    <PageView<PaginatorPage, PaginatorApp>
      hidden
      page="paginator"
      label={t('advice.heading')}
      handlers={{ image: name => imageDataUri(database, name), moved: () => undefined }}
      onReady={onReady}
    />
  );
}

type Props = Reporting & { resumeId: string; resting: boolean };

/** While no preview is on screen, lays the pages out for the advice, whenever editing pauses. */
export function PageGauge({ resumeId, resting, onLayout }: Props) {
  const interfaceLanguage = useSetting('uiLanguage');
  const resume = useDraft('resumes', resumeId).value;
  const entries = useResumeEntries(resumeId, { skip: resting }).data;
  const [request, setRequest] = useState<Typesetting>();
  useEffect(() => {
    if (resting || !resume || !entries) return;
    const timer = setTimeout(() => {
      const document = resumeDocument(resume, entries, interfaceLanguage);
      setRequest({ document, interfaceLanguage });
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [resting, resume, entries, interfaceLanguage]);
  return request ? <HiddenPages request={request} onLayout={onLayout} /> : null;
}
