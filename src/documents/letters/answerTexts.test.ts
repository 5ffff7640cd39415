import fc from 'fast-check';
import { LANGUAGES } from '../../domain/language';
import { fieldNode, withFieldNodes, withFieldsAsText } from '../../domain/letters/fields';
import { inputsOf, problemOf } from '../../domain/letters/fields/inputs';
import { treeOf, unitsOf } from '../../domain/letters/filling/units';
import { matchColumns, rowValues } from '../../domain/letters/mailMerge';
import { plainText } from '../../domain/richText/richText';
import { tidyRichText } from '../../domain/richText/tidyRichText';
import { doc, p, table } from '../../testing/richText';
import { answersOf, filledLetter, letterFiller, neededFields, reopened } from './filledLetter';
import { letterDate } from './letterDate';

const EN = { language: 'en', paper: 'a4' };
const stored = value => JSON.parse(JSON.stringify(value));
const edited = body => treeOf(unitsOf(withFieldNodes(tidyRichText(body)).content));
const words = ({ body }) => plainText(body).replaceAll('\u00a0', ' ').replaceAll('\n', '|');

function fill(letter, values, spelling = EN, keep = []) {
  const all = new Map([...answersOf(letter.filling), ...Object.entries(values)]);
  const filled = stored(filledLetter(reopened(letter, spelling), all, spelling, keep));
  return { ...filled, body: edited(filled.body) };
}
const retype = (letter, from, to) => ({
  ...letter,
  body: JSON.parse(JSON.stringify(letter.body).replace(from, to)),
});

const who = (...wordings) =>
  fieldNode({ name: 'who', kind: 'choice', options: ['she', 'he', 'they'], wordings });
const extra = fieldNode({ name: 'extra', kind: 'switch' });
const item = part => p(fieldNode({ name: part, kind: 'item', part, currency: 'EUR' }));
const VARIED = doc(
  p(fieldNode({ name: 'greeting', kind: 'greeting' }), ','),
  p(who('She', 'He', 'They'), ' work', who('s', 's', ''), ' hard ', who('', '', 'all'), ' day.'),
  p(extra, '– Ask ', who('her', 'him', 'them'), '.'),
  'Bye',
);
const ITEMS = table([
  ['What', 'Sum'],
  [
    p(
      ...['text', 'quantity', 'price', 'taxRate']
        .flatMap(part => [' · ', ...item(part).content])
        .slice(1),
    ),
    item('amount'),
  ],
  [p('VAT ', ...item('rate').content), item('tax')],
  ['Total', item('total')],
]);
const DATED = doc(
  '{{date}}',
  p(fieldNode({ name: 'due', kind: 'date', days: 14 })),
  p(fieldNode({ name: 'fee', kind: 'money', currency: 'EUR' })),
);

test('one answer words every place of a choice, and a paragraph that is off is not in the body', () => {
  const first = fill({ body: VARIED }, { who: 'she', greeting: 'Dr. Lee' });
  expect(words(first)).toBe('Dear Dr. Lee,|She works hard day.|Bye');
  const again = fill(retype(first, 'Bye', 'So they say'), { who: 'THEY', extra: 'x' });
  expect(words(again)).toBe('Dear Dr. Lee,|They work hard all day.|– Ask them.|So they say');
  expect(words(fill(retype(again, 'Ask', 'Call'), { who: 'he' }))).toMatch(
    /– Call him\.\|So they say$/,
  );
});

test('a field is not missed in a paragraph that is off', () => {
  const body = doc(p(extra, 'Call {{phone}} today.'));
  const needed = text => neededFields(body, 'en', new Map([['extra', text]]));
  expect([needed('on'), needed('')]).toEqual([[{ name: 'phone' }], []]);
});

test('an unfilled template shows a choice’s wordings, and nothing of a switch', () => {
  expect(plainText(withFieldsAsText(VARIED))).toContain('\n– Ask {{her/him/them}}.');
});

test('a list’s values that a field does not know are flagged', () => {
  const inputs = inputsOf(doc(...VARIED.content, ...DATED.content), 'en');
  const problem = (name, value) =>
    problemOf(
      inputs.find(input => input.name === name),
      value,
      'en',
    );
  expect([
    problem('who', ' He '),
    problem('extra', 'Nein'),
    problem('greeting.form', 'Dr'),
  ]).toEqual([undefined, undefined, undefined]);
  expect([
    problem('who', 'it'),
    problem('extra', 'maybe'),
    problem('greeting.form', 'Dude'),
  ]).toEqual(Array(3).fill('unknownValue'));
  expect(problem('fee', '$5')).toBe('notNumber');
});

