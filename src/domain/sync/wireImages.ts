import { omit } from 'es-toolkit/object';
import { imageOf, isImageName, type StoredImage } from '../images/storedImage';
import { imageFieldsOf } from '../records/imageFields';
import { asLater } from '../records/laterKinds';
import { IMAGE_FIELDS, type Kind, type Records } from '../records/kinds';
import { parseWireRecord } from '../records/wire';
import { kindOf } from './protocol';

type Fields = Record<string, unknown>;

/** The images that one message held, by their `data:` URIs, so that each is decoded once. */
export type CarriedImages = Map<string, StoredImage>;

export function imageNamesOf(kind: Kind, record: object): string[] {
  const values = imageFieldsOf(kind, record).map(field => (record as Fields)[field]);
  return values.filter((value): value is string => typeof value === 'string' && isImageName(value));
}

/** Enough of a name to tell one person's images apart in a long list. */
export const shortName = (name: string) => name.slice(0, 16);

/** The record with each image's name replaced by what `convert` gives; nothing leaves the field out. */
export function withImages<T extends object>(
  kind: Kind,
  record: T,
  convert: (name: string) => string | undefined,
): T {
  const converted = { ...record } as Fields;
  for (const field of imageFieldsOf(kind, record)) {
    const name = converted[field];
    if (typeof name === 'string' && isImageName(name)) converted[field] = convert(name);
  }
  return converted as T;
}

function nameOf(dataUri: string, carried: CarriedImages): string | undefined {
  try {
    const image = carried.get(dataUri) ?? imageOf(dataUri);
    carried.set(dataUri, image);
    return image.name;
  } catch {
    return undefined;
  }
}

/**
 * Validates an item of the list `list` in a request or reply, and gives it as a device stores it:
 * with names for its images, which go into `carried`. Otherwise it names the field at fault.
 */
export function readSynced(
  list: string,
  value: unknown,
  carried: CarriedImages,
  allowsNames = true,
): { record: Records[Kind]; field?: undefined } | { record?: undefined; field: string } {
  const kind = kindOf(list);
  const item = kind === 'later' ? asLater(list, value) : value;
  // The schema's own check of an image field would refuse a name.
  const known = IMAGE_FIELDS[kind].filter(
    field => typeof (item as Fields | null)?.[field] === 'string',
  );
  const { record, problem } = parseWireRecord(
    kind,
    known.length > 0 ? omit(item as Fields, known) : item,
  );
  if (!record) return { field: problem.field };
  for (const field of imageFieldsOf(kind, item as Fields)) {
    const text = String((item as Fields)[field]);
    const name = allowsNames && isImageName(text) ? text : nameOf(text, carried);
    if (name) (record as Fields)[field] = name;
    // In a field of a later release, what is no image is passed on as text.
    else if (known.includes(field)) return { field };
  }
  return { record };
}
