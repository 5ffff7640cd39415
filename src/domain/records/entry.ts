import { z } from 'zod';
import { calendarDateSchema, dateParts, isBefore } from '../dates/calendarDate';
import { richTextSchema } from '../richText/richText';
import { conflictSchema, idSchema, openObject, stampShape } from './common';

export const SECTIONS = [
  'experience',
  'education',
  'skill',
  'language',
  'project',
  'certification',
] as const;
export type Section = (typeof SECTIONS)[number];

export const LANGUAGE_LEVELS = ['basic', 'intermediate', 'fluent', 'native'] as const;
export const SKILL_LEVELS = [1, 2, 3, 4, 5] as const;
export const CEFR_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const;
export const EMPLOYMENT_TYPES = [
  'fullTime',
  'partTime',
  'contract',
  'freelance',
  'internship',
  'apprenticeship',
  'workingStudent',
  'volunteer',
] as const;

const optionalText = z.string().optional();

export const entrySchema = openObject({
  ...stampShape,
  resumeId: idSchema,
  section: z.enum(SECTIONS),
  order: z.int(),
  /** The position, degree, skill, language, project or certificate. */
  title: z.string().default(''),
  /** The employer, school, client or issuer. */
  organisation: optionalText,
  /** For a certification, the day of issue. */
  startDate: calendarDateSchema.optional(),
  /** For a certification, the expiry. */
  endDate: calendarDateSchema.optional(),
  current: z.boolean().default(false),
  description: richTextSchema.optional(),
  level: z
    .union([
      z.enum(LANGUAGE_LEVELS),
      z.literal(SKILL_LEVELS),
      z.string().transform(Number).pipe(z.literal(SKILL_LEVELS)),
    ])
    .optional(),
  /** The person's own word for the level, which prints in its place. */
  levelText: optionalText,
  url: optionalText,
  hidden: z.boolean().optional(),
  location: optionalText,
  employmentType: z.enum(EMPLOYMENT_TYPES).optional(),
  fieldOfStudy: optionalText,
  grade: optionalText,
  endExpected: z.boolean().optional(),
  group: optionalText,
  cefr: z.enum(CEFR_LEVELS).optional(),
  test: optionalText,
  score: optionalText,
  role: optionalText,
  technologies: z.array(z.string()).optional(),
  credentialId: optionalText,
  conflictOf: conflictSchema.optional(),
}).refine(
  ({ startDate = '', endDate = '', current }) =>
    current || !dateParts(startDate) || !dateParts(endDate) || !isBefore(endDate, startDate),
  { path: ['endDate'], message: 'validation.dateRange' },
);
export type Entry = z.infer<typeof entrySchema>;
