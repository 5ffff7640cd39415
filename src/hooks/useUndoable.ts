import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../components/feedback/notices';
import type { Change } from '../db/change';
import { useAction } from './useAction';

export type Write<Result = unknown> = (change: Change) => Promise<Result>;

/** Runs a write that gives its own reverse, and offers that as Undo beside the message. */
export function useUndoable(): (message: string, work: Write<Write>) => void {
  const { t } = useTranslation();
  const run = useAction();
  return useCallback(
    (message, work) =>
      run(async database => {
        const undo = await database.write(work);
        showNotice(message, {
          label: t('common.undo'),
          onPress: () => run(() => database.write(undo)),
        });
      }),
    [run, t],
  );
}
