import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftState } from '../../components/LoadState';
import type { FieldErrors } from '../../domain/records/kinds';
import type { ScreenProps } from '../../navigation/types';
import { useOpenForm } from './editor/editorContext';
import { useResumeDraft } from './editor/useResumeDraft';
import { FieldsForm } from './form/FieldsForm';
import { FormFrame } from './form/FormFrame';
import { personalFields } from './form/personalFields';

export default function PersonalFormScreen({ route }: ScreenProps<'PersonalForm'>) {
  const { t } = useTranslation();
  const { draft, language } = useResumeDraft();
  const fields = useMemo(() => personalFields(language), [language]);
  useOpenForm();
  const errors: FieldErrors = Object.fromEntries(
    fields.map(({ name }) => [name, draft.errors[`personal.${name}`]]),
  );
  return (
    <FormFrame title={t('section.personal')}>
      {draft.value ? (
        <FieldsForm
          fields={fields}
          values={draft.value.personal}
          errors={errors}
          language={language}
          focus={route.params.focus}
          hiddenFields={draft.value.hiddenFields}
          onChange={patch =>
            draft.update(({ personal }) => ({ personal: { ...personal, ...patch } }))
          }
        />
      ) : (
        <DraftState draft={draft} />
      )}
    </FormFrame>
  );
}
