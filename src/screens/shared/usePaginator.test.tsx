import { useMemo } from 'react';
import { act, create } from 'react-test-renderer';
import { applyBlockDiff } from '../../bridge/contracts/blockDiff';
import { Channel, READY } from '../../bridge/contracts/channel';
import { PageView } from '../../bridge/PageView';
import { usePaginator } from './usePaginator';

jest.mock('react-native', () => ({
  View: 'View',
  Platform: { OS: 'android' },
  StyleSheet: { create: styles => styles },
}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
globalThis.IS_REACT_ACT_ENVIRONMENT = true;

let paginator;
let screen;
let pageSide;

function Preview({ text }) {
  const request = useMemo(() => ({ document: { parts: [{ blocks: ['top', text] }] } }), [text]);
  paginator = usePaginator(request);
  return <PageView page="paginator" label="Pages" handlers={{}} onReady={paginator.onReady} />;
}

const webView = () => screen.root.findByType('WebView').props;
const settled = work => act(async () => void (await work()));
const never = () => new Promise(() => {});

/** `show` is given the second block of the document that the page then holds. */
function startPage({ show, ...others }) {
  let held;
  const handlers = {
    ...others,
    show: request => show((held = applyBlockDiff(request, held)).document.parts[0].blocks[1]),
  };
  const { onMessage } = webView();
  const post = data => onMessage({ nativeEvent: { data } });
  pageSide = new Channel(post, () => handlers);
  return settled(() => post(READY));
}

beforeEach(() => {
  // React calls its own test renderer deprecated, but nothing else renders without a DOM.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const createNodeMock = () => ({ postMessage: text => pageSide.receive(text) });
  return settled(() => (screen = create(<Preview text="first" />, { createNodeMock })));
});

test('of the changes made while the page is busy, only the last is laid out', async () => {
  let finish;
  const show = jest
    .fn(request => request)
    .mockReturnValueOnce(new Promise(resolve => (finish = resolve)));
  const interrupt = jest.fn();
  await startPage({ show, interrupt });
  for (const text of ['second', 'third', 'last'])
    await settled(() => screen.update(<Preview text={text} />));
  expect(interrupt).toHaveBeenCalledTimes(1);
  await settled(() => finish());
  expect(show.mock.calls).toEqual([['first'], ['last']]);
  expect(paginator.shown).toBe('last');
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'after %s the pages come back and an export finishes',
  async death => {
    await startPage({ show: never, finishPdf: never });
    const exported = paginator.withPage(page => page.finishPdf());
    await settled(() => {});
    await settled(() => webView()[death]());
    await startPage({ show: request => request, finishPdf: () => 'PDF' });
    expect(await exported).toBe('PDF');
    expect(paginator).toMatchObject({ shown: 'first' });
  },
);

test('leaving the screen ends an export without an error', async () => {
  await startPage({ show: never, finishPdf: never });
  const exported = paginator.withPage(page => page.finishPdf());
  await settled(() => screen.unmount());
  expect(await exported).toBeUndefined();
});

test('a failed layout is reported, and can be tried again', async () => {
  await startPage({
    show: jest.fn(request => request).mockRejectedValueOnce(new Error('A font is missing')),
  });
  expect(paginator.error.message).toBe('A font is missing');
  await settled(() => paginator.retry());
  expect([paginator.shown, paginator.error]).toEqual(['first', undefined]);
});

test('the WebView loads its own page and nothing else', () => {
  const { source, onShouldStartLoadWithRequest: allows } = webView();
  const addresses = [
    source.uri,
    'https://example.org/webview/paginator.html',
    'file:///sdcard/a.html',
    'mailto:a@example.org',
  ];
  expect(addresses.map(url => allows({ url }))).toEqual([true, false, false, false]);
});
