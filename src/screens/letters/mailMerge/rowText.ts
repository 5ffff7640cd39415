import type { TableRow } from '../../../domain/letters/mailMerge';
import { joined, truncate } from '../../../domain/text';

const MAX_LENGTH = 80;

/** The start of a row, enough to know it by. */
export function rowText({ cells }: TableRow): string {
  const whole = joined(cells, ' · ');
  const start = truncate(whole, MAX_LENGTH);
  return start === whole ? whole : `${start}…`;
}
