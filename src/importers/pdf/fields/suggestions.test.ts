import fc from 'fast-check';
import { listFields } from '../../../domain/letters/fields';
import { plainText, richTextOf } from '../../../domain/richText/richText';
import { findsIn } from './likelyFields';
import { acceptSuggestion, suggestFields } from './suggestions';
import { outline } from '../testing/outline';
import { draftOf, grid, lines, rows, text } from '../testing/pages';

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
  expect(suggestFields(body, 'de').map(({ label, places }) => [label, places])).toEqual([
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

it('makes no field until it is confirmed, and then keeps the format', () => {
  const { body } = draftOf([
    text(60, 100, 'To {{name}} on '),
    text(135, 100, '1 May', { bold: true }),
    text(160, 100, ' 2026.'),
  ]);
  expect(listFields(body)).toEqual([]);
  const [name, date] = suggestFields(body, 'en');
  const accepted = acceptSuggestion(acceptSuggestion(body, date, 'Start date'), name, name.label);
  expect(outline(accepted)).toEqual(['To <name> on *<start_date>*.']);
  expect(listFields(accepted)).toEqual([
    { name: 'name' },
    { name: 'start_date', label: 'Start date', kind: 'date' },
  ]);
  expect(suggestFields(accepted, 'en')).toEqual([]);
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
      suggestFields(body, 'en').forEach((suggestion, index) => {
        body = acceptSuggestion(body, suggestion, `f${index}`);
        values.set(`f${index}`, suggestion.text);
      });
      expect(listFields(body)).toHaveLength(values.size);
      expect(plainText(body).replace(/{{(\w+)}}/g, (_, name) => values.get(name))).toBe(original);
    }),
  );
});
