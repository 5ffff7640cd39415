import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { QueryState } from '../../../components/feedback/LoadState';
import { showNotice } from '../../../components/feedback/notices';
import { FormScreen } from '../../../components/layout/Screen';
import { signOut } from '../../../account/signIn';
import { syncStatus, watchSyncStatus } from '../../../account/syncSession';
import { useAction } from '../../../hooks/useAction';
import { useLinkedAccount } from '../../../redux/queries/account';
import { useSetting } from '../../../redux/settings';
import { watchConnection } from '../../../services/platform/network';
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
