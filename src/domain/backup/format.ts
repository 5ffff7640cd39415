import type { StoredImage } from '../image';
import type { Kind, Records } from '../records/kinds';
import { UserError } from '../userError';

export const BACKUP_FORMAT = 'app-backup';
export const BACKUP_VERSION = 1;

const MB = 1024 * 1024;
export const MAX_BACKUP_MB = 100;

export const BACKUP_LIMIT = {
  maxBytes: MAX_BACKUP_MB * MB,
  tooLarge: (size: number) =>
    new UserError('error.backupTooLarge', { size: Math.ceil(size / MB), limit: MAX_BACKUP_MB }),
};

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
