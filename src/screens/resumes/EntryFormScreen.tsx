import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { DraftFallback } from '../../components/feedback/LoadState';
import { Notice } from '../../components/feedback/Notice';
import { useAction } from '../../hooks/useAction';
import { useDraft, useDraftSelector } from '../../hooks/useDraft';
import { discardIfEmpty } from '../../db/repositories/entries';
import type { Content } from '../../domain/records/kinds';
import { isEmptyEntry, isFilled } from '../../domain/resume/content';
import { hiddenAfterEdit } from '../../domain/resume/descriptionLines';
import { sectionOf } from '../../domain/resume/sections';
import type { ScreenProps } from '../../navigation/types';
import { useResumeEditor, useOpenForm } from './editor/editorContext';
import { newEntryRoute, useEntryActions } from './editor/useEntryActions';
import { useResumeFormat, useResumeLanguage } from './editor/useResumeDraft';
import { ArrangeButton } from './form/ArrangeButton';
import { FieldsForm } from './form/FieldsForm';
import { FormFrame } from './form/FormFrame';
import { StrayFields } from './form/StrayFields';
import { entryFieldsIn } from './format/entryFieldsIn';
import { sectionName } from './sections/sectionNames';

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
  const format = useResumeFormat();
  const fields = useMemo(() => entryFieldsIn(format, section), [format, section]);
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

  const onChange = (name: string, patch: Partial<Content<'entries'>>) =>
    draft.finish(
      name,
      name === 'description'
        ? { ...patch, hiddenBullets: hiddenAfterEdit(entry, patch.description) }
        : patch,
    );
  const form = {
    values: entry,
    errors: draft.errors,
    language,
    focus,
    onType: draft.type,
    onChange,
  };
  const hiddenCount = entry.hiddenBullets?.length ?? 0;
  const arrange = (
    <ArrangeButton
      id={id}
      hiddenCount={hiddenCount}
      disabled={hiddenCount === 0 && !isFilled(entry.description)}
    />
  );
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
        {...form}
        fields={fields}
        expanded={hiddenCount > 0 && !entry.description}
        under={{ description: arrange }}
      />
      <StrayFields {...form} />
    </>
  );
}

/** Only its parts read the draft, so that a key does not draw the frame again. */
export default function EntryFormScreen(props: Props) {
  const { section, id, isNew } = props.route.params;
  const { t } = useTranslation();
  const run = useAction();
  const { resumeId } = useResumeEditor();
  const title = useDraftSelector('resumes', resumeId, resume =>
    sectionName(sectionOf(resume, section), t),
  );
  useOpenForm(id);

  const addAnother = () =>
    run(async database =>
      props.navigation.replace('EntryForm', await newEntryRoute(database, resumeId, section)),
    );

  return (
    <FormFrame
      title={title ?? ''}
      onAddAnother={isNew ? addAnother : undefined}
      actions={<DeleteButton {...props} />}
    >
      <EntryFields {...props} />
    </FormFrame>
  );
}
