import { createStack } from './createStack';

export const ResumesStack = createStack({
  ResumeList: () => import('../screens/resumes/ResumeListScreen'),
  ResumeEditor: () => import('../screens/resumes/ResumeEditorScreen'),
  PersonalForm: () => import('../screens/resumes/PersonalFormScreen'),
  EntryForm: () => import('../screens/resumes/EntryFormScreen'),
  ResumePreview: () => import('../screens/resumes/ResumePreviewScreen'),
  ResumeText: () => import('../screens/resumes/ResumeTextScreen'),
});
