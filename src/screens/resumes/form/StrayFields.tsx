import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import type { Content } from '../../../domain/records/kinds';
import { strayFieldSpecs } from './entryFields';
import { FieldsForm } from './FieldsForm';

type Props = Omit<ComponentProps<typeof FieldsForm<Content<'entries'>>>, 'fields'>;

/** What an entry brought along from another section. A field stays while it is being emptied. */
export function StrayFields(form: Props) {
  const { t } = useTranslation();
  const [fields] = useState(() => strayFieldSpecs(form.values));
  if (fields.length === 0) return null;
  return (
    <>
      <Notice kind="warning" message={t('entry.strayNote')} />
      <FieldsForm {...form} fields={fields} />
    </>
  );
}
