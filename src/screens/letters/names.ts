import { t } from 'i18next';
import type { Conflict } from '../../domain/records/common';
import type { Letter } from '../../domain/records/letter';
import { MAX_TITLE_LENGTH } from '../../domain/records/resume';
import { truncate } from '../../domain/text';
import { standardCategory } from '../../domain/letters/templateCategory';

/** A letter's or template's name as it is shown. A conflict copy says so, and which text it holds. */
export function shownName(title: string, conflictField?: string | null): string {
  const name = title.trim() || t('common.untitled');
  if (!conflictField) return name;
  const field = conflictField as Conflict['field'];
  return t('common.conflictCopy', {
    name: field === 'body' ? name : t(`letters.copyOf.${field}`, { name, defaultValue: name }),
  });
}

export const copyName = (name: string) => truncate(t('common.copyOf', { name }), MAX_TITLE_LENGTH);

/** A title also names the PDF, and an employer has no use for a note such as "(career starter)". */
export function letterTitle(
  { name, category }: { name: string; category: string },
  about?: string,
): string {
  const isCover = standardCategory(category) === 'coverLetter';
  const title = (isCover && name.replace(/[(（][^()（）]*[)）]$/, '').trim()) || name;
  return about ? `${title} – ${about}` : title;
}

/** A letter's title without the name that `letterTitle` added from its form. */
export function titleWithoutAnswer({ title, filling }: Pick<Letter, 'title' | 'filling'>): string {
  const suffix = filling?.answers
    .map(({ value }) => ` – ${value}`)
    .find(end => title.endsWith(end));
  return suffix ? title.slice(0, -suffix.length) : title;
}

const NAMED = 6;

/** The first few of many names, for a message. */
export function someOf(names: readonly string[]): string {
  return names.slice(0, NAMED).join(', ') + (names.length > NAMED ? ', …' : '');
}
