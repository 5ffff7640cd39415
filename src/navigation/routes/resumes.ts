import type { Section } from '../../domain/records/entry';

export type ResumeRoutes = {
  ResumeList: undefined;
  ResumeEditor: { id: string };
  PersonalForm: { resumeId: string; focus?: string };
  EntryForm: { resumeId: string; section: Section; id: string; focus?: string };
  ResumePreview: { id: string };
  ResumeText: { id: string };
};
