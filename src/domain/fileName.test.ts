import fc from 'fast-check';
import { distinctFileNames } from './fileName';

test('a repeated name is numbered, past any name that has that number already', () => {
  expect(distinctFileNames(['Lee (2)', 'Lee', 'LEE', '../a/b', 'a:b'], 'pdf')).toEqual([
    'Lee (2).pdf',
    'Lee.pdf',
    'LEE (3).pdf',
    'a b.pdf',
    'a b (2).pdf',
  ]);
});

test('no file of a ZIP overwrites another or leaves its folder', () => {
  const piece = fc.constantFrom('a', 'A', ' (2)', '/', '\\', '..', '\n', 'x'.repeat(300));
  const title = fc.array(piece, { maxLength: 3 }).map(pieces => pieces.join(''));
  fc.assert(
    fc.property(fc.array(title, { maxLength: 30 }), titles => {
      const names = distinctFileNames(titles, 'pdf');
      expect(new Set(names.map(name => name.toLowerCase())).size).toBe(titles.length);
      for (const name of names) expect(name).toMatch(/^[^./\\][^/\\\n]{0,200}\.pdf$/);
    }),
  );
});
