import { DraftFallback, QueryState } from '../../../components/feedback/LoadState';
import { useDraft } from '../../../hooks/useDraft';
import type { PageFill } from '../../../domain/resume/advice';
import { isEmptyEntry } from '../../../domain/resume/content';
import { useResumeEntries } from '../../../redux/queries/resumes';
import { ResumeLivePreview } from '../components/ResumeLivePreview';

type Props = {
  resumeId: string;
  /** The entry whose form is open, which is shown ahead of its save. */
  entryId?: string;
  onLayout: (fill: PageFill) => void;
};

export function LivePages({ resumeId, entryId = '', onLayout }: Props) {
  const draft = useDraft('resumes', resumeId);
  const edited = useDraft('entries', entryId).finished;
  const query = useResumeEntries(resumeId);
  const others = query.data?.filter(({ id }) => id !== edited?.id);
  const entries = others && edited && !isEmptyEntry(edited) ? [...others, edited] : others;

  if (!draft.finished) return <DraftFallback draft={draft} />;
  if (!entries) return <QueryState query={query} />;
  return (
    <ResumeLivePreview
      resume={draft.finished}
      entries={entries}
      onThemeChange={draft.update}
      onLayout={onLayout}
    />
  );
}
