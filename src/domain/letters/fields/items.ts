import type Big from 'big.js';
import type { Language } from '../../language';
import { joined } from '../../text';
import { ITEM_PARTS, type ItemPart, type TemplateField } from './field';
import type { Rows } from './itemRows';
import {
  isPrintable,
  minorDigits,
  moneyIn,
  moneyText,
  numberText,
  percentIn,
  percentText,
  quantityIn,
  usualCurrency,
} from './numbers';
import { keyFor, type Values } from './place';
import { amountOf, totalsOf, type Line } from './totals';

/** Answers that belong to no one field: the numbers of the items, as `0,2,3`, and the currency. */
export const ITEMS_KEY = '#items';
export const CURRENCY_KEY = '#currency';

export function itemNumbers(values: Values): number[] {
  const listed = values.get(ITEMS_KEY)?.match(/\d{1,9}/g);
  return listed ? [...new Set(listed.map(Number))] : [0];
}

export const isAsked = ({ part }: TemplateField) => !part || ITEM_PARTS[part].asked;

export const hasMoney = ({ kind }: TemplateField) => kind === 'money' || kind === 'item';

export function currencyOf(fields: readonly TemplateField[], values: Values, language: Language) {
  const chosen = values.get(CURRENCY_KEY) ?? '';
  if (/^[A-Z]{3}$/.test(chosen)) return chosen;
  return fields.find(({ currency }) => currency)?.currency ?? usualCurrency(language);
}

/** A new item takes over the tax rate, which alone does not make it one. */
function filledItems(fields: readonly TemplateField[], values: Values): number[] {
  const telling = fields.filter(field => field.part && isAsked(field) && field.part !== 'taxRate');
  return itemNumbers(values).filter(number =>
    telling.some(({ name }) => values.get(keyFor(name, number))?.trim()),
  );
}

export const hasItems = (fields: readonly TemplateField[], values: Values) =>
  filledItems(fields, values).length > 0;

/** The answers that add an item, under a number that none has had, with the last one's tax rate. */
export function newItem(fields: readonly TemplateField[], values: Values) {
  const numbers = itemNumbers(values);
  const used = [...values.keys()].map(key => Number(/#(\d+)$/.exec(key)?.[1] ?? 0));
  const number = [...numbers, ...used].reduce((highest, other) => Math.max(highest, other)) + 1;
  const answers = new Map([[ITEMS_KEY, [...numbers, number].join()]]);
  for (const { name, part } of fields.filter(field => field.part && isAsked(field))) {
    const last = values.get(keyFor(name, numbers[numbers.length - 1]));
    answers.set(keyFor(name, number), part === 'taxRate' ? (last ?? '') : '');
  }
  return { number, answers };
}

type Texts = Partial<Record<ItemPart, string>>;

/** An item without a price is a note, and counts for nothing. */
function readItem(typed: (part: ItemPart) => string, language: Language, currency: string) {
  const quantity = quantityIn(typed('quantity') || '1', language);
  const price = moneyIn(typed('price'), language, currency);
  const rate = percentIn(typed('taxRate'), language);
  const unreadable = !quantity || (!price && !!typed('price')) || (!rate && !!typed('taxRate'));
  const line: Line | undefined =
    price && quantity
      ? { quantity: quantity.value, price: price.value, rate: rate?.value }
      : undefined;
  const texts: Texts = {
    quantity:
      line && quantity && joined([numberText(quantity, language), quantity.after], '\u00a0'),
    price: price && moneyText(price, language, currency),
    taxRate: rate && (line ? percentText(rate.value, language) : ''),
  };
  return { line, texts, unreadable };
}

/** What every item field prints, by key. While a number cannot be read there are no totals. */
export function itemTexts(all: readonly TemplateField[], values: Values, language: Language) {
  const fields = all.flatMap(({ name, part }) => (part ? { name, part } : []));
  const currency = currencyOf(all, values, language);
  const decimals = minorDigits(currency);
  const money = (value: Big) => moneyText({ value, decimals }, language, currency);
  const texts = new Map(fields.map(({ name }) => [name, '']));
  const put = (per: string, number: number, textOf: (part: ItemPart, key: string) => string) => {
    for (const { name, part } of fields)
      if (ITEM_PARTS[part].per === per)
        texts.set(keyFor(name, number), textOf(part, keyFor(name, number)));
  };

  const numbers = filledItems(all, values);
  const lines: Line[] = [];
  let sound = true;
  for (const number of numbers) {
    const typed = (part: ItemPart) => {
      const field = fields.find(other => other.part === part);
      return (field && values.get(keyFor(field.name, number))?.trim()) ?? '';
    };
    const item = readItem(typed, language, currency);
    const amount = item.line && amountOf(item.line, decimals);
    if (item.unreadable || (amount && !isPrintable(amount))) sound = false;
    if (item.line) lines.push(item.line);
    const printed: Texts = {
      ...item.texts,
      amount: amount && isPrintable(amount) ? money(amount) : '',
    };
    put('item', number, (part, key) => printed[part] ?? values.get(key)?.trim() ?? '');
  }

  const totals = totalsOf(lines, decimals);
  const addsUp = sound && [totals.subtotal, totals.total].every(isPrintable);
  const taxes = addsUp ? totals.taxes : [];
  taxes.forEach(({ rate, taxed, tax }, number) => {
    const printed: Texts = {
      rate: percentText(rate, language),
      taxed: money(taxed),
      tax: money(tax),
    };
    put('rate', number, part => printed[part] ?? '');
  });
  if (addsUp && lines.length > 0)
    put('letter', 0, part => money(part === 'total' ? totals.total : totals.subtotal));

  // With no item or no rate one row stays, empty, so that a reopened letter still has it.
  const rows: Rows = {
    item: numbers.length > 0 ? numbers : [0],
    rate: taxes.length > 0 ? taxes.map((_, number) => number) : [0],
  };
  return { texts, rows };
}
