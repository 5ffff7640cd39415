import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/controls/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { Loading } from '../components/feedback/LoadState';
import { Notice } from '../components/feedback/Notice';
import { hideError } from '../components/feedback/notices';
import { describeError } from '../i18n/describeError';
import { repairDatabase } from '../redux/databases';

type Progress = { working?: boolean; kept?: number; error?: unknown };

/** Stands in for the app while its database is damaged. */
export function DamagedDatabase({ name, onDone }: { name: string; onDone: () => void }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [{ working, kept, error }, setProgress] = useState<Progress>({});

  function repair() {
    hideError();
    setProgress({ working: true });
    repairDatabase(name, t('damage.standInTitle')).then(
      count => setProgress({ kept: count }),
      (failure: unknown) => setProgress({ error: failure }),
    );
  }

  if (working) return <Loading />;
  return (
    <ScrollView contentContainerStyle={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
      {kept === undefined ? (
        <EmptyState
          icon="medkit-outline"
          title={t('damage.title')}
          message={t('damage.explanation')}
        >
          {!!error && <Notice kind="error" message={describeError(error)} />}
          <Button label={t('damage.repair')} onPress={repair} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('damage.kept', { count: kept })}
          message={t('damage.next')}
        >
          <Button label={t('damage.open')} onPress={onDone} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
