import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Field } from '../../components/controls/Field';
import { IconButton } from '../../components/controls/IconButton';
import { DraftFallback } from '../../components/feedback/LoadState';
import { Notice } from '../../components/feedback/Notice';
import { showMenu } from '../../components/overlays/prompts';
import type { RowProps } from '../../components/controls/Row';
import { Screen } from '../../components/layout/Screen';
import { useIsSplit } from '../../components/layout/useIsSplit';
import { useAction } from '../../hooks/useAction';
import { inlineImages } from '../../db/images';
import { documentTitle } from '../../documents/resume/resumeDocument';
import { fileName } from '../../domain/fileName';
import { isJapaneseForm } from '../../domain/resume/format';
import type { ScreenProps } from '../../navigation/types';
import { useSetting } from '../../redux/settings';
import { shareFile, shareWritten } from '../../services/files/files';
import { space, useColors } from '../../theme';
import { OutputButtons } from '../shared/OutputButtons';
import type { PagePreviewHandle } from '../shared/PagePreview';
import { ResumePages } from './components/ResumePages';
import { ThemeChips } from './components/ThemeChips';
import { DesignSheet } from './design/DesignSheet';
import { usePrintedResume } from './usePrintedResume';

export default function ResumePreviewScreen({ route, navigation }: ScreenProps<'ResumePreview'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const colors = useColors();
  const run = useAction();
  const language = useSetting('uiLanguage');
  const wide = useIsSplit();
  const { printed, unfinished, update, state } = usePrintedResume(id);
  const pages = useRef<PagePreviewHandle>(null);
  const [setupWanted, setSetupWanted] = useState(false);
  if (!printed)
    return (
      <Screen wide title={t('common.preview')}>
        <DraftFallback draft={state} />
      </Screen>
    );

  const { resume, entries } = printed;
  const designable = !isJapaneseForm(resume.format);
  const setupOpen = setupWanted && designable;
  const exportJson = () =>
    run(async database => {
      const { exportJsonResume } = await import('../../documents/jsonResume/exportJsonResume');
      await shareFile({
        name: fileName(documentTitle(resume, language), 'json'),
        type: 'application/json',
        text: exportJsonResume(await inlineImages(database, 'resumes', resume), entries, language),
      });
    });
  const exportWord = () =>
    run(async database => {
      const { resumeDocx, DOCX_TYPE } = await import('../../documents/word/resumeDocx');
      const bytes = resumeDocx(await inlineImages(database, 'resumes', resume), entries, language);
      const name = fileName(documentTitle(resume, language), 'docx');
      await shareWritten({ name, type: DOCX_TYPE }, write => write(bytes));
    });
  const formats: RowProps[] = [
    {
      icon: 'create-outline',
      label: t('word.export'),
      detail: t('word.exportHint'),
      onPress: exportWord,
    },
    {
      icon: 'document-text-outline',
      label: t('resumeText.title'),
      detail: t('resumeText.hint'),
      onPress: () => navigation.navigate('ResumeText', { id }),
    },
    {
      icon: 'code-slash-outline',
      label: t('jsonResume.export'),
      detail: t('jsonResume.exportHint'),
      onPress: exportJson,
    },
  ];

  const chips = <ThemeChips {...printed} plain={!wide && setupOpen} onChange={update} />;
  const setup = <DesignSheet resume={resume} update={update} />;
  const warning = unfinished && <Notice kind="warning" message={t('resumePreview.unfinished')} />;
  const buttons = <OutputButtons pages={pages} />;
  const designButton = designable && (
    <IconButton
      icon={setupOpen ? 'color-palette' : 'color-palette-outline'}
      color={setupOpen ? colors.brandText : undefined}
      label={t('design.title')}
      onPress={() => setSetupWanted(!setupOpen)}
    />
  );
  const actions = (
    <>
      {wide ? buttons : designButton}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('resumePreview.otherFormats')}
        onPress={() => showMenu(t('resumePreview.otherFormats'), formats)}
      />
    </>
  );

  return (
    <Screen
      wide
      title={resume.title.trim() || t('common.untitled')}
      actions={actions}
      footer={!wide && buttons}
    >
      <View style={[styles.fill, wide && styles.beside]}>
        {wide ? (
          <ScrollView style={styles.side} contentContainerStyle={styles.panel}>
            {warning}
            <Field label={t('theme.label')}>{chips}</Field>
            {setup}
          </ScrollView>
        ) : (
          <View style={styles.above}>
            {chips}
            {warning}
          </View>
        )}
        <ResumePages ref={pages} resume={resume} entries={entries} />
        {!wide && setupOpen && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={[styles.drawer, { backgroundColor: colors.card, borderColor: colors.hairline }]}
            contentContainerStyle={styles.panel}
          >
            {setup}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  side: { width: 380, flexGrow: 0 },
  above: { paddingHorizontal: space.md, paddingBottom: space.sm, gap: space.sm },
  drawer: { flexGrow: 0, maxHeight: '50%', borderTopWidth: 1 },
  panel: { padding: space.md, gap: space.md },
});
