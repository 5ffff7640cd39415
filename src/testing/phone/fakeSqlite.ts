import Sqlite from 'better-sqlite3';

export const databases = new Map();

/** op-sqlite over real SQLite: it answers from another thread, and binds booleans as numbers. */
export async function openAsync({ name }) {
  const db = new Sqlite(':memory:');
  databases.set(name, db);
  return {
    async execute(sql, parameters = []) {
      await new Promise(setImmediate);
      const statement = db.prepare(sql);
      const values = parameters.map(value => (typeof value === 'boolean' ? Number(value) : value));
      return statement.reader
        ? { rows: statement.all(values), rowsAffected: 0 }
        : { rows: [], rowsAffected: statement.run(values).changes };
    },
    getDbPath: () => `/data/databases/${name}`,
    closeAsync: async () => void db.close(),
  };
}
