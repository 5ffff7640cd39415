import { flushDrafts, hasUnsavedDrafts } from '../src/hooks/useDraft';

// A closing page cannot wait for its database, so the browser asks while the last keys are unsaved.
window.addEventListener('beforeunload', event => {
  if (!hasUnsavedDrafts()) return;
  event.preventDefault();
  void flushDrafts();
});
