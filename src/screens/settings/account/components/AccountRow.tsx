import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../../../account/syncStatus';
import { Row } from '../../../../components/controls/Row';
import { useOnline } from '../useOnline';
import { useLinkedAccount, useLostChanges } from '../../../../redux/queries/account';
import { useSetting } from '../../../../redux/settings';

/** The way to the Account screen, which says at a glance whether sync is running. */
export function AccountRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const account = useLinkedAccount().data;
  const userId = useSetting('userId');
  const { status, refusal } = useSyncState();
  const lost = useLostChanges().data ?? [];
  const online = useOnline();

  function state() {
    if (!account) return { detail: t('settings.accountHint') };
    if (!userId) return { detail: t('account.stateSignedOut') };
    if (status.phase === 'signInNeeded') return { detail: t('account.statePaused'), alert: true };
    if (!online) return { detail: t('account.stateOffline') };
    if (status.error) return { detail: t('account.stateFailing'), alert: true };
    if (refusal) return { detail: t('account.stateHeldBack'), alert: true };
    if (lost.length > 0) return { detail: t('account.stateLost'), alert: true };
    return { detail: t('account.stateOn', { email: account.email }) };
  }

  const { detail, alert } = state();
  return (
    <Row
      label={t('account.title')}
      detail={detail}
      icon={alert ? 'warning-outline' : 'person-circle-outline'}
      chevron
      onPress={onPress}
    />
  );
}
