import {
  brokenPlaceholders,
  fieldOf,
  fieldProblems,
  listFields,
} from '../../domain/letters/fields';
import { nodesOfType } from '../../domain/letters/fields/tree';
import { LANGUAGES } from '../../domain/language';
import { plainText } from '../../domain/richText/richText';
import { letterFiller, neededFields } from '../letters/filledLetter';
import { letterDate } from '../letters/letterDate';
import { loadStarter } from './loadStarter';
import { STARTERS } from './starter';

test.each(LANGUAGES.flatMap(language => STARTERS.map(starter => [language, starter])))(
  'the %s starter %s has labelled, distinct fields and none of its notation left',
  async (language, starter) => {
    const { body } = await loadStarter(starter, language);
    const fields = listFields(body);
    expect(fields.map(({ name }) => name)).toEqual(expect.arrayContaining(['date', 'sender_name']));
    for (const field of fields) {
      expect(field.label).not.toMatch(/undefined/);
      expect(
        fieldProblems({ ...field, name: `${field.name}_x` }, { name: field.name }, fields),
      ).toEqual({});
    }
    expect(brokenPlaceholders(body)).toEqual([]);
    expect(plainText(body)).not.toMatch(/[@*|=]/);
  },
);

test.each(LANGUAGES)(
  'the %s reference needs a name and one choice, worded for each option',
  async language => {
    const { body } = await loadStarter('reference', language);
    const needed = neededFields(body, language).filter(({ name }) => !/^(date|sender_)/.test(name));
    expect(needed.map(({ name }) => name)).toEqual(['person', 'pronoun']);
    for (const { options, wordings = options } of nodesOfType(body, 'field').map(fieldOf))
      expect(wordings?.length).toBe(options?.length);
  },
);

test.each([
  ['en', '$1,309.00'],
  ['de', '1.309,00 €'],
  ['es', '1309,00 €'],
  ['fr', '1 309,00 €'],
  ['ja', '￥1,309'],
  ['pt', 'R$ 1.309,00'],
  ['zh', '¥1,309.00'],
])('the %s invoice adds up to %s, due in two weeks', async (language, total) => {
  const { body } = await loadStarter('invoice', language);
  const values = { date: '2027-01-05', item_quantity: '11', item_price: '100', item_taxRate: '19' };
  const fill = letterFiller(body, { language, paper: 'a4' });
  const text = plainText(fill(new Map(Object.entries(values)))).replaceAll('\u00a0', ' ');
  expect(text).toContain(total);
  expect(text).toContain(letterDate('2027-01-19', language, 'a4'));
});

describe.each(LANGUAGES)('the everyday letters in %s', language => {
  const day = date => letterDate(date, language, 'a4');
  async function filled(starter, values) {
    const { body } = await loadStarter(starter, language);
    const fill = letterFiller(body, { language, paper: 'a4' });
    return plainText(fill(new Map(Object.entries({ date: '2027-01-05', ...values }))));
  }

  test('count their deadlines from the date, and print amounts as money', async () => {
    const reminder = await filled('paymentReminder', { amount: '1250' });
    expect(reminder).toContain(day('2027-01-15'));
    expect(reminder).toMatch(/[$€¥￥]\s?1\D?250|1\D?250,00\s€/);
    expect(await filled('feeNotice', { fee: '60' })).toContain(day('2027-02-04'));
  });

  test('word each remedy of a complaint differently', async () => {
    const { body } = await loadStarter('complaint', language);
    const { options } = listFields(body).find(({ name }) => name === 'remedy');
    const texts = await Promise.all(options.map(remedy => filled('complaint', { remedy })));
    expect(new Set(texts).size).toBe(3);
  });

  test('cancel without a date, for the earliest one', async () => {
    const { body } = await loadStarter('cancellation', language);
    const needed = neededFields(body, language).filter(({ name }) => !/^(date|sender_)/.test(name));
    expect(needed.map(({ name }) => name)).toEqual(['contract', 'reference_no']);
  });
});
