import { randomBytes } from 'node:crypto';
import { PAGE_BYTES } from '../src/domain/sync/protocol';
import { logFailure } from './log';
import type { Db } from './tables';

/** Anyone may ask, so an answer is reused for this long. */
const FRESH_MS = 1000;

/** SQLite's codes for a write that the disk refused, and PostgreSQL's for a full disk. */
export const isStorageFull = (error: unknown) =>
  /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/.test(
    (error as { code?: string }).code ?? '',
  );

/** Tells by a write whether the database works. */
export class Health {
  /** A small write can fit where a page of records did not, so after a failure the probe is as large as a page. */
  private wasFull = false;
  private answer?: { isWell: Promise<boolean>; until: number };

  constructor(private readonly db: Db) {}

  noteFailure(error: unknown): void {
    this.wasFull ||= isStorageFull(error);
    this.answer = undefined;
  }

  isWell(): Promise<boolean> {
    if (!this.answer || this.answer.until < performance.now()) {
      const answer = { isWell: this.probe(), until: Infinity };
      void answer.isWell.then(
        isWell => (answer.until = isWell || this.wasFull ? performance.now() + FRESH_MS : 0),
      );
      this.answer = answer;
    }
    return this.answer.isWell;
  }

  private async probe() {
    const write = (bytes: number) =>
      this.db
        .updateTable('upkeep')
        .set({ probe: randomBytes(bytes).toString('hex') })
        .execute();
    try {
      if (this.wasFull) await write(PAGE_BYTES);
      await write(8);
      this.wasFull = false;
      return true;
    } catch (error) {
      logFailure('The health check', error);
      return false;
    }
  }
}
