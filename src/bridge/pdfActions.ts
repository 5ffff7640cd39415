import { fileName } from '../domain/fileName';
import { UserError } from '../domain/userError';
import { shareWritten } from '../services/files/files';
import { canConvert } from '../services/pdf/pdf';
import { openPrintDialog, sharePdf } from '../services/pdf/pdfOutput';
import type { Remote } from './contracts/channel';
import { exportPdf, exportZip, refuseIfEmpty, type ExportOptions } from './exportPdf';
import type { PaginatorPage, Typesetting } from './contracts/paginatorContract';

type Page = Remote<PaginatorPage>;

async function pdfFile(page: Page, request: Typesetting, options?: ExportOptions) {
  return {
    name: fileName(request.document.title, 'pdf'),
    base64: await exportPdf(page, request, options),
  };
}

/** A phone cannot stop a conversion, but nobody has to wait for it. Gives nothing once cancelled. */
function untilCancelled<T>(work: Promise<T>, { signal }: ExportOptions): Promise<T | undefined> {
  const cancelled = new Promise<undefined>(resolve =>
    signal?.addEventListener('abort', () => resolve(undefined)),
  );
  return Promise.race([cancelled, work]).catch((error: unknown) => {
    if (!signal?.aborted) throw error;
    return undefined;
  });
}

export async function printPages(
  page: Page,
  request: Typesetting,
  options: ExportOptions = {},
): Promise<void> {
  refuseIfEmpty(request.document);
  const dialog = openPrintDialog({
    title: request.document.title,
    paper: request.document.paper,
    pdf: () => pdfFile(page, request, options),
    async html() {
      const [all] = await page.printable({ ...request, pagesPerBatch: Number.MAX_SAFE_INTEGER });
      if (options.signal?.aborted) throw new Error('Cancelled');
      return all?.html ?? '';
    },
  });
  await untilCancelled(dialog, options);
}

/** Shares the PDF; where none can be made, opens the print dialog, which can save one. False means cancelled. */
export async function savePdf(
  page: Page,
  request: Typesetting,
  options: ExportOptions,
): Promise<boolean> {
  const converts = await untilCancelled(canConvert(), options);
  if (options.signal?.aborted) return false;
  if (!converts) return printPages(page, request, options).then(() => !options.signal?.aborted);
  const file = await untilCancelled(pdfFile(page, request, options), options);
  if (file) await sharePdf(file);
  return Boolean(file);
}

/** Shares a ZIP with a PDF for each part. False means cancelled. */
export async function saveZip(
  page: Page,
  request: Typesetting,
  options: ExportOptions & { names: string[] },
): Promise<boolean> {
  const converts = await untilCancelled(canConvert(), options);
  if (options.signal?.aborted) return false;
  if (!converts) throw new UserError('error.zipNeedsConverter');
  const file = { name: fileName(request.document.title, 'zip'), type: 'application/zip' };
  await untilCancelled(
    shareWritten(file, write => exportZip(page, request, options, write)),
    options,
  );
  return !options.signal?.aborted;
}
