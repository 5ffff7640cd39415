import { UserError } from '../../domain/userError';

// Android gives up by itself after 30 s; iOS and a browser's request never do.
const TIMEOUT_MS = 45_000;

/** Waits for a converter, but not for ever, and puts its failure in words for the user. */
export function patiently<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new UserError('error.pdfTimeout')), TIMEOUT_MS);
    const fail = (error: { code?: string } | undefined) => {
      const timedOut = error?.code === 'PDF_CONVERSION_TIMEOUT';
      const refusal = new UserError(timedOut ? 'error.pdfTimeout' : 'error.pdfFailed');
      reject(Object.assign(refusal, { cause: error }));
    };
    void work.then(resolve, fail).finally(() => clearTimeout(timer));
  });
}
