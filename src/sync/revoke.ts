import type { Backend } from '../api/backend';
import { mayPass } from './failures';

const RETRY_MS = [5000, 30_000, 2 * 60_000, 10 * 60_000, 60 * 60_000];

/**
 * Ends a session on the server, and tries again for about an hour while it cannot be reached. The token
 * is only in memory meanwhile. Never rejects.
 */
export async function revoke(backend: Backend, refreshToken: string, attempt = 0): Promise<void> {
  try {
    await backend.signOut({ refreshToken });
  } catch (error) {
    const wait = RETRY_MS[attempt];
    if (wait !== undefined && mayPass(error))
      setTimeout(() => void revoke(backend, refreshToken, attempt + 1), wait);
  }
}
