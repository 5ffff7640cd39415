import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../components/controls/Row';
import { TextField } from '../../../components/controls/TextField';
import { offerUndo } from '../../../components/feedback/notices';
import { useImagePicker } from '../../../hooks/useImagePicker';
import { ArtworkField } from '../../shared/ArtworkField';
import { SignaturePad } from '../../shared/SignaturePad';
import type { ReadyResume } from '../editor/useResumeDraft';
import { KEYBOARDS } from '../form/fieldSpec';
import { StatedDateField } from './StatedDateField';

/** The place, date and signature under a Lebenslauf. */
export function ClosingFields({ draft }: { draft: ReadyResume }) {
  const { t } = useTranslation();
  const { pickArtwork } = useImagePicker();
  const [drawing, setDrawing] = useState(false);
  const { withClosing, closingPlace = '', signatureUri } = draft.value;
  const sign = (name: string | undefined) => draft.update({ signatureUri: name });

  function remove() {
    sign(undefined);
    offerUndo(t('signature.removed'), () => sign(signatureUri));
  }

  return (
    <>
      <RowGroup>
        <Row
          label={t('format.closing')}
          detail={t('format.closingHint')}
          checked={!!withClosing}
          onPress={() => draft.update({ withClosing: !withClosing })}
        />
      </RowGroup>
      {withClosing && (
        <>
          <TextField
            {...KEYBOARDS.name}
            label={t('format.place')}
            hint={t('format.placeHint')}
            value={closingPlace}
            onChangeText={text => draft.update({ closingPlace: text || undefined })}
          />
          <StatedDateField draft={draft} />
          <ArtworkField
            label={t('page.signatureUri')}
            value={signatureUri}
            onDraw={() => setDrawing(true)}
            onChoose={() => void pickArtwork().then(name => name && sign(name))}
            onRemove={remove}
          />
        </>
      )}
      {drawing && <SignaturePad onDone={sign} onClose={() => setDrawing(false)} />}
    </>
  );
}
