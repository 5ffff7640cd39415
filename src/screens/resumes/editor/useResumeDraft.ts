import { LANGUAGES } from '../../../domain/language';
import { useDraft, useDraftSelector, type Draft } from '../../../hooks/useDraft';
import { useSetting } from '../../../redux/settings';
import { useResumeEditor } from './editorContext';

export type ReadyResume = Draft<'resumes'> & { status: 'ready' };

/** The language that the editor's résumé prints in. */
export function useResumeLanguage() {
  const own = useDraftSelector('resumes', useResumeEditor().resumeId, ({ language }) => language);
  const uiLanguage = useSetting('uiLanguage');
  return LANGUAGES.find(known => known === own) ?? uiLanguage;
}

/** The résumé that the editor has open, and its language. */
export function useResumeDraft() {
  const draft = useDraft('resumes', useResumeEditor().resumeId);
  return { draft, language: useResumeLanguage() };
}
