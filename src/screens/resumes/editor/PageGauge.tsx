import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PageView } from '../../../bridge/PageView';
import type {
  PaginatorApp,
  PaginatorPage,
  Typesetting,
} from '../../../bridge/contracts/paginatorContract';
import { useDatabase } from '../../../hooks/useDatabase';
import { useDraft } from '../../../hooks/useDraft';
import { usePaced } from '../../../hooks/usePaced';
import { PACE } from '../../../utils/pace';
import { imageDataUri } from '../../../db/images';
import { resumeDocument } from '../../../documents/resume/resumeDocument';
import type { PageFill } from '../../../domain/resume/advice';
import { useResumeEntries } from '../../../redux/queries/resumes';
import { useSetting } from '../../../redux/settings';
import { usePaginator } from '../../shared/usePaginator';
import type { ResumePagesProps } from '../components/ResumePages';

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
  const draft = useDraft('resumes', resumeId);
  const entries = useResumeEntries(resumeId, { skip: resting }).data;
  const last = useRef<Pick<ResumePagesProps, 'resume' | 'entries'>>(undefined);
  if (!resting && entries && draft.finished) last.current = { resume: draft.finished, entries };
  const shown = usePaced(last.current, PACE.pageCount);
  const request = useMemo(
    () =>
      shown && {
        document: resumeDocument(shown.resume, shown.entries, interfaceLanguage),
        interfaceLanguage,
      },
    [shown, interfaceLanguage],
  );
  return request ? <HiddenPages request={request} onLayout={onLayout} /> : null;
}
