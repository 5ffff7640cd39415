import { useMemo } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { useEditedEntries } from '../../redux/queries/resumes';

/** What of a résumé may leave the app: every field as it was last finished. */
export function usePrintedResume(id: string) {
  const draft = useDraft('resumes', id);
  const query = useEditedEntries(id);
  const { value, finished: resume } = draft;
  const entries = useMemo(() => query.data?.flatMap(({ saved }) => saved ?? []), [query.data]);
  return {
    printed: resume && entries && { resume, entries },
    unfinished:
      !!draft.errors['personal.birthDate'] ||
      !!draft.errors.statedDate ||
      !!query.data?.some(entry => entry.unfinished && !entry.value.hidden),
    update: draft.update,
    /** For `DraftFallback`, while there is nothing to show. */
    state: value ? { status: 'loading', error: query.error, reload: query.refetch } : draft,
  };
}
