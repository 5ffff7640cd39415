import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ErrorKey } from '../../domain/userError';
import { describeError } from '../../i18n/describeError';
import { isLoadFailure, reloadApp } from '../../services/files/appFiles';
import { space, useColors } from '../../theme';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      size="large"
      color={useColors().brandText}
      style={styles.loading}
    />
  );
}

type FailureProps = { error: unknown; fallback?: ErrorKey; onRetry: () => unknown };

export function Failure({ error, fallback, onRetry }: FailureProps) {
  const { t } = useTranslation();
  const notLoaded = isLoadFailure(error);
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.failed')}
      message={notLoaded ? t('app.notLoaded') : describeError(error, fallback)}
    >
      <Button
        label={t('common.retry')}
        onPress={() => void (notLoaded ? reloadApp() : onRetry())}
      />
    </EmptyState>
  );
}

/** What a screen shows while its query has no data. */
export function QueryState({ query }: { query: { error?: unknown; refetch: () => unknown } }) {
  return query.error ? <Failure error={query.error} onRetry={query.refetch} /> : <Loading />;
}

/** What an editor shows while its draft has no value. */
export function DraftFallback({
  draft,
}: {
  draft: { status: string; error?: unknown; reload: () => unknown };
}) {
  const { t } = useTranslation();
  if (draft.status === 'missing')
    return <EmptyState icon="trash-outline" title={t('common.gone')} />;
  return <QueryState query={{ error: draft.error, refetch: draft.reload }} />;
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: space.xl } });
