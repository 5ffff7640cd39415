import { labelOf, listFields } from '../letters/fields';
import { plainText } from '../richText/richText';
import { fold } from '../text';
import type { Kind, Records } from './kinds';

const SEARCHED: { [K in Kind]?: (record: Records[K]) => string[] } = {
  applications: ({ company, role }) => [company, role],
  letters: ({ title, body }) => [title, plainText(body)],
  templates: ({ name, body }) => [name, plainText(body), ...listFields(body).map(labelOf)],
};

export function searchText<K extends Kind>(kind: K, record: Records[K]): string {
  return fold(SEARCHED[kind]?.(record).join('\n') ?? '');
}

/** Far from the depth at which SQLite refuses a condition, should a whole text be pasted in. */
const MAX_WORDS = 50;

/** What a record's search text must all contain to match what the user typed. */
export function searchWords(typed: string): string[] {
  return [...new Set(fold(typed).match(/\S+/g))].slice(0, MAX_WORDS);
}
