import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { TextField } from '../../../components/controls/TextField';
import { DraftFallback } from '../../../components/feedback/LoadState';
import { showError } from '../../../components/feedback/notices';
import { Screen, ScrollContent } from '../../../components/layout/Screen';
import { knownField } from '../../../domain/letters/fields/knownFields';
import { SENDER_FIELDS } from '../../../domain/letters/fields/suggestedValues';
import { useDraft, type Draft } from '../../../hooks/useDraft';
import { useImagePicker } from '../../../hooks/useImagePicker';
import type { ScreenProps } from '../../../navigation/types';
import { useSetting } from '../../../redux/settings';
import { ArtworkField } from '../../shared/ArtworkField';
import { SignaturePad } from '../../shared/SignaturePad';
import { KEYPADS } from '../templates/fill/inputProps';

const NAMES = Object.keys(SENDER_FIELDS) as (keyof typeof SENDER_FIELDS)[];
const IMAGES = ['logoUri', 'signatureUri'] as const;

type Props = { draft: Draft<'senders'> & { status: 'ready' } };

function SenderForm({ draft: { value: sender, update } }: Props) {
  const { t } = useTranslation();
  const language = useSetting('uiLanguage');
  const { pickArtwork } = useImagePicker();
  const [drawing, setDrawing] = useState(false);

  async function pick(image: (typeof IMAGES)[number]) {
    const name = await pickArtwork(showError);
    if (name) update({ [image]: name });
  }

  return (
    <ScrollContent>
      <TextField
        label={t('senders.name')}
        hint={t('senders.nameHint')}
        value={sender.name}
        onChangeText={name => update({ name })}
      />
      {NAMES.map(name => {
        const { label = '', kind } = knownField(name, language);
        const detail = SENDER_FIELDS[name];
        const keys: TextInputProps | undefined =
          kind === 'lines' ? { multiline: true, style: styles.lines } : KEYPADS[name];
        return (
          <TextField
            key={name}
            {...keys}
            label={label}
            value={sender[detail] ?? ''}
            onChangeText={text => update({ [detail]: text })}
          />
        );
      })}
      {IMAGES.map(image => (
        <ArtworkField
          key={image}
          label={t(`page.${image}`)}
          value={sender[image]}
          onChoose={() => void pick(image)}
          onDraw={image === 'signatureUri' ? () => setDrawing(true) : undefined}
          onRemove={() => update({ [image]: undefined })}
        />
      ))}
      {drawing && (
        <SignaturePad
          onDone={signatureUri => update({ signatureUri })}
          onClose={() => setDrawing(false)}
        />
      )}
    </ScrollContent>
  );
}

export default function SenderEditorScreen({ navigation, route }: ScreenProps<'SenderEditor'>) {
  const { t } = useTranslation();
  const draft = useDraft('senders', route.params.id);
  return (
    <Screen
      title={t('senders.sender')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      {draft.status === 'ready' ? <SenderForm draft={draft} /> : <DraftFallback draft={draft} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ lines: { minHeight: 88 } });
