import { sql } from 'kysely';
import { calendarDay, type CalendarDate } from '../../domain/dates/calendarDate';
import { newId } from '../../domain/ids';
import type { Status, StatusEvent } from '../../domain/records/application';
import type { Content } from '../../domain/records/kinds';
import { searchWords } from '../../domain/records/searchText';
import { inHistoryOrder, placeInHistory } from '../../domain/records/statusHistory';
import { fold } from '../../domain/text';
import type { Change } from '../change';
import { unsavedDrafts } from '../drafts';
import { findLive, parseRecord, type Sql } from '../records';

export interface ApplicationFilter {
  search: string;
  status?: Status;
  sort: 'updated' | 'applied';
  limit: number;
}

export interface ApplicationSummary {
  id: string;
  company: string;
  role: string;
  status: Status;
  updatedAt: string;
  appliedAt: CalendarDate | null;
  resumeTitle: string | null;
  /** It has a wrong or half-typed field. */
  unfinished: boolean;
}

export function newApplication(now: number): Omit<Content<'applications'>, 'id'> {
  const createdAt = new Date(now).toISOString();
  return { company: '', role: '', jobDescription: '', status: 'draft', notes: '', createdAt };
}

async function neverSaved(
  db: Sql,
  words: string[],
  status?: Status,
): Promise<ApplicationSummary[]> {
  return (await unsavedDrafts(db, 'applications'))
    .map(({ savedAt, value: { id, company, role } }) => ({
      id,
      company,
      role,
      status: 'draft' as const,
      updatedAt: savedAt,
      appliedAt: null,
      resumeTitle: null,
      unfinished: true,
    }))
    .filter(draft => draft.status === (status ?? 'draft'))
    .filter(({ company, role }) => words.every(word => fold(`${company}\n${role}`).includes(word)));
}

/** The first `limit` matches, newest first, after the half-filled ones. Each word must be in the company or the role. */
export async function listApplications(
  db: Sql,
  { search, status, sort, limit }: ApplicationFilter,
): Promise<ApplicationSummary[]> {
  const words = searchWords(search);
  const order = [...(sort === 'applied' ? ['appliedAt' as const] : []), 'updatedAt', 'id'] as const;
  const newestFirst = sql.join(order.map(column => sql`${sql.ref(column)} DESC`));
  let matches = db
    .selectFrom('applications')
    .select(['id', 'company', 'role', 'status', 'updatedAt', 'appliedAt', 'resumeId'])
    .where('deleted', '=', 0);
  if (status) matches = matches.where('status', '=', status);
  for (const word of words) matches = matches.where(sql<boolean>`instr(search, ${word})`);
  // Titles and drafts are looked up after the limit, for the shown rows only.
  const rows = await db
    .selectFrom(matches.orderBy(newestFirst).limit(limit).as('shown'))
    .select(['id', 'company', 'role', 'status', 'updatedAt', 'appliedAt'])
    .select([
      sql<string | null>`(SELECT title FROM resumes WHERE id = resumeId AND deleted = 0)`.as(
        'resumeTitle',
      ),
      sql<number>`id IN (SELECT id FROM drafts WHERE kind = 'applications')`.as('hasDraft'),
    ])
    .orderBy(newestFirst)
    .execute();
  return [
    ...(await neverSaved(db, words, status)),
    ...rows.map(({ hasDraft, ...row }) => ({ ...row, unfinished: hasDraft === 1 })),
  ];
}

/** The latest change first. */
export async function statusHistory(db: Sql, applicationId: string): Promise<StatusEvent[]> {
  const rows = await db
    .selectFrom('statusEvents')
    .select('data')
    .where('applicationId', '=', applicationId)
    .where('deleted', '=', 0)
    .execute();
  return inHistoryOrder(rows.map(row => parseRecord('statusEvents', row)));
}

/** Any status can follow any other. Sent fills an empty applied date with today. */
export async function changeStatus(change: Change, id: string, to: Status): Promise<void> {
  const application = await findLive(change.sql, 'applications', id);
  if (!application || application.status === to) return;
  const now = change.author.now();
  const appliedAt = application.appliedAt ?? (to === 'sent' ? calendarDay(now) : undefined);
  const [latest] = await statusHistory(change.sql, id);
  const earliest = latest ? Date.parse(placeInHistory(latest)) + 1 : 0;
  const statusEventId = newId();
  await change.update('applications', id, { status: to, statusEventId, appliedAt });
  await change.save('statusEvents', {
    id: statusEventId,
    applicationId: id,
    from: application.status,
    to,
    at: new Date(now).toISOString(),
    orderAt: new Date(Math.max(now, earliest)).toISOString(),
    appliedAt,
  });
}
