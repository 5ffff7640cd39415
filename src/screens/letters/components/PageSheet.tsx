import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ChipField } from '../../../components/controls/ChipField';
import { Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { useImagePicker } from '../../../hooks/useImagePicker';
import { withDateLineIn } from '../../../documents/letters/letterDate';
import { fieldNode } from '../../../domain/letters/fields';
import { knownField } from '../../../domain/letters/fields/knownFields';
import { roleOf } from '../../../domain/letters/letterRoles';
import { LETTER_LAYOUTS, TYPEFACES } from '../../../domain/records/letter';
import { useSetting } from '../../../redux/settings';
import type { Writing } from '../writing';
import { ArtworkField } from './ArtworkField';
import { LanguageChips } from './LanguageChips';

const IMAGES = ['logoUri', 'signatureUri'] as const;

type Props = { value: Writing; onChange: (patch: Partial<Writing>) => void; onClose: () => void };

export function PageSheet({ value, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const paper = useSetting('defaultPaper');
  const { pickArtwork } = useImagePicker();
  // The sheet steps aside while the system's picker is open.
  const [picking, setPicking] = useState<(typeof IMAGES)[number]>();
  const { body, language, layout = 'plain', typeface = 'sans' } = value;
  const blocks = body.content ?? [];

  async function pick() {
    const name = picking && (await pickArtwork());
    if (name) onChange({ [picking]: name });
    setPicking(undefined);
  }

  function addRecipient() {
    const content = [fieldNode(knownField('recipient_address', language))];
    onChange({
      body: {
        ...body,
        content: [{ type: 'paragraph', attrs: { role: 'recipient' }, content }, ...blocks],
      },
    });
  }

  return (
    <Sheet
      title={t('page.title')}
      visible={!picking}
      onClose={onClose}
      onGone={() => void pick()}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ChipField
        label={t('page.layout')}
        hint={t(`page.hint.${layout}`)}
        options={LETTER_LAYOUTS.map(name => ({ value: name, label: t(`page.layout.${name}`) }))}
        value={layout}
        onChange={next => onChange({ layout: next })}
      />
      {layout === 'din5008' && !blocks.some(block => roleOf(block) === 'recipient') && (
        <Notice kind="warning" message={t('page.noRecipient')}>
          <Button kind="tinted" label={t('page.addRecipient')} onPress={addRecipient} />
        </Notice>
      )}
      <ChipField
        label={t('page.typeface')}
        options={TYPEFACES.map(name => ({ value: name, label: t(`page.typeface.${name}`) }))}
        value={typeface}
        onChange={next => onChange({ typeface: next })}
      />
      <LanguageChips
        value={language}
        onChange={next =>
          onChange({ language: next, body: withDateLineIn(body, language, next, paper) })
        }
      />
      {IMAGES.map(image => (
        <ArtworkField
          key={image}
          label={t(`page.${image}`)}
          value={value[image]}
          onChoose={() => setPicking(image)}
          onRemove={() => onChange({ [image]: undefined })}
        />
      ))}
    </Sheet>
  );
}
