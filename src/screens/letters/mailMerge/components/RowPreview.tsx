import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../../components/overlays/Sheet';
import { radius } from '../../../../theme';
import { PagePreview } from '../../../shared/PagePreview';
import type { Merge } from '../useMerge';
import type { NumberedRow } from '../useRowNumbers';

type Props = Pick<Merge, 'documentOf'> & { row: NumberedRow; onGone: () => void };

/** One row's letter, over the list, which keeps its place. */
export function RowPreview({ row, documentOf, onGone }: Props) {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(true);
  const document = useMemo(() => documentOf([row]), [documentOf, row]);
  return (
    <Sheet
      fixed
      title={t('merge.previewLine', { line: row.line })}
      visible={visible}
      onClose={() => setVisible(false)}
      onGone={onGone}
    >
      <View style={styles.pages}>
        <PagePreview document={document} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pages: { height: 560, flexShrink: 1, borderRadius: radius.card, overflow: 'hidden' },
});
