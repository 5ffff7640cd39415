import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../components/feedback/EmptyState';
import { Failure, Loading } from '../components/feedback/LoadState';
import { showError } from '../components/feedback/notices';
import type { Database } from '../db/database';
import { storageFaultOf } from '../domain/storageFault';
import { UserError } from '../domain/userError';
import { databaseNamed } from '../redux/databases';
import { queryCache } from '../redux/queries/defineQuery';
import { useSetting } from '../redux/settings';
import { claimStorage } from '../services/storage/storageClaim';
import { DatabaseContext } from '../hooks/useDatabase';
import { flushDrafts } from '../hooks/useDraft';
import { DamagedDatabase } from './DamagedDatabase';

type Opening = {
  name: string;
  database?: Database;
  error?: unknown;
  waiting?: boolean;
  damaged?: boolean;
};

/** Shows the app once the current account's database is open, and refreshes queries after each commit. */
export function DatabaseGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const name = useSetting('databaseName');
  const [attempt, setAttempt] = useState(0);
  const [opening, setOpening] = useState<Opening>();
  const { database, error, waiting, damaged } =
    opening?.name === name ? opening : ({} as Partial<Opening>);

  useEffect(() => {
    let current = true;
    const report = (result: Omit<Opening, 'name'>) => current && setOpening({ name, ...result });
    claimStorage(() => report({ waiting: true }))
      .then(() => databaseNamed(name))
      .then(
        opened => {
          report({ database: opened });
          void opened.damaged.then(() => report({ damaged: true }));
          if (opened.readOnly) showError(new UserError('error.storageReadOnly'));
        },
        (failure: unknown) =>
          report({ error: failure, damaged: storageFaultOf(failure) === 'damaged' }),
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
  if (damaged) return <DamagedDatabase name={name} onDone={() => setAttempt(attempt + 1)} />;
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
