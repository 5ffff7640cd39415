import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useUndoable, type Write } from '../../../hooks/useUndoable';
import type { Database } from '../../../db/database';
import { updateWithDraft, removeWithUndo } from '../../../db/drafts';
import { duplicateEntry, nextOrder, sortEntriesByDate } from '../../../db/repositories/entries';
import { newId } from '../../../domain/ids';
import type { Section } from '../../../domain/records/entry';
import { fieldErrors, type Content } from '../../../domain/records/kinds';
import type { Navigation } from '../../../navigation/types';
import { useResumeEditor } from './editorContext';

type Entry = Content<'entries'>;

export async function newEntryRoute({ sql }: Database, resumeId: string, section: Section) {
  return { section, id: newId(), order: await nextOrder(sql, resumeId, section), focus: 'title' };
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
      add: (section: Section) =>
        section === 'skill'
          ? navigation.navigate('SkillsForm')
          : run(async database =>
              navigation.navigate('EntryForm', await newEntryRoute(database, resumeId, section)),
            ),
      /** Opens at the given field, else at the first one with an error. */
      open: (entry: Entry, focus = Object.keys(fieldErrors('entries', entry))[0]) =>
        navigation.navigate('EntryForm', { section: entry.section, id: entry.id, focus }),
      duplicate: (entry: Entry) => write(change => duplicateEntry(change, entry)),
      toggleHidden: ({ id, hidden }: Entry) =>
        write(change =>
          updateWithDraft(change, 'entries', id, { hidden: hidden ? undefined : true }),
        ),
      remove: ({ id }: Entry) =>
        undoable(t('entry.deleted'), change => removeWithUndo(change, 'entries', id)),
      sortByDate: (section: Section) =>
        undoable(t('resume.sorted'), change => sortEntriesByDate(change, resumeId, section)),
    };
  }, [navigation, resumeId, run, t, undoable]);
}
