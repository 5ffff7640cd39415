import type { Language } from '../../domain/language';
import type { Content } from '../../domain/records/kinds';
import { byOrder } from '../../domain/resume/order';
import { groupBy } from '../../utils/collections';
import type { PrintDocument } from '../printDocument';
import { resumeDocument } from './resumeDocument';

/** More of one section than a page holds, even of skills. */
const ENTRIES_ON_A_PAGE = 200;

/** As much of a résumé as a thumbnail needs, which takes no longer for a very long one. */
export function openingDocument(
  resume: Content<'resumes'>,
  entries: readonly Content<'entries'>[],
  fallbackLanguage: Language,
): PrintDocument {
  const shown = entries.filter(({ hidden }) => !hidden).sort(byOrder);
  const sections = [...groupBy(shown, ({ section }) => section).values()];
  const first = sections.flatMap(section => section.slice(0, ENTRIES_ON_A_PAGE));
  return resumeDocument(resume, first, fallbackLanguage);
}
