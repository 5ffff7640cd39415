import type { Section } from '../../domain/records/entry';

export type ResumeRoutes = {
  ResumeList: undefined;
  ResumeEditor: { id: string; isNew?: boolean };
  ResumePreview: { id: string };
  ResumeText: { id: string };
  // Inside the editor, beside its live preview.
  ResumeSections: undefined;
  PersonalForm: { focus?: string };
  /** `order` is given for an entry that does not exist yet. */
  EntryForm: { section: Section; id: string; order?: number; focus?: string };
  SkillsForm: undefined;
};
