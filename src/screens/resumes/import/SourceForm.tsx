import { toBase64 } from '@exodus/bytes/base64.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { TextField } from '../../../components/controls/TextField';
import { Notice } from '../../../components/feedback/Notice';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Card } from '../../../components/layout/Card';
import { IconTile } from '../../../components/layout/IconTile';
import { FormScreen } from '../../../components/layout/Screen';
import { Text } from '../../../components/layout/Text';
import { sizeLimit } from '../../../domain/sizeLimit';
import { describeError } from '../../../i18n/describeError';
import { MAX_PAGES } from '../../../importers/pdf/refusals';
import type { ImportedResume } from '../../../importers/resume/importedResume';
import { pickFiles } from '../../../services/files/files';
import { space } from '../../../theme';
import { useResumeReader } from './useResumeReader';

type Props = { onType: (hasText: boolean) => void; onRead: (imported: ImportedResume) => void };

const LIMIT = sizeLimit(10, 'error.resumeTooLarge');

export function SourceForm({ onType, onRead }: Props) {
  const { t } = useTranslation();
  const { page, progress, read, cancel } = useResumeReader();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const scroll = useRef<ScrollView>(null);

  function attempt(reading: () => Promise<ImportedResume | undefined>) {
    setError(undefined);
    scroll.current?.scrollTo({ y: 0, animated: false });
    reading().then(
      imported => imported && onRead(imported),
      (cause: unknown) => setError(describeError(cause)),
    );
  }

  const chooseFiles = () =>
    attempt(async () => {
      const picked = await pickFiles(LIMIT);
      if (picked.length === 0) return undefined;
      const files = picked.map(({ name, bytes }) => ({ name, base64: toBase64(bytes) }));
      return read({ files }, files.map(({ name }) => name).join(', '));
    });

  return (
    <FormScreen title={t('bring.title')} scrollRef={scroll}>
      <Card style={styles.file}>
        <View style={styles.centred}>
          <IconTile icon="document-attach-outline" size={64} round />
          <Text variant="card" style={styles.text}>
            {t(progress ? 'bring.reading' : 'bring.lead')}
          </Text>
          <Text tone="quiet" numberOfLines={progress && 2} style={styles.text}>
            {progress ? progress.name : t('bring.formats')}
          </Text>
        </View>
        {error && <Notice kind="error" message={error} />}
        {progress ? (
          <>
            <ProgressBar
              label={t('bring.reading')}
              fraction={(progress.page ?? 0) / ((progress.pages ?? 0) + 1)}
            />
            <Text variant="meta" tone="quiet" style={styles.text}>
              {progress.pages ? t('pdfImport.progress', progress) : t('common.loading')}
            </Text>
            <Button kind="tinted" label={t('common.cancel')} onPress={cancel} />
          </>
        ) : (
          <>
            <Button icon="folder-open-outline" label={t('bring.choose')} onPress={chooseFiles} />
            <Text variant="meta" tone="quiet" style={styles.text}>
              {t('bring.limits', { pages: MAX_PAGES, size: LIMIT.megabytes })}
            </Text>
          </>
        )}
      </Card>
      <TextField
        multiline
        label={t('bring.paste')}
        placeholder={t('bring.pasteHint')}
        autoCorrect={false}
        value={text}
        onChangeText={typed => {
          setText(typed);
          onType(typed.trim() !== '');
        }}
        style={styles.pasted}
      />
      <Button
        kind="tinted"
        label={t('bring.readText')}
        disabled={!!progress || text.trim() === ''}
        onPress={() => attempt(() => read({ text }, ''))}
      />
      <Text variant="meta" tone="quiet">
        {t('bring.linkedIn')}
      </Text>
      {page}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  file: { gap: 12, paddingVertical: space.lg },
  centred: { alignItems: 'center', gap: space.sm },
  text: { textAlign: 'center' },
  pasted: { maxHeight: 220 },
});
