import { sql as raw } from 'kysely';
import { newId } from '../../domain/ids';
import { kindOf, type SectionId } from '../../domain/records/entry';
import { contentOf, type Content } from '../../domain/records/kinds';
import { groupKey, isEmptyEntry } from '../../domain/resume/content';
import {
  byOrder,
  moved,
  newestFirst,
  ORDER_GAP,
  orderAfter,
  placed,
  renumbered,
  type Placed,
} from '../../domain/resume/order';
import { comparable, newItems } from '../../domain/resume/typedList';
import type { Change } from '../change';
import { loadEdit, saveEdit, updateWithDraft } from '../drafts';
import { parseRecord, type Sql } from '../records';

type EntryContent = Content<'entries'>;

/** An entry as its editor shows it. */
export interface EditedEntry {
  value: EntryContent;
  /** What prints and syncs; absent while the entry has never been valid. */
  saved?: EntryContent;
  /** Whether `value` has a wrong or half-typed field. */
  unfinished: boolean;
  typing?: readonly string[];
}

/** A résumé's live entries of all sections, in order, hidden ones included. */
export async function resumeEntries(sql: Sql, resumeId: string): Promise<EntryContent[]> {
  const rows = await sql
    .selectFrom('entries')
    .select('data')
    .where('resumeId', '=', resumeId)
    .where('deleted', '=', 0)
    .execute();
  return rows.map(row => contentOf<'entries'>(parseRecord('entries', row))).sort(byOrder);
}

export const draftsOfEntries = (resumeId: string) =>
  raw<boolean>`kind = 'entries' AND data ->> 'resumeId' = ${resumeId}`;

export async function editedEntries(sql: Sql, resumeId: string): Promise<EditedEntry[]> {
  const entries = new Map<string, EditedEntry>();
  for (const saved of await resumeEntries(sql, resumeId))
    entries.set(saved.id, { value: saved, saved, unfinished: false });
  const drafts = await sql
    .selectFrom('drafts')
    .select('id')
    .where(draftsOfEntries(resumeId))
    .execute();
  for (const { id } of drafts) {
    const edit = await loadEdit(sql, 'entries', id);
    if (!edit) continue;
    const saved = entries.get(id)?.saved;
    entries.set(id, { value: edit.value, saved, unfinished: true, typing: edit.typing });
  }
  return [...entries.values()].sort((a, b) => byOrder(a.value, b.value));
}

export async function sectionEntries(sql: Sql, resumeId: string, section: SectionId) {
  const entries = await editedEntries(sql, resumeId);
  return entries.map(({ value }) => value).filter(entry => entry.section === section);
}

async function saveOrders(change: Change, orders: readonly Placed[]) {
  for (const { id, order } of orders) await updateWithDraft(change, 'entries', id, { order });
}

/** Moves an entry to position `to` of its section. Gives what undoes it. */
export async function moveEntry(
  change: Change,
  { id, resumeId, section }: EntryContent,
  to: number,
) {
  const entries = await sectionEntries(change.sql, resumeId, section);
  const from = entries.findIndex(entry => entry.id === id);
  const target = Math.max(0, Math.min(to, entries.length - 1));
  if (from >= 0 && from !== target)
    await saveOrders(change, placed(moved(entries, from, target), target));
  return (later: Change) => saveOrders(later, entries);
}

/** Puts a section's newest entry first. Gives what undoes it. */
export async function sortEntriesByDate(change: Change, resumeId: string, section: SectionId) {
  const entries = await sectionEntries(change.sql, resumeId, section);
  const sorted = newestFirst(entries);
  if (sorted.some((entry, index) => entry !== entries[index]))
    await saveOrders(change, renumbered(sorted));
  return (later: Change) => saveOrders(later, entries);
}

