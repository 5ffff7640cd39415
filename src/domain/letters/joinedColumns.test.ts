import { joinedCells, withPart } from './joinedColumns';
import { matchColumns, rowValues, withUsualColumns } from './mailMerge';
import { valuesIn, withChosen, withSource } from './mergeChoices';
import { recipientsOf } from './recipients';

const fields = [{ name: 'contact' }, { name: 'recipient_address' }];
const mappingOf = (headers, language) =>
  withUsualColumns(matchColumns(fields, headers), fields, headers, language);

test.each([
  [
    'de',
    'Name;Vorname;Str. unbekannt;Straße;Hausnr.;PLZ;Ort',
    'Roth;Ida;x;Weg;3;01067;Dresden',
    'Ida Roth\nWeg 3\n01067 Dresden',
  ],
  ['de', 'Name;Straße;PLZ;Ort;Land', 'Ida Roth;;;Wien;Österreich', 'Ida Roth\nWien\nÖsterreich'],
  [
    'en',
    'First Name;Last Name;Address;City;State;ZIP',
    'Jo;Lee;1 Elm St;Troy;NY;12180',
    'Jo Lee\n1 Elm St\nTroy, NY 12180',
  ],
  ['en', 'Name;Street;City;State;ZIP', 'Jo;1 Elm St;;NY;12180', 'Jo\n1 Elm St\nNY 12180'],
  [
    'es',
    'Nombre;Apellidos;Calle;CP;Ciudad',
    'Ana;Ruiz;Mayor 1;28013;Madrid',
    'Ana Ruiz\nMayor 1\n28013 Madrid',
  ],
  [
    'ja',
    '姓;名;郵便番号;都道府県;住所',
    '山田;太郎;100-0001;東京都;千代田1',
    '山田 太郎\n100-0001\n東京都千代田1',
  ],
  ['en', 'Id;City', '7;Troy', '\n'],
])('in %s, the columns %s make the addressee', (language, header, row, block) => {
  const values = rowValues(fields, mappingOf(header.split(';'), language), row.split(';'));
  expect([...values.values()].join('\n')).toBe(block);
});

test('ticked columns share a line where they belong together, and are found again by name', () => {
  const headers = ['Ort', 'Wo', 'PLZ'];
  const parts = [1, 2, 0].reduce((all, column) => withPart(all, column, headers, true), []);
  expect(joinedCells(parts, ['Bonn', 'Weg 3', '53111'])).toBe('Weg 3\n53111 Bonn');
  const chosen = withSource(new Map(), fields[1], { parts }, headers);
  const address = (names, cells) =>
    rowValues(fields, withChosen(new Map(), chosen, fields, names), cells).get('recipient_address');
  expect(address(['wo', 'plz', 'ort'], ['Weg 3', '53111', 'Bonn'])).toBe('Weg 3\n53111 Bonn');
  expect(address(['wo', 'ort'], ['Weg 3', 'Bonn'])).toBe('');
});

test('an address that lacks its postcode is doubted, and so is a hidden row', () => {
  const header = { line: 1, cells: ['Street', 'Address 2', 'ZIP'] };
  const rows = [0, 1, 2, 3, 4].map(at => ({
    line: at + 2,
    cells: [`Elm ${at}`, at < 3 ? 'Flat' : '', at === 1 ? '' : '12180'],
    hidden: at === 2,
  }));
  const mapping = mappingOf(header.cells, 'en');
  const merge = { fields, mapping, language: 'en', needed: new Set(), dates: new Set() };
  expect(recipientsOf({ header, rows }, merge).flatMap(({ doubts }) => doubts)).toEqual([
    { reason: 'empty', detail: 'ZIP' },
    { reason: 'hidden' },
  ]);
});

test('a filter takes values that differ only in case for one', () => {
  const rows = ['Exempt', 'paid', 'exempt', ''].map(cell => ({ cells: [cell] }));
  expect(valuesIn(rows, 0).map(({ text, count }) => [text, count])).toEqual([
    ['Exempt', 2],
    ['paid', 1],
    ['', 1],
  ]);
});
