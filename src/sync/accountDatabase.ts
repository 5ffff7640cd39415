import { v5 } from 'uuid';
import { linkAccount, linkedAccount, type Account } from '../db/account';
import type { Database } from '../db/database';
import { readMeta, writeMeta } from '../db/meta';
import { FIRST_DATABASE } from '../domain/settings';
import { UserError } from '../domain/userError';

type Open = (name: string) => Promise<Database>;
type Identity = Pick<Account, 'serverUrl' | 'userId'>;

export function isSameAccount(one: Identity, other: Identity | undefined): boolean {
  return one.serverUrl === other?.serverUrl && one.userId === other.userId;
}

const otherNames = async ({ sql }: Database) =>
  JSON.parse((await readMeta(sql, 'databases')) ?? '[]') as string[];

/** The first account takes the data that is already on the device; each other one has a database of its own. */
export async function placeAccount(open: Open, account: Identity, maxDatabases = Infinity) {
  const first = await open(FIRST_DATABASE);
  const owner = await linkedAccount(first.sql);
  if (!owner || isSameAccount(account, owner))
    return { name: FIRST_DATABASE, takesLocalData: !owner };
  const name = `account-${v5(JSON.stringify([account.serverUrl, account.userId]), v5.URL)}`;
  if (new Set([FIRST_DATABASE, ...(await otherNames(first)), name]).size > maxDatabases)
    throw new UserError('error.tooManyAccounts', { limit: maxDatabases });
  return { name, takesLocalData: false };
}

/** Makes the database that `placeAccount` named the account's for good. */
export async function claimDatabase(open: Open, name: string, account: Account): Promise<void> {
  if (name !== FIRST_DATABASE) {
    const first = await open(FIRST_DATABASE);
    const names = [...new Set([...(await otherNames(first)), name])];
    await first.write(({ sql }) => writeMeta(sql, 'databases', JSON.stringify(names)));
  }
  await (await open(name)).write(change => linkAccount(change, account), 'sync');
}
