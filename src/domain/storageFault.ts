export type StorageFault = 'damaged' | 'full';

// SQLite's own sentences, which every binding passes on, and the file systems' for a full disk.
const DAMAGED =
  /disk image is malformed|is not a database|malformed (JSON|database schema)|unsupported file format/;
const FULL = /disk is full|ENOSPC|No space left|enough space|out of space|QuotaExceededError/;

/** What an error says about the device's storage, if anything. */
export function storageFaultOf(error: unknown): StorageFault | undefined {
  const { name, code, message } = (error ?? {}) as Partial<Record<string, string>>;
  const text = [name, code, message].join(' ');
  return DAMAGED.test(text) ? 'damaged' : FULL.test(text) ? 'full' : undefined;
}
