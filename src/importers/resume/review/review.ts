import { dequal } from 'dequal';
import { levelName } from '../../../documents/resume/sectionOutline';
import { WORDING } from '../../../documents/resume/wording';
import { isBefore } from '../../../domain/dates/calendarDate';
import type { Language } from '../../../domain/language';
import { MAX_TITLE_LENGTH } from '../../../domain/records/resume';
import type { NewEntry } from '../../../domain/resume/content';
import type { RichNode } from '../../../domain/richText/richText';
import { clean, truncate } from '../../../domain/text';
import type { ImportedResume, Leftover, Remark } from '../importedResume';

/** An entry under a key that outlasts moves. Remarks and leftovers name entries by it. */
export interface Item {
  key: number;
  entry: NewEntry;
}

export interface Doubt extends Remark {
  /** The position of the reading that the résumé holds. */
  chosen: number;
  /** Whether the person has chosen or confirmed it. */
  settled: boolean;
}

export interface Unplaced extends Leftover {
  /** Its formatting, where it was taken out of a description. */
  blocks?: RichNode[];
}

/** A résumé between reading and storing. Every operation gives a new one, so Undo keeps the old. */
export interface Review {
  resume: ImportedResume['resume'] & { language: Language };
  items: Item[];
  doubts: Doubt[];
  unplaced: Unplaced[];
  nextKey: number;
}

export function startReview(imported: ImportedResume, language: Language): Review {
  const { resume, entries, remarks, leftovers } = imported;
  return {
    resume: { ...resume, language: resume.language ?? language },
    items: entries.map((entry, key) => ({ key, entry })),
    doubts: remarks.map(remark => ({ ...remark, chosen: 0, settled: false })),
    unplaced: leftovers,
    nextKey: entries.length,
  };
}

export const entryAt = ({ items }: Review, key: number | undefined) =>
  items.find(item => item.key === key)?.entry;

/**
 * Applies a change. A reading overwrites its fields, so a doubt is withdrawn once anything else has
 * changed them: it could no longer be answered without losing words.
 */
export function changed(review: Review, change: Partial<Review>, answered?: Doubt): Review {
  const next = { ...review, ...change };
  const byKey = ({ items }: Review) => new Map(items.map(({ key, entry }) => [key, entry]));
  const [before, after] = [byKey(review), byKey(next)];
  const doubts = next.doubts.flatMap(doubt => {
    if (doubt === answered) return doubt;
    const fields = ['section', ...doubt.readings.flatMap(({ values }) => Object.keys(values))];
    const same = (a: object = {}, b: object = {}) =>
      fields.every(name => dequal(Reflect.get(a, name), Reflect.get(b, name)));
    if (doubt.entries.length === 0)
      return same(review.resume.personal, next.resume.personal) ? doubt : [];
    const entries = doubt.entries.filter(key => same(before.get(key), after.get(key)));
    if (entries.length === doubt.entries.length) return doubt;
    return entries.length > 0 ? { ...doubt, entries } : [];
  });
  return { ...next, doubts };
}

export const withResume = (review: Review, fields: Partial<Review['resume']>) =>
  changed(review, { resume: { ...review.resume, ...fields } });

export function editedItems(
  { items }: Review,
  keys: readonly number[],
  edit: (entry: NewEntry) => NewEntry,
): Item[] {
  const chosen = new Set(keys);
  return items.map(item => (chosen.has(item.key) ? { ...item, entry: edit(item.entry) } : item));
}

export function chooseReading(review: Review, doubt: Doubt, chosen: number): Review {
  const { resume, doubts } = review;
  const values = doubt.readings[chosen]?.values;
  const answered = { ...doubt, chosen, settled: true };
  const change =
    doubt.entries.length === 0
      ? { resume: { ...resume, personal: { ...resume.personal, ...values } } }
      : { items: editedItems(review, doubt.entries, entry => ({ ...entry, ...values })) };
  const updated = doubts.map(other => (other === doubt ? answered : other));
  return changed(review, { ...change, doubts: updated }, answered);
}

export const endsBeforeStart = ({ startDate, endDate, current }: NewEntry) =>
  !current && !!startDate && !!endDate && isBefore(endDate, startDate);

/** A word that the level prints anyway is not kept twice, so that it follows later edits of the level. */
function withoutSameWord(entry: NewEntry, language: Language): NewEntry {
  const { levelText, ...rest } = entry;
  return levelText === levelName(rest, WORDING[language]) ? rest : entry;
}

/** The résumé and entries to store. */
export function reviewed({ resume, items }: Review): Pick<ImportedResume, 'resume' | 'entries'> {
  const { fullName, headline } = resume.personal;
  return {
    resume: {
      ...resume,
      title: truncate(clean(fullName || headline), MAX_TITLE_LENGTH),
      targetPosition: headline,
    },
    entries: items.map(({ entry }) => withoutSameWord(entry, resume.language)),
  };
}
