import { expect, test } from '@playwright/test';
import { bullets, cell, doc, marked, p, table, withAttrs } from '../../src/testing/richText';
import { LOOK, openEditor } from '../support/editor';

const field = (name, label?) => ({ type: 'field', attrs: { name, label } });

async function typeAtEnd(page, editor, text) {
  await editor.run('focus');
  await page.keyboard.press('Control+End');
  await page.keyboard.type(text);
}

async function selectBack(page, editor, text, skip = 0) {
  for (let step = 0; step < skip; step++) await page.keyboard.press('ArrowLeft');
  for (let step = 0; step < text.length; step++) await page.keyboard.press('Shift+ArrowLeft');
  await expect.poll(() => editor.remote().selectedText()).toBe(text);
}

test.describe('keeping text', () => {
  test('opening, clicking and a new look write nothing', async ({ page }) => {
    const editor = await openEditor(page, doc('Dear {{name}}', table([['a'], ['b', 'c']])));
    await editor.box.getByText('Dear').click();
    await page.keyboard.press('ArrowDown');
    await editor.remote().setLook({ ...LOOK, language: 'ja', fontScale: 2 });
    await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
    await expect(page.locator('html')).toHaveCSS('font-size', '28px');
    await expect(page.locator('.rt-field')).toHaveText('name');
    expect(editor.app.edits).toEqual([]);
  });

  test('a tree from another program keeps its text', async ({ page }) => {
    const stored = doc(
      { type: 'blockquote', content: [p(marked('quoted', 'glow', 'strong'))] },
      { type: 'text', text: 'loose' },
      { type: 'bulletList', content: [p('bare item')] },
      p({ type: 'mention', attrs: { label: 'Ann' } }, { type: 'text', text: '' }),
      { type: 'notice', attrs: { page: 2 } },
    );
    const editor = await openEditor(page, stored);
    await expect(page.getByRole('note')).toHaveText('Page 2 is a scan');
    await typeAtEnd(page, editor, 'end');
    await editor.expectText('p(bold[quoted]) p(loose) ul(li(p(bare item))) p(Ann) notice() p(end)');
  });

  test('after the first key, a key sends only its paragraph', async ({ page }) => {
    const editor = await openEditor(page, doc('first', bullets('one', 'two')));
    await typeAtEnd(page, editor, '!?');
    await editor.expectText('p(first) ul(li(p(one)) li(p(two!?)))');
    expect(editor.app.edits.at(-1).patch).toEqual({
      path: [1, 1],
      from: 0,
      to: 1,
      content: [p('two!?')],
    });
  });

  test('a page that died comes back with every key', async ({ page }) => {
    const editor = await openEditor(page, doc('a'));
    await typeAtEnd(page, editor, 'bc');
    await editor.restart();
    await typeAtEnd(page, editor, 'd');
    await editor.expectText('p(abcd)');
  });

  test('an outside change keeps the caret and writes nothing', async ({ page }) => {
    const editor = await openEditor(page, doc(p(field('a')), 'middle', p(field('a'))));
    await editor.box.getByText('middle').click();
    await page.keyboard.press('Home');
    await page.keyboard.type('1');
    await editor.expectText('p(<a>) p(1middle) p(<a>)');
    await editor.setValue(doc(p('To ', field('b')), '1middle', p(field('b'))));
    expect(editor.app.edits).toHaveLength(1);
    await page.keyboard.type('2');
    await editor.expectText('p(To <b>) p(12middle) p(<b>)');
  });

  test('keys that cross outside changes are kept, and so are the changes', async ({ page }) => {
    const editor = await openEditor(page, doc('old', 'text'));
    await typeAtEnd(page, editor, '1');
    await editor.expectText('p(old) p(text1)');
    const release = editor.holdMessages();
    await page.keyboard.type('23');
    void editor.setValue(doc('new', 'text1'));
    void editor.setValue(doc('newer', 'text1'));
    await expect(editor.box).toContainText('newer');
    release();
    await editor.expectText('p(newer) p(text123)');
  });
});

