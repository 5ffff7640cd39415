import { PHOTO } from '../../src/domain/images/picking';

/** Any picture that the browser can decode, as a JPEG no larger than a résumé's photo. */
export async function photoOf(source: ImageBitmapSource): Promise<string | undefined> {
  // Word also holds drawings in formats that no browser decodes; they are no portraits.
  const picture = await createImageBitmap(source).catch(() => undefined);
  if (!picture) return undefined;
  const scale = Math.min(1, PHOTO.height / Math.max(picture.width, picture.height));
  const [width, height] = [Math.round(picture.width * scale), Math.round(picture.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.drawImage(picture, 0, 0, width, height);
  picture.close();
  return canvas.toDataURL('image/jpeg', PHOTO.quality);
}
