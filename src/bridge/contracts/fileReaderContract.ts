import type { UserError } from '../../domain/userError';
import type { ImportedDraft } from '../../importers/letter/letterDraft';
import type { Refusal } from '../../importers/pdf/refusals';
import type { ImportedResume } from '../../importers/resume/importedResume';

export type Reading = { draft: ImportedDraft } | { refusal: Refusal };

export type ResumeInput = { files: { name: string; base64: string }[] } | { text: string };
export type ResumeReading =
  { imported: ImportedResume } | { refusal: Pick<UserError, 'key' | 'values'> };

export interface FileReaderPage {
  readResume(input: ResumeInput): ResumeReading;
  read(file: { base64: string }): Reading;
}

export interface FileReaderApp {
  progress(done: { page: number; pages: number }): void;
}
