import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { useAction } from '../../hooks/useAction';
import { space } from '../../theme';
import type { PagePreviewHandle } from './PagePreview';

type Output = 'savePdf' | 'print';

/** Print and Save PDF, for the pages of a preview. */
export function OutputButtons({ pages }: { pages: RefObject<PagePreviewHandle | null> }) {
  const { t } = useTranslation();
  const run = useAction();
  const [busy, setBusy] = useState<Output>();
  const output = (kind: Output) => ({
    label: t(`resumePreview.${kind}`),
    busy: busy === kind,
    disabled: busy !== undefined && busy !== kind,
    style: styles.button,
    onPress: () =>
      run(async () => {
        setBusy(kind);
        try {
          await pages.current?.[kind]();
        } finally {
          setBusy(undefined);
        }
      }),
  });
  return (
    <View style={styles.buttons}>
      <Button kind="tinted" icon="print-outline" {...output('print')} />
      <Button icon="download-outline" {...output('savePdf')} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
