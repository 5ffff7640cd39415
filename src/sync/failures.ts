import { failureOf } from '../api/backend';
import { UserError } from '../domain/userError';

/** A failed call as a sentence for the user. Any other error stays as it is. */
export function explained(error: unknown): unknown {
  const failure = failureOf(error);
  if (failure === undefined) return error;
  if (failure === 'unreachable') return new UserError('error.serverUnreachable');
  if (failure === 'timeout') return new UserError('error.serverSlow');
  if (failure === 401) return new UserError('error.signInRefused');
  if (failure === 429) return new UserError('error.tooManyAttempts');
  if (failure === 507) return new UserError('error.serverFull');
  if (failure === 'garbled' || failure === 404 || failure === 405)
    return new UserError('error.notSyncServer');
  return new UserError('error.serverRefused', { status: failure });
}

/** Why a record stays on this device. */
export function refusalMessage({ field, reason }: { field?: string; reason?: string }) {
  if (reason === 'oldServer') return 'error.serverOld';
  if (reason === 'quota') return 'error.accountFull';
  return field === undefined ? 'error.recordTooLarge' : 'error.recordRefused';
}

/** Whether the failure may pass by itself. */
export function mayPass(error: unknown): boolean {
  return ['unreachable', 'timeout', 408, 429, 502, 503, 504].includes(failureOf(error) ?? 0);
}

/** Whether the failure is what the old address of a server gives after it has moved. */
export function mayHaveMoved(error: unknown): boolean {
  return ['unreachable', 'garbled', 301, 308, 404, 405, 410].includes(failureOf(error) ?? 0);
}
