import { dequal } from 'dequal';
import { chunk } from 'es-toolkit/array';
import type { Stamp } from '../domain/records/common';
import { contentOf, SCHEMAS, type Content, type Kind, type Records } from '../domain/records/kinds';
import { searchText } from '../domain/records/searchText';
import type { DeletedResume } from '../domain/sync/merge';
import { withOrigins } from '../domain/sync/origins';
import { nextVersion, rankOf, type Author } from '../domain/sync/stamp';
import { asStored } from './asStored';
import { readMeta, writeMeta } from './meta';
import { findTombstones, forgetTombstones } from './tombstones';
import {
  anyKind,
  batches,
  findRecord,
  findRecords,
  parseRecord,
  RECORDS_AT_ONCE,
  tableOf,
  type Sql,
} from './records';

export type Topic = Kind | 'drafts' | 'meta' | 'templateUses';

const LIVE = { deleted: false, entriesSeen: undefined, origins: undefined };

/** The writes of one transaction. Inside it, query through `sql` only: the database's own handle would wait forever. */
export class Change {
  readonly topics = new Set<Topic>();

  constructor(
    readonly sql: Sql,
    readonly author: Author,
  ) {}

  /** Stores versions as they are, without a new stamp: for sync and backup import. */
  async put<K extends Kind>(
    kind: K,
    records: readonly Records[K][],
    { dirty }: { dirty: boolean },
  ): Promise<void> {
    for (const batch of chunk(records, RECORDS_AT_ONCE)) {
      const rows = batch.map(record => ({
        id: record.id,
        updatedAt: record.updatedAt,
        deleted: Number(record.deleted),
        dirty: Number(dirty),
        deletionSyncedAt:
          record.deleted && !dirty ? new Date(this.author.now()).toISOString() : null,
        search: searchText(kind, record),
        data: JSON.stringify(record),
      }));
      await anyKind(this.sql).replaceInto(tableOf(kind)).values(rows).execute();
      await forgetTombstones(
        this.sql,
        kind,
        batch.map(({ id }) => id),
      );
      this.topics.add(kind);
    }
    await this.noteTimeReached(records);
  }

  /** After a restamp this install has used times that are still to come, and must not use them again. */
  private async noteTimeReached(records: readonly Stamp[]) {
    const reached = records.reduce((latest, { seen, updatedAt }) => {
      const own = seen[this.author.writer] ?? '';
      return own > updatedAt && own > latest ? own : latest;
    }, '');
    if (reached && reached > ((await readMeta(this.sql, 'timeReached')) ?? ''))
      await writeMeta(this.sql, 'timeReached', reached);
  }

  /** Validates, stamps and stores contents, reviving deleted ones. What has not changed is not written. */
  async save<K extends Kind>(kind: K, contents: Content<K> | readonly Content<K>[]): Promise<void> {
    const list = [contents].flat() as Content<K>[];
    const ids = list.map(({ id }) => id);
    await this.saveOver(kind, list, await findRecords(this.sql, kind, ids));
  }

  /** The same, for a caller that has just read the stored versions in this transaction. */
  async saveOver<K extends Kind>(
    kind: K,
    contents: readonly Content<K>[],
    stored: ReadonlyMap<string, Records[K]>,
  ): Promise<void> {
    const tombstones = await findTombstones(
      this.sql,
      kind,
      contents.map(({ id }) => id).filter(id => !stored.has(id)),
    );
    const reached = await readMeta(this.sql, 'timeReached');
    const changed = contents.flatMap(content => {
      const previous = stored.get(content.id);
      const version = nextVersion(previous ?? tombstones.get(content.id), this.author, reached);
      const record = SCHEMAS[kind].parse(asStored({ ...content, ...LIVE, ...version }));
      return previous && !previous.deleted && dequal(contentOf(previous), contentOf(record))
        ? []
        : [withOrigins(record, previous)];
    });
    await this.put(kind, changed, { dirty: true });
  }

  /** Changes some fields of a live record; a missing or deleted one is left alone. */
  async update<K extends Kind>(kind: K, id: string, fields: Partial<Content<K>>): Promise<void> {
    const record = await findRecord(this.sql, kind, id);
    if (record && !record.deleted) await this.save(kind, { ...contentOf<K>(record), ...fields });
  }

  async remove(kind: Kind, ids: string | readonly string[]): Promise<void> {
    const list = [ids].flat();
    await this.markDeleted(kind, list, true);
    for (const batch of batches(list)) {
      await this.sql
        .deleteFrom('drafts')
        .where('kind', '=', kind)
        .where('id', 'in', batch)
        .execute();
    }
    this.topics.add('drafts');
  }

  /** Undoes `remove`. */
  restore(kind: Kind, ids: string | readonly string[]): Promise<void> {
    return this.markDeleted(kind, [ids].flat(), false);
  }

  private async markDeleted<K extends Kind>(
    kind: K,
    ids: string[],
    deleted: boolean,
  ): Promise<void> {
    const stored = [...(await findRecords(this.sql, kind, ids)).values()];
    const reached = await readMeta(this.sql, 'timeReached');
    const changed: Records[K][] = [];
    for (const record of stored.filter(each => each.deleted !== deleted)) {
      const entriesSeen =
        deleted && kind === 'resumes' ? await this.entriesOf(record.id) : undefined;
      const version = nextVersion(record, this.author, reached);
      changed.push(withOrigins({ ...record, deleted, entriesSeen, ...version }, record));
    }
    await this.put(kind, changed, { dirty: true });
  }

  private async entriesOf(resumeId: string): Promise<DeletedResume['entriesSeen']> {
    const rows = await this.sql
      .selectFrom('entries')
      .select('data')
      .where('resumeId', '=', resumeId)
      .execute();
    const entries = rows.map(row => parseRecord('entries', row));
    return Object.fromEntries(entries.map(entry => [entry.id, rankOf(entry)]));
  }
}
