import { useCallback } from 'react';
import { offerUndo } from '../components/feedback/notices';
import type { Change } from '../db/change';
import { useAction } from './useAction';

export type Write<Result = unknown> = (change: Change) => Promise<Result>;

/** Runs a write that gives its own reverse, and offers that as Undo beside the message. */
export function useUndoable(): (message: string, work: Write<Write>) => void {
  const run = useAction();
  return useCallback(
    (message, work) =>
      run(async database => {
        const undo = await database.write(work);
        offerUndo(message, () => run(() => database.write(undo)));
      }),
    [run],
  );
}
