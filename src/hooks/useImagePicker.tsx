import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../components/feedback/notices';
import { confirm } from '../components/overlays/prompts';
import { storeImage } from '../db/images';
import { PermissionDenied } from '../domain/images/picking';
import { cropPhoto, pickArtwork, pickPicture } from '../services/photo/photo';
import { openSystemSettings } from '../services/platform/systemSettings';
import { useDatabase } from './useDatabase';

const CameraSheet = lazy(() => import('../components/overlays/CameraSheet'));

type OnError = (error: unknown) => void;

/** Gets a picture from the user and stores it. Both pickers give its name, or nothing, and show their own failures. */
export function useImagePicker() {
  const { t } = useTranslation();
  const database = useDatabase();
  const [camera, setCamera] = useState<{ onGone: (uri?: string) => void }>();

  async function explain({ of }: PermissionDenied) {
    const accepted = await confirm({
      icon: of === 'camera' ? 'camera-outline' : 'images-outline',
      title: t(`photo.denied.${of}`),
      message: openSystemSettings ? t('photo.deniedOnPhone') : t('photo.deniedInBrowser'),
      confirmLabel: openSystemSettings ? t('photo.openSettings') : t('common.done'),
    });
    if (accepted) await openSystemSettings?.().catch(showError);
  }

  async function stored(getting: Promise<string | undefined>, onError: OnError = showError) {
    try {
      const dataUri = await getting;
      return dataUri && (await storeImage(database, dataUri));
    } catch (error) {
      if (error instanceof PermissionDenied) await explain(error);
      else onError(error);
      return undefined;
    }
  }

  async function takePicture() {
    const { requestCamera } = await import('../services/photo/Viewfinder');
    if (!(await requestCamera())) throw new PermissionDenied('camera');
    const uri = await new Promise<string | undefined>(onGone => setCamera({ onGone }));
    setCamera(undefined);
    return uri;
  }

  async function croppedPhoto(source: 'camera' | 'library') {
    const uri = await (source === 'camera' ? takePicture() : pickPicture());
    return (
      uri &&
      cropPhoto(uri, {
        title: t('photo.crop'),
        zoom: t('photo.zoom'),
        confirm: t('photo.use'),
        cancel: t('common.cancel'),
      })
    );
  }

  return {
    pickPhoto: (source: 'camera' | 'library') => stored(croppedPhoto(source)),
    /** `onError` is for a sheet, which would cover the usual message. */
    pickArtwork: (onError?: OnError) => stored(pickArtwork(), onError),
    overlay: <Suspense>{camera && <CameraSheet onGone={camera.onGone} />}</Suspense>,
  };
}
