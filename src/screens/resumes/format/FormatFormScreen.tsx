import { useTranslation } from 'react-i18next';
import { DraftFallback } from '../../../components/feedback/LoadState';
import { formatOf, isJapaneseForm } from '../../../domain/resume/format';
import { useSetting } from '../../../redux/settings';
import { useOpenForm } from '../editor/editorContext';
import { useResumeDraft } from '../editor/useResumeDraft';
import { FormFrame } from '../form/FormFrame';
import { ClosingFields } from './ClosingFields';
import { FormatField } from './FormatChips';
import { JapaneseFields } from './JapaneseFields';
import { StatedDateField } from './StatedDateField';

function FormatFields() {
  const { draft } = useResumeDraft();
  const uiLanguage = useSetting('uiLanguage');
  if (draft.status !== 'ready') return <DraftFallback draft={draft} />;
  const format = formatOf(draft.value, uiLanguage);
  const dated = isJapaneseForm(format) || (format === 'lebenslauf' && draft.value.withClosing);
  return (
    <>
      <FormatField resume={draft.value} onChange={draft.update} />
      {isJapaneseForm(format) && <JapaneseFields draft={draft} form={format} />}
      {format === 'lebenslauf' && <ClosingFields draft={draft} />}
      {!dated && draft.errors.statedDate && <StatedDateField draft={draft} />}
    </>
  );
}

export default function FormatFormScreen() {
  const { t } = useTranslation();
  useOpenForm();
  return (
    <FormFrame title={t('format.label')}>
      <FormatFields />
    </FormFrame>
  );
}
