import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Dialog } from '../../../components/overlays/Dialog';
import { LaterNotice } from '../../../components/feedback/LaterNotice';
import { Notice } from '../../../components/feedback/Notice';
import { Text } from '../../../components/layout/Text';
import type { Backup } from '../../../domain/backup/format';
import { space } from '../../../theme';

type ImportMode = 'replace' | 'merge';

type Props = {
  backup: Backup;
  linked: boolean;
  /** Called once the dialog has gone; without a mode when it was dismissed. */
  onAnswer: (mode: ImportMode | undefined) => void;
};

const COUNTED = [
  ['resumes', 'tab.resumes'],
  ['applications', 'tab.applications'],
  ['letters', 'tab.letters'],
  ['templates', 'templates.title'],
] as const;

export function ImportDialog({ backup, linked, onAnswer }: Props) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<{ mode?: ImportMode }>();
  return (
    <Dialog
      visible={!answer}
      title={t('backup.question')}
      message={t('backup.explanation')}
      icon="download-outline"
      onClose={() => setAnswer({})}
      onGone={() => onAnswer(answer?.mode)}
    >
      <View style={styles.counts}>
        {COUNTED.map(([kind, name]) => (
          <View key={kind} accessible style={styles.count}>
            <Text style={styles.name}>{t(name)}</Text>
            <Text variant="label">
              {backup.records[kind].filter(record => !record.deleted).length}
            </Text>
          </View>
        ))}
      </View>
      <LaterNotice contents={backup.records} />
      {linked && <Notice kind="warning" message={t('backup.willSync')} />}
      <Button label={t('backup.merge')} onPress={() => setAnswer({ mode: 'merge' })} />
      <Button
        kind="danger"
        label={t('backup.replaceAll')}
        onPress={() => setAnswer({ mode: 'replace' })}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={() => setAnswer({})} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  counts: { marginTop: -space.sm, marginBottom: space.sm, gap: 2 },
  count: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
});
