import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { namesAField, spelledCell } from '../../domain/letters/mailMerge';
import { zipOf } from '../word/testing/wordFile';
import { likelySheet, readCsv, readSheet } from './table';
import { workbookFile } from './testing/workbookFile';
import { readWorkbook } from './workbook';

const isField = namesAField([{ name: 'name' }, { name: 'fee' }]);
const sheetsOf = (bytes, language = 'en') =>
  readWorkbook(bytes, { numbers: language, dates: language });
const tableOf = (bytes, language?) =>
  readSheet(likelySheet(sheetsOf(bytes, language), isField), isField);
const listOf = (rows, more?) => workbookFile({ List: { rows, ...more } });
const column = cells => [['name', 'fee'], ...cells.map(cell => ['Ann', cell])];

function refusal(read) {
  try {
    read();
  } catch ({ key, values }) {
    return [key, values?.rows].filter(Boolean).join(' ');
  }
}

const SHOWN = [
  ['01067', '01067'],
  [[1067, '00000'], '01067'],
  [[47.5, 2], '47.50'],
  [[1234.5, '#,##0.00\\ [$€-1]'], '1,234.50 €'],
  [[-5, '0.00;[Red](0.00)'], '(5.00)'],
  [[0.19, 9], '19%'],
  [0.1 + 0.2, '0.3'],
  [4915112345678, '4915112345678'],
  [[46027, 'dd\\.mm\\.yyyy'], '05.01.2026'],
  [[46027, 'mmmm\\ d,\\ yyyy'], 'January 5, 2026'],
  [[0.75, 'hh:mm'], '18:00'],
  [[17, '"M-"000'], 'M-017'],
  [{ xml: '<c t="e"><f>1/0</f><v>#DIV/0!</v></c>' }, '#DIV/0!'],
  [{ xml: '<c t="b"><v>1</v></c>' }, 'TRUE'],
  [{ xml: '<c><f>2*3</f><v>6</v></c>' }, '6'],
  [
    {
      xml: '<c t="inlineStr"><is><r><t>山</t></r><r><t>田</t></r><rPh sb="0" eb="2"><t>ヤマダ</t></rPh></is></c>',
    },
    '山田',
  ],
];

test.each(
  [
    ...SHOWN,
    ['a_x000D_\nb_x005F_x0041_', 'a\nb_x0041_'],
    [{ xml: '<c><f>A1</f><v/></c>' }, '#N/A'],
    [{ xml: '<c t="str"><f>""</f><v/></c>' }, ''],
    [[46027, 14], '1/5/2026'],
    [[46027, 14], '05.01.2026', 'de'],
    [[1234.5, 4], '1.234,50', 'de'],
  ].map(([cell, text, language = 'en']) => [cell, text, language]),
)('the cell %j reads %j in %s', (cell, text, language) => {
  expect(tableOf(listOf(column([cell])), language).rows[0].cells).toEqual(['Ann', text]);
});

test('a date cell has one day, whichever way it is shown and counted', () => {
  const rows = column([[44565, 'dd/mm/yyyy'], [44565, 'mmm yy'], '03/04/2027']);
  const table = tableOf(workbookFile({ List: { rows } }, '<workbookPr date1904="1"/>'));
  const dates = { days: table.days, spell: day => `day ${day}` };
  expect(table.rows.map(({ cells }) => spelledCell(cells[1], dates))).toEqual([
    'day 2026-01-05',
    'Jan 26',
    '03/04/2027',
  ]);
});

test('a title, gaps, merged cells and hidden rows are read as the sheet has them', () => {
  const rows = [
    ['Members'],
    [],
    ['', 'Name', '', 'Fee'],
    ['', 'Ann', '', 5],
    [],
    ['', 'Bo'],
    ['', 'Cy'],
  ];
  const after = '<mergeCells><mergeCell ref="A1:D1"/><mergeCell ref="D4:D6"/></mergeCells>';
  const table = tableOf(listOf(rows, { after, hiddenLines: [7] }));
  expect(table.above.map(({ line }) => line)).toEqual([1]);
  expect(table.rows).toEqual([
    { line: 4, cells: ['', 'Ann', '5'] },
    { line: 6, cells: ['', 'Bo', '5'] },
    { line: 7, cells: ['', 'Cy', ''], hidden: true },
  ]);
});

