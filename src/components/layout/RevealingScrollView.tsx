import { createContext, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** A stretch of a view, in points from its top. */
export interface Stretch {
  view: View;
  top: number;
  bottom: number;
}

/** Phones and browsers both have this method; the type declarations leave it out. */
type WithContent = ScrollView & { getInnerViewRef(): View | null };

const AROUND_INPUT = 32;

/** Keeps a stretch in sight until it is called with another, or with nothing. */
export const RevealContext = createContext<(stretch?: Stretch) => void>(() => undefined);

/** A scroll view must be told about a caret in a WebView, and on iOS about an input that the keyboard covers. */
export function RevealingScrollView({
  ref,
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroller = useRef<ScrollView>(null);
  const frame = useRef({ offset: 0, height: 0 });
  const wanted = useRef<Stretch>(undefined);
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);
  const [{ reveal, revealInput }] = useState(() => {
    const content = () => (scroller.current as WithContent | null)?.getInnerViewRef();
    function bringIntoSight(top: number, bottom: number) {
      const { offset, height } = frame.current;
      const y = Math.min(top, Math.max(offset, bottom - height));
      if (y !== offset) scroller.current?.scrollTo({ y, animated: false });
    }
    return {
      reveal(stretch?: Stretch) {
        wanted.current = stretch;
        const within = content();
        if (!stretch || !within) return;
        stretch.view.measureLayout(within, (_left, top) => {
          if (stretch === wanted.current) bringIntoSight(top + stretch.top, top + stretch.bottom);
        });
      },
      revealInput() {
        const within = content();
        if (!within) return;
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          within,
          (_left, top, _width, height) =>
            bringIntoSight(Math.max(0, top - AROUND_INPUT), top + height + AROUND_INPUT),
          // The input is on another screen.
          () => undefined,
        );
      },
    };
  });
  const again = () => reveal(wanted.current);
  return (
    <ScrollView
      {...props}
      ref={scroller}
      scrollEventThrottle={16}
      onScroll={event => (frame.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={event => {
        const { height } = event.nativeEvent.layout;
        const shrunk = height < frame.current.height;
        frame.current.height = height;
        if (shrunk && Platform.OS === 'ios') revealInput();
        again();
      }}
      onContentSizeChange={again}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}
