import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { isLaterKind, type Kind } from '../records/kinds';
import { KIND_NAME } from '../records/laterKinds';

/** Version 2 has image references and records of any kind. A message of version 1 names no version. */
export const PROTOCOL = 2;

export const PAGE_BYTES = 1_000_000;
export const PAGE_RECORDS = 1000;
export const MAX_RECORD_BYTES = 15_000_000;
export const MAX_BODY_BYTES = 16_000_000;
export const MAX_HELD = 20_000;
export const MAX_WANTED = 100;

export const signOutRequestSchema = z.object({ refreshToken: z.string().max(200) });
export type SignOutRequest = z.infer<typeof signOutRequestSchema>;

export const signInRequestSchema = z.union([
  z.object({ email: z.string().max(320), password: z.string().max(1024) }),
  signOutRequestSchema,
]);
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const tokensSchema = z.object({
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
  userId: z.string().min(1),
});
export type Tokens = z.infer<typeof tokensSchema>;

/** Each record is judged on its own, so that a bad one does not block the others. */
const recordList = z.custom<unknown[]>(Array.isArray);

/** The length is checked first, so that a long list of wrong items makes one error. */
const nameList = (max: number, name: RegExp) =>
  z.custom<string[]>(
    list =>
      Array.isArray(list) &&
      list.length <= max &&
      list.every(item => typeof item === 'string' && name.test(item)),
  );

const MAX_KINDS = 100;

function isPage(value: unknown): boolean {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return false;
  const lists = Object.entries(value);
  return (
    lists.length <= MAX_KINDS &&
    lists.every(([name, list]) => KIND_NAME.test(name) && Array.isArray(list)) &&
    sumBy(lists, ([, list]) => (list as unknown[]).length) <= PAGE_RECORDS
  );
}

export const syncRequestSchema = z.strictObject({
  protocol: z.int().min(PROTOCOL).optional(),
  /** The `shortName` of each image that the device has, which the reply then only names. */
  held: nameList(MAX_HELD, /^[0-9a-f]{16}$/).optional(),
  /** Images that the device has lost. */
  wanted: nameList(MAX_WANTED, /^[0-9a-f]{64}\.(jpg|png)$/).optional(),
  /** From the last reply that was applied; absent at first. */
  epoch: z
    .string()
    .regex(/^[\w-]{0,100}$/)
    .optional(),
  cursor: z
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .default(0),
  pageBytes: z.int().min(1).max(PAGE_BYTES).default(PAGE_BYTES),
  records: z.custom<Record<string, unknown[]>>(isPage).default({}),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const refusalSchema = z.object({
  kind: z.string(),
  id: z.string(),
  field: z.string(),
  /** Absent when the record itself is at fault. */
  reason: z.string().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const syncReplySchema = z.object({
  protocol: z.int().optional(),
  /** The server no longer has the history that the request's epoch names, and did nothing. */
  restored: z.boolean(),
  /** This request brought back a purged record, so the next will be told `restored`. */
  revived: z.boolean().optional(),
  epoch: z.string(),
  /** The request's cursor. */
  since: z.int(),
  cursor: z.int().min(0),
  more: z.boolean(),
  timestamp: z.iso.datetime(),
  records: z.record(z.string(), recordList),
  refused: z.array(refusalSchema),
  /** Images that these records name and the server does not have. */
  lacking: z.array(z.string()).optional(),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

export const keyOf = (list: string, id: string) => `${list}/${id}`;

/** The kind of the records in the list of this name. */
export const kindOf = (list: string) => (isLaterKind(list) ? 'later' : (list as Kind));

/** The id under which a device stores an item of this list. */
export const storedId = (list: string, id: string) => (isLaterKind(list) ? keyOf(list, id) : id);

export function splitKey(key: string): { list: string; kind: Kind } {
  const list = key.slice(0, key.indexOf('/'));
  return { list, kind: kindOf(list) };
}

/** The id of something that may not be a record at all. */
export function idOf(value: unknown): string {
  const id = (value as { id?: unknown } | null | undefined)?.id;
  return typeof id === 'string' ? id : '';
}

/** The leading items that fit into `bytes`, and at least one, so that every page makes progress. */
export function firstPage<T>(items: readonly T[], bytes: number, sizeOf: (item: T) => number): T[] {
  let used = 0;
  const end = items.findIndex((item, index) => {
    used += sizeOf(item);
    return index === PAGE_RECORDS || (index > 0 && used > bytes);
  });
  return items.slice(0, end < 0 ? items.length : end);
}
