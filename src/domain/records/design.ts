import { z } from 'zod';
import { openObject } from './common';

export const TYPEFACES = [
  'garamond',
  'lora',
  'serif',
  'sans',
  'source-sans',
  'inter',
  'poppins',
] as const;
export type Typeface = (typeof TYPEFACES)[number];

export const SIZES = ['small', 'normal', 'large'] as const;
export const MARGIN_WIDTHS = ['narrow', 'normal', 'wide'] as const;

export const DATE_STYLES = ['short', 'long', 'numeric', 'year'] as const;
export type DateStyle = (typeof DATE_STYLES)[number];

export const PHOTO_SHAPES = ['portrait', 'rounded', 'square', 'circle'] as const;
export type PhotoShape = (typeof PHOTO_SHAPES)[number];

/** What a résumé sets differently from its theme and language. */
export const designSchema = openObject({
  /** `#rrggbb`, as chosen. It prints darker where that is needed to read it. */
  accent: z.string().max(60).optional(),
  typeface: z.enum(TYPEFACES).optional(),
  textSize: z.enum(SIZES).optional(),
  margins: z.enum(MARGIN_WIDTHS).optional(),
  dateStyle: z.enum(DATE_STYLES).optional(),
  photoShape: z.enum(PHOTO_SHAPES).optional(),
  photoSize: z.enum(SIZES).optional(),
});
export type Design = z.infer<typeof designSchema>;
