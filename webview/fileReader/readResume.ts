import { fromBase64 } from '@exodus/bytes/base64.js';
import type { ResumeInput, ResumeReading } from '../../src/bridge/contracts/fileReaderContract';
import { UserError } from '../../src/domain/userError';
import { readSource } from '../../src/importers/pdf/readSource';
import { MAX_PAGES, refusalError, type Refusal } from '../../src/importers/pdf/refusals';
import {
  readResumeFiles,
  readResumeText,
  type PageTools,
} from '../../src/importers/resume/readResume';
import { pdfPortrait } from './pdfPictures';
import { photoOf } from './photo';
import { readSheets, type OnPage } from './readPdf';

/** These sentences also say what to do. */
function withAdvice(refusal: Refusal): UserError {
  if (refusal.cause === 'pages')
    return new UserError('error.textTooLong', { pages: refusal.pages, limit: MAX_PAGES });
  return refusal.cause === 'protected'
    ? new UserError('error.fileProtected')
    : refusalError(refusal);
}

const toolsOf = (onPage: OnPage): PageTools => ({
  async readPdf(bytes) {
    // pdf.js takes the bytes away from their owner.
    const sheets = await readSheets(bytes.slice(), onPage);
    if (!Array.isArray(sheets)) throw withAdvice(sheets);
    const source = readSource(sheets);
    // A picture that cannot be decoded must not cost the text.
    const portrait = await pdfPortrait(bytes, sheets[0]?.pictures ?? []).catch(() => undefined);
    return { source, portrait };
  },
  photoOf: picture => photoOf(new Blob([picture.slice()])),
});

export async function readResume(input: ResumeInput, onPage: OnPage): Promise<ResumeReading> {
  try {
    if ('text' in input) return { imported: readResumeText(input.text) };
    const files = input.files.map(({ name, base64 }) => ({ name, bytes: fromBase64(base64) }));
    return { imported: await readResumeFiles(files, toolsOf(onPage)) };
  } catch (error) {
    if (error instanceof UserError) return { refusal: { key: error.key, values: error.values } };
    throw error;
  }
}
