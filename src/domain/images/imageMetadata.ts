const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
const ascii = (bytes: Uint8Array, start: number, length: number) =>
  String.fromCharCode(...bytes.subarray(start, start + length));

const [START_OF_SCAN, END_OF_IMAGE, COMMENT, APP0, APP1, APP15] = [
  0xda, 0xd9, 0xfe, 0xe0, 0xe1, 0xef,
];
const ORIENTATION_TAG = 0x0112;

/** The application segments that decide how the pixels look. */
const COLOUR_SEGMENTS = /^(JFIF\0|ICC_P|Adobe)/;

function orientationIn(tiff: Uint8Array): number {
  if (tiff.length < 8) return 1;
  const view = viewOf(tiff);
  const little = ascii(tiff, 0, 2) === 'II';
  const directory = view.getUint32(4, little);
  if (directory + 2 > tiff.length) return 1;
  const end = Math.min(directory + 2 + view.getUint16(directory, little) * 12, tiff.length - 11);
  for (let at = directory + 2; at < end; at += 12) {
    if (view.getUint16(at, little) === ORIENTATION_TAG) return view.getUint16(at + 8, little);
  }
  return 1;
}

/** An Exif segment that says only which way is up. */
function orientationSegment(orientation: number): Uint8Array {
  const exif = `Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0\0\0\0\0`;
  return Uint8Array.of(
    0xff,
    APP1,
    0,
    exif.length + 2,
    ...Array.from(exif, letter => letter.charCodeAt(0)),
  );
}

/** Where compressed data ends: at the first marker that is neither an escaped 0xFF nor a restart. */
function endOfScan(bytes: Uint8Array, start: number): number {
  for (let at = bytes.indexOf(0xff, start); at >= 0; at = bytes.indexOf(0xff, at + 2)) {
    const next = bytes[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return bytes.length;
}

/** The parts of a JPEG to keep, or nothing when it is not a whole JPEG. */
export function jpegWithoutMetadata(bytes: Uint8Array): Uint8Array[] | undefined {
  const view = viewOf(bytes);
  if (view.getUint16(0) !== 0xffd8) return undefined;
  const parts = [bytes.subarray(0, 2)];
  let scanned = false;
  for (let at = 2; bytes[at] === 0xff;) {
    const marker = view.getUint8(at + 1);
    if (marker === END_OF_IMAGE)
      return scanned ? [...parts, bytes.subarray(at, at + 2)] : undefined;
    if (marker === 0xff) {
      at += 1;
      continue;
    }
    let end = at + 2 + view.getUint16(at + 2);
    if (marker === START_OF_SCAN) {
      scanned = true;
      end = endOfScan(bytes, end);
    }
    const label = ascii(bytes, at + 4, 5);
    if (marker === APP1 && label === 'Exif\0') {
      const orientation = orientationIn(bytes.subarray(at + 10, end));
      if (orientation > 1 && orientation <= 8) parts.push(orientationSegment(orientation));
    } else if (
      marker !== COMMENT &&
      (marker < APP0 || marker > APP15 || COLOUR_SEGMENTS.test(label))
    ) {
      parts.push(bytes.subarray(at, end));
    }
    at = end;
  }
  return undefined;
}

const isFrameHeader = ([, marker = 0]: Uint8Array) =>
  marker >= 0xc0 && marker <= 0xcf && ![0xc4, 0xc8, 0xcc].includes(marker);

/** Whether a part of a JPEG is the one that says which way is up. */
export const isOrientation = (part: Uint8Array) => part[0] === 0xff && part[1] === APP1;

/** The Exif orientation, from 1 (upright) to 8, of the image that has these parts. */
export function orientationOf(parts: Uint8Array[]): number {
  const segment = parts.find(isOrientation);
  return segment ? orientationIn(segment.subarray(10)) : 1;
}

/** The size in pixels, before any turning, of the image that has these parts. */
export function pixelSize(parts: Uint8Array[]): { width: number; height: number } {
  const isJpeg = parts[0]?.[0] === 0xff;
  const header = isJpeg ? parts.find(isFrameHeader) : parts[1];
  if (!header || header.length < (isJpeg ? 9 : 16)) return { width: 0, height: 0 };
  const view = viewOf(header);
  return isJpeg
    ? { width: view.getUint16(7), height: view.getUint16(5) }
    : { width: view.getUint32(8), height: view.getUint32(12) };
}

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PICTURE_CHUNKS = new Set([
  'IHDR',
  'PLTE',
  'IDAT',
  'IEND',
  'tRNS',
  'gAMA',
  'cHRM',
  'sRGB',
  'iCCP',
]);

/** The parts of a PNG to keep, or nothing when it is not a whole PNG. */
export function pngWithoutMetadata(bytes: Uint8Array): Uint8Array[] | undefined {
  if (ascii(bytes, 0, 8) !== PNG_SIGNATURE) return undefined;
  const view = viewOf(bytes);
  const parts = [bytes.subarray(0, 8)];
  for (let at = 8; at + 12 <= bytes.length;) {
    const end = at + 12 + view.getUint32(at);
    const type = ascii(bytes, at + 4, 4);
    if (PICTURE_CHUNKS.has(type)) parts.push(bytes.subarray(at, end));
    if (type === 'IEND') return parts;
    at = end;
  }
  return undefined;
}
