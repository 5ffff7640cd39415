import { imageFieldsOf } from '../records/imageFields';
import { fromLater } from '../records/laterKinds';
import type { Kind, Records } from '../records/kinds';
import { idOf, kindOf, type Refusal, type SyncRequest } from './protocol';
import { readSynced, type CarriedImages } from './wireImages';

/** Validation makes an error for each wrong item, so a list must be bounded before it starts. */
const MAX_ITEMS = 10_000;
/** Schemas reach no deeper. Rich text, which can be long, has a check of its own that stops at the first fault. */
const VALIDATED_DEPTH = 4;

const MAX_IMAGES = 16;

export interface Pushed {
  /** The kind's name on the wire, which for the kind `later` is one that this release does not know. */
  list: string;
  kind: Kind;
  record: Records[Kind];
}

/** Counts the values that schemas look at, and stops soon after `MAX_ITEMS`. */
function countValues(item: unknown, depth: number): number {
  if (typeof item !== 'object' || item === null || depth === VALIDATED_DEPTH) return 1;
  const fields = item as Record<string, unknown>;
  let count = 1;
  for (const key in fields) {
    if (key !== 'content' || fields.type !== 'doc') count += countValues(fields[key], depth + 1);
    if (count > MAX_ITEMS) break;
  }
  return count;
}

/** The field with which a record exceeds `MAX_ITEMS` values or `MAX_IMAGES` images. */
function overlongField(kind: Kind, value: unknown): string | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  let count = 0;
  for (const field in value) {
    count += countValues((value as Record<string, unknown>)[field], 1);
    if (count > MAX_ITEMS) return field;
  }
  return imageFieldsOf(kind, value)[MAX_IMAGES];
}

/** Judges each record on its own. `pause` lets other requests in between records. */
export async function readPushed(
  { records, protocol }: SyncRequest,
  pause?: () => Promise<void> | undefined,
) {
  const pushed: Pushed[] = [];
  const refused: Refusal[] = [];
  const carried: CarriedImages = new Map();
  for (const [list, values] of Object.entries(records)) {
    const kind = kindOf(list);
    for (const value of values) {
      const overlong = overlongField(kind, value);
      const { record, field } =
        overlong === undefined
          ? readSynced(list, value, carried, protocol !== undefined)
          : { record: undefined, field: overlong };
      if (!record) refused.push({ kind: list, id: idOf(value), field });
      else pushed.push({ list, kind, record: kind === 'later' ? fromLater(record)[1] : record });
      const paused = pause?.();
      if (paused) await paused;
    }
  }
  return { pushed, refused, carried };
}
