import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { LANGUAGES } from '../language';
import { PAPERS } from '../paper';
import { richTextSchema } from '../richText/richText';
import { characterCount } from '../text';
import { imageSchema, instantSchema, openObject, requiredText, stampShape } from './common';
import { SECTIONS } from './entry';

export const RESUME_THEMES = ['classic', 'modern', 'minimalist', 'skin', 'pink'] as const;
export type ResumeTheme = (typeof RESUME_THEMES)[number];

export const DENSITIES = ['compact', 'normal', 'airy'] as const;
export type Density = (typeof DENSITIES)[number];

export const MAX_TITLE_LENGTH = 80;

const text = z.string().default('');
const optionalText = z.string().optional();

const personalSchema = openObject({
  fullName: text,
  headline: text,
  email: text,
  phone: text,
  city: text,
  website: text,
  summary: richTextSchema.optional(),
  street: optionalText,
  postcode: optionalText,
  /** The state, province or prefecture. */
  region: optionalText,
  country: optionalText,
  links: z.array(openObject({ label: text, url: text })).optional(),
  nameReading: optionalText,
  birthDate: calendarDateSchema.optional(),
  birthPlace: optionalText,
  nationality: optionalText,
});
export type Personal = z.infer<typeof personalSchema>;
export type PersonalField = keyof Personal;

export const resumeSchema = openObject({
  ...stampShape,
  title: requiredText.refine(
    title => characterCount(title) <= MAX_TITLE_LENGTH,
    'validation.titleLength',
  ),
  targetPosition: text,
  theme: z.enum(RESUME_THEMES).default('classic'),
  paperSize: z.enum(PAPERS).default('a4'),
  photoUri: imageSchema.optional(),
  personal: personalSchema.prefault({}),
  createdAt: instantSchema,
  /** Absent in a résumé from elsewhere, which then follows the interface. */
  language: z.enum(LANGUAGES).optional(),
  density: z.enum(DENSITIES).optional(),
  fitOnePage: z.boolean().optional(),
  photoHidden: z.boolean().optional(),
  hiddenFields: z.array(z.string()).optional(),
  hiddenSections: z.array(z.enum(SECTIONS)).optional(),
  sectionOrder: z.array(z.enum(SECTIONS)).optional(),
  headings: z.record(z.string(), z.string()).optional(),
});
export type Resume = z.infer<typeof resumeSchema>;
