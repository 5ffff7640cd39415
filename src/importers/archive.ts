import { unzipSync, type UnzipFileFilter } from 'fflate';
import { sizeLimit } from '../domain/sizeLimit';
import { UserError } from '../domain/userError';

const UNPACKED_LIMIT = sizeLimit(30, 'error.archiveTooLarge');
/** In the header of a ZIP's first file: the byte whose lowest bit says that it is encrypted. */
const FLAGS = 6;

export interface Archive {
  names: string[];
  /** Unpacks one file. Nothing else is unpacked, and all that is counts towards one limit. */
  read(name: string): Uint8Array | undefined;
}

export function openArchive(bytes: Uint8Array): Archive {
  if ((bytes[FLAGS] ?? 0) & 1) throw new UserError('error.fileProtected');
  function unzip(filter: UnzipFileFilter) {
    try {
      return unzipSync(bytes, { filter });
    } catch (error) {
      throw error instanceof UserError ? error : new UserError('error.archiveDamaged');
    }
  }
  const names: string[] = [];
  unzip(({ name }) => names.push(name) < 0);
  let unpacked = 0;
  return {
    names,
    read: wanted =>
      // fflate keeps no more of a file than the size that the archive states.
      unzip(({ name, originalSize }) => {
        if (name !== wanted) return false;
        unpacked += originalSize;
        if (unpacked > UNPACKED_LIMIT.maxBytes) throw UNPACKED_LIMIT.tooLarge(unpacked);
        return true;
      })[wanted],
  };
}
