import { maxBy } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { PHOTO } from '../../domain/images/picking';

/** In points on the page. Smaller pictures are icons, and larger ones backgrounds. */
const HEIGHT = { least: 48, most: 300 };
/** Width over height. Wider pictures are logos, banners or signatures. */
const SHAPE = { least: 0.55, most: 1.2 };

/** The largest picture that has the size and shape of a portrait. */
export const likelyPortrait = <T extends { width: number; height: number }>(
  pictures: readonly T[],
) =>
  maxBy(
    pictures.filter(
      ({ width, height }) =>
        height >= HEIGHT.least &&
        height <= HEIGHT.most &&
        width >= height * SHAPE.least &&
        width <= height * SHAPE.most,
    ),
    ({ width, height }) => width * height,
  );

/** A picture that may be the writer's portrait, as a `data:` URI. */
export interface Portrait {
  uri: string;
  looksDrawn: boolean;
}

/** Of what is too tall, this share goes at the top, where the head is. */
const TOP_SHARE = 0.25;

/** The largest part of a picture that has the shape of a résumé's photo. */
export function photoFrame(picture: { width: number; height: number }) {
  const width = Math.min(picture.width, (picture.height * PHOTO.width) / PHOTO.height);
  const height = (width * PHOTO.height) / PHOTO.width;
  const [left, top] = [(picture.width - width) / 2, (picture.height - height) * TOP_SHARE];
  return { left, top, width, height };
}

/** So few colours fill so much of a logo or a QR code, and of no photograph. */
const FLAT = { colours: 4, share: 0.8 };

/** Whether RGBA pixels are mostly flat colour. */
export function looksDrawn(pixels: ArrayLike<number>): boolean {
  const counts = new Map<number, number>();
  const level = (at: number) => (pixels[at] ?? 0) >> 3;
  for (let at = 0; at < pixels.length; at += 4) {
    const colour = (level(at) << 10) | (level(at + 1) << 5) | level(at + 2);
    counts.set(colour, (counts.get(colour) ?? 0) + 1);
  }
  const commonest = [...counts.values()].sort((a, b) => b - a).slice(0, FLAT.colours);
  return sum(commonest) >= (pixels.length / 4) * FLAT.share;
}
