import type * as Phone from './sqliteFile';
import type { Calls } from './sqliteWorker';

type Answer = { id: number; result?: unknown; error?: string };

const waiting = new Map<number, (answer: Answer) => void>();
let worker: Worker | undefined;
let lastId = 0;

function start(): Worker {
  const started = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' });
  started.onmessage = ({ data }: MessageEvent<Answer>) => waiting.get(data.id)?.(data);
  started.onerror = ({ message }) => {
    worker = undefined;
    waiting.forEach((settle, id) => settle({ id, error: message || 'SQLite did not load' }));
  };
  return started;
}

function call<Name extends keyof Calls>(name: Name, ...values: Parameters<Calls[Name]>) {
  return new Promise<Awaited<ReturnType<Calls[Name]>>>((resolve, reject) => {
    const id = ++lastId;
    waiting.set(id, ({ result, error }) => {
      waiting.delete(id);
      if (error === undefined) resolve(result as Awaited<ReturnType<Calls[Name]>>);
      else reject(new Error(error));
    });
    (worker ??= start()).postMessage({ id, name, values });
  });
}

export const openSqlite: typeof Phone.openSqlite = async name => ({
  ...(await call('open', name)),
  execute: (sql, values) => call('execute', name, sql, values),
  close: () => call('close', name),
});

export const readSqliteBytes: typeof Phone.readSqliteBytes = name => call('read', name);

export const removeSqlite: typeof Phone.removeSqlite = name => call('remove', name);

export const replaceSqlite: typeof Phone.replaceSqlite = (name, successor) =>
  call('replace', name, successor);

export const removeSetAside: typeof Phone.removeSetAside = name => call('removeSetAside', name);
