import { partition } from 'es-toolkit/array';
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
import { labelOf } from '../../../../domain/letters/fields';
import { unmatchedFields, type TableRow } from '../../../../domain/letters/mailMerge';
import { withSource } from '../../../../domain/letters/mergeChoices';
import type { Template } from '../../../../domain/records/letter';
import { describeError } from '../../../../i18n/describeError';
import { radius } from '../../../../theme';
import { PagePreview, type PagePreviewHandle } from '../../../shared/PagePreview';
import { useMerge } from '../useMerge';
import type { MergeChoices } from '../useMergeChoices';
import { EncodingChoice } from './EncodingChoice';
import { MappingList } from './MappingList';
import { RecipientList } from './RecipientList';
import { RowPreview } from './RowPreview';
import { TableReport } from './TableReport';

const PREVIEW_ROWS = 3;

type Props = { template: Template; choices: MergeChoices; onChangeTemplate: () => void };

export function MergeJob({ template, choices, onChangeTemplate }: Props) {
  const { t } = useTranslation();
  const merge = useMerge(template, choices);
  const { fields, reading, mapping, recipients, ticked, documentOf } = merge;
  const { table, error } = reading;
  const { file, leftOut, change } = choices;
  const [previewed, setPreviewed] = useState<TableRow>();
  const preview = useRef<PagePreviewHandle>(null);
  const [job, setJob] = useState<AbortController>();
  const [progress, setProgress] = useState(0);
  useEffect(() => () => job?.abort(), [job]);

  // A tick further down must not lay the preview out again.
  const firstCells = JSON.stringify(ticked.slice(0, PREVIEW_ROWS).map(({ cells }) => ({ cells })));
  const firstRows = useMemo(() => {
    const rows = JSON.parse(firstCells) as Pick<TableRow, 'cells'>[];
    return rows.length > 0 ? documentOf(rows) : undefined;
  }, [documentOf, firstCells]);

  async function exportTicked() {
    const names = unmatchedFields(fields, mapping).map(labelOf).join(', ');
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
        document: documentOf(ticked),
        signal: controller.signal,
        onProgress: setProgress,
      });
    } finally {
      setJob(current => (current === controller ? undefined : current));
    }
  }

  const [doubtful, others] = partition(recipients, ({ doubts }) => doubts.length > 0);
  const toCheck = doubtful.filter(({ key }) => !leftOut.has(key)).length;
  const list = {
    leftOut,
    onChange: (keys: typeof leftOut) => change({ leftOut: keys }),
    onPreview: setPreviewed,
  };

  const footer = job ? (
    <>
      <ProgressBar label={t('merge.progress')} fraction={progress} />
      <Button kind="tinted" label={t('common.cancel')} onPress={() => setJob(undefined)} />
    </>
  ) : (
    recipients.length > 0 && (
      <>
        <Text
          aria-live="polite"
          variant="meta"
          tone={toCheck > 0 ? 'error' : 'quiet'}
          style={styles.summary}
        >
          {t(toCheck > 0 ? 'merge.tickedToCheck' : 'merge.ticked', {
            ticked: ticked.length,
            total: recipients.length,
            toCheck,
          })}
        </Text>
        <Button
          icon="download-outline"
          label={t('common.exportPdf')}
          disabled={!firstRows}
          onPress={() => void exportTicked().catch(showError)}
        />
      </>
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
        kind={table ? 'tinted' : 'filled'}
        icon="folder-open-outline"
        label={t('merge.chooseFile')}
        disabled={!!job || !merge.ready}
        onPress={choices.chooseFile}
      />
      {!table && !reading.encodings && <Text tone="quiet">{t('merge.fileHint')}</Text>}
      {error ? <Notice kind="error" message={describeError(error)} /> : null}
      <EncodingChoice reading={reading} onChange={encoding => change({ encoding })} />
      {table && file && (
        <TableReport name={file.name} table={table} onHeader={header => change({ header })} />
      )}
      {table && fields.length > 0 && (
        <MappingList
          merge={merge}
          table={table}
          onChange={(field, source) =>
            change({ sources: withSource(choices.sources, field, source, table.header.cells) })
          }
        />
      )}
      <RecipientList title={t('merge.doubtful')} recipients={doubtful} {...list} />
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
      <RecipientList
        title={t(doubtful.length > 0 ? 'merge.otherRecipients' : 'merge.recipients')}
        recipients={others}
        {...list}
      />
      {previewed && (
        <RowPreview
          row={previewed}
          documentOf={documentOf}
          onGone={() => setPreviewed(undefined)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  summary: { textAlign: 'center' },
  preview: { height: 520, borderRadius: radius.card, overflow: 'hidden' },
});
