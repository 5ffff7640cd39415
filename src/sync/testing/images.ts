import { randomBytes } from 'node:crypto';

/** Two PNGs of one pixel each. */
export const PIXELS = [
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
];

/** A PNG in form, of about this many bytes, and unlike any other. */
export function largeImage(bytes = 160_000) {
  const pixel = Buffer.from(PIXELS[0].split(',')[1], 'base64');
  const length = Buffer.alloc(4);
  length.writeUInt32BE(bytes);
  const filling = [length, Buffer.from('IDAT'), randomBytes(bytes + 4)];
  const png = Buffer.concat([pixel.subarray(0, -12), ...filling, pixel.subarray(-12)]);
  return `data:image/png;base64,${png.toString('base64')}`;
}
