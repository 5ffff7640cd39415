import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DraftState } from '../../components/LoadState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../context/useAction';
import { useDraft, type Draft } from '../../context/useDraft';
import { useSettled } from '../../context/useSettled';
import { brokenPlaceholders } from '../../domain/fields';
import { describeInvalid } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/types';
import { WritingEditor } from '../letters/components/WritingEditor';
import { shownName, someOf } from '../letters/names';
import { useWriting } from '../letters/writing';
import { ImportReview } from '../pdfImport/ImportReview';
import { categoryLabel } from './categoryLabel';
import { FieldsSheet } from './components/FieldsSheet';
import { NameSheet } from './components/NameSheet';

// Long enough that a placeholder which is still being typed is not called broken.
const PAUSE_MS = 2500;

type EditorProps = { draft: Draft<'templates'> & { status: 'ready' }; imported?: boolean };

function TemplateEditor({ draft, imported }: EditorProps) {
  const { value: template, errors, update, updateQuietly } = draft;
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'fields' | 'name'>();
  const writing = useWriting(template);
  const body = useSettled(template.body, PAUSE_MS);
  const broken = useMemo(() => brokenPlaceholders(body), [body]);
  const [reviewing] = useState(
    !!template.sourcePdfName && (imported || template.placeholders.length === 0),
  );
  const close = () => setSheet(undefined);
  return (
    <>
      <WritingEditor
        value={writing}
        onChange={update}
        onType={updateQuietly}
        name={{
          label: t('templates.name'),
          value: template.name,
          error: describeInvalid(errors.name),
          onChangeText: name => update({ name }),
        }}
        onKeepCopy={template.conflictOf && (() => update({ conflictOf: undefined }))}
        chips={
          <>
            <Chip
              icon="code-slash-outline"
              label={t('fields.title')}
              onPress={() => setSheet('fields')}
            />
            <Chip
              icon="pricetag-outline"
              label={categoryLabel(template.category)}
              name={`${t('templates.category')}: ${categoryLabel(template.category)}`}
              onPress={() => setSheet('name')}
            />
          </>
        }
      >
        {reviewing && (
          <ImportReview
            body={template.body}
            language={writing.language}
            onChange={next => update({ body: next })}
          />
        )}
        {broken.length > 0 && (
          <Notice kind="warning" message={t('letters.broken', { names: someOf(broken) })} />
        )}
      </WritingEditor>
      {sheet === 'fields' && (
        <FieldsSheet
          body={template.body}
          onChange={next => update({ body: next })}
          onClose={close}
        />
      )}
      {sheet === 'name' && (
        <NameSheet
          title={t('templates.template')}
          first={template}
          onSave={update}
          onClose={close}
        />
      )}
    </>
  );
}

export default function TemplateEditorScreen({ navigation, route }: ScreenProps<'TemplateEditor'>) {
  const { t } = useTranslation();
  const run = useAction();
  const { id, imported } = route.params;
  const draft = useDraft('templates', id);
  const template = draft.value;
  // Returns to the form that this editor was opened from, with what was typed there.
  const use = () => run(() => navigation.popTo('TemplateFill', { source: { templateId: id } }));
  return (
    <Screen
      wide
      title={
        template?.conflictOf
          ? shownName(template.name, template.conflictOf.field)
          : t('templates.template')
      }
      actions={
        template && (
          <Button label={t('templates.use')} disabled={!!draft.errors.name} onPress={use} />
        )
      }
    >
      {draft.status === 'ready' ? (
        <TemplateEditor draft={draft} imported={imported} />
      ) : (
        <DraftState draft={draft} />
      )}
    </Screen>
  );
}
