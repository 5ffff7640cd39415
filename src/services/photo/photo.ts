import { toBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import { CachesDirectoryPath, ExternalDirectoryPath, readFile, unlink } from 'react-native-fs';
import Cropper from 'react-native-image-crop-picker';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { PermissionDenied, PHOTO, type CropLabels } from '../../domain/images/picking';
import { dataUriOf, scaledDown } from '../../domain/images/storedImage';
import { UserError } from '../../domain/userError';
import { pathOf, pickerGone } from '../files/files';
import { scaleImage } from './scaleImage';

const discard = (uri: string) => unlink(pathOf(uri)).catch(() => undefined);

/** Asks for no size or quality: the picker would then make a JPEG of a transparent WebP or GIF. */
async function pickAsset(): Promise<(Asset & { uri: string }) | undefined> {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    // Has iOS hand over a HEIC photo as JPEG.
    assetRepresentationMode: 'compatible',
  });
  await pickerGone();
  if (didCancel) return undefined;
  if (errorCode === 'permission') throw new PermissionDenied('library');
  const asset = assets?.[0];
  if (!asset?.uri) throw new UserError('error.imageUnreadable');
  return { ...asset, uri: asset.uri };
}

/** Android's cropper turns transparent areas black. */
async function onWhite(uri: string): Promise<string> {
  const { Images } = await import('react-native-nitro-image');
  const picture = await Images.loadFromFileAsync(pathOf(uri));
  const { width, height } = picture;
  const paper = await Images.createBlankImageAsync(width, height, true, { r: 1, g: 1, b: 1, a: 1 });
  const path = await (
    await paper.renderIntoAsync(picture, 0, 0, width, height)
  ).saveToTemporaryFileAsync('png');
  await discard(uri);
  return encodeURI(`file://${path}`);
}

/** A picture from the library, to pass to `cropPhoto`. Nothing means cancelled. */
export async function pickPicture(): Promise<string | undefined> {
  const asset = await pickAsset();
  if (!asset) return undefined;
  const mayBeTransparent = /png|webp|gif/.test(asset.type ?? '');
  return Platform.OS === 'android' && mayBeTransparent ? onWhite(asset.uri) : asset.uri;
}

/** Lets the user crop a picture, and gives an upright JPEG as a `data:` URI. The picture is then deleted. */
export async function cropPhoto(uri: string, labels: CropLabels): Promise<string | undefined> {
  try {
    const { data } = await Cropper.openCropper({
      path: uri,
      mediaType: 'photo',
      width: PHOTO.width,
      height: PHOTO.height,
      compressImageQuality: PHOTO.quality,
      forceJpg: true,
      includeBase64: true,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.confirm,
      cropperCancelText: labels.cancel,
    });
    return `data:image/jpeg;base64,${data}`;
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'E_PICKER_CANCELLED') return undefined;
    throw code === 'E_NO_LIBRARY_PERMISSION' ? new PermissionDenied('library') : error;
  } finally {
    await discard(uri);
    if (Platform.OS === 'android') await discardAndroidCopies();
    else await Cropper.clean().catch(() => undefined);
  }
}

/** The cropper's own `clean` would ask for storage permission again, and misses the resized copies. */
function discardAndroidCopies() {
  return Promise.all(
    [
      `${CachesDirectoryPath}/react-native-image-crop-picker`,
      `${ExternalDirectoryPath}/Pictures`,
    ].map(discard),
  );
}

/** iOS calls a WebP a JPEG, so the first bytes decide. */
async function jpegOrPng(path: string): Promise<{ format: 'jpeg' | 'png'; base64: string }> {
  const base64 = await readFile(path, 'base64');
  if (base64.startsWith('/9j/')) return { format: 'jpeg', base64 };
  if (base64.startsWith('iVBORw')) return { format: 'png', base64 };
  try {
    const { Images } = await import('react-native-nitro-image');
    const { buffer } = await (await Images.loadFromFileAsync(path)).toEncodedImageDataAsync('png');
    return { format: 'png', base64: toBase64(new Uint8Array(buffer)) };
  } catch {
    throw new UserError('error.imageUnreadable');
  }
}

/** A logo or signature as a `data:` URI: uncropped, with its transparency. */
export async function pickArtwork(): Promise<string | undefined> {
  const asset = await pickAsset();
  if (!asset) return undefined;
  try {
    const { format, base64 } = await jpegOrPng(pathOf(asset.uri));
    const smaller = await scaledDown(base64, scaleImage);
    return smaller ? dataUriOf(smaller) : `data:image/${format};base64,${base64}`;
  } finally {
    await discard(asset.uri);
  }
}
