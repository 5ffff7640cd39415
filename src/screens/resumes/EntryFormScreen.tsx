import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { DraftState } from '../../components/LoadState';
import { Notice } from '../../components/Notice';
import { useAction } from '../../context/useAction';
import { useDraft } from '../../context/useDraft';
import { discardIfEmpty } from '../../db/repositories/entries';
import { isEmptyEntry } from '../../domain/resume/content';
import type { ScreenProps } from '../../navigation/types';
import { useEditor, useOpenForm } from './editor/editorContext';
import { newEntryRoute, useEntryActions } from './editor/useEntryActions';
import { useResumeDraft } from './editor/useResumeDraft';
import { ENTRY_FIELDS } from './form/entryFields';
import { FieldsForm } from './form/FieldsForm';
import { FormFrame } from './form/FormFrame';

export default function EntryFormScreen({ route, navigation }: ScreenProps<'EntryForm'>) {
  const { section, id, order, focus } = route.params;
  const { t } = useTranslation();
  const run = useAction();
  const actions = useEntryActions();
  const { resumeId } = useEditor();
  const { language } = useResumeDraft();
  const isNew = order !== undefined;
  const draft = useDraft(
    'entries',
    id,
    isNew ? () => ({ id, resumeId, section, order, title: '', current: false }) : undefined,
  );
  const entry = draft.value;
  const empty = !entry || isEmptyEntry(entry);
  useOpenForm(id);

  const emptied = useRef(false);
  emptied.current = empty;
  useEffect(
    () => () => {
      if (emptied.current) run(database => database.write(change => discardIfEmpty(change, id)));
    },
    [id, run],
  );

  const addAnother = () =>
    run(async database =>
      navigation.replace('EntryForm', await newEntryRoute(database, resumeId, section)),
    );

  return (
    <FormFrame
      title={t(`section.${section}`)}
      onAddAnother={isNew ? addAnother : undefined}
      actions={
        entry && (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            disabled={empty}
            onPress={() => {
              navigation.goBack();
              actions.remove(entry);
            }}
          />
        )
      }
    >
      {entry?.conflictOf && (
        <Notice kind="warning" message={t('entry.conflictNote')}>
          <Button
            kind="tinted"
            label={t('entry.keepCopy')}
            onPress={() => draft.update({ conflictOf: undefined, hidden: undefined })}
          />
        </Notice>
      )}
      {entry?.hidden && !entry.conflictOf && <Notice message={t('resume.hiddenNote')} />}
      {entry ? (
        <FieldsForm
          fields={ENTRY_FIELDS[section]}
          values={entry}
          errors={draft.errors}
          language={language}
          focus={focus}
          onChange={draft.update}
        />
      ) : (
        <DraftState draft={draft} />
      )}
    </FormFrame>
  );
}
