import { UserError } from '../domain/userError';
import { convertToPdf } from '../services/pdf';
import type { Remote } from './channel';
import type { PageBatch, PaginatorPage, Typesetting } from './paginatorContract';

export interface ExportOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Few enough pages for a slow phone to convert within Android's 30 s. */
const BATCH = 50;
/** Laying out runs this many batches ahead of converting, which bounds the memory. */
const AHEAD = 3;
const JOINING_SHARE = 0.1;

/** Lays out, converts and joins a document, and gives the PDF in base64. Rejects once `signal` is aborted. */
export async function exportPdf(
  page: Remote<PaginatorPage>,
  { document, interfaceLanguage }: Typesetting,
  { onProgress, signal }: ExportOptions = {},
): Promise<string> {
  const { parts, paper, title, language } = document;
  if (parts.length === 0) throw new UserError('error.pdfEmpty');
  let partsDone = 0;
  const stopIfCancelled = () => {
    if (signal?.aborted) throw new Error('Cancelled');
  };
  const convert = async ({ html, pages }: PageBatch, partCount: number, whole: boolean) => {
    const { base64, pageCount, finished } = await convertToPdf({ html, paper, whole }, signal);
    if (pageCount !== pages.length)
      throw new UserError('error.pdfPages', { made: pageCount, expected: pages.length });
    partsDone += partCount;
    if (!signal?.aborted) onProgress?.((partsDone / parts.length) * (1 - JOINING_SHARE));
    return { base64, pages, finished };
  };

  const conversions: ReturnType<typeof convert>[] = [];
  for (let start = 0; start < parts.length; start += BATCH) {
    const some = parts.slice(start, start + BATCH);
    const batches = await page.printable({
      document: { ...document, parts: some },
      interfaceLanguage,
      pagesPerBatch: BATCH,
    });
    for (const batch of batches) {
      await conversions[conversions.length - AHEAD];
      stopIfCancelled();
      const conversion = convert(
        batch,
        some.length / batches.length,
        parts.length <= BATCH && batches.length === 1,
      );
      // Its failure is met when it is awaited.
      conversion.catch(() => undefined);
      conversions.push(conversion);
    }
  }
  const files = await Promise.all(conversions);
  stopIfCancelled();
  const pdf = files[0]?.finished
    ? files[0].base64
    : await page.assemble({ title, language, files });
  stopIfCancelled();
  onProgress?.(1);
  return pdf;
}
