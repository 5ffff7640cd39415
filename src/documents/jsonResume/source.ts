import { truncate } from '../../domain/text';

/** Something in the file that the new résumé does not hold. */
export interface Leftover {
  /** Keys, and positions counted from 1. */
  path: (string | number)[];
  reason: 'noPlace' | 'unreadable' | 'ambiguous' | 'beforeStart' | 'notFetched';
  /** The start of what it says. */
  text: string;
}

const EXCERPT_LENGTH = 160;

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The texts in a value, in the file's order, until there are `room` characters. */
export function textsIn(value: unknown, room: number): string[] {
  const texts: string[] = [];
  const waiting = [value];
  for (let left = room; waiting.length > 0 && left > 0;) {
    const next = waiting.pop();
    if (typeof next === 'object' && next !== null) {
      for (const child of Object.values(next).reverse()) waiting.push(child);
    } else if (next !== null && next !== undefined && String(next).trim() !== '') {
      texts.push(String(next).trim().slice(0, room));
      left -= String(next).length;
    }
  }
  return texts;
}

const NAMING_KEYS = ['name', 'title', 'organization', 'position'];
const nameOf = (item: unknown) =>
  (isObject(item) &&
    NAMING_KEYS.map(key => item[key]).find(name => typeof name === 'string' && name.trim())) ||
  item;

function excerptOf(value: unknown): string {
  const texts = textsIn(Array.isArray(value) ? value.map(nameOf) : value, EXCERPT_LENGTH * 2);
  const whole = texts.join(' · ').replace(/\s+/g, ' ');
  const start = truncate(whole, EXCERPT_LENGTH);
  return start === whole ? whole : `${start}…`;
}

const CONTROL_CHARACTERS = /(?![\t\r\n])\p{Cc}/gu;

function textOf(value: unknown): string | undefined {
  if (typeof value !== 'string' && typeof value !== 'number') return undefined;
  return String(value).replace(CONTROL_CHARACTERS, ' ').trim();
}

/** One object of the file. It remembers which keys were read, so that no other is lost unnoticed. */
export class Source {
  private readonly unread: Map<string, unknown>;

  constructor(
    value: Record<string, unknown>,
    private readonly leftovers: Leftover[],
    private readonly path: Leftover['path'] = [],
  ) {
    this.unread = new Map(Object.entries(value));
  }

  take(key: string): unknown {
    const value = this.unread.get(key);
    this.unread.delete(key);
    return value ?? undefined;
  }

  peek(key: string): unknown {
    return this.unread.get(key) ?? undefined;
  }

  /** Lists a value for the review, unless it says nothing. */
  leave(key: string | Leftover['path'], value: unknown, reason: Leftover['reason']): undefined {
    const text = excerptOf(value);
    if (text) this.leftovers.push({ path: this.path.concat(key), reason, text });
    return undefined;
  }

  /** The first of these keys that has text. A later key is used up only if it says the same. */
  text(...keys: string[]): string | undefined {
    let found: string | undefined;
    for (const key of keys) {
      const text = textOf(this.peek(key));
      if (text === undefined) this.leave(key, this.take(key), 'unreadable');
      else if (!found || found === text) found = textOf(this.take(key)) || undefined;
    }
    return found;
  }

  /** Text that must make sense to `read`. */
  parsed<T>(keys: string[], read: (text: string) => T | undefined): T | undefined {
    const key = keys.find(name => textOf(this.peek(name))) ?? keys.slice(0, 1);
    const text = this.text(...keys);
    return text === undefined ? undefined : (read(text) ?? this.leave(key, text, 'unreadable'));
  }

  oneOf<T extends string>(key: string, values: readonly T[]): T | undefined {
    return this.parsed([key], text => values.find(value => value === text));
  }

  flag(...keys: string[]): boolean | undefined {
    const key = keys.find(name => typeof this.peek(name) === 'boolean');
    return key === undefined ? undefined : this.take(key) === true;
  }

  /** A list of texts, or one text in its place. */
  texts(key: string): string[] {
    return [this.take(key)].flat().flatMap((item, index) => {
      const text = textOf(item) ?? this.leave([key, index + 1], item, 'unreadable');
      return text ? [text] : [];
    });
  }

  private within<T>(
    path: Leftover['path'],
    value: Record<string, unknown>,
    read: (source: Source) => T,
  ): T {
    const source = new Source(value, this.leftovers, [...this.path, ...path]);
    const result = read(source);
    source.finish();
    return result;
  }

  /** An object, which counts as empty when it is missing. Bare text stands for its `textKey`. */
  object<T>(key: string, read: (source: Source) => T, textKey?: string): T {
    const value = this.take(key);
    if (textKey && typeof value === 'string') return this.within([key], { [textKey]: value }, read);
    if (!isObject(value)) this.leave(key, value, 'unreadable');
    return this.within([key], isObject(value) ? value : {}, read);
  }

  /** A list of objects, or one in its place. Bare text stands for an object's `textKey`. */
  objects<T>(key: string, textKey: string, read: (source: Source) => T[]): T[] {
    return [this.take(key)].flat().flatMap((item, index) => {
      const value = typeof item === 'string' ? { [textKey]: item } : item;
      if (isObject(value)) return this.within([key, index + 1], value, read);
      this.leave([key, index + 1], item, 'unreadable');
      return [];
    });
  }

  finish(): void {
    for (const [key, value] of this.unread) this.leave(key, value, 'noPlace');
  }
}
