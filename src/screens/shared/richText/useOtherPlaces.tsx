import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/layout/Text';
import { Sheet } from '../../../components/overlays/Sheet';
import { labelOf, type TemplateField } from '../../../domain/letters/fields/field';
import type { RichText } from '../../../domain/richText/richText';
import { placesOf, withFieldAt, type Place } from '../../../importers/letter/places';
import { Places, ticked } from '../../letters/pdfImport/Places';

type Made = { text: string; field: TemplateField };

/** After a selected text has become a field, offers the other places where the body has that text. */
export function useOtherPlaces(onRewrite: (body: RichText) => void) {
  const { t } = useTranslation();
  const awaited = useRef<Made>(undefined);
  const [offer, setOffer] = useState<Made & { body: RichText; places: Place[] }>();
  const [unticked, setUnticked] = useState<number[]>([]);
  const close = () => setOffer(undefined);
  const chosen = ticked(offer?.places ?? [], unticked);
  return {
    /** The editor's next edit is the one that puts this field in place of this text. */
    expect: (text: string, field: TemplateField) =>
      (awaited.current = { text: text.trim(), field }),
    edited(body: RichText) {
      const made = awaited.current;
      awaited.current = undefined;
      const places = made?.text ? placesOf(body, made.text) : [];
      if (!made || places.length === 0) return;
      setUnticked([]);
      setOffer({ ...made, body, places });
    },
    sheet: offer && (
      <Sheet
        visible
        title={t('pdfImport.elsewhere')}
        onClose={close}
        footer={
          <>
            <Button
              label={t('pdfImport.replace', { count: chosen.length })}
              disabled={chosen.length === 0}
              onPress={() => {
                close();
                onRewrite(withFieldAt(offer.body, chosen, offer.field));
              }}
            />
            <Button kind="tinted" label={t('pdfImport.keep')} onPress={close} />
          </>
        }
      >
        <Text tone="quiet">{t('pdfImport.elsewhereHint', { label: labelOf(offer.field) })}</Text>
        <Places places={offer.places} unticked={unticked} onChange={setUnticked} />
      </Sheet>
    ),
  };
}
