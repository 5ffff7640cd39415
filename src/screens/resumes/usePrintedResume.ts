import { useMemo } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { useEditedEntries } from '../../redux/queries/resumes';

/** What of a résumé may leave the app: each entry as it was last valid, and no half-typed date of birth. */
export function usePrintedResume(id: string) {
  const draft = useDraft('resumes', id);
  const query = useEditedEntries(id);
  const { value } = draft;
  const badBirthDate = !!draft.errors['personal.birthDate'];
  const resume = useMemo(
    () =>
      value && badBirthDate
        ? { ...value, personal: { ...value.personal, birthDate: undefined } }
        : value,
    [value, badBirthDate],
  );
  const entries = useMemo(() => query.data?.flatMap(({ saved }) => saved ?? []), [query.data]);
  return {
    printed: resume && entries && { resume, entries },
    unfinished:
      badBirthDate || !!query.data?.some(entry => entry.unfinished && !entry.value.hidden),
    update: draft.update,
    /** For `DraftFallback`, while there is nothing to show. */
    state: value ? { status: 'loading', error: query.error, reload: query.refetch } : draft,
  };
}
