/** Runs `work` once for each key. A failure is forgotten, so the next call tries again. */
export function remember<Key, Value>(work: (key: Key) => Promise<Value>) {
  const results = new Map<Key, Promise<Value>>();
  return (key: Key): Promise<Value> => {
    let result = results.get(key);
    if (!result) {
      result = work(key);
      results.set(key, result);
      result.catch(() => results.delete(key));
    }
    return result;
  };
}
