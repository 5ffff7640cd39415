import fc from 'fast-check';
import Papa from 'papaparse';
import { fieldForLabel } from '../../domain/letters/fields';
import {
  matchColumns,
  namesAField,
  repeatedHeaders,
  rowValues,
} from '../../domain/letters/mailMerge';
import { UserError } from '../../domain/userError';
import { decodeCsv } from './decode';
import { encodingChoices } from './encodingChoices';
import { readCsv as readTable } from './table';

function readCsv(...args) {
  const { header, rows, skipped } = readTable(...args);
  return {
    headers: header.cells,
    rows: rows.map(row => row.cells),
    skipped: skipped.map(({ line, cells }) => ({ line, columns: cells.length })),
  };
}

const known = namesAField([{ name: 'name' }, { name: 'company' }]);
const unknown = () => false;
const refusal = work => {
  try {
    work();
  } catch (error) {
    return [error.key, error.values];
  }
};

const clean = {
  headers: ['Name', 'Company', 'Fee'],
  rows: [
    ['Ann', 'Acme', '1,50'],
    ['Bo', 'Bolt', '007'],
  ],
  skipped: [],
};
const table = 'Name;Company;Fee\nAnn;Acme;1,50\nBo;Bolt;007\n';

describe.each([
  ['with', known],
  ['without', unknown],
])('%s the help of field names', (_, isField) => {
  test.each([
    ['semicolons', table],
    ['commas', 'Name,Company,Fee\nAnn,Acme,"1,50"\nBo,Bolt,007'],
    ['tabs', table.replace(/;/g, '\t')],
    ['spaces around cells', 'Name , Company, Fee\n Ann , Acme, "1,50"\nBo, Bolt, 007'],
    ['mixed line ends', 'Name;Company;Fee\r\nAnn;Acme;1,50\rBo;Bolt;007\n'],
    ['blank rows', '\nName;Company;Fee\n\nAnn;Acme;1,50\n;;;\n  \nBo;Bolt;007\n;;\n'],
    ['a sep= line', `sep=;\r\n${table}`],
    ['a title', `Members, spring 2027\n${table}`],
    ['a padded title', `Members;;\n;;\n${table}`],
    ['export details', `Exported;2027-01-06\nBy;Ann\n\n${table}`],
    ['a separator after each row', 'Name;Company;Fee\nAnn;Acme;1,50;\nBo;Bolt;007;\n'],
    ['several after each row', 'Name,Company,Fee\nAnn,Acme,"1,50",,\nBo,Bolt,007, ,,'],
    ['a code fence', `\`\`\`csv\n${table}\`\`\`\n`],
  ])('a file with %s reads as the clean one', (_name, text) => {
    expect(readCsv(text, isField)).toMatchObject(clean);
  });

  test('short and long rows are reported by their line, after a cell that spans lines', () => {
    const { rows, skipped } = readCsv(
      'name,company\nAnn,"Acme\nLtd"\n\nBo\nCy,Co,Inc\nDi,\n',
      isField,
    );
    expect(rows).toEqual([
      ['Ann', 'Acme\nLtd'],
      ['Di', ''],
    ]);
    expect(skipped).toEqual([
      { line: 5, columns: 1 },
      { line: 6, columns: 3 },
    ]);
  });

  test('a single column and an unnamed first column keep their header', () => {
    expect(readCsv('Name\nAnn\nBo', isField).rows).toEqual([['Ann'], ['Bo']]);
    expect(readCsv(',Name,Company\n0,Ann,Acme\n1,Bo,Bolt', isField).headers).toEqual([
      '',
      'Name',
      'Company',
    ]);
  });
});

