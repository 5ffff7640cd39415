import fc from 'fast-check';
import { bullets, doc, marked, outline, p, table } from '../../../testing/richText';
import { plainText, richTextOf } from '../../richText/richText';
import { tidyRichText } from '../../richText/tidyRichText';
import {
  brokenPlaceholders,
  FIELD_NAME,
  fieldForLabel,
  fieldNode,
  fieldProblems,
  fillFields,
  labelOf,
  listFields,
  replaceField,
  withFieldNodes,
} from '.';
import { suggestedValues } from './suggestedValues';

const fill = (body, values) => fillFields(body, new Map(Object.entries(values)));
const filledText = (text, values) => plainText(fill(richTextOf(text), values));

describe('placeholders', () => {
  test('a label in any script makes a field with a valid name of its own', () => {
    const labels = [
      'Straße',
      '氏名',
      '住所',
      'First Name',
      'E-Mail',
      'E Mail',
      'constructor',
      '__proto__',
    ];
    const fields = listFields(richTextOf(labels.map(label => `{{${label}}}`).join(' ')));
    expect(fields.map(labelOf)).toEqual(labels);
    expect(fields.map(({ name }) => name)).toEqual([
      'strasse',
      'field',
      'field_2',
      'first_name',
      'e_mail',
      'e_mail_2',
      'constructor',
      '__proto__',
    ]);
  });

  test('one field answers to any case, spacing and width of braces', () => {
    expect(listFields(richTextOf('{{City}} {{ city }} ｛｛CITY｝｝'))).toEqual([{ name: 'City' }]);
    const known = { name: 'field', label: '氏名', fallback: 'お客様' };
    expect(fieldForLabel(' 氏名 ', [known])).toBe(known);
  });

  test('a placeholder that is partly formatted stays whole', () => {
    const body = doc(p('Hi {', marked('{na', 'bold'), 'me}', marked('}!', 'italic')));
    expect(outline(withFieldNodes(body))).toBe('p(Hi bold[<name>]italic[!])');
  });

  test('a field from elsewhere with an impossible name gets a valid one', () => {
    expect(listFields(doc(p(fieldNode({ name: 'Your Town' }))))).toEqual([
      { name: 'your_town', label: 'Your Town' },
    ]);
  });

  test('broken braces are found, and single ones are left alone', () => {
    expect(brokenPlaceholders(richTextOf('{{a} {b}} {{ok}} {set} {{}}'))).toEqual([
      '{{a}',
      '{b}}',
      '{{}}',
    ]);
  });

  test('an edit reaches every use, and may not take another field’s name', () => {
    const body = doc('{{a}} {{b}}', table([[bullets('{{a}}')]]));
    expect(outline(replaceField(body, 'a', { name: 'c', label: 'C!' }))).toBe(
      'p(<c:C!> <b>) table(tr(td(ul(li(p(<c:C!>))))))',
    );
    const fields = listFields(body);
    expect(fieldProblems({ name: 'a b', label: 'B' }, fields[0], fields)).toEqual({
      name: 'validation.fieldName',
      label: 'validation.fieldTaken',
    });
  });
});

