import { isBefore } from '../../../../domain/dates/calendarDate';
import type { NewEntry } from '../../../../domain/resume/content';
import { asLine, found, richTextOfLines, type Found } from '../found';
import { near, within } from '../../../pdf/geometry';
import { cellsOf, firstRun, type Line, type Phrase } from '../lines/phrase';
import { JOINT, spanOf } from './atoms';
import { unitsOf, type Head } from './head';

/** Where a single date goes: a degree has its end, a certificate its issue, and a post lasted that long. */
export type LoneDate = 'end' | 'start' | 'both';

function datesOf({ period }: Head, lone: LoneDate): Partial<NewEntry> {
  if (!period) return {};
  const { start, end, range, current, expected } = period;
  const endExpected = expected || undefined;
  if (range) return { startDate: start, endDate: end, current, endExpected };
  return {
    startDate: lone === 'end' || expected ? undefined : start,
    endDate: lone === 'start' && !expected ? undefined : start,
    endExpected,
  };
}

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
export function finish(head: Head, section: NewEntry['section'], lone: LoneDate): Found {
  const rest = unitsOf(head.atoms, JOINT.bar).map(unit => asLine(spanOf(unit, true)));
  const dates = datesOf(head, lone);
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
  } else if (head.period?.loose) leftovers.push({ reason: 'unreadable', text });
  return result;
}
