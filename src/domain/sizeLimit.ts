import { UserError, type ErrorKey } from './userError';

const MEGABYTE = 1024 * 1024;

/** The limit for a kind of file. The sentence under `key` can name the `size` and the `limit`, in MB. */
export function sizeLimit(megabytes: number, key: ErrorKey) {
  return {
    megabytes,
    maxBytes: megabytes * MEGABYTE,
    // Rounded up, so that a file just over the limit does not read as within it.
    tooLarge: (bytes: number) =>
      new UserError(key, { size: Math.ceil((bytes * 10) / MEGABYTE) / 10, limit: megabytes }),
  };
}
