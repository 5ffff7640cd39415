import { isBefore } from '../../../../domain/dates/calendarDate';
import type { SectionId } from '../../../../domain/records/entry';
import { hasField } from '../../../../domain/resume/sectionTable';
import type { NewEntry } from '../../../../domain/resume/content';
import { asLine, found, richTextOfLines, type Found } from '../found';
import { near, within } from '../../../pdf/geometry';
import { cellsOf, firstRun, type Line, type Phrase } from '../lines/phrase';
import { JOINT, spanOf } from './atoms';
import { unitsOf, type Head } from './taking';

/** A single date is a degree's end, a certificate's issue, and all the time that a post lasted. */
function datesOf({ period }: Head, section: SectionId): Partial<NewEntry> {
  if (!period) return {};
  const { start, end, range, current, expected } = period;
  if (!hasField(section, 'current'))
    return { startDate: start, endDate: hasField(section, 'endDate') ? end : undefined };
  const endExpected = (expected && hasField(section, 'endExpected')) || undefined;
  if (range) return { startDate: start, endDate: end, current, endExpected };
  return { startDate: section === 'education' ? undefined : start, endDate: start, endExpected };
}

/** Whether the entry's dates say less than the words that they came from. */
const saysLess = ({ period }: Head, { endDate, current, endExpected }: NewEntry) =>
  !!period &&
  (period.loose || (period.range && !endDate && !current) || (period.expected && !endExpected));

/** In ems: the indent of a list whose bullets are pictures. */
const INDENT = { least: 0.6, most: 3 };

function withBullets({ rows, body }: Head): Line[] {
  const leftOf = (phrase: Phrase) => firstRun(phrase).position?.left ?? NaN;
  const edges = rows
    .filter(({ line }) => !body.includes(line))
    .flatMap(({ line }) => cellsOf(line).map(leftOf));
  const isIndented = (line: Line) => {
    const em = firstRun(line).size ?? 0;
    const indent = Math.min(...edges.map(edge => leftOf(line) - edge).filter(by => by > -1));
    return within(indent / em, INDENT.least, INDENT.most);
  };
  const indented = body.some(line => line.depth) ? [] : body.filter(isIndented);
  const isList =
    indented.length > 1 &&
    indented.every(line => near(leftOf(line), leftOf(indented[0] ?? line), 1));
  return isList ? body.map(line => (indented.includes(line) ? { ...line, depth: 1 } : line)) : body;
}

/** The entry, with all that no field took at the top of its description. */
export function finish(head: Head, section: SectionId): Found {
  const rest = unitsOf(head.atoms, JOINT.bar).map(unit => asLine(spanOf(unit, true)));
  const dates = datesOf(head, section);
  const result = found(section, {
    ...dates,
    ...head.values,
    description: richTextOfLines([...rest, ...withBullets(head)]),
  });
  const { entry, leftovers } = result;
  leftovers.push(...head.leftovers);
  const text = head.period?.written ?? '';
  if (entry.startDate && entry.endDate && isBefore(entry.endDate, entry.startDate)) {
    leftovers.push({
      reason: 'beforeStart',
      text: text.includes(entry.endDate.slice(0, 4)) ? text : entry.endDate,
    });
    entry.endDate = undefined;
  } else if (saysLess(head, entry)) leftovers.push({ reason: 'unreadable', text });
  return result;
}
