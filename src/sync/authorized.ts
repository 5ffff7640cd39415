import { failureOf, type Backend } from '../api/backend';
import type { Tokens } from '../domain/sync/protocol';
import type { Send } from './syncPass';

/**
 * Sends with the access token. A 401 refreshes it once; a 401 that still comes out of here means that
 * the user has to sign in again.
 */
export function authorized(
  backend: Backend,
  first: Tokens,
  save: (tokens: Tokens) => Promise<void>,
  signal?: AbortSignal,
): Send {
  let tokens = first;
  return async request => {
    try {
      return await backend.sync(tokens.accessToken, request, signal);
    } catch (error) {
      if (failureOf(error) !== 401) throw error;
    }
    const fresh = await backend.signIn({ refreshToken: tokens.refreshToken }, signal);
    // Saved before its first use, which ends the old pair.
    await save(fresh);
    tokens = fresh;
    return backend.sync(tokens.accessToken, request, signal);
  };
}
