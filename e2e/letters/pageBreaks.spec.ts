import { expect } from '@playwright/test';
import { letterDocument } from '../../src/documents/letters/letterDocument';
import { bullets, cell, doc, p, table, withAttrs } from '../../src/testing/richText';
import { openEditor } from '../support/editor';
import { test } from '../support/paginator';
import { strokesOf } from '../support/strokes';

const BREAK = { type: 'pageBreak' };
const letter = (...bodies) =>
  letterDocument({ title: 'Test', language: 'en', paper: 'a4', bodies });
const lines = count => Array.from({ length: count }, (_, index) => `Line ${index}`);

test('a page break starts a page, but never a blank one after a full page or at the end', async ({
  pdfOf,
}) => {
  const short = await pdfOf(letter(doc('One', BREAK, 'Two', BREAK, ''), doc('Three')));
  expect(short.pages.map(({ text }) => text.trim())).toEqual(['One', 'Two', 'Three']);
  const bodies = [28, 29, 30, 31, 32].map(count => doc(...lines(count), BREAK, 'Annex'));
  const texts = (await pdfOf(letter(...bodies))).pages.map(({ text }) => text.trim());
  expect(texts.filter(text => !text.startsWith('Line'))).toEqual(Array(5).fill('Annex'));
});

test('the editor breaks the page at the caret, or behind the list that holds it', async ({
  page,
}) => {
  const editor = await openEditor(page, doc('ab', bullets('item')));
  await editor.run('focus');
  await page.keyboard.type('x');
  await editor.run('pageBreak');
  await editor.expectText('p(x) pageBreak() p(ab) ul(li(p(item)))');
  await editor.box.getByText('item').click();
  await expect.poll(() => editor.app.status.active).toEqual(['bulletList']);
  await editor.run('pageBreak');
  await page.keyboard.type('end');
  await editor.expectText('p(x) pageBreak() p(ab) ul(li(p(item))) pageBreak() p(end)');
});

test('a row over three pages has its inner borders on each', async ({ pdfOf }) => {
  const pdf = await pdfOf(letter(doc(table([['Short', cell(...lines(75)), '']]))));
  expect(pdf.pages).toHaveLength(3);
  for (const sheet of pdf.pages)
    expect(strokesOf(sheet, pdf.OPS).filter(({ across }) => !across)).toHaveLength(4);
});

test('a signature takes two lines of text along to its page', async ({ pdfOf }) => {
  const closing = withAttrs(p('Sincerely'), { role: 'closing' });
  const name = withAttrs(p('Ada'), { role: 'signature' });
  const long = p(
    ...lines(5)
      .flatMap(line => [{ type: 'hardBreak' }, line])
      .slice(1),
  );
  const endings = [
    [closing, name],
    [long, '', closing, '', name],
    [bullets(...lines(3)), name],
  ];
  const bodies = endings.flatMap(ending =>
    [22, 24, 26, 27, 28, 29, 30].map(count => doc(...lines(count), ...ending)),
  );
  const texts = (await pdfOf(letter(...bodies))).pages.map(({ text }) => text);
  expect(texts.length).toBeGreaterThan(bodies.length);
  for (const text of texts.filter(page => page.includes('Ada')))
    expect(text.match(/Line/g)?.length).toBeGreaterThanOrEqual(2);
});
