import { useSyncExternalStore } from 'react';
import type { LostChange } from '../domain/sync/lostChanges';
import type { SyncStatus } from '../sync/syncClient';

interface SyncState {
  status: SyncStatus;
  /** Since the app started, until they are dismissed. */
  lost: readonly LostChange[];
}

let state: SyncState = { status: { phase: 'idle' }, lost: [] };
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
export const publishLost = (lost: LostChange[]) => publish({ lost: [...state.lost, ...lost] });
export const dismissLost = () => publish({ lost: [] });

export const useSyncState = () => useSyncExternalStore(subscribe, () => state);
