import type { StoredImage } from '../images/storedImage';
import type { Kind, Records } from '../records/kinds';
import { sizeLimit } from '../sizeLimit';

export const BACKUP_FORMAT = 'app-backup';
export const BACKUP_VERSION = 1;

/** The kinds of release 1.0.0. The lists of any other are optional. */
export const REQUIRED_LISTS: Kind[] = [
  'resumes',
  'entries',
  'applications',
  'statusEvents',
  'letters',
  'templates',
];

export const BACKUP_LIMIT = sizeLimit(100, 'error.backupTooLarge');

/** Followed by an index, stands for an image that several records use. */
export const SHARED_IMAGE = '#/sharedImages/';

export type RecordLists = { [K in Kind]: Records[K][] };

/** A file that has passed every check. Its records refer to `images` by name, as stored ones do. */
export interface Backup {
  records: RecordLists;
  images: StoredImage[];
}
