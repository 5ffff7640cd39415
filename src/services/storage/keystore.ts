import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** The tokens in use, and those that the server has yet to be told to end. */
export type Secret = 'sync' | 'endedSessions';

export async function readSecret(service: Secret): Promise<string | undefined> {
  const found = await getGenericPassword({ service });
  return found ? found.password : undefined;
}

export async function writeSecret(service: Secret, secret: string): Promise<void> {
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (!(await setGenericPassword('tokens', secret, { service, accessible })))
    throw new Error('The keystore refused the tokens');
}

export async function clearSecret(service: Secret): Promise<void> {
  await resetGenericPassword({ service });
}
