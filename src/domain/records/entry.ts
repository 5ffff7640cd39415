import { z } from 'zod';
import { calendarDateSchema, dateParts, isBefore } from '../dates/calendarDate';
import { richTextSchema } from '../richText/richText';
import { conflictSchema, idSchema, openObject, stampShape } from './common';
import { isOneOf } from './laterValues';

/** Every résumé has these. */
export const STANDARD_SECTIONS = [
  'experience',
  'education',
  'skill',
  'language',
  'project',
  'certification',
] as const;
export const EXTRA_KINDS = [
  'volunteering',
  'award',
  'publication',
  'course',
  'reference',
  'interest',
] as const;
/** The shapes of a section that the user names. */
export const OWN_KINDS = ['ownDated', 'ownList', 'ownText'] as const;
export const SECTION_KINDS = [...STANDARD_SECTIONS, ...EXTRA_KINDS, ...OWN_KINDS] as const;
export type StandardSection = (typeof STANDARD_SECTIONS)[number];
export type SectionKind = (typeof SECTION_KINDS)[number];

const kindSchema = z.enum(SECTION_KINDS);
const furtherSchema = z.templateLiteral([kindSchema, '.', z.string().regex(/^[\w-]{1,40}$/)]);
const sectionIdSchema = z.union([kindSchema, furtherSchema]);

/** A kind, or a kind and a suffix. So an entry tells its shape even when its résumé does not list the section. */
export type SectionId = z.infer<typeof sectionIdSchema>;

export const isSectionId = (id: unknown): id is SectionId =>
  isOneOf(SECTION_KINDS, id) || furtherSchema.safeParse(id).success;
export const isStandard = (id: string): id is StandardSection => isOneOf(STANDARD_SECTIONS, id);
export const kindOf = (id: SectionId) => id.split('.', 1)[0] as SectionKind;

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

export const PUBLICATION_STATUSES = ['preprint', 'underReview', 'accepted', 'inPress'] as const;

const optionalText = z.string().optional();

const hiddenBulletSchema = openObject({
  /** How many of the description's bullets and paragraphs come before it. */
  after: z.int().min(0),
  /** How far it is indented. */
  depth: z.int().min(0),
  text: richTextSchema,
});
export type HiddenBullet = z.infer<typeof hiddenBulletSchema>;

export const entrySchema = openObject({
  ...stampShape,
  resumeId: idSchema,
  section: sectionIdSchema,
  order: z.int(),
  /** What the entry is called: a position, a degree, a skill, a referee's name. */
  title: z.string().default(''),
  /** The employer, school, client, issuer or journal. */
  organisation: optionalText,
  /** Also the one date of a certificate, an award or a publication. */
  startDate: calendarDateSchema.optional(),
  /** For a certification, the expiry. */
  endDate: calendarDateSchema.optional(),
  current: z.boolean().default(false),
  description: richTextSchema.optional(),
  /** Not in `description`, where version 1.0.0 would print them, or drop a mark that hid them. */
  hiddenBullets: z.array(hiddenBulletSchema).optional(),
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
  newPage: z.boolean().optional(),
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
  /** On a 履歴書, the person's own words in place of 入学 or 入社, and of 卒業 or 退社. */
  joinedAs: optionalText,
  leftAs: optionalText,
  /** On a 職務経歴書, the employer's business and size. */
  employerProfile: optionalText,
  /** The time that volunteering or a course takes. */
  commitment: optionalText,
  /** An award's rank or amount. */
  distinction: optionalText,
  authors: optionalText,
  /** A publication's volume, issue and pages. */
  citation: optionalText,
  publicationStatus: z.enum(PUBLICATION_STATUSES).optional(),
  doi: optionalText,
  relationship: optionalText,
  email: optionalText,
  phone: optionalText,
  keywords: z.array(z.string()).optional(),
  detail: optionalText,
  conflictOf: conflictSchema.optional(),
}).refine(
  ({ startDate = '', endDate = '', current }) =>
    current || !dateParts(startDate) || !dateParts(endDate) || !isBefore(endDate, startDate),
  { path: ['endDate'], message: 'validation.dateRange' },
);
export type Entry = z.infer<typeof entrySchema>;
