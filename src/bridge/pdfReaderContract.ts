import type { ImportedDraft } from '../domain/pdfImport/draft';
import type { Refusal } from '../domain/pdfImport/refusals';

export type Reading = { draft: ImportedDraft } | { refusal: Refusal };

export interface PdfReaderPage {
  read(file: { base64: string }): Reading;
}

export interface PdfReaderApp {
  progress(done: { page: number; pages: number }): void;
}
