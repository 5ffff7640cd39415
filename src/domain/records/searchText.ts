import { labelOf, listFields } from '../fields';
import { plainText } from '../richText';
import { fold } from '../text';
import type { Kind, Records } from './kinds';

const SEARCHED: { [K in Kind]?: (record: Records[K]) => string[] } = {
  applications: ({ company, role }) => [company, role],
  templates: ({ name, body }) => [name, plainText(body), ...listFields(body).map(labelOf)],
};

export function searchText<K extends Kind>(kind: K, record: Records[K]): string {
  return fold(SEARCHED[kind]?.(record).join('\n') ?? '');
}
