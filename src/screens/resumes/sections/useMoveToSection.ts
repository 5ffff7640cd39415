import { useTranslation } from 'react-i18next';
import { choose } from '../../../components/overlays/prompts';
import { editedEntries } from '../../../db/repositories/entries';
import { moveToSection } from '../../../db/repositories/sections';
import { EXTRA_KINDS } from '../../../domain/records/entry';
import type { Content } from '../../../domain/records/kinds';
import { sectionsOf } from '../../../domain/resume/sections';
import { useAction } from '../../../hooks/useAction';
import { useOpenDraft } from '../../../hooks/useDraft';
import { useUndoable } from '../../../hooks/useUndoable';
import { useResumeEditor } from '../editor/editorContext';
import { fieldLabel, strayFieldSpecs } from '../form/entryFields';
import { SECTION_ICONS, sectionName } from './sectionNames';

/** Asks for the section to move an entry to, and says beside each what would stop printing there. */
export function useMoveToSection() {
  const { t } = useTranslation();
  const run = useAction();
  const undoable = useUndoable();
  const { resumeId } = useResumeEditor();
  const resume = useOpenDraft('resumes', resumeId);

  return (entry: Content<'entries'>) =>
    run(async ({ sql }) => {
      const entries = (await editedEntries(sql, resumeId)).map(({ value }) => value);
      // A ready-made section that the résumé lacks comes with its first entry.
      const offered = [...entries, ...EXTRA_KINDS.map(section => ({ section }))];
      const choices = sectionsOf(resume.state.value ?? {}, offered)
        .filter(({ id }) => id !== entry.section)
        .map(section => {
          const stray = strayFieldSpecs({ ...entry, section: section.id });
          const fields = stray
            .map(field =>
              t(field.name === 'current' ? 'entry.present' : fieldLabel(entry.section, field)),
            )
            .join(', ');
          const warning = fields && t('sections.wouldNotPrint', { fields });
          return {
            value: section,
            icon: SECTION_ICONS[section.kind],
            label: sectionName(section, t),
            detail: section.hidden || section.onRequest ? t('resume.hiddenNote') : warning,
          };
        });
      const target = await choose(t('sections.moveTo'), choices);
      if (target)
        undoable(t('sections.moved', { name: sectionName(target, t) }), change =>
          moveToSection(change, entry.id, target.id),
        );
    });
}
