import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { startDraft } from '../../../hooks/useDraft';
import { useUndoable, type Write } from '../../../hooks/useUndoable';
import type { Database } from '../../../db/database';
import { loadEdit, removeWithUndo, updateWithDraft } from '../../../db/drafts';
import {
  duplicateEntry,
  editedEntries,
  nextOrder,
  sortEntriesByDate,
} from '../../../db/repositories/entries';
import { removeSection } from '../../../db/repositories/sections';
import { kindOf, type SectionId } from '../../../domain/records/entry';
import { editErrors } from '../../../domain/records/finished';
import type { Content } from '../../../domain/records/kinds';
import { specOf } from '../../../domain/resume/sectionTable';
import type { Navigation } from '../../../navigation/types';
import { useResumeEditor } from './editorContext';

type Entry = Content<'entries'>;

export async function newEntryRoute({ sql }: Database, resumeId: string, section: SectionId) {
  const order = await nextOrder(sql, resumeId, section);
  const id = startDraft('entries', { resumeId, section, order, title: '', current: false });
  return { section, id, isNew: true, focus: specOf(section).fields[0]?.name };
}

/** Text that was left in "New skills" waits there again. */
async function newSkillsRoute(database: Database, resumeId: string, section: SectionId) {
  const entries = await editedEntries(database.sql, resumeId);
  const waiting = entries.find(({ value, saved }) => value.section === section && !saved);
  return { id: (waiting?.value ?? (await newEntryRoute(database, resumeId, section))).id };
}

export function useEntryActions() {
  const { t } = useTranslation();
  const run = useAction();
  const undoable = useUndoable();
  const navigation = useNavigation<Navigation>();
  const { resumeId } = useResumeEditor();
  return useMemo(() => {
    const write = (work: Write) => run(database => database.write(work));
    return {
      add: (section: SectionId) =>
        run(async database =>
          kindOf(section) === 'skill'
            ? navigation.navigate('SkillsForm', await newSkillsRoute(database, resumeId, section))
            : navigation.navigate('EntryForm', await newEntryRoute(database, resumeId, section)),
        ),
      /** Opens at the given field, else at the first one with an error. */
      open: ({ id, section }: Entry, focus?: string) =>
        run(async ({ sql }) => {
          const edit = await loadEdit(sql, 'entries', id);
          if (kindOf(section) === 'skill' && edit && !edit.shown)
            return navigation.navigate('SkillsForm', { id });
          const [wrong] = Object.keys(edit ? editErrors('entries', edit) : {});
          return navigation.navigate('EntryForm', { section, id, focus: focus ?? wrong });
        }),
      arrangeBullets: ({ id }: Entry) => run(() => navigation.navigate('BulletsForm', { id })),
      duplicate: (entry: Entry) => write(change => duplicateEntry(change, entry)),
      toggleHidden: ({ id, hidden }: Entry) =>
        write(change =>
          updateWithDraft(change, 'entries', id, { hidden: hidden ? undefined : true }),
        ),
      toggleNewPage: ({ id, newPage }: Entry) =>
        write(change =>
          updateWithDraft(change, 'entries', id, { newPage: newPage ? undefined : true }),
        ),
      remove: ({ id }: { id: string }) =>
        undoable(t('entry.deleted'), change => removeWithUndo(change, 'entries', id)),
      removeSection: (section: SectionId) =>
        undoable(t('sections.removed'), change => removeSection(change, resumeId, section)),
      sortByDate: (section: SectionId) =>
        undoable(t('resume.sorted'), change => sortEntriesByDate(change, resumeId, section)),
    };
  }, [navigation, resumeId, run, t, undoable]);
}
