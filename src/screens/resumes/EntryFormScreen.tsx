import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { DraftFallback } from '../../components/feedback/LoadState';
import { Notice } from '../../components/feedback/Notice';
import { useAction } from '../../hooks/useAction';
import { useDraft, useDraftSelector } from '../../hooks/useDraft';
import { discardIfEmpty } from '../../db/repositories/entries';
import { isEmptyEntry } from '../../domain/resume/content';
import type { ScreenProps } from '../../navigation/types';
import { useResumeEditor, useOpenForm } from './editor/editorContext';
import { newEntryRoute, useEntryActions } from './editor/useEntryActions';
import { useResumeLanguage } from './editor/useResumeDraft';
import { ENTRY_FIELDS } from './form/entryFields';
import { FieldsForm } from './form/FieldsForm';
import { FormFrame } from './form/FormFrame';

type Props = ScreenProps<'EntryForm'>;

function DeleteButton({ route, navigation }: Props) {
  const { t } = useTranslation();
  const actions = useEntryActions();
  const empty = useDraftSelector('entries', route.params.id, isEmptyEntry);
  if (empty === undefined) return null;
  return (
    <IconButton
      icon="trash-outline"
      label={t('common.delete')}
      disabled={empty}
      onPress={() => {
        navigation.goBack();
        actions.remove(route.params);
      }}
    />
  );
}

function EntryFields({ route }: Props) {
  const { section, id, focus } = route.params;
  const { t } = useTranslation();
  const run = useAction();
  const language = useResumeLanguage();
  const draft = useDraft('entries', id);
  const entry = draft.value;

  const emptied = useRef(false);
  emptied.current = !entry || isEmptyEntry(entry);
  useEffect(
    () => () => {
      if (emptied.current) run(database => database.write(change => discardIfEmpty(change, id)));
    },
    [id, run],
  );

  if (!entry) return <DraftFallback draft={draft} />;
  return (
    <>
      {entry.conflictOf && (
        <Notice kind="warning" message={t('entry.conflictNote')}>
          <Button
            kind="tinted"
            label={t('entry.keepCopy')}
            onPress={() => draft.update({ conflictOf: undefined, hidden: undefined })}
          />
        </Notice>
      )}
      {entry.hidden && !entry.conflictOf && <Notice message={t('resume.hiddenNote')} />}
      <FieldsForm
        fields={ENTRY_FIELDS[section]}
        values={entry}
        errors={draft.errors}
        language={language}
        focus={focus}
        onType={draft.type}
        onChange={draft.finish}
      />
    </>
  );
}

/** Only its parts read the draft, so that a key does not draw the frame again. */
export default function EntryFormScreen(props: Props) {
  const { section, id, isNew } = props.route.params;
  const { t } = useTranslation();
  const run = useAction();
  const { resumeId } = useResumeEditor();
  useOpenForm(id);

  const addAnother = () =>
    run(async database =>
      props.navigation.replace('EntryForm', await newEntryRoute(database, resumeId, section)),
    );

  return (
    <FormFrame
      title={t(`section.${section}`)}
      onAddAnother={isNew ? addAnother : undefined}
      actions={<DeleteButton {...props} />}
    >
      <EntryFields {...props} />
    </FormFrame>
  );
}
