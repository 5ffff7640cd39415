import { useRef } from 'react';

/** The last value given while `live`. It keeps what is out of sight from rendering on each keystroke. */
export function useHeld<T>(value: T, live: boolean): T {
  const held = useRef(value);
  if (value !== undefined && (live || held.current === undefined)) held.current = value;
  return held.current;
}
