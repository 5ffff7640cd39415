import { expect, test } from '@playwright/test';
import { EditedText } from '../../src/bridge/editedText';
import { doc, outline } from '../../src/testing/richText';
import { EDITOR_URL, LOOK } from '../support/editor';
import { hasWebKit, openInWebKit } from '../support/webkit';

test.skip(!hasWebKit(), 'Needs WebKitGTK, its Python bindings and xvfb');

test('in WebKit the editor types, makes fields, pastes and underlines', async () => {
  let value;
  const text = new EditedText(doc(''), changed => (value = changed));
  const view = await openInWebKit(EDITOR_URL, {
    edited: edit => text.take(edit),
    statusChanged() {},
    checkSpelling: texts =>
      texts.map(line => (line.startsWith('Dera') ? [{ start: 0, length: 4 }] : [])),
  });
  try {
    await view.remote.open({ kind: 'letter', text: text.start(), look: LOOK });
    await view.remote.setSpelling({ by: 'device', language: 'en' });
    await view.remote.run({ name: 'focus' });
    await view.evaluate(`document.execCommand('insertText', false, 'Dera {{氏名}}')`);
    await expect.poll(() => outline(value)).toBe('p(Dera <field:氏名>)');
    await view.remote.run({ name: 'insertTable' });
    await view.evaluate(
      `document.querySelector('.tiptap').editor.view.pasteHTML('<p>• a</p><p>• <b>b</b></p>')`,
    );
    await expect
      .poll(() => outline(value))
      .toBe(
        'p(Dera <field:氏名>) table(tr(td(ul(li(p(a)) li(p(bold[b])))) td(p())) tr(td(p()) td(p()))) p()',
      );
    await expect
      .poll(() => view.evaluate(`document.querySelector('.misspelt')?.textContent ?? ''`))
      .toBe('Dera');
    expect(await view.evaluate(`[...document.fonts].some(font => font.status === 'loaded')`)).toBe(
      true,
    );
  } finally {
    await view.close();
  }
});
