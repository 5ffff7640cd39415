import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '../../../components/feedback/LoadState';
import { RowGroup } from '../../../components/controls/Row';
import { Text } from '../../../components/layout/Text';
import { useDates } from '../../../hooks/useDates';
import { useStatusHistory } from '../../../redux/queries/applications';
import { space, useColors } from '../../../theme';
import { statusName, statusTone } from '../statusLook';

export function StatusHistory({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const dates = useDates();
  const query = useStatusHistory(applicationId);
  return (
    <RowGroup title={t('application.history')}>
      {!query.data && <QueryState query={query} />}
      {query.data?.length === 0 && (
        <Text tone="quiet" style={styles.event}>
          {t('application.noHistory')}
        </Text>
      )}
      {query.data?.map(({ id, from, to, at }) => (
        <View key={id} accessible style={styles.event}>
          <View style={[styles.dot, { backgroundColor: colors.status[statusTone(to)].text }]} />
          <View style={styles.texts}>
            <Text variant="label">
              {[from, to].flatMap(status => (status ? statusName(t, status) : [])).join(' → ')}
            </Text>
            <Text variant="meta" tone="quiet">
              {dates.dayAndTime(at)}
            </Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  texts: { flex: 1, gap: 2 },
});
