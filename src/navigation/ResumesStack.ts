import { createStack } from './createStack';

export const ResumesStack = createStack({
  ResumeList: () => import('../screens/resumes/ResumeListScreen'),
  ResumeImport: () => import('../screens/resumes/import/ResumeImportScreen'),
  ResumeEditor: () => import('./ResumeEditorStack'),
  ResumePreview: () => import('../screens/resumes/ResumePreviewScreen'),
  ResumeText: () => import('../screens/resumes/ResumeTextScreen'),
});
