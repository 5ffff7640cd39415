import { PHOTO } from '../../domain/images/picking';
import type * as Phone from './scaleImage';

export const scaleImage: typeof Phone.scaleImage = async (bytes, { format, width, height }) => {
  const picture = await createImageBitmap(new Blob([bytes.slice()]));
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, width, height);
  picture.close();
  const type = format === 'jpg' ? 'image/jpeg' : 'image/png';
  const blob = await canvas.convertToBlob({ type, quality: PHOTO.quality });
  return new Uint8Array(await blob.arrayBuffer());
};
