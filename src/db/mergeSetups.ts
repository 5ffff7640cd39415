import { sql } from 'kysely';
import type { MergeSetup } from '../domain/letters/mergeChoices';
import type { Change } from './change';
import { readMeta, writeMeta } from './meta';
import type { Sql } from './records';

const PREFIX = 'merge:';

export async function readMergeSetup(db: Sql, templateId: string): Promise<MergeSetup> {
  const kept = await readMeta(db, `${PREFIX}${templateId}`);
  return kept ? (JSON.parse(kept) as MergeSetup) : { sources: [] };
}

/** It stays on this device: it is neither synced nor backed up. */
export function keepMergeSetup(
  change: Change,
  templateId: string,
  setup: MergeSetup,
): Promise<void> {
  return writeMeta(change.sql, `${PREFIX}${templateId}`, JSON.stringify(setup));
}

/** Removes those of templates that are gone for good. */
export async function forgetMergeSetups(change: Change): Promise<void> {
  await sql`DELETE FROM meta WHERE key LIKE ${`${PREFIX}%`}
    AND key NOT IN (SELECT ${PREFIX} || id FROM templates)`.execute(change.sql);
}
