import type { Entry } from '../records/entry';

export type Period = Pick<Entry, 'startDate' | 'endDate' | 'current' | 'endExpected'>;

/** Whether the period runs to "Present". A course that is under way shows its expected end instead. */
export function isOpenEnded({ current, endDate, endExpected }: Period): boolean {
  return current && !(endExpected && endDate);
}
