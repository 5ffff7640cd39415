import { createContext, useCallback, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

/** A stretch of a view, in points from its top. */
export interface Stretch {
  view: View;
  top: number;
  bottom: number;
}

/** Phones and browsers both have this method; the type declarations leave it out. */
type WithContent = ScrollView & { getInnerViewRef(): View | null };

/** Keeps a stretch in sight until it is called with another, or with nothing. */
export const RevealContext = createContext<(stretch?: Stretch) => void>(() => undefined);

/** A scroll view follows the caret of a text input by itself, but must be told about one in a WebView. */
export function RevealingScrollView({
  ref,
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroller = useRef<ScrollView>(null);
  const frame = useRef({ offset: 0, height: 0 });
  const wanted = useRef<Stretch>(undefined);
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);
  const reveal = useCallback((stretch?: Stretch) => {
    wanted.current = stretch;
    const content = (scroller.current as WithContent | null)?.getInnerViewRef();
    if (!stretch || !content) return;
    stretch.view.measureLayout(content, (_left, viewTop) => {
      const { offset, height } = frame.current;
      const y = Math.min(
        viewTop + stretch.top,
        Math.max(offset, viewTop + stretch.bottom - height),
      );
      if (stretch === wanted.current && y !== offset)
        scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);
  const again = () => reveal(wanted.current);
  return (
    <ScrollView
      {...props}
      ref={scroller}
      scrollEventThrottle={16}
      onScroll={event => (frame.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={event => {
        frame.current.height = event.nativeEvent.layout.height;
        again();
      }}
      onContentSizeChange={again}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}
