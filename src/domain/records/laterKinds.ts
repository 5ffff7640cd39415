import { z } from 'zod';
import { openObject, stampShape } from './common';

export const KIND_NAME = /^[a-z][A-Za-z0-9]{0,39}$/;

/** A record of a kind that a later release added. Its id is that kind's name, a slash and its own id. */
export const laterSchema = openObject({ ...stampShape, id: z.string().regex(/^\w+\/.{1,100}$/) });
export type LaterRecord = z.infer<typeof laterSchema>;

/** An item of the list `name` in a backup or a sync reply, as the kind `later` holds it. */
export function asLater(name: string, value: unknown): unknown {
  const id = (value as { id?: unknown } | null | undefined)?.id;
  return typeof id === 'string' ? { ...(value as object), id: `${name}/${id}` } : undefined;
}

/** The reverse of `asLater`. */
export function fromLater<T extends { id: string }>(record: T): [name: string, record: T] {
  const slash = record.id.indexOf('/');
  return [record.id.slice(0, slash), { ...record, id: record.id.slice(slash + 1) }];
}
