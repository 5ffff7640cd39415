import { IMAGE_FIELDS, SCHEMAS, validationKey, type Kind, type Records } from './kinds';

/** Deeper than the deepest rich text, and far from what overflows a stack. */
const MAX_DEPTH = 128;

export interface Problem {
  /** The dotted path of the field; empty when the record as a whole is at fault. */
  field: string;
  message: `validation.${string}`;
}

export type Parsed<K extends Kind> =
  { record: Records[K]; problem?: undefined } | { record?: undefined; problem: Problem };

type Fields = Record<PropertyKey, unknown>;

const isObject = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

function isTooDeep(value: unknown, depth: number): boolean {
  if (!isObject(value)) return false;
  if (depth > MAX_DEPTH) return true;
  for (const key in value) if (isTooDeep(value[key], depth + 1)) return true;
  return false;
}

function withoutEmpty(value: unknown, [key, ...rest]: PropertyKey[]): unknown {
  if (key === undefined || !isObject(value)) return value;
  const field = withoutEmpty(value[key], rest);
  if (Array.isArray(value)) return Object.assign([...value], { [key]: field });
  const { [key]: _old, ...others } = value;
  return field === null || field === '' || field === undefined
    ? others
    : { ...value, [key]: field };
}

function faultyField(kind: Kind, record: Records[Kind]): string | undefined {
  // A database cannot keep these characters in a key.
  if (/[\p{Cc}\p{Cs}]/u.test(record.id)) return 'id';
  return IMAGE_FIELDS[kind].find(field => {
    const image = (record as Fields)[field];
    return typeof image === 'string' && image !== '' && !/^data:/i.test(image);
  });
}

const refusal = (field: string, message = '') => ({
  problem: { field, message: validationKey(message) },
});

/**
 * One record from a file or the network, its images still `data:` URIs. A null or empty text that
 * its field does not allow reads as absent. A missing `updatedAt` is `parentUpdatedAt` (for an entry,
 * its résumé's), an event's `at` or `createdAt`, and never the present.
 */
export function parseWireRecord<K extends Kind>(
  kind: K,
  value: unknown,
  parentUpdatedAt?: string,
): Parsed<K> {
  if (!isObject(value) || Array.isArray(value)) return refusal('');
  if (isTooDeep(value, 0))
    return refusal(Object.keys(value).find(key => isTooDeep(value[key], 1)) ?? '');
  const stamped = value.updatedAt
    ? value
    : { ...value, updatedAt: parentUpdatedAt ?? value.at ?? value.createdAt };
  let result = SCHEMAS[kind].safeParse(stamped);
  if (!result.success) {
    const paths = result.error.issues.slice(0, 100).map(({ path }) => path);
    result = SCHEMAS[kind].safeParse(paths.reduce<unknown>(withoutEmpty, stamped));
  }
  if (!result.success) {
    const { issues } = result.error;
    // A bad stand-in for `updatedAt` is reported under its own name.
    const issue = issues.find(({ path }) => path[0] !== 'updatedAt') ?? issues[0];
    return refusal(issue?.path.join('.') ?? '', issue?.message);
  }
  const field = faultyField(kind, result.data);
  return field ? refusal(field) : { record: result.data };
}
