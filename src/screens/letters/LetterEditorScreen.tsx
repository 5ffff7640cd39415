import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { DraftFallback } from '../../components/feedback/LoadState';
import { Screen } from '../../components/layout/Screen';
import { useDraft, type Draft } from '../../hooks/useDraft';
import { listFields } from '../../domain/letters/fields';
import type { Navigation, ScreenProps } from '../../navigation/types';
import { SaveAsTemplateSheet } from './components/SaveAsTemplateSheet';
import { WritingEditor } from './components/WritingEditor';
import { shownName } from './names';
import { useWriting } from './writing';

type EditorProps = { draft: Draft<'letters'> & { status: 'ready' } };

function LetterEditor({ draft: { value: letter, update, updateQuietly } }: EditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const [savingTemplate, setSavingTemplate] = useState(false);
  const writing = useWriting(letter);
  const hasFields = useMemo(() => listFields(letter.body).length > 0, [letter.body]);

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
            {(hasFields || letter.filling) && (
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
            {letter.filling && (
              <Chip
                icon="repeat-outline"
                label={t('letters.writeAgain')}
                onPress={() => navigation.navigate('WriteAgain', { id: letter.id })}
              />
            )}
          </>
        }
      />
      {savingTemplate && (
        <SaveAsTemplateSheet letter={letter} onClose={() => setSavingTemplate(false)} />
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
