/** Cuts a list before each item for which `startsGroup` holds. */
export function splitWhere<T>(
  items: readonly T[],
  startsGroup: (item: T, previous: T, group: [T, ...T[]], index: number) => boolean,
): [T, ...T[]][] {
  const groups: [T, ...T[]][] = [];
  items.forEach((item, index) => {
    const group = groups[groups.length - 1];
    if (group && !startsGroup(item, lastOf(group), group, index)) group.push(item);
    else groups.push([item]);
  });
  return groups;
}

export const lastOf = <T>(items: readonly [T, ...T[]]) => items[items.length - 1] as T;

/** es-toolkit's gives an object, which would put a group called "2020" first and lose one called "__proto__". */
export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const median = (values: readonly number[]) =>
  [...values].sort((a, b) => a - b)[(values.length - 1) >> 1] ?? 0;

/** The part of the items, from 0 to 1, that pass the test. */
export const shareOf = <T>(items: readonly T[], test: (item: T, index: number) => boolean) =>
  items.filter(test).length / (items.length || 1);

/** The value that most of the characters have. */
export function prevailing<T extends { text: string }, Value>(
  items: readonly T[],
  valueOf: (item: T) => Value,
): Value | undefined {
  const [first] = items;
  const usual = first && valueOf(first);
  if (items.every(item => valueOf(item) === usual)) return usual;
  const counts = new Map<Value, number>();
  let best: Value | undefined;
  let most = -1;
  for (const item of items) {
    const value = valueOf(item);
    const count = (counts.get(value) ?? 0) + item.text.length;
    counts.set(value, count);
    if (count > most) [best, most] = [value, count];
  }
  return best;
}
