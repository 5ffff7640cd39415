import type { ImportedDraft } from '../../importers/letter/letterDraft';
import type { Refusal } from '../../importers/pdf/refusals';

export type Reading = { draft: ImportedDraft } | { refusal: Refusal };

export interface FileReaderPage {
  read(file: { base64: string }): Reading;
}

export interface FileReaderApp {
  progress(done: { page: number; pages: number }): void;
}
