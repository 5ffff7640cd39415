import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Field } from '../../components/controls/Field';
import { IconButton } from '../../components/controls/IconButton';
import { DraftFallback } from '../../components/feedback/LoadState';
import { Notice } from '../../components/feedback/Notice';
import { showMenu } from '../../components/overlays/prompts';
import { Row, RowGroup, type RowProps } from '../../components/controls/Row';
import { Screen } from '../../components/layout/Screen';
import { useIsSplit } from '../../components/layout/useIsSplit';
import { useAction } from '../../hooks/useAction';
import { inlineImages } from '../../db/images';
import { documentTitle } from '../../documents/resume/resumeDocument';
import { fileName } from '../../domain/fileName';
import type { ScreenProps } from '../../navigation/types';
import { useSetting } from '../../redux/settings';
import { shareFile } from '../../services/files/files';
import { space, useColors } from '../../theme';
import { OutputButtons } from '../shared/OutputButtons';
import type { PagePreviewHandle } from '../shared/PagePreview';
import { PageSetup } from './components/PageSetup';
import { ResumePages } from './components/ResumePages';
import { ThemeChips } from './components/ThemeChips';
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
  const [setupOpen, setSetupOpen] = useState(false);
  if (!printed)
    return (
      <Screen wide title={t('common.preview')}>
        <DraftFallback draft={state} />
      </Screen>
    );

  const { resume, entries } = printed;
  const exportJson = () =>
    run(async database => {
      const { exportJsonResume } = await import('../../documents/jsonResume/exportJsonResume');
      await shareFile({
        name: fileName(documentTitle(resume, language), 'json'),
        type: 'application/json',
        text: exportJsonResume(await inlineImages(database, 'resumes', resume), entries, language),
      });
    });
  const formats: RowProps[] = [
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
  const setup = <PageSetup resume={resume} onChange={update} />;
  const warning = unfinished && <Notice kind="warning" message={t('resumePreview.unfinished')} />;
  const buttons = <OutputButtons pages={pages} />;
  const menus = (
    <>
      <IconButton
        icon={setupOpen ? 'options' : 'options-outline'}
        color={setupOpen ? colors.brandText : undefined}
        label={t('resumePreview.setup')}
        onPress={() => setSetupOpen(!setupOpen)}
      />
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
      actions={wide ? buttons : menus}
      footer={!wide && buttons}
    >
      <View style={[styles.fill, wide && styles.beside]}>
        {wide ? (
          <ScrollView style={styles.side} contentContainerStyle={styles.panel}>
            {warning}
            <Field label={t('theme.label')}>{chips}</Field>
            {setup}
            <RowGroup title={t('resumePreview.otherFormats')}>
              {formats.map(row => (
                <Row key={row.label} {...row} />
              ))}
            </RowGroup>
          </ScrollView>
        ) : (
          <View style={styles.above}>
            {chips}
            {warning}
          </View>
        )}
        <ResumePages ref={pages} resume={resume} entries={entries} />
        {!wide && setupOpen && (
          <ScrollView style={styles.drawer} contentContainerStyle={styles.panel}>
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
  side: { width: 360, flexGrow: 0 },
  above: { paddingHorizontal: space.md, paddingBottom: space.sm, gap: space.sm },
  drawer: { flexGrow: 0, maxHeight: '50%' },
  panel: { padding: space.md, gap: space.md },
});
