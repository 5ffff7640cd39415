import { isObject } from '../../documents/jsonResume/parts';
import type { Origin } from '../../documents/jsonResume/readMarkdown';
import { withoutColourCodes } from '../../domain/text';
import type { Leftover, Reading, Remark } from '../resume/importedResume';

/** Keys, and positions counted from 1. */
export type Path = (string | number)[];

/** What reading a file has found for the review, by its place in the file. */
export interface Findings {
  origin: Origin;
  leftovers: (Pick<Leftover, 'reason' | 'text'> & { path: Path })[];
  remarks: (Omit<Remark, 'entries'> & { path: Path })[];
}

/** The texts in a value, in the file's order, until there are `room` characters. */
export function textsIn(value: unknown, room = Infinity): string[] {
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

/** All that a value says, with a line for each object of a list. */
function wholeText(value: unknown): string {
  const lines = Array.isArray(value) && value.some(isObject) ? value : [value];
  return (
    textOf(
      lines
        .map(line => textsIn(line).join(' · '))
        .filter(Boolean)
        .join('\n'),
    ) ?? ''
  );
}

const CONTROL_CHARACTERS = /(?![\t\r\n])\p{Cc}/gu;

function textOf(value: unknown): string | undefined {
  if (typeof value !== 'string' && typeof value !== 'number') return undefined;
  return withoutColourCodes(String(value)).replace(CONTROL_CHARACTERS, ' ').trim();
}

/** One object of the file. It remembers which keys were read, so that no other is lost unnoticed. */
export class Source {
  private readonly unread: Map<string, unknown>;

  constructor(
    value: Record<string, unknown>,
    private readonly findings: Findings,
    readonly path: Path = [],
  ) {
    this.unread = new Map(Object.entries(value));
  }

  get origin(): Origin {
    return this.findings.origin;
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
  leave(key: string | Path, value: unknown, reason: Leftover['reason']): undefined {
    const text = wholeText(value);
    if (text) this.findings.leftovers.push({ path: this.path.concat(key), reason, text });
    return undefined;
  }

  /** Notes a guess for the review, and gives the values of its first reading. */
  guess(kind: Remark['kind'], written: string, ...readings: [Reading, ...Reading[]]) {
    this.findings.remarks.push({ path: this.path, kind, written, readings });
    return readings[0].values;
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

  private within<T>(path: Path, value: Record<string, unknown>, read: (source: Source) => T): T {
    const source = new Source(value, this.findings, [...this.path, ...path]);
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
