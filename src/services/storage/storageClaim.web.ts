import type * as Phone from './storageClaim';

// A reloading page holds its lock for a moment; only a longer wait means another tab.
const PATIENCE_MS = 400;

let claim: Promise<void> | undefined;

export const claimStorage: typeof Phone.claimStorage = async onWaiting => {
  claim ??= new Promise(resolve => {
    void navigator.storage.persist();
    void navigator.locks.request('database', () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  await claim;
  clearTimeout(timer);
};
