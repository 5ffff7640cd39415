import { useMemo } from 'react';
import { DraftState, QueryState } from '../../../components/LoadState';
import { useDraft } from '../../../context/useDraft';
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
  const edited = useDraft('entries', entryId).value;
  const query = useResumeEntries(resumeId);
  const saved = query.data;
  const entries = useMemo(() => {
    if (!saved || !edited) return saved;
    const others = saved.filter(({ id }) => id !== edited.id);
    return isEmptyEntry(edited) ? others : [...others, edited];
  }, [saved, edited]);

  if (!draft.value) return <DraftState draft={draft} />;
  if (!entries) return <QueryState query={query} />;
  return (
    <ResumeLivePreview
      resume={draft.value}
      entries={entries}
      onThemeChange={theme => draft.update({ theme })}
      onLayout={onLayout}
    />
  );
}
