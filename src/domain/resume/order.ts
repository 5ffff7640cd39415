import { kindOf, type Entry } from '../records/entry';

export type Placed = Pick<Entry, 'id' | 'order'>;
type Dated = Pick<Entry, 'startDate' | 'endDate' | 'current' | 'section'>;

/** The room left between neighbours, so that a move usually writes one entry. */
export const ORDER_GAP = 1024;

const compare = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

export function byOrder(a: Placed, b: Placed): number {
  return a.order - b.order || compare(a.id, b.id);
}

export function moved<T>(items: readonly T[], from: number, to: number): T[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

export function orderAfter(entries: readonly Placed[]): number {
  return entries.reduce((last, { order }) => Math.max(last, order), 0) + ORDER_GAP;
}

/** Spreads the entries out in this sequence; gives only those whose order changes. */
export function renumbered(sequence: readonly Placed[]): Placed[] {
  return sequence.flatMap(({ id, order }, index) => {
    const spread = (index + 1) * ORDER_GAP;
    return spread === order ? [] : [{ id, order: spread }];
  });
}

/** The orders that put the entry at `index` between its neighbours in a sequence that is otherwise sorted. */
export function placed(sequence: readonly Placed[], index: number): Placed[] {
  const entry = sequence[index];
  if (!entry) return [];
  const after = sequence[index + 1]?.order;
  const low = sequence[index - 1]?.order ?? (after ?? ORDER_GAP) - 2 * ORDER_GAP;
  const high = after ?? low + 2 * ORDER_GAP;
  const order = Math.floor((low + high) / 2);
  return low < order && Number.isSafeInteger(order)
    ? [{ id: entry.id, order }]
    : renumbered(sequence);
}

function recency({ section, startDate = '', endDate = '', current }: Dated): string {
  // A certificate's end is its expiry, which says nothing of how recent it is.
  if (kindOf(section) === 'certification') return startDate || endDate;
  return `${current ? '9999' : endDate || startDate} ${startDate}`;
}

/** Current entries first, then by their end and their start; undated ones last, in the order they had. */
export function newestFirst<T extends Dated & Placed>(entries: readonly T[]): T[] {
  return [...entries].sort((a, b) => compare(recency(b), recency(a)) || byOrder(a, b));
}
