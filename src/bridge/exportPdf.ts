import { UserError } from '../domain/userError';
import { convertToPdf } from '../services/pdf/pdf';
import type { Remote } from './contracts/channel';
import type { PageBatch, PaginatorPage, Typesetting } from './contracts/paginatorContract';

export interface ExportOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Few enough pages for a slow phone to convert within Android's 30 s. */
const BATCH = 50;
/** Laying out runs this many batches ahead of joining, which bounds the memory. */
const AHEAD = 6;
const FINISHING_SHARE = 0.05;

let jobs = 0;

export function refuseIfEmpty({ parts }: Typesetting['document']): void {
  if (parts.every(({ blocks }) => blocks.length === 0)) throw new UserError('error.pdfEmpty');
}

/** Lays out, converts and joins a document, and gives the PDF in base64. Rejects once `signal` is aborted. */
export async function exportPdf(
  page: Remote<PaginatorPage>,
  { document, interfaceLanguage }: Typesetting,
  { onProgress, signal }: ExportOptions = {},
): Promise<string> {
  const { parts, paper, title, language } = document;
  refuseIfEmpty(document);
  const job = ++jobs;
  let partsDone = 0;
  const stopIfCancelled = () => {
    if (signal?.aborted) throw new Error('Cancelled');
  };

  /** For each batch, when it has been joined to those before it; or the PDF, if it needs no joining. */
  const steps: Promise<string | undefined>[] = [];
  const convert = async ({ html, pages }: PageBatch, partCount: number, whole: boolean) => {
    const [{ base64, pageCount, finished }] = await Promise.all([
      convertToPdf({ html, paper, whole }, signal),
      steps[steps.length - 1],
    ]);
    stopIfCancelled();
    if (pageCount !== pages.length)
      throw new UserError('error.pdfPages', { made: pageCount, expected: pages.length });
    if (finished) return base64;
    await page.appendPdf({ job, base64, pages });
    stopIfCancelled();
    partsDone += partCount;
    onProgress?.((partsDone / parts.length) * (1 - FINISHING_SHARE));
    return undefined;
  };

  for (let start = 0; start < parts.length; start += BATCH) {
    const some = parts.slice(start, start + BATCH);
    const batches = await page.printable({
      document: { ...document, parts: some },
      interfaceLanguage,
      pagesPerBatch: BATCH,
    });
    for (const batch of batches) {
      await steps[steps.length - AHEAD];
      stopIfCancelled();
      const step = convert(
        batch,
        some.length / batches.length,
        parts.length <= BATCH && batches.length === 1,
      );
      // Its failure is met when it, or a later step, is awaited.
      step.catch(() => undefined);
      steps.push(step);
    }
  }
  const pdf = (await steps[steps.length - 1]) ?? (await page.finishPdf({ job, title, language }));
  stopIfCancelled();
  onProgress?.(1);
  return pdf;
}
