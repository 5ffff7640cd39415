import fc from 'fast-check';
import { listFields } from '../../domain/letters/fields';
import { plainText, richTextOf } from '../../domain/richText/richText';
import { findsIn } from './likelyFields';
import { placesOf, withFieldAt } from './places';
import { acceptSuggestion, namesIn, suggestFields } from './suggestions';
import { outline } from '../pdf/testing/outline';
import { draftOf, grid, lines, rows, text } from '../pdf/testing/pages';

const found = (line: string) => findsIn(line).map(({ start, end }) => line.slice(start, end));

const EXAMPLES = [
  ['On ‹3 March 2026› or ‹March 3rd, 2026›, not ‹2026-03-04›.'],
  ['Berlin, den ‹3. März 2026›, spätestens ‹01.04.2026›.'],
  ['Madrid, ‹5 de enero de 2026›; Lisboa, ‹9 de março de 2026›; Paris, le ‹1er février 2026›'],
  ['期日は‹令和8年5月10日›、会費は‹5,000円›です。'],
  ['‹2026年3月5日›支付‹￥1,200.50›'],
  ['Pay ‹$1,250.00›, ‹£5›, ‹R$ 1.200,50›, ‹1 200,00 €›, ‹EUR 30› or ‹45,- Euro›.'],
  ['2 ‹$10.00›'],
  ['Dear Ms. ‹O’Neil›,'],
  ['Dear ‹Robert & Linda Jones›:'],
  ['Sehr geehrte Frau Dr. ‹Müller›, sehr geehrter Herr ‹Otto von Berg›,'],
  ['Estimada Sra. ‹García López›:'],
  ['Chère Madame ‹Dupont›,'],
  ['Prezado Sr. ‹João da Silva›,'],
  ['営業部 ‹山田 太郎› 様'],
  ['尊敬的‹王›经理：'],
  ['‹[Your Name]›, ‹{{company}}›, ‹«Vorname»› and ‹［氏名］›'],
  ['Invoice no. ‹INV-2026/14› for customer ID: ‹4711›'],
  ['Dear Sir or Madam,'],
  ['Dear Hiring Manager,'],
  ['Dear Sir,'],
  ['Sehr geehrte Damen und Herren,'],
  ['Madame, Monsieur,'],
  ['Cher Monsieur,'],
  ['採用ご担当者様'],
  ['Version 1.2.3 [12] at 192.168.1.10, May we order 500 pieces in 2026?'],
];

it.each(EXAMPLES)('finds what is marked in %s', marked => {
  const expected = [...marked.matchAll(/‹(.*?)›/g)].map(([, inner]) => inner);
  expect(found(marked.replace(/[‹›]/g, ''))).toEqual(expected);
});

it('labels a suggestion by the words or the cell before it, else by its kind in the letter’s language', () => {
  const { body } = draftOf([
    lines(60, 100, ['Fällig: 01.04.2026', 'Am 02.04.2026 und 03.04.2026, also 02.04.2026']),
    grid([60, 160, 260], [190, 206]),
    rows([64, 164], 202, [['Summe', '12,00 €']]),
  ]);
  expect(suggestFields(body, 'de').map(({ label, places }) => [label, places.length])).toEqual([
    ['Fällig', 1],
    ['Datum', 2],
    ['Datum 2', 1],
    ['Summe', 1],
  ]);
});

it('offers a postal address as one field of several lines, under its caption', () => {
  const { body } = draftOf([
    lines(60, 100, ['Bill to:', 'Acme Inc.', '1 Main St', 'Dayton, OH 45402']),
  ]);
  const [address] = suggestFields(body, 'en');
  const accepted = acceptSuggestion(body, address, address.label);
  expect(outline(accepted)).toEqual(['Bill to: ⏎ <bill_to>']);
  expect(listFields(accepted)).toEqual([{ name: 'bill_to', label: 'Bill to', kind: 'lines' }]);
});

