import type * as Phone from './appFiles';

const failures = new Set<unknown>();

window.addEventListener('vite:preloadError', event =>
  failures.add((event as Event & { payload: unknown }).payload),
);

export const isLoadFailure: typeof Phone.isLoadFailure = error => failures.has(error);

/** A browser never asks again for a module that failed. Waits for the host, so as not to leave for an error page. */
export const reloadApp: typeof Phone.reloadApp = () =>
  fetch('/', { method: 'HEAD', cache: 'no-store' }).then(
    () => window.location.reload(),
    () => undefined,
  );
