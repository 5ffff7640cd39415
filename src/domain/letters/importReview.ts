import { z } from 'zod';
import { richTextSchema } from '../richText/richText';

const count = z.number().int().min(0);

const leftOutSchema = z.object({
  /** An `AsideReason`, or one that a later version adds. */
  reason: z.string(),
  page: count,
  text: richTextSchema,
  /** How many blocks of the imported body came before it. */
  at: count,
  restored: z.boolean().optional(),
});
export type LeftOut = z.infer<typeof leftOutSchema>;

/** A word that was cut at the end of a line, as the parts before and after the hyphen. */
const brokenWordSchema = z.object({
  start: z.string(),
  end: z.string(),
  /** How often the body has the word before this place, with or without the hyphen. */
  occurrence: count,
});
export type BrokenWord = z.infer<typeof brokenWordSchema>;

const foundFooterSchema = z.object({
  columns: z.array(z.string()),
  /** Its blocks, where the import took them for body text. */
  inBody: leftOutSchema.optional(),
});
export type FoundFooter = z.infer<typeof foundFooterSchema>;

/** What an import guessed, and what the user has answered. It stays with the template, and is never shared. */
export const importReviewSchema = z.object({
  /** In reading order. */
  leftOut: z.array(leftOutSchema).optional(),
  brokenWords: z.array(brokenWordSchema).optional(),
  /** Whether the user has looked at those two. */
  seen: z.boolean().optional(),
  /** These two are offered until the user answers. `logo` names a stored image. */
  logo: z.string().optional(),
  footer: foundFooterSchema.optional(),
  /** The Word file chose some of its text by If rules, of which only the last result is known. */
  hasRules: z.boolean().optional(),
  /** The people that the letter named, who are still looked for once its salutation is a field. */
  names: z.array(z.string()).optional(),
  /** The keys of the likely fields that stay text. */
  declined: z.array(z.string()).optional(),
});
export type ImportReview = z.infer<typeof importReviewSchema>;
