import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../components/feedback/EmptyState';
import { Failure, Loading } from '../components/feedback/LoadState';
import type { Database } from '../db/database';
import { databaseNamed } from '../redux/databases';
import { queryCache } from '../redux/queries/defineQuery';
import { useSetting } from '../redux/settings';
import { claimStorage } from '../services/storage/storageClaim';
import { DatabaseContext } from '../hooks/useDatabase';
import { flushDrafts } from '../hooks/useDraft';

type Opening = { name: string; database?: Database; error?: unknown; waiting?: boolean };

/** Shows the app once the current account's database is open, and refreshes queries after each commit. */
export function DatabaseGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const name = useSetting('databaseName');
  const [attempt, setAttempt] = useState(0);
  const [opening, setOpening] = useState<Opening>();
  const { database, error, waiting } = opening?.name === name ? opening : ({} as Partial<Opening>);

  useEffect(() => {
    let current = true;
    const report = (result: Omit<Opening, 'name'>) => current && setOpening({ name, ...result });
    claimStorage(() => report({ waiting: true }))
      .then(() => databaseNamed(name))
      .then(
        opened => report({ database: opened }),
        (failure: unknown) => report({ error: failure }),
      );
    return () => {
      current = false;
      dispatch(queryCache.util.resetApiState());
    };
  }, [name, attempt, dispatch]);

  useEffect(
    () => database?.onCommit(({ topics }) => dispatch(queryCache.util.invalidateTags(topics))),
    [database, dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state !== 'active' && void flushDrafts(),
    );
    return () => subscription.remove();
  }, []);

  if (database) return <DatabaseContext value={database}>{children}</DatabaseContext>;
  if (error)
    return (
      <Failure
        error={error}
        fallback="error.databaseOpen"
        onRetry={() => setAttempt(attempt + 1)}
      />
    );
  if (waiting)
    return (
      <EmptyState
        icon="browsers-outline"
        title={t('app.otherTab')}
        message={t('app.otherTabHint')}
      />
    );
  return <Loading />;
}
