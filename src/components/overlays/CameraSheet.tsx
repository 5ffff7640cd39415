import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PHOTO } from '../../domain/images/picking';
import { UserError } from '../../domain/userError';
import { describeError } from '../../i18n/describeError';
import { Viewfinder, type ViewfinderHandle } from '../../services/photo/Viewfinder';
import { radius, useColors } from '../../theme';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { Sheet } from './Sheet';

/** `onGone` gives the picture, or nothing, once the sheet has closed. */
export default function CameraSheet({ onGone }: { onGone: (uri?: string) => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [side, setSide] = useState<'front' | 'back'>('front');
  const [answer, setAnswer] = useState<{ uri?: string }>();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  const capture = () => {
    setBusy(true);
    viewfinder.current
      ?.capture()
      .then(uri => (uri ? setAnswer({ uri }) : setError(new UserError('error.noCamera'))), setError)
      .finally(() => setBusy(false));
  };

  return (
    <Sheet
      title={t('photo.camera')}
      visible={!answer}
      onClose={() => setAnswer({})}
      onGone={() => onGone(answer?.uri)}
      footer={
        <>
          <Button icon="camera" label={t('photo.capture')} busy={busy} onPress={capture} />
          <Button
            kind="plain"
            icon="camera-reverse-outline"
            label={t('photo.switchCamera')}
            onPress={() => setSide(side === 'front' ? 'back' : 'front')}
          />
        </>
      }
    >
      {error ? <Notice kind="error" message={describeError(error)} /> : null}
      <View style={[styles.finder, { backgroundColor: colors.recessed }]}>
        <Viewfinder ref={viewfinder} side={side} onError={setError} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  finder: {
    width: 270,
    aspectRatio: PHOTO.width / PHOTO.height,
    alignSelf: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
