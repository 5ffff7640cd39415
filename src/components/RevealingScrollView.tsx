import { createContext, useCallback, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

/** A stretch of a view, in points from its top. */
export interface Stretch {
  view: View;
  top: number;
  bottom: number;
}

/** Keeps a stretch in sight until it is called with another, or with nothing. */
export const RevealContext = createContext<(stretch?: Stretch) => void>(() => undefined);

/** A scroll view follows the caret of a text input by itself, but must be told about one in a WebView. */
export function RevealingScrollView({
  ref,
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const wanted = useRef<Stretch>(undefined);
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);
  const reveal = useCallback((stretch?: Stretch) => {
    wanted.current = stretch;
    if (!stretch) return;
    scroller.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, height) =>
      stretch.view.measureInWindow((_left, viewTop) => {
        const below = viewTop + stretch.bottom - frameTop - height;
        const above = viewTop + stretch.top - frameTop;
        const shift = Math.min(above, Math.max(0, below));
        if (Math.abs(shift) >= 1)
          scroller.current?.scrollTo({ y: offset.current + shift, animated: false });
      }),
    );
  }, []);
  const again = () => reveal(wanted.current);
  return (
    <ScrollView
      {...props}
      ref={scroller}
      scrollEventThrottle={16}
      onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
      onLayout={again}
      onContentSizeChange={again}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}
