import { t } from 'i18next';
import { httpBackend } from '../api/httpBackend';
import { showNotice } from '../components/feedback/notices';
import { choose, confirm } from '../components/overlays/prompts';
import type { Account } from '../db/account';
import { UserError } from '../domain/userError';
import { flushDrafts } from '../hooks/useDraft';
import { databaseNamed } from '../redux/databases';
import { settingsChanged } from '../redux/settings';
import { store } from '../redux/store';
import { MAX_DATABASES } from '../services/storage/databaseLimit';
import { installId } from '../services/storage/installId';
import { clearSecret } from '../services/storage/keystore';
import { claimDatabase, placeAccount, type Place } from '../sync/accountDatabase';
import { revoke } from '../sync/revoke';
import { loadCredentials, saveCredentials, type Credentials } from '../sync/tokenStore';
import { syncWith } from './syncSession';
import { dismissLost } from './syncStatus';

const endSession = ({ serverUrl, refreshToken }: Credentials) =>
  void revoke(httpBackend(serverUrl), refreshToken);

/** Keeps the data on the device, and does not wait for the server. */
export async function signOut(): Promise<void> {
  await syncWith(undefined);
  const credentials = await loadCredentials(await installId()).catch(() => undefined);
  await clearSecret();
  store.dispatch(settingsChanged({ userId: undefined }));
  if (credentials) endSession(credentials);
}

/** Shows another of the device's data sets, signed out. */
export async function openDataSet(databaseName: string): Promise<void> {
  await flushDrafts();
  await signOut();
  dismissLost();
  store.dispatch(settingsChanged({ databaseName, lastSyncAt: undefined }));
}

/** Asks what becomes of the open data. Gives the database for the account, or nothing if the user declines. */
async function agreedDatabase(place: Place, account: Account, current: string) {
  const values = { email: account.email, server: account.serverUrl };
  if (place.kind === 'own' && place.name === current) return current;
  if (place.kind !== 'new') {
    const question = place.kind === 'unclaimed' ? 'upload' : 'switch';
    const agreed = await confirm({
      icon: question === 'upload' ? 'cloud-upload-outline' : 'people-outline',
      title: t(`account.${question}Title`),
      message: t(`account.${question}Message`, values),
      confirmLabel: t(`account.${question}Confirm`),
    });
    return agreed ? place.name : undefined;
  }
  const { email: oldEmail, serverUrl: oldServer } = place.owner;
  const name = await choose(t('account.takeTitle'), [
    {
      value: current,
      icon: 'cloud-upload-outline',
      label: t('account.takeConfirm'),
      detail: t('account.takeMessage', { ...values, oldEmail, oldServer }),
    },
    {
      value: place.name,
      icon: 'people-outline',
      label: t('account.switchConfirm'),
      detail: t('account.switchMessage', values),
    },
  ]);
  if (name === place.name && place.dataSets >= MAX_DATABASES)
    throw new UserError('error.tooManyAccounts', { limit: MAX_DATABASES });
  return name;
}

/** Gives whether the user went through with it. */
async function enter(account: Account, credentials: Credentials): Promise<boolean> {
  const { databaseName: current, userId, lastSyncAt } = store.getState().settings;
  const place = await placeAccount(databaseNamed, account, current);
  const name = await agreedDatabase(place, account, current);
  if (!name) return false;
  await flushDrafts();
  await syncWith(undefined);
  await claimDatabase(databaseNamed, name, account, name === current);
  const database = await databaseNamed(name);
  await saveCredentials(database.author.writer, credentials);
  if (name !== current) dismissLost();
  store.dispatch(
    settingsChanged({
      serverUrl: account.serverUrl,
      userId: account.userId,
      databaseName: name,
      lastSyncAt: place.kind === 'own' && name === current ? lastSyncAt : undefined,
    }),
  );
  showNotice(t('account.signedInAs', { email: account.email }));
  // SyncHost starts sync when the user or the database changes, which signing in again does not.
  if (name === current && userId === account.userId) await syncWith(database);
  return true;
}

/** Asks before any upload to an account that is new to the data, and before showing another account's. */
export async function signIn(serverUrl: string, email: string, password: string): Promise<void> {
  const credentials = { ...(await httpBackend(serverUrl).signIn({ email, password })), serverUrl };
  let entered = false;
  try {
    entered = await enter({ serverUrl, userId: credentials.userId, email }, credentials);
  } finally {
    if (!entered) endSession(credentials);
  }
}
