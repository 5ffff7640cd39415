import type { LetterSource } from '../../db/repositories/letters';

export type LetterRoutes = {
  LetterList: undefined;
  /** With `fresh`, nothing is stored until the first change. */
  LetterEditor: { id: string; fresh?: boolean };
  LetterPreview: { id: string };
  LetterFill: { id: string };
  TemplateManager: undefined;
  TemplateEditor: { id: string; imported?: boolean };
  TemplateFill: { source: LetterSource; applicationId?: string };
  MailMerge: { templateId?: string } | undefined;
};
