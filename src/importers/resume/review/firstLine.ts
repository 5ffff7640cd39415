import type { SectionId } from '../../../domain/records/entry';
import type { NewEntry } from '../../../domain/resume/content';
import { hasField, isDated } from '../../../domain/resume/sectionTable';
import { periodsIn } from '../classify/vocabulary/periods';
import { endsBeforeStart } from './review';

const SEPARATOR = /\s[|·–—-]\s|,\s|[、，｜]/;
const AT_EDGES = /^[\s,:|·–—)）、，-]+|[\s,:|·–—(（、，-]+$/g;

/**
 * The dates that open or close a line, and what else it says. Dates within a sentence stay there,
 * and so do those that the section's fields cannot hold whole.
 */
export function datesIn(text: string, section: SectionId) {
  const [period, second] = isDated(section) ? periodsIn(text) : [];
  if (!period || second || period.loose || period.expected) return undefined;
  const { from, to, start, end, range, current } = period;
  const [before = '', after = ''] = [text.slice(0, from), text.slice(to)];
  const sides = [before, after].map(side => side.replace(AT_EDGES, ''));
  const standsApart = range || !before || /\S/.test(before.slice(sides[0]?.length));
  if (sides.every(Boolean) || !standsApart) return undefined;
  const lasts = hasField(section, 'current');
  if (range && !lasts) return undefined;
  const lone = {
    startDate: section === 'education' ? undefined : start,
    ...(lasts && { endDate: start }),
  };
  const dates = range ? { startDate: start, endDate: end, current } : lone;
  const reversed = endsBeforeStart({ section, title: '', current: false, ...dates });
  return reversed ? undefined : { dates, rest: sides.join('') };
}

/** "Nurse, Acme" in the first line of a post. With more parts, no cut is surer than another. */
export function namesOf(
  text: string,
  section: SectionId,
): Pick<NewEntry, 'title' | 'organisation'> {
  const [title = '', organisation, more] = text.split(SEPARATOR);
  const isPair = organisation && !more && hasField(section, 'organisation') && !/[(（]/.test(title);
  return isPair ? { title, organisation } : { title: text };
}
