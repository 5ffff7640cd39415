import { utf8fromString } from '@exodus/bytes/utf8.js';
import { UserError } from '../userError';
import { BACKUP_LIMIT } from './format';

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

const PIECE_LENGTH = 100_000;

/** Writes JSON lists with one item on each line. Stops as soon as the file passes the limit. */
export class BackupWriter {
  private pending: string;
  private size = 0;
  private list?: string;
  private count = 0;

  constructor(
    head: object,
    private readonly write: WriteBytes,
  ) {
    this.pending = JSON.stringify(head, null, 1).replace(/\n }?/g, '\n').slice(0, -2);
  }

  /** Starts a list, unless it is the present one. */
  open(list: string): void {
    if (list === this.list) return;
    this.pending += `${this.closing()},\n${JSON.stringify(list)}: [`;
    this.list = list;
    this.count = 0;
  }

  /** Gives the item's index in its list. */
  async add(list: string, item: unknown): Promise<number> {
    this.open(list);
    this.pending += `${this.count > 0 ? ',' : ''}\n${JSON.stringify(item)}`;
    if (this.pending.length > PIECE_LENGTH) await this.flush();
    return this.count++;
  }

  end(): Promise<void> {
    this.pending += `${this.closing()}\n}\n`;
    return this.flush();
  }

  private closing() {
    return this.list === undefined ? '' : this.count > 0 ? '\n]' : ']';
  }

  private async flush() {
    const bytes = utf8fromString(this.pending);
    this.pending = '';
    this.size += bytes.length;
    if (this.size > BACKUP_LIMIT.maxBytes)
      throw new UserError('error.backupWouldBeTooLarge', { limit: BACKUP_LIMIT.megabytes });
    await this.write(bytes);
  }
}
