import { fileName } from '../domain/fileName';
import { canConvert } from '../services/pdf/pdf';
import { openPrintDialog, sharePdf } from '../services/pdf/pdfOutput';
import type { Remote } from './contracts/channel';
import { exportPdf, type ExportOptions } from './exportPdf';
import type { PaginatorPage, Typesetting } from './contracts/paginatorContract';

type Page = Remote<PaginatorPage>;

async function pdfFile(page: Page, request: Typesetting, options?: ExportOptions) {
  return {
    name: fileName(request.document.title, 'pdf'),
    base64: await exportPdf(page, request, options),
  };
}

export function printPages(page: Page, request: Typesetting): Promise<void> {
  return openPrintDialog({
    title: request.document.title,
    paper: request.document.paper,
    pdf: () => pdfFile(page, request),
    async html() {
      const [all] = await page.printable({ ...request, pagesPerBatch: Number.MAX_SAFE_INTEGER });
      return all?.html ?? '';
    },
  });
}

/** Shares the PDF; where none can be made, opens the print dialog, which can save one. False means cancelled. */
export async function savePdf(
  page: Page,
  request: Typesetting,
  options: ExportOptions,
): Promise<boolean> {
  if (!(await canConvert())) return printPages(page, request).then(() => true);
  const { signal } = options;
  // A phone cannot stop a conversion, but nobody has to wait for it.
  const cancelled = new Promise<undefined>(resolve =>
    signal?.addEventListener('abort', () => resolve(undefined)),
  );
  const file = await Promise.race([cancelled, pdfFile(page, request, options)]).catch(
    (error: unknown) => {
      if (!signal?.aborted) throw error;
    },
  );
  if (file) await sharePdf(file);
  return Boolean(file);
}
