import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { TextField } from '../../../components/controls/TextField';
import { defaultHeading, type Heading } from '../../../documents/resume/wording';
import { useResumeDraft } from './useResumeDraft';

export function HeadingSheet({ heading, onClose }: { heading: Heading; onClose: () => void }) {
  const { t } = useTranslation();
  const { draft, language } = useResumeDraft();
  const standard = defaultHeading(heading, language);

  const rename = (text: string) =>
    draft.update(({ headings: { [heading]: _old, ...others } = {} }) => ({
      headings: text ? { ...others, [heading]: text } : others,
    }));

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
        value={draft.value?.headings?.[heading] ?? ''}
        onChangeText={rename}
        enterKeyHint="done"
        onSubmitEditing={onClose}
      />
    </Sheet>
  );
}
