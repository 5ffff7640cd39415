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

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
