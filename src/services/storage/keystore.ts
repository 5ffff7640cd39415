import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'sync';

export async function readSecret(): Promise<string | undefined> {
  const found = await getGenericPassword({ service });
  return found ? found.password : undefined;
}

export async function writeSecret(secret: string): Promise<void> {
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (!(await setGenericPassword('tokens', secret, { service, accessible })))
    throw new Error('The keystore refused the tokens');
}

export async function clearSecret(): Promise<void> {
  await resetGenericPassword({ service });
}
