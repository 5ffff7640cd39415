import { useSyncExternalStore } from 'react';
import type { UserError } from '../domain/userError';
import type { SyncStatus } from '../sync/syncClient';

interface SyncState {
  status: SyncStatus;
  /** Why a change stays on this device, for as long as one does. */
  refusal?: UserError;
}

let state: SyncState = { status: { phase: 'idle' } };
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function publish(next: Partial<SyncState>) {
  state = { ...state, ...next };
  listeners.forEach(listener => listener());
}

export const publishStatus = (status: SyncStatus) => publish({ status });
export const publishRefusal = (refusal: UserError | undefined) => publish({ refusal });

export const useSyncState = () => useSyncExternalStore(subscribe, () => state);
