import { t } from 'i18next';
import { httpBackend } from '../api/httpBackend';
import { showNotice } from '../components/feedback/notices';
import { choose, confirm } from '../components/overlays/prompts';
import type { Account } from '../db/account';
import { joinData } from '../db/backup/joinData';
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

const endSession = (credentials: Credentials) => void revoke(httpBackend, credentials);

/** Keeps the data on the device, and does not wait for the server. */
export async function signOut(): Promise<void> {
  await syncWith(undefined);
  const credentials = await loadCredentials(await installId()).catch(() => undefined);
  await clearSecret('sync');
  store.dispatch(settingsChanged({ userId: undefined }));
  if (credentials) endSession(credentials);
}

/** Shows another of the device's data sets, signed out. */
export async function openDataSet(databaseName: string): Promise<void> {
  await flushDrafts();
  await signOut();
  store.dispatch(settingsChanged({ databaseName, lastSyncAt: undefined }));
}

/** Asks what becomes of the open data. Gives the database whose data the account gets, or nothing if the user declines. */
async function agreedDatabase(place: Place, account: Account, current: string) {
  const values = { email: account.email, server: account.serverUrl };
  if (place.kind === 'own' && place.name === current) return current;
  if (place.kind === 'own' || place.kind === 'unclaimed') {
    const question = place.kind === 'unclaimed' ? 'upload' : 'switch';
    const agreed = await confirm({
      icon: question === 'upload' ? 'cloud-upload-outline' : 'people-outline',
      title: t(`account.${question}Title`),
      message: t(`account.${question}Message`, values),
      confirmLabel: t(`account.${question}Confirm`),
    });
    return agreed ? place.name : undefined;
  }
  const owner = place.kind === 'new' ? place.owner : undefined;
  const name = await choose(t(owner ? 'account.takeTitle' : 'account.joinTitle'), [
    {
      value: current,
      icon: 'cloud-upload-outline',
      label: t('account.takeConfirm'),
      detail: owner
        ? t('account.takeMessage', { ...values, oldEmail: owner.email, oldServer: owner.serverUrl })
        : t('account.joinMessage', values),
    },
    {
      value: place.name,
      icon: 'people-outline',
      label: t('account.switchConfirm'),
      detail: t('account.switchMessage', values),
    },
  ]);
  if (place.kind === 'new' && name === place.name && place.dataSets >= MAX_DATABASES)
    throw new UserError('error.tooManyAccounts', { limit: MAX_DATABASES });
  return name;
}

/** Gives whether the user went through with it. */
async function enter(account: Account, credentials: Credentials): Promise<boolean> {
  const { databaseName: current, userId, lastSyncAt } = store.getState().settings;
  const place = await placeAccount(databaseNamed, account, current);
  const agreed = await agreedDatabase(place, account, current);
  if (!agreed) return false;
  await flushDrafts();
  const name = place.kind === 'joinable' ? place.name : agreed;
  if (name !== agreed) await joinData(await databaseNamed(agreed), await databaseNamed(name));
  await syncWith(undefined);
  await claimDatabase(databaseNamed, name, account, name === current);
  const database = await databaseNamed(name);
  await saveCredentials(database.author.writer, credentials);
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
