import { memoize } from 'es-toolkit/function';

/** Runs `work` once for each key. A failure is forgotten, so the next call tries again. */
export function remember<Key, Value>(work: (key: Key) => Promise<Value>) {
  const remembered = memoize((key: Key): Promise<Value> => {
    const result = work(key);
    result.catch(() => remembered.cache.delete(key));
    return result;
  });
  return remembered;
}
