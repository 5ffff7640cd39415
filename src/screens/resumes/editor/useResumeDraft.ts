import { LANGUAGES } from '../../../domain/language';
import { formatOf, isJapaneseForm, printedLanguage } from '../../../domain/resume/format';
import { useDraft, useDraftSelector, type Draft } from '../../../hooks/useDraft';
import { useSetting } from '../../../redux/settings';
import { useResumeEditor } from './editorContext';

export type ReadyResume = Draft<'resumes'> & { status: 'ready' };

/** The language that the editor's résumé prints in. */
export function useResumeLanguage() {
  const uiLanguage = useSetting('uiLanguage');
  const own = useDraftSelector('resumes', useResumeEditor().resumeId, resume =>
    printedLanguage(resume, uiLanguage),
  );
  return LANGUAGES.find(known => known === own) ?? uiLanguage;
}

export function useResumeFormat() {
  const uiLanguage = useSetting('uiLanguage');
  return (
    useDraftSelector('resumes', useResumeEditor().resumeId, resume =>
      formatOf(resume, uiLanguage),
    ) ?? 'standard'
  );
}

/** A Japanese form divides its own sheets. */
export const useOwnPageBreaks = () => !isJapaneseForm(useResumeFormat());

/** The résumé that the editor has open, and its language. */
export function useResumeDraft() {
  const draft = useDraft('resumes', useResumeEditor().resumeId);
  return { draft, language: useResumeLanguage() };
}
