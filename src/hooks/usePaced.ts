import throttle from 'lodash.throttle';
import { startTransition, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Pace } from '../utils/pace';

/**
 * `value` at a pace that leaves the keys room. A value with the same parts is no change, and a new
 * `urgent` skips the wait.
 */
export function usePaced<T>(value: T, { pause, every }: Pace, urgent?: unknown): T {
  const last = useRef(value);
  if (!shallowEqual(last.current, value)) last.current = value;
  const latest = last.current;
  const [shown, setShown] = useState(latest);
  const show = useCallback((next: T) => startTransition(() => setShown(next)), []);
  // Without a trailing call the work starts right after a key, and is done before the next one.
  const showIfDue = useMemo(
    () => (every ? throttle(show, every, { trailing: false }) : undefined),
    [show, every],
  );
  useEffect(() => showIfDue?.cancel(), [showIfDue, urgent]);
  useEffect(() => {
    showIfDue?.(latest);
    const timer = setTimeout(() => show(latest), pause);
    return () => clearTimeout(timer);
  }, [latest, pause, show, showIfDue]);
  return shown;
}
