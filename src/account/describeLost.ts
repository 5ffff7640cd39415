import { t } from 'i18next';
import type { LostChange } from '../domain/sync/lostChanges';
import { truncate } from '../domain/text';

const MAX_LISTED = 10;
const TEXT_LENGTH = 80;

/** A line for each change that gave way in a conflict, with what had been typed. Only the `whole` list is never cut. */
export function describeLost(changes: readonly LostChange[], { whole = false } = {}): string {
  const lines = (whole ? changes : changes.slice(0, MAX_LISTED)).map(({ name, texts }) =>
    t(texts.length > 0 ? 'account.lostTexts' : 'account.lostChange', {
      name: name || t('common.untitled'),
      texts: texts.map(text => (whole ? text : truncate(text, TEXT_LENGTH))).join(' · '),
    }),
  );
  const others = changes.length - lines.length;
  return [...lines, ...(others > 0 ? [t('account.lostMore', { total: others })] : [])].join('\n');
}
