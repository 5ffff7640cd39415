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
  if (failure === 'garbled' || failure === 404 || failure === 405)
    return new UserError('error.notSyncServer');
  return new UserError('error.serverRefused', { status: failure });
}
