import { z } from 'zod';
import { KINDS, type Kind } from '../records/kinds';

export const PAGE_BYTES = 1_000_000;
export const PAGE_RECORDS = 1000;
export const MAX_RECORD_BYTES = 15_000_000;
export const MAX_BODY_BYTES = 16_000_000;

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

export const syncRequestSchema = z.strictObject({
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
  records: z
    .partialRecord(z.enum(KINDS), recordList)
    .refine(lists => Object.values(lists).flat().length <= PAGE_RECORDS)
    .default({}),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncReplySchema = z.object({
  /** The server no longer has the history that the request's epoch names, and did nothing. */
  restored: z.boolean(),
  epoch: z.string(),
  /** The request's cursor. */
  since: z.int(),
  cursor: z.int().min(0),
  more: z.boolean(),
  timestamp: z.iso.datetime(),
  records: z.record(z.string(), recordList),
  refused: z.array(z.object({ kind: z.enum(KINDS), id: z.string(), field: z.string() })),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

export const keyOf = (kind: Kind, id: string) => `${kind}/${id}`;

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
