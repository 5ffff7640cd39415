import type { StoredImage } from '../images/storedImage';
import type { Kind, Records } from '../records/kinds';
import { sizeLimit } from '../sizeLimit';

export const BACKUP_FORMAT = 'app-backup';
export const BACKUP_VERSION = 1;

export const BACKUP_LIMIT = sizeLimit(100, 'error.backupTooLarge');

/** Followed by an index, stands for a logo or signature that several letters or templates use. */
export const SHARED_IMAGE = '#/sharedImages/';

export type RecordLists = { [K in Kind]: Records[K][] };

/** A file that has passed every check. Its records refer to `images` by name, as stored ones do. */
export interface Backup {
  records: RecordLists;
  images: StoredImage[];
}

/** The record that a child belongs to, and is left out with. */
export const PARENTS: Partial<Record<Kind, { kind: Kind; field: string }>> = {
  entries: { kind: 'resumes', field: 'resumeId' },
  statusEvents: { kind: 'applications', field: 'applicationId' },
};