test('refusals name their cause', () => {
  expect(refusal(() => readCsv('name,company\nAnn,Acme\nBo,"Bolt\nCy,Co', known))).toEqual([
    'error.csvQuote',
    { line: 3 },
  ]);
  expect(refusal(() => readCsv(`name\n${'x\n'.repeat(501)}`, known))).toEqual([
    'error.csvTooManyRows',
    { rows: 501, limit: 500 },
  ]);
  expect(readCsv(`name\n${'x\n'.repeat(500)}`, known).rows).toHaveLength(500);
  expect(refusal(() => readCsv('name,company\n', known))[0]).toBe('error.csvNoRows');
  expect(refusal(() => readCsv(' \n', known))[0]).toBe('error.fileEmpty');
  expect(refusal(() => decodeCsv(Buffer.from('PK\x03\x04…')))[0]).toBe('error.csvSpreadsheet');
});

test.each([
  ['western', Buffer.from('4dfc6c6c6572', 'hex'), 'Müller'],
  ['japanese', Buffer.from('fbfc8bb4', 'hex'), '髙橋'],
  ['chinese', Buffer.from('d5c5c8fd', 'hex'), '张三'],
  ['utf16', Buffer.from('name\nAnn', 'utf16le'), 'name\nAnn'],
  ['utf16', Buffer.from('\uFEFFnom\nÉva', 'utf16le').swap16(), 'nom\nÉva'],
])('%s text is refused until its encoding is chosen', (encoding, bytes, text) => {
  expect(refusal(() => decodeCsv(bytes))[0]).toBe('error.csvNotUtf8');
  expect(decodeCsv(bytes, encoding)).toBe(text);
});

test('a choice that cannot be right is refused', () => {
  expect(refusal(() => decodeCsv(Buffer.from('\uFEFFname\nAnn', 'utf16le'), 'western'))[0]).toBe(
    'error.csvWrongEncoding',
  );
  expect(refusal(() => decodeCsv(Buffer.from('name\nMüller\n', 'latin1'), 'utf16'))[0]).toBe(
    'error.csvWrongEncoding',
  );
  expect(decodeCsv(Buffer.from('\uFEFFname'))).toBe('name');
});

test('columns match by label or name, and a repeated header shifts nothing', () => {
  const fields = ['Straße', '氏名', 'First Name', 'E-Mail', 'constructor', 'last_name'].reduce(
    (all, label) => [...all, fieldForLabel(label, all)],
    [],
  );
  const headers = ['e-mail', ' STRASSE ', 'E-Mail', '氏名', 'first name', 'Last Name'];
  const values = rowValues(fields, matchColumns(fields, headers), ['a', 'b', 'c', 'd', '0', 'f']);
  expect([...values.values()]).toEqual(['b', 'd', '0', 'a', '', 'f']);
  expect(repeatedHeaders(headers)).toEqual(['E-Mail']);
});

test('any table comes back as it was written', () => {
  const cell = fc
    .string({ unit: fc.constantFrom(...'ab0 ,;\t"\n$&{}ü高'), maxLength: 8 })
    .map(text => text.trim());
  const row = fc.tuple(cell, cell, cell).filter(cells => cells.some(Boolean));
  fc.assert(
    fc.property(
      fc.array(row, { minLength: 1 }),
      fc.constantFrom(',', ';'),
      fc.constantFrom('\n', '\r\n'),
      fc.boolean(),
      (rows, delimiter, newline, quotes) => {
        const text = Papa.unparse([clean.headers, ...rows], { delimiter, newline, quotes });
        expect(readCsv(text, known)).toEqual({ headers: clean.headers, rows, skipped: [] });
      },
    ),
    { numRuns: 500 },
  );
});

