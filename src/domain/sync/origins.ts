import { dequal } from 'dequal';
import type { Origins, Stamp } from '../records/common';
import { contentOf, type Kind, type Records } from '../records/kinds';
import { hasSeenMark, isSameVersion, markOf, type Version } from './stamp';

/** A record's content, with a résumé's personal details as fields of their own. */
export function fieldsOf(record: Stamp): Record<string, unknown> {
  const { personal, ...fields } = contentOf(record as Records[Kind]) as { personal?: object };
  return { ...fields, ...personal };
}

function differingFields(one: Stamp, other: Stamp): string[] {
  const [ours, theirs] = [fieldsOf(one), fieldsOf(other)];
  return Object.keys({ ...ours, ...theirs }).filter(name => !dequal(ours[name], theirs[name]));
}

/** Release 1.0.0 and other programs pass `origins` on unchanged; all fields then count as their version's own. */
export function originsOf(record: Stamp): Origins {
  const mark = markOf(record);
  return record.origins?.of === mark ? record.origins : { of: mark, rest: mark, fields: {} };
}

/** The mark of the version that last changed a field. */
export function originOf(record: Stamp, field: string): string {
  const { fields, rest } = originsOf(record);
  return fields[field] ?? rest;
}

/** A new version, with a note of which version last changed each of its fields. */
export function withOrigins<T extends Stamp>(record: T, previous: Stamp | undefined): T {
  if (!previous) return record;
  const { rest, fields } = originsOf(previous);
  const mark = markOf(record);
  const changed = differingFields(record, previous).map(name => [name, mark] as const);
  return {
    ...record,
    origins: { of: mark, rest, fields: { ...fields, ...Object.fromEntries(changed) } },
  };
}

/** Whether `winner` was made in knowledge of what `loser` holds in a field. */
export function knowsField(winner: Version, loser: Stamp, field: string): boolean {
  const origin = originOf(loser, field);
  return !isSameVersion(winner, loser) && hasSeenMark(winner, origin);
}

/** The fields in which `loser` holds a change that `winner` neither has nor knew of. */
export function lostFields(winner: Stamp, loser: Stamp): string[] {
  return differingFields(winner, loser).filter(field => !knowsField(winner, loser, field));
}