describe('filling', () => {
  test.each([
    ['{{title}} {{name}}\n{{line2}}\n{{city}}', 'Ada\nParis'],
    ['Dear {{title}} {{name}},', 'Dear Ada,'],
    ['Hello {{title}}, welcome', 'Hello, welcome'],
    ['{{name}} · {{title}} · {{city}}', 'Ada · Paris'],
    ['{{title}} · {{city}} · {{line2}}', 'Paris'],
    ['{{title}}, le {{city}}', 'le Paris'],
    ['{{title}}, {{line2}}\n\nEnd', '\nEnd'],
    ['{{zero}}\n{{unknown}}', '0\n{{unknown}}'],
    ['- {{title}}{{name}} -', '- Ada -'],
    ['Tax number: {{title}}\n登録番号：{{title}}\nEnd', 'End'],
    ['Tel. no.: {{title}} · Town: {{city}} · Fax: {{line2}}', 'Town: Paris'],
    ['Tel. {{zero}} | Fax {{title}}\nE-Mail {{line2}}', 'Tel. 0'],
    ['Dear {{title}}\nWrite by fax {{title}}', 'Dear\nWrite by fax'],
    ['Note: {{title}} is late', 'Note: is late'],
    ['Thanks for writing. Ref: {{title}}', 'Thanks for writing. Ref:'],
  ])('empty fields in %j leave %j', (text, expected) => {
    expect(
      filledText(text, { title: '', line2: '  ', name: 'Ada', city: 'Paris', zero: '0' }),
    ).toBe(expected);
  });

  test('lines, list items and table rows go with their empty fields; cells stay', () => {
    const body = doc(
      p('{{a}}', { type: 'hardBreak' }, '{{none}}', { type: 'hardBreak' }, 'end'),
      bullets('{{none}}', '{{a}}'),
      bullets('{{none}}'),
      table([
        ['{{a}}', '{{none}}'],
        ['{{none}}', ''],
        ['', ''],
      ]),
    );
    expect(outline(fill(body, { a: 'A', none: '' }))).toBe(
      'p(A↵end) ul(li(p(A))) table(tr(td(p(A)) td(p())) tr(td(p()) td(p())))',
    );
    expect(outline(fill(doc('{{none}}'), { none: '' }))).toBe('p()');
  });

  test('a row’s label goes with its value, but not a row that says more', () => {
    const rows = [
      ['Tax {{none}}', '', '{{none}}'],
      ['Total', '', '{{a}}'],
      ['Design', '2 days', '{{none}}'],
      ['{{none}}', '', 'Free'],
      ['Date', '', ''],
    ];
    const { content } = fill(doc(table(rows)), { a: '5', none: '' }).content[0];
    expect(content.map(row => plainText(row).trim().split('\n')[0])).toEqual([
      'Total',
      'Design',
      'Free',
      'Date',
    ]);
  });

  test('a value among right-to-left text is set apart', () => {
    expect(outline(fill(doc('هاتف: {{a}}', '{{a}}'), { a: '+20 100' }))).toBe(
      'p(هاتف: literal[+20 100]) p(+20 100)',
    );
  });

  test('an empty value prints the fallback, in the field’s format', () => {
    const body = doc(p(fieldNode({ name: 'a', fallback: 'Sir\nor Madam' }, [{ type: 'bold' }])));
    expect(outline(fill(body, { a: '' }))).toBe('p(bold[Sir]↵bold[or Madam])');
  });

  const NAMES = ['a', 'b', 'constructor', '__proto__'];
  const token = fc.oneof(
    fc.constantFrom(...NAMES).map(name => ({ name })),
    fc.constantFrom('x', ' ', ', ', 'é', '語'),
  );
  const value = fc
    .array(
      fc.constantFrom(
        '{{a}}',
        '{{',
        '}}',
        '{',
        'b',
        '$&',
        '$1',
        '<i>',
        ' ',
        '\n',
        '0',
        '｛｛a｝｝',
      ),
      { maxLength: 4 },
    )
    .map(parts => parts.join(''));
  const values = fc
    .tuple(...NAMES.map(() => value))
    .map(list => new Map(NAMES.map((name, at) => [name, list[at]])));
  const cuts = fc.array(fc.tuple(fc.integer({ min: 1, max: 6 }), fc.subarray(['bold', 'italic'])), {
    minLength: 1,
  });

  /** A paragraph whose format changes at arbitrary places, also inside placeholders. */
  function formatted(text, pieces) {
    const content = [];
    for (let at = 0; at < text.length;) {
      const [length, marks] = pieces[content.length % pieces.length];
      content.push(marked(text.slice(at, (at += length)), ...marks));
    }
    return p(...content);
  }

  test('no placeholder is left, doubled or expanded again, for any formatting and values', () => {
    const nest = fc.constantFrom(
      line => line,
      line => bullets(line),
      line => table([[line]]),
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.array(token), cuts, nest)), values, (lines, given) => {
        const spell = (tokens, of) => tokens.map(one => (one.name ? of(one.name) : one)).join('');
        const body = doc(
          ...lines.map(([tokens, pieces, wrap]) =>
            wrap(
              formatted(
                spell(tokens, name => `{{${name}}}`),
                pieces,
              ),
            ),
          ),
        );
        // As the editor and the database would hand it back.
        const filled = tidyRichText(JSON.parse(JSON.stringify(fillFields(body, given))));
        const ink = text => text.replace(/[\s,]/g, '');
        expect(ink(plainText(filled))).toBe(
          ink(lines.map(([tokens]) => spell(tokens, name => given.get(name))).join('')),
        );
        expect(listFields(filled)).toEqual([]);
        expect(plainText(fillFields(filled, given))).toBe(plainText(filled));
      }),
      { numRuns: 300 },
    );
  });

  test('stray braces in a template never join a value into a new placeholder', () => {
    const text = fc
      .array(fc.constantFrom('{', '}', '{{', '}}', '{{a}}', '{{b}}', 'a', ' '))
      .map(parts => parts.join(''));
    fc.assert(
      fc.property(text, cuts, value, (source, pieces, typed) => {
        const body = doc(formatted(source, pieces));
        const fields = listFields(body);
        expect(fields.filter(({ name }) => !FIELD_NAME.test(name))).toEqual([]);
        expect(
          listFields(fillFields(body, new Map(fields.map(({ name }) => [name, typed])))),
        ).toEqual([]);
      }),
      { numRuns: 300 },
    );
  });
});

test.each([
  [
    'en',
    '{{Employer}} {{job_title}} {{Today}} {{name}} {{My address}}',
    '1 Main St\nSpringfield, IL 62701',
  ],
  [
    'de',
    '{{Firma}} {{Stelle}} {{Datum}} {{name}} {{sender_address}}',
    '1 Main St\n62701 Springfield',
  ],
  ['ja', '{{会社}} {{職種}} {{日付}} {{name}} {{差出人住所}}', '〒62701\nILSpringfield1 Main St'],
])('users’ own fields fill themselves by name or label (%s)', (language, text, address) => {
  const fields = listFields(richTextOf(text));
  const personal = {
    fullName: 'Ada',
    street: '1 Main St',
    city: 'Springfield',
    region: 'IL',
    postcode: '62701',
  };
  const suggested = suggestedValues(fields, {
    today: '2027-03-18',
    language,
    personal,
    application: { company: 'Acme', role: 'Chemist' },
  });
  expect(fields.map(({ name }) => suggested.get(name))).toEqual([
    'Acme',
    'Chemist',
    '2027-03-18',
    undefined,
    address,
  ]);
});

test('a label that is ambiguous, or of another language, does not fill itself', () => {
  const fields = listFields(richTextOf('{{Applicant name}} {{Data}} {{Firma}} {{Contato}}'));
  const sources = {
    today: '2027-03-18',
    personal: { fullName: 'Ada' },
    application: { company: 'Acme', contactName: 'Bo' },
  };
  const filled = language => [...suggestedValues(fields, { ...sources, language }).keys()];
  expect(filled('en')).toEqual([]);
  // In Spanish, "Firma" is the signature.
  expect(filled('es')).toEqual([]);
  expect(filled('pt')).toEqual(['Data']);
});
