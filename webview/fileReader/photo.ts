import { ARTWORK_SIDE, PHOTO } from '../../src/domain/images/picking';

async function encoded(source: ImageBitmapSource, longSide: number, format: 'jpeg' | 'png') {
  // Word also holds drawings in formats that no browser decodes.
  const picture = await createImageBitmap(source).catch(() => undefined);
  if (!picture) return undefined;
  const scale = Math.min(1, longSide / Math.max(picture.width, picture.height));
  const [width, height] = [Math.round(picture.width * scale), Math.round(picture.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.fillStyle = 'white';
  if (format === 'jpeg') pen.fillRect(0, 0, width, height);
  pen.drawImage(picture, 0, 0, width, height);
  picture.close();
  return canvas.toDataURL(`image/${format}`, PHOTO.quality);
}

/** Any picture that the browser can decode, as a JPEG no larger than a résumé's photo. */
export const photoOf = (source: ImageBitmapSource) => encoded(source, PHOTO.height, 'jpeg');

/** The same as a PNG, which keeps what is transparent. */
export const logoOf = (source: ImageBitmapSource) => encoded(source, ARTWORK_SIDE, 'png');
