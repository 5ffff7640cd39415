import type { NewEntry } from '../../../domain/resume/content';
import { joined, truncate } from '../../../domain/text';

const MAX_LENGTH = 100;

export const entryName = ({ title, fieldOfStudy, organisation }: NewEntry) =>
  truncate(joined([title || fieldOfStudy, organisation], ' · '), MAX_LENGTH);
