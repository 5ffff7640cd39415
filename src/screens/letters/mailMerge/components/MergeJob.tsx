import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/controls/Button';
import { Notice } from '../../../../components/feedback/Notice';
import { showError } from '../../../../components/feedback/notices';
import { ProgressBar } from '../../../../components/feedback/ProgressBar';
import { confirm } from '../../../../components/overlays/prompts';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { FormScreen } from '../../../../components/layout/Screen';
import { Text } from '../../../../components/layout/Text';
import { commonValues } from '../../../../documents/letters/filledLetter';
import { letterDocument } from '../../../../documents/letters/letterDocument';
import { calendarDay } from '../../../../domain/dates/calendarDate';
import { fieldFiller, labelOf, listFields } from '../../../../domain/letters/fields';
import { rowValues, unmatchedFields, type Mapping } from '../../../../domain/letters/mailMerge';
import { pageOf, type Template } from '../../../../domain/records/letter';
import { useFillSources } from '../../../../redux/queries/letters';
import { radius } from '../../../../theme';
import { usePaper, useWriting } from '../../writing';
import { PagePreview, type PagePreviewHandle } from '../../../shared/PagePreview';
import { useCsvFile } from '../useCsvFile';
import { CsvReport } from './CsvReport';
import { MappingList } from './MappingList';

const PREVIEW_ROWS = 3;

export function MergeJob({
  template,
  onChangeTemplate,
}: {
  template: Template;
  onChangeTemplate: () => void;
}) {
  const { t } = useTranslation();
  const paper = usePaper(template);
  const fields = useMemo(() => listFields(template.body), [template]);
  const { language } = useWriting(template);
  const sources = useFillSources({});
  const personal = sources.data?.resume?.personal;
  const csv = useCsvFile(
    fields,
    commonValues(fields, { today: calendarDay(Date.now()), language, personal }, paper),
  );
  const rows = csv.table?.rows;
  const preview = useRef<PagePreviewHandle>(null);
  const [job, setJob] = useState<AbortController>();
  const [progress, setProgress] = useState(0);
  useEffect(() => () => job?.abort(), [job]);

  const documentOf = useMemo(() => {
    const fill = fieldFiller(template.body);
    return (list: string[][], mapping: Mapping) =>
      letterDocument({
        ...pageOf(template),
        title: template.name,
        language,
        paper,
        bodies: list.map(row => fill(rowValues(fields, mapping, row))),
      });
  }, [template, fields, paper, language]);

  const firstRows = useMemo(
    () => (rows?.length ? documentOf(rows.slice(0, PREVIEW_ROWS), csv.mapping) : undefined),
    [documentOf, rows, csv.mapping],
  );

  async function exportAll(list: string[][]) {
    const names = unmatchedFields(fields, csv.mapping).map(labelOf).join(', ');
    const question = {
      title: t('merge.confirmEmpty'),
      message: t('merge.confirmEmptyHint', { names }),
      confirmLabel: t('merge.leaveEmpty'),
    };
    if (names && !(await confirm(question))) return;
    const controller = new AbortController();
    setProgress(0);
    setJob(controller);
    try {
      await preview.current?.savePdf({
        document: documentOf(list, csv.mapping),
        signal: controller.signal,
        onProgress: setProgress,
      });
    } finally {
      setJob(current => (current === controller ? undefined : current));
    }
  }

  const footer = job ? (
    <>
      <ProgressBar label={t('merge.progress')} fraction={progress} />
      <Button kind="tinted" label={t('common.cancel')} onPress={() => setJob(undefined)} />
    </>
  ) : (
    rows &&
    firstRows && (
      <Button
        icon="download-outline"
        label={t('common.exportPdf')}
        onPress={() => void exportAll(rows).catch(showError)}
      />
    )
  );

  return (
    <FormScreen title={t('merge.title')} footer={footer}>
      <RowGroup>
        <Row
          icon="document-text-outline"
          label={template.name}
          detail={t('merge.changeTemplate')}
          onPress={onChangeTemplate}
        />
      </RowGroup>
      {fields.length === 0 && <Notice kind="warning" message={t('merge.noFields')} />}
      <Button
        kind={rows ? 'tinted' : 'filled'}
        icon="folder-open-outline"
        label={t('merge.chooseFile')}
        disabled={!!job || !(sources.data || sources.error)}
        onPress={csv.choose}
      />
      {!rows && <Text tone="quiet">{t('merge.fileHint')}</Text>}
      <CsvReport csv={csv} />
      {csv.table && fields.length > 0 && (
        <MappingList
          language={language}
          fields={fields}
          table={csv.table}
          mapping={csv.mapping}
          onChange={csv.setMapping}
        />
      )}
      {firstRows && (
        <>
          <Text role="heading" aria-level={2} variant="label" tone="quiet">
            {t('merge.preview')}
          </Text>
          <View style={styles.preview}>
            <PagePreview ref={preview} document={firstRows} />
          </View>
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { height: 520, borderRadius: radius.card, overflow: 'hidden' },
});
