import { z } from 'zod';
import { placeholderNames } from '../letters/fields';
import { importReviewSchema } from '../letters/importReview';
import { richTextSchema } from '../richText/richText';
import {
  conflictSchema,
  idSchema,
  imageSchema,
  instantSchema,
  openObject,
  requiredText,
  stampShape,
} from './common';

export const LETTER_LAYOUTS = ['plain', 'usBlock', 'din5008', 'japanese'] as const;
export type LetterLayout = (typeof LETTER_LAYOUTS)[number];

export const TYPEFACES = ['sans', 'serif'] as const;

const pageShape = {
  body: richTextSchema,
  layout: z.enum(LETTER_LAYOUTS).optional(),
  typeface: z.enum(TYPEFACES).optional(),
  logoUri: imageSchema.optional(),
  signatureUri: imageSchema.optional(),
  conflictOf: conflictSchema.optional(),
};

export const letterSchema = openObject({
  ...stampShape,
  ...pageShape,
  title: z.string().default(''),
  applicationId: idSchema.optional(),
  templateId: idSchema.optional(),
  /** A language tag; `languageOf` gives the one to print in. */
  language: z.string().default('en'),
});
export type Letter = z.infer<typeof letterSchema>;

export const templateSchema = openObject({
  ...stampShape,
  ...pageShape,
  name: requiredText,
  category: z.string().default('Other'),
  placeholders: z.array(z.string()).default([]),
  sourcePdfName: z.string().optional(),
  importReview: importReviewSchema.optional(),
  language: z.string().optional(),
  favourite: z.boolean().optional(),
  /** The template with the latest value is the default cover letter. */
  defaultSince: instantSchema.optional(),
}).overwrite(template => {
  // The body decides, whoever wrote the record. A list that agrees with it keeps its order.
  const names = placeholderNames(template.body);
  const listed = new Set(template.placeholders);
  const agrees =
    template.placeholders.length === names.length && names.every(name => listed.has(name));
  return agrees ? template : { ...template, placeholders: names };
});
export type Template = z.infer<typeof templateSchema>;

/** How a letter or template looks on paper. */
export type LetterPage = Pick<Letter, 'layout' | 'typeface' | 'logoUri' | 'signatureUri'>;

export function pageOf({ layout, typeface, logoUri, signatureUri }: LetterPage): LetterPage {
  return { layout, typeface, logoUri, signatureUri };
}
