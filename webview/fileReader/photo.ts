import { ARTWORK_SIDE, PHOTO } from '../../src/domain/images/picking';
import { looksDrawn, photoFrame, type Portrait } from '../../src/importers/resume/portrait';

const whole: typeof photoFrame = ({ width, height }) => ({ left: 0, top: 0, width, height });

async function drawn(source: ImageBitmapSource, longSide: number, frameOf = whole) {
  // Word also holds drawings in formats that no browser decodes.
  const picture = await createImageBitmap(source).catch(() => undefined);
  if (!picture) return undefined;
  const frame = frameOf(picture);
  const scale = Math.min(1, longSide / Math.max(frame.width, frame.height));
  const [width, height] = [Math.round(frame.width * scale), Math.round(frame.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.drawImage(picture, frame.left, frame.top, frame.width, frame.height, 0, 0, width, height);
  picture.close();
  return pen;
}

/** Any picture that the browser can decode, as a JPEG in the shape of a résumé's photo and no larger. */
export async function photoOf(source: ImageBitmapSource): Promise<Portrait | undefined> {
  const pen = await drawn(source, PHOTO.height, photoFrame);
  if (!pen) return undefined;
  const { width, height } = pen.canvas;
  pen.globalCompositeOperation = 'destination-over';
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  return {
    uri: pen.canvas.toDataURL('image/jpeg', PHOTO.quality),
    looksDrawn: looksDrawn(pen.getImageData(0, 0, width, height).data),
  };
}

/** The whole picture as a PNG, which keeps what is transparent. */
export const logoOf = async (source: ImageBitmapSource) =>
  (await drawn(source, ARTWORK_SIDE))?.canvas.toDataURL('image/png');
