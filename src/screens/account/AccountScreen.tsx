import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryState } from '../../components/LoadState';
import { showNotice } from '../../components/notices';
import { FormScreen } from '../../components/Screen';
import { signOut } from '../../context/account';
import { syncStatus, watchSyncStatus } from '../../context/syncSession';
import { useAction } from '../../context/useAction';
import { useLinkedAccount } from '../../redux/queries/account';
import { useSetting } from '../../redux/settings';
import { watchConnection } from '../../services/network';
import { SignInForm } from './components/SignInForm';
import { SyncCard } from './components/SyncCard';

export default function AccountScreen() {
  const { t } = useTranslation();
  const run = useAction();
  const query = useLinkedAccount();
  const userId = useSetting('userId');
  const status = useSyncExternalStore(watchSyncStatus, syncStatus);
  const [online, setOnline] = useState(true);
  useEffect(() => watchConnection(setOnline), []);

  const account = query.data ?? undefined;
  const leave = () =>
    run(async () => {
      await signOut();
      showNotice(t('account.signedOut'));
    });

  return (
    <FormScreen title={t('account.title')}>
      {query.data === undefined ? (
        <QueryState query={query} />
      ) : (
        <>
          <SyncCard account={userId ? account : undefined} status={status} online={online} />
          {(!userId || status.phase === 'signInNeeded') && (
            <SignInForm last={account} online={online} />
          )}
          {userId ? (
            <Button
              kind="plain"
              icon="log-out-outline"
              label={t('account.signOut')}
              onPress={leave}
            />
          ) : null}
        </>
      )}
    </FormScreen>
  );
}
