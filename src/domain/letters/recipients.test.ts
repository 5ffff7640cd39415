import { letterFiller } from '../../documents/letters/filledLetter';
import { letterDate } from '../../documents/letters/letterDate';
import { readCsv } from '../../importers/sheets/table';
import { doc, p } from '../../testing/richText';
import { plainText } from '../richText/richText';
import { fieldNode } from './fields';
import { inputsOf } from './fields/inputs';
import { matchColumns, namesAField, rowValues, unmatchedFields } from './mailMerge';
import { withChosen, withSource } from './mergeChoices';
import { recipientsOf } from './recipients';

const fields = ['name', 'company', 'fee', 'due', 'line2'].map(name => ({ name }));
const [name, company, , due] = fields;

function recipients(...lines) {
  const table = readCsv(lines.join('\n'), namesAField(fields));
  const mapping = matchColumns(fields, table.header.cells);
  return recipientsOf(table, {
    fields,
    language: 'en',
    mapping,
    needed: new Set(['name']),
    dates: new Set(['due']),
  });
}
const doubts = (...lines) =>
  recipients(...lines).flatMap(({ line, doubts: own }) =>
    own.map(({ reason, detail }) => [line, reason, detail].filter(Boolean).join(' ')),
  );

test('a row with a hole is doubted, but not for a column that most leave empty', () => {
  expect(doubts('name,company,line2', 'A,a,Floor 2', 'B,b,', 'D,,', ',e,')).toEqual([
    '4 empty company',
    '5 empty name',
  ]);
  expect(doubts('name,company', 'A,a', ',b', ',c')).toEqual(['3 empty name', '4 empty name']);
});

test.each(['Total,,1567.75', ',Gesamtsumme:,"1.567,75"', '合計,,1567'])(
  '%s is doubted as a total',
  last => {
    expect(doubts('name,company,fee', 'Ann,Total,5', 'Summers,Bolt,7', last)).toEqual(['4 total']);
  },
);

test.each([',,EUR', '(text),(text),[€]', 'text,,in €'])(
  '%s is doubted as a line of units',
  units => {
    expect(doubts('name,company,fee', units, 'Ann,Acme,5', 'Bo,Bolt,7')).toEqual(['2 units']);
  },
);

test('what a spreadsheet leaves behind is doubted', () => {
  const good = Array.from({ length: 9 }, (_, index) => `P${index},${index ? 5 : '５'},2026-01-05`);
  expect(
    doubts('name,fee,due', ...good, 'Name,Fee,Due', good[0], '#N/A,exempt,2026-02-31'),
  ).toEqual([
    '11 header',
    '12 repeated 2',
    '13 error #N/A',
    '13 notNumber exempt',
    '13 noSuchDay 2026-02-31',
  ]);
});

test('a row keeps its key in a corrected file, and equal rows have their own', () => {
  const keys = (...lines) => recipients('name', ...lines).map(({ key }) => key);
  expect(keys('New', 'Ann', 'Ann').slice(1)).toEqual(keys('Ann', 'Ann'));
  expect(new Set(keys('Ann', 'Ann')).size).toBe(2);
});

test.each(['', ' \n'])('the text %p for every letter leaves its field unmatched', text => {
  const mapping = new Map([
    ['name', { text }],
    ['company', { text: '0' }],
  ]);
  expect(unmatchedFields([name, company], mapping)).toEqual([name]);
});

test('choices follow a column that moved, and a field of the same label in another template', () => {
  const before = ['Name', 'Firm', 'Firm'];
  const chosen = [
    [company, { column: 2 }],
    [name, null],
    [due, { text: 'Friday' }],
  ].reduce((all, [field, source]) => withSource(all, field, source, before), new Map());
  const mapped = (own, headers) =>
    Object.fromEntries(withChosen(matchColumns(own, headers), chosen, own, headers));
  expect(mapped(fields, ['firm', 'Id', 'Name', 'FIRM'])).toEqual({
    company: { column: 3 },
    due: { text: 'Friday' },
  });
  expect(mapped([{ name: 'f1', label: 'Company' }], before)).toEqual({ f1: { column: 2 } });
  expect(mapped([company], ['Company'])).toEqual({ company: { column: 0 } });
});

test.each([
  ['2026-01-05', '5. Januar 2026'],
  ['2026/1/5', '5. Januar 2026'],
  ['2026-01-05 00:00:00', '5. Januar 2026'],
  ['2026-01-05 14:30', '2026-01-05 14:30'],
  ['03/04/2027', '03/04/2027'],
  ['2026-02-31', '2026-02-31'],
])('a date field prints %s as %s, and other fields as it is', (cell, spelled) => {
  const dates = { names: new Set(['due']), spell: day => letterDate(day, 'de', 'a4') };
  const values = source => [
    ...rowValues(
      [name, due],
      new Map([
        ['name', source],
        ['due', source],
      ]),
      [cell],
      dates,
    ).values(),
  ];
  expect(values({ column: 0 })).toEqual([cell, spelled]);
  expect(values({ column: 0, asWritten: true })).toEqual([cell, cell]);
});

test('a list’s usual columns make the greeting, and values that no field knows are doubted', () => {
  const body = doc(
    p(fieldNode({ name: 'greeting', kind: 'greeting' })),
    p(fieldNode({ name: 'Mahnung', kind: 'switch' }), 'Bitte zahlen.'),
    p(fieldNode({ name: 'Beitrag', kind: 'money', currency: 'EUR' })),
  );
  const inputs = inputsOf(body, 'de');
  const lines = [
    'Anrede;Titel;Vorname;Nachname;Mahnung;Beitrag',
    'Herr;Dr.;Tom;Müller;x;47.5',
    'Frau;;Ida;Roth;;60',
    ';;Kim;Wolf;nein;60',
    'Hrr;Kassenwart;Jo;Beck;evtl.;$60',
  ];
  const table = readCsv(lines.join('\n'), namesAField(inputs));
  const mapping = matchColumns(inputs, table.header.cells);
  const merge = { fields: inputs, language: 'de', mapping, needed: new Set(), dates: new Set() };
  expect(recipientsOf(table, merge).map(row => row.doubts.map(({ detail }) => detail))).toEqual([
    [],
    [],
    [],
    ['Hrr', 'Kassenwart', 'evtl.', '$60'],
  ]);
  const fill = letterFiller(body, { language: 'de', paper: 'a4' });
  expect(
    table.rows.slice(0, 3).map(({ cells }) => plainText(fill(rowValues(inputs, mapping, cells)))),
  ).toEqual([
    'Sehr geehrter Herr Dr. Müller\nBitte zahlen.\n47,50\u00a0€',
    'Sehr geehrte Frau Roth\n60,00\u00a0€',
    'Guten Tag Kim Wolf\n60,00\u00a0€',
  ]);
});
