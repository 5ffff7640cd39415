import type { Section } from '../../domain/records/entry';

/** The key under which the format holds each section. */
export const SECTION_KEYS: Record<Section, string> = {
  experience: 'work',
  education: 'education',
  skill: 'skills',
  language: 'languages',
  project: 'projects',
  certification: 'certificates',
};

/** The sections of the format that a résumé here does not have. */
export const OTHER_SECTIONS = [
  'volunteer',
  'awards',
  'publications',
  'interests',
  'references',
] as const;
