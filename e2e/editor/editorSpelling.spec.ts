import { expect, test } from '@playwright/test';
import { doc, marked, p, withAttrs } from '../../src/testing/richText';
import { openEditor } from '../support/editor';

test.use({ hasTouch: true });

const KNOWN = new Set('i the letter will see or at and receive is fine'.split(' '));

/** The editor with a stand-in for the device's service, which knows a few words. */
async function openChecked(page, body, answer?) {
  const service = { checked: [], offered: [], failing: false };
  const handlers = {
    checkSpelling(texts) {
      service.checked.push(...texts);
      if (service.failing) throw new Error('No answer');
      return texts.map(text =>
        [...text.matchAll(/\p{L}+/gu)]
          .filter(([word]) => !KNOWN.has(word.toLowerCase()))
          .map(match => ({ start: match.index, length: match[0].length })),
      );
    },
    offerSuggestions(word) {
      service.offered.push(word);
      return answer;
    },
  };
  const editor = await openEditor(page, body, { handlers });
  await editor.remote().setSpelling({ by: 'device', language: 'en' });
  return { editor, service, underlines: page.locator('.misspelt') };
}

async function touch(page, target, { hold, drag = 0 }) {
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', { x, y });
  if (drag) await send('touchMove', { x, y: y + drag });
  await page.waitForTimeout(hold);
  await send('touchEnd');
}

test('underlines misspellings and leaves fields, addresses and links alone', async ({ page }) => {
  const link = marked('lnik', { type: 'link', attrs: { href: 'https://example.com' } });
  const { editor, underlines } = await openChecked(
    page,
    doc(
      withAttrs(p('Zzyzx Strasse'), { role: 'recipient' }),
      p(
        '😀 {{frist_nmae}} will recieve ',
        link,
        ' at ann@exmaple.com or www.exmaple.com/abc 日本語 teh',
      ),
    ),
  );
  await expect(underlines).toHaveText(['recieve', 'teh']);
  await expect(editor.box).toHaveAttribute('spellcheck', 'false');
  expect(editor.app.edits).toEqual([]);
});

test('checks only the paragraph that changed', async ({ page }) => {
  const lines = Array.from({ length: 45 }, (_, index) => `teh${' i'.repeat(index)}`);
  const { editor, service, underlines } = await openChecked(page, doc(...lines, 'fine'));
  await expect(underlines).toHaveCount(45);
  service.checked.length = 0;
  await editor.run('focus');
  await page.keyboard.press('Control+End');
  await page.keyboard.insertText(' wrnog');
  await expect(underlines).toHaveCount(46);
  expect(service.checked).toEqual(['fine wrnog']);
});

test('a long press replaces the word and keeps its format', async ({ page }) => {
  const body = doc(p('I ', marked('recieve', 'bold'), ' the letter'));
  const { editor, service, underlines } = await openChecked(page, body, { replacement: 'receive' });
  await touch(page, underlines, { hold: 900 });
  await editor.expectText('p(I bold[receive] the letter)');
  expect(service.offered).toEqual(['recieve']);
  await expect(underlines).toHaveCount(0);
});

test('a tap or a scroll offers nothing', async ({ page }) => {
  const { service, underlines } = await openChecked(page, doc('I recieve'));
  await underlines.tap();
  await touch(page, underlines, { hold: 900, drag: 60 });
  expect(service.offered).toEqual([]);
});

test('an ignored word loses every underline', async ({ page }) => {
  const { editor, underlines } = await openChecked(page, doc('Acme teh', 'Acme'), 'ignore');
  await underlines.first().click({ button: 'right' });
  await expect(underlines).toHaveText(['teh']);
  expect(editor.app.edits).toEqual([]);
});

test('a service that failed is asked again after the next edit', async ({ page }) => {
  const { editor, service, underlines } = await openChecked(page, doc('teh'));
  await expect(underlines).toHaveCount(1);
  service.failing = true;
  await editor.run('focus');
  await page.keyboard.insertText('wrnog ');
  await expect.poll(() => service.checked).toContain('wrnog teh');
  service.failing = false;
  await page.keyboard.press('End');
  await page.keyboard.press('Enter');
  await expect(underlines).toHaveText(['wrnog', 'teh']);
});

test('without a dictionary nothing is underlined; a browser checks by itself', async ({ page }) => {
  const { editor, underlines } = await openChecked(page, doc('teh'));
  await expect(underlines).toHaveCount(1);
  await editor.remote().setSpelling({ by: 'nobody' });
  await expect(underlines).toHaveCount(0);
  await editor.remote().setSpelling({ by: 'browser' });
  await expect(editor.box).toHaveAttribute('spellcheck', 'true');
});
