import { omit } from 'es-toolkit/object';
import type { Content } from '../records/kinds';
import { isBlank, type RichText } from '../richText/richText';
import { fold } from '../text';

/** An entry that has no place in a résumé yet. */
export type NewEntry = Omit<Content<'entries'>, 'id' | 'resumeId' | 'order'>;

/** Whether a field of a résumé or an entry holds anything that the user entered. */
export function isFilled(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() !== '';
  if (typeof value !== 'object' || value === null) return !!value;
  return 'type' in value ? !isBlank(value as RichText) : Object.values(value).some(isFilled);
}

/** The fields of an entry that are no content by themselves. */
const SETTINGS = [
  'id',
  'resumeId',
  'section',
  'order',
  'hidden',
  'newPage',
  'current',
  'endExpected',
] as const;

export const isEmptyEntry = (entry: Content<'entries'>) => !isFilled(omit(entry, SETTINGS));

export function toggled<T>(list: readonly T[] | undefined, item: T): T[] {
  return list?.includes(item) ? list.filter(other => other !== item) : [...(list ?? []), item];
}

/** Skills whose groups have the same key print as one group. */
export const groupKey = (group = '') => fold(group).trim().replace(/\s+/g, ' ');