/** Adds copies after the entries that a résumé already has. Gives their ids. */
export async function copyEntries(
  change: Change,
  originals: readonly EditedEntry[],
  resumeId: string,
): Promise<string[]> {
  const existing = await editedEntries(change.sql, resumeId);
  const first = orderAfter(existing.map(({ value }) => value));
  const copies = originals.map(({ value, saved, ...marks }, index) => {
    const own = { id: newId(), resumeId, order: first + index * ORDER_GAP };
    return { value: { ...value, ...own }, shown: saved && { ...saved, ...own }, ...marks };
  });
  await change.save(
    'entries',
    copies.flatMap(({ shown }) => shown ?? []),
  );
  for (const copy of copies) if (copy.unfinished) await saveEdit(change, 'entries', copy);
  return copies.map(({ value }) => value.id);
}

const NAMED_ONCE = ['skill', 'language', 'interest'];

/** What makes two skills, languages or interests the same. Other entries can share a title. */
function repeatKey({ section, group, title }: EntryContent): string | undefined {
  if (!NAMED_ONCE.includes(kindOf(section)) || !title.trim()) return undefined;
  return [section, groupKey(group), comparable(title.trim())].join('\n');
}

/** Copies entries of another résumé into a section, but no skill or language that it has. Gives how many were skipped. */
export async function copyMissingEntries(
  change: Change,
  originals: readonly EditedEntry[],
  resumeId: string,
  section: SectionId,
): Promise<number> {
  const existing = await editedEntries(change.sql, resumeId);
  const known = new Set(existing.map(({ value }) => repeatKey(value)));
  const visible = ({ hidden, ...entry }: EntryContent) => ({ ...entry, section });
  const missing = originals
    .filter(({ value }) => {
      const key = repeatKey({ ...value, section });
      return key === undefined || (!known.has(key) && known.add(key));
    })
    .map(entry => ({
      ...entry,
      value: visible(entry.value),
      saved: entry.saved && visible(entry.saved),
    }));
  await copyEntries(change, missing, resumeId);
  return originals.length - missing.length;
}

/** Puts a copy right after its original. */
export async function duplicateEntry(
  change: Change,
  { id, resumeId, section }: EntryContent,
): Promise<void> {
  const entries = await editedEntries(change.sql, resumeId);
  const siblings = entries.filter(({ value }) => value.section === section);
  const index = siblings.findIndex(({ value }) => value.id === id);
  const original = siblings[index];
  if (!original) return;
  const [copyId = ''] = await copyEntries(change, [original], resumeId);
  await moveEntry(change, { ...original.value, id: copyId }, index + 1);
}

/** An entry whose form is left with nothing in it goes without a question. */
export async function discardIfEmpty(change: Change, id: string): Promise<void> {
  const edit = await loadEdit(change.sql, 'entries', id);
  if (edit && isEmptyEntry(edit.value)) await change.remove('entries', id);
}

/** The order that puts a new entry last in its section. */
export async function nextOrder(sql: Sql, resumeId: string, section: SectionId): Promise<number> {
  return orderAfter(await sectionEntries(sql, resumeId, section));
}

export async function skillGroupNames(sql: Sql, resumeId: string): Promise<string[]> {
  const rows = await sql
    .selectFrom('entries')
    .select(raw<string | null>`trim(data ->> 'group')`.as('name'))
    .distinct()
    .where('resumeId', '=', resumeId)
    .where('deleted', '=', 0)
    .orderBy('name')
    .execute();
  return rows.flatMap(({ name }) => name || []);
}

/** Adds the skills that the group does not have yet to the end of the section. */
export async function addSkills(
  change: Change,
  resumeId: string,
  titles: readonly string[],
  group?: string,
  section: SectionId = 'skill',
): Promise<void> {
  const entries = await resumeEntries(change.sql, resumeId);
  const skills = entries.filter(entry => entry.section === section);
  const known = skills.filter(skill => groupKey(skill.group) === groupKey(group));
  const first = orderAfter(skills);
  await change.save(
    'entries',
    newItems(
      titles,
      known.map(({ title }) => title),
    ).map((title, index) => ({
      id: newId(),
      resumeId,
      section,
      order: first + index * ORDER_GAP,
      title,
      group,
      current: false,
    })),
  );
}
