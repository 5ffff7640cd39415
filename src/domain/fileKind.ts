const SIGNATURES = [
  ['%PDF', 'pdf'],
  ['\x89PNG', 'picture'],
  ['\xff\xd8\xff', 'picture'],
  ['GIF8', 'picture'],
  ['PK\x03\x04', 'zip'],
  ['PK\x05\x06', 'zip'],
  ['\xd0\xcf\x11\xe0', 'oldOffice'],
  ['{\\rtf', 'rtf'],
] as const;
/** HEIC and WebP, as phones save photos. */
const PHOTO = /^[^]{4}ftyp(hei[cx]|mif1|avif)|^RIFF[^]{4}WEBP/;

/** Office wraps an encrypted file in the container of its old formats, under this name in UTF-16. */
const ENCRYPTED = Array.from('EncryptedPackage').flatMap(letter => [letter.charCodeAt(0), 0]);
/** The container's names start at multiples of this. */
const NAME_STEP = 128;

function isEncrypted(bytes: Uint8Array): boolean {
  for (let start = 0; start < bytes.length; start += NAME_STEP)
    if (ENCRYPTED.every((byte, index) => bytes[start + index] === byte)) return true;
  return false;
}

/** What a file is by its content; nothing for plain text. Today's Office files are ZIP archives. */
export function fileKind(bytes: Uint8Array) {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  if (PHOTO.test(start)) return 'picture';
  const kind = SIGNATURES.find(([signature]) => start.startsWith(signature))?.[1];
  return kind === 'oldOffice' && isEncrypted(bytes) ? 'protectedOffice' : kind;
}

/** What a file is that was chosen in place of a text file. */
export function binaryKind(bytes: Uint8Array) {
  const kind = fileKind(bytes);
  return !kind || kind === 'pdf' || kind === 'picture' ? kind : 'office';
}
