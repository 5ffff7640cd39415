import { createContext, useContext } from 'react';
import type { Database } from '../db/database';

export const DatabaseContext = createContext<Database | undefined>(undefined);

export function useDatabase(): Database {
  const database = useContext(DatabaseContext);
  if (!database) throw new Error('useDatabase needs a DatabaseGate above it');
  return database;
}
