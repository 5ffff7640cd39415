import { attempt } from 'es-toolkit/util';
import { sql } from 'kysely';
import { SCHEMAS, STORED_KINDS, type Kind, type Records } from '../../domain/records/kinds';
import type { Change } from '../change';
import { writeMeta } from '../meta';
import { readableRows, type Row } from './sqlitePages';

const LONG_AGO = new Date(0).toISOString();
const COUNTED: Kind[] = ['resumes', 'applications', 'letters', 'templates'];

/** Whose data this is, and which other databases there are. Without its cursor, sync fetches what was lost. */
const KEPT_META: unknown[] = ['account', 'databases'];

function jsonIn(text: Row[number] | undefined): Record<string, unknown> | undefined {
  const [, value] = attempt(() => JSON.parse(String(text)) as unknown);
  return typeof value === 'object' && value ? (value as Record<string, unknown>) : undefined;
}

async function columnsOf({ sql: db }: Change, table: string): Promise<string[]> {
  const query = sql<{ name: string }>`SELECT name FROM pragma_table_xinfo(${table})`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** A page does not say which table it is from, so a row is told by its number of columns and its content. */
async function keepRecords(change: Change, kind: Kind, rows: Row[]): Promise<Records[Kind][]> {
  const columns = await columnsOf(change, kind);
  const [clean, dirty]: [Records[Kind][], Records[Kind][]] = [[], []];
  for (const row of rows.filter(({ length }) => length === columns.length)) {
    const record = SCHEMAS[kind].safeParse(jsonIn(row[columns.indexOf('data')])).data;
    if (record) (row[columns.indexOf('dirty')] ? dirty : clean).push(record);
  }
  await change.put(kind, clean, { dirty: false });
  await change.put(kind, dirty, { dirty: true });
  return [...clean, ...dirty];
}

async function keepRows(change: Change, table: string, rows: Row[], fits: (row: Row) => boolean) {
  const { length } = await columnsOf(change, table);
  for (const row of rows.filter(each => each.length === length && fits(each)))
    await sql`INSERT OR IGNORE INTO ${sql.table(table)} VALUES (${sql.join(row)})`.execute(
      change.sql,
    );
}

/** Entries are of no use without their résumé. This one is so old that the real one, from a backup or sync, replaces it. */
async function standInForLostResumes(change: Change, title: string): Promise<number> {
  const { rows } = await sql<{ id: string }>`SELECT DISTINCT resumeId AS id FROM entries
    WHERE deleted = 0 AND resumeId NOT IN (
      SELECT id FROM resumes UNION SELECT id FROM purged WHERE kind = 'resumes')`.execute(
    change.sql,
  );
  const resumes = rows.map(({ id }) =>
    SCHEMAS.resumes.parse({ id, title, createdAt: LONG_AGO, updatedAt: LONG_AGO }),
  );
  await change.put('resumes', resumes, { dirty: true });
  return resumes.length;
}

/** Fills an empty database with what can be read of a damaged file. Gives the number of résumés, applications, letters and templates. */
export async function salvage(
  change: Change,
  file: Uint8Array,
  standInTitle: string,
): Promise<number> {
  const rows = readableRows(file);
  const isKind = ([kind]: Row) => STORED_KINDS.includes(kind as Kind);
  await keepRows(
    change,
    'meta',
    rows,
    ([key, value]) => KEPT_META.includes(key) && !!jsonIn(value),
  );
  await keepRows(change, 'drafts', rows, row => isKind(row) && jsonIn(row[4])?.id === row[1]);
  // A row of the snapshot looks alike, but holds a whole record.
  await keepRows(change, 'purged', rows, row => {
    const version = jsonIn(row[2]);
    return isKind(row) && !!version && !('id' in version);
  });
  let count = 0;
  for (const kind of STORED_KINDS) {
    const records = await keepRecords(change, kind, rows);
    if (COUNTED.includes(kind)) count += records.filter(({ deleted }) => !deleted).length;
  }
  await writeMeta(change.sql, 'setAsideAt', new Date(change.author.now()).toISOString());
  return count + (await standInForLostResumes(change, standInTitle));
}