it('takes a PDF’s own placeholders as fields, and makes a likely one only when confirmed, in its format', () => {
  const { body } = draftOf([
    text(60, 100, 'To {{name}} on '),
    text(135, 100, '1 May', { bold: true }),
    text(160, 100, ' 2026 at {{Club house}}.'),
  ]);
  expect(outline(body)).toEqual(['To <name> on *1 May* 2026 at <club_house>.']);
  const [date] = suggestFields(body, 'en');
  const accepted = acceptSuggestion(body, date, 'Start date');
  expect(outline(accepted)).toEqual(['To <name> on *<start_date>* at <club_house>.']);
  expect(listFields(accepted)[1]).toEqual({
    name: 'start_date',
    label: 'Start date',
    kind: 'date',
  });
  expect(suggestFields(accepted, 'en')).toEqual([]);
});

describe('a text with several places', () => {
  const offered = (...args) => suggestFields(...args).map(one => [one.text, one.places.length]);

  it('offers a name wherever it stands, and its parts even after the salutation has gone', () => {
    const body = richTextOf(
      'Dear Ms Jane Smith,\nI, Jane Smith, accept.\nMs Smith’s smithy in Smithfield',
    );
    expect(offered(body, 'en')).toEqual([
      ['Jane Smith', 2],
      ['Smith', 1],
    ]);
    const accepted = acceptSuggestion(body, suggestFields(body, 'en')[0], 'name');
    expect(plainText(accepted)).toMatch('Dear Ms {{name}},\nI, {{name}}, accept.');
    expect(offered(accepted, 'en', namesIn(body))).toEqual([['Smith', 1]]);
  });

  it.each([
    ['Invoice no. A-4711\nPlease quote A-4711, not A-47110.', 'A-4711'],
    ['山田 様\nこのたび山田様には', '山田'],
  ])('finds the repeat in %j', (letter, repeated) => {
    expect(offered(richTextOf(letter), 'en')).toEqual([[repeated, 2]]);
  });

  it('makes different fields of equal amounts, and names the row of each', () => {
    const cells = [
      ['Oak', '1', '$5.00'],
      ['Ash', '1', '$5.00'],
      ['Elm', '1', '$5.00'],
    ];
    const { body } = draftOf(rows([60, 250, 350], 400, cells));
    const [all] = suggestFields(body, 'en');
    expect(all.places.map(place => place.row)).toEqual(['Oak', 'Ash', 'Elm']);
    const one = acceptSuggestion(body, { ...all, places: [all.places[1]] }, 'ash');
    const rest = acceptSuggestion(one, suggestFields(one, 'en')[0], 'others');
    expect(plainText(rest).match(/{{\w+}}/g)).toEqual(['{{others}}', '{{ash}}', '{{others}}']);
  });

  it('finds whole words only', () => {
    const body = richTextOf('Emma, Emmanuel and Gemma\nEmma’s desk');
    const filled = withFieldAt(body, placesOf(body, 'Emma'), { name: 'who' });
    expect(plainText(filled)).toBe('{{who}}, Emmanuel and Gemma\n{{who}}’s desk');
  });
});

it('gives the original text back when each field is filled with what it replaced', () => {
  const pieces = fc.constantFrom(
    '1 May 2026',
    '$5',
    '[Name]',
    'Total:',
    'and',
    '2026年3月5日',
    '\n',
    '😀',
    '.',
  );
  fc.assert(
    fc.property(fc.array(pieces), parts => {
      const original = `Text ${parts.join(' ')}`;
      let body = richTextOf(original);
      const values = new Map();
      suggestFields(body, 'en').forEach(({ key }, index) => {
        const suggestion = suggestFields(body, 'en').find(other => other.key === key);
        body = acceptSuggestion(body, suggestion, `f${index}`);
        values.set(`f${index}`, suggestion.text);
      });
      expect(listFields(body)).toHaveLength(values.size);
      expect(plainText(body).replace(/{{(\w+)}}/g, (_, name) => values.get(name))).toBe(original);
    }),
  );
});
