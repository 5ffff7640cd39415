import { LANGUAGES } from '../../../domain/language';
import { useDraft, type Draft } from '../../../hooks/useDraft';
import { useSetting } from '../../../redux/settings';
import { useResumeEditor } from './editorContext';

export type ReadyResume = Draft<'resumes'> & { status: 'ready' };

/** The résumé that the editor has open, and the language that it prints in. */
export function useResumeDraft() {
  const draft = useDraft('resumes', useResumeEditor().resumeId);
  const uiLanguage = useSetting('uiLanguage');
  return {
    draft,
    language: LANGUAGES.find(known => known === draft.value?.language) ?? uiLanguage,
  };
}
