import { addDays } from 'date-fns/addDays';
import { calendarDay, dateParts, localNoon } from '../../domain/dates/calendarDate';
import type { Language } from '../../domain/language';
import type { FieldKind, TemplateField, Values } from '../../domain/letters/fields';
import { greetingFor } from '../../domain/letters/fields/greeting';
import { addresseeOf, greetingKey, optionIn, switchIn } from '../../domain/letters/fields/inputs';
import {
  CURRENCY_KEY,
  currencyOf,
  hasMoney,
  ITEMS_KEY,
  itemTexts,
} from '../../domain/letters/fields/items';
import { kindOf, meaningOf } from '../../domain/letters/fields/knownFields';
import { moneyIn, moneyText } from '../../domain/letters/fields/numbers';
import { dayIn } from '../../domain/letters/mailMerge';
import type { Paper } from '../../domain/paper';
import { letterDate, spelledDayIn } from './letterDate';

/** What decides how an answer is spelled. */
export interface Spelling {
  language: Language;
  paper: Paper;
}

interface Letter extends Spelling {
  fields: readonly TemplateField[];
  values: Values;
}

/** The day of the letter's date field. A letter that has none, or leaves it empty, is of today. */
export function letterDay(fields: readonly TemplateField[], values: Values, language: Language) {
  const field = fields.find(
    other => other.days === undefined && meaningOf(other, language) === 'date',
  );
  const text = (field && values.get(field.name)?.trim()) || calendarDay(Date.now());
  const yearFirst = text.replace(/^(\d\d?)\.(\d\d?)\.(\d{4})$/, '$3-$2-$1');
  return dateParts(dayIn(yearFirst) ?? spelledDayIn(text, language)?.date ?? '');
}

type Printer = (value: string, field: TemplateField, letter: Letter) => string;

/** The kinds that do not print as they were typed. */
const PRINTERS: Partial<Record<FieldKind, Printer>> = {
  date(value, { days }, { fields, values, language, paper }) {
    if (value || days === undefined) return value;
    const start = letterDay(fields, values, language);
    return start ? letterDate(calendarDay(addDays(localNoon(start), days)), language, paper) : '';
  },
  money(value, _, { fields, values, language }) {
    const currency = currencyOf(fields, values, language);
    const amount = moneyIn(value, language, currency);
    return amount ? moneyText(amount, language, currency) : value;
  },
  choice: (value, field) => optionIn(value, field) ?? '',
  switch: value => (switchIn(value) ? 'on' : ''),
  greeting: (_, field, { fields, values, language }) =>
    greetingFor(addresseeOf(field, fields, values, language), language, field.fallback),
};

/**
 * What prints for each field, by key, and which table rows that takes. Values that only help to
 * make another have an empty text. Dates that were answered come spelled.
 */
export function answerTexts(fields: readonly TemplateField[], values: Values, spelling: Spelling) {
  const letter = { ...spelling, fields, values };
  const { texts, rows } = itemTexts(fields, values, spelling.language);
  for (const field of fields.filter(({ part }) => !part)) {
    const value = values.get(field.name)?.trim() ?? '';
    const print = PRINTERS[kindOf(field, spelling.language)];
    texts.set(field.name, print ? print(value, field, letter) : value);
    if (field.kind === 'greeting')
      for (const part of ['form', 'title', 'first'] as const)
        texts.set(greetingKey(field, part), '');
  }
  if (fields.some(({ part }) => part)) texts.set(ITEMS_KEY, '');
  if (fields.some(hasMoney)) texts.set(CURRENCY_KEY, '');
  return { texts, rows };
}
