import { sql, type Kysely } from 'kysely';
import { UserError } from '../domain/userError';
import { first } from './migrations/first';
import type { Tables } from './tables';

/** A released step never changes; a new format adds a step. */
const MIGRATIONS = [first];

export async function migrate(db: Kysely<Tables>): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db);
  const version = rows[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new UserError('error.databaseNewer');
  if (version === MIGRATIONS.length) return;
  await db.transaction().execute(async tx => {
    for (const statement of MIGRATIONS.slice(version).flat()) await sql.raw(statement).execute(tx);
    await sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`).execute(tx);
  });
}
