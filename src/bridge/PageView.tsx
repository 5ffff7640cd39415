import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Channel, READY, type Handlers, type Methods, type Remote } from './contracts/channel';
import { Frame, type FrameHandle, type FrameProps, type PageName } from './Frame';

type Props<Page extends Methods<Page>, App extends Methods<App>> = {
  page: PageName;
  /** The accessible name of the view. */
  label: string;
  handlers: Handlers<App>;
  /** Gives the page's methods each time it has started, and nothing when it has died. Keep all state on this side. */
  onReady: (page: { remote: Remote<Page>; focus: () => void } | undefined) => void;
  /** For a page that only computes. */
  hidden?: boolean;
  grows?: FrameProps['grows'];
  style?: StyleProp<ViewStyle>;
};

/** The one host of the offline WebView pages. */
export function PageView<Page extends Methods<Page>, App extends Methods<App>>(
  props: Props<Page, App>,
) {
  const latest = useRef(props);
  latest.current = props;
  const frame = useRef<FrameHandle>(null);
  const channel = useRef<Channel<Page>>(undefined);

  const onMessage = useCallback((text: string) => {
    if (text !== READY) return channel.current?.receive(text);
    channel.current?.close();
    channel.current = new Channel<Page>(
      message => frame.current?.post(message),
      () => latest.current.handlers,
    );
    latest.current.onReady({ remote: channel.current.remote, focus: () => frame.current?.focus() });
  }, []);

  const onLost = () => {
    channel.current?.close();
    props.onReady(undefined);
  };

  useEffect(() => () => channel.current?.close(), []);

  return (
    <View aria-hidden={props.hidden} style={props.hidden ? styles.hidden : props.style}>
      <Frame
        ref={frame}
        page={props.page}
        label={props.label}
        hidden={props.hidden}
        grows={props.grows}
        onMessage={onMessage}
        onLost={onLost}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
