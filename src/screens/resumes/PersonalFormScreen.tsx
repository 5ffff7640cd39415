import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftFallback } from '../../components/feedback/LoadState';
import type { FieldErrors } from '../../domain/records/kinds';
import type { ScreenProps } from '../../navigation/types';
import { useOpenForm } from './editor/editorContext';
import { useResumeDraft } from './editor/useResumeDraft';
import { FieldsForm } from './form/FieldsForm';
import { FormFrame } from './form/FormFrame';
import { personalFields } from './form/personalFields';

function PersonalFields({ focus }: { focus?: string }) {
  const { draft, language } = useResumeDraft();
  const fields = useMemo(() => personalFields(language), [language]);
  const errors: FieldErrors = Object.fromEntries(
    fields.map(({ name }) => [name, draft.errors[`personal.${name}`]]),
  );
  if (!draft.value) return <DraftFallback draft={draft} />;
  return (
    <FieldsForm
      fields={fields}
      values={draft.value.personal}
      errors={errors}
      language={language}
      focus={focus}
      hiddenFields={draft.value.hiddenFields}
      onType={(name, text) => draft.type(`personal.${name}`, text)}
      onChange={(name, patch) =>
        draft.finish(`personal.${name}`, ({ personal }) => ({
          personal: { ...personal, ...patch },
        }))
      }
    />
  );
}

/** Only the fields read the draft, so that a key does not draw the frame again. */
export default function PersonalFormScreen({ route }: ScreenProps<'PersonalForm'>) {
  const { t } = useTranslation();
  useOpenForm();
  return (
    <FormFrame title={t('section.personal')}>
      <PersonalFields focus={route.params.focus} />
    </FormFrame>
  );
}
