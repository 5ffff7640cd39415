import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { MainBundlePath } from 'react-native-fs';
import { WebView } from 'react-native-webview';

export type PageName = 'paginator' | 'editor' | 'fileReader' | 'signaturePad';

export interface FrameHandle {
  post: (text: string) => void;
  /** Takes the keyboard, which on Android a `focus()` inside the page cannot. */
  focus: () => void;
}

export type FrameProps = {
  ref: Ref<FrameHandle>;
  page: PageName;
  label: string;
  /** Keeps the keyboard's focus out, which on a phone the hidden parent view does. */
  hidden?: boolean;
  /** The view is as tall as its page, so a drag scrolls the screen round it. */
  grows?: boolean;
  onMessage: (text: string) => void;
  /** The page's process has died; it starts again by itself. */
  onLost: () => void;
};

const FOLDER =
  Platform.OS === 'android'
    ? 'file:///android_asset/webview/'
    : encodeURI(`file://${MainBundlePath}/webview/`);

/** The WebView that runs one bundled page. It may navigate nowhere else. */
export function Frame({ ref, page, label, grows, onMessage, onLost }: FrameProps) {
  const webView = useRef<WebView>(null);
  const [life, setLife] = useState(0);
  useImperativeHandle(
    ref,
    () => ({
      post: text => webView.current?.postMessage(text),
      focus: () => webView.current?.requestFocus(),
    }),
    [],
  );
  const restart = () => {
    onLost();
    setLife(life + 1);
  };
  const file = `${page}.html`;
  return (
    <WebView
      key={life}
      ref={webView}
      accessibilityLabel={label}
      source={{ uri: FOLDER + file }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) =>
        url.startsWith('file://') && url.endsWith(`/webview/${file}`)
      }
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={FOLDER}
      textZoom={100}
      nestedScrollEnabled={!grows}
      scrollEnabled={!grows}
      bounces={false}
      setBuiltInZoomControls={false}
      // A long press on a link would load it from the network.
      allowsLinkPreview={false}
      // The screen makes room for the keyboard; WKWebView would scroll the page away as well.
      removeIosKeyboardObserver
      // Otherwise a form's scroll view takes the tap, and closes the keyboard that the page has just asked for.
      onStartShouldSetResponder={() => true}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
