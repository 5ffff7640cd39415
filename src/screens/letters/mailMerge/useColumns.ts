import { useTranslation } from 'react-i18next';
import type { Table } from '../../../domain/letters/mailMerge';
import { truncate } from '../../../domain/text';

const EXAMPLE_LENGTH = 60;

/** A table's columns as rows to choose from, each with its first value. */
export function useColumns({ header, rows }: Table) {
  const { t } = useTranslation();
  return header.cells.map((name, column) => ({
    column,
    label: name || t('merge.unnamedColumn', { number: column + 1 }),
    detail: truncate(
      rows.find(({ cells }) => cells[column])?.cells[column]?.replace(/\s+/g, ' ') ?? '',
      EXAMPLE_LENGTH,
    ),
  }));
}
