import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { jpegWithoutMetadata, pngWithoutMetadata } from './imageMetadata';
import { UserError } from './userError';

export interface StoredImage {
  name: string;
  base64: string;
}

export const isImageName = (text: string) => /^[0-9a-f]{64}\.(jpg|png)$/.test(text);

export function dataUriOf({ name, base64 }: StoredImage): string {
  return `data:image/${name.endsWith('.png') ? 'png' : 'jpeg'};base64,${base64}`;
}

function cleaned(dataUri: string): { parts?: Uint8Array[]; extension: string } | undefined {
  const header = /^data:[^,]{0,100};base64,/i.exec(dataUri)?.[0];
  if (!header) return undefined;
  try {
    const bytes = fromBase64(dataUri.slice(header.length).replace(/\s/g, ''));
    return bytes[0] === 0xff
      ? { parts: jpegWithoutMetadata(bytes), extension: 'jpg' }
      : { parts: pngWithoutMetadata(bytes), extension: 'png' };
  } catch {
    // Bad base64, or a length that points past the end.
    return undefined;
  }
}

/** A JPEG or PNG as it is stored: without metadata, and named by the hash of its content. */
export function imageOf(dataUri: string): StoredImage {
  const image = cleaned(dataUri);
  if (!image?.parts) throw new UserError('error.imageUnreadable');
  const bytes = concatBytes(...image.parts);
  return { name: `${toHex(sha256(bytes))}.${image.extension}`, base64: toBase64(bytes) };
}
