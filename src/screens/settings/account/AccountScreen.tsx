import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { QueryState } from '../../../components/feedback/LoadState';
import { Notice } from '../../../components/feedback/Notice';
import { showNotice } from '../../../components/feedback/notices';
import { FormScreen } from '../../../components/layout/Screen';
import { signOut } from '../../../account/signIn';
import { describeLost } from '../../../account/describeLost';
import { dismissLost, useSyncState } from '../../../account/syncStatus';
import { useAction } from '../../../hooks/useAction';
import { useLinkedAccount } from '../../../redux/queries/account';
import { useSetting } from '../../../redux/settings';
import { DataSets } from './components/DataSets';
import { SignInForm } from './components/SignInForm';
import { SyncCard } from './components/SyncCard';
import { useOnline } from './useOnline';

export default function AccountScreen() {
  const { t } = useTranslation();
  const run = useAction();
  const query = useLinkedAccount();
  const userId = useSetting('userId');
  const { status, lost } = useSyncState();
  const online = useOnline();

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
          {lost.length > 0 && (
            <Notice kind="warning" message={describeLost(lost)}>
              <Button kind="tinted" label={t('common.done')} onPress={dismissLost} />
            </Notice>
          )}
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
          <DataSets />
        </>
      )}
    </FormScreen>
  );
}
