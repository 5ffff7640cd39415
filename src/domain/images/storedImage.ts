import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { isOrientation, jpegWithoutMetadata, pixelSize, pngWithoutMetadata } from './imageMetadata';
import { PHOTO } from './picking';
import { UserError } from '../userError';

export interface StoredImage {
  name: string;
  base64: string;
}

export const isImageName = (text: string) => /^[0-9a-f]{64}\.(jpg|png)$/.test(text);

export function dataUriOf({ name, base64 }: StoredImage): string {
  return `data:image/${name.endsWith('.png') ? 'png' : 'jpeg'};base64,${base64}`;
}

/** Whether a file still holds what its name is the hash of. */
export const isIntact = ({ name, base64 }: StoredImage) =>
  name.startsWith(toHex(sha256(fromBase64(base64))));

type Format = 'jpg' | 'png';

function partsOf(readBytes: () => Uint8Array): { parts: Uint8Array[]; format: Format } {
  try {
    const bytes = readBytes();
    const format = bytes[0] === 0xff ? 'jpg' : 'png';
    const parts = format === 'jpg' ? jpegWithoutMetadata(bytes) : pngWithoutMetadata(bytes);
    if (parts) return { parts, format };
  } catch {
    // Bad base64, or a length that points past the end.
  }
  throw new UserError('error.imageUnreadable');
}

function joined(parts: Uint8Array[], format: Format): StoredImage {
  const bytes = concatBytes(...parts);
  return { name: `${toHex(sha256(bytes))}.${format}`, base64: toBase64(bytes) };
}

export function partsOfUri(dataUri: string) {
  const header = /^data:[^,]{0,100};base64,/i.exec(dataUri)?.[0];
  if (!header) throw new UserError('error.imageUnreadable');
  return partsOf(() => fromBase64(dataUri.slice(header.length).replace(/\s/g, '')));
}

/** A JPEG or PNG as it is stored: without metadata, and named by the hash of its content. */
export function imageOf(dataUri: string): StoredImage {
  const { parts, format } = partsOfUri(dataUri);
  return joined(parts, format);
}

/** The same content without its name, which is slow to work out. */
export const base64Of = (dataUri: string) => toBase64(concatBytes(...partsOfUri(dataUri).parts));

/** Redraws a JPEG or PNG with this many pixels, or fewer. */
export type ScaleImage = (
  bytes: Uint8Array,
  target: { format: Format; width: number; height: number },
) => Promise<Uint8Array>;

/** An image from a file, scaled down if its long side is over a photo's. */
export const withinLimit = async (image: StoredImage, scale: ScaleImage) =>
  (await scaledDown(image.base64, scale)) ?? image;

/** Nothing for a JPEG or PNG that is small enough. */
export async function scaledDown(
  base64: string,
  scale: ScaleImage,
): Promise<StoredImage | undefined> {
  const { parts, format } = partsOf(() => fromBase64(base64));
  const { width, height } = pixelSize(parts);
  const factor = PHOTO.height / Math.max(width, height);
  if (factor >= 1) return undefined;
  const side = (pixels: number) => Math.max(1, Math.round(pixels * factor));
  // Only some decoders turn a picture upright, so none is told which way is up.
  const unturned = concatBytes(...parts.filter(part => !isOrientation(part)));
  const scaled = await scale(unturned, { format, width: side(width), height: side(height) }).catch(
    () => Promise.reject(new UserError('error.imageUnreadable')),
  );
  const smaller = partsOf(() => scaled).parts;
  smaller.splice(1, 0, ...parts.filter(isOrientation));
  return joined(smaller, format);
}
