import { useCallback } from 'react';
import { finishTyping } from '../components/controls/finishing';
import { hideError, showError } from '../components/feedback/notices';
import type { Database } from '../db/database';
import { useDatabase } from './useDatabase';
import { flushDrafts } from './useDraft';

/** Runs a user's action once open editors have saved, and shows its failure. */
export function useAction(): (action: (database: Database) => unknown) => void {
  const database = useDatabase();
  return useCallback(
    action => {
      hideError();
      finishTyping();
      flushDrafts()
        .then(() => action(database))
        .catch((error: unknown) => showError(error));
    },
    [database],
  );
}
