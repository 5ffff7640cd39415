export type LetterRoutes = {
  LetterList: undefined;
  LetterEditor: { id: string };
  LetterPreview: { id: string };
  TemplateManager: undefined;
  TemplateEditor: { id: string };
  TemplateFill: { templateId: string; applicationId?: string };
  PdfImport: undefined;
  MailMerge: { templateId?: string } | undefined;
};
