import { t } from 'i18next';
import { storageFaultOf } from '../domain/storageFault';
import { UserError, type ErrorKey } from '../domain/userError';

const translate = t as (key: string, values: object) => string;

/** The sentence for a refusal, or `fallback` with the technical cause for anything unforeseen. */
export function describeError(error: unknown, fallback: ErrorKey = 'error.unexpected'): string {
  if (error instanceof UserError) return translate(error.key, error.values);
  const fault = storageFaultOf(error);
  if (fault) return translate(fault === 'full' ? 'error.storageFull' : 'error.databaseDamaged', {});
  return translate(fallback, { cause: error instanceof Error ? error.message : String(error) });
}

/** The sentence for one of a draft's `errors`. */
export function describeInvalid(key: `validation.${string}` | undefined): string | undefined {
  return key && translate(key, {});
}
