import type { Language } from '../../domain/language';
import type { UserError } from '../../domain/userError';
import type { ImportedDraft } from '../../importers/letter/letterDraft';
import type { Refusal } from '../../importers/pdf/refusals';
import type { ImportedResume } from '../../importers/resume/importedResume';
import type { SheetLocale } from '../../importers/sheets/cellText';
import type { Sheet } from '../../importers/sheets/table';

/** `logo` is a `data:` URI. */
export type Imported = { draft: ImportedDraft; logo?: string };
export type Reading = Imported | { refusal: Refusal };
export type WordReading = Imported | { refusal: Pick<UserError, 'key' | 'values'> };

export type ResumeInput = { files: { name: string; base64: string }[] } | { text: string };
export type ResumeReading =
  { imported: ImportedResume } | { refusal: Pick<UserError, 'key' | 'values'> };

export type WorkbookReading = { sheets: Sheet[] } | { refusal: Pick<UserError, 'key' | 'values'> };

export interface FileReaderPage {
  readWorkbook(file: { base64: string; locale: SheetLocale }): WorkbookReading;
  readResume(input: ResumeInput): ResumeReading;
  read(file: { base64: string }): Reading;
  readWord(file: { base64: string; language: Language }): WordReading;
}

export interface FileReaderApp {
  progress(done: { page: number; pages: number }): void;
}
