import type { SectionId } from '../../domain/records/entry';
import { endOf } from '../../domain/resume/arrangeLines';
import { descriptionLines, storedLines, type Line } from '../../domain/resume/descriptionLines';
import { sectionsOf, withOrder, withoutSection } from '../../domain/resume/sections';
import type { Change } from '../change';
import { loadEdit, removeWithUndo, updateWithDraft } from '../drafts';
import { nextOrder, sectionEntries } from './entries';

/** Puts an entry last in another section, with all its fields. Gives what undoes it. */
export async function moveToSection(change: Change, id: string, section: SectionId) {
  const entry = (await loadEdit(change.sql, 'entries', id))?.value;
  if (entry) {
    const order = await nextOrder(change.sql, entry.resumeId, section);
    await updateWithDraft(change, 'entries', id, { section, order });
  }
  return async (later: Change) => {
    if (entry)
      await updateWithDraft(later, 'entries', id, { section: entry.section, order: entry.order });
  };
}

/** Deletes an added section with its entries. Gives what brings both back. */
export async function removeSection(change: Change, resumeId: string, section: SectionId) {
  const restores: ((later: Change) => Promise<void>)[] = [];
  for (const { id } of await sectionEntries(change.sql, resumeId, section))
    restores.push(await removeWithUndo(change, 'entries', id));
  const before = (await loadEdit(change.sql, 'resumes', resumeId))?.value;
  if (before) await updateWithDraft(change, 'resumes', resumeId, withoutSection(before, section));
  return async (later: Change) => {
    for (const restore of restores) await restore(later);
    const now = (await loadEdit(later.sql, 'resumes', resumeId))?.value;
    const settings = before?.addedSections?.[section];
    if (!before || !now || !settings) return;
    const position = sectionsOf(before).findIndex(({ id }) => id === section);
    const order = sectionsOf(now).flatMap(({ id }) => (id === section ? [] : [id]));
    order.splice(position, 0, section);
    const addedSections = { ...now.addedSections, [section]: settings };
    await updateWithDraft(later, 'resumes', resumeId, withOrder({ ...now, addedSections }, order));
  };
}

async function editLines(change: Change, id: string, edit: (lines: Line[]) => Line[]) {
  const entry = (await loadEdit(change.sql, 'entries', id))?.value;
  if (!entry) return [];
  const lines = descriptionLines(entry);
  const removed = edit(lines);
  await updateWithDraft(change, 'entries', id, storedLines(lines));
  return removed;
}

/** Deletes a bullet with those under it. Gives what puts them back into the description as it is by then. */
export async function removeBullet(change: Change, id: string, index: number) {
  const removed = await editLines(change, id, lines =>
    lines.splice(index, endOf(lines, index) - index),
  );
  return (later: Change) => editLines(later, id, lines => lines.splice(index, 0, ...removed));
}
