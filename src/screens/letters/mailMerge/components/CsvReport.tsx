import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../../components/controls/ChipField';
import { Notice } from '../../../../components/feedback/Notice';
import { Text } from '../../../../components/layout/Text';
import { ENCODINGS, type Encoding } from '../../../../importers/sheets/decode';
import type { CsvTable } from '../../../../importers/sheets/table';
import { repeatedHeaders } from '../../../../domain/letters/mailMerge';
import { describeError } from '../../../../i18n/describeError';
import type { CsvFile } from '../useCsvFile';

function TableNotes({ name, table }: { name: string; table: CsvTable }) {
  const { t } = useTranslation();
  const { headers, rows, skipped, headerLine } = table;
  const repeated = repeatedHeaders(headers);
  return (
    <>
      <Text variant="label">{t('merge.rows', { name, count: rows.length })}</Text>
      {headerLine !== undefined && <Notice message={t('merge.headerLine', { line: headerLine })} />}
      {skipped.length > 0 && (
        <Notice
          kind="warning"
          message={t('merge.skipped', {
            count: skipped.length,
            lines: skipped.map(({ line }) => line).join(', '),
            columns: headers.length,
          })}
        />
      )}
      {repeated.length > 0 && (
        <Notice kind="warning" message={t('merge.repeated', { names: repeated.join(', ') })} />
      )}
    </>
  );
}

/** What reading the file found, and the choice of encoding where it needs one. */
export function CsvReport({ csv }: { csv: CsvFile }) {
  const { t } = useTranslation();
  const encodings = (Object.keys(ENCODINGS) as Encoding[]).map(value => ({
    value,
    label: t(`merge.encoding.${value}`),
  }));
  return (
    <>
      {csv.error ? <Notice kind="error" message={describeError(csv.error)} /> : null}
      {csv.needsEncoding && (
        <ChipField
          label={t('merge.encoding')}
          hint={t('merge.encodingHint')}
          options={encodings}
          value={csv.encoding}
          onChange={csv.setEncoding}
        />
      )}
      {csv.table && csv.file && <TableNotes name={csv.file.name} table={csv.table} />}
    </>
  );
}
