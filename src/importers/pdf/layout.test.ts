import fc from 'fast-check';
import { tableGrid } from '../../domain/richText/richTable';
import { plainText, richTextSchema } from '../../domain/richText/richText';
import { nodesOfType } from '../../domain/letters/fields/tree';
import { draftOf, fill, grid, lines, PROSE, read, rows, rule, text, wrap } from './testing/pages';

const ADDRESS = ['Acme Ltd', 'Jane Doe', '12 High Street', 'Leeds LS1 4AB'];
const REFERENCE = ['Our ref: AB-12', 'Your ref: none', 'Date: 1 May 2026', 'Phone: 0113 496'];

describe('side by side', () => {
  const intact = [`| ${ADDRESS.join(' ⏎ ')} | ${REFERENCE.join(' ⏎ ')} |`];

  it('keeps an address and a reference block intact, in whichever order they are drawn', () => {
    expect(read(lines(60, 100, ADDRESS), lines(380, 100, REFERENCE))).toEqual(intact);
    expect(read(lines(380, 106, REFERENCE), lines(60, 100, ADDRESS))).toEqual(intact);
    expect(
      read(
        rows(
          [60, 380],
          100,
          ADDRESS.map((line, index) => [line, REFERENCE[index]]),
        ),
      ),
    ).toEqual(intact);
  });

  it('keeps a reference block intact whose values stand at a tab stop', () => {
    const cells = ADDRESS.map((line, index) => [line, ...REFERENCE[index].split(/(?<=:) /)]);
    expect(read(rows([60, 380, 440], 100, cells))).toEqual(intact);
  });

  it('takes two plain columns for blocks in a letterhead, and for a table further down', () => {
    const cells = [
      ['Ann Lee', 'Chair'],
      ['Bob Ray', 'Treasurer'],
      ['Cy Po', 'Guest'],
    ];
    expect(read(rows([60, 380], 100, cells))).toEqual([
      '| Ann Lee ⏎ Bob Ray ⏎ Cy Po | Chair ⏎ Treasurer ⏎ Guest |',
    ]);
    expect(read(rows([60, 380], 400, cells))).toEqual(cells.map(row => `| ${row.join(' | ')} |`));
  });

  it('puts three blocks in one row', () => {
    const block = ADDRESS.join(' ⏎ ');
    expect(read([60, 220, 380].map(x => lines(x, 100, ADDRESS)))).toEqual([
      `| ${block} | ${block} | ${block} |`,
    ]);
  });

  it('reads columns in turn, below their title, and carries a paragraph across', () => {
    const flow = wrap(`${PROSE} ${PROSE}`, 46);
    const [left, right] = [flow.slice(0, 5), flow.slice(5)];
    const title = text(320, 80, 'News', { size: 20 });
    const expected = [expect.stringMatching(/^# .*News$/), `${PROSE} ${PROSE}`];
    expect(read(title, lines(60, 100, left), lines(310, 100, right))).toEqual(expected);
    expect(
      read(
        title,
        rows(
          [60, 310],
          100,
          left.map((line, index) => [line, right[index] ?? '']),
        ),
      ),
    ).toEqual(expected);
  });

  it('keeps a date beside its job, and the bullets below out of that row', () => {
    expect(
      read(
        text(60, 100, 'Baker'),
        text(495, 100, '2019–2021'),
        lines(60, 112, ['• Bread', '• Cakes']),
      ),
    ).toEqual(['| Baker | > 2019–2021 |', '- Bread', '- Cakes']);
  });
});

describe('tables', () => {
  it('keeps the rows of a table without a grid together', () => {
    const cells = [
      ['Item', 'Count', 'Price'],
      ['Oak shelves with', '2', '80.00'],
      ['brass brackets', '', ''],
      ['Delivery', '', '15.00'],
    ];
    expect(read(rows([60, 250, 350], 100, cells))).toEqual([
      '| Item | Count | Price |',
      '| Oak shelves with brass brackets | 2 | 80.00 |',
      '| Delivery |  | 15.00 |',
    ]);
  });

  it.each([
    [
      [
        ['Fruit', 'Colour'],
        ['apples', 'red'],
        ['limes', 'green'],
      ],
    ],
    [
      [
        ['No.', 'Item', 'Price'],
        ['1.', 'Oak', '3.00'],
        ['2.', 'Ash', '4.00'],
      ],
    ],
  ])('keeps the rows and cells of %j', cells => {
    expect(read(rows([60, 100, 350], 400, cells))).toEqual(
      cells.map(row => `| ${row.join(' | ')} |`),
    );
  });

  it('keeps a table whole whose header stands far above its items', () => {
    const cells = [
      ['Item', 'Count', 'Price'],
      ['Oak', '2', '80.00'],
      ['Ash', '1', '15.00'],
    ];
    const { body } = draftOf([
      rows([60, 250, 350], 400, cells.slice(0, 1)),
      rows([60, 250, 350], 440, cells.slice(1)),
    ]);
    expect(body.content.map(table => table.content.length)).toEqual([3]);
  });

  it('takes the rows from horizontal rules, under centred headings and beside a taller cell', () => {
    const bold = { bold: true };
    const found = read(
      [400, 432, 464, 484, 504].map(y => rule(60, y, 540, y)),
      [text(120, 420, 'Day', bold), text(290, 420, 'Topic', bold)],
      lines(440, 414, ['Total', 'price'], bold),
      text(64, 452, 'Monday'),
      lines(200, 446, ['Safety and first aid for', 'all new members']),
      text(510, 452, '30.00'),
      rows(
        [64, 200, 510],
        478,
        [
          ['Tuesday', 'Upkeep', '60.00'],
          ['Friday', '', '90.00'],
        ],
        20,
      ),
    );
    expect(found.map(row => row.replace(/ ⏎|[>^] |\*/g, ''))).toEqual([
      '| Day | Topic | Total price |',
      '| Monday | Safety and first aid for all new members | 30.00 |',
      '| Tuesday | Upkeep | 60.00 |',
      '| Friday |  | 90.00 |',
    ]);
  });

  it('keeps unruled columns apart whose headings stand between them', () => {
    const found = read(
      rows([160, 340, 480], 400, [['Item', 'Who', 'Sum']]),
      rows(
        [62, 294, 515],
        416,
        [
          ['Measuring', 'Tom', '30.00'],
          ['Sanding', 'Ines', '60.00'],
        ],
        16,
      ),
    );
    expect(found.map(row => row.replace(/[>^] /g, ''))).toEqual([
      '| Item | Who | Sum |',
      '| Measuring | Tom | 30.00 |',
      '| Sanding | Ines | 60.00 |',
    ]);
  });

  it('reads a ruled table with merged cells, an empty cell and a list', () => {
    const parts = [
      [
        rule(60, 90, 360, 90),
        rule(160, 110, 360, 110),
        rule(60, 130, 360, 130),
        rule(60, 165, 360, 165),
      ],
      [
        rule(60, 90, 60, 165),
        rule(160, 90, 160, 165),
        rule(260, 110, 260, 165),
        rule(360, 90, 360, 165),
      ],
      rows([64, 164, 264], 104, [['Bank', 'Account'], ['', 'IBAN', 'BIC'], ['Mine']], 20),
      lines(264, 144, ['• one', '• two']),
    ];
    expect(read(...parts)).toEqual([
      '| 1×2 Bank | 2×1 Account |',
      '| IBAN | BIC |',
      '| Mine |  | - one ¶ - two |',
    ]);
    expect(draftOf(parts).body.content[0].attrs).toMatchObject({
      borderWidth: 1,
      borderStyle: 'solid',
    });
  });

  it('parts the items of an invoice that rules only its columns', () => {
    const cells = [
      ['Item', 'Count', 'Price'],
      ['Oak', '2', '80.00'],
      ['Ash', '1', '15.00'],
    ];
    expect(
      read(grid([60, 160, 260, 360], [88, 106, 200]), rows([64, 164, 264], 100, cells, 18)),
    ).toEqual(cells.map(row => `| ${row.join(' | ')} |`));
  });

  const ITEMS = [
    ['Oak', '2', '80.00'],
    ['Ash', '1', '15.00'],
  ];
  const asRows = cells => cells.map(row => `| ${row.join(' | ')} |`);

  it.each([
    [
      [
        ['', '', 'Unit'],
        ['Item', 'Count', 'price'],
      ],
      '| Item | Count | Unit price |',
    ],
    [
      [
        ['Item', 'Units', 'Net'],
        ['Name', 'Sold', 'Price'],
      ],
      '| Item Name | Units Sold | Net Price |',
    ],
  ])('keeps the two lines of the header %j in one row', (header, expected) => {
    const found = read(rows([60, 250, 350], 400, [...header, ...ITEMS]));
    expect(found.map(row => row.replaceAll(' ⏎', ''))).toEqual([expected, ...asRows(ITEMS)]);
  });

  it.each([
    [
      [
        ['Design of the site', '800.00'],
        ['Hosting for a year', '120.00'],
      ],
    ],
    [
      [
        ['Monday', 'Safety and first aid', 'Hall A'],
        ['Tuesday', 'Upkeep of machines', 'Hall B'],
      ],
    ],
    [
      [
        ['Oak', '2 pcs', '80.00'],
        ['Delivery', '', '15.00'],
      ],
    ],
  ])('parts the unruled lines %j of one ruled row', cells => {
    const xs = [60, 165, 270, 375].slice(0, cells[0].length + 1);
    expect(
      read(
        grid(xs, [388, 420]),
        rows(
          xs.map(x => x + 2),
          400,
          cells,
        ),
      ),
    ).toEqual(asRows(cells));
  });

  it('keeps a wrapped text in one cell beside a range of dates', () => {
    const cells = [
      ['Head of the bakery in', '01.2019 –'],
      ['Leeds', '12.2021'],
    ];
    expect(read(grid([60, 170, 270], [388, 420]), rows([62, 172], 400, cells))).toHaveLength(1);
  });

  it('makes no table of fold marks or a page frame', () => {
    const marks = [rule(5, 280, 15, 280), rule(5, 400, 20, 400)];
    expect(read(marks, grid([40, 560], [40, 760]), lines(60, 100, wrap(PROSE, 96)))).toEqual([
      PROSE,
    ]);
  });
});

describe('any page', () => {
  const place = { x: fc.integer({ min: 10, max: 500 }), y: fc.integer({ min: 20, max: 760 }) };
  const count = (max: number) => fc.integer({ min: 1, max });
  const style = fc.record({
    size: fc.constantFrom(7, 10, 10, 10, 18),
    bold: fc.boolean(),
    angle: fc.constantFrom(0, 0, 0, 0, 0, 90, 270, 315),
    ink: fc.constantFrom(undefined, undefined, undefined, 'white', 'faint'),
  });
  const part = fc.record({
    ...place,
    kind: fc.constantFrom('lines', 'list', 'open', 'ruled', 'cover'),
    across: count(5),
    down: count(12),
    style,
  });

  // Neighbouring words differ in every letter, so that no overlap looks like doubled text.
  const word = (index: number) =>
    String.fromCharCode(0x410 + (index % 32), 0x3b1 + ((index >> 5) % 24), 97 + (index % 23));

  it('has every word once in the draft or its review, in a valid tree with full table rows', () => {
    fc.assert(
      fc.property(
        fc.array(fc.array(part, { maxLength: 5 }), { minLength: 1, maxLength: 2 }),
        pages => {
          const written = [];
          const next = () => written[written.push(word(written.length)) - 1];
          const many = (length, make) => Array.from({ length }, (_, index) => make(index));
          const drawn = pages.map(parts =>
            parts.map(({ kind, x: left, y: top, across, down, style: look }) => {
              if (kind === 'cover') return fill(left, top, left + across * 60, top + down * 16);
              const cells = many(down, () => many(across, next));
              if (kind === 'lines') {
                const step = (index: number) =>
                  look.angle ? [left + index * 20, top] : [left, top + index * look.size * 1.2];
                return cells.map((row, index) => text(...step(index), row.join(' '), look));
              }
              if (kind === 'list')
                return lines(
                  left,
                  top,
                  cells.map(row => `• ${row.join(' ')}`),
                );
              const xs = many(across + 1, index => left + index * 60);
              const ruling = grid(
                xs.map(edge => edge - 4),
                many(down + 1, index => top - 12 + index * 16),
              );
              return [...rows(xs, top, cells, 16), ...(kind === 'ruled' ? ruling : [])];
            }),
          );
          const { body, importReview } = draftOf(...drawn);
          const shown = [body, ...importReview.leftOut.map(item => item.text)]
            .map(plainText)
            .join(' ');
          // Where parts lie over each other, words that touch cannot be told from one word.
          const words = pages.some(parts => parts.length > 1) ? /\p{L}{1,3}/gu : /\p{L}+/gu;
          // A cover may hide part of a word, so then the letters are counted.
          const unit = pages.flat().some(({ kind }) => kind === 'cover') ? /\p{L}/gu : words;
          const unitsOf = (all: string) => (all.match(unit) ?? []).sort();
          expect(unitsOf(shown)).toEqual(unitsOf(written.join(' ')));
          expect(richTextSchema.safeParse(body).success).toBe(true);
          for (const table of nodesOfType(body, 'table'))
            expect(tableGrid(table.content).missing.filter(Boolean)).toEqual([]);
        },
      ),
      { numRuns: 300, seed: 1207 },
    );
  });
});
