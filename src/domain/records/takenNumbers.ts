import { z } from 'zod';
import { idSchema, instantSchema, openObject, stampShape } from './common';

const countSchema = z.int().min(0);

/**
 * The running numbers that one letter or one merge took. Each taking is a record of its own that
 * nothing deletes, so no conflict can lower the count.
 */
export const takenNumbersSchema = openObject({
  ...stampShape,
  /** The name of the field. With the text round the count, it makes a series. */
  field: z.string(),
  before: z.string().default(''),
  after: z.string().default(''),
  /** The count is padded with zeros to this length. */
  digits: countSchema.max(20).default(1),
  first: countSchema,
  last: countSchema,
  takenAt: instantSchema,
  letterId: idSchema.optional(),
  /** The user has been told that an earlier taking has some of the same numbers. */
  noted: z.boolean().optional(),
});
export type TakenNumbers = z.infer<typeof takenNumbersSchema>;
