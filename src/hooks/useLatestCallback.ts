import { useCallback, useRef } from 'react';

/** The same function on every render, which calls the latest `callback`. Memoised children then stay as they are. */
export function useLatestCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(callback);
  latest.current = callback;
  return useCallback((...args) => latest.current(...args), []);
}