test.describe('formatting', () => {
  test('headings, marks, alignment, lists, links, undo and redo', async ({ page }) => {
    const editor = await openEditor(page);
    await editor.run({ name: 'heading', level: 2 });
    await editor.run({ name: 'align', alignment: 'center' });
    await page.keyboard.type('Offer\n');
    await editor.run({ name: 'align', alignment: 'left' });
    await editor.run('bold');
    await page.keyboard.type('New');
    await editor.run('bold');
    await page.keyboard.type(' site');
    await selectBack(page, editor, 'site');
    await editor.run({ name: 'link', href: 'https://example.com', text: 'example.com' });
    const before = 'h2.center(Offer) p.left(bold[New] https://example.com[site])';
    await editor.expectText(before);
    await editor.run('bulletList');
    const listed = 'h2.center(Offer) ul(li(p.left(bold[New] https://example.com[site])))';
    await editor.expectText(listed);
    expect(editor.app.status).toMatchObject({
      active: ['bulletList'],
      href: 'https://example.com',
    });
    await editor.run('undo');
    await editor.expectText(before);
    await editor.run('redo');
    await editor.expectText(listed);
  });

  test('a date or a product name stays text; a dash starts a list', async ({ page }) => {
    const editor = await openEditor(page);
    await typeAtEnd(page, editor, '1. März **x** ASP.NET www.example.com ok\n- item');
    await editor.expectText(
      'p(1. März **x** ASP.NET https://www.example.com[www.example.com] ok) ul(li(p(item)))',
    );
  });

  test('an address carries on over Enter and a subject does not', async ({ page }) => {
    const editor = await openEditor(page);
    await editor.run({ name: 'role', role: 'recipient' });
    await page.keyboard.type('Ann\nBerlin\n\nHi');
    await editor.expectText('p.recipient(Ann) p.recipient(Berlin) p(Hi)');
    await editor.run({ name: 'role', role: 'subject' });
    await page.keyboard.type('\nText');
    await editor.expectText('p.recipient(Ann) p.recipient(Berlin) p.subject(Hi) p(Text)');
    const tags = await page
      .locator('p')
      .evaluateAll(lines => lines.map(line => getComputedStyle(line, '::before').content));
    expect(tags).toEqual(['"Recipient"', 'none', '"Subject"', 'none']);
  });

  test('rows and columns come and go, and the last takes the table along', async ({ page }) => {
    const editor = await openEditor(page);
    await editor.run('insertTable');
    await page.keyboard.type('ab');
    await editor.run('addColumnBefore');
    await editor.run('addRowAfter');
    const empty = 'tr(td(p()) td(p()) td(p()))';
    await editor.expectText(`table(tr(td(p()) td(p(ab)) td(p())) ${empty} ${empty}) p()`);
    await editor.run('deleteColumn');
    await editor.run('deleteRow');
    await editor.run('deleteRow');
    await editor.expectText('table(tr(td(p()) td(p()))) p()');
    await editor.run('deleteRow');
    await editor.expectText('p()');
  });

  test('merged cells and column widths survive an edit', async ({ page }) => {
    const rows = [
      [withAttrs(cell('wide'), { colspan: 2, colwidth: [480, 160] })],
      [withAttrs(cell('a'), { colwidth: [480] }), withAttrs(cell('b'), { colwidth: [160] })],
    ];
    const editor = await openEditor(page, doc(table(rows, { borderWidth: 0 })));
    await typeAtEnd(page, editor, 'x');
    await editor.expectText('table(tr(td(p(wide))) tr(td(p(a)) td(p(b)))) p(x)');
    expect(editor.app.value.content[0]).toMatchObject(table(rows, { borderWidth: 0 }));
    const [a, b] = await page
      .locator('tr:last-child td')
      .evaluateAll(cells => cells.map(td => td.offsetWidth));
    expect(a / b).toBeCloseTo(3, 1);
  });

  test('a description reports its height as it grows', async ({ page }) => {
    const editor = await openEditor(page, undefined, { kind: 'description' });
    await typeAtEnd(page, editor, '{{no field}}' + '\nline'.repeat(9));
    await editor.expectText('p({{no field}})' + ' p(line)'.repeat(9));
    await expect.poll(() => editor.app.size.height).toBeGreaterThan(230);
  });
});

test.describe('fields', () => {
  test('typed placeholders become fields with valid names', async ({ page }) => {
    const editor = await openEditor(page);
    await typeAtEnd(
      page,
      editor,
      '{{name}} {{First Name}} {{Straße}} {{E-Mail}} {{氏名}} {{first name}}!',
    );
    await editor.expectText(
      'p(<name> <first_name:First Name> <strasse:Straße> <e_mail:E-Mail> <field:氏名> <first_name:First Name>!)',
    );
    await expect(page.locator('.rt-field').nth(4)).toHaveText('氏名');
  });

  test('an input method finishes its full-width braces first', async ({ page }) => {
    const editor = await openEditor(page);
    await editor.run('focus');
    const session = await page.context().newCDPSession(page);
    const compose = text =>
      session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
    await compose('｛｛しめい｝｝');
    await editor.expectText('p(｛｛しめい｝｝)');
    await compose('｛｛氏名｝｝');
    await session.send('Input.insertText', { text: '｛｛氏名｝｝' });
    await editor.expectText('p(<field:氏名>)');
    await compose('さま');
    await session.send('Input.insertText', { text: '様' });
    await editor.expectText('p(<field:氏名>様)');
  });

  test('a label typed between ready-made braces converts when the caret leaves', async ({
    page,
  }) => {
    const editor = await openEditor(page);
    await typeAtEnd(page, editor, '{{}}');
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.type('city');
    await editor.expectText('p({{city}})');
    await page.keyboard.press('End');
    await editor.expectText('p(<city>)');
  });

  test('a placeholder with a change of format inside is one field', async ({ page }) => {
    const editor = await openEditor(page);
    await typeAtEnd(page, editor, '{{na');
    await editor.run('bold');
    await page.keyboard.type('me}}');
    await editor.expectText('p(<name>)');
    await page.keyboard.press('Control+a');
    await editor.run('italic');
    await editor.expectText('p(italic[<name>])');
  });

  test('a selection becomes a field and keeps its format and its space', async ({ page }) => {
    const editor = await openEditor(page, doc(p('Dear ', marked('Ann ', 'bold'), 'Lee')));
    await typeAtEnd(page, editor, '');
    await selectBack(page, editor, 'Ann ', 3);
    await editor.run({ name: 'field', field: { name: 'first' } });
    await editor.expectText('p(Dear bold[<first>]bold[ ]Lee)');
  });

  test('a broken brace is flagged until it is mended; a filled-in value never is', async ({
    page,
  }) => {
    const editor = await openEditor(page, doc(p(marked('{{kept}} {{', 'literal')), 'Dear {{name}'));
    await expect(page.locator('.broken')).toHaveText(['{{name}']);
    await typeAtEnd(page, editor, '}');
    await editor.expectText('p(literal[{{kept}} {{]) p(Dear <name>)');
    await expect(page.locator('.broken')).toHaveCount(0);
  });
});
