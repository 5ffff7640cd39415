import type {
  EMPLOYMENT_TYPES,
  LANGUAGE_LEVELS,
  PUBLICATION_STATUSES,
  SectionKind,
  SKILL_LEVELS,
} from '../../../domain/records/entry';
import type { PrintedLabel } from '../../../domain/resume/sectionTable/spec';

export type Heading = SectionKind | 'summary';

type Label = 'birthDate' | 'birthPlace' | 'nationality' | PrintedLabel;

/** What a résumé prints in its own language, whatever the language of the interface. */
export interface Wording {
  documentName: string;
  headings: Record<Heading, string>;
  labels: Record<Label, string>;
  present: string;
  expected: string;
  onRequest: string;
  publicationStatus: Record<(typeof PUBLICATION_STATUSES)[number], string>;
  employment: Record<(typeof EMPLOYMENT_TYPES)[number], string>;
  languageLevels: Record<(typeof LANGUAGE_LEVELS)[number], string>;
  skillLevels: Record<(typeof SKILL_LEVELS)[number], string>;
  colon: string;
  comma: string;
  brackets: [string, string];
}

export const LATIN: Pick<Wording, 'colon' | 'comma' | 'brackets'> = {
  colon: ': ',
  comma: ', ',
  brackets: [' (', ')'],
};
export const CJK: typeof LATIN = { colon: '：', comma: '、', brackets: ['（', '）'] };
