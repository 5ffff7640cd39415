import { dequal } from 'dequal';
import { conflictCopies } from '../domain/sync/merge';
import { rebase } from '../domain/sync/rebase';
import {
  contentOf,
  fieldErrors,
  type Content,
  type Kind,
  type Records,
} from '../domain/records/kinds';
import { asStored } from './asStored';
import type { Change } from './change';
import { keepCopies } from './mergeRecords';
import { findLive, findRecord, findRecords, parseDraft, type Edit, type Sql } from './records';

/** The record with any edits that were not valid yet on top. */
export async function loadEdit<K extends Kind>(
  sql: Sql,
  kind: K,
  id: string,
): Promise<Edit<K> | undefined> {
  const row = await sql
    .selectFrom('drafts')
    .selectAll()
    .where('kind', '=', kind)
    .where('id', '=', id)
    .executeTakeFirst();
  if (row) return parseDraft(row);
  const record = await findLive(sql, kind, id);
  const value = record && contentOf<K>(record);
  return value && { shown: value, value };
}

/** Drafts of records that were never valid, so that a list can still offer them. */
export async function unsavedDrafts<K extends Kind>(
  sql: Sql,
  kind: K,
): Promise<{ savedAt: string; value: Content<K> }[]> {
  const rows = await sql
    .selectFrom('drafts')
    .selectAll()
    .where('kind', '=', kind)
    .where('shown', 'is', null)
    .orderBy('savedAt', 'desc')
    .execute();
  return rows.map(row => ({ savedAt: row.savedAt, value: parseDraft<K>(row).value }));
}

const isValid = <K extends Kind>(kind: K, content: Content<K>) =>
  Object.keys(fieldErrors(kind, content)).length === 0;

/** Prose that arrived while the editor was open, and that its edits replace, becomes a conflict copy. */
async function keepReplaced<K extends Kind>(
  change: Change,
  kind: K,
  stored: Records[K],
  replaced: Content<K>,
) {
  const saved = await findRecord(change.sql, kind, stored.id);
  if (!saved) return;
  const { updatedAt, writer, seen, deleted } = stored;
  const loser = { ...replaced, updatedAt, writer, seen, deleted } as unknown as Records[K];
  await keepCopies(change, conflictCopies(kind, loser, saved));
}

/** Saves a valid edit as the record and keeps an invalid one as a draft. Returns whether it was valid. */
export async function saveEdit<K extends Kind>(
  change: Change,
  kind: K,
  edit: Edit<K>,
): Promise<boolean> {
  const { shown, value: edited } = asStored(edit);
  const { id } = edited;
  if (!isValid(kind, edited)) {
    const savedAt = new Date(change.author.now()).toISOString();
    const row = {
      kind,
      id,
      savedAt,
      shown: shown ? JSON.stringify(shown) : null,
      data: JSON.stringify(edited),
    };
    await change.sql.replaceInto('drafts').values(row).execute();
    change.topics.add('drafts');
    return false;
  }
  const found = await findRecords(change.sql, kind, [id]);
  const stored = found.get(id);
  if (stored && shown) {
    const current = contentOf<K>(stored);
    const rebased = rebase(shown, edited, current);
    // Two valid edits can be invalid together, such as a later start and an earlier end.
    const { value, replaced } =
      rebased.value === edited || isValid(kind, rebased.value)
        ? rebased
        : { value: edited, replaced: current };
    await change.saveOver(kind, [value], found);
    if (!dequal(value, replaced)) await keepReplaced(change, kind, stored, replaced);
  } else {
    await change.saveOver(kind, [edited], found);
  }
  const dropped = await change.sql
    .deleteFrom('drafts')
    .where('kind', '=', kind)
    .where('id', '=', id)
    .executeTakeFirst();
  if (dropped.numDeletedRows > 0) change.topics.add('drafts');
  return true;
}

/** Changes some fields of a record, and of its draft alike. */
export async function updateWithDraft<K extends Kind>(
  change: Change,
  kind: K,
  id: string,
  fields: Partial<Content<K>>,
): Promise<void> {
  const edit = await loadEdit(change.sql, kind, id);
  if (!edit) return;
  await change.update(kind, id, fields);
  if (edit.shown === edit.value) return;
  await saveEdit(change, kind, {
    shown: edit.shown && { ...edit.shown, ...fields },
    value: { ...edit.value, ...fields },
  });
}

/** Deletes a record. Gives what brings it back, with its draft. */
export async function removeWithUndo(change: Change, kind: Kind, id: string) {
  const edit = await loadEdit(change.sql, kind, id);
  await change.remove(kind, id);
  return async (later: Change) => {
    await later.restore(kind, id);
    if (edit) await saveEdit(later, kind, edit);
  };
}
