import { createStack, type Screens } from './createStack';

/** An application's cover letter opens these in its own tab too. */
export const letterScreens: Screens = {
  LetterEditor: () => import('../screens/letters/LetterEditorScreen'),
  LetterPreview: () => import('../screens/letters/LetterPreviewScreen'),
  LetterFill: () => import('../screens/letters/LetterFillScreen'),
  WriteAgain: () => import('../screens/letters/WriteAgainScreen'),
  SenderList: () => import('../screens/letters/senders/SenderListScreen'),
  SenderEditor: () => import('../screens/letters/senders/SenderEditorScreen'),
  TemplateFill: () => import('../screens/letters/templates/TemplateFillScreen'),
};

export const LettersStack = createStack({
  LetterList: () => import('../screens/letters/LetterListScreen'),
  ...letterScreens,
  TemplateManager: () => import('../screens/letters/templates/TemplateManagerScreen'),
  TemplateEditor: () => import('../screens/letters/templates/TemplateEditorScreen'),
  TemplatePreview: () => import('../screens/letters/templates/TemplatePreviewScreen'),
  Gallery: () => import('../screens/letters/templates/gallery/GalleryScreen'),
  MailMerge: () => import('../screens/letters/mailMerge/MailMergeScreen'),
});
