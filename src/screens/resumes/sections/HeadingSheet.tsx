import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { TextField } from '../../../components/controls/TextField';
import { defaultHeading } from '../../../documents/resume/wording';
import { kindOf, type SectionId } from '../../../domain/records/entry';
import { headingOf, withHeading } from '../../../domain/resume/sections';
import { useResumeDraft } from '../editor/useResumeDraft';

export function HeadingSheet({ id, onClose }: { id: SectionId | 'summary'; onClose: () => void }) {
  const { t } = useTranslation();
  const { draft, language } = useResumeDraft();
  const standard = defaultHeading(id === 'summary' ? id : kindOf(id), language);

  const rename = (text: string) => draft.update(resume => withHeading(resume, id, text));

  return (
    <Sheet
      visible
      title={t('resume.renameHeading')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <TextField
        autoFocus
        label={t('resume.heading')}
        placeholder={standard}
        hint={t('resume.headingHint', { name: standard })}
        value={headingOf(draft.value ?? {}, id) ?? ''}
        onChangeText={rename}
        enterKeyHint="done"
        onSubmitEditing={onClose}
      />
    </Sheet>
  );
}
