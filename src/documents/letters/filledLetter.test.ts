import fc from 'fast-check';
import { LANGUAGES } from '../../domain/language';
import { fieldNode, listFields, withFieldNodes } from '../../domain/letters/fields';
import { treeOf, unitsOf } from '../../domain/letters/filling/units';
import { plainText } from '../../domain/richText/richText';
import { tidyRichText } from '../../domain/richText/tidyRichText';
import { bullets, doc, marked, outline, p, table } from '../../testing/richText';
import { loadStarter } from '../starters/loadStarter';
import { STARTERS } from '../starters/starter';
import { answersOf, filledLetter, reopened } from './filledLetter';
import { withDateLineIn } from './letterDate';

const EN = { language: 'en', paper: 'a4' };
const BR = { type: 'hardBreak' };
const stored = value => JSON.parse(JSON.stringify(value));
/** As the editor hands a text back: tidied, with equal neighbours joined. */
const edited = body => treeOf(unitsOf(withFieldNodes(tidyRichText(body)).content));

function fill(letter, values, keep = [], spelling = EN) {
  const all = new Map([...answersOf(letter.filling), ...Object.entries(values)]);
  return stored(filledLetter(reopened(letter, spelling), all, spelling, keep));
}
const templateOf = letter => reopened(letter, EN).template;
const retype = (letter, from, to) => ({
  ...letter,
  body: JSON.parse(JSON.stringify(edited(letter.body)).replace(from, to)),
});

const SOURCE = doc(
  p('{{company}}', BR, '{{line2}}', BR, '{{town}}'),
  '{{date}}',
  'Dear {{title}} {{name}}, I would like to join {{company}} soon.',
  'Fax: {{fax}}',
  'Thanks',
);
const VALUES = { company: 'Acme', town: 'Oslo', date: '2027-01-05', name: 'Ann Müller' };
const LETTER = fill({ body: SOURCE }, VALUES);

test('a template made from a letter has its fields again, also those that were left out', () => {
  expect(plainText(LETTER.body)).toBe(
    'Acme\nOslo\n5 January 2027\nDear Ann Müller, I would like to join Acme soon.\nThanks',
  );
  expect(plainText(templateOf(LETTER))).toBe(plainText(SOURCE));
});

test.each([
  ['words of the template', 'would like', 'hope', 'would like', 'hope'],
  ['words beside a value', 'Ann Müller', 'Ann Müller and Bo', '{{name}}', '{{name}} and Bo'],
  ['the end of a value', 'Müller', 'Mueller', '', ''],
  ['a whole value', '5 January 2027', 'Spring', '', ''],
  ['a line that is added to', 'Oslo', 'Oslo, Norway', '{{town}}', '{{town}}, Norway'],
  ['an answer typed again', 'Thanks', 'Thanks, Ann Müller', 'Thanks', 'Thanks, {{name}}'],
  [
    'a sentence without its value',
    'join Acme soon',
    'meet you',
    'join {{company}} soon',
    'meet you',
  ],
])('after an edit of %s, the template has the edit but no answer', (_, from, to, was, is) => {
  expect(plainText(templateOf(retype(LETTER, from, to)))).toBe(plainText(SOURCE).replace(was, is));
});

test.each([
  ['reworded with its neighbours', 'Dear Ann Müller,', 'Hi Ann!', ['name'], ['Ann']],
  ['replaced with its neighbours', 'Dear Ann Müller,', 'Hello Bo!', ['name'], []],
  ['repeated in part', 'Thanks', 'Greetings to Mr Müller', [], ['Müller']],
  ['left alone', 'would like', 'hope', [], []],
])('what may stay of an answer that was %s is named', (_, from, to, names, words) => {
  expect(reopened(retype(LETTER, from, to), EN).remains).toEqual({
    fields: names.map(name => ({ name })),
    words,
  });
});

test('a Japanese surname that was typed again is named, but no word that the template had', () => {
  const source = doc('{{name}} 様', '東京でお会いしました。', '{{town}}');
  const letter = fill({ body: source }, { name: '山田太郎', town: '東京都港区' });
  expect(reopened(retype(letter, 'お会い', '山田様にお会い'), EN).remains.words).toEqual(['山田']);
});

test('a paragraph that was moved keeps its fields', () => {
  const [address, date, text, thanks] = LETTER.body.content;
  const moved = { ...LETTER, body: doc(date, text, thanks, address) };
  expect(plainText(templateOf(moved))).toMatch(/Thanks\n{{company}}\n{{town}}$/);
  expect(reopened(moved, EN).remains).toEqual({ fields: [], words: [] });
});

