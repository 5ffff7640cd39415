import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../../components/controls/Row';
import type { Table } from '../../../../domain/letters/mailMerge';
import { namedParts } from '../../../../domain/letters/mergeChoices';
import type { Merge } from '../useMerge';
import { ColumnsSheet } from './ColumnsSheet';

export function ExportOptions({ merge, table }: { merge: Merge; table: Table }) {
  const { t } = useTranslation();
  const { setup, fileParts, fileNamesOf, ticked } = merge;
  const [naming, setNaming] = useState(false);
  const [name] = fileNamesOf(ticked.slice(0, 1));
  return (
    <>
      <RowGroup title={t('merge.output')}>
        <Row
          icon="print-outline"
          label={t('merge.twoSided')}
          detail={t('merge.twoSidedHint')}
          checked={!!setup.twoSided}
          onPress={() => setup.change({ twoSided: !setup.twoSided })}
        />
        <Row
          chevron
          icon="documents-outline"
          label={t('merge.fileNames')}
          detail={t('merge.fileNamesHint', { name })}
          onPress={() => setNaming(true)}
        />
      </RowGroup>
      {naming && (
        <ColumnsSheet
          title={t('merge.fileNames')}
          makes="fileName"
          table={table}
          parts={fileParts}
          onChange={parts => setup.change({ fileNames: namedParts(parts, table.header.cells) })}
          onGone={() => setNaming(false)}
        />
      )}
    </>
  );
}
