import { useMemo, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { DraftFallback, QueryState } from '../../../components/feedback/LoadState';
import { useDraft } from '../../../hooks/useDraft';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import type { ResumeTheme } from '../../../domain/records/resume';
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

function useUnchanged<T>(value: T): T {
  const last = useRef(value);
  if (!shallowEqual(last.current, value)) last.current = value;
  return last.current;
}

export function LivePages({ resumeId, entryId = '', onLayout }: Props) {
  const draft = useDraft('resumes', resumeId);
  const edited = useDraft('entries', entryId).value;
  const query = useResumeEntries(resumeId);
  // The autosave of the open entry changes none of the others, and so lays nothing out again.
  const others = useUnchanged(query.data?.filter(({ id }) => id !== edited?.id));
  const entries = useMemo(
    () => (others && edited && !isEmptyEntry(edited) ? [...others, edited] : others),
    [others, edited],
  );

  const changeTheme = useLatestCallback((theme: ResumeTheme) => draft.update({ theme }));

  if (!draft.value) return <DraftFallback draft={draft} />;
  if (!entries) return <QueryState query={query} />;
  return (
    <ResumeLivePreview
      resume={draft.value}
      entries={entries}
      onThemeChange={changeTheme}
      onLayout={onLayout}
    />
  );
}
