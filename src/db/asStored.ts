import { memoized } from '../utils/memoized';

const listHoldsUndefined = memoized((items: unknown[]): boolean => items.some(holdsUndefined));

function holdsUndefined(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return value === undefined;
  return Array.isArray(value)
    ? listHoldsUndefined(value)
    : Object.values(value).some(holdsUndefined);
}

/**
 * Drops `undefined`, as storing does, so that contents compare equal to what was stored. The parts
 * that hold none stay the same objects, which spares copying and comparing a long text.
 */
export function asStored<T>(value: T): T {
  if (value === undefined || !holdsUndefined(value)) return value;
  if (Array.isArray(value)) return value.map((item: unknown) => asStored(item ?? null)) as T;
  const fields = Object.entries(value as object).filter(([, field]) => field !== undefined);
  return Object.fromEntries(fields.map(([name, field]) => [name, asStored(field)])) as T;
}
