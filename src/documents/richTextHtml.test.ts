import fc from 'fast-check';
import { anyStoredTree, doc, marked, p, withAttrs, wordsIn } from '../testing/richText';
import { html } from './html';
import { richTextBlocks } from './richTextHtml';

const richTextHtml = text => html`${richTextBlocks(text).map(({ markup }) => markup)}`;

test('prints every word of any stored tree once, and no markup from its attributes', () => {
  fc.assert(
    fc.property(anyStoredTree, stored => {
      const { markup } = richTextHtml(stored);
      expect(wordsIn(markup)).toEqual(wordsIn(stored));
      expect(markup).not.toMatch(/<b>|undefined|NaN/);
    }),
    { numRuns: 300 },
  );
});

test('text stays text, and a field reads as its label', () => {
  const field = { type: 'field', attrs: { name: 'a', label: 'R&D' } };
  expect(richTextHtml(doc(p(marked('<i>', 'bold'), field))).markup).toBe(
    '<p class="rt"><strong>&lt;i&gt;</strong><span class="field">{{R&amp;D}}</span></p>',
  );
});

test('names roles, and leaves out notices and empty lines at the end', () => {
  const blocks = richTextBlocks(
    doc(withAttrs(p('a'), { role: 'date' }), '', 'b', '', { type: 'notice' }),
  );
  expect(blocks.map(({ role }) => role)).toEqual(['date', undefined, undefined]);
});
