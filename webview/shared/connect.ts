import {
  Channel,
  READY,
  type Handlers,
  type Methods,
  type Remote,
} from '../../src/bridge/contracts/channel';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

/** Offers the page's methods to the app, says that it is ready, and gives the app's methods. */
export function connect<Page extends Methods<Page>, App extends Methods<App>>(
  handlers: Handlers<Page>,
): Remote<App> {
  const post = (text: string) => {
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
    else window.parent.postMessage(text, window.origin);
  };
  const channel = new Channel<App>(post, () => handlers);
  // Android dispatches on `document` and iOS on `window`; capturing on `window` hears both, once.
  window.addEventListener(
    'message',
    ({ data, source, origin }: MessageEvent) => {
      const fromApp = window.ReactNativeWebView
        ? source === null
        : source === window.parent && origin === window.origin;
      if (fromApp && typeof data === 'string') channel.receive(data);
    },
    true,
  );
  post(READY);
  return channel.remote;
}
