import type { Account } from '../db/account';
import type { Tokens } from '../domain/sync/protocol';
import { clearSecret, readSecret, writeSecret } from '../services/storage/keystore';

export type Credentials = Tokens & Pick<Account, 'serverUrl'>;

export function saveCredentials(installId: string, credentials: Credentials): Promise<void> {
  return writeSecret('sync', JSON.stringify({ installId, credentials }));
}

/** The iOS keychain outlives the app, so what an earlier install left there is cleared. */
export async function loadCredentials(installId: string): Promise<Credentials | undefined> {
  const secret = await readSecret('sync');
  if (!secret) return undefined;
  const saved = JSON.parse(secret) as { installId: string; credentials: Credentials };
  if (saved.installId === installId) return saved.credentials;
  await clearSecret('sync');
  return undefined;
}
