import { dateParts } from '../../dates/calendarDate';
import type { Language } from '../../language';
import { problemOf, readsWellEmpty, type Input } from './inputs';
import { currencyOf, itemNumbers } from './items';
import { kindOf } from './knownFields';
import { keyFor, type Values } from './place';

export interface Mistake {
  field: Input;
  key: string;
  reason: 'date' | 'number';
}

const keysOf = ({ name, part }: Input, values: Values) =>
  part ? itemNumbers(values).map(number => keyFor(name, number)) : [name];

/** "Spring 2027", "Q3 2027": words and a year, with no day that could be wrong. */
const isPeriod = (text: string) =>
  /\p{L}/u.test(text) && !/\p{Nd}/u.test(text.replace(/\b[12]\d{3}\b|\bQ[1-4]\b/gi, ''));

/** The fields that would print nothing. */
export const emptyInputs = (inputs: readonly Input[], values: Values) =>
  inputs.filter(
    field => !readsWellEmpty(field) && keysOf(field, values).every(key => !values.get(key)?.trim()),
  );

/**
 * The answers of a form that cannot print. Words such as "as soon as possible" or "free" may stand
 * for a date or an amount, but what has digits other than a year must be one, and so must all that is added up.
 */
export function mistakesIn(
  inputs: readonly Input[],
  values: Values,
  language: Language,
): Mistake[] {
  const currency = currencyOf(inputs, values, language);
  return inputs.flatMap(field =>
    keysOf(field, values).flatMap((key): Mistake | [] => {
      const value = values.get(key) ?? '';
      if (!field.part && !/\p{Nd}/u.test(value)) return [];
      if (kindOf(field, language) === 'date')
        return dateParts(value) || isPeriod(value) ? [] : { field, key, reason: 'date' };
      const isWrong = problemOf({ ...field, currency }, value, language) === 'notNumber';
      return isWrong ? { field, key, reason: 'number' } : [];
    }),
  );
}
