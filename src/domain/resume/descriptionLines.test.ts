import fc from 'fast-check';
import { bullets, doc, marked, p } from '../../testing/richText';
import { plainText } from '../richText/richText';
import { tidyRichText } from '../richText/tidyRichText';
import { indent, moveDown, moveUp, outdent, toggleHidden } from './arrangeLines';
import { descriptionLines, hiddenAfterEdit, storedLines } from './descriptionLines';

const item = (text, ...rest) => ({ type: 'listItem', content: [p(text), ...rest] });
const list = (...content) => ({ type: 'bulletList', content });
const SAMPLE = {
  description: doc('Intro', list(item('A', bullets('a1', 'a2')), item('B'), item('C'))),
};

/** A dash for each level of a bullet, and brackets around what is hidden. */
const sketch = entry =>
  descriptionLines(entry)
    .map(({ block, depth, list: marker, hidden }) => {
      const text = '-'.repeat(marker ? depth + 1 : 0) + plainText(block);
      return hidden ? `(${text})` : text;
    })
    .join(' ');

const after = (entry, ...steps) =>
  steps.reduce((stored, [command, name]) => {
    const lines = descriptionLines(stored);
    const arranged = command(
      lines,
      lines.findIndex(({ block }) => plainText(block) === name),
    );
    if (arranged) expect(plainText(arranged.lines[arranged.index].block)).toBe(name);
    return arranged ? storedLines(arranged.lines) : stored;
  }, entry);

test.each([
  ['Intro -B -A --a1 --a2 -C', [moveDown, 'A']],
  ['-A --a1 --a2 Intro -B -C', [moveUp, 'A']],
  ['Intro -A --a1 --a2 -B -C', [moveUp, 'a1'], [moveDown, 'a2'], [moveDown, 'C'], [indent, 'A']],
  ['Intro -A --a1 --a2 ---B -C', [indent, 'B'], [indent, 'B'], [indent, 'B']],
  ['Intro -A -a1 --a2 -B -C', [outdent, 'a1']],
  ['-Intro A -a1 -a2 -B -C', [indent, 'Intro'], [outdent, 'A']],
  ['Intro (-A) (--a1) (--a2) -B -C', [toggleHidden, 'A'], [indent, 'B']],
  ['Intro -A (--a1) --a2 -B -C', [toggleHidden, 'A'], [toggleHidden, 'a2']],
  ['Intro -A --a1 --a2 -C (-B)', [toggleHidden, 'B'], [moveUp, 'C']],
])('bullets are arranged as %s', (expected, ...steps) => {
  expect(sketch(after(SAMPLE, ...steps))).toBe(expected);
});

test('hiding and showing gives back the same text, with its formatting and numbering', () => {
  const numbered = {
    ...bullets('one', 'two'),
    type: 'orderedList',
    attrs: { start: 4, type: 'a' },
  };
  const description = tidyRichText(
    doc(p(marked('Bold', 'bold')), list(item('A', numbered, p('More'))), 'End'),
  );
  for (const name of ['Bold', 'A', 'one', 'More', 'End'])
    expect(after({ description }, [toggleHidden, name], [toggleHidden, name])).toEqual({
      description,
    });
});

test.each([
  [['New', 'A', 'C'], '-New -A (-B) -C'],
  [['A', 'C', 'New'], '-A (-B) -C -New'],
  [['Aa', 'C'], '-Aa (-B) -C'],
  [['C'], '(-B) -C'],
  [[], '(-B)'],
])('a hidden bullet keeps its place when the others become %j', (texts, expected) => {
  const hidden = after({ description: doc(bullets('A', 'B', 'C')) }, [toggleHidden, 'B']);
  const description = doc(bullets(...texts));
  expect(sketch({ description, hiddenBullets: hiddenAfterEdit(hidden, description) })).toBe(
    expected,
  );
});

test('no commands lose or repeat a line, or leave a hidden one in the description', () => {
  const names = ['Intro', 'A', 'a1', 'a2', 'B', 'C'];
  const step = fc.tuple(
    fc.constantFrom(moveUp, moveDown, indent, outdent, toggleHidden),
    fc.constantFrom(...names),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 25, size: 'max' }), steps => {
      const stored = after(SAMPLE, ...steps);
      const lines = descriptionLines(stored);
      const textsOf = some => some.map(({ block }) => plainText(block));
      expect(textsOf(lines).sort()).toEqual([...names].sort());
      expect(plainText(stored.description)).toBe(
        textsOf(lines.filter(line => !line.hidden)).join('\n'),
      );
      if (stored.description) expect(tidyRichText(stored.description)).toEqual(stored.description);
    }),
    { numRuns: 300 },
  );
});
