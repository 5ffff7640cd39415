import type { LetterPage } from '../../domain/records/letter';
import type { StarterLabels } from './starterBody';

export const STARTERS = [
  'coverExperienced',
  'coverFirstJob',
  'thankYou',
  'followUp',
  'resignation',
  'reference',
  'invoice',
] as const;
export type Starter = (typeof STARTERS)[number];

/** The fields that starters use besides the known ones. */
export type StarterField =
  | 'expertise'
  | 'achievement'
  | 'motivation'
  | 'degree'
  | 'school'
  | 'practice'
  | 'interview_date'
  | 'topic'
  | 'applied_date'
  | 'last_day'
  | 'person'
  | 'pronoun'
  | 'context'
  | 'strengths'
  | 'work'
  | 'team'
  | 'lead'
  | 'example'
  | 'invoice_number'
  | 'service_date'
  | 'due_date';

/** One language's starters. Their text is in the notation that `starterBody` reads. */
export interface StarterSet {
  page: LetterPage;
  labels: Record<StarterField, StarterLabels[string]>;
  letters: Record<Starter, { name: string; text: string }>;
}
