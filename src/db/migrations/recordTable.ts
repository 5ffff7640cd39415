// Released steps are made with these, so what they give never changes.

export function recordTable(name: string, derived: Record<string, string>): string[] {
  const columns = Object.entries(derived).map(
    ([column, value]) => `${column} AS (${value}) STORED,`,
  );
  return [
    // `data` comes last, so that reading the other columns never follows its overflow pages.
    `CREATE TABLE ${name} (
      id TEXT PRIMARY KEY NOT NULL,
      updatedAt TEXT NOT NULL,
      deleted INTEGER NOT NULL,
      dirty INTEGER NOT NULL,
      deletionSyncedAt TEXT,
      ${columns.join('\n')}
      search TEXT NOT NULL,
      data TEXT NOT NULL
    )`,
    `CREATE INDEX ${name}_dirty ON ${name} (id) WHERE dirty = 1`,
    `CREATE INDEX ${name}_purge ON ${name} (deletionSyncedAt) WHERE deletionSyncedAt IS NOT NULL`,
  ];
}

export const fields = (...names: string[]) =>
  Object.fromEntries(names.map(name => [name, `data ->> '${name}'`]));
