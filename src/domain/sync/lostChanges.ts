import { difference } from 'es-toolkit/array';
import type { Stamp } from '../records/common';
import { recordName, type Kind } from '../records/kinds';
import type { Resume } from '../records/resume';
import { FORM_PROSE } from './merge';
import { fieldsOf, lostFields, originOf } from './origins';
import { hasSeen, readMark } from './stamp';

/** What was changed on this device, and gave way to a later change of the same record elsewhere. */
export interface LostChange {
  kind: Kind;
  name: string;
  /** The short texts among it, so that they can be typed again. */
  texts: string[];
}

/** Kept in another way (as a conflict copy, or by the status history), or not the user's own doing. */
const NOT_LOST = new Set([
  ...['body', 'description', 'summary', 'jobDescription', 'notes', 'placeholders'],
  ...Object.keys(FORM_PROSE),
  ...['status', 'statusEventId', 'createdAt', 'at', 'orderAt', 'entriesSeen', 'conflictOf'],
]);

/** An application gets these back where the winner has none. */
const RESTORED = new Set(['appliedAt', 'letterId']);

const isTyped = (field: string) => !/(Id|Uri)$/.test(field);

const headingsOf = ({ addedSections = {} }: Partial<Resume>) =>
  Object.values(addedSections).map(({ heading }) => heading);

/** A section outlives the version that added it, but its heading does not. */
const lostHeadings = (winner: Stamp, loser: Stamp) =>
  difference(headingsOf(loser), headingsOf(winner));

export function lostChange(
  kind: Kind,
  winner: Stamp,
  loser: Stamp,
  writer: string,
): LostChange | undefined {
  if (winner.deleted || loser.deleted || hasSeen(winner, loser)) return undefined;
  const [kept, values] = [fieldsOf(winner), fieldsOf(loser)];
  const fields = lostFields(winner, loser).filter(
    field =>
      !NOT_LOST.has(field) &&
      !(RESTORED.has(field) && kept[field] === undefined) &&
      values[field] !== undefined &&
      readMark(originOf(loser, field)).writer === writer,
  );
  if (fields.length === 0) return undefined;
  const texts = fields
    .filter(isTyped)
    .flatMap(field => (field === 'addedSections' ? lostHeadings(winner, loser) : [values[field]]));
  return {
    kind,
    name: recordName(winner),
    texts: texts.filter((text): text is string => typeof text === 'string' && text !== ''),
  };
}
