import type { ImportedDraft } from '../../importers/letter/letterDraft';
import type { Refusal } from '../../importers/pdf/refusals';

export type Reading = { draft: ImportedDraft } | { refusal: Refusal };

export interface PdfReaderPage {
  read(file: { base64: string }): Reading;
}

export interface PdfReaderApp {
  progress(done: { page: number; pages: number }): void;
}
