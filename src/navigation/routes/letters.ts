export type LetterRoutes = {
  LetterList: undefined;
  /** With `fresh`, nothing is stored until the first change. */
  LetterEditor: { id: string; fresh?: boolean };
  LetterPreview: { id: string };
  LetterFill: { id: string };
  TemplateManager: undefined;
  TemplateEditor: { id: string; imported?: boolean };
  TemplateFill: { templateId: string; applicationId?: string };
  MailMerge: { templateId?: string } | undefined;
};
