import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/controls/Button';
import { IconButton } from '../../../../components/controls/IconButton';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { Batches } from '../../../../components/layout/Batches';
import { Text } from '../../../../components/layout/Text';
import type { Recipient } from '../../../../domain/letters/recipients';
import { truncate } from '../../../../domain/text';
import { space, useColors } from '../../../../theme';
import { rowText } from '../rowText';

type Props = {
  title: string;
  recipients: Recipient[];
  leftOut: ReadonlySet<string>;
  onChange: (leftOut: ReadonlySet<string>) => void;
  onPreview: (recipient: Recipient) => void;
};

const BATCH = 100;
const DETAIL_LENGTH = 60;

/** Rows with a tick each, their doubts, and a way to see each one's letter. */
export function RecipientList({ title, recipients, leftOut, onChange, onPreview }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  if (recipients.length === 0) return null;
  const allTicked = recipients.every(({ key }) => !leftOut.has(key));

  function tick(rows: Recipient[], ticked: boolean) {
    const changed = new Set(leftOut);
    for (const { key } of rows) changed[ticked ? 'delete' : 'add'](key);
    onChange(changed);
  }

  function row(recipient: Recipient) {
    const { key, line, doubts } = recipient;
    const reasons = doubts.map(({ reason, detail = '' }) =>
      t(`merge.doubt.${reason}`, { detail: truncate(detail, DETAIL_LENGTH) }),
    );
    return (
      <View key={key} style={styles.row}>
        <View style={styles.fill}>
          <Row
            icon={reasons.length > 0 ? 'warning-outline' : undefined}
            danger={reasons.length > 0}
            label={rowText(recipient)}
            detail={[t('merge.line', { line }), ...reasons].join(' · ')}
            checked={!leftOut.has(key)}
            onPress={() => tick([recipient], leftOut.has(key))}
          />
        </View>
        <IconButton
          icon="eye-outline"
          color={colors.brandText}
          label={t('merge.previewLine', { line })}
          onPress={() => onPreview(recipient)}
        />
      </View>
    );
  }

  return (
    <View role="group" aria-label={title} style={styles.list}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="label" tone="quiet" style={styles.fill}>
          {title}
        </Text>
        {recipients.length > 1 && (
          <Button
            kind="plain"
            label={t(allTicked ? 'merge.untickAll' : 'merge.tickAll')}
            onPress={() => tick(recipients, !allTicked)}
          />
        )}
      </View>
      <Batches items={recipients} size={BATCH}>
        {shown => <RowGroup>{shown.map(row)}</RowGroup>}
      </Batches>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  fill: { flex: 1 },
});
