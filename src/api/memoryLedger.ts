import type { Commit, Ledger, LedgerRow } from '../domain/sync/exchange';

/** All of one account's data. Nothing in it is changed in place, so keeping one is a backup. */
export interface MemoryAccount {
  rows: ReadonlyMap<string, LedgerRow>;
  commits: readonly Commit[];
}

export const EMPTY_ACCOUNT: MemoryAccount = { rows: new Map(), commits: [] };

export function memoryLedger(
  account: MemoryAccount,
  save: (account: MemoryAccount) => void,
): Ledger {
  const { commits } = account;
  let { rows } = account;
  const find = (keys: string[]) => keys.flatMap(key => rows.get(key) ?? []);
  return {
    head: commits[commits.length - 1] ?? { stamp: 0, epoch: '' },
    hasEpoch: async epoch => commits.some(commit => commit.epoch === epoch),
    sizes: async keys => new Map(find(keys).map(({ key, data }) => [key, data.length])),
    read: async keys => new Map(find(keys).map(({ key, data }) => [key, data])),
    changes: async (after, until, limit) =>
      [...rows.values()]
        .filter(({ stamp }) => stamp > after && stamp <= until)
        .sort((a, b) => a.stamp - b.stamp)
        .slice(0, limit)
        .map(({ key, stamp, data }) => ({ key, stamp, size: data.length })),
    async append(added, commit) {
      rows = new Map([...rows, ...added.map(row => [row.key, row] as const)]);
      save({ rows, commits: [...commits, commit] });
    },
  };
}
