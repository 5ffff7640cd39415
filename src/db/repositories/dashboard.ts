import { sql } from 'kysely';
import { chartMonday, responseShare, weeklyCounts, type Dashboard } from '../../domain/dashboard';
import { STATUSES, type Status } from '../../domain/records/application';
import type { Sql } from '../records';

/** Counts the applications whose present status, or either end of any of whose events, passes the test. */
const countEver = (test: string) => sql<number>`count(*) FILTER (WHERE
  status ${sql.raw(test)} OR EXISTS (
    SELECT 1 FROM statusEvents AS event
    WHERE event.applicationId = applications.id AND event.deleted = 0
      AND (toStatus ${sql.raw(test)} OR fromStatus ${sql.raw(test)})
  ))`;

const countOf = (status: Status) =>
  sql<number>`count(*) FILTER (WHERE status = ${status})`.as(status);

export async function readDashboard(db: Sql, now: number): Promise<Dashboard> {
  const live = db.selectFrom('applications').where('deleted', '=', 0);
  const { total, interviewed, leftDraft, undated, ...counts } = await live
    .select([
      sql<number>`count(*)`.as('total'),
      countEver(`= 'interview'`).as('interviewed'),
      countEver(`<> 'draft'`).as('leftDraft'),
      sql<number>`count(*) FILTER (WHERE status <> 'draft' AND coalesce(appliedAt, '') NOT LIKE '%-%-%')`.as(
        'undated',
      ),
      ...STATUSES.map(countOf),
    ])
    .executeTakeFirstOrThrow();
  const days = await live
    .select(['appliedAt as day', sql<number>`count(*)`.as('count')])
    .where('status', '!=', 'draft')
    .where('appliedAt', '>=', chartMonday(now, 0))
    .groupBy('appliedAt')
    .$narrowType<{ day: string }>()
    .execute();
  return {
    total,
    counts,
    interviews: { part: interviewed, whole: leftDraft },
    responses: responseShare(counts),
    weeks: weeklyCounts(days, now),
    undated,
  };
}
