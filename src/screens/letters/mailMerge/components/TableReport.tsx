import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { Notice } from '../../../../components/feedback/Notice';
import { Batches } from '../../../../components/layout/Batches';
import { Text } from '../../../../components/layout/Text';
import { choose } from '../../../../components/overlays/prompts';
import { repeatedHeaders, type Table, type TableRow } from '../../../../domain/letters/mailMerge';
import { useColors } from '../../../../theme';
import { rowText } from '../rowText';

const LINES_NAMED = 5;

function Unused({ message, rows }: { message: string; rows: TableRow[] }) {
  const { t } = useTranslation();
  const ink = { color: useColors().status.interview.text };
  if (rows.length === 0) return null;
  return (
    <Notice kind="warning" message={message}>
      <Batches items={rows} size={LINES_NAMED} step={50}>
        {shown =>
          shown.map(row => (
            <Text key={row.line} variant="meta" style={ink}>
              {`${t('merge.line', { line: row.line })} · ${rowText(row)}`}
            </Text>
          ))
        }
      </Batches>
    </Notice>
  );
}

type Props = { name: string; table: Table; onHeader: (cells: string[]) => void };

/** What was read from the file, what was not, and the choice of its header line. */
export function TableReport({ name, table, onHeader }: Props) {
  const { t } = useTranslation();
  const { header, rows, skipped, above, possibleHeaders } = table;
  const repeated = repeatedHeaders(header.cells);
  const columns = header.cells.length;

  async function chooseHeader() {
    const cells = await choose(
      t('merge.header'),
      possibleHeaders.map(row => ({
        value: row.cells,
        label: t('merge.line', { line: row.line }),
        detail: rowText(row),
        selected: row.line === header.line,
      })),
    );
    if (cells) onHeader(cells);
  }

  return (
    <>
      <RowGroup title={t('merge.rows', { name, count: rows.length })}>
        <Row
          chevron
          icon="grid-outline"
          label={t('merge.header')}
          detail={`${t('merge.line', { line: header.line })} · ${rowText(header)}`}
          onPress={() => void chooseHeader()}
        />
      </RowGroup>
      <Unused rows={above} message={t('merge.headerLine', { line: header.line })} />
      <Unused
        rows={skipped}
        message={
          skipped.length > LINES_NAMED
            ? t('merge.skippedMany', { total: skipped.length, columns })
            : t('merge.skipped', {
                count: skipped.length,
                lines: skipped.map(({ line }) => line).join(', '),
                columns,
              })
        }
      />
      {repeated.length > 0 && (
        <Notice
          kind="warning"
          message={t('merge.repeated', { names: repeated.slice(0, LINES_NAMED).join(', ') })}
        />
      )}
    </>
  );
}
