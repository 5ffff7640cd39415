import { getSchema } from '@tiptap/core';
import { Transform } from '@tiptap/pm/transform';
import fc from 'fast-check';
import { applyPatch } from '../../src/domain/richText/richTextPatch';
import { anyStoredTree, bullets, doc, outline, wordsIn } from '../../src/testing/richText';
import { applyChanges, patchBetween } from './diff';
import { extensionsFor } from './extensions';
import { documentOf, treeOf } from './tree';

const schema = getSchema(extensionsFor('letter', ''));
const open = stored => documentOf(schema, stored, 'letter');

const edited = (before, [from, length, text]) => {
  const start = from % (before.content.size + 1);
  const transform = new Transform(before).delete(
    start,
    Math.min(before.content.size, start + length),
  );
  const at = Math.min(start, transform.doc.content.size);
  return (
    transform.doc.resolve(at).parent.isTextblock
      ? transform.insert(at, schema.text(text))
      : transform
  ).doc;
};
const edit = fc.tuple(fc.nat(), fc.nat(12), fc.constantFrom('w', 'w1 ', '1'));
const pair = fc.oneof(
  fc.tuple(anyStoredTree.map(open), anyStoredTree.map(open)),
  fc
    .tuple(anyStoredTree.map(open), edit)
    .map(([before, change]) => [before, edited(before, change)]),
);

test('any stored tree opens as a valid document with all its words', () => {
  fc.assert(
    fc.property(anyStoredTree, stored => {
      open(stored).check();
      expect(wordsIn(treeOf(open(stored)))).toEqual(wordsIn(stored));
    }),
    { numRuns: 500 },
  );
});

test("a patch brings the app's copy up to date", () => {
  fc.assert(
    fc.property(pair, ([before, after]) => {
      const patched = applyPatch(treeOf(before), patchBetween(before, after));
      expect(schema.nodeFromJSON(patched).eq(after)).toBe(true);
    }),
    { numRuns: 500 },
  );
});

test('an outside change arrives exactly', () => {
  fc.assert(
    fc.property(pair, ([before, after]) => {
      const transform = new Transform(before);
      applyChanges(transform, before, after);
      expect(treeOf(transform.doc)).toEqual(treeOf(after));
    }),
    { numRuns: 500 },
  );
});

test('crossing changes always give a valid document', () => {
  fc.assert(
    fc.property(pair, edit, ([base, theirs], own) => {
      const transform = new Transform(edited(base, own));
      applyChanges(transform, base, theirs);
      expect(() => transform.doc.check()).not.toThrow();
    }),
    { numRuns: 500 },
  );
});

test.each([
  [doc('one two'), doc('one two!'), doc('1 two'), 'p(1 two!)'],
  [
    doc('a', bullets('b')),
    doc('a', bullets('b', 'c')),
    doc('new', 'a', bullets('b')),
    'p(new) p(a) ul(li(p(b)) li(p(c)))',
  ],
  [doc('a', 'b'), doc('a', 'typed b'), doc('a'), 'p(a) p(typed b)'],
])('keeps typing that crossed an outside change (%#)', (base, own, theirs, expected) => {
  const transform = new Transform(open(own));
  applyChanges(transform, open(base), open(theirs));
  expect(outline(treeOf(transform.doc))).toBe(expected);
});
