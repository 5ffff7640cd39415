import { useEffect, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import type { IconName } from '../../components/layout/Icon';
import { useAction } from '../../hooks/useAction';
import { space } from '../../theme';
import type { PagePreviewHandle } from './PagePreview';

type Output = 'savePdf' | 'print';

/** Most PDFs are ready sooner, and Cancel would only flash by. */
const SLOW_MS = 1500;

/** Print and Save PDF, for the pages of a preview. When one takes long, the other gives way to Cancel. */
export function OutputButtons({ pages }: { pages: RefObject<PagePreviewHandle | null> }) {
  const { t } = useTranslation();
  const run = useAction();
  const [job, setJob] = useState<{ kind: Output; controller: AbortController; slow?: boolean }>();
  useEffect(() => {
    if (!job || job.slow) return;
    const timer = setTimeout(() => setJob(last => last && { ...last, slow: true }), SLOW_MS);
    return () => clearTimeout(timer);
  }, [job]);

  const start = (kind: Output) =>
    run(async () => {
      const controller = new AbortController();
      setJob({ kind, controller });
      try {
        await pages.current?.[kind]({ signal: controller.signal });
      } finally {
        setJob(last => (last?.controller === controller ? undefined : last));
      }
    });
  const cancel = () => {
    job?.controller.abort();
    setJob(undefined);
  };

  const button = (kind: Output, icon: IconName) =>
    job?.slow && job.kind !== kind ? (
      <Button kind="tinted" label={t('common.cancel')} onPress={cancel} style={styles.button} />
    ) : (
      <Button
        kind={kind === 'print' ? 'tinted' : 'filled'}
        icon={icon}
        label={t(`resumePreview.${kind}`)}
        busy={job?.kind === kind}
        disabled={job && job.kind !== kind}
        onPress={() => start(kind)}
        style={styles.button}
      />
    );
  return (
    <View style={styles.buttons}>
      {button('print', 'print-outline')}
      {button('savePdf', 'download-outline')}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
