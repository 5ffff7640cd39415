import type { Area } from 'react-easy-crop';
import { ARTWORK_SIDE, PHOTO } from '../../domain/images/picking';
import { UserError } from '../../domain/userError';
import { chooseBrowserFiles } from '../files/files.web';
import type * as Phone from './photo';

const TYPES = 'image/jpeg,image/png';

/** The browser turns the picture upright as it decodes it. */
async function decode(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode().catch(() => {
    throw new UserError('error.imageUnreadable');
  });
  return image;
}

function draw(
  image: HTMLImageElement,
  area: Area,
  width: number,
  height: number,
  type: string,
): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  if (type === 'image/jpeg') {
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
  }
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, area.x, area.y, area.width, area.height, 0, 0, width, height);
  return canvas.toDataURL(type, PHOTO.quality);
}

export const pickPicture: typeof Phone.pickPicture = async () => {
  const [file] = await chooseBrowserFiles({ accept: TYPES });
  return file && URL.createObjectURL(file);
};

export const cropPhoto: typeof Phone.cropPhoto = async (uri, labels) => {
  try {
    const [image, { askForCrop }] = await Promise.all([decode(uri), import('./cropDialog.web')]);
    const area = await askForCrop(uri, labels);
    if (!area) return undefined;
    const unit = Math.max(1, Math.floor(Math.min(area.height, PHOTO.height) / 4));
    return draw(image, area, unit * 3, unit * 4, 'image/jpeg');
  } finally {
    URL.revokeObjectURL(uri);
  }
};

export const pickArtwork: typeof Phone.pickArtwork = async () => {
  const [file] = await chooseBrowserFiles({ accept: TYPES });
  if (!file) return undefined;
  const uri = URL.createObjectURL(file);
  try {
    const image = await decode(uri);
    const { naturalWidth: width, naturalHeight: height } = image;
    const scale = Math.min(1, ARTWORK_SIDE / Math.max(width, height));
    const type = file.type === 'image/jpeg' ? file.type : 'image/png';
    return draw(
      image,
      { x: 0, y: 0, width, height },
      Math.ceil(width * scale),
      Math.ceil(height * scale),
      type,
    );
  } finally {
    URL.revokeObjectURL(uri);
  }
};
