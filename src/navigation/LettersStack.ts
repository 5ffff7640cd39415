import { createStack, type Screens } from './createStack';

/** An application's cover letter opens these in its own tab too. */
export const letterScreens: Screens = {
  LetterEditor: () => import('../screens/letters/LetterEditorScreen'),
  LetterPreview: () => import('../screens/letters/LetterPreviewScreen'),
  LetterFill: () => import('../screens/letters/LetterFillScreen'),
  TemplateFill: () => import('../screens/templates/TemplateFillScreen'),
};

export const LettersStack = createStack({
  LetterList: () => import('../screens/letters/LetterListScreen'),
  ...letterScreens,
  TemplateManager: () => import('../screens/templates/TemplateManagerScreen'),
  TemplateEditor: () => import('../screens/templates/TemplateEditorScreen'),
  MailMerge: () => import('../screens/mailMerge/MailMergeScreen'),
});
