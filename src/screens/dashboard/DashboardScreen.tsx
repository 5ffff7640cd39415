import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/LoadState';
import { FormScreen } from '../../components/layout/Screen';
import { Text } from '../../components/layout/Text';
import type { Dashboard } from '../../domain/dashboard';
import { useDashboard } from '../../redux/queries/applications';
import { space } from '../../theme';
import { useNewApplication } from '../applications/useNewApplication';
import { Pipeline } from './components/Pipeline';
import { RateCard } from './components/RateCard';
import { WeeklyChart } from './components/WeeklyChart';
import { useToday } from './useToday';

function Figures({ total, counts, interviews, responses, weeks, undated }: Dashboard) {
  const { t } = useTranslation();
  return (
    <>
      <Card tabIndex={0} style={styles.card}>
        <Text role="heading" aria-level={2} variant="card">
          {t('dashboard.total', { count: total })}
        </Text>
        <Pipeline counts={counts} />
      </Card>
      <View style={styles.rates}>
        <RateCard
          name={t('dashboard.interviewRate')}
          share={interviews}
          explanation={t('dashboard.interviewShare', { ...interviews })}
        />
        <RateCard
          name={t('dashboard.responseRate')}
          share={responses}
          explanation={t('dashboard.responseShare', { ...responses })}
        />
      </View>
      <Card tabIndex={0} style={styles.card}>
        <View>
          <Text role="heading" aria-level={2} variant="card">
            {t('dashboard.weekly')}
          </Text>
          <Text variant="meta" tone="quiet">
            {t('dashboard.weeklyTotal', {
              total: weeks.reduce((sum, week) => sum + week.count, 0),
            })}
          </Text>
        </View>
        <WeeklyChart weeks={weeks} />
        {undated > 0 && (
          <Text variant="meta" tone="quiet">
            {t('dashboard.undated', { count: undated })}
          </Text>
        )}
      </Card>
    </>
  );
}

export default function DashboardScreen() {
  const { t } = useTranslation();
  const create = useNewApplication();
  const query = useDashboard(useToday());
  return (
    <FormScreen root title={t('tab.dashboard')}>
      {!query.data || query.error ? (
        <QueryState query={query} />
      ) : query.data.total === 0 ? (
        <EmptyState
          icon="stats-chart-outline"
          title={t('dashboard.empty')}
          message={t('dashboard.emptyHint')}
        >
          <Button label={t('applications.createFirst')} onPress={create} />
        </EmptyState>
      ) : (
        <Figures {...query.data} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  rates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
