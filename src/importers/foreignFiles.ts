import { fileKind } from '../domain/fileKind';
import { UserError } from '../domain/userError';
import type { Archive } from './archive';

/** Refuses the formats of word processors that no reader here opens, each by its name. */
export function refuseForeignFile(bytes: Uint8Array): void {
  const kind = fileKind(bytes);
  if (kind === 'protectedOffice') throw new UserError('error.fileProtected');
  if (kind === 'oldOffice') throw new UserError('error.oldWordFile');
  if (kind === 'rtf') throw new UserError('error.otherWordProcessor', { format: 'RTF' });
}

/** The same for those that are ZIP archives. */
export function refuseForeignArchive({ names }: Archive): void {
  const has = (pattern: RegExp) => names.some(name => pattern.test(name));
  if (has(/\.iwa$|(^|\/)Index\.zip$|^index\.xml(\.gz)?$/)) throw new UserError('error.pagesFile');
  if (has(/^mimetype$/) && has(/^content\.xml$/))
    throw new UserError('error.otherWordProcessor', { format: 'OpenDocument' });
}
