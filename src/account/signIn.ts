import { t } from 'i18next';
import { httpBackend } from '../api/httpBackend';
import { showNotice } from '../components/feedback/notices';
import { confirm } from '../components/overlays/prompts';
import { databaseNamed } from '../redux/databases';
import { settingsChanged } from '../redux/settings';
import { store } from '../redux/store';
import { MAX_DATABASES } from '../services/storage/databaseLimit';
import { clearSecret } from '../services/storage/keystore';
import { claimDatabase, placeAccount } from '../sync/accountDatabase';
import { saveCredentials } from '../sync/tokenStore';
import { syncWith } from './syncSession';
import { flushDrafts } from '../hooks/useDraft';

/** Keeps the data on the device. */
export async function signOut(): Promise<void> {
  await syncWith(undefined);
  await clearSecret();
  store.dispatch(settingsChanged({ userId: undefined }));
}

/** Asks before the first upload, and before showing another account's data. */
export async function signIn(serverUrl: string, email: string, password: string): Promise<void> {
  const tokens = await httpBackend(serverUrl).signIn({ email, password });
  const account = { serverUrl, userId: tokens.userId, email };
  const { name, takesLocalData } = await placeAccount(databaseNamed, account, MAX_DATABASES);
  const { databaseName, userId, lastSyncAt } = store.getState().settings;
  const switches = name !== databaseName;
  if (takesLocalData || switches) {
    const question = takesLocalData ? 'upload' : 'switch';
    const agreed = await confirm({
      icon: takesLocalData ? 'cloud-upload-outline' : 'people-outline',
      title: t(`account.${question}Title`),
      message: t(`account.${question}Message`, { email, server: serverUrl }),
      confirmLabel: t(`account.${question}Confirm`),
    });
    if (!agreed) return;
  }
  await flushDrafts();
  await syncWith(undefined);
  await claimDatabase(databaseNamed, name, account);
  const database = await databaseNamed(name);
  await saveCredentials(database.author.writer, { ...tokens, serverUrl });
  store.dispatch(
    settingsChanged({
      serverUrl,
      userId: tokens.userId,
      databaseName: name,
      lastSyncAt: switches ? undefined : lastSyncAt,
    }),
  );
  showNotice(t('account.signedInAs', { email }));
  // SyncHost starts sync when the user or the database changes, which signing in again does not.
  if (!switches && userId === tokens.userId) await syncWith(database);
}
