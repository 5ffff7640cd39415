import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ChipField } from '../../../components/controls/ChipField';
import { Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { useImagePicker } from '../../../hooks/useImagePicker';
import { withDateLineIn } from '../../../documents/letters/letterDate';
import { PAPERS } from '../../../domain/paper';
import { LAYOUT_PAPERS, LETTER_LAYOUTS, TYPEFACES } from '../../../domain/records/letter';
import { describeError } from '../../../i18n/describeError';
import { usePaper, type Writing } from '../writing';
import { ArtworkField } from '../../shared/ArtworkField';
import { SignaturePad } from '../../shared/SignaturePad';
import { FooterFields } from './FooterFields';
import { LanguageChips } from './LanguageChips';
import { PartsNotice } from './PartsNotice';

const IMAGES = ['logoUri', 'signatureUri'] as const;

type Props = { value: Writing; onChange: (patch: Partial<Writing>) => void; onClose: () => void };

export function PageSheet({ value, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const paper = usePaper(value);
  const { pickArtwork } = useImagePicker();
  // The sheet steps aside while the system's picker or the signature pad is open.
  const [picking, setPicking] = useState<(typeof IMAGES)[number] | 'pad'>();
  const [drawing, setDrawing] = useState(false);
  const [failure, setFailure] = useState<string>();
  const { body, language, layout = 'plain', typeface = 'sans' } = value;

  async function pick() {
    setFailure(undefined);
    if (picking === 'pad') return setDrawing(true);
    const name = picking && (await pickArtwork(error => setFailure(describeError(error))));
    if (name) onChange({ [picking]: name });
    setPicking(undefined);
  }

  if (drawing) {
    return (
      <SignaturePad
        onDone={signatureUri => onChange({ signatureUri })}
        onClose={() => {
          setDrawing(false);
          setPicking(undefined);
        }}
      />
    );
  }

  return (
    <Sheet
      title={t('page.title')}
      visible={!picking}
      onClose={onClose}
      onGone={() => void pick()}
      footer={
        <>
          {failure ? <Notice kind="error" message={failure} /> : null}
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <ChipField
        label={t('page.layout')}
        hint={t(`page.hint.${layout}`)}
        options={LETTER_LAYOUTS.map(name => ({ value: name, label: t(`page.layout.${name}`) }))}
        value={layout}
        onChange={next =>
          onChange({ layout: next, paperSize: LAYOUT_PAPERS[next] ?? value.paperSize })
        }
      />
      <PartsNotice writing={value} onChange={next => onChange({ body: next })} />
      {layout !== 'din5008' && (
        <ChipField
          label={t('page.paper')}
          options={PAPERS.map(name => ({ value: name, label: t(`paper.${name}`) }))}
          value={paper}
          onChange={paperSize => onChange({ paperSize })}
        />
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
          onDraw={image === 'signatureUri' ? () => setPicking('pad') : undefined}
          onRemove={() => onChange({ [image]: undefined })}
        />
      ))}
      <FooterFields value={value.footer} onChange={footer => onChange({ footer })} />
    </Sheet>
  );
}
