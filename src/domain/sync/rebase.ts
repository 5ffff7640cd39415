import { dequal } from 'dequal';

function isFieldGroup(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value) && !('type' in value);
}

/**
 * Applies the edits between `shown` and `edited` to `stored`, field by field, so that an editor keeps
 * what was changed elsewhere meanwhile. `replaced` is `stored` wherever both changed one field and the
 * result elsewhere; it equals `value` when nothing collided.
 */
export function rebase<T>(shown: T, edited: T, stored: T): { value: T; replaced: T } {
  if (dequal(shown, edited)) return { value: stored, replaced: stored };
  if (dequal(shown, stored)) return { value: edited, replaced: edited };
  if (!isFieldGroup(shown) || !isFieldGroup(edited) || !isFieldGroup(stored))
    return { value: edited, replaced: stored };
  const value: Record<string, unknown> = {};
  const replaced: Record<string, unknown> = {};
  for (const key of Object.keys({ ...stored, ...edited })) {
    const field = rebase(shown[key], edited[key], stored[key]);
    if (field.value !== undefined) value[key] = field.value;
    if (field.replaced !== undefined) replaced[key] = field.replaced;
  }
  return { value: value as T, replaced: replaced as T };
}
