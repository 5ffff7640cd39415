import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { DraftFallback } from '../../components/feedback/LoadState';
import { showNotice } from '../../components/feedback/notices';
import { Screen } from '../../components/layout/Screen';
import { useAction } from '../../hooks/useAction';
import { useDraft, type Draft } from '../../hooks/useDraft';
import { createTemplate } from '../../db/repositories/templates';
import { listFields } from '../../domain/letters/fields';
import { CATEGORIES } from '../../domain/letters/templateCategory';
import type { Navigation, ScreenProps } from '../../navigation/types';
import { NameSheet, type Naming } from './templates/components/NameSheet';
import { WritingEditor } from './components/WritingEditor';
import { shownName } from './names';
import { useWriting } from './writing';

type EditorProps = { draft: Draft<'letters'> & { status: 'ready' } };

function LetterEditor({ draft: { value: letter, update, updateQuietly } }: EditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const run = useAction();
  const [savingTemplate, setSavingTemplate] = useState(false);
  const writing = useWriting(letter);
  const hasFields = useMemo(() => listFields(letter.body).length > 0, [letter.body]);

  const saveTemplate = (naming: Naming) =>
    run(async database => {
      await createTemplate(database, { ...writing, ...naming });
      showNotice(t('letters.savedAsTemplate', { name: naming.name }));
    });

  return (
    <>
      <WritingEditor
        value={writing}
        onChange={update}
        onType={updateQuietly}
        name={{
          label: t('letters.title'),
          placeholder: t('common.untitled'),
          value: letter.title,
          onChangeText: title => update({ title }),
        }}
        onKeepCopy={letter.conflictOf && (() => update({ conflictOf: undefined }))}
        chips={
          <>
            {hasFields && (
              <Chip
                icon="create-outline"
                label={t('letters.fillIn')}
                onPress={() => navigation.navigate('LetterFill', { id: letter.id })}
              />
            )}
            <Chip
              icon="albums-outline"
              label={t('letters.saveAsTemplate')}
              onPress={() => setSavingTemplate(true)}
            />
          </>
        }
      />
      {savingTemplate && (
        <NameSheet
          title={t('letters.saveAsTemplate')}
          first={{
            name: letter.title,
            category: letter.applicationId ? CATEGORIES.coverLetter : CATEGORIES.other,
          }}
          onSave={saveTemplate}
          onClose={() => setSavingTemplate(false)}
        />
      )}
    </>
  );
}

export default function LetterEditorScreen({ navigation, route }: ScreenProps<'LetterEditor'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const draft = useDraft('letters', id);
  const letter = draft.value;
  return (
    <Screen
      wide
      title={
        letter?.conflictOf ? shownName(letter.title, letter.conflictOf.field) : t('letters.letter')
      }
      actions={
        letter && (
          <Button
            icon="share-outline"
            label={t('common.exportPdf')}
            onPress={() => navigation.navigate('LetterPreview', { id })}
          />
        )
      }
    >
      {draft.status === 'ready' ? <LetterEditor draft={draft} /> : <DraftFallback draft={draft} />}
    </Screen>
  );
}