test('filling again changes the answers, but nothing that was edited by hand', () => {
  const letter = retype(retype(LETTER, 'Müller', 'Mueller'), 'Thanks', 'Acme is great');
  expect(reopened(letter, EN).changedByHand).toEqual([{ name: 'name' }]);
  const again = fill(letter, { company: 'Beta', name: 'Bo', line2: 'Dock 4', fax: '12' });
  expect(plainText(again.body)).toBe(
    'Beta\nDock 4\nOslo\n5 January 2027\nDear Ann Mueller, I would like to join Beta soon.\nFax: 12\nAcme is great',
  );
  expect(plainText(templateOf(again))).not.toMatch(/Mueller|Acme|Beta/);
});

test('a value that was partly formatted by hand is not replaced', () => {
  const letter = fill({ body: doc('Dear {{name}},') }, { name: 'Ann Lee' });
  const body = doc(p('Dear Ann ', marked('Lee', 'bold'), ','));
  expect(outline(fill({ ...letter, body }, { name: 'Bo' }).body)).toBe('p(Dear Ann bold[Lee],)');
});

test('a date that followed a change of language is still an answer', () => {
  const source = doc({ ...p('{{date}}'), attrs: { role: 'date' } });
  const letter = fill({ body: source }, { date: '2027-01-05' });
  const german = { ...letter, body: withDateLineIn(letter.body, 'en', 'de', 'a4') };
  const again = fill(german, { date: '2027-03-02' }, [], { language: 'de', paper: 'a4' });
  expect(plainText(again.body)).toBe('2. März 2027');
});

test.each(LANGUAGES)('no %s starter loses anything to a form left empty', async language => {
  for (const starter of STARTERS) {
    const { body } = await loadStarter(starter, language);
    const letter = fill({ body }, { invoice_number: '2027-001', role: 'Chemist' });
    expect(edited(templateOf(letter))).toEqual(edited(stored(body)));
  }
});

describe('for any template and answers', () => {
  const NAMES = ['a', 'b', 'c', '__proto__'];
  const piece = fc.oneof(
    fc.constantFrom(...NAMES).map(name => fieldNode({ name })),
    fc.constant(fieldNode({ name: 'd', fallback: 'Sir' }, [{ type: 'bold' }])),
    fc.constantFrom('x', 'the ', ' ', ', ', ' · ', 'Tel: ', '語', BR, marked('it', 'italic')),
  );
  const line = fc.array(piece, { maxLength: 6 }).map(pieces => p(...pieces));
  const block = fc.oneof(
    line,
    fc.array(line, { minLength: 1, maxLength: 3 }).map(items => bullets(...items)),
    fc.array(fc.tuple(line, line), { minLength: 1, maxLength: 3 }).map(rows => table(rows)),
  );
  const template = fc.array(block, { minLength: 1, maxLength: 5 }).map(all => edited(doc(...all)));
  const value = fc.constantFrom(
    '',
    '',
    'x',
    'the',
    'Ann Lee',
    'one\ntwo',
    '{{a}}',
    '語語',
    '$&',
    'مرحبا',
  );
  const values = fc
    .tuple(...[...NAMES, 'd'].map(() => value))
    .map(list => Object.fromEntries([...NAMES, 'd'].map((name, at) => [name, list[at]])));
  const RUNS = { seed: 12, numRuns: 300 };

  test('unfilling gives the template back, and filling again what a first filling would', () => {
    fc.assert(
      fc.property(template, values, values, (body, first, second) => {
        const letter = fill({ body }, first);
        letter.body = edited(letter.body);
        expect(edited(templateOf(letter))).toEqual(body);
        expect(edited(fill(letter, second).body)).toEqual(edited(fill({ body }, second).body));
      }),
      RUNS,
    );
  });

  test('whatever was typed or deleted since, the same answers change nothing and others keep the new words', () => {
    const edit = fc.tuple(fc.nat(), fc.nat(6), fc.constantFrom('', ' QQ ', 'QQ'));
    fc.assert(
      fc.property(template, values, values, fc.array(edit), (body, first, second, edits) => {
        const letter = fill({ body }, first);
        const units = unitsOf(letter.body.content);
        for (const [where, length, typed] of edits) {
          const at = where % units.length;
          const isText = unit => unit?.node.type === 'text';
          if (!isText(units[at])) continue;
          const { node } = units[at];
          for (let left = length; left > 0 && isText(units[at]); left--) units.splice(at, 1);
          units.splice(at, 0, ...unitsOf([{ ...node, text: typed }]));
        }
        letter.body = edited(treeOf(units));
        fc.pre(listFields(letter.body).length === 0);
        const shown = text =>
          outline(
            edited(
              JSON.parse(
                JSON.stringify(text)
                  .replaceAll('{"type":"literal"}', '{"type":"none"}')
                  .replaceAll('{{', '(('),
              ),
            ),
          );
        expect(shown(fill(letter, {}).body)).toBe(shown(letter.body));
        const full = Object.fromEntries(Object.entries(second).filter(([, text]) => text));
        const typed = text => plainText(text).replace(/[^Q]/g, '');
        expect(typed(fill(letter, full).body)).toBe(typed(letter.body));
      }),
      RUNS,
    );
  });
});
