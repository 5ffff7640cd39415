import { z } from 'zod';

/** Keeps fields that this release does not know, without widening the inferred type. */
export function openObject<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.looseObject(shape) as unknown as z.ZodObject<Shape>;
}

export const idSchema = z.string().min(1).max(100);

const SHORT_OFFSET = /(:\d\d(?:\.\d+)?[+-]\d\d)(\d\d)?$/;

/** ISO 8601 as other programs write it: a space for the T, or an offset such as +0100 or +01. */
const withUsualSigns = (text: string) =>
  text
    .replace(' ', 'T')
    .replace(SHORT_OFFSET, (_all, head: string, minutes: string = '00') => `${head}:${minutes}`);

/** Normalised to UTC with milliseconds, so that text order is time order. */
export const instantSchema = z
  .string()
  .max(40)
  .overwrite(withUsualSigns)
  .check(z.iso.datetime({ offset: true, local: true }))
  .transform(text => new Date(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`).toISOString())
  // An offset, or the next edit, must not carry it beyond four-digit years.
  .refine(instant => /^[0-8]/.test(instant));

export const requiredText = z.string().refine(text => text.trim() !== '', 'validation.required');

/** `<sha-256>.jpg` or `<sha-256>.png` in the database's image folder; a `data:` URI in backups and sync. */
export const imageSchema = z.string();

const markSchema = z.string().max(130);

/** Which version last changed each field, as marks (`markOf`). It holds for the version that `of` names. */
const originsSchema = openObject({
  of: markSchema,
  fields: z.record(z.string(), markSchema),
  /** For the fields that are not listed. */
  rest: markSchema,
  /** The version in the backup that Replace all made this one from; empty where it deleted the record. */
  backup: markSchema.optional(),
});
export type Origins = z.infer<typeof originsSchema>;

export const stampShape = {
  id: idSchema,
  updatedAt: instantSchema,
  deleted: z.boolean().default(false),
  /** The install that wrote this version; empty when it came from a file that does not say. */
  writer: z.string().max(100).default(''),
  /** The latest `updatedAt` from each writer that this version was made in knowledge of. */
  seen: z.record(z.string(), instantSchema).default({}),
  origins: originsSchema.optional(),
};

export type Stamp = z.infer<z.ZodObject<typeof stampShape>>;

/** On a conflict copy: the record and the field whose losing text it holds. */
export const conflictSchema = openObject({
  id: idSchema,
  field: z.enum(['body', 'description', 'summary', 'jobDescription', 'notes']),
});
export type Conflict = z.infer<typeof conflictSchema>;
