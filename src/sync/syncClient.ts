import { failureOf } from '../api/backend';
import type { Database } from '../db/database';
import { KINDS } from '../domain/records/kinds';
import { PAGE_BYTES } from '../domain/sync/protocol';
import { mayPass } from './failures';
import { retrySkipped } from './inbox';
import { emptyReport, freshMemory, syncPass, type Report, type Send } from './syncPass';

const AFTER_CHANGE_MS = 2000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export type SyncStatus =
  | { phase: 'idle' | 'syncing' | 'signInNeeded'; error?: undefined }
  /** `retrying` follows a failure that may pass by itself; `failed` a refusal. */
  | { phase: 'retrying' | 'failed'; error: unknown };

interface Options {
  database: Database;
  send: Send;
  online: boolean;
  /** `asked` says that the user pressed Sync now. */
  onStatus: (status: SyncStatus, asked: boolean) => void;
  onReport: (report: Report, finished: boolean) => void;
}

function statusAfter(error: unknown): SyncStatus {
  if (failureOf(error) === 401) return { phase: 'signInNeeded' };
  return { phase: mayPass(error) ? 'retrying' : 'failed', error };
}

/** Decides when to sync: soon after a change, when asked, on reconnecting, and again after a failure. */
export class SyncClient {
  private memory = freshMemory();
  private online: boolean;
  private failures = 0;
  private stopped = false;
  private running?: Promise<void>;
  /** When to run again once the current pass has ended. */
  private againMs?: number;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly stopWatching: () => void;

  constructor(private readonly options: Options) {
    this.online = options.online;
    this.stopWatching = options.database.onCommit(({ topics, origin }) => {
      if (origin !== 'sync' && KINDS.some(kind => topics.includes(kind)))
        this.schedule(AFTER_CHANGE_MS);
    });
  }

  /** Never rejects. When the user has `asked`, records that were refused or skipped are tried again too. */
  sync(asked = false): Promise<void> {
    if (this.stopped || !this.online) return Promise.resolve();
    if (this.running) this.againMs = 0;
    this.running ??= this.run(asked);
    return this.running;
  }

  setOnline(online: boolean): void {
    const reconnected = online && !this.online;
    this.online = online;
    if (!reconnected) return;
    this.failures = 0;
    void this.sync();
  }

  /** Resolves once nothing is in flight. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.stopWatching();
    clearTimeout(this.timer);
    await this.running;
  }

  /** A timer that is set already stays, so that typing neither delays a sync nor defeats the backoff. */
  private schedule(delayMs: number) {
    if (this.stopped) return;
    if (this.running) this.againMs ??= delayMs;
    else
      this.timer ??= setTimeout(() => {
        this.timer = undefined;
        void this.sync();
      }, delayMs);
  }

  private async run(asked: boolean) {
    const { database, send, onStatus, onReport } = this.options;
    clearTimeout(this.timer);
    this.timer = this.againMs = undefined;
    onStatus({ phase: 'syncing' }, asked);
    const report = emptyReport();
    let status: SyncStatus = { phase: 'idle' };
    try {
      if (asked) {
        this.memory.refused.clear();
        await retrySkipped(database);
      }
      const unsent = await syncPass(
        database,
        request => (this.stopped ? Promise.reject(new Error('Sync has stopped')) : send(request)),
        this.memory,
        report,
      );
      if (unsent) this.againMs ??= AFTER_CHANGE_MS;
      this.failures = 0;
      this.memory.pageBytes = Math.min(PAGE_BYTES, this.memory.pageBytes * 2);
    } catch (error) {
      status = statusAfter(error);
      // The jitter keeps devices from returning all at once after an outage.
      const wait = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++);
      this.againMs = wait * (0.75 + Math.random() / 4);
    }
    this.running = undefined;
    if (this.stopped) return;
    if (status.phase === 'signInNeeded') void this.stop();
    else if (this.againMs !== undefined) this.schedule(this.againMs);
    onStatus(status, asked);
    onReport(report, status.phase === 'idle');
  }
}