test('a date follows the letter’s until it is answered, and money its language and currency', () => {
  const letter = fill(
    { body: DATED },
    { date: '2028-02-20', fee: '1200' },
    { ...EN, language: 'de' },
  );
  expect(words(letter)).toBe('20. Februar 2028|5. März 2028|1.200,00 €');
  expect(words(fill({ body: DATED }, { date: '2027-12-24', fee: '5', '#currency': 'GBP' }))).toBe(
    '24 December 2027|7 January 2028|£5.00',
  );
  expect(words(fill({ body: DATED }, { date: '2027-12-24', due: 'at once' }))).toMatch(
    /\|at once$/,
  );
});

describe('items', () => {
  const INVOICE = fill(
    { body: doc(ITEMS) },
    {
      '#items': '0,1,2',
      ...{ text: 'Design', quantity: '2.5 h', price: '80.33', taxRate: '19' },
      ...{ 'text#1': 'Book', 'price#1': '10', 'taxRate#1': '7' },
      'taxRate#2': '7',
    },
  );

  test('get a row each, as does each tax rate; a blank one gets none', () => {
    expect(words(INVOICE)).toBe(
      'What|Sum|Design · 2.5 h · €80.33 · 19%|€200.83|Book · 1 · €10.00 · 7%|€10.00|VAT 19%|€38.16|VAT 7%|€0.70|Total|€249.69',
    );
    expect(edited(reopened(INVOICE, EN).template)).toEqual(edited(doc(ITEMS)));
  });

  test('keep what was changed by hand when others come and go', () => {
    const again = fill(retype(INVOICE, 'Book', 'Books, bound'), {
      '#items': '1,3',
      'text#3': 'Post',
      'price#3': '2',
    });
    expect(words(again)).toBe(
      'What|Sum|Books, bound · 1 · €10.00 · 7%|€10.00|Post · 1 · €2.00|€2.00|VAT 7%|€0.70|Total|€12.70',
    );
  });

  test('have no total while a number cannot be read', () => {
    expect(words(fill(INVOICE, { price: '8o' }))).not.toMatch(/Total|VAT/);
  });
});

describe('for any answers', () => {
  const body = edited(doc(...VARIED.content, ITEMS, ...DATED.content));
  const answers = fc.record({
    greeting: fc.constantFrom('', 'Müller', 'Frau Dr. Roth', '山田'),
    'greeting.form': fc.constantFrom('', 'Herr', 'f', 'Familie', '?'),
    'greeting.title': fc.constantFrom('', 'Dr.'),
    who: fc.constantFrom('', 'she', 'He', 'they', 'it'),
    extra: fc.constantFrom('', 'yes', 'no'),
    text: fc.constantFrom('', 'Work'),
    quantity: fc.constantFrom('', '3', '0,5'),
    price: fc.constantFrom('', '19.99', '1,234'),
    taxRate: fc.constantFrom('', '0', '8.1'),
    date: fc.constantFrom('2027-01-01', '2027-01-31', '2027-12-21'),
    due: fc.constantFrom('', '2027-05-05'),
    fee: fc.constantFrom('', '47.50', 'none'),
  });
  const spellings = fc.record({
    language: fc.constantFrom(...LANGUAGES),
    paper: fc.constantFrom('a4', 'letter'),
  });
  const RUNS = { seed: 17, numRuns: 120 };

  test('the form and the merge give the same letter', () => {
    fc.assert(
      fc.property(answers, spellings, (values, spelling) => {
        const inputs = inputsOf(body, spelling.language);
        const dates = {
          names: new Set(['date', 'due']),
          spell: day => letterDate(day, spelling.language, spelling.paper),
        };
        const mapping = matchColumns(inputs, Object.keys(values));
        const row = rowValues(inputs, mapping, Object.values(values), dates);
        expect(edited(letterFiller(body, spelling)(row))).toEqual(
          fill({ body }, values, spelling).body,
        );
      }),
      RUNS,
    );
  });

  test('filling again gives what a first filling would', () => {
    const items = fc.constantFrom('0', '0,1', '1');
    const more = numbers => ({
      '#items': numbers,
      'text#1': 'Post',
      'price#1': '4',
      'taxRate#1': '19',
    });
    fc.assert(
      fc.property(answers, items, answers, items, spellings, (a, before, b, after, spelling) => {
        const [first, second] = [
          { ...a, ...more(before) },
          { ...b, ...more(after) },
        ];
        const again = fill(fill({ body }, first, spelling), second, spelling);
        expect(again.body).toEqual(fill({ body }, second, spelling).body);
      }),
      RUNS,
    );
  });
});
