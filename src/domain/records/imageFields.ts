import { IMAGE_FIELDS, type Kind } from './kinds';

const IMAGE = /^(data:image\/(jpeg|png);base64,|#\/sharedImages\/\d+$|[0-9a-f]{64}\.(jpg|png)$)/;

/** The fields of this record that hold an image. Those of a later release are told by their ending, `Uri`, and their value. */
export function imageFieldsOf(kind: Kind, record: object): string[] {
  return Object.keys(record).filter(field => {
    if (!field.endsWith('Uri')) return false;
    const value = (record as Record<string, unknown>)[field];
    return IMAGE_FIELDS[kind].includes(field)
      ? !!value
      : typeof value === 'string' && IMAGE.test(value);
  });
}
