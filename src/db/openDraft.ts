import { dequal } from 'dequal';
import { rebase } from '../domain/sync/rebase';
import type { Content, Kind } from '../domain/records/kinds';
import type { Database } from './database';
import { loadEdit, saveEdit } from './drafts';
import { findRecord } from './records';

const SAVE_DELAY_MS = 300;
const TYPING_PAUSE_MS = 300;

export type DraftState<K extends Kind> =
  | { status: 'loading' | 'missing'; value?: undefined; error?: undefined }
  | { status: 'failed'; value?: undefined; error: unknown }
  /** `error` is set while the last save has failed; the value is kept and saved again with the next change. */
  | { status: 'ready'; value: Content<K>; error?: unknown };

export type Patch<K extends Kind> =
  Partial<Content<K>> | ((value: Content<K>) => Partial<Content<K>>);

/** The one in-memory copy of a record that is being edited, shared by every screen that shows it. */
export class OpenDraft<K extends Kind> {
  state: DraftState<K> = { status: 'loading' };
  private shown?: Content<K>;
  private written?: Content<K>;
  private timer?: ReturnType<typeof setTimeout>;
  private pause?: ReturnType<typeof setTimeout>;
  private queue = Promise.resolve();
  private stopWatching?: () => void;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly database: Database,
    private readonly kind: K,
    private readonly id: string,
    private readonly hooks: {
      create?: () => Content<K>;
      onError: (error: unknown) => void;
      onOpen: () => void;
      onClose: () => void;
    },
  ) {}

  /** Whether there are changes that the database does not have yet. */
  get unsaved(): boolean {
    return !!this.state.value && this.state.value !== this.written;
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    this.stopWatching ??= this.watch();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) void this.flush();
    };
  };

  update = (patch: Patch<K>) => {
    this.apply(patch);
    this.notify();
  };

  /** For keys that their editor shows by itself: saved like any change, but screens hear of them when typing pauses. */
  updateQuietly = (patch: Patch<K>) => {
    this.apply(patch);
    clearTimeout(this.pause);
    this.pause = setTimeout(() => this.notify(), TYPING_PAUSE_MS);
  };

  flush = (): Promise<void> => {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.enqueue(async () => {
      await this.save();
      this.closeIfDone();
    });
  };

  reload = (): Promise<void> => this.enqueue(() => this.load());

  private watch() {
    this.hooks.onOpen();
    void this.reload();
    // What sync brings is not shown under the user's fingers; the next save rebases onto it.
    return this.database.onCommit(({ topics, origin }) => {
      if (origin === 'user' && (topics.includes(this.kind) || topics.includes('drafts')))
        void this.reload();
    });
  }

  private enqueue(step: () => Promise<void>) {
    this.queue = this.queue.then(step);
    return this.queue;
  }

  private apply(patch: Patch<K>) {
    const { value, error } = this.state;
    if (!value) return;
    const fields = typeof patch === 'function' ? patch(value) : patch;
    this.state = { status: 'ready', error, value: { ...value, ...fields } };
    // Not restarted by later changes, so that steady typing is saved too.
    this.timer ??= setTimeout(() => void this.flush(), SAVE_DELAY_MS);
  }

  private publish(state: DraftState<K>) {
    this.state = state;
    this.notify();
  }

  private notify() {
    clearTimeout(this.pause);
    this.listeners.forEach(listener => listener());
  }

  private async load(): Promise<void> {
    try {
      const edit = await loadEdit(this.database.sql, this.kind, this.id);
      const deletedElsewhere = !edit && (await this.wasWrittenElsewhere());
      const { value: current, error } = this.state;
      const unsaved = current && this.unsaved;
      if (unsaved && deletedElsewhere) return await this.saveAndLoad();
      const loaded =
        edit?.value ?? (this.shown ? undefined : (this.written ?? this.hooks.create?.()));
      if (!loaded) return this.publish({ status: 'missing' });
      if (current && dequal(loaded, this.written)) return;
      const { value, replaced } = unsaved
        ? rebase(this.written as Content<K>, current, loaded)
        : { value: loaded, replaced: loaded };
      if (!dequal(value, replaced)) return await this.saveAndLoad();
      this.shown = edit?.shown;
      this.written = loaded;
      this.publish({ status: 'ready', value, error });
    } catch (error) {
      if (this.state.value) this.hooks.onError(error);
      else this.publish({ status: 'failed', error });
    }
  }

  private async wasWrittenElsewhere() {
    const { sql, author } = this.database;
    const stored = await findRecord(sql, this.kind, this.id);
    return stored !== undefined && stored.writer !== author.writer;
  }

  /** For edits that collide with what was stored meanwhile: only a save keeps both texts. */
  private async saveAndLoad() {
    await this.save();
    if (!this.state.error) await this.load();
  }

  private async save() {
    const { value } = this.state;
    if (!value || value === this.written) return;
    let error: unknown;
    try {
      const valid = await this.database.write(
        change => saveEdit(change, this.kind, { shown: this.shown, value }),
        'editor',
      );
      if (valid) this.shown = value;
      this.written = value;
    } catch (failure) {
      error = failure;
      this.hooks.onError(failure);
    }
    if (this.state.status === 'ready' && error !== this.state.error)
      this.publish({ ...this.state, error });
  }

  /** A draft whose save failed stays open, so that it is shown and saved again. */
  private closeIfDone() {
    if (this.listeners.size > 0 || this.unsaved) return;
    this.stopWatching?.();
    this.stopWatching = undefined;
    this.hooks.onClose();
  }
}
