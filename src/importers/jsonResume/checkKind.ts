import { isObject } from '../../documents/jsonResume/parts';
import { BACKUP_FORMAT } from '../../domain/backup/format';
import { TEMPLATE_FORMAT } from '../../domain/letters/templateFile';
import { truncate } from '../../domain/text';
import { UserError } from '../../domain/userError';
import { LISTS } from './readEntries';

export const MAX_ENTRIES = 5000;

const MAIN_KEYS = new Set(['basics', ...LISTS.map(([key]) => key)]);
/** Settings files have these too, so they are no evidence either way. */
const NEUTRAL_KEYS = new Set(['$schema', 'meta', 'language', 'lang', 'locale']);
/** Build tools list their `projects` and `references`, and translation tools their `languages` and `texts`. */
const WEAK_KEYS = new Set(['projects', 'references', 'languages', 'texts', 'courses', 'listItems']);
const KEYS_NAMED = 4;

/** Refuses a file of another kind, by what it is or else by what it holds. */
export function checkKind(file: unknown): asserts file is Record<string, unknown> {
  if (!isObject(file)) throw new UserError('error.notJsonResume');
  if (file.format === BACKUP_FORMAT) throw new UserError('error.jsonResumeIsBackup');
  if (file.format === TEMPLATE_FORMAT) throw new UserError('error.jsonResumeIsTemplate');
  const keys = Object.keys(file);
  const main = keys.filter(key => MAIN_KEYS.has(key));
  const foreign = keys.filter(key => !MAIN_KEYS.has(key) && !NEUTRAL_KEYS.has(key));
  if (foreign.length > 0 && main.every(key => WEAK_KEYS.has(key))) {
    const named = foreign.slice(0, KEYS_NAMED).map(key => truncate(key, 30));
    throw new UserError('error.jsonResumeOtherKind', { keys: named.join(', ') });
  }
  if (main.length === 0 && !('meta' in file)) throw new UserError('error.notJsonResume');
  const count = LISTS.flatMap(([key]) => file[key]).reduce<number>(
    (sum, item) =>
      sum +
      (isObject(item) && Array.isArray(item.keywords) ? item.keywords.length || 1 : Number(!!item)),
    0,
  );
  if (count > MAX_ENTRIES) throw new UserError('error.jsonResumeTooLong', { limit: MAX_ENTRIES });
}