test('the sheet that names the fields comes first, and of two such the one that was in front', () => {
  const list = { rows: column([5]) };
  const book = { Notes: { rows: [['a'], ['b']] }, Old: list, New: list, Empty: { rows: [] } };
  const inFront = tab =>
    sheetsOf(
      workbookFile(
        { ...book, Secret: { ...list, state: 'hidden' } },
        `<bookViews><workbookView activeTab="${tab}"/></bookViews>`,
      ),
    );
  expect(inFront(0).map(({ name }) => name)).toEqual(['Notes', 'Old', 'New']);
  expect([0, 2].map(tab => likelySheet(inFront(tab), isField).name)).toEqual(['Old', 'New']);
});

test('any texts give the table that they give as CSV', () => {
  const text = fc.stringMatching(/^[a-c0-9é<&",;=]{1,6}$/);
  fc.assert(
    fc.property(fc.array(fc.tuple(text, text), { minLength: 1 }), body => {
      const rows = [['name', 'fee'], ...body];
      const csv = rows
        .map(cells => cells.map(cell => `"${cell.replaceAll('"', '""')}"`))
        .join('\n');
      expect(tableOf(listOf(rows)).rows).toEqual(readCsv(csv, isField).rows);
    }),
    { numRuns: 30 },
  );
});

test('a workbook that cannot be used is refused with the cause', () => {
  const many = count => listOf(column(Array(count).fill(1)));
  expect(tableOf(many(500)).rows).toHaveLength(500);
  expect(
    [
      many(501),
      many(3000),
      listOf([['name', 'fee']]),
      listOf([]),
      many(5).slice(0, 900),
      zipOf({ mimetype: 'x', 'content.xml': '<a/>' }),
      listOf(column(Array(400).fill('x'.repeat(30_000)))),
      listOf(column([1]), { after: ' '.repeat(31 * 2 ** 20) }),
    ].map(bytes => refusal(() => tableOf(bytes))),
  ).toEqual([
    'error.csvTooManyRows 501',
    'error.csvTooManyRows 3000',
    'error.csvNoRows',
    'error.fileEmpty',
    'error.archiveDamaged',
    'error.csvSpreadsheet',
    'error.workbookTooLarge',
    'error.archiveTooLarge',
  ]);
});

const withLibreOffice = spawnSync('soffice', ['--version']).error ? test.skip : test;

withLibreOffice(
  'a workbook that LibreOffice saves reads as LibreOffice shows it',
  () => {
    const cwd = mkdtempSync(join(tmpdir(), 'workbook-'));
    const convert = (to, file) =>
      spawnSync(
        'soffice',
        [
          `-env:UserInstallation=file://${cwd}/profile`,
          '--headless',
          '--convert-to',
          to,
          '--outdir',
          'out',
          file,
        ],
        { cwd, env: { ...process.env, LC_ALL: 'en_US.UTF-8' } },
      );
    try {
      writeFileSync(join(cwd, 'list.xlsx'), listOf(column(SHOWN.map(([cell]) => cell))));
      convert('xlsx', 'list.xlsx');
      convert('csv:Text - txt - csv (StarCalc):44,34,76,1,,0,false,true,true', 'out/list.xlsx');
      const { rows } = tableOf(readFileSync(join(cwd, 'out/list.xlsx')));
      expect(rows).toEqual(readCsv(readFileSync(join(cwd, 'out/list.csv'), 'utf8'), isField).rows);
      expect(rows.map(({ cells }) => cells[1])).toEqual(SHOWN.map(([, text]) => text));
    } finally {
      rmSync(cwd, { recursive: true });
    }
  },
  120_000,
);
