import { expect } from '@playwright/test';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Channel, READY } from '../../src/bridge/contracts/channel';
import { EditedText } from '../../src/bridge/editedText';
import { outline } from '../../src/testing/richText';
import { button, openTab } from './app';
import { seed } from './backup';

export const EDITOR_URL = pathToFileURL(resolve('build/assets/webview/editor.html')).href;

/** The editable text of the editor with this label, inside the app. */
export const editorText = (page, label = 'Letter text') =>
  page.frameLocator(`iframe[title="${label}"]`).getByRole('textbox');

/** Pastes what a clipboard would hold into an editable text. */
export const paste = (textbox, { html = '', text = '' }) =>
  textbox.evaluate(
    (element, data) => {
      const clipboardData = new DataTransfer();
      for (const [type, value] of Object.entries(data))
        if (value) clipboardData.setData(type, value);
      element.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
      );
    },
    { 'text/html': html, 'text/plain': text },
  );

export const LOOK = {
  label: 'Text',
  placeholder: 'Write here',
  language: 'en',
  fontScale: 1,
  colors: {
    text: '#111',
    quiet: '#666',
    brand: '#26e',
    tinted: '#eef',
    hairline: '#eee',
    error: '#d22',
  },
  roleLabels: { recipient: 'Recipient', subject: 'Subject' },
  notice: 'Page {page} is a scan',
  pageBreak: 'Page break',
};

/**
 * Opens the built page as a phone does: from `file://`, speaking through `window.ReactNativeWebView`
 * to the app's own `EditedText`. `handlers` stand in for the rest of the app.
 */
export async function openEditor(page, doc?, { kind = 'letter', handlers = {} } = {}) {
  const app = { value: doc, edits: [], status: undefined, size: undefined, faults: [] };
  const text = new EditedText(doc, value => (app.value = value));
  const all = {
    edited(edit) {
      app.edits.push(edit);
      return text.take(edit);
    },
    statusChanged: status => void (app.status = status),
    measured: size => void (app.size = size),
    picturesLeftOut: () => undefined,
    ...handlers,
  };
  const post = data =>
    page
      .evaluate(
        message => document.dispatchEvent(new MessageEvent('message', { data: message })),
        data,
      )
      .catch(() => undefined);
  let channel;
  let started;
  let held;
  const receive = message => {
    if (message !== READY) return held ? held.push(message) : channel.receive(message);
    channel = new Channel(post, () => all);
    started(channel.remote.open({ kind, text: text.start(), look: LOOK }));
  };
  page.on('pageerror', error => app.faults.push(error.message));
  await page.exposeFunction('toApp', receive);
  await page.addInitScript('window.ReactNativeWebView = { postMessage: text => void toApp(text) }');
  const start = async () => {
    const opened = new Promise(done => (started = done));
    await page.goto(EDITOR_URL);
    await opened;
  };
  await start();
  return {
    app,
    box: page.getByRole('textbox'),
    restart: start,
    remote: () => channel.remote,
    run: command => channel.remote.run(typeof command === 'string' ? { name: command } : command),
    /** Gives the editor a `value`, as a screen does. */
    setValue(value) {
      const outside = text.offer(value);
      app.value = value;
      return outside && channel.remote.setText(outside);
    },
    /** Keeps the page's messages on their way until the returned function is called. */
    holdMessages() {
      held = [];
      return () => {
        const waiting = held;
        held = undefined;
        waiting.forEach(receive);
      };
    },
    /** Waits for the app's copy to read like this `outline`. */
    async expectText(expected) {
      await expect.poll(() => outline(app.value), { timeout: 5000 }).toBe(expected);
      expect(app.faults).toEqual([]);
    },
  };
}

/** Imports one letter and opens it in the app. */
export async function openLetter(page, body, more = {}) {
  await seed(page, { letters: [{ title: 'Seeded', body, ...more }] });
  await openTab(page, 'Letters');
  await button(page, 'Seeded').click();
  await editorText(page).waitFor();
  return editorText(page);
}
