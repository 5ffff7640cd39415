import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import * as pdfjsWorker from 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { readAsset } from '../shared/readAsset';

// A page on file:// cannot start a worker, so pdf.js runs its worker's code in the page.
Object.assign(globalThis, { pdfjsWorker: pdfjsWorker as unknown });

class BundledData {
  fetch({ kind, filename }: { kind: string; filename: string }) {
    return kind === 'cMapUrl'
      ? readAsset(`cmaps/${filename}`)
      : Promise.reject(new Error('Only cMaps are bundled, since nothing is drawn'));
  }
}

/** Pictures of more than `maxImageSize` pixels are skipped without being decoded. */
export const openPdf = (data: Uint8Array, maxImageSize = 0) =>
  getDocument({
    data,
    BinaryDataFactory: BundledData,
    useWorkerFetch: false,
    useWasm: false,
    // Gives fonts their names, which tell bold and italic.
    fontExtraProperties: true,
    maxImageSize,
    disableWorkerRendering: true,
  });
