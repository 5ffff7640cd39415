import { truncate } from './text';

// 60 code points stay under the 255 bytes that file systems allow.
const MAX_LENGTH = 60;

/** A title as a name that is safe on every system, and in the `file:` addresses that phones share. */
export function fileName(title: string, extension: string): string {
  const words = title.normalize('NFC').replace(/[\p{Cc}\p{Cf}\p{Cs}<>:"/\\|?*#%\s]+/gu, ' ');
  const stem =
    truncate(words.replace(/^[. ]+/, ''), MAX_LENGTH).replace(/[. ]+$/, '') || 'document';
  return `${/^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(stem) ? '_' : ''}${stem}.${extension}`;
}