test('any text is read or refused with a cause', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'a ,;\t"\n\r', 'name', 'sep=') }), text => {
      try {
        return readCsv(text, known).headers.length > 0;
      } catch (error) {
        return error instanceof UserError;
      }
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['Customer,Organisation,Type', index => `P${index},Org,${index === 19 ? 'Company' : 'Club'}`],
  ['Customer,Type', index => `P${index},${index === 0 ? 'Company' : 'Club'}`],
  ['Customer,Type,Note', index => `P${index},${index === 2 ? 'Company,Late' : 'Club,'}`],
  ['Customer', index => (index === 9 ? 'Company' : `P${index}`)],
  ['Name,Kind', index => (index === 9 ? 'Name,Company' : `P${index},Club`)],
])('a recipient under %p is not taken for the header', (header, row) => {
  const text = [header, ...Array.from({ length: 40 }, (_, index) => row(index))].join('\n');
  const { headers, rows } = readCsv(text, known);
  expect([headers.join(), rows.length]).toEqual([header, 40]);
});

test('details as wide as the table are passed over where the names are plain, or the line is chosen', () => {
  expect(readTable('Exported,today\nName,Company\nAnn,Acme', known)).toMatchObject({
    above: [{ line: 1, cells: ['Exported', 'today'] }],
    header: { line: 2 },
  });
  const text = 'Exported,today\nWho,Where\nAnn,Acme';
  const { header, possibleHeaders } = readTable(text, known);
  expect(header.line).toBe(1);
  const chosen = possibleHeaders[1].cells;
  expect(readCsv(text, known, chosen).rows).toEqual([['Ann', 'Acme']]);
  expect(readCsv(`By,Bo\n${text}`, known, chosen).rows).toEqual([['Ann', 'Acme']]);
});

test('an extra cell that may hide a shifted value still skips its row', () => {
  expect(readCsv('name,company\nAnn,Acme,\nBo,Bolt,\nCy,Co,Inc', known).skipped).toEqual([
    { line: 4, columns: 3 },
  ]);
  expect(readCsv('name,company\nAnn,Acme\nBo,Bolt\nRoe, Cy,', known).skipped).toEqual([
    { line: 4, columns: 3 },
  ]);
});

test('each possible encoding shows the lines that tell it from the others', () => {
  const shown = text =>
    Object.fromEntries(
      encodingChoices(Buffer.from(text, 'latin1')).map(({ encoding, lines }) => [encoding, lines]),
    );
  expect(shown('name\nAnn\n\xa3ukasz\nDvo\xf8\xe1k')).toMatchObject({
    centralEuropean: ['Łukasz'],
    western: expect.arrayContaining(['£ukasz']),
  });
  expect(shown('name\nM\xfcller\nDvo\xf8\xe1k')).toMatchObject({
    centralEuropean: ['Müller', 'Dvořák'],
    western: ['Müller', 'Dvoøák'],
  });
  expect(shown('name\rM\x9fller').macWestern).toEqual(['Müller']);
  expect(shown('name\r\xfcukasz Dvo\xde\x87k').macCentralEuropean).toEqual(['Łukasz Dvořák']);
  expect(shown('name\n\xc8\xe2\xe0\xed').cyrillic).toEqual(['Иван']);
  expect(shown('\xff\xfea\0\n\0b\0')).toEqual({ utf16: ['a'] });
});

test('every cell reaches the table or the report, on its own line', () => {
  const cell = fc.constantFrom('W', 'W', 'W', '', 'Company', 'Name', 'Total');
  fc.assert(
    fc.property(
      fc.array(fc.array(cell, { maxLength: 5 }), { minLength: 1, maxLength: 40 }),
      fc.constantFrom(',', ';'),
      (plan, delimiter) => {
        let count = 0;
        const lines = plan.map(cells => cells.join(delimiter).replace(/W/g, () => `w${++count}`));
        const refused = refusal(() => readTable(lines.join('\n'), known));
        if (refused) return expect(refused[0]).toMatch(/fileEmpty|csvNoRows/);
        const { above, header, rows, skipped } = readTable(lines.join('\n'), known);
        const found = lines.map(() => null);
        for (const { line, cells } of [...above, header, ...rows, ...skipped])
          found[line - 1] = cells.join(' ').match(/\w+/g);
        expect(found).toEqual(lines.map(line => line.match(/\w+/g)));
      },
    ),
    { numRuns: 500, seed: 12 },
  );
});
