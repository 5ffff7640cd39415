import { v5 } from 'uuid';
import { isSameAccount, linkAccount, linkedAccount, type Account } from '../db/account';
import type { Database } from '../db/database';
import { readMeta, writeMeta } from '../db/meta';
import { FIRST_DATABASE } from '../domain/settings';
import { UserError } from '../domain/userError';

type Open = (name: string) => Promise<Database>;

/** One database on the device. Its owner is unknown before a first sign-in, or when it does not open. */
export interface DataSet {
  name: string;
  owner?: Account;
  /** How many résumés, applications, letters and templates it holds. */
  records?: number;
}

export async function knownNames(open: Open): Promise<string[]> {
  const others = await readMeta((await open(FIRST_DATABASE)).sql, 'databases');
  return [FIRST_DATABASE, ...(JSON.parse(others ?? '[]') as string[])];
}

async function register(open: Open, name: string) {
  const others = new Set([...(await knownNames(open)), name]);
  others.delete(FIRST_DATABASE);
  const first = await open(FIRST_DATABASE);
  await first.write(({ sql }) => writeMeta(sql, 'databases', JSON.stringify([...others])));
}

async function describe({ sql }: Database) {
  let records = 0;
  for (const kind of ['resumes', 'applications', 'letters', 'templates'] as const) {
    const { count } = await sql
      .selectFrom(kind)
      .select(eb => eb.fn.countAll<number>().as('count'))
      .where('deleted', '=', 0)
      .executeTakeFirstOrThrow();
    records += count;
  }
  return { owner: await linkedAccount(sql), records };
}

export async function listDataSets(open: Open, current: string): Promise<DataSet[]> {
  const names = new Set([...(await knownNames(open)), current]);
  const sets: DataSet[] = [];
  for (const name of names)
    sets.push({
      name,
      ...(await open(name)
        .then(describe)
        .catch(() => ({}))),
    });
  return sets;
}

/** Where an account's records can live on this device. */
export type Place =
  | { kind: 'own' | 'unclaimed'; name: string }
  /** The account has the database `name`, and the open data looks like the same person's. */
  | { kind: 'joinable'; name: string }
  /** The open data is another account's. It can be taken over, or the account starts the database `name`. */
  | { kind: 'new'; name: string; owner: Account; dataSets: number };

export async function placeAccount(open: Open, account: Account, current: string): Promise<Place> {
  const sets = await listDataSets(open, current);
  const own = sets.find(({ owner }) => isSameAccount(account, owner));
  const { owner, records } = sets.find(({ name }) => name === current) ?? {};
  if (own) {
    const samePerson = !owner || owner.email.toLowerCase() === account.email.toLowerCase();
    return {
      kind: own.name !== current && records && samePerson ? 'joinable' : 'own',
      name: own.name,
    };
  }
  if (!owner) return { kind: 'unclaimed', name: current };
  let name = `account-${v5(JSON.stringify([account.serverUrl, account.userId]), v5.URL)}`;
  // The database that was named after this account may have been taken into another.
  while (sets.some(set => set.name === name)) name = `account-${v5(name, v5.URL)}`;
  return { kind: 'new', name, owner, dataSets: sets.length };
}

/** Makes a database the account's. One that is another account's changes hands only with `takeOver`. */
export async function claimDatabase(
  open: Open,
  name: string,
  account: Account,
  takeOver = false,
): Promise<void> {
  if (name !== FIRST_DATABASE) await register(open, name);
  const database = await open(name);
  const owner = await linkedAccount(database.sql);
  if (owner && !takeOver && !isSameAccount(account, owner))
    throw new UserError('error.databaseTaken');
  await database.write(change => linkAccount(change, account), 'sync');
}
